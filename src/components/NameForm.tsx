import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextDraft } from '@/hooks/useTextDraft';

import { Button } from './Button';
import { Field } from './Field';
import { space } from './theme';

interface Props {
  label: string;
  action: string;
  draft: TextDraft;
  autoFocus?: boolean;
  onSubmit: (name: string) => void;
}

/** One name and its button. */
export function NameForm({ label, action, draft, autoFocus, onSubmit }: Props): ReactNode {
  const submit = (): void => {
    const name = draft.validated();
    if (name !== null) onSubmit(name);
  };
  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <Field {...draft.field} label={label} autoFocus={autoFocus} onSubmitEditing={submit} />
      </View>
      <Button label={action} onPress={submit} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', alignItems: 'flex-start', gap: space[8] },
  field: { flex: 1 },
  button: { minHeight: 48 },
});
