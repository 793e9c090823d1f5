import type { RowPointer, UseRowPointer } from './rowTypes';

const TOUCH_ONLY: RowPointer = { showsButtons: false, rowProps: {}, runFromButton: (action) => action.run() };

/** Phones reach a row's actions by swipe, screen reader or the detail screen. */
export const useRowPointer: UseRowPointer = () => TOUCH_ONLY;
