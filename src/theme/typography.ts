import { Platform } from 'react-native';

/** Browsers would set SVG text in a serif; phones take their system font. */
export const SVG_FONT = Platform.select({ web: 'sans-serif' });

export const textStyles = {
  figure: { fontSize: 38, lineHeight: 44, fontWeight: '800' },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;
