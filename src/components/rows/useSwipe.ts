import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { feel } from '@/services/haptics';

import type { RowAction } from './rowTypes';

/** How far a row must be dragged for letting go to act. */
const THRESHOLD = 80;
const SETTLE_MS = 160;

interface Swipe {
  gesture: PanGesture;
  offset: SharedValue<number>;
  /** The action being uncovered, and whether letting go would run it. */
  drag: { side: 'left' | 'right'; isArmed: boolean } | null;
  /** A mouse drag ends in a click, which must not also press the row. */
  wasDragged: () => boolean;
}

export function useSwipe(actions: readonly [left: RowAction, right: RowAction] | undefined): Swipe {
  const offset = useSharedValue(0);
  const origin = useSharedValue(0);
  const stage = useSharedValue(0);
  const [drag, setDrag] = useState<Swipe['drag']>(null);
  const latest = useRef({ actions, isDragging: false });
  useEffect(() => {
    latest.current.actions = actions;
  });
  const isEnabled = actions !== undefined;

  const gesture = useMemo(() => {
    // A stage is 1 short of the threshold and 2 past it, negative to the left.
    const onStage = (reached: number): void => {
      latest.current.isDragging = true;
      if (Math.abs(reached) === 2) feel('select');
      setDrag({ side: reached < 0 ? 'left' : 'right', isArmed: Math.abs(reached) === 2 });
    };
    const onRelease = (reached: number): void => {
      if (Math.abs(reached) === 2) latest.current.actions?.[reached < 0 ? 0 : 1].run();
      setTimeout(() => (latest.current.isDragging = false), 50);
      setTimeout(() => latest.current.isDragging || setDrag(null), SETTLE_MS);
    };
    /* eslint-disable react-hooks/refs -- The builder only keeps these callbacks, and calls none during render. */
    return Gesture.Pan()
      .enabled(isEnabled)
      .activeOffsetX([-12, 12])
      .failOffsetY([-12, 12])
      .maxPointers(1)
      .onTouchesDown(({ allTouches }) => origin.set(allTouches[0]?.absoluteX ?? 0))
      .onUpdate(({ absoluteX }) => {
        // Not `translationX`, which starts at activation: on a busy device, half the swipe can be over by then.
        const distance = absoluteX - origin.get();
        offset.set(distance);
        const reached = (distance < 0 ? -1 : 1) * (Math.abs(distance) >= THRESHOLD ? 2 : 1);
        if (reached !== stage.get()) scheduleOnRN(onStage, reached);
        stage.set(reached);
      })
      .onEnd((_event, wasReleased) => {
        scheduleOnRN(onRelease, wasReleased ? stage.get() : 0);
        stage.set(0);
        offset.set(withTiming(0, { duration: SETTLE_MS }));
      });
    /* eslint-enable react-hooks/refs */
  }, [isEnabled, offset, origin, stage]);

  return { gesture, offset, drag, wasDragged: () => latest.current.isDragging };
}
