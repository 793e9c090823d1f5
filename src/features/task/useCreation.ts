import { useState } from 'react';

import { withProIfNeeded } from '@/features/paywall/withProIfNeeded';
import { useTextDraft, type TextDraft } from '@/hooks/useTextDraft';

export interface Creation {
  draft: TextDraft;
  isOpen: boolean;
  open(): void;
  close(): void;
  /** Creates the item if its name is sound, and then calls `next` with its id. */
  submit(next?: (id: string) => void): void;
}

/** Making a list or a habit from inside a task. `create` gives the new id, or null where it takes Pro. */
export function useCreation(
  limit: number,
  create: (name: string) => string | null,
  onCreated: (id: string) => void,
): Creation {
  const [isOpen, setOpen] = useState(false);
  const draft = useTextDraft('', limit);

  function close(): void {
    setOpen(false);
    draft.reset();
  }

  function submit(next?: (id: string) => void): void {
    if (draft.validated() === null) return;
    withProIfNeeded(
      () => create(draft.text),
      (id) => {
        close();
        onCreated(id);
        next?.(id);
      },
    );
  }

  return { draft, isOpen, open: () => setOpen(true), close, submit };
}
