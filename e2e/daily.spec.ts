import { ANSWER, expect, test } from './app';

/** The 12th is done, and it is late on the 13th, whose question is no sample. */
test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-12T10:00:00-05:00') });
  await app.onboard();
  await app.review('daily');
  await app.write('precepting', `${ANSWER} This draft is a day old.`);
  await app.home();
  await page.evaluate(() => {
    const data = { date: '2027-03-13', questionId: 'precepting', completed: false, streak: 0 };
    localStorage['day/2027-03-13'] = JSON.stringify({ format: 1, data });
  });
  await page.clock.setSystemTime(new Date('2027-03-13T23:30:00-05:00'));
  await page.reload();
  await expect(app.id('daily-card')).toContainText('1-day streak');
  await app.id('daily-card').click();
});

async function continueDraft(app) {
  await app.tap('Practice');
  await app.tap(/^Continue/);
  await expect(app.field()).toHaveValue(/a day old/);
}

for (const [how, finish] of Object.entries({
  graded: (app) => app.tap('Submit'),
  'self-rated': (app) => app.selfRate(),
})) {
  test(`a question read across midnight stays open, and an older draft counts once it is ${how}`, async ({
    app,
  }) => {
    await app.role('tab', 'Sharper').click();
    await app.travelTo('2027-03-14T00:40:00-05:00');
    await expect(app.text("Yesterday's question still counts")).toBeVisible();
    await expect(app.role('tab', 'Sharper')).toHaveAttribute('aria-selected', 'true');
    await continueDraft(app);
    await finish(app);
    await expect(app.text("Yesterday's question done · 2-day streak")).toBeVisible();
  });
}

test('a review that fails before midnight counts when it is retried the next morning', async ({
  app,
  page,
}) => {
  await continueDraft(app);
  app.script = '500';
  await app.tap('Submit');
  await expect(app.button('Retry')).toBeVisible();
  app.script = '';
  await page.clock.setSystemTime(new Date('2027-03-14T09:00:00-04:00'));
  await page.reload();
  await app.tap('Retry');
  await expect(app.score()).toBeVisible();
  await app.home();
  await expect(app.id('daily-card')).toContainText('2-day streak');
});

test('a day left unanswered closes after the grace hour, and ends the streak', async ({ app }) => {
  await expect(app.role('tab', 'Sharper')).toBeVisible();
  await app.travelTo('2027-03-14T01:00:00-05:00');
  await expect(app.role('tab', 'Sharper, locked')).toBeVisible();
  await continueDraft(app);
  await app.tap('Submit');
  await expect(app.score()).toBeVisible();
  await app.home();
  await expect(app.id('daily-card')).not.toContainText('streak');
});
