/** A one-person server listens only on its own computer, so a phone never gets its key. */
export function takeAccessKey(): void {}
