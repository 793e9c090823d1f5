import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, readdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { scratchFolder, startServer } from '@/testing/realServer';

import { dec, expect, test } from './support/app';

test('the packed command runs the core job on its declared dependencies, and keeps its data elsewhere', async ({
  device,
}) => {
  const folder = scratchFolder();
  execFileSync('npm', ['pack', '--ignore-scripts', '--silent', '--pack-destination', folder]);
  execFileSync('tar', ['xzf', readdirSync(folder)[0]], { cwd: folder });
  const { bin, dependencies } = JSON.parse(readFileSync(join(folder, 'package/package.json'), 'utf8'));
  mkdirSync(join(folder, 'node_modules'));
  for (const name of Object.keys(dependencies))
    symlinkSync(resolve('node_modules', name), join(folder, 'node_modules', name));
  const command = join(folder, 'package', bin['weekly-planner']);
  expect(execFileSync(process.execPath, [command, '--help']).toString()).toContain('DATA_DIR');

  const HOME = scratchFolder();
  const server = await startServer({ DATA_DIR: '', HOME }, command);
  const app = await device(undefined, server);
  await app.open({ path: `/#key=${server.key}` });
  expect(await app.fontStatuses()).toEqual(Array(6).fill('loaded'));
  await app.add(dec(9), 'Pay rent');
  await app.resumeAt(`${dec(10)}T09:00:00`);
  await expect(app.overdueHeading()).toHaveText('Overdue · 1');
  await app.box('Pay rent').tap();
  await expect(app.overdueHeading()).toBeHidden();
  await server.stop();
  expect(readdirSync(HOME, { recursive: true }).join()).toContain('weekly-planner/planner.sqlite');
});
