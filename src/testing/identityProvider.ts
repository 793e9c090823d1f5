import { once } from 'node:events';
import { createServer } from 'node:http';

import { SignJWT, exportJWK, generateKeyPair } from 'jose';

import { freePort } from './realServer';

const CLIENT_ID = 'planner';

/** A real OpenID Connect provider on loopback, whose development sign-in page takes any name and password. */
export async function startProvider(appOrigin = 'http://127.0.0.1') {
  const { default: Provider } = await import('oidc-provider');
  const port = await freePort();
  const issuer = `http://127.0.0.1:${port}`;
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const provider = new Provider(issuer, {
    jwks: { keys: [{ ...(await exportJWK(privateKey)), kid: 'only' }] },
    clients: [
      {
        client_id: CLIENT_ID,
        token_endpoint_auth_method: 'none',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [`${appOrigin}/signed-in`],
      },
    ],
    clientBasedCORS: (_context, origin) => origin === appOrigin,
    findAccount: (_context, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'RefreshToken', 'Session'].map((name) => [name, 3600]),
    ),
  });
  // Its sign-in page asks for a web font, which a test has no business fetching.
  provider.use(async (context, next) => {
    await next();
    if (typeof context.body === 'string') context.body = context.body.replace(/@import url\(.*?\);/, '');
  });
  const server = createServer(provider.callback()).listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    issuer,
    setting: JSON.stringify([{ name: 'Test cloud', issuer, clientId: CLIENT_ID }]),
    token: (claims, key = privateKey) =>
      new SignJWT({ iss: issuer, aud: CLIENT_ID, exp: Date.now() / 1000 + 600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'only' })
        .sign(key),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
