import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColours } from '@/components/theme';

import type { DotState } from './habitSummary';

/** Filled when done, hollow when open, and struck when skipped. A miss is hollow and grey. */
export function DotMark({ state, colour, size }: { state: DotState; colour: string; size: number }): ReactNode {
  const { quiet } = useColours();
  const ink = state === 'done' || state === 'open' ? colour : quiet;
  const stroke = size < 14 ? 1 : 2;
  const shape = { width: size, height: size, borderRadius: size / 2, borderWidth: stroke, borderColor: ink };
  return (
    <View style={[styles.dot, shape, state === 'done' && { backgroundColor: ink }]}>
      {state === 'skipped' && (
        <View style={[styles.strike, { width: size * 1.3, height: stroke, backgroundColor: ink }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { alignItems: 'center', justifyContent: 'center' },
  strike: { transform: [{ rotate: '-45deg' }] },
});
