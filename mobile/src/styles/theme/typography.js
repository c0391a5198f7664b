// Android ignores fontWeight for a font loaded at run time, so each weight is its own family.
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
};

export const FONT_FILES = {
  [fonts.regular]: require('../../../assets/fonts/Inter-Regular.ttf'),
  [fonts.semiBold]: require('../../../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.extraBold]: require('../../../assets/fonts/Inter-ExtraBold.ttf'),
};

const numeric = { fontFamily: fonts.extraBold, fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  section: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  numberHero: { ...numeric, fontSize: 48, lineHeight: 56, letterSpacing: -1.6 },
  numberLarge: { ...numeric, fontSize: 40, lineHeight: 48, letterSpacing: -1.4 },
  number: { ...numeric, fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  numberSmall: { ...numeric, fontSize: 18, lineHeight: 24, letterSpacing: -0.4 },
};
