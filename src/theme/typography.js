// Each weight is its own family, so no style sets `fontWeight`.
const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const TYPOGRAPHY = {
  title: {fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 30},
  heading: {fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24},
  subheading: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 24},
  large: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  largeMedium: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22},
  largeStrong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  bodyMedium: {fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18},
  captionMedium: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18},
  captionStrong: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 18},
  small: {fontFamily: FONTS.regular, fontSize: 11, lineHeight: 16},
  smallMedium: {fontFamily: FONTS.medium, fontSize: 11, lineHeight: 16},
  smallStrong: {fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16},
};

/** Caps the font scale of headers and tabs, which cannot scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;
