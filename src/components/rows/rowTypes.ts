import type { RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

import type { Glyph } from '../Icon';

export interface RowAction {
  label: string;
  icon: Glyph;
  tone: 'brand' | 'amber' | 'red';
  /** The key that runs it while the row has focus. */
  shortcut: string;
  run: () => void;
}

/** What a mouse and a keyboard add to a row. */
export interface RowPointer {
  showsButtons: boolean;
  rowProps: ViewProps;
  /** Runs an action from its button. */
  runFromButton: (action: RowAction) => void;
}

export type UseRowPointer = (
  row: RefObject<View | null>,
  actions: readonly RowAction[],
  isLeaving: boolean,
) => RowPointer;
