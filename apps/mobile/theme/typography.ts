/** Font family names. Each equals the PostScript name and the file name in assets/fonts. */
export const fonts = {
  display: 'BricolageGrotesque-Bold',
  displayHeavy: 'BricolageGrotesque-ExtraBold',
  body: 'PlusJakartaSans-Medium',
  bodyBold: 'PlusJakartaSans-Bold',
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.displayHeavy, fontSize: 28, lineHeight: 33 },
  heading: { fontFamily: fonts.display, fontSize: 19, lineHeight: 24 },
  figure: { fontFamily: fonts.displayHeavy, fontSize: 32, lineHeight: 38 },
  figureSmall: { fontFamily: fonts.displayHeavy, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: fonts.bodyBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fonts.bodyBold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.body, fontSize: 14, lineHeight: 19 },
  smallBold: { fontFamily: fonts.bodyBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.bodyBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bodyBold, fontSize: 12, lineHeight: 16 },
  monoLarge: { fontFamily: fonts.monoBold, fontSize: 25, lineHeight: 32 },
  monoBold: { fontFamily: fonts.monoBold, fontSize: 14, lineHeight: 20 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

/** Upper bound of the system text size multiplier that layouts are built for. */
export const MAX_FONT_SCALE = 1.6;
