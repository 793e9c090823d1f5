import { useEffect } from 'react';

/** Ctrl+Z or Cmd+Z. A field that holds text keeps the key for its own undo. */
export function useUndoKey(undo: () => void): void {
  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      // On a layout without Latin letters, the key is known by its place.
      const isZ = /^[a-z]$/i.test(event.key) ? event.key.toLowerCase() === 'z' : event.code === 'KeyZ';
      if (!isZ || !(event.ctrlKey || event.metaKey) || event.shiftKey || event.altKey) return;
      const { target } = event;
      if ((target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) && target.value !== '') return;
      event.preventDefault();
      undo();
    };
    // In the capture phase, since text fields stop their key events from bubbling.
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [undo]);
}
