import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

export const textStyles = {
  numeral: { fontFamily: fonts.serif, fontSize: 56, lineHeight: 64 },
  display: { fontFamily: fonts.serifMedium, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.serifMedium, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.serifMedium, fontSize: 19, lineHeight: 25 },
  letter: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 29 },
  excerpt: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 24 },
  script: { fontFamily: fonts.script, fontSize: 24, lineHeight: 30 },
  label: { fontFamily: fonts.sansMedium, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: fonts.sansSemiBold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.sansMedium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: fonts.sansMedium, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fonts.sansSemiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
