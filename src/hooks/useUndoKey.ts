/** Phones undo from the bar. */
export function useUndoKey(_undo: () => void): void {}
