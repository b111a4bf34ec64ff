export {TONES} from './colors';
export {
  CONTENT_COLUMN,
  ICON_SIZES,
  RADII,
  SIZES,
  SPACING,
  TILE_SIZES,
} from './metrics';
export {MAX_BAR_FONT_SCALE, TYPOGRAPHY} from './typography';
export {createThemedStyles, useColor, useTheme} from './useTheme';
