import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { OUTLINE, corner, space, styleHook } from './theme';

interface Props extends ViewProps {
  /** For rows, which bring their own padding. */
  holdsRows?: boolean;
  isRed?: boolean;
}

export function Card({ holdsRows, isRed, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, holdsRows ? styles.rows : styles.padded, isRed && styles.red, style]} />;
}

const useStyles = styleHook((colours) => ({
  card: {
    borderRadius: corner.card,
    borderWidth: OUTLINE,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  padded: { padding: space[16], gap: space[12] },
  rows: { overflow: 'hidden' },
  red: { borderColor: colours.redOutline, backgroundColor: colours.redTint },
}));
