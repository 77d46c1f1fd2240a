import { colors } from './colors';

/** PostScript names, which equal the file names, so one value works on both platforms. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
};

/** Text follows the system's size setting up to 200%, the enlargement that WCAG asks for. */
export const MAX_TEXT_SCALE = 2;

export const textVariants = {
  figure: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 30, color: colors.heading },
  pageTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, color: colors.heading },
  header: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, color: colors.heading },
  section: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, color: colors.heading },
  cardText: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24, color: colors.body },
  rowTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20, color: colors.heading },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.body },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20, color: colors.body },
  button: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20, color: colors.heading },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.caption },
  strongCaption: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    color: colors.heading,
  },
  chartLabel: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14, color: colors.caption },
};

export type TextVariant = keyof typeof textVariants;
