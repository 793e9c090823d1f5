import type { ViewStyle } from 'react-native';

import type { Colours } from '@/components/theme';

/** Faint enough, even at its strongest, for a figure on top to keep its contrast. */
export const SHADE_ALPHAS = ['2E', '4A', '66'] as const;

export function shade(colours: Colours, ink: string, value: number, most: number): ViewStyle {
  const alpha = SHADE_ALPHAS[Math.ceil((value / most) * SHADE_ALPHAS.length) - 1];
  return { backgroundColor: alpha && /^#\w{6}$/.test(ink) ? ink + alpha : colours.fill };
}

/** iOS has no blur filter, and shows the bare placeholders. */
export const BLURRED: ViewStyle = { filter: 'blur(4px)' };
