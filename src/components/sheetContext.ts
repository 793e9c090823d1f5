import { createContext, useContext, type ReactNode } from 'react';

import type { MenuRowProps } from './MenuRow';

export type SheetChoice = MenuRowProps & { onPress: () => void };

export interface SheetContent {
  title: string;
  message?: string;
  /** Picking one closes the sheet, unless it presents other content. */
  choices?: SheetChoice[];
  body?: ReactNode;
  cancelLabel?: string;
}

/** Shows content in the app's one sheet. Null closes it at once. */
export type PresentSheet = (content: SheetContent | null) => void;

export const SheetContext = createContext<PresentSheet>(() => undefined);

export const useSheet = (): PresentSheet => useContext(SheetContext);
