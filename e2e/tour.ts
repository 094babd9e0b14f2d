import { ANSWER, type App, expect } from './app';

const LONG_TITLE = 'The night I noticed a wrong order and had to call the covering provider twice';

/** Visits every screen and its empty and error states, calling `look` at each. */
export async function tour(app: App, look: (name: string) => Promise<void>) {
  const { page } = app;
  const at = async (name, sign) => {
    await expect(sign).toBeVisible();
    await look(name);
  };
  const dialog = page.getByRole('dialog');
  const closeSheet = () => dialog.getByRole('button', { name: 'Close' }).click();

  await page.goto('/');
  await at('welcome', app.button('Get started'));
  await app.tap('Get started');
  await at('agree', app.heading('Before you start'));
  await app.tap('I understand and agree');
  await at('track', app.role('radio', /^New grad/));
  await app.role('radio', /^New grad/).click();
  await at('specialty', app.role('radio', 'ICU'));
  await app.role('radio', 'ICU').click();
  await at('home', app.id('daily-card'));

  await app.tab('Readiness');
  await at('readiness-empty', app.heading('Nothing to measure yet'));
  await app.tab('Stories');
  await at('stories-empty', app.heading('No stories yet'));
  await app.tap('New story');
  await app.role('textbox', 'Situation').fill('A long shift. '.repeat(80));
  await app.tap('Save story');
  await at('story-errors', app.text('Give the story a title.'));
  await app.role('textbox', 'Title').fill(LONG_TITLE);
  await app.role('textbox', 'Situation').fill('An order on night shift did not match the allergy list.');
  await app.role('checkbox', 'safety').click();
  await app.tap('Save story');
  await at('stories', app.button(/^The night I noticed/));

  await app.tab('Library');
  await at('library', app.heading('Common questions'));
  await app.tap('Pack');
  await at('library-packs', dialog);
  await closeSheet();
  await app.role('textbox', 'Search questions').fill('zzz');
  await at('library-empty', app.heading('No questions match'));
  await app.tab('Home');
  await app.tap('Saved');
  await at('saved-empty', app.heading('Nothing saved'));

  await page.goto('/question/difficult-patient');
  await at('question', app.id('coaching'));
  await app.role('tab', 'Avoid').click();
  await at('question-avoid', app.text(/The panel hears/));
  await app.tap('Save');
  await app.tap('Practice');
  await at('editor-empty', app.field());
  await app.tap('Insert story');
  await at('story-picker', dialog);
  await closeSheet();
  await app.field().fill(`${ANSWER} He was Mr. Okafor in room 12.`);
  await app.tap('Submit');
  await at('editor-privacy', app.text('Remove identifying details'));
  await app.field().fill(ANSWER);
  await at('editor', app.field());
  app.script = '500';
  await app.tap('Submit');
  await at('failed', app.heading('Review failed'));
  app.script = 'delay';
  await app.tap('Retry');
  await at('waiting', app.heading('Reading your answer'));
  await page.reload();
  await at('interrupted', app.heading('The app closed during the review'));
  app.script = 'unsafe';
  await app.tap('Retry');
  await at('feedback', app.score());
  await app.role('tab', 'Changes').click();
  await at('feedback-changes', app.id('changes'));
  await app.tap('Report this feedback');
  await at('report', dialog);
  await closeSheet();
  await app.tap('Flag as needs work');
  await app.tap('Save rewrite as new attempt');
  await app.tap('Submit');
  await at('blanks', dialog);
  await app.tap('Fill them in first');
  await app.tap('Rate it myself');
  await at('self-check', app.heading('Self-check'));
  await app.tap('Back');
  await app.selfRate();
  await at('self-rated', app.heading('Your self-check'));

  await page.goto('/saved');
  await app.role('tab', 'Flagged answers').click();
  await at('saved-flagged', app.id('attempt'));
  await page.goto('/readiness');
  await at('readiness', app.heading('Coverage'));
  await page.goto('/resume-tips');
  await at('resume-tips', app.heading('The top third of the page'));
  await page.goto('/question/nothing');
  await at('missing', app.button('Go to Home'));
  await page.goto('/settings');
  await at('settings', app.heading('Profile'));
  await app.tap('Delete all data');
  await at('delete', dialog);
  await page.goto('/mock');
  await at('pro-only', app.button('See Pro'));
  await app.tap('See Pro');
  await at('paywall', app.role('radio', 'success'));
  await app.tap('Buy Pro');
  await at('mock-setup', app.button('Start session'));
  await app.role('switch', /^Timer/).click();
  await app.tap('Start session');
  await app.field().fill(ANSWER);
  await at('mock', app.button('Next'));
  await app.tap('Next');
  for (const position of [2, 3, 4, 5]) {
    await expect(app.heading(`${position} of 5`)).toBeVisible();
    await app.tap(/^Skip/);
  }
  await at('mock-summary', app.heading('Mock Summary'));
  await page.goto('/confidence-scripts');
  await at('confidence-scripts', app.heading('Your mind goes blank'));
}
