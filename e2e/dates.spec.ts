import { settings, task } from '@/testing/builders';

import { dec, expect, test } from './support/app';

const daysShown = (page) =>
  page.getByTestId(/^entry-/).evaluateAll((all) => all.map((line) => line.dataset.testid.slice(6)));
const december = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => dec(first + index));

test("as Sunday's midnight passes, its tasks turn red and next week becomes this week", async ({ app, page }) => {
  await app.open({ time: `${dec(13)}T23:59:00`, records: [task('Hoover', dec(13))] });
  await expect(app.text('Plan next week')).toBeVisible();
  await app.add(dec(15), 'Planned ahead');
  await page.clock.fastForward('01:30');
  await expect(app.overdueHeading()).toHaveText('Overdue · 1');
  await expect(app.text('Plan next week')).toBeHidden();
  expect(await daysShown(page)).toEqual(december(14, 20));
  await app.expectDay(dec(15), ['Planned ahead']);
});

test('resuming on a later day recalculates today', async ({ app, page }) => {
  await app.open({ records: [task('Hoover', dec(9))] });
  await app.resumeAt(`${dec(11)}T08:00:00`);
  await expect(app.row('Hoover')).toContainText('Wed');
  expect(await daysShown(page)).toEqual(december(11, 13));
});

test('with a Sunday start, Saturday plans Sunday to Saturday', async ({ app, page }) => {
  await app.open({ time: `${dec(12)}T10:00:00`, records: [settings({ weekStart: 7 })] });
  await expect(app.text('Plan next week')).toBeVisible();
  expect(await daysShown(page)).toEqual(december(12, 19));
});

test('changing the week start redraws the week and keeps every date', async ({ app, page }) => {
  await app.open({ records: [task('Hoover', dec(13))] });
  await app.openSettings();
  await page.getByRole('radio', { name: 'Sunday' }).tap();
  await app.button('Back').tap();
  await expect.poll(() => daysShown(page)).toEqual(december(9, 12));
  await app.button(/^Later/).tap();
  await app.expectDates('Hoover', [dec(13)]);
});

test('a system language tag that Intl refuses does not stop the app', async ({ app, page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'languages', { value: ['en-US@posix'] }));
  await app.open();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Wednesday, Dec 9');
});

for (const locale of ['en-US', 'ar-EG', 'th-TH', 'fa-IR']) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale, timezoneId: 'Pacific/Kiritimati' });
    test('weeks start on Monday, and stored dates are local, Gregorian and in Latin digits', async ({ app, page }) => {
      await app.open();
      expect(await daysShown(page)).toEqual(december(10, 13));
      await app.add(dec(10), 'Hoover');
      await expect.poll(async () => Object.values(await app.stored()).join()).toContain(`\"date\":\"${dec(10)}\"`);
    });
  });
}
