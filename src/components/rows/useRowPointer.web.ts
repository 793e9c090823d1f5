import { useEffect, useLayoutEffect, useState, type FocusEvent, type KeyboardEvent, type PointerEvent } from 'react';
import type { ViewProps } from 'react-native';

import { claimSidewaysTouches } from './claimSidewaysTouches';
import type { RowAction, UseRowPointer } from './rowTypes';

const STOPS = '[data-row] [role="checkbox"], [data-entry]';

/** Focuses the box or entry line after `row`, or before it. */
function focusNeighbour(row: HTMLElement, direction: 1 | -1): boolean {
  const side = direction > 0 ? Node.DOCUMENT_POSITION_FOLLOWING : Node.DOCUMENT_POSITION_PRECEDING;
  const stops = [...(row.closest('main')?.querySelectorAll<HTMLElement>(STOPS) ?? [])];
  const next = (direction > 0 ? stops : stops.reverse()).find(
    (stop) => !row.contains(stop) && row.compareDocumentPosition(stop) & side && !stop.closest('[aria-hidden="true"]'),
  );
  next?.focus();
  return next !== undefined;
}

/** Hands the keyboard on from a row that is going, so that a list can be cleared without starting over each time. */
function passFocusOn(row: HTMLElement): void {
  const focused = document.activeElement;
  if (!row.contains(focused) || !focused?.matches(':focus-visible')) return;
  if (!focusNeighbour(row, 1)) focusNeighbour(row, -1);
}

claimSidewaysTouches();

export const useRowPointer: UseRowPointer = (row, actions, isLeaving) => {
  const [isHovered, setHovered] = useState(false);
  const [hasKeyboard, setKeyboard] = useState(false);
  const element = (): HTMLElement => row.current as unknown as HTMLElement;

  useLayoutEffect(() => {
    if (isLeaving) passFocusOn(row.current as unknown as HTMLElement);
  }, [isLeaving, row]);

  // WebKit reports no leave once the part under the pointer has been replaced, as a tick's ring is.
  useEffect(() => {
    if (!isHovered) return undefined;
    const own = row.current as unknown as HTMLElement;
    const onOver = ({ target }: Event): void => setHovered(own.contains(target as Node));
    document.addEventListener('pointerover', onOver);
    return () => document.removeEventListener('pointerover', onOver);
  }, [isHovered, row]);

  const handlers = {
    dataSet: { row: true },
    onPointerOver: (event: PointerEvent) => setHovered(event.pointerType === 'mouse'),
    onPointerLeave: () => setHovered(false),
    onFocus: (event: FocusEvent) => {
      if (isLeaving) passFocusOn(element());
      else setKeyboard(event.target.matches(':focus-visible'));
    },
    onBlur: (event: FocusEvent) => element().contains(event.relatedTarget) || setKeyboard(false),
    onKeyDown: (event: KeyboardEvent) => {
      if (isLeaving || event.ctrlKey || event.metaKey || event.altKey) return;
      const action = actions.find(({ shortcut }) => shortcut === event.key.toLowerCase());
      const direction = ({ ArrowDown: 1, ArrowUp: -1 } as const)[event.key];
      if (action || direction) event.preventDefault();
      if (direction) focusNeighbour(element(), direction);
      else if (action && !event.repeat) runFromButton(action);
    },
  };

  function runFromButton(action: RowAction): void {
    // The buttons go when focus leaves the row, so a sheet could not hand focus back to one.
    element().focus({ preventScroll: true });
    action.run();
  }

  return {
    showsButtons: (isHovered || hasKeyboard) && !isLeaving,
    rowProps: { ...handlers, tabIndex: -1 } as unknown as ViewProps,
    runFromButton,
  };
};
