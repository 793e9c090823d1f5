import {
  AuthRequest,
  Prompt,
  TokenError,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  refreshAsync,
  type TokenResponse,
} from 'expo-auth-session';

import type { Provider } from '@/domain/syncProtocol';

import type { Credentials } from './graphqlServer';
import { readSecret, writeSecret } from './secrets';

export interface SignInOption {
  name: string;
  /** Gives false if the user backed out. */
  start(): Promise<boolean>;
}

/** Does the network work ahead, since a browser opens the sign-in window only straight after a tap. */
export async function loadSignInOptions(server: string): Promise<SignInOption[]> {
  const providers = (await (await fetch(`${server}/providers`)).json()) as Provider[];
  const results = await Promise.allSettled(providers.map(prepare));
  const options = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  if (options.length === 0 && providers.length > 0) throw new Error('No provider can be reached.');
  return options;
}

async function prepare(provider: Provider): Promise<SignInOption> {
  const clientId = process.env.EXPO_OS === 'web' ? provider.clientId : provider.phoneClientId;
  const redirectUri = makeRedirectUri({ path: 'signed-in' });
  const discovery = await fetchDiscoveryAsync(provider.issuer);
  const canStaySignedIn = discovery.discoveryDocument?.scopes_supported?.includes('offline_access');
  const scopes = canStaySignedIn ? ['openid', 'offline_access'] : ['openid'];
  // OpenID Connect grants offline access only with a consent prompt.
  const request = new AuthRequest({ clientId, redirectUri, scopes, prompt: Prompt.Consent, usePKCE: true });
  await request.makeAuthUrlAsync(discovery);

  return {
    name: provider.name,
    async start() {
      const result = await request.promptAsync(discovery);
      if (result.type === 'error') throw new Error('The provider refused.');
      if (result.type !== 'success') return false;
      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const tokens = await exchangeCodeAsync(
        { clientId, redirectUri, code: result.params.code ?? '', extraParams },
        discovery,
      );
      await forgetCredentials();
      await writeSecret('provider', JSON.stringify({ clientId, tokenEndpoint: discovery.tokenEndpoint }));
      await keep(tokens);
      return true;
    },
  };
}

async function keep({ idToken, refreshToken }: TokenResponse): Promise<string | null> {
  if (refreshToken) await writeSecret('refreshToken', refreshToken);
  await writeSecret('token', idToken ?? null);
  return idToken ?? null;
}

export const storedCredentials: Credentials = {
  token: () => readSecret('token'),
  async renew() {
    const [refreshToken, provider] = await Promise.all([readSecret('refreshToken'), readSecret('provider')]);
    if (refreshToken === null || provider === null) return null;
    const { clientId, tokenEndpoint } = JSON.parse(provider) as { clientId: string; tokenEndpoint: string };
    try {
      return await keep(await refreshAsync({ clientId, refreshToken }, { tokenEndpoint }));
    } catch (error) {
      if (error instanceof TokenError) return null;
      throw error;
    }
  },
};

export const isCloudConnected = async (): Promise<boolean> => (await readSecret('provider')) !== null;

export async function forgetCredentials(): Promise<void> {
  await Promise.all((['token', 'refreshToken', 'provider'] as const).map((name) => writeSecret(name, null)));
}
