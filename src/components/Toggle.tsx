import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MenuRow } from './MenuRow';
import { Tappable } from './Tappable';
import { corner, space, styleHook } from './theme';

interface Props {
  label: string;
  detail: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, detail, isOn, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      haptic="select"
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.words}>
        <MenuRow label={label} detail={detail} />
      </View>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = styleHook((colours) => ({
  row: { paddingRight: space[16], flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: colours.quiet },
  on: { alignItems: 'flex-end', backgroundColor: colours.done },
  thumb: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: colours.card },
}));
