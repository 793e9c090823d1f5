import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folders = [];
process.on('exit', () => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

export function scratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'weekly-planner-')));
  return folders.at(-1);
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts the built server on loopback. Rejects with its output if it exits instead. */
export async function startServer(settings = {}, program = resolve('dist/server.mjs')) {
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: scratchFolder(), ...settings };
  const child = spawn(process.execPath, [program], { env });
  const ended = once(child, 'close');
  let output = '';
  const address = await new Promise((resolveAddress, reject) => {
    const hear = (chunk) => {
      output += chunk;
      const printed = /Open (\S+)\n/.exec(output);
      if (printed) resolveAddress(printed[1]);
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    void ended.then(() => reject(new Error(output)));
  });
  const { origin, port, hash } = new URL(address);
  return {
    address,
    origin,
    key: hash.replace('#key=', ''),
    pid: child.pid,
    /** Starts another like it. */
    settings: { ...env, PORT: port },
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await ended;
    },
  };
}
