import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from './Tappable';
import { OUTLINE, TARGET, corner, space, styleHook } from './theme';
import { Type } from './Type';

interface Props<T> {
  label: string;
  choices: readonly { value: T; text: string; name?: string }[];
  selected: readonly T[];
  onPick: (value: T) => void;
  /** Several may be on at once. */
  isMultiple?: boolean;
  /** For whole words, which wrap into even columns. */
  isRoomy?: boolean;
  disabled?: boolean;
}

export function Chips<T>({ label, choices, selected, onPick, isMultiple, isRoomy, disabled }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {choices.map(({ value, text, name }) => {
        const isOn = selected.includes(value);
        return (
          <Tappable
            key={String(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isOn}
            aria-label={name}
            disabled={disabled}
            haptic="select"
            onPress={() => onPick(value)}
            style={[styles.chip, isRoomy && styles.roomy, isOn && styles.on]}
          >
            <Type variant="label" tone={isOn ? 'onBrand' : 'text'}>
              {text}
            </Type>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = styleHook((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space[4] },
  chip: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: space[4],
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: OUTLINE,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  roomy: { minWidth: '32%' },
  on: { borderColor: colours.brand, backgroundColor: colours.brand },
}));
