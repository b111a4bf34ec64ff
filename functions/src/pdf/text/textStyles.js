/** Returns the type scale in the `colors` of a template. Sizes are in points. */
export function createTextStyles(colors, {isCompact} = {}) {
  const body = {
    size: 9.5,
    lineHeight: isCompact ? 13.5 : 15,
    color: colors.text,
  };
  return {
    body,
    strong: {...body, weight: 'semibold'},
    secondary: {...body, color: colors.secondaryText},
    small: {
      size: 8.5,
      lineHeight: isCompact ? 12 : 14,
      color: colors.secondaryText,
    },
    label: {
      size: 7.5,
      lineHeight: isCompact ? 14 : 17,
      weight: 'semibold',
      letterSpacing: 0.5,
      color: colors.label,
    },
  };
}

export function alignTextRight(style) {
  return {...style, align: 'right'};
}
