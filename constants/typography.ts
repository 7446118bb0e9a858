export const FONT_FAMILIES = {
  regular: 'Assistant_400Regular',
  semibold: 'Assistant_600SemiBold',
  bold: 'Assistant_700Bold',
  serif: 'FrankRuhlLibre_500Medium',
} as const;

export const TEXT_VARIANTS = {
  wordmark: { fontFamily: FONT_FAMILIES.serif, fontSize: 40, lineHeight: 50 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
