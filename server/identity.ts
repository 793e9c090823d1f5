import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

import type { Provider } from '@/domain/syncProtocol';

import { SetupError } from './config';
import { Refusal } from './refusal';

/** The data space that a token opens, or null if it opens none. */
export type Identify = (token: string) => Promise<string | null>;

const sha256 = (text: string): Buffer => createHash('sha256').update(text).digest();

export function accessKeyIn(dataDir: string): string {
  const path = join(dataDir, 'access-key');
  if (!existsSync(path)) writeFileSync(path, randomBytes(32).toString('base64url'), { mode: 0o600, flag: 'wx' });
  const key = readFileSync(path, 'utf8').trim();
  if (!/^[\w-]{32,}$/.test(key)) throw new SetupError(`${path} doesn't hold a key. Delete it, and a new one is made.`);
  return key;
}

export const identifyByKey =
  (key: string): Identify =>
  async (token) =>
    timingSafeEqual(sha256(token), sha256(key)) ? 'local' : null;

export function identifyByProvider(providers: readonly Provider[]): Identify {
  const trusted = providers.map((provider) => ({ ...provider, keys: keysOf(provider.issuer) }));
  return async (token) => {
    try {
      const provider = trusted.find(({ issuer }) => issuer === decodeJwt(token).iss);
      if (!provider) return null;
      const { payload } = await jwtVerify(token, provider.keys, {
        issuer: provider.issuer,
        audience: [provider.clientId, provider.phoneClientId],
        requiredClaims: ['sub', 'exp'],
      });
      return sha256(JSON.stringify([provider.issuer, payload.sub])).toString('hex');
    } catch (error) {
      if (error instanceof Refusal) throw error;
      return null;
    }
  };
}

/** A provider that can't be reached is no fault of the token, and must not sign anyone out. */
function keysOf(issuer: string): JWTVerifyGetKey {
  let keys: JWTVerifyGetKey | null = null;
  async function discover(): Promise<JWTVerifyGetKey> {
    const address = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
    const response = await fetch(address, { signal: AbortSignal.timeout(5000) });
    return createRemoteJWKSet(new URL(((await response.json()) as { jwks_uri: string }).jwks_uri));
  }
  return async (header, token) => {
    try {
      keys ??= await discover();
      return await keys(header, token);
    } catch (error) {
      const isTokensFault = [errors.JWKSNoMatchingKey, errors.JWKSMultipleMatchingKeys, errors.JOSENotSupported].some(
        (kind) => error instanceof kind,
      );
      throw isTokensFault ? error : new Refusal(503, 'The sign-in provider can’t be reached.');
    }
  };
}
