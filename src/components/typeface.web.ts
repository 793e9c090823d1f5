import type { TextStyle } from 'react-native';

// React Native Web passes CSS lengths through, though its types allow only numbers.
const rem = (px: number): number => `${px / 16}rem` as unknown as number;

/** Sized in rem, so that text follows the browser's font size. */
export const typeface = (family: string, size: number, lineHeight: number): TextStyle => ({
  fontFamily: `${family}, sans-serif`,
  fontSize: rem(size),
  lineHeight: rem(lineHeight),
});

export const WAIT_FOR_FONTS: boolean = false;
