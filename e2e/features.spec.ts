import { ANSWER, bank, expect, question, test } from './app';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-12T10:00:00-05:00') });
  await app.onboard();
});

test('the library searches loosely and filters by category, pack, saved and flagged', async ({
  app,
  page,
}) => {
  await app.review('teamwork');
  await app.tap('Flag as needs work');
  await page.goto('/question/bullying');
  await app.tap('Save');
  await app.home();
  await app.tab('Library');

  await app.role('textbox', 'Search questions').fill('  LET’S   stárt  WITH you ');
  await expect(app.id('question-tell-me-about-yourself')).toBeVisible();
  await app.role('textbox', 'Search questions').fill('');
  for (const [filter, id] of [
    ['Saved', 'bullying'],
    ['Flagged', 'teamwork'],
  ]) {
    await app.role('checkbox', filter).click();
    await expect(app.id(/^question-/)).toHaveText([new RegExp(question(id).prompt.slice(0, 20))]);
    await app.role('checkbox', filter).click();
  }
  await app.tap('Category');
  await app.role('radio', 'Specialty').click();
  await expect(app.text('48 questions')).toBeVisible();
  await app.tap('ICU, locked');
  await app.tap('Buy Pro');
  await app.tap('Pack');
  await app.role('radio', 'ICU').click();
  await expect(app.text(/^6 questions$/)).toBeVisible();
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

test('a mock session keeps text past its timer and a restart, and sends an answer from its summary', async ({
  app,
  page,
}) => {
  await app.buyPro();
  await app.tap('Mock Session');
  await app.role('radio', 'ICU').click();
  await app.role('radio', '10 questions').click();
  await app.role('switch', /^Timer/).click();
  await app.tap('Start session');
  await app.field().fill(ANSWER);
  await page.clock.fastForward(125_000);
  await expect(app.text("Time's up")).toBeVisible();
  await page.goto('/mock');
  await app.tap(/Resume at question 1 of 10/);
  await expect(app.field()).toHaveValue(ANSWER);
  await app.tap('Next');
  for (let position = 2; position <= 10; position += 1) {
    await expect(app.heading(`${position} of 10`)).toBeVisible();
    await app.tap(/^Skip/);
  }
  await expect(app.text('1 of 10 answered')).toBeVisible();
  await app.selfRate(6);
  await expect(app.text('Self-rated 60')).toBeVisible();
  await app.tap('Send to AI');
  await expect(app.score()).toBeVisible();
  await app.tap('Back');
  await expect(app.text('49 reviews left this month')).toBeVisible();
  const [{ questionIds }] = await app.records('mock/');
  expect(questionIds.map((id) => question(id).packId ?? question(id).category)).toEqual([
    ...Array(6).fill('icu'),
    ...Array(4).fill('clinical'),
  ]);
});

test('a mock answer too short to submit cannot be self-rated either', async ({ app }) => {
  await app.buyPro();
  await app.tap('Mock Session');
  await app.role('radio', '10 questions').click();
  await app.tap('Start session');
  await app.field().fill('No idea');
  await app.tap('Next');
  for (let position = 2; position <= 10; position += 1) {
    await expect(app.heading(`${position} of 10`)).toBeVisible();
    await app.tap(/^Skip/);
  }
  await app.tap('Rate it myself');
  await expect(app.text('Write at least 5 words.')).toBeVisible();
  await expect(app.heading('Self-check')).toBeHidden();
});

test("a toast covers neither a mock session's prompt nor anything that can be tapped", async ({
  app,
  page,
}) => {
  await app.buyPro();
  await app.tap('Mock Session');
  await app.tap('Start session');
  const [{ questionIds }] = await app.records('mock/');
  await app.setStorageFull(true);
  await app.field().fill(ANSWER);
  await expect(app.role('status')).toContainText("couldn't be saved");
  const toast = await app.role('status').boundingBox();
  for (const part of [
    app.text(question(questionIds[0]).prompt),
    app.field(),
    ...(await page.getByRole('button').all()),
  ]) {
    const { y, height } = await part.boundingBox();
    expect(y + height <= toast.y || y >= toast.y + toast.height).toBe(true);
  }
});

test('a mock answer that was sent from elsewhere can no longer be edited', async ({ app }) => {
  await app.buyPro();
  await app.tap('Mock Session');
  await app.tap('Start session');
  await app.field().fill(ANSWER);
  await app.home();
  await app.id('attempt').click();
  await app.tap('Submit');
  await expect(app.score()).toBeVisible();
  await app.home();
  await app.tap(/^Mock Session/);
  await app.tap(/Resume at question 1/);
  await expect(app.text('You sent this answer for review')).toBeVisible();
  await expect(app.field()).not.toBeEditable();
});

test('a mock session left for over a day is abandoned, with its answers kept', async ({ app }) => {
  await app.buyPro();
  await app.tap('Mock Session');
  await app.tap('Start session');
  await app.field().fill(ANSWER);
  await app.tap('Back');
  await expect(app.button(/Resume at question 1/)).toBeVisible();
  await app.travelTo('2027-03-13T11:00:00-05:00');
  await app.tap(/Abandoned/);
  await expect(app.id('mock-answer').first()).toContainText(ANSWER);
});

test('a missed day ends the streak', async ({ app }) => {
  await app.review('daily');
  await app.home();
  await app.travelTo('2027-03-13T23:57:00-05:00');
  await expect(app.id('daily-card')).toContainText('1-day streak');
  await app.travelTo('2027-03-14T00:00:00-05:00');
  await expect(app.id('daily-card')).not.toContainText('streak');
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
