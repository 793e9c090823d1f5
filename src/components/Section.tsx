import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from './theme';
import { Type } from './Type';

interface Props {
  title: string;
  tone?: Tone;
  level?: 2 | 3;
  children: ReactNode;
}

export function Section({ title, tone, level = 2, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Type variant="overline" tone={tone} level={level}>
        {title}
      </Type>
      {children}
    </View>
  );
}

/** A quiet sentence in place of content. */
export function Hint({ children }: { children: string }): ReactNode {
  return (
    <Type tone="quiet" style={styles.hint}>
      {children}
    </Type>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space[24], gap: space[8] },
  hint: { marginTop: space[24], textAlign: 'center' },
});
