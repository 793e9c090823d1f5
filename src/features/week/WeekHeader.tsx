import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { HEADER_GRADIENT, corner, space, useColours } from '@/components/theme';
import { SettingsButton } from '@/components/TitleBar';
import { Type } from '@/components/Type';
import { progressToday } from '@/domain/week';
import { headlineDate } from '@/i18n/dates';
import { weekWords } from '@/i18n/week';
import { useToday } from '@/state/todayStore';
import { useWeek } from '@/state/weekStore';

const RING_SIZE = 44;
const RING_STROKE = 5;
const RING_RADIUS = (RING_SIZE - RING_STROKE) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function WeekHeader(): ReactNode {
  const today = useToday((state) => state.date);
  return (
    <LinearGradient colors={HEADER_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.header}>
      <View style={styles.words}>
        <Type variant="headline" tone="onHeader" level={1}>
          {headlineDate(today)}
        </Type>
        <Tally />
      </View>
      <Ring />
      <SettingsButton tone="onHeader" />
    </LinearGradient>
  );
}

function Tally(): ReactNode {
  const { done, total } = useWeek(useShallow(progressToday));
  const overdue = useWeek((week) => week.overdue.length);
  return (
    <Type variant="message" tone="onHeader">
      {total === 0 && overdue > 0 ? weekWords.onlyOverdue : weekWords.progress(done, total)}
    </Type>
  );
}

function Ring(): ReactNode {
  const { done, total } = useWeek(useShallow(progressToday));
  const circle = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    fill: 'none',
    stroke: useColours().onHeader,
    strokeWidth: RING_STROKE,
  };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} strokeOpacity={0.25} />
        {done > 0 && (
          <Circle
            {...circle}
            strokeLinecap="round"
            strokeDasharray={`${(RING_LENGTH * done) / total} ${RING_LENGTH}`}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: space[16],
    paddingLeft: space[16],
    paddingRight: space[4],
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[4],
    borderRadius: corner.large,
  },
  words: { flex: 1 },
  ring: { transform: [{ rotate: '-90deg' }] },
});
