import type { KeyboardEvent } from 'react';
import type { TextInputProps } from 'react-native';

import type { LineEvents } from './useLineInput';

/** Safari ends composition before the confirming Enter, and marks that key by this code alone. */
const COMPOSING_KEY_CODE = 229;

let isMouseDown = false;
window.addEventListener('mousedown', () => (isMouseDown = true), true);
window.addEventListener('mouseup', () => (isMouseDown = false), true);
window.addEventListener('contextmenu', () => (isMouseDown = false), true);

export function useLineInput({ onReturn, onLeave }: LineEvents): TextInputProps {
  return {
    rows: 1,
    dataSet: { entry: true },
    onKeyPress(event: KeyboardEvent<HTMLElement>): void {
      if (event.nativeEvent.isComposing || event.keyCode === COMPOSING_KEY_CODE) return;
      if (event.key === 'Escape') event.currentTarget.blur();
      if (event.key !== 'Enter') return;
      event.preventDefault();
      onReturn();
    },
    onBlur(): void {
      // Saving adds a row, which would pull whatever is being clicked out from under the pointer.
      if (isMouseDown) window.addEventListener('mouseup', () => setTimeout(onLeave), { once: true, capture: true });
      else onLeave();
    },
  } as unknown as TextInputProps;
}

/** A browser clears the field before it takes the next key. */
export const CLEAR_RACE_MS: number = 0;
