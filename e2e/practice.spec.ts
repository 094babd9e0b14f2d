import { ANSWER, expect, question, test } from './app';

test.describe('the editor', () => {
  test.beforeEach(({ app }) => app.onboard());

  test('sends only the install id, receipt, prompt, rubric and cleaned answer, once for a double tap', async ({
    app,
  }) => {
    await app.write('teamwork', `\uFFFC${ANSWER}\u200B `);
    app.script = 'delay=500';
    await app.button('Submit').dblclick();
    await expect(app.score()).toBeVisible();
    expect(app.sent).toHaveLength(1);
    expect(app.sent[0].body).toEqual({
      installId: expect.any(String),
      receipt: null,
      prompt: question('teamwork').prompt,
      rubric: expect.any(Array),
      answer: ANSWER,
    });
  });

  test('keeps typing through leaving and through a reload', async ({ app, page }) => {
    await app.write('teamwork', 'First words');
    await app.tap('Back');
    await app.tap('Practice');
    await expect(app.field()).toHaveValue('First words');
    await app.field().fill('First words and more');
    await page.reload();
    await expect(app.field()).toHaveValue('First words and more');
    expect(await app.records('attempt/')).toHaveLength(1);
  });

  test('never cuts a long paste, and sends neither it nor a short answer', async ({ app }) => {
    const long = 'word '.repeat(620).trim();
    await app.write('teamwork', long);
    await expect(app.text('99 characters over')).toBeVisible();
    await app.tap('Submit');
    await expect(app.text('An answer can be up to 3,000 characters.')).toBeVisible();
    await expect(app.field()).toHaveValue(long);
    await app.field().fill('I helped.');
    await app.tap('Submit');
    await expect(app.text('Write at least 5 words.')).toBeVisible();
    expect(app.sent).toEqual([]);
  });

  test('reports a failed write and keeps the text', async ({ app }) => {
    await app.write('teamwork', '');
    await app.setStorageFull(true);
    await app.field().fill(ANSWER);
    await app.tap('Save draft');
    await expect(app.text("couldn't be saved on this device")).toBeVisible();
    await app.tap('Back');
    await app.tap('Practice');
    await expect(app.field()).toHaveValue(ANSWER);
  });

  test('says that an answer is saved only when it is', async ({ app, context }) => {
    await app.write('teamwork', '');
    await app.setStorageFull(true);
    await context.setOffline(true);
    await app.field().fill(ANSWER);
    await app.tap('Submit');
    await expect(app.role('alert')).toContainText("Connect to get feedbackYour answer couldn't be saved");
    await app.setStorageFull(false);
    await app.tap('Save draft');
    await expect(app.role('alert')).toContainText('Your answer is saved on this device.');

    await app.setStorageFull(true);
    await context.setOffline(false);
    app.script = '500';
    await app.tap('Submit');
    await expect(app.text("This didn't use a review. Your answer couldn't be saved")).toBeVisible();
    app.script = '402';
    await app.tap('Retry');
    await expect(app.text("You've used your 3 free reviews. You can still")).toBeVisible();
  });

  test('follows a refused answer as it is put right', async ({ app }) => {
    await app.write('teamwork', 'Room 12 and bed 4');
    await app.tap('Submit');
    await expect(app.role('alert')).toContainText('Change “Room 12”, “bed 4”.');
    await app.field().fill('Only bed 4');
    await expect(app.role('alert')).toContainText('Change “bed 4”.');
    await app.field().fill('A patient');
    await expect(app.role('alert')).toContainText('Write at least 5 words.');
    await app.field().fill(ANSWER);
    await expect(app.role('alert')).toHaveCount(0);
    expect(app.sent).toEqual([]);
  });
});

test.describe('a review', () => {
  test.beforeEach(({ app }) => app.onboard());

  test('can be left, and is waiting on Home', async ({ app }) => {
    await app.write('daily');
    app.script = 'delay=1500';
    await app.tap('Submit');
    await expect(app.heading('Reading your answer')).toBeVisible();
    await app.home();
    await expect(app.id('attempt')).toContainText('70 · Solid');
    await app.id('attempt').click();
    await expect(app.score()).toBeVisible();
  });

  test('returns to a draft and opens Paywall on a 402', async ({ app }) => {
    await app.write('teamwork');
    app.script = '402';
    await app.tap('Submit');
    await expect(app.heading('Unlock Pro')).toBeVisible();
    await app.tap('Close');
    await app.tap('Edit answer');
    await expect(app.field()).toHaveValue(ANSWER);
    expect(await app.records('attempt/')).toMatchObject([{ status: 'draft' }]);
  });

  test('shows no grade for a reply that does not fit the rubric', async ({ app, page }) => {
    await page.route('**/v1/reviews', (route) =>
      route.fulfill({ json: { score: 95, criterionScores: [], worked: [], improve: [], rewrite: 'Text' } }),
    );
    await app.write('teamwork');
    await app.tap('Submit');
    await expect(app.heading("The coach's reply couldn't be used")).toBeVisible();
    await expect(app.text('3 free reviews left')).toBeVisible();
  });

  test('whose reply was lost is served on Retry, even as the last one', async ({ app, page }) => {
    await app.review('why-nursing');
    await app.review('bullying');
    await page.route('**/v1/reviews', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await app.write('teamwork');
    await app.tap('Submit');
    await expect(app.heading("The coach couldn't be reached")).toBeVisible();
    await app.setEntitlement({ introReviewsUsed: 3 });
    await app.tap('Retry');
    await expect(app.score()).toBeVisible();
  });

  test('leads to a free draft of the rewrite, which asks before blanks are sent', async ({ app, page }) => {
    await app.review('teamwork');
    await app.tap('Save rewrite as new attempt');
    await expect(app.field()).toHaveValue(/\[Add what happened/);
    await expect(app.text('2 free reviews left')).toBeVisible();
    await app.tap('Submit');
    await expect(app.heading('Send with blanks?')).toBeVisible();
    expect(app.sent).toHaveLength(1);
    await page.route('**/v1/reviews', async (route) => {
      const json = await (await route.fetch()).json();
      await route.fulfill({
        json: { ...json, criterionScores: json.criterionScores.map((entry) => ({ ...entry, score: 9 })) },
      });
    });
    await app.tap('Send anyway');
    await expect(app.text('Up 20 points since your last attempt')).toBeVisible();
    await app.tap('Retry');
    await expect(app.field()).toHaveValue(/^On my medical rotation/);
    expect((await app.records('attempt/')).map(({ status }) => status).sort()).toEqual([
      'draft',
      'graded',
      'graded',
    ]);
  });
});

test('a change of track changes the role version, rubric and path, but not old feedback or the daily question', async ({
  app,
  page,
}) => {
  const { rubric, studentVersion, experiencedVersion } = question('who-first');
  const level = rubric.find(({ trackDescriptions }) => trackDescriptions);
  const firstPoint = (track) => /^10: (.*?)[;.]/.exec(level.trackDescriptions[track])[1];
  const expectRoleVersion = async (text) => {
    await page.goto('/question/who-first');
    await app.role('tab', 'Role version').click();
    await expect(app.id('coaching')).toContainText(text);
  };

  await app.onboard('Student');
  const daily = await app.id('daily-prompt').textContent();
  await expectRoleVersion(studentVersion);
  await app.review('who-first');
  const oldFeedback = page.url();

  await page.goto('/settings');
  await app.tap(/^Track/);
  await app.role('radio', /^Experienced/).click();
  await app.tap('Back');
  await expect(app.id('path')).toContainText('Experienced nurse path');
  await expect(app.id('daily-prompt')).toHaveText(daily);
  await expectRoleVersion(experiencedVersion);
  await app.review('who-first');

  const sentWording = app.sent.map(({ body }) => body.rubric.find(({ id }) => id === level.id).description);
  expect(sentWording).toEqual([level.trackDescriptions.student, level.trackDescriptions.experienced]);
  await page.goto(oldFeedback);
  await expect(app.text(firstPoint('student'))).toBeVisible();
});

test('one unreadable record costs only itself', async ({ app, page }) => {
  await app.onboard();
  await app.addStory('A story that survives');
  await page.evaluate(() =>
    Object.assign(localStorage, {
      'story/cut': '{"format":1,"da',
      'attempt/odd': '{"format":1,"data":{"id":7}}',
    }),
  );
  await page.reload();
  await expect(app.text("2 saved items couldn't be read")).toBeVisible();
  await expect(app.button('A story that survives')).toBeVisible();
});
