import { bank, expect, question, test } from './app';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-12T10:00:00-05:00') });
  await app.onboard();
});

test('the story form keeps typing when it is left', async ({ app, page }) => {
  await app.tab('Stories');
  await app.tap('New story');
  await app.role('textbox', 'Action').fill('I stayed and called for help.');
  await app.tap('Back');
  await page.reload();
  await app.tap('Finish your new story');
  await expect(app.role('textbox', 'Action')).toHaveValue('I stayed and called for help.');
  await app.role('textbox', 'Title').fill('The fall');
  await app.tap('Save story');
  await app.tap('New story');
  await expect(app.role('textbox', 'Action')).toHaveValue('');
  expect(await app.records('story/')).toMatchObject([{ title: 'The fall' }]);
});

test('a purchase that is canceled, fails or is pending unlocks nothing; one that succeeds returns to the tab', async ({
  app,
  page,
}) => {
  await page.goto('/question/precepting');
  await app.role('tab', 'Sharper, locked').click();
  for (const [outcome, message] of [
    ['cancel', 'Purchase canceled'],
    ['failure', "didn't go through"],
    ['pending', 'waiting for approval'],
  ]) {
    await app.role('radio', outcome).click();
    await app.tap('Buy Pro');
    await expect(app.text(message)).toBeVisible();
  }
  expect(await app.records('secure/entitlement')).toEqual([]);
  await app.role('radio', 'success').click();
  await app.tap('Buy Pro');
  await expect(app.id('coaching')).toContainText(question('precepting').sharper);
});

test('outside a preview, purchases are unavailable', async ({ app, page }) => {
  await page.route('**/v1/preview', (route) => route.fulfill({ json: { preview: false } }));
  await page.goto('/paywall');
  await expect(app.text('Purchases are unavailable')).toBeVisible();
  await expect(app.button('Buy Pro')).toHaveCount(0);
});

test('a restore that cannot check keeps Pro, and one that finds nothing ends it', async ({
  app,
  page,
  context,
}) => {
  await app.buyPro();
  await page.route('**/v1/preview', (route) => route.abort());
  await page.goto('/settings');
  await app.tap('Restore purchase');
  await expect(app.text("The store couldn't be checked")).toBeVisible();
  await expect(app.button('Plan Pro unlocked')).toBeVisible();
  await page.unroute('**/v1/preview');
  await context.clearCookies();
  await app.tap('Restore purchase');
  await expect(app.button('Plan Free')).toBeVisible();
});

test('a Pro user without a receipt is offered Restore, and is not sent as a free user', async ({
  app,
  page,
}) => {
  await app.buyPro();
  await page.evaluate(() => localStorage.removeItem('receipt/current'));
  await app.write('teamwork');
  await app.tap('Submit');
  await app.tap('Restore purchase');
  await expect(app.text('Purchase restored')).toBeVisible();
  await app.tap('Submit');
  await expect(app.score()).toBeVisible();
  expect(app.sent.map(({ body }) => body.receipt)).toEqual([expect.stringMatching(/^local:/)]);
});

test('everything but Submit works offline', async ({ app, context }) => {
  await app.tap('Practice the next question');
  await expect(app.id('coaching')).toBeVisible();
  await app.home();
  await context.setOffline(true);
  await app.write('daily');
  await app.selfRate();
  await app.home();
  await app.addStory('Written offline');
  await app.tab('Home');
  await app.tap('Resume Tips');
  await expect(app.text(bank.resumeTips[0].tips[0])).toBeVisible();
  await expect(app.text(bank.resumeTips[1].tips[0])).toHaveCount(0);
  await app.tap('Back');
  await app.tap('Settings');
  await app.tap('Disclaimer');
  await expect(app.text('not medical, clinical, legal or employment advice')).toBeVisible();
});

test('every font loads', async ({ page }) => {
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(Array(5).fill('loaded'));
});

test('the privacy policy opens from the backend', async ({ app, context }) => {
  await app.tap('Settings');
  const [policy] = await Promise.all([context.waitForEvent('page'), app.tap('Privacy policy')]);
  await expect(policy.getByRole('heading', { level: 1 })).toHaveText(/privacy/i);
});

test('deleting all data keeps only the purchase, the counts and the install id', async ({ app, page }) => {
  await app.buyPro();
  await app.addStory('To be deleted');
  await app.review('teamwork');
  await page.goto('/settings');
  await app.tap('Delete all data');
  await app.tap('Delete everything');
  await expect(app.button('Get started')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual([
    'receipt/current',
    'secure/entitlement',
    'secure/install-id',
  ]);
  await app.tap('Get started');
  await app.tap('I understand and agree');
  await app.role('radio', /^Student/).click();
  await app.role('radio', 'ICU').click();
  await expect(app.id('reviews-value')).toHaveText('49');
  await expect(app.id('attempt')).toHaveCount(0);
});
