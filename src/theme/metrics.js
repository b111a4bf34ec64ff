export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  compact: 6,
  control: 10,
  card: 14,
  gutter: 16,
};

export const RADII = {
  input: 6,
  button: 8,
  chip: 10,
  card: 14,
  dialog: 16,
  header: 18,
  sheet: 20,
  pill: 999,
};

export const SIZES = {
  touchTarget: 44,
  button: 51,
  input: 56,
  maxContentWidth: 720,
  maxDialogWidth: 420,
};

export const ICON_SIZES = {xxs: 12, xs: 14, sm: 16, md: 18, lg: 20, xl: 22};

/** For icon tiles, avatars and logos. */
export const TILE_SIZES = {xxs: 24, xs: 28, sm: 36, md: 40, lg: 56, xl: 72};

/** Centres a column and caps its width on tablets and desktops. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  alignSelf: 'center',
};
