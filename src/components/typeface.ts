import type { TextStyle } from 'react-native';

/** Phones scale text by the system's setting themselves, and take the limit as a prop. */
export const typeface = (family: string, size: number, lineHeight: number, _mostScale?: number): TextStyle => ({
  fontFamily: family,
  fontSize: size,
  lineHeight,
});

/** The splash screen stays up until the fonts are in. */
export const WAIT_FOR_FONTS: boolean = true;
