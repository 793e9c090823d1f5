import axe from 'axe-core';

import { pro } from '@/testing/builders';

import { DESKTOP, PHONE, TABLET, dec, expect, test } from './support/app';
import { sampleWeek } from './support/sampleWeek';

const SMALL_PHONE = { ...PHONE, viewport: { width: 360, height: 700 } };
const SETUPS = [
  ...Object.entries({ phone: PHONE, tablet: TABLET, desktop: DESKTOP }).flatMap(([size, device]) =>
    ['light', 'dark'].map((colorScheme) => ({ name: `${size}-${colorScheme}`, options: { ...device, colorScheme } })),
  ),
  { name: 'large-text', options: SMALL_PHONE, fontSize: '200%' },
];

/** Fails on serious axe findings and on anything wider than the window. Pictures go to .cache/screens. */
async function inspect(app, name) {
  const { page } = app;
  await app.settle();
  await page.screenshot({ path: `.cache/screens/${name}.png` });
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
      name,
    )
    .toEqual([]);
  const overflowing = await page.evaluate(() =>
    [...document.querySelectorAll('main *')]
      .filter((node) => node.getBoundingClientRect().right > innerWidth + 1)
      .map((node) => node.textContent),
  );
  expect.soft(overflowing, name).toEqual([]);
}

for (const { name, options, fontSize = '100%' } of SETUPS) {
  test.describe(name, () => {
    test.use(options);
    test.slow();
    const start = async (app, records) => {
      await app.open({ records });
      await app.page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
      return (screen) => inspect(app, `${name}-${screen}`);
    };

    test('every screen with data is accessible and fits', async ({ app }) => {
      const look = await start(app, [...sampleWeek(), pro()]);
      await look('01-week');
      await app.box('Book the dentist').click();
      await app.button('Undo').focus();
      await look('02-undo');
      await expect(app.button('Undo')).toBeVisible();
      await app.button(/^Cleared today/).click();
      await app.button(/^Later/).click();
      await app.page.mouse.wheel(0, 2000);
      await look('02-folds');
      await app.openDetail('Pay rent');
      await look('03-task');
      await app.button('Move').click();
      await expect(app.sheet().getByRole('heading')).toBeInViewport();
      await look('04-move');
      await app.choice('Another date').click();
      await look('05-month');
      await app.choice('Cancel').click();
      await app.button('Back').click();
      await app.openDetail('Gym', dec(10));
      await app.button('Delete').click();
      await expect(app.sheet().getByRole('heading')).toBeInViewport();
      await look('06-scope');
      await app.choice('Only this').click();
      await app.tab('Habits').click();
      await look('07-habits');
      await app.button(/Reading/).click();
      await look('08-habit');
      await app.button('Back').click();
      await app.tab('Year').click();
      await look('09-year');
      await app.button('Edit Learn 500 words').click();
      await look('10-goal');
      await app.button('Back').click();
      await app.tab('Review').click();
      await look('11-review');
      await app.openSettings();
      await look('12-settings');
      await app.button('Manage lists').click();
      await look('13-lists');
    });

    test('every screen of a new, free install is accessible and fits', async ({ app }) => {
      const look = await start(app, []);
      await look('14-empty');
      await app.tab('Habits').click();
      await look('15-no-habits');
      await app.tab('Review').click();
      await look('16-locked');
      await app.button('Unlock Pro').last().click();
      await look('17-paywall');
      await app.button(/Lifetime/).click();
      await app.tab('Habits').click();
      await app.button('New habit').click();
      await app.button('Save').click();
      await look('18-new-habit');
    });
  });
}
