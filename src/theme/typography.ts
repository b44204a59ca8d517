import type { TextStyle } from 'react-native';

// Each name is both the file name (Android) and the PostScript name (iOS).
const REGULAR = 'Inter-Regular';
const SEMIBOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';

// iOS scales text up to 357%, where fixed bars and footers would leave no room for content.
export const MAX_FONT_SCALE = 2;

export const typography = {
  largeTitle: {
    fontFamily: BOLD,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  title: { fontFamily: BOLD, fontSize: 20, lineHeight: 26 },
  barTitle: { fontFamily: BOLD, fontSize: 17, lineHeight: 22 },
  headline: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: REGULAR, fontSize: 11, lineHeight: 14 },
  badge: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14 },
  groupLabel: {
    fontFamily: SEMIBOLD,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
