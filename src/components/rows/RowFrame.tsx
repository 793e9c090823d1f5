import { useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Presence } from '@/hooks/useRowPresence';

import { Button } from '../Button';
import { ROW_HEIGHT, TARGET, space, styleHook } from '../theme';
import type { RowAction } from './rowTypes';
import { SwipePanel } from './SwipePanel';
import { useRowMotion } from './useRowMotion';
import { useRowPointer } from './useRowPointer';
import { useSwipe } from './useSwipe';

export interface RowPlacement {
  phase: Presence<unknown>['phase'];
  onLayout?: (event: LayoutChangeEvent) => void;
}

interface Props extends RowPlacement {
  testID?: string;
  isRed?: boolean;
  /** The row ends in a button of its own, which the hover buttons must leave clear. */
  hasEndButton?: boolean;
  /** What a swipe to the left does, and to the right. */
  swipes?: readonly [left: RowAction, right: RowAction];
  /** `mayPress` is false right after a drag, and while the row is leaving. */
  children: (mayPress: () => boolean) => ReactNode;
}

/** Everything about a row that moves: swiping, arriving, leaving, and the buttons that hover or focus brings up. */
export function RowFrame({ phase, onLayout, testID, isRed, hasEndButton, swipes, children }: Props): ReactNode {
  const styles = useStyles();
  const row = useRef<View>(null);
  const isLeaving = phase === 'leaving';
  const { gesture, offset, drag, wasDragged } = useSwipe(isLeaving ? undefined : swipes);
  const { showsButtons, rowProps, runFromButton } = useRowPointer(row, swipes ?? [], isLeaving);
  const motion = useRowMotion(row, phase);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const surface = isRed ? styles.red : styles.plain;

  return (
    <Animated.View
      ref={row}
      {...rowProps}
      testID={isLeaving ? undefined : testID}
      aria-hidden={isLeaving}
      onLayout={onLayout}
      style={[styles.frame, motion]}
    >
      {drag && swipes && <SwipePanel action={swipes[drag.side === 'left' ? 0 : 1]} {...drag} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, surface, following]}>
          {children(() => !isLeaving && !wasDragged())}
          {showsButtons && swipes && !drag && (
            <View style={[styles.buttons, surface, hasEndButton && styles.beforeEndButton]}>
              {swipes.map((action) => (
                <Button
                  key={action.shortcut}
                  label={action.label}
                  look="bare"
                  tone={action.tone}
                  onPress={() => runFromButton(action)}
                />
              ))}
            </View>
          )}
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = styleHook((colours) => ({
  frame: { overflow: 'hidden' },
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row' },
  beforeEndButton: { right: TARGET + space[4] },
  plain: { backgroundColor: colours.card },
  red: { backgroundColor: colours.redTint },
  buttons: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space[8],
    flexDirection: 'row',
    alignItems: 'center',
  },
}));
