import { task } from '@/testing/builders';

import { dec, expect, test } from './support/app';

test.beforeEach(async ({ app }) => {
  await app.open({ records: [task('Pay rent', dec(8))] });
  await app.openDetail('Pay rent');
});

test('text and day can be edited', async ({ app, page }) => {
  await app.field('Text').fill('Pay the rent');
  await app.button(/^Day/).tap();
  await page.getByTestId(`move-${dec(11)}`).tap();
  await app.button('Save').tap();
  await app.expectDates('Pay the rent', [dec(11)]);
});

test('empty and over-long text get a message, and what was typed stays', async ({ app, page }) => {
  await app.field('Text').fill('  ');
  await app.button('Save').tap();
  await expect(page.getByRole('alert')).toHaveText('This can’t be empty.');
  await app.field('Text').fill('x'.repeat(203));
  await app.button('Save').tap();
  await expect(page.getByRole('alert')).toContainText('Remove 3.');
  await expect(app.field('Text')).toHaveValue('x'.repeat(203));
});

test("going back with changes asks first, by the app's button and by the browser's", async ({ app, page }) => {
  await app.field('Text').fill('Pay the rent');
  await app.button('Back').tap();
  await app.choice('Keep editing').tap();
  await expect(app.sheet()).toBeHidden();
  await page.goBack();
  await app.choice('Save').tap();
  await app.expectDates('Pay the rent', [dec(8)]);

  await app.openDetail('Pay the rent');
  await app.field('Text').fill('Never mind');
  await page.goBack();
  await app.choice('Discard changes').tap();
  await app.expectDates('Pay the rent', [dec(8)]);
  expect(new URL(page.url()).pathname).toBe('/');
});

test('Skip, Move and Delete act, go back, and can be undone', async ({ app, page }) => {
  await app.button('Skip').tap();
  await expect(app.overdueHeading()).toBeHidden();
  await app.button('Undo').tap();
  await app.openDetail('Pay rent');
  await app.button('Delete').tap();
  await expect(app.text('Nothing planned')).toBeVisible();
  await app.button('Undo').tap();
  await app.openDetail('Pay rent');
  await app.button('Move').tap();
  await page.getByTestId(`move-${dec(9)}`).tap();
  await app.expectDates('Pay rent', [dec(9)]);
});

test('the screen opens by its address, and an unknown address says so', async ({ app, page }) => {
  await page.reload();
  await app.field('Text').fill('Pay the rent');
  await app.button('Save').tap();
  await app.expectDates('Pay the rent', [dec(8)]);
  await page.goto(`${app.server.origin}/task/unknown`);
  await expect(app.text('This may have been deleted')).toBeVisible();
});
