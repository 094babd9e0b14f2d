import { ANSWER, bank, expect, question, test } from './app';

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-03-30T10:00:00-04:00') }));

test('acceptance 1: Home cannot be reached until the disclaimer is accepted', async ({ app, page }) => {
  for (const link of [
    '/',
    '/library',
    '/question/who-first',
    '/settings',
    '/paywall',
    '/track',
    '/specialty',
    '/nowhere',
  ]) {
    await page.goto(link);
    await expect(app.button(/^(Get started|I understand and agree)$/)).toBeVisible();
    await expect(page).toHaveURL(/\/(welcome|agree)$/);
  }
  await app.onboard();
  await page.reload();
  await expect(app.id('daily-card')).toBeVisible();
});

test('acceptance 2: a premium tab on a non-daily question opens Paywall', async ({ app, page }) => {
  await app.onboard();
  await page.goto('/question/precepting');
  await expect(app.id('coaching')).toHaveText(question('precepting').model);
  await app.role('tab', 'Sharper, locked').click();
  await expect(app.heading('Unlock Pro')).toBeVisible();
  expect(await page.locator('#root').textContent()).not.toContain(question('precepting').sharper);
});

test("acceptance 3: every tab of today's question is readable", async ({ app }) => {
  await app.onboard();
  const prompt = await app.id('daily-prompt').textContent();
  const daily = bank.questions.find((candidate) => candidate.prompt === prompt);
  expect(daily.isSample).toBe(false);
  await app.id('daily-card').click();
  const tabs = {
    Sharper: daily.sharper,
    Avoid: daily.avoid[0].split(' The panel')[0],
    'Role version': daily.newGradVersion,
    Makeover: daily.makeover.improved,
    Model: daily.model,
  };
  for (const [tab, text] of Object.entries(tabs)) {
    await app.role('tab', tab).click();
    await expect(app.id('coaching')).toContainText(text);
  }
});

test('acceptance 4: the third free review gives feedback and leaves 0', async ({ app }) => {
  await app.onboard();
  await app.review('teamwork');
  await app.review('why-nursing');
  expect(await app.records('secure/entitlement')).toMatchObject([{ introReviewsUsed: 2 }]);
  await app.review('difficult-patient');
  await expect(app.text('0 free reviews left')).toBeVisible();
  await app.home();
  await expect(app.id('reviews-value')).toHaveText('0');
});

test('acceptance 5: with no free review left, Submit opens Paywall and sends nothing', async ({ app }) => {
  await app.onboard();
  await app.setEntitlement({ introReviewsUsed: 3 });
  await app.write('daily');
  await app.tap('Submit');
  await expect(app.heading('Unlock Pro')).toBeVisible();
  await app.tap('Close');
  await expect(app.field()).toHaveValue(ANSWER);
  expect(app.sent).toEqual([]);
});

test('acceptance 6: an answer with a record number is blocked and stays a draft', async ({ app }) => {
  await app.onboard();
  await app.write('daily', `${ANSWER} His chart said MRN 4481923.`);
  await app.tap('Submit');
  await expect(app.text('Remove identifying details')).toBeVisible();
  await expect(app.text('Change “MRN 4481923”')).toBeVisible();
  expect(await app.records('attempt/')).toMatchObject([{ status: 'draft' }]);
  expect(app.sent).toEqual([]);
});

test('acceptance 7: offline, Submit keeps a draft and says to connect', async ({ app, context }) => {
  await app.onboard();
  await app.write('daily');
  await context.setOffline(true);
  await app.tap('Submit');
  await expect(app.text('Connect to get feedback')).toBeVisible();
  expect(await app.records('attempt/')).toMatchObject([{ status: 'draft', text: ANSWER }]);
  expect(app.sent).toEqual([]);
});

test('acceptance 8: a timeout fails the attempt, costs nothing, and Retry works', async ({ app, page }) => {
  await app.onboard();
  await app.write('daily');
  app.script = 'delay';
  await app.tap('Submit');
  await expect.poll(() => app.sent.length).toBe(1);
  await page.clock.fastForward(30_000);
  await expect(app.heading('The coach took too long')).toBeVisible();
  await expect(app.text('3 free reviews left')).toBeVisible();
  expect(await app.records('attempt/')).toMatchObject([{ status: 'failed', score: null, text: ANSWER }]);
  app.script = '';
  await app.tap('Retry');
  await expect(app.score()).toBeVisible();
  await expect(app.text('2 free reviews left')).toBeVisible();
  expect(app.sent[1]).toMatchObject(app.sent[0]);
});

test("acceptance 9: Pro's 50 reviews renew on the first of the month", async ({ app }) => {
  await app.onboard();
  await app.buyPro();
  await app.travelTo('2027-03-31T22:00:00-04:00');
  await app.setEntitlement({ monthKey: '2027-03', monthlyReviewsUsed: 50 });
  await app.write('teamwork');
  await app.tap('Submit');
  await expect(app.text('renew on April 1')).toBeVisible();
  await expect(app.button('Buy Pro')).toHaveCount(0);
  await app.tap('Close');
  await app.travelTo('2027-04-01T00:05:00-04:00');
  await app.tap('Submit');
  await expect(app.score()).toBeVisible();
  await app.home();
  await expect(app.id('reviews')).toContainText('1 of 50 used this month');
  expect(await app.records('secure/entitlement')).toMatchObject([
    { monthKey: '2027-04', monthlyReviewsUsed: 1 },
  ]);
});

test('acceptance 10: an answer keeps an inserted story after the story is deleted', async ({ app }) => {
  await app.onboard();
  await app.addStory('The confused patient');
  await app.tab('Home');
  await app.write('daily', 'Here is my example.');
  await app.tap('Insert story');
  await app.tap('The confused patient');
  const text =
    'Here is my example.\n\nA confused patient kept climbing out of bed.\n\nI sat with her and called the nurse.';
  await expect(app.field()).toHaveValue(text);
  await app.home();
  await app.tab('Stories');
  await app.tap('The confused patient');
  await app.tap('Delete story');
  await app.tap('Delete');
  await expect(app.heading('No stories yet')).toBeVisible();
  await app.tab('Home');
  await app.id('attempt').click();
  await expect(app.field()).toHaveValue(text);
});

test('acceptance 11: two daily questions in a row make a streak of 2 and raise readiness', async ({
  app,
}) => {
  await app.onboard();
  await app.review('daily');
  await app.home();
  await expect(app.id('daily-card')).toContainText('1-day streak');
  const before = Number(await app.id('readiness-value').textContent());
  await app.travelTo('2027-03-31T09:00:00-04:00');
  await expect(app.id('daily-card')).not.toContainText('Done for today');
  await app.review('daily');
  await app.home();
  await expect(app.id('daily-card')).toContainText('2-day streak');
  expect(Number(await app.id('readiness-value').textContent())).toBeGreaterThan(before);
});

test('acceptance 12: Restore unlocks Pro after a reinstall', async ({ app, page }) => {
  await app.onboard();
  await app.buyPro();
  await page.evaluate(() => localStorage.clear());
  await app.onboard();
  await app.tap('Settings');
  await expect(app.button('Plan Free')).toBeVisible();
  await app.tap('Restore purchase');
  await expect(app.button('Plan Pro unlocked')).toBeVisible();
  await app.home();
  await expect(app.id('reviews')).not.toContainText('50');
  await app.review('precepting');
  expect(app.sent[0].body.receipt).not.toBeNull();
});
