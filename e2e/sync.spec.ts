import { task } from '@/testing/builders';
import { startProvider } from '@/testing/identityProvider';
import { freePort, scratchFolder, startServer } from '@/testing/realServer';

import { clientOf, pushFresh } from '../server/__tests__/client';
import { DESKTOP, dec, expect, test } from './support/app';

const withKey = (server) => `/#key=${server.key}`;
const nudge = (app) => app.page.evaluate(() => window.dispatchEvent(new Event('focus')));

async function textsOn(server) {
  const response = await fetch(`${server.origin}/graphql`, {
    method: 'POST',
    headers: { authorization: `Bearer ${server.key}` },
    body: JSON.stringify({ query: '{ pull { records } }' }),
  });
  return (await response.json()).data.pull.records.flatMap(({ text }) => text ?? []);
}

/** Brings `app` to the front until `check` passes, since a device pulls on resume. */
const onceSynced = (app, check) =>
  expect(async () => {
    await nudge(app);
    await check();
  }).toPass({ timeout: 20_000 });
const soon = { timeout: 700 };

test('acceptance 11: an offline edit is saved, shows as offline, and uploads on reconnect', async ({
  app,
  context,
  server,
}) => {
  await app.open({ path: withKey(server) });
  expect(app.page.url()).not.toContain(server.key);
  await context.setOffline(true);
  await app.add(dec(9), 'Written in the air');
  await app.openSettings();
  await expect(app.text('Offline – changes saved on this device')).toBeVisible();
  expect(await textsOn(server)).toEqual([]);
  await context.setOffline(false);
  await expect(app.text('Up to date')).toBeVisible();
  await expect(app.text(/^Last synced/)).toBeVisible();
  expect(await textsOn(server)).toEqual(['Written in the air']);
});

test('without the key the app works locally and says so, and its queue goes up once it has the key', async ({
  app,
  page,
  server,
}) => {
  await app.open({ records: [task('Early', dec(9))] });
  await app.openSettings();
  await expect(app.text('The app works locally only')).toBeVisible();
  await app.button('Connect cloud storage').tap();
  await expect(app.sheet()).toContainText('open the address that the server printed');
  await app.restart();
  await page.goto(server.address);
  await expect.poll(() => textsOn(server)).toEqual(['Early']);
  await expect(page).toHaveURL(`${server.origin}/`);
});

test('a pull leaves the line being typed alone, and a purchase unlocks the other device', async ({
  app,
  device,
  server,
}) => {
  await app.open({ path: withKey(server) });
  await app.entry(dec(9)).tap();
  await app.page.keyboard.type('Half a th');

  const desktop = await device(DESKTOP);
  await desktop.open({ path: withKey(server) });
  await desktop.button('Unlock Pro').click();
  await desktop.button(/^Lifetime/).click();
  await desktop.add(dec(9), 'From the desk');
  await onceSynced(app, () => expect(app.box('From the desk')).toBeVisible(soon));

  await app.page.keyboard.type('ought\n');
  await app.expectDay(dec(9), ['From the desk', 'Half a thought']);
  await app.openSettings();
  await expect(app.text('Pro, for life')).toBeVisible();
});

test('a slow server shows "Syncing", times out after 15 seconds, and is tried again', async ({ app, page, server }) => {
  await page.route('**/graphql', () => undefined);
  const asked = page.waitForRequest('**/graphql');
  await app.open({ path: `/settings#key=${server.key}` });
  await asked;
  await expect(app.text('Syncing')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(app.text('Offline – changes saved')).toBeVisible();
  await page.route('**/graphql', (route) => route.continue());
  await expect(async () => {
    await page.clock.fastForward(15_000);
    await expect(app.text('Up to date')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
});

test('an app that is left alone pulls every 5 minutes', async ({ app, page, server }) => {
  await app.open({ path: withKey(server) });
  await app.openSettings();
  await expect(app.text('Up to date')).toBeVisible();
  await app.button('Back').tap();
  await app.settle();
  await pushFresh(clientOf(server), [task('From afar', dec(9))]);
  await page.clock.fastForward('03:00');
  await app.settle();
  await expect(app.box('From afar')).toBeHidden();
  await page.clock.fastForward('02:00');
  await expect(app.box('From afar')).toBeVisible();
});

test('an emptied server gets the device’s records again', async ({ app, page, server }) => {
  await app.open({ records: [task('Keep me', dec(9))], path: withKey(server) });
  await expect.poll(() => textsOn(server)).toEqual(['Keep me']);
  await server.stop();
  const emptied = await startServer({ ...server.settings, DATA_DIR: scratchFolder() });
  await page.goto('about:blank');
  await page.goto(emptied.address);
  await expect.poll(() => textsOn(emptied)).toEqual(['Keep me']);
  await emptied.stop();
});

test.describe('with a sign-in provider', () => {
  let provider;
  let server;
  test.beforeEach(async () => {
    const port = await freePort();
    provider = await startProvider(`http://127.0.0.1:${port}`);
    server = await startServer({ PORT: `${port}`, OIDC_PROVIDERS: provider.setting });
  });
  test.afterEach(async () => {
    provider.stop();
    await server.stop();
  });

  async function signIn(app, name) {
    await app.page.context().clearCookies();
    await app.button('Connect cloud storage').click();
    const opened = app.page.waitForEvent('popup');
    await app.choice('Test cloud').click();
    const popup = await opened;
    await popup.locator('[name=login]').fill(name);
    await popup.locator('[name=password]').fill('anything');
    await popup.getByRole('button', { name: 'Sign-in' }).click();
    await popup.getByRole('button', { name: 'Continue' }).click();
  }

  async function signedInDevice(device, name, records) {
    const app = await device(undefined, server);
    await app.open({ records, path: '/settings' });
    await signIn(app, name);
    await expect(app.text('Up to date')).toBeVisible();
    return app;
  }

  test('two devices sign in and converge, a stale token is renewed, and no other host is contacted', async ({
    device,
  }) => {
    const origins = new Set();
    const watched = async (...args) => {
      const app = await device(...args);
      app.page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
      return app;
    };
    const first = await signedInDevice(watched, 'user-a', [task('One', dec(9))]);
    const second = await signedInDevice(watched, 'user-a', [task('Two', dec(10))]);
    const expired = await provider.token({ sub: 'user-a', exp: 1 });
    await first.page.evaluate((token) => localStorage.setItem('weekly-planner/token', token), expired);
    await Promise.all([first.restart(), second.restart()]);
    await second.box('One').tap();
    await onceSynced(first, () => expect(first.box('One')).toBeChecked(soon));
    await first.expectDay(dec(10), ['Two']);
    expect([...origins].sort()).toEqual([server.origin, provider.issuer].sort());
  });

  test('another account gets nothing until the user agrees to copy', async ({ device }) => {
    const app = await signedInDevice(device, 'user-a', [task('Private', dec(9))]);
    await app.button('Disconnect').tap();
    await signIn(app, 'user-b');
    await expect(app.text('last synced with another account')).toBeVisible();

    const other = await signedInDevice(device, 'user-b', []);
    await other.restart();
    await expect(other.text('Nothing planned')).toBeVisible();
    await app.button('Copy to this account').tap();
    await app.choice('Copy').tap();
    await onceSynced(other, () => expect(other.box('Private')).toBeVisible(soon));
  });
});
