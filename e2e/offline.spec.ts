import { appendFileSync, cpSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { pro } from '@/testing/builders';
import { scratchFolder, startServer } from '@/testing/realServer';

import { App, DESKTOP, dec, expect, test } from './support/app';

test.use({ ...DESKTOP, serviceWorkers: 'allow' });

const cached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('the app installs, asks to keep its storage, contacts only its server, and opens without it', async ({
  app,
  page,
  context,
  server,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.addInitScript(
    () => navigator.storage && (navigator.storage.persist = async () => (window.askedToPersist = true)),
  );
  await app.open({ records: [pro()], path: `/#key=${server.key}` });
  await app.add(dec(9), 'Here offline too');
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
  await cached(page);
  const cdp = await context.newCDPSession(page);
  const { installabilityErrors } = await cdp.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.map(({ errorId }) => errorId).filter((id) => id !== 'in-incognito')).toEqual([]);

  await server.stop();
  await cdp.send('Network.clearBrowserCache');
  await app.restart();
  await app.expectDay(dec(9), ['Here offline too']);
  expect(await app.fontStatuses()).toEqual(Array(6).fill('loaded'));
  for (const tab of ['Habits', 'Year', 'Review']) await app.tab(tab).click();
  await app.openSettings();
  await expect(app.text('Offline – changes saved')).toBeVisible();
  expect([...origins]).toEqual([server.origin]);
});

test('an update leaves a draft alone, and shows at the next launch', async ({ page }) => {
  const copy = scratchFolder();
  cpSync('dist', copy, { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  const old = await startServer({}, join(copy, 'server.mjs'));
  const app = new App(page, old);
  await app.open({ records: [pro()] });
  await cached(page);
  await app.entry(dec(9)).fill('Half a thought');

  await old.stop();
  const worker = join(copy, 'web/service-worker.js');
  appendFileSync(join(copy, 'web/index.html'), '<meta name="updated">');
  writeFileSync(worker, readFileSync(worker, 'utf8').replace(/(url:"index.html",revision:")/, '$1new'));
  for (const ending of ['gz', 'br']) rmSync(`${worker}.${ending}`);
  const updated = await startServer(old.settings, join(copy, 'server.mjs'));
  await page.evaluate(async () => {
    const replaced = new Promise((done) => navigator.serviceWorker.addEventListener('controllerchange', done));
    await (await navigator.serviceWorker.ready).update();
    await replaced;
  });
  await expect(app.entry(dec(9))).toHaveValue('Half a thought');
  await app.restart();
  await expect(page.locator('meta[name=updated]')).toBeAttached();
  await app.expectDay(dec(9), ['Half a thought']);
  await updated.stop();
});
