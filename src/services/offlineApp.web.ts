/** The worker caches the app. It takes an update for the next launch, and never reloads a page in use. */
export function keepAppOffline(): void {
  if (__DEV__) return;
  // Private windows may have no worker, or refuse one. The app then just needs its server to open.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}
