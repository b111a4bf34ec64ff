export {TONES} from './colors';
export {CONTENT_COLUMN, RADII, SIZES, SPACING} from './metrics';
export {MAX_BAR_FONT_SCALE, TYPOGRAPHY} from './typography';
export {createThemedStyles, useColor, useTheme} from './useTheme';
