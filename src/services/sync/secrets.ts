import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export type SecretName = 'token' | 'refreshToken' | 'provider';

export const readSecret = (name: SecretName): Promise<string | null> => getItemAsync(name);

export const writeSecret = (name: SecretName, value: string | null): Promise<void> =>
  value === null ? deleteItemAsync(name) : setItemAsync(name, value);
