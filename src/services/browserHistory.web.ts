const guards = new Set<(toPath: string) => boolean>();

/** Call before the router starts: it can't be stopped once it has heard the browser's Back, so this must hear it first. */
export function watchBrowserHistory(): void {
  window.addEventListener('popstate', (event) => {
    if ([...guards].every((mayMove) => mayMove(location.pathname))) return;
    event.stopImmediatePropagation();
    history.forward();
  });
}

/** Takes back the browser's Back while `mayMove` says no, and has it ask before closing. Returns a function that stops it. */
export function guardBrowserHistory(mayMove: (toPath: string) => boolean): () => void {
  const ask = (event: Event): void => event.preventDefault();
  guards.add(mayMove);
  window.addEventListener('beforeunload', ask);
  return () => {
    guards.delete(mayMove);
    window.removeEventListener('beforeunload', ask);
  };
}
