export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { sm: 8, md: 12, row: 14, lg: 16, xl: 20, pill: 30 };

export const fonts = {
  regular: 'Assistant_400Regular',
  semiBold: 'Assistant_600SemiBold',
  bold: 'Assistant_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 24 },
  title: { fontFamily: fonts.bold, fontSize: 20 },
  heading: { fontFamily: fonts.bold, fontSize: 18 },
  strong: { fontFamily: fonts.bold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.semiBold, fontSize: 15 },
  secondary: { fontFamily: fonts.regular, fontSize: 14 },
  chip: { fontFamily: fonts.semiBold, fontSize: 13 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12 },
  badge: { fontFamily: fonts.bold, fontSize: 11 },
};

export const MIN_TOUCH_SIZE = 44;

/** Forms, lists and sheets stay this narrow on tablets. */
export const MAX_CONTENT_WIDTH = 640;
