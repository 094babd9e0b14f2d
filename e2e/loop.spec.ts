import { asksFor, readAnchors } from '@nursing/shared/rubric';
import released from '../frontend/test/device-format-1.json' with { type: 'json' };
import { ANSWER, expect, question, test } from './app';

const ID = 'difficult-patient';
const REPLIES = [
  'on my medical rotation a man kept refusing to walk after his surgery and snapped at everyone',
  'I sat down and asked what was worrying him. He was afraid of falling.',
];
const DRAFT = `On${REPLIES[0].slice(2)}.\n\n${REPLIES[1]}`;
const FINISHED = `${DRAFT}\n\nI also told my preceptor. In the end, he walked to the window.`;
const OTHER =
  'We were two nurses short one night. I split the admissions with a colleague. Nobody missed a dose.';

async function keep(app, questionId, text) {
  await app.write(questionId, text);
  await app.tap('Keep');
  await expect(app.button('Kept')).toBeVisible();
}

const keptTexts = async (app) => (await app.records('kept/')).map(({ text }) => text);

for (const plan of ['free', 'Pro']) {
  test(`a ${plan} user goes from a blank page to a rehearsed answer, across restarts and offline`, async ({
    app,
    page,
    context,
  }) => {
    await app.onboard();
    if (plan === 'Pro') await app.buyPro();
    await app.tap(/^My answers/);
    await expect(app.id('still-to-answer').getByRole('button')).toHaveCount(10);
    await app.id(`question-${ID}`).click();
    await app.tap('Practice');

    await context.setOffline(true);
    await app.tap('Help me start');
    for (const [step, { asks }] of asksFor(question(ID), 'newGrad').entries()) {
      await expect(app.role('listitem')).toHaveText(asks);
      if (!REPLIES[step]) break;
      await app.role('textbox', 'Your words').fill(REPLIES[step]);
      await app.tap('Next');
    }
    await app.tap('Put it together');
    await expect(app.field()).toHaveValue(DRAFT);
    await context.setOffline(false);
    await app.tap('Submit');
    await expect(app.score()).toBeVisible();
    await page.reload();

    // Three taps, and one for each blank.
    await app.tap('See stronger version');
    await app.tap('Save rewrite as new attempt');
    await expect(app.id('blank-sentence')).toHaveText('I also told [who you told].');
    await context.setOffline(true);
    await page.keyboard.type('my preceptor');
    await app.tap('Next');
    await expect(app.heading('Blank 2 of 3')).toBeVisible();
    await page.keyboard.type('He walked to the window.');
    await app.tap('Next');
    await app.tap('Leave this out');
    await expect(app.field()).toHaveValue(FINISHED);
    await app.tap('Keep as my answer');

    await expect(app.id('kept')).toContainText(/On my medical rotation.*0:19 spoken · Not rehearsed yet/);
    await expect(app.id('kept')).not.toContainText(/\d · [A-Z]/);
    await expect(app.id('still-to-answer').getByRole('button')).toHaveCount(9);
    await context.setOffline(false);

    // Two taps from launch.
    await page.goto('/');
    await app.tap(/^My answers/);
    await context.setOffline(true);
    await app.tap('Rehearse all');
    await expect(app.id('cues').getByRole('listitem')).toContainText([
      'On my medical',
      'I sat down',
      'I also told',
    ]);
    await expect(app.role('textbox')).toHaveCount(0);
    await app.tap('Show my answer');
    await app.tap('Again');
    await app.tap('Show my answer');
    await expect(app.text(FINISHED)).toBeVisible();
    await app.tap('Got it');
    await expect(app.id('kept')).toContainText('Rehearsed');
    await app.home();
    await expect(app.id('reviews-value')).toHaveText(plan === 'Pro' ? '49' : '2');
    expect(app.sent).toHaveLength(1);
  });
}

test('feedback stored in format 1, without points, leads to a kept answer too', async ({ app, page }) => {
  const { id, text, rubric, criterionScores } = Object.values(released.storage).find(
    ({ data }) => data.status === 'graded',
  ).data;
  await page.addInitScript((storage) => {
    for (const [key, record] of Object.entries(storage)) localStorage[key] = JSON.stringify(record);
  }, released.storage);
  await page.goto(`/attempt/${id}`);
  await expect(app.text(readAnchors(rubric[0].description).ten[0])).toBeVisible();
  await expect(app.text(`“${criterionScores[0].evidence}”`)).toBeVisible();
  await app.tap('See stronger version');
  await app.tap('Save rewrite as new attempt');
  await app.role('textbox').fill('he walked');
  await app.tap('Next');
  await app.tap('Keep as my answer');
  await expect.poll(() => keptTexts(app)).toEqual([`${text} He walked.`]);
});

test.describe('on the way', () => {
  test.beforeEach(({ app }) => app.onboard());

  test('a restart keeps what she told the guide and the blanks that she filled', async ({ app, page }) => {
    await app.write(ID, '');
    await app.tap('Help me start');
    await app.role('textbox').fill(ANSWER);
    await app.tap('Next');
    await app.tap('Back');
    await expect(app.role('textbox')).toHaveValue(ANSWER);
    await page.reload();
    await expect(app.field()).toHaveValue(ANSWER);

    await app.tap('Submit');
    await app.tap('See stronger version');
    await app.tap('Save rewrite as new attempt');
    await app.role('textbox', 'Who you told').fill('his wife');
    await app.tap('Next');
    await page.reload();
    await expect(app.heading('Blank 1 of 2')).toBeVisible();
    await app.tap('Whole text');
    await expect(app.field()).toHaveValue(/I also told his wife\. In the end, \[what happened\]/);
  });

  test('only Keep changes a kept answer, and Undo brings the earlier one back', async ({ app }) => {
    await keep(app, ID, ANSWER);
    await app.field().fill('Typed over in the same editor');
    await app.tap('Back');
    await app.tap('Edit my answer');
    await expect(app.field()).toHaveValue(ANSWER);
    await app.field().fill(OTHER);
    await app.tap('Save draft');
    expect(await keptTexts(app)).toEqual([ANSWER]);

    await app.tap('Keep as my answer');
    await expect(app.id('kept')).toContainText('We were two nurses short');
    await app.tap('Undo');
    await expect(app.id('kept')).toContainText('On my medical rotation');
    await app.tap(/^Tell me about a time you cared/);
    await app.tap('Remove from My answers');
    await expect(app.id('my-answer')).toHaveCount(0);
    await app.tap('Undo');
    await expect(app.id('my-answer')).toContainText(ANSWER);
    expect(await keptTexts(app)).toEqual([ANSWER]);
  });

  test('an answer kept from its feedback shows that score, and keeping adds no readiness', async ({
    app,
  }) => {
    await keep(app, 'teamwork', OTHER);
    await app.home();
    await expect(app.id('readiness-value')).toHaveText('0');
    await app.review(ID);
    const [score] = /\d+/.exec(await app.score().getAttribute('aria-label'));
    await app.tap('Keep as it is');
    await app.tap('Kept');
    await expect(app.id('kept').first()).toContainText(`${score} · `);
  });
});

test.describe('My answers', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install();
    await app.onboard();
    await keep(app, ID, ANSWER);
    await keep(app, 'teamwork', OTHER);
    await app.tap('Kept');
  });

  test('searches her own words', async ({ app }) => {
    await app.role('textbox').fill('admission');
    await expect(app.id('kept')).toContainText([question('teamwork').prompt]);
    await expect(app.id('kept')).toHaveCount(1);
    await app.role('textbox').fill('zebra');
    await expect(app.heading('No answers match')).toBeVisible();
  });

  test('shares one or all, but nothing that could identify a patient', async ({ app, page }) => {
    const copied = () => page.evaluate(() => navigator.clipboard.readText());
    const first = `Q: ${question('teamwork').prompt}\n\n${OTHER}`;
    const both = `${first}\n\n\nQ: ${question(ID).prompt}\n\n${ANSWER}`;
    await app.button('Share').first().click();
    await expect.poll(copied).toBe(first);
    await app.tap('Share all');
    await expect.poll(copied).toBe(both);

    await keep(app, 'why-nursing', 'It began when I sat with Mrs. Okafor all night.');
    await app.tap('Kept');
    await app.tap('Share all');
    await expect(app.role('dialog')).toContainText('Nothing was shared. Change “Mrs. Okafor”');
    expect(await copied()).toBe(both);
    await app.tap('Edit that answer');
    await expect(app.field()).toHaveValue(/Okafor/);
  });

  test('rehearses the least recently rehearsed first', async ({ app }) => {
    for (const id of [ID, 'teamwork', ID]) {
      await app.tap('Rehearse all');
      await expect(app.heading(question(id).prompt)).toBeVisible();
      await app.tap('Show my answer');
      await app.tap('Got it');
      await expect(app.heading('2 of 2')).toBeVisible();
      await app.tap('Back');
    }
  });

  test('keeps her own cues, and times her if she asks', async ({ app, page }) => {
    await app.button('Rehearse').first().click();
    await app.tap('Edit cues');
    await app.role('textbox', 'Cue 1').fill('Short night');
    await app.role('textbox', 'Cue 5').fill('Thank them');
    await app.tap('Done');
    await page.reload();
    await expect(app.id('cues').getByRole('listitem')).toContainText([
      'Short night',
      'I split',
      'Nobody',
      'Thank them',
    ]);
    await expect(app.role('timer')).toHaveCount(0);
    await app.tap('Time me');
    await page.clock.fastForward(60_000);
    await expect(app.role('timer')).toHaveText(/^1:\d\d$/);
    await app.tap('Show my answer');
    await expect(app.text(/You took 1:\d\d/)).toBeVisible();
  });
});
