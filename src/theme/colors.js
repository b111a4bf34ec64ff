const NAVY = '#10375C';
const ORANGE = '#F2A154';
const WHITE = '#FFFFFF';

/** Text and fill pairs of badges and notices, the same in both modes. */
export const TONES = {
  green: {text: '#15803D', fill: '#DCFCE7'},
  red: {text: '#B91C1C', fill: '#FEE2E2'},
  blue: {text: '#1D4ED8', fill: '#DBEAFE'},
  orange: {text: '#9A3412', fill: '#FFEDD5'},
  grey: {text: '#475569', fill: '#E2E8F0'},
};

const SHARED_COLORS = {
  header: NAVY,
  onHeader: WHITE,
  onHeaderSecondary: '#C5D5E6',
  headerOutline: '#587390',
  accent: ORANGE,
  onAccent: NAVY,
  inputOutline: '#7C8BA1',
  // Documents, logos and signatures are drawn on white in both modes.
  paper: WHITE,
  onPaper: NAVY,
  photoBackdrop: '#020617',
  shadow: 'rgba(15, 23, 42, 0.07)',
  countFill: 'rgba(148, 163, 184, 0.28)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  primary: NAVY,
  onPrimary: WHITE,
  page: '#F7F9FC',
  card: WHITE,
  border: '#E2E8F0',
  text: NAVY,
  textSecondary: '#64748B',
  link: '#B45309',
  error: '#DC2626',
  success: '#15803D',
  tabIndicator: '#F97316',
  band: '#ECF6FF',
  onBandSecondary: '#475569',
  muted: '#EBEFF4',
  onMuted: '#475569',
  backdrop: 'rgba(2, 6, 23, 0.55)',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  primary: ORANGE,
  onPrimary: NAVY,
  page: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  link: ORANGE,
  error: '#F87171',
  success: '#4ADE80',
  tabIndicator: ORANGE,
  band: '#334155',
  onBandSecondary: '#CBD5E1',
  muted: '#293548',
  onMuted: '#CBD5E1',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};
