import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { Status } from '@/domain/records';

import { Icon } from '../Icon';
import { styleHook } from '../theme';

export function TickBox({ status, isRed }: { status: Status; isRed?: boolean }): ReactNode {
  const styles = useStyles();
  // A row that is done when it first appears has nothing to celebrate.
  const [hasBeenOpen, setHasBeenOpen] = useState(status !== 'done');
  if (status !== 'done' && !hasBeenOpen) setHasBeenOpen(true);

  if (status === 'done') return hasBeenOpen ? <SpringingTick /> : <Tick />;
  return <View style={[styles.ring, isRed && styles.red]}>{status === 'skipped' && <View style={styles.dash} />}</View>;
}

function Tick(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, styles.filled]}>
      <Icon name="checkmark-sharp" size={15} tone="onBrand" />
    </View>
  );
}

function SpringingTick(): ReactNode {
  const scale = useSharedValue(0.6);
  useEffect(() => scale.set(withSpring(1, { duration: 250, dampingRatio: 0.5 })), [scale]);
  const springing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={springing}>
      <Tick />
    </Animated.View>
  );
}

const useStyles = styleHook((colours) => ({
  ring: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colours.quiet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  red: { borderColor: colours.red },
  filled: { borderColor: colours.done, backgroundColor: colours.done },
  dash: { width: 10, height: 2, borderRadius: 1, backgroundColor: colours.quiet },
}));
