import type { SecretName } from './secrets';

const keyFor = (name: SecretName): string => `weekly-planner/${name}`;

export const readSecret = async (name: SecretName): Promise<string | null> => localStorage.getItem(keyFor(name));

export async function writeSecret(name: SecretName, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(keyFor(name));
  else localStorage.setItem(keyFor(name), value);
}
