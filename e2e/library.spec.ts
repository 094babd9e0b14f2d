import { expect, question, test } from './app';

test.beforeEach(({ app }) => app.onboard());

const rows = (app) => app.id(/^question-/);

test('search puts the best match first, works with a filter, and works offline', async ({ app, context }) => {
  await app.tab('Library');
  const search = app.role('textbox', 'Search questions');
  await search.fill('  LET’S   stárt  WITH you ');
  await expect(rows(app).first()).toContainText(question('tell-me-about-yourself').prompt);
  await expect(app.text(/^\d questions?$/)).toBeVisible();
  await context.setOffline(true);
  await search.fill('weekness');
  await expect(rows(app).first()).toContainText(question('greatest-weakness').prompt);
  await search.fill('sepsis');
  await app.tap('Category');
  await app.role('radio', 'Clinical scenarios').click();
  await expect(rows(app)).toHaveText([/urinary tract infection/]);
  await search.fill('pizza');
  await app.tap('Show all questions');
  await expect(search).toHaveValue('');
  await expect(app.heading('Common questions')).toBeVisible();
});

test('the list does not wait for search, which catches up with what was typed', async ({ app, page }) => {
  const held = [];
  await page.route('**/search-*.js', (route) => held.push(route));
  await page.goto('/library');
  await expect(rows(app).first()).toBeVisible();
  await app.role('textbox', 'Search questions').fill('salary');
  await expect(app.text('Searching')).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(rows(app)).toHaveText([/expectations for pay/]);
});

test('the saved and flagged filters list just those questions', async ({ app, page }) => {
  await app.review('teamwork');
  await app.tap('Flag as needs work');
  await page.goto('/question/bullying');
  await app.tap('Save');
  await app.home();
  await app.tab('Library');
  for (const [filter, id] of [
    ['Saved', 'bullying'],
    ['Flagged', 'teamwork'],
  ]) {
    await app.role('checkbox', filter).click();
    await expect(rows(app)).toHaveText([new RegExp(question(id).prompt.slice(0, 20))]);
    await app.role('checkbox', filter).click();
  }
});

test("a locked pack's rows do not look locked, and buying from the pack opens it", async ({ app }) => {
  await app.tab('Library');
  await app.tap('Category');
  await app.role('radio', 'Specialty').click();
  await expect(app.text('48 questions')).toBeVisible();
  await expect(rows(app).getByText('Pro', { exact: true })).toHaveCount(0);
  await app.tap('ICU, locked');
  await app.tap('Buy Pro');
  await expect(rows(app)).toHaveText(Array(6).fill(/ICU/));
});

test('a pack that she turned down does not open when she buys later', async ({ app }) => {
  await app.tab('Library');
  await app.tap('Pack');
  await app.role('radio', /^Emergency/).click();
  await expect(app.button('Buy Pro')).toBeVisible();
  await app.home();
  await app.buyPro();
  await app.tab('Library');
  await expect(app.heading('Common questions')).toBeVisible();
  await app.tap('Pack');
  await app.role('radio', 'Emergency').click();
  await expect(rows(app)).toHaveText(Array(6).fill(/Emergency/));
});
