/** Colours that documents, client pages and emails share. */
export const PALETTE = {
  paper: '#FFFFFF',
  page: '#F1F5F9',
  panel: '#F7F9FC',
  navy: '#10375C',
  orange: '#F2A154',
  secondaryText: '#475569',
  border: '#E2E8F0',
  band: '#ECF6FF',
  link: '#B45309',
};

export const BADGE_COLORS = {
  green: {text: '#15803D', fill: '#DCFCE7'},
  red: {text: '#B91C1C', fill: '#FEE2E2'},
  grey: {text: '#475569', fill: '#E2E8F0'},
};

const BASE_COLORS = {
  text: PALETTE.navy,
  secondaryText: PALETTE.secondaryText,
  label: '#5B6B82',
  rule: PALETTE.navy,
  border: PALETTE.border,
  tableFill: PALETTE.paper,
  headerFill: PALETTE.paper,
  headerText: PALETTE.navy,
  headerSecondaryText: PALETTE.secondaryText,
  accent: PALETTE.navy,
};

/** Keyed by `business.template`. The HTML and the PDF both read these. */
export const TEMPLATE_STYLES = {
  A: {
    name: 'Classic',
    headerVariant: 'letterhead',
    tableStyle: 'grid',
    colors: {...BASE_COLORS, border: '#94A3B8', tableFill: PALETTE.page},
  },
  B: {
    name: 'Bold',
    headerVariant: 'banner',
    tableStyle: 'striped',
    colors: {
      ...BASE_COLORS,
      tableFill: PALETTE.band,
      headerFill: PALETTE.navy,
      headerText: PALETTE.paper,
      headerSecondaryText: '#C5D5E6',
      accent: PALETTE.orange,
    },
  },
  C: {
    name: 'Minimal',
    headerVariant: 'headline',
    tableStyle: 'list',
    colors: {...BASE_COLORS, text: '#1E293B', headerText: '#1E293B'},
  },
};
