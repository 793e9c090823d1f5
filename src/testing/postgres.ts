import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { freePort, scratchFolder } from './realServer';

const DEBIAN = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
const programs = [...debianFolders, ...process.env.PATH.split(delimiter)].find((folder) =>
  existsSync(join(folder, 'initdb')),
);

export const hasPostgres = programs !== undefined;

/** Starts a throwaway PostgreSQL on loopback. */
export async function startPostgres() {
  const folder = scratchFolder();
  const port = await freePort();
  // PostgreSQL won't run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], { ...user, cwd: folder, stdio: 'ignore' });

  run('initdb', '--username=planner', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  const start = () => run('pg_ctl', '--wait', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`, 'start');
  start();
  return {
    url: `postgres://planner@127.0.0.1:${port}/postgres`,
    start,
    stop: () => run('pg_ctl', '--wait', '-m', 'fast', 'stop'),
  };
}
