import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { ROW_COLLAPSE_MS, ROW_HOLD_MS, type Presence } from '@/hooks/useRowPresence';

import { ROW_HEIGHT } from '../theme';

/** Stands for "no limit", since an animated style can't go back to having none. */
const ANY_HEIGHT = 9999;

/** Fades a new row in, slides it by a swipe's `offset`, and closes the gap behind one that leaves. */
export function useRowMotion(
  row: RefObject<View | null>,
  phase: Presence<unknown>['phase'],
  offset: SharedValue<number>,
): object {
  const opacity = useSharedValue(phase === 'entering' ? 0.3 : 1);
  const maxHeight = useSharedValue(ANY_HEIGHT);
  const isLeaving = phase === 'leaving';

  useEffect(() => {
    if (!isLeaving) {
      if (opacity.get() < 1) opacity.set(withTiming(1, { duration: 180 }));
      return undefined;
    }
    let hasReturned = false;
    const collapse = (_left: number, _top: number, _width: number, height: number): void => {
      if (hasReturned) return;
      maxHeight.set(height);
      maxHeight.set(withTiming(0, { duration: ROW_COLLAPSE_MS }));
      opacity.set(withTiming(0, { duration: ROW_COLLAPSE_MS }));
    };
    const timer = setTimeout(() => row.current?.measure(collapse), ROW_HOLD_MS);
    return () => {
      hasReturned = true;
      clearTimeout(timer);
      maxHeight.set(ANY_HEIGHT);
    };
  }, [isLeaving, maxHeight, opacity, row]);

  return useAnimatedStyle(() => ({
    opacity: opacity.get(),
    minHeight: Math.min(ROW_HEIGHT, maxHeight.get()),
    maxHeight: maxHeight.get(),
    transform: [{ translateX: offset.get() }],
  }));
}
