import { rubricFor } from '@nursing/shared/rubric';
import { ANSWER, expect, question, test } from './app';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-12T10:00:00-05:00') });
  await app.onboard('New grad', 'ICU');
  await app.tap(/^Mock Session/);
  await app.tap('Buy Pro');
  await expect(app.button('Start session')).toBeVisible();
});

/** Runs through the rest of a session, skipping the questions that have no text. */
async function answerAll(app, length, texts, from = 1) {
  for (let number = from; number <= length; number += 1) {
    await expect(app.heading(`${number} of ${length}`)).toBeVisible();
    const text = texts[number - from];
    if (text) await app.field().fill(text);
    await app.tap(text ? /^(Next|Finish)$/ : /^Skip/);
  }
  await expect(app.heading('Mock Summary')).toBeVisible();
}

async function openRow(app, number) {
  await app.tap(new RegExp(`^${number}\\. `));
  return app.id('mock-answer').nth(number - 1);
}

async function tickAll(row) {
  await expect(row.getByRole('checkbox').first()).toBeVisible();
  for (const tick of await row.getByRole('checkbox').all()) await tick.click();
}

test('"Specialty" is her own pack, filled up with general questions of her track', async ({ app }) => {
  await app.role('radio', 'Specialty: ICU').click();
  await app.role('radio', '10 questions').click();
  await expect(app.text('General questions fill the rest')).toBeVisible();
  await app.tap('Start session');
  await expect(app.heading('1 of 10')).toBeVisible();
  const [{ questionIds }] = await app.records('mock/');
  const drawn = questionIds.map(question);
  expect(drawn.flatMap(({ packId }) => packId ?? [])).toEqual(Array(6).fill('icu'));
  expect(drawn.filter(({ tracks }) => tracks.includes('newGrad'))).toHaveLength(10);
});

test("each question's time survives a reload, Previous and a break, and never takes her text", async ({
  app,
  page,
}) => {
  const timer = app.role('timer');
  await app.role('switch', /^Timer/).click();
  await app.tap('Start session');
  await app.field().fill(ANSWER);
  await page.clock.fastForward(31_000);
  await expect(timer).toContainText(/1:[012]\d/);
  await page.reload();
  await expect(timer).toContainText(/1:[012]\d/);
  await app.tap('Next');
  await expect(timer).toContainText(/2:00|1:5\d/);
  await app.tap('Previous question');
  await expect(timer).toContainText(/1:[012]\d/);

  await page.goto('/mock');
  await expect(app.button(/Resume at question 1 of 5/)).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await app.tap(/Resume at question 1 of 5/);
  await expect(timer).toContainText(/1:[012]\d/);
  await page.clock.fastForward(90_000);
  await expect(timer).toContainText("Time's up");
  await expect(app.field()).toHaveValue(ANSWER);
});

test('a second start asks to resume or replace, and a replaced session keeps its answers', async ({
  app,
}) => {
  await app.tap('Start session');
  await app.field().fill(ANSWER);
  for (const [choice, text] of [
    ['Resume session', ANSWER],
    ['Replace with a new one', ''],
    ['Replace with a new one', ''],
  ]) {
    await app.tap('Back');
    await app.tap('Start session');
    await app.tap(choice);
    await expect(app.field()).toHaveValue(text);
  }
  await app.tap('Back');
  await expect(app.button(/Resume at/)).toHaveCount(1);
  await app.tap(/Abandoned/);
  await expect(await openRow(app, 1)).toContainText(ANSWER);
});

test('the summary of five answers fits a screen, and an answer can be sent, then self-checked and kept', async ({
  app,
}) => {
  await app.tap('Start session');
  await answerAll(app, 5, Array(5).fill(ANSWER));
  await expect(app.role('group', 'Answered: 5 of 5')).toBeVisible();
  await expect(app.id('mock-answer').last()).toBeInViewport({ ratio: 1 });

  const row = await openRow(app, 2);
  await expect(row).toContainText(ANSWER);
  await app.tap('Send to AI');
  await expect(app.score()).toBeVisible();
  await app.tap('Back');
  await expect(app.text('49 reviews left this month')).toBeVisible();
  await tickAll(row);
  await app.tap('Keep');
  await expect(app.button('Kept')).toBeVisible();

  const [sent] = (await app.records('attempt/')).filter(({ status }) => status === 'graded');
  await expect(app.role('group', `AI average: ${sent.score}`)).toBeVisible();
  await expect(app.role('group', 'Your average: 100')).toBeVisible();
  expect(await app.records('kept/')).toMatchObject([{ questionId: sent.questionId, text: ANSWER }]);
});

test('after a change of track, a self-checked answer is sent on the new rubric', async ({ app, page }) => {
  await app.role('radio', 'Specialty: ICU').click();
  await app.tap('Start session');
  await answerAll(app, 5, Array(5).fill(ANSWER));
  const [{ id, questionIds }] = await app.records('mock/');
  const wording = (questionId, track) => JSON.stringify(rubricFor(question(questionId), track));
  const place = questionIds.findIndex((each) => wording(each, 'newGrad') !== wording(each, 'experienced'));
  await tickAll(await openRow(app, place + 1));

  await page.goto('/settings');
  await app.tap(/^Track/);
  await app.role('radio', /^Experienced/).click();
  await expect(app.button(/^Track Experienced/)).toBeVisible();
  await page.goto(`/mock/${id}`);
  await openRow(app, place + 1);
  await app.tap('Send to AI');
  await expect(app.score()).toBeVisible();
  expect(app.sent[0].body.rubric).toEqual(rubricFor(question(questionIds[place]), 'experienced'));
  await app.tap('Back');
  await expect(app.role('checkbox').first()).toBeChecked();
});

test('a very short answer is not checked, and a skipped one can be written afterward', async ({ app }) => {
  await app.tap('Start session');
  await answerAll(app, 5, ['No idea']);
  await expect(await openRow(app, 1)).toContainText('Write at least 5 words.');
  await expect(app.role('checkbox')).toHaveCount(0);
  const skipped = await openRow(app, 2);
  await app.tap('Answer it now');
  await app.field().fill(ANSWER);
  await app.tap('Back');
  await expect(skipped).toContainText(ANSWER);
  await expect(app.role('group', 'Answered: 2 of 5')).toBeVisible();
});

test("a toast covers neither a mock session's prompt nor anything that can be tapped", async ({
  app,
  page,
}) => {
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
  await app.tap('Start session');
  await app.field().fill(ANSWER);
  await app.tap('Back');
  await expect(app.button(/Resume at question 1/)).toBeVisible();
  await app.travelTo('2027-03-13T11:00:00-05:00');
  await app.tap(/Abandoned/);
  await expect(await openRow(app, 1)).toContainText(ANSWER);
});
