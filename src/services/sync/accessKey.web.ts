import { writeSecret } from './secrets';

function keepKeyFrom(address: string): boolean {
  const key = /^#key=([\w-]+)$/.exec(new URL(address).hash)?.[1];
  if (key === undefined) return false;
  void writeSecret('token', key);
  history.replaceState(history.state, '', location.pathname + location.search);
  return true;
}

/** Keeps the key from the address that a one-person server prints, and takes it out of sight of bookmarks and links. */
export function takeAccessKey(): void {
  keepKeyFrom(location.href);
  // Pasted into a window where the app is already open, that address loads no page.
  window.addEventListener('hashchange', ({ newURL }) => keepKeyFrom(newURL) && location.reload());
}
