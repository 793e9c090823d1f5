import { router } from 'expo-router';

let blocked: (() => void) | null = null;

/** Runs `attempt`. If that gives null it takes Pro: the Paywall opens, and a purchase runs it again. */
export function withProIfNeeded<T>(attempt: () => T | null, onDone?: (result: T) => void): void {
  const run = (): boolean => {
    const result = attempt();
    if (result !== null) onDone?.(result);
    return result !== null;
  };
  if (run()) return;
  blocked = run;
  router.push('/paywall');
}

/** Hands over the action that opened the Paywall, once. */
export function takeBlockedAction(): (() => void) | null {
  const action = blocked;
  blocked = null;
  return action;
}
