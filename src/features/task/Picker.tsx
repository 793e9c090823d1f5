import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '@/components/MenuRow';
import { NameForm } from '@/components/NameForm';
import { useSheet, type SheetChoice } from '@/components/sheetContext';
import { space } from '@/components/theme';
import { withProIfNeeded } from '@/features/paywall/withProIfNeeded';
import { useTextDraft } from '@/hooks/useTextDraft';
import { commonWords } from '@/i18n/common';
import { useViewOnly } from '@/state/proStore';

interface Props {
  label: string;
  options: readonly { id: string | null; name: string }[];
  selectedId: string | null;
  onPick: (id: string | null) => void;
  /** `create` gives the new item's id, or null where it takes Pro. */
  creation: { label: string; fieldLabel: string; limit: number; create: (name: string) => string | null };
}

/** A row that picks a list or a habit, or makes a new one on the spot. */
export function Picker({ label, options, selectedId, onPick, creation }: Props): ReactNode {
  const present = useSheet();
  const isViewOnly = useViewOnly();
  const [isCreating, setCreating] = useState(false);
  const draft = useTextDraft('', creation.limit);

  function choose(id: string | null): void {
    setCreating(false);
    draft.reset();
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
      choices: [...choices, { label: creation.label, icon: 'add', tone: 'brand', onPress: () => setCreating(true) }],
    });
  }

  return (
    <>
      <MenuRow
        label={label}
        value={options.find(({ id }) => id === selectedId)?.name}
        onPress={isViewOnly ? undefined : open}
      />
      {isCreating && (
        <View style={styles.form}>
          <NameForm
            autoFocus
            label={creation.fieldLabel}
            action={commonWords.create}
            draft={draft}
            onSubmit={(name) => withProIfNeeded(() => creation.create(name), choose)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ form: { paddingHorizontal: space[16], paddingBottom: space[16] } });
