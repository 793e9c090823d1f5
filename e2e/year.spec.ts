import { DAILY, goal, habit, pro, rule, task, ticked } from '@/testing/builders';

import { dec, expect, test } from './support/app';

const month = (page, name) => page.getByRole('heading', { name, exact: true }).locator('..');

function walkingHistory() {
  const walking = habit('Walking');
  const walk = rule('Walk', DAILY, '2026-10-05', { habitId: walking.id, endDate: dec(3) });
  return [walking, walk, ...ticked(walk, '2026-10-05', dec(3))];
}

test('acceptance 9: a goal stays under its month across years, and counts in Review', async ({ app, page }) => {
  await app.open();
  await app.tab('Year').tap();
  await app.field('Add a goal for June').fill('Learn 500 words');
  await page.keyboard.press('Enter');
  await app.text('Learn 500 words').tap();
  await app.button('Previous year').tap();
  await expect(app.text('No goals for 2025 yet.')).toBeVisible();
  await app.button('Next year').tap();
  await expect(month(page, 'June').getByRole('checkbox', { name: 'Learn 500 words' })).toBeChecked();
  await app.tab('Review').tap();
  await expect(page.getByTestId(/^goals-/)).toHaveText(['1Done', '0Open', '0Skipped']);
});

test('a past year’s goal can be skipped, edited, deleted and brought back', async ({ app, page }) => {
  await app.open({ records: [goal('Paint', 2025)] });
  await app.tab('Year').tap();
  await app.button('Previous year').tap();
  await app.skipBySwipe(app.box('Paint'));
  await expect(app.box('Paint')).toContainText('Skipped');
  await app.settle();
  await app.button('Edit Paint').tap();
  await app.field('Text').fill('Paint the hall');
  await page.getByRole('radio', { name: 'March' }).tap();
  await app.button('Save').tap();
  await expect(month(page, 'March')).toContainText('Paint the hall');
  await app.swipe(app.box('Paint the hall'), 120);
  await expect(app.box('Paint the hall')).toBeHidden();
  await app.button('Undo').tap();
  await expect(app.box('Paint the hall')).toBeVisible();
});

test('acceptance 10: on free, Review has the totals and this month, and the rest is not in the page', async ({
  app,
  page,
}) => {
  await app.open({ records: [...walkingHistory(), goal('Paint', 2026)] });
  await app.tab('Review').tap();
  await expect(page.getByTestId('goals-open')).toHaveText('1Open');
  await expect(page.getByRole('img', { name: 'December: 3 tasks completed' })).toBeVisible();
  await expect(page.getByRole('img', { name: /: locked$/ })).toHaveCount(11);
  await expect(page.getByRole('main')).not.toContainText(/27|30|Walking/);
  await app.button('Unlock Pro').tap();
  await app.button(/^Yearly/).tap();
  await expect(
    page.getByRole('group', { name: 'Walking' }).getByRole('img', { name: 'October: 27 points' }),
  ).toBeVisible();
});

test('Review counts a task in the month of its date, not of its tick', async ({ app, page }) => {
  await app.open({ records: [pro(), task('Late', '2026-11-30')] });
  await app.box('Late').tap();
  await app.tab('Review').tap();
  await expect(page.getByRole('img', { name: 'November: 1 task completed' })).toBeVisible();
});

test('a task can go in a list, whose deletion sends it back to the default one', async ({ app }) => {
  await app.open({ records: [task('Hoover', dec(9))] });
  await app.openDetail('Hoover');
  await app.button(/^List/).tap();
  await app.choice('New list').tap();
  await app.field('List name').fill('Home');
  await app.button('Create').tap();
  await expect(app.button(/^List/)).toContainText('Home');
  await app.button('Save').tap();
  await expect(app.row('Hoover')).toHaveText('HooverHome');

  await app.openSettings();
  await app.button('Manage lists').tap();
  await expect(app.button('Delete Tasks')).toBeHidden();
  await app.button('Rename Tasks').tap();
  await app.field('List name').fill('Inbox');
  await app.button('Save').tap();
  await app.button('Delete Home').tap();
  await expect(app.sheet()).toContainText('It has 1 task. Its tasks and repeats go to “Inbox”.');
  await app.choice('Delete').tap();
  await app.restart();
  await expect(app.row('Hoover')).toHaveText('Hoover');
});

test('the chosen appearance applies at once and after a restart', async ({ app, page }) => {
  await app.open();
  await app.openSettings();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(16, 26, 28)');
  await app.restart();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(16, 26, 28)');
});
