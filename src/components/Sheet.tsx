import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';

import { commonWords } from '@/i18n/common';

import { Button } from './Button';
import { choiceKeys, enterDialog } from './dialogFocus';
import { MenuRow } from './MenuRow';
import type { PresentSheet, SheetContent } from './sheetContext';
import { COLUMN_WIDTH, corner, space, styleHook } from './theme';
import { Type } from './Type';

interface Props {
  content: SheetContent;
  present: PresentSheet;
}

export function Sheet({ content, present }: Props): ReactNode {
  const styles = useStyles();
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.show();
  }, []);

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      animated={!useReducedMotion()}
      openAnimationConfig={OPENING}
      keyboardHandlerEnabled={false}
      defaultOverlayOpacity={0.45}
      containerStyle={styles.sheet}
      indicatorStyle={styles.grabber}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      onClose={() => present(null)}
    >
      <ScrollView>
        <Contents content={content} present={present} onCancel={() => sheet.current?.hide()} />
      </ScrollView>
    </ActionSheet>
  );
}

function Contents({ content, present, onCancel }: Props & { onCancel: () => void }): ReactNode {
  const styles = useStyles();
  const root = useRef<View>(null);
  useEffect(() => {
    if (root.current) enterDialog(root.current, content.title);
  }, [content]);

  return (
    <View ref={root} collapsable={false} style={styles.contents}>
      <View style={styles.heading}>
        <Type variant="heading" level={2} numberOfLines={3}>
          {content.title}
        </Type>
        {content.message !== undefined && (
          <Type variant="message" tone="quiet">
            {content.message}
          </Type>
        )}
      </View>
      {content.choices && (
        <View {...choiceKeys} style={styles.choices}>
          {content.choices.map((choice, index) => (
            <MenuRow
              key={index}
              endIcon={null}
              {...choice}
              onPress={() => {
                present(null);
                choice.onPress();
              }}
            />
          ))}
        </View>
      )}
      {content.body}
      <Button label={content.cancelLabel ?? commonWords.cancel} look="quiet" onPress={onCancel} style={styles.cancel} />
    </View>
  );
}

const OPENING = { duration: 180, dampingRatio: 1 };

const useStyles = styleHook((colours) => ({
  sheet: {
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: corner.large,
    borderTopRightRadius: corner.large,
    backgroundColor: colours.card,
  },
  grabber: { width: 40, height: 5, marginTop: space[8], backgroundColor: colours.outline },
  contents: { padding: space[16], paddingTop: space[8], gap: space[12] },
  heading: { gap: space[4] },
  choices: { borderRadius: corner.card, backgroundColor: colours.page },
  cancel: { minHeight: 52, borderRadius: corner.card },
}));
