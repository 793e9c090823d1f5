import { shallow } from 'zustand/shallow';

/** Keeps the last value where the next has the same parts, so that what shows it is not redrawn. */
export const reuse = <T>(last: T | undefined, next: T): T => (last !== undefined && shallow(last, next) ? last : next);
