import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { COLUMN_WIDTH, space, useColours } from './theme';
import { Type } from './Type';

interface Props {
  text: string;
  isWarning?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Banner({ text, isWarning, action }: Props): ReactNode {
  const colours = useColours();
  const tone = isWarning ? 'amber' : 'brand';
  return (
    <View role={isWarning ? 'alert' : 'status'} style={{ backgroundColor: colours[`${tone}Tint`] }}>
      <View style={styles.column}>
        <Type variant="message" style={styles.text}>
          {text}
        </Type>
        {action && <Button {...action} look="bare" tone={tone} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space[16],
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
  },
  text: { flex: 1, paddingVertical: space[12] },
});
