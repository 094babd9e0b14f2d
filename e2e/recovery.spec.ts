import { ANSWER, expect, test } from './app';

test('replies that are lost after the server has counted them cost nothing', async ({ app, page }) => {
  await app.onboard();
  await app.write('teamwork');
  for (const word of ['Truly.', 'Really.']) {
    const dropReply = async (route) => {
      expect((await route.fetch()).status()).toBe(200);
      await route.abort();
    };
    await page.route('**/v1/reviews', dropReply, { times: 1 });
    await app.tap('Submit');
    await expect(app.text("This didn't use a review")).toBeVisible();
    await app.tap('Edit answer');
    await app.field().fill(`${ANSWER} ${word}`);
  }
  await app.tap('Submit');
  await expect(app.text('2 free reviews left')).toBeVisible();
  await app.review('why-nursing');
  await app.review('difficult-patient');
  await expect(app.text('0 free reviews left')).toBeVisible();
});

test('the editor shows a coach that is getting ready, and Submit keeps the answer', async ({ app, page }) => {
  const error = { code: 'model_unavailable', message: 'Getting ready.', reason: 'preparing', progress: 40 };
  const coach = /\/(healthz|v1\/reviews)$/;
  await page.route(coach, (route) => route.fulfill({ status: 503, json: { error } }));
  await app.onboard();
  await app.write('daily');
  await expect(app.text('The coach is getting ready: 40%')).toBeVisible();
  await app.tap('Submit');
  await expect(app.heading('No feedback yet')).toBeVisible();
  await page.unroute(coach);
  await expect(app.heading('The coach is ready')).toBeVisible();
  await app.tap('Retry');
  await expect(app.text('2 free reviews left')).toBeVisible();
  expect(app.sent).toMatchObject([{ body: { answer: ANSWER } }]);
});

test('the server takes a report made inside the app', async ({ app }) => {
  await app.onboard();
  await app.review('teamwork');
  await app.tap('Report this feedback');
  await app.role('radio', 'The score is unfair').click();
  await app.tap('Send report');
  await expect(app.heading('Report sent')).toBeVisible();
});

test('a screen that throws gives way to a message that leads Home', async ({ app, page }) => {
  await app.onboard();
  await app.buyPro();
  const parse = await page.evaluateHandle(() => Date.parse);
  await page.evaluate(() => delete Date.parse);
  await app.id('reviews').click();
  await expect(app.heading("That screen couldn't be shown")).toBeVisible();
  await parse.evaluate((working) => void (Date.parse = working));
  await app.tap('Go to Home');
  await app.id('daily-card').click();
  await expect(app.button('Practice')).toBeVisible();
});
