import envPaths from 'env-paths';
import * as v from 'valibot';

import type { Provider } from '@/domain/syncProtocol';

/** A problem that the operator can mend. Its message is all that they need to see. */
export class SetupError extends Error {}

export const LOOPBACK = '127.0.0.1';
export const DEFAULT_PORT = 4730;
export const DEFAULT_DATA_DIR = envPaths('weekly-planner', { suffix: '' }).data;

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  providers: Provider[];
}

const filled = v.pipe(v.string(), v.nonEmpty());
const isSafeIssuer = (issuer: string): boolean => /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost)[:/])/.test(issuer);
const provider = v.pipe(
  v.object({
    name: filled,
    issuer: v.pipe(v.string(), v.url(), v.check(isSafeIssuer, 'The issuer must use https')),
    clientId: filled,
    phoneClientId: v.optional(filled),
  }),
  v.transform((given) => ({ ...given, phoneClientId: given.phoneClientId ?? given.clientId })),
);

const PORT_RULE = 'It must be a number from 0 to 65535';
const environmentSchema = v.object({
  HOST: v.optional(v.string(), LOOPBACK),
  PORT: v.optional(
    v.pipe(v.string(), v.trim(), v.digits(PORT_RULE), v.transform(Number), v.maxValue(65_535, PORT_RULE)),
    `${DEFAULT_PORT}`,
  ),
  DATA_DIR: v.optional(v.string(), DEFAULT_DATA_DIR),
  DATABASE_URL: v.optional(v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'It must start with postgres://'))),
  OIDC_PROVIDERS: v.optional(v.pipe(v.string(), v.parseJson(), v.array(provider)), '[]'),
});

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = v.safeParse(
    environmentSchema,
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success)
    throw new SetupError(`${v.getDotPath(result.issues[0])} is not valid. ${result.issues[0].message}.`);
  const { HOST, PORT, DATA_DIR, DATABASE_URL, OIDC_PROVIDERS } = result.output;
  if (OIDC_PROVIDERS.length === 0 && HOST !== LOOPBACK) {
    throw new SetupError(
      `Without OIDC_PROVIDERS the server is for one person, and listens only on ${LOOPBACK}. Unset HOST, or set up a provider.`,
    );
  }
  return { host: HOST, port: PORT, dataDir: DATA_DIR, databaseUrl: DATABASE_URL, providers: OIDC_PROVIDERS };
}
