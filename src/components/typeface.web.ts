import type { TextStyle } from 'react-native';

// React Native Web passes CSS lengths through, though its types allow only numbers.
const rem = (px: number, mostScale?: number): number =>
  (mostScale ? `min(${px / 16}rem, ${px * mostScale}px)` : `${px / 16}rem`) as unknown as number;

/** Sized in rem, so that text follows the browser's font size, up to `mostScale`. */
export const typeface = (family: string, size: number, lineHeight: number, mostScale?: number): TextStyle => ({
  fontFamily: `${family}, sans-serif`,
  fontSize: rem(size, mostScale),
  lineHeight: rem(lineHeight, mostScale),
});

export const WAIT_FOR_FONTS: boolean = false;
