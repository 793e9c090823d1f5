import type { ComponentProps, ReactNode } from 'react';

import { weekdaysFrom } from '@/domain/calendar';
import { dayWithWeekday, longWeekday, shortWeekday } from '@/i18n/dates';

import { Chips } from './Chips';

type Props = Omit<ComponentProps<typeof Chips<number>>, 'choices'> & { weekStart: number };

export function WeekdayChips({ weekStart, ...rest }: Props): ReactNode {
  const choices = weekdaysFrom(weekStart).map((value) => {
    const day = dayWithWeekday(value);
    return { value, text: shortWeekday(day), name: longWeekday(day) };
  });
  return <Chips {...rest} choices={choices} />;
}
