import { writeSecret } from './secrets';

/** Keeps the key from the address that a one-person server prints, and takes it out of sight of bookmarks and links. */
export function takeAccessKey(address = location.href): boolean {
  const key = /^#key=([\w-]+)$/.exec(new URL(address).hash)?.[1];
  if (key === undefined) return false;
  void writeSecret('token', key);
  history.replaceState(history.state, '', location.pathname + location.search);
  return true;
}

/** For an address that is pasted into a window where the app is open already. */
export function onAccessKey(listener: () => void): void {
  window.addEventListener('hashchange', ({ newURL }) => takeAccessKey(newURL) && listener());
}
