// A phone has no browser buttons.

export function watchBrowserHistory(): void {}

export const guardBrowserHistory =
  (_mayMove: (toPath: string) => boolean): (() => void) =>
  () =>
    undefined;
