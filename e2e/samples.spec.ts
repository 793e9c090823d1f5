import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder, startServer } from '@/testing/realServer';

import { dec, expect, test } from './support/app';

// These files are what a release stored. Never change them: every later release must open them whole.
const sample = (name) => join('samples/format-1', name);

async function expectSamplePlanner(app) {
  await app.expectDates('Read', [4, 9, 11, 12].map(dec));
  await expect(app.row('Read', dec(12))).toContainText('from Thu');
  await expect(app.row('Pay rent', dec(7))).toContainText('Home');
  await app.expectDay(dec(9), ['Read', '牛乳を買う']);
  await expect(app.page.getByRole('main')).toHaveCSS('background-color', 'rgb(16, 26, 28)');
  await app.tab('Habits').tap();
  await expect(app.figure('points')).toHaveText('5');
  await expect(app.figure('streak')).toHaveText('5');
  await app.tab('Year').tap();
  await expect(app.box('Learn 500 words')).toBeChecked();
  await expect(app.page.getByRole('alert')).toBeHidden();
}

test('a device’s storage in format 1 opens whole', async ({ app }) => {
  await app.store(JSON.parse(readFileSync(sample('device.json'), 'utf8')));
  await app.open();
  await app.expectDates('Not yet synced', [dec(11)]);
  await expectSamplePlanner(app);
  await app.openSettings();
  await expect(app.text('Pro, for life')).toBeVisible();
});

test('a server’s database in format 1 opens whole', async ({ device }) => {
  const DATA_DIR = scratchFolder();
  copyFileSync(sample('planner.sqlite'), join(DATA_DIR, 'planner.sqlite'));
  const server = await startServer({ DATA_DIR });
  const app = await device(undefined, server);
  await app.open({ path: `/#key=${server.key}` });
  await expectSamplePlanner(app);
  await app.openSettings();
  await expect(app.text('Pro, for life')).toBeVisible();
  await server.stop();
});

test('an export in format 1 imports whole', async ({ app }) => {
  await app.open({ path: '/settings' });
  await app.chooseImport(readFileSync(sample('export.json'), 'utf8'));
  await app.choice('Import').tap();
  await expect(app.text(/^Imported/)).toBeVisible();
  await app.restart();
  await expectSamplePlanner(app);
});
