import { create } from 'zustand';

import { todayAt, type Today } from '@/domain/calendar';
import { onForegroundChange } from '@/services/device';

/** Timers stop while a device sleeps and don't notice a new zone, so none is trusted for longer than this. */
const LONGEST_WAIT_MS = 30_000;

export const useToday = create<Today>(() => todayAt(Date.now()));

/** Keeps today right at midnight and on resume, and calls `onCheck` each time that it looks at the clock. */
export function watchClock(onCheck: () => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function check(): void {
    const today = todayAt(Date.now());
    if (today.startsAt !== useToday.getState().startsAt) useToday.setState(today);
    clearTimeout(timer);
    timer = setTimeout(check, Math.min(LONGEST_WAIT_MS, Date.parse(today.endsAt) - Date.now()));
    onCheck();
  }
  onForegroundChange((isInFront) => isInFront && check());
  check();
}
