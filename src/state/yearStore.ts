import { create } from 'zustand';

import { yearOf } from '@/domain/calendar';

import { useToday } from './todayStore';

/** Counted from this year, so that an app left open over New Year moves on with it. */
const useYearsAhead = create<number>(() => 0);

/** The year that Year and Review both show, and a function that changes it. */
export function useShownYear(): [number, (year: number) => void] {
  const thisYear = useToday((state) => yearOf(state.date));
  return [thisYear + useYearsAhead(), (year) => useYearsAhead.setState(year - thisYear)];
}
