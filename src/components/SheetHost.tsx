import { useState, type ReactNode } from 'react';

import { Sheet } from './Sheet';
import { SheetContext, type SheetContent } from './sheetContext';

/**
 * One sheet for the whole app. New content replaces the old inside it, since iOS can freeze when one modal opens as
 * another closes. A choice closes it with no animation, so that the next tap or swipe is never swallowed.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [content, present] = useState<SheetContent | null>(null);
  return (
    <SheetContext value={present}>
      {children}
      {content && <Sheet content={content} present={present} />}
    </SheetContext>
  );
}
