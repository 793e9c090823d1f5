import { useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Presence } from '@/hooks/useRowPresence';

import { Button } from '../Button';
import { TARGET, space, styleHook } from '../theme';
import type { RowAction } from './rowTypes';
import { SwipePanel } from './SwipePanel';
import { useRowMotion } from './useRowMotion';
import { useRowPointer } from './useRowPointer';
import { useSwipe } from './useSwipe';

export interface RowPlacement {
  phase: Presence<unknown>['phase'];
  onLayout?: (event: LayoutChangeEvent) => void;
}

export interface RowTouch {
  isDragged: boolean;
  /** False right after a drag, and while the row is leaving. */
  mayPress: () => boolean;
}

interface Props extends RowPlacement {
  testID?: string;
  isRed?: boolean;
  /** The row ends in a button of its own, which the hover buttons must leave clear. */
  hasEndButton?: boolean;
  /** What a swipe to the left does, and to the right. */
  swipes?: readonly [left: RowAction, right: RowAction];
  children: (touch: RowTouch) => ReactNode;
}

/** Everything about a row that moves: swiping, arriving, leaving, and the buttons that hover or focus brings up. */
export function RowFrame({ phase, onLayout, testID, isRed, hasEndButton, swipes, children }: Props): ReactNode {
  const styles = useStyles();
  const row = useRef<View>(null);
  const isLeaving = phase === 'leaving';
  const { gesture, offset, drag, wasDragged } = useSwipe(isLeaving ? undefined : swipes);
  const { showsButtons, rowProps, runFromButton } = useRowPointer(row, swipes ?? [], isLeaving);
  const motion = useRowMotion(row, phase, offset);

  // One animated view does it all, since each one more adds much to the cost of mounting a row.
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        ref={row}
        {...rowProps}
        testID={isLeaving ? undefined : testID}
        aria-hidden={isLeaving}
        onLayout={onLayout}
        style={[styles.row, isLeaving && !drag && styles.closing, motion]}
      >
        {children({ isDragged: drag !== null, mayPress: () => !isLeaving && !wasDragged() })}
        {drag && swipes && <SwipePanel action={swipes[drag.side === 'left' ? 0 : 1]} {...drag} />}
        {showsButtons && swipes && !drag && (
          <View style={[styles.buttons, isRed ? styles.red : styles.plain, hasEndButton && styles.beforeEndButton]}>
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
  );
}

const useStyles = styleHook((colours) => ({
  row: { flexDirection: 'row' },
  closing: { overflow: 'hidden' },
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
