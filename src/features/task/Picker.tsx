import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '@/components/MenuRow';
import { NameForm } from '@/components/NameForm';
import { useSheet, type SheetChoice } from '@/components/sheetContext';
import { space } from '@/components/theme';
import { commonWords } from '@/i18n/common';
import { useViewOnly } from '@/state/proStore';

import type { Creation } from './useCreation';

interface Props {
  label: string;
  options: readonly { id: string | null; name: string }[];
  selectedId: string | null;
  onPick: (id: string | null) => void;
  creation: Creation;
  newLabel: string;
  fieldLabel: string;
}

/** A row that picks a list or a habit, or makes a new one on the spot. */
export function Picker({ label, options, selectedId, onPick, creation, newLabel, fieldLabel }: Props): ReactNode {
  const present = useSheet();
  const isViewOnly = useViewOnly();

  function choose(id: string | null): void {
    creation.close();
    onPick(id);
  }

  function open(): void {
    const choices = options.map(({ id, name }): SheetChoice => ({
      label: name,
      endIcon: id === selectedId ? 'checkmark' : null,
      onPress: () => choose(id),
    }));
    present({
      title: label,
      choices: [...choices, { label: newLabel, icon: 'add', tone: 'brand', onPress: creation.open }],
    });
  }

  return (
    <>
      <MenuRow
        label={label}
        value={options.find(({ id }) => id === selectedId)?.name}
        onPress={isViewOnly ? undefined : open}
      />
      {creation.isOpen && (
        <View style={styles.form}>
          <NameForm
            autoFocus
            label={fieldLabel}
            action={commonWords.create}
            draft={creation.draft}
            onSubmit={() => creation.submit()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ form: { paddingHorizontal: space[16], paddingBottom: space[16] } });
