import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { version } from '../package.json';
import { DEFAULT_DATA_DIR, DEFAULT_PORT, LOOPBACK, SetupError, readConfig, type Config } from './config';
import { accessKeyIn, identifyByKey, identifyByProvider } from './identity';
import { purgeOldDeletes } from './recordStore';
import { logFailure } from './refusal';
import { createSite } from './site';
import { openTables } from './tables';

const PURGE_EVERY_MS = 3_600_000;

const HELP = `Usage: weekly-planner [--help] [--version]

Serves Weekly Planner and its sync server, and prints the address to open.

Settings, from the environment:
  PORT            Port to listen on (default ${DEFAULT_PORT}; 0 picks a free one)
  DATA_DIR        Folder for the database and the access key (default ${DEFAULT_DATA_DIR})
  DATABASE_URL    postgres:// address, to store in PostgreSQL instead of SQLite
  OIDC_PROVIDERS  JSON list of sign-in providers. Without it, the server is for one person
  HOST            Address to listen on (default ${LOOPBACK}). Any other needs OIDC_PROVIDERS`;

async function serve(config: Config): Promise<void> {
  // The database and the key are for their owner alone.
  process.umask(0o077);
  const isForOnePerson = config.providers.length === 0;
  if (isForOnePerson || !config.databaseUrl) mkdirSync(config.dataDir, { recursive: true });
  const key = isForOnePerson ? accessKeyIn(config.dataDir) : null;
  const db = await openTables(config);
  const identify = key === null ? identifyByProvider(config.providers) : identifyByKey(key);

  const server = createServer(createSite(config, db, identify, join(import.meta.dirname, 'web')));
  await once(server.listen(config.port, config.host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new SetupError(`Port ${config.port} is already in use. Stop what is using it, or set PORT to another.`)
      : error;
  });
  const purge = (): Promise<void> => purgeOldDeletes(db).catch((error: unknown) => logFailure('The purge', error));
  void purge();
  setInterval(purge, PURGE_EVERY_MS);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.close();
      void db.destroy().finally(() => process.exit());
    });
  }

  const host = config.host.includes(':') ? `[${config.host}]` : config.host;
  const { port } = server.address() as AddressInfo;
  console.log(`Weekly Planner is running. Open http://${host}:${port}/${key === null ? '' : `#key=${key}`}`);
}

try {
  const { values } = parseArgs({ options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean' } } });
  if (values.help) console.log(HELP);
  else if (values.version) console.log(version);
  else await serve(readConfig(process.env));
} catch (error) {
  const { message } = error as Error;
  console.error(
    error instanceof SetupError ? message : `Weekly Planner can't start: ${message}\nSee weekly-planner --help.`,
  );
  process.exit(1);
}
