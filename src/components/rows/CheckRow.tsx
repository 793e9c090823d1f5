import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { Status } from '@/domain/records';
import { commonWords } from '@/i18n/common';
import { feel } from '@/services/haptics';

import { IconButton } from '../Button';
import { Tappable } from '../Tappable';
import { space } from '../theme';
import { Type } from '../Type';
import { RowFrame, type RowPlacement, type RowTouch } from './RowFrame';
import type { RowAction } from './rowTypes';
import { TickBox } from './TickBox';

export interface Checkable {
  text: string;
  status: Status;
  testID?: string;
  /** Short facts under the text. */
  notes?: (string | false | undefined)[];
  dot?: { colour: string; label: string };
  setStatus: (status: Status) => void;
  /** What a swipe to the right does. A swipe to the left skips. */
  rightSwipe: RowAction;
  open: () => void;
  /** With this, a tap anywhere ticks, and a button of this name opens the item. */
  editLabel?: string;
}

interface Props extends RowPlacement {
  item: Checkable | null;
  isRed?: boolean;
  isViewOnly: boolean;
}

/** A task or a goal. */
export function CheckRow({ item, isViewOnly, ...frame }: Props): ReactNode {
  if (!item) return <RowFrame {...frame}>{() => null}</RowFrame>;
  const { text, status, setStatus, editLabel } = item;
  const swipes = isViewOnly ? undefined : ([skipAction(item), item.rightSwipe] as const);
  const isRed = frame.isRed && status === 'open';
  const screenReader = screenReaderActions(swipes ?? []);
  const tabIndex = frame.phase === 'leaving' ? -1 : undefined;
  const toggle = (): void => {
    feel(status === 'done' ? 'press' : 'success');
    setStatus(status === 'done' ? 'open' : 'done');
  };

  const content = ({ isDragged, mayPress }: RowTouch): ReactNode => (
    <>
      <Tappable
        role="checkbox"
        aria-checked={status === 'done'}
        aria-label={text}
        {...screenReader}
        tabIndex={tabIndex}
        dims={!isDragged}
        disabled={isViewOnly}
        haptic={null}
        onPress={() => mayPress() && toggle()}
        style={[styles.box, editLabel !== undefined && styles.wide]}
      >
        <TickBox status={status} isRed={isRed} />
        {editLabel !== undefined && <Wording item={item} isRed={isRed} />}
      </Tappable>
      {editLabel === undefined ? (
        <Tappable
          {...screenReader}
          tabIndex={tabIndex}
          dims={!isDragged}
          haptic={null}
          onPress={() => mayPress() && item.open()}
          style={styles.body}
        >
          <Wording item={item} isRed={isRed} />
        </Tappable>
      ) : (
        !isViewOnly && (
          <IconButton
            label={editLabel}
            icon="create-outline"
            onPress={() => mayPress() && item.open()}
            style={styles.edit}
          />
        )
      )}
    </>
  );
  return (
    <RowFrame {...frame} testID={item.testID} swipes={swipes} hasEndButton={editLabel !== undefined}>
      {content}
    </RowFrame>
  );
}

function Wording({ item: { text, status, notes = [], dot }, isRed }: { item: Checkable; isRed?: boolean }): ReactNode {
  const caption = [status === 'skipped' && commonWords.skipped, ...notes].filter(Boolean).join(' · ');
  return (
    <>
      <View style={styles.words}>
        <Type tone={isRed ? 'red' : status === 'open' ? 'text' : 'quiet'} style={status !== 'open' && styles.struck}>
          {text}
        </Type>
        {caption !== '' && (
          <Type variant="caption" tone={isRed ? 'red' : status === 'skipped' ? 'amber' : 'quiet'}>
            {caption}
          </Type>
        )}
      </View>
      {dot && <View role="img" aria-label={dot.label} style={[styles.dot, { backgroundColor: dot.colour }]} />}
    </>
  );
}

export function skipAction({ status, setStatus }: Pick<Checkable, 'status' | 'setStatus'>): RowAction {
  const shared = { tone: 'amber', shortcut: 's' } as const;
  return status === 'skipped'
    ? { ...shared, label: commonWords.unskip, icon: 'arrow-undo', run: () => setStatus('open') }
    : { ...shared, label: commonWords.skip, icon: 'play-skip-forward', run: () => setStatus('skipped') };
}

const screenReaderActions = (actions: readonly RowAction[]): AccessibilityProps => ({
  accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
  onAccessibilityAction: ({ nativeEvent }) => actions.find(({ label }) => label === nativeEvent.actionName)?.run(),
});

const styles = StyleSheet.create({
  box: { paddingLeft: space[16], paddingRight: space[12], flexDirection: 'row', alignItems: 'center', gap: space[12] },
  wide: { flex: 1 },
  body: { flex: 1, paddingRight: space[16], flexDirection: 'row', alignItems: 'center', gap: space[12] },
  words: { flex: 1, paddingVertical: space[8] },
  struck: { textDecorationLine: 'line-through' },
  dot: { width: 10, height: 10, borderRadius: 5 },
  edit: { alignSelf: 'center', marginRight: space[4] },
});
