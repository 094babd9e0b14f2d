import { modelFor } from '@nursing/shared/bank';
import { readAnchors, rubricFor } from '@nursing/shared/rubric';
import { ANSWER, bank, expect, question, test } from './app';
import { LONG_FEEDBACK, replyWith } from './long-feedback';

const pointsOf = (id, track) =>
  rubricFor(question(id), track).flatMap(({ description }) => readAnchors(description).ten);
const selectedIn = (field) =>
  field.evaluate(({ value, selectionStart, selectionEnd }) => value.slice(selectionStart, selectionEnd));
const scoring = (score) => (reply) => ({
  criterionScores: reply.criterionScores.map((entry) => ({ ...entry, score })),
});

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
    await app.tap('Continue');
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
    await app.tap('Continue');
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
    await expect(app.role('alert')).toContainText(/Change “Room 12”.* Then “bed 4”/);
    await app.field().fill('Only bed 4');
    await expect(app.role('alert')).toContainText('Change “bed 4”');
    await app.field().fill('A patient');
    await expect(app.role('alert')).toContainText('Write at least 5 words.');
    await app.field().fill(ANSWER);
    await expect(app.role('alert')).toHaveCount(0);
    expect(app.sent).toEqual([]);
  });

  test('selects the words to change when the privacy message is tapped', async ({ app, page }) => {
    await app.write('teamwork', `${ANSWER.repeat(5)} 😀  I met Mr. Okafor in room\u00A012.`);
    await app.tap('Submit');
    for (const [words, instead] of [
      ['Mr. Okafor', 'a man'],
      ['room\u00A012', 'his room'],
    ]) {
      await app.role('alert').click();
      await expect.poll(() => selectedIn(app.field())).toBe(words);
      expect(await app.field().evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(0);
      await page.keyboard.type(instead);
    }
    await expect(app.field()).toHaveValue(`${ANSWER.repeat(5)} 😀  I met a man in his room.`);
    await expect(app.role('alert')).toHaveCount(0);
  });

  test('inserts a story at the cursor', async ({ app, page }) => {
    await app.addStory('A story', { Situation: 'The middle.' });
    await app.write('teamwork', 'The start. End.');
    for (let step = 0; step < 4; step += 1) await page.keyboard.press('ArrowLeft');
    await app.tap('Insert story');
    await app.tap('A story');
    await expect(app.field()).toHaveValue('The start.\n\nThe middle.\n\nEnd.');
  });

  test('says to connect only until the connection returns', async ({ app, context }) => {
    await app.write('teamwork');
    await context.setOffline(true);
    await app.tap('Submit');
    await expect(app.text('Connect to get feedback')).toBeVisible();
    await context.setOffline(false);
    await expect(app.text('Connect to get feedback')).toBeHidden();
  });

  test('asks before a review is spent on under 30 words', async ({ app }) => {
    await app.write('teamwork', 'word '.repeat(29));
    await app.tap('Submit');
    await app.tap('Keep writing');
    expect(app.sent).toEqual([]);
    await app.tap('Submit');
    await app.tap('Send anyway');
    await expect(app.score()).toBeVisible();
    await app.review('teamwork', 'word '.repeat(30));
  });

  test('and the question show every point that is graded', async ({ app, page }) => {
    const points = pointsOf('transfusion-reaction', 'newGrad');
    await page.goto('/question/transfusion-reaction');
    await expect(app.id('rubric').getByRole('listitem')).toHaveText(points);
    await app.tap('Practice');
    await expect(app.field()).toBeVisible();
    await expect(app.id('rubric').getByRole('listitem')).toHaveText(points);
  });
});

test.describe('work is not lost:', () => {
  test.beforeEach(({ app }) => app.onboard());

  test('an edit keeps a self-rating, its path step and its flag', async ({ app }) => {
    await app.write('tell-me-about-yourself');
    await app.selfRate();
    await app.tap('Flag as needs work');
    await app.tap('Edit answer');
    await app.field().fill('');
    await app.tap('Save draft');
    await app.field().fill('A much shorter answer now.');
    await app.home();
    await expect(app.id('path')).toContainText(/1 of \d+/);
    await expect(app.id('attempt')).toContainText(/Self-rated \d+.*Flagged/);
    await app.id('attempt').click();
    await expect(app.text('A much shorter answer now.')).toBeVisible();
    await app.tap('Flagged as needs work');
    await expect(app.button('Flag as needs work')).toBeVisible();
  });

  test('a failed review keeps its self-rating in view, and Practice goes on with its text', async ({
    app,
  }) => {
    await app.write('difficult-patient');
    await app.selfRate();
    app.script = '500';
    await app.tap('Send to AI');
    await expect(app.heading('Review failed')).toBeVisible();
    await expect(app.role('img', /^Self-rated \d+/)).toBeVisible();
    await app.tap('Back');
    await expect(app.id('attempt')).toContainText(/Review failed.*Self-rated/);
    await app.tap('Practice');
    await app.tap('Continue');
    await expect(app.field()).toHaveValue(ANSWER);
  });

  test('a flagged attempt that is a draft again can be unflagged', async ({ app }) => {
    await app.write('teamwork');
    app.script = '500';
    await app.tap('Submit');
    await app.tap('Flag as needs work');
    await app.tap('Edit answer');
    await app.field().fill(`${ANSWER} More.`);
    await app.tap('Back');
    await expect(app.id('attempt')).toContainText('Draft');
    await app.id('attempt').click();
    await expect(app.button('Flagged as needs work')).toBeVisible();
  });

  test('starting fresh keeps the draft, and every draft can be found from Home', async ({ app }) => {
    await app.write('teamwork', 'The oldest draft');
    for (const text of ['Second', 'Third', 'Fourth']) {
      await app.tap('Back');
      await app.tap('Practice');
      await app.tap('Start fresh');
      await expect(app.field()).toHaveValue('');
      await app.field().fill(text);
    }
    await app.home();
    await app.tap(/^See all/);
    await app.role('tab', 'Drafts').click();
    await expect(app.id('attempt')).toHaveCount(4);
    await app.id('attempt').last().click();
    await expect(app.field()).toHaveValue('The oldest draft');
  });

  test('saving a rewrite again opens the copy that she edited', async ({ app }) => {
    await app.review('teamwork');
    await app.tap('See stronger version');
    await app.tap('Save rewrite as new attempt');
    await app.tap('Whole text');
    await app.field().fill('The rewrite in my own words.');
    await app.tap('Back');
    await app.tap('Save rewrite as new attempt');
    await expect(app.field()).toHaveValue('The rewrite in my own words.');
    expect(await app.records('attempt/')).toHaveLength(2);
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
    await expect(app.id('attempt')).toContainText(/\d+ · /);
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

  test('leads with any concern, the score, its change and the first fix', async ({ app, page }) => {
    // What an iPhone's status bar and home bar leave of 844.
    await page.setViewportSize({ width: 390, height: 763 });
    await app.review('daily');
    await app.tap('Retry');
    await replyWith(page, LONG_FEEDBACK);
    await app.tap('Submit');
    for (const part of [
      app.text(LONG_FEEDBACK.safetyConcern),
      app.score(),
      app.text('Same as last time'),
      app.text(LONG_FEEDBACK.improve[0]),
      app.button('See stronger version'),
    ])
      await expect(part).toBeInViewport({ ratio: 1 });
    await app.tap('See stronger version');
    await expect(app.id('rewrite')).toBeInViewport({ ratio: 0.5 });
  });

  test('marks each point, opens it to her words, and lists no failing act', async ({ app, page }) => {
    const [made, partly, , missing] = pointsOf('transfusion-reaction', 'newGrad');
    await app.review('transfusion-reaction');
    await expect(app.button(`Made · ${made}`)).toBeVisible();
    await expect(app.text(`Missing · ${missing}`)).toBeVisible();
    await app.tap(`Partly · ${partly}`);
    await expect(app.text('“I sat down and asked what was worrying him.”')).toBeVisible();
    const [act] = app.sent[0].body.rubric.flatMap(({ description }) => readAnchors(description).fails);
    await expect(page.getByText(act)).toHaveCount(0);
  });

  test('leads to a free draft of the rewrite, which asks before blanks are sent or kept', async ({
    app,
    page,
  }) => {
    await replyWith(page, scoring(7));
    await app.review('teamwork');
    await app.tap('See stronger version');
    await app.tap('Save rewrite as new attempt');
    await app.tap('Whole text');
    await expect(app.field()).toHaveValue(/\[what happened\]/);
    await expect(app.text('2 free reviews left')).toBeVisible();
    await app.tap('Keep as my answer');
    await expect(app.text('Fill or remove the 3 blanks')).toBeVisible();
    await app.tap('Review again (uses 1)');
    await expect(app.heading('Send with blanks?')).toBeVisible();
    await replyWith(page, scoring(9));
    await app.tap('Send anyway');
    await expect(app.text('Up 20 points since last time')).toBeVisible();
    await expect(app.text('1 free review left')).toBeVisible();
    await app.tap('Retry');
    await expect(app.field()).toHaveValue(/^On my medical rotation/);
    expect(await app.records('attempt/')).toHaveLength(2);
    await app.tap('Save draft');
    expect((await app.records('attempt/')).map(({ status }) => status).sort()).toEqual([
      'draft',
      'graded',
      'graded',
    ]);
  });
});

test('a change of track changes the examples, rubric and path, but not old feedback or the daily question', async ({
  app,
  page,
}) => {
  const { id } = bank.questions.find(
    ({ trackModels, rubric }) =>
      trackModels?.student && rubric.some(({ trackDescriptions }) => trackDescriptions?.experienced),
  );
  const expectExamples = async (track) => {
    await page.goto(`/question/${id}`);
    await expect(app.id('coaching')).toHaveText(modelFor(question(id), track));
    await page.goto('/question/who-first');
    await app.role('tab', 'Role version').click();
    await expect(app.id('coaching')).toContainText(question('who-first')[`${track}Version`]);
  };

  await app.onboard('Student');
  const daily = await app.id('daily-prompt').textContent();
  await expectExamples('student');
  await app.review(id);
  const oldFeedback = page.url();

  await page.goto('/settings');
  await app.tap(/^Track/);
  await app.role('radio', /^Experienced/).click();
  await app.tap('Back');
  await expect(app.id('path')).toContainText('Experienced nurse path');
  await expect(app.id('daily-prompt')).toHaveText(daily);
  await expectExamples('experienced');
  await app.review(id);

  await expect(app.text('New rubric, so not compared')).toBeVisible();
  expect(app.sent.map(({ body }) => body.rubric)).toEqual(
    ['student', 'experienced'].map((track) => rubricFor(question(id), track)),
  );
  await page.goto(oldFeedback);
  await expect(page.getByText(/^(Made|Partly|Missing) · /)).toContainText(pointsOf(id, 'student'));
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
