import type { Entry } from '@/data/layout';
import { stampAt, type Stamp } from '@/domain/calendar';

/** Clocks that differ by less than this count as agreeing. */
const CLOCK_TOLERANCE_MS = 10_000;

export interface ClockReading {
  serverNow: number;
  /** The server's time at the reading before. An unchecked edit was made between the two. */
  lastReading: Stamp | null;
  /** How much the device's clock has turned out to be off since then. */
  error: number;
}

/**
 * How far the device's clock is behind, by the least that the reply proves. The server read its clock somewhere
 * between asking and hearing, which can be hours apart if the app was suspended.
 */
export const clockError = (serverTime: number, askedAt: number, heardAt: number): number =>
  serverTime - Math.min(Math.max(serverTime, askedAt), heardAt);

/** The stamp that a queued version should have, now that the server has told the time. */
export function plausibleStamp({ record, follows }: Entry, { serverNow, lastReading, error }: ClockReading): Stamp {
  const stamp = Date.parse(record.updatedAt);
  const latest = serverNow + CLOCK_TOLERANCE_MS;
  // An imported or already checked version may be of any age, but not from the future.
  if (follows === undefined) return stamp > latest ? stampAt(serverNow) : record.updatedAt;

  const earliest = lastReading === null ? 0 : Date.parse(lastReading);
  const isTooEarly =
    lastReading === null ? Math.abs(error) > CLOCK_TOLERANCE_MS : stamp < earliest - CLOCK_TOLERANCE_MS;
  if (stamp <= latest && !isTooEarly) return record.updatedAt;

  const estimate = Math.min(Math.max(stamp + error, earliest), serverNow);
  const previous = Date.parse(follows);
  return stampAt(previous > latest ? estimate : Math.max(estimate, previous + 1));
}
