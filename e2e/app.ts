import { readFileSync } from 'node:fs';
import { test as base, expect, type Page } from '@playwright/test';

export const bank = JSON.parse(
  readFileSync(new URL('../frontend/assets/question-bank.json', import.meta.url), 'utf8'),
);
export const question = (id) => bank.questions.find((candidate) => candidate.id === id);

export const ANSWER =
  'On my medical rotation a man kept refusing to walk after his surgery and snapped at everyone. I sat down and asked what was worrying him. ' +
  'He was afraid of falling. I told his nurse, and we planned a short walk with two of us beside him.';

/** Drives the app as a user does. Screens that are covered stay in the page, so only what is visible counts. */
export class App {
  /** The review requests that left the app. */
  sent = [];
  /** How the stand-in treats the next reviews. */
  script = '';

  constructor(readonly page: Page) {}

  async connect() {
    await this.page.route('**/v1/reviews', (route) => {
      const request = route.request();
      this.sent.push({ key: request.headers()['idempotency-key'], body: request.postDataJSON() });
      return route.continue({
        headers: { ...request.headers(), ...(this.script && { 'x-stand-in': this.script }) },
      });
    });
  }

  role = (role, name) => this.page.getByRole(role, { name, exact: typeof name === 'string' });
  button = (name) => this.role('button', name);
  heading = (name) => this.role('heading', name);
  text = (text) => this.page.getByText(text).filter({ visible: true }).last();
  id = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  tap = (name) => this.button(name).click();
  tab = (name) => this.page.getByRole('navigation').getByRole('button', { name }).click();
  field = () => this.role('textbox', 'Your answer');
  score = () => this.role('img', /^Score \d+ out of 100/);

  async onboard(track = 'New grad', specialty = 'Not sure yet') {
    await this.page.goto('/');
    await this.tap('Get started');
    await this.tap('I understand and agree');
    await this.role('radio', new RegExp(`^${track}`)).click();
    await this.role('radio', specialty).click();
    await expect(this.id('daily-card')).toBeVisible();
  }

  /** Goes back, screen by screen, to Home. */
  async home() {
    const tabs = this.page.getByRole('navigation');
    for (let step = 0; step < 8 && !(await tabs.isVisible()); step += 1) {
      const from = this.page.url();
      await this.button(/^(Back|Close)$/).click();
      await expect(this.page).not.toHaveURL(from);
    }
    await this.tab('Home');
  }

  async write(questionId, text = ANSWER) {
    if (questionId === 'daily') await this.id('daily-card').click();
    else await this.page.goto(`/question/${questionId}`);
    await this.tap('Practice');
    await this.field().fill(text);
  }

  async review(questionId, text = ANSWER) {
    await this.write(questionId, text);
    await this.tap('Submit');
    await expect(this.score()).toBeVisible();
  }

  async selfRate(ticks = 2) {
    await this.button('Rate it myself').first().click();
    await expect(this.heading('Self-check')).toBeVisible();
    for (const tick of (await this.page.getByRole('checkbox').all()).slice(0, ticks)) await tick.click();
    await this.tap('Save rating');
  }

  async buyPro() {
    await this.id('reviews').click();
    await this.tap('Buy Pro');
    await expect(this.id('reviews-value')).toHaveText('50');
  }

  async addStory(
    title,
    parts = {
      Situation: 'A confused patient kept climbing out of bed.',
      Action: 'I sat with her and called the nurse.',
    },
  ) {
    await this.tab('Stories');
    await this.tap('New story');
    await this.role('textbox', 'Title').fill(title);
    for (const [label, text] of Object.entries(parts)) await this.role('textbox', label).fill(text);
    await this.tap('Save story');
    await expect(this.button(new RegExp(`^${title.slice(0, 20)}`))).toBeVisible();
  }

  records(kind) {
    return this.page.evaluate(
      (prefix) =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => JSON.parse(localStorage[key]).data),
      kind,
    );
  }

  /** Sets the counts that a long use would have reached, and starts the app again. */
  async setEntitlement(changes) {
    await this.page.evaluate((fields) => {
      const blank = {
        isPro: false,
        purchasedAt: null,
        introReviewsUsed: 0,
        monthKey: '2027-01',
        monthlyReviewsUsed: 0,
      };
      const { data } = JSON.parse(localStorage['secure/entitlement'] ?? JSON.stringify({ data: blank }));
      localStorage['secure/entitlement'] = JSON.stringify({ format: 1, data: { ...data, ...fields } });
    }, changes);
    await this.page.reload();
  }

  /** Makes every write to the device fail, or succeed again. */
  setStorageFull(isFull) {
    return this.page.evaluate((full) => {
      window.setItem ??= Storage.prototype.setItem;
      const refuse = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
      Storage.prototype.setItem = full ? refuse : window.setItem;
    }, isFull);
  }

  /** Moves a clock that `page.clock.install` controls, with the app open. */
  async travelTo(time) {
    await this.page.clock.setSystemTime(new Date(time));
    await this.page.clock.fastForward(61_000);
  }
}

/** Every test also fails on an uncaught error, or on a request to any host but the app's own. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, context, baseURL }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on(
      'request',
      (request) =>
        request.url().startsWith(`${baseURL}/`) ||
        request.url().startsWith('data:') ||
        faults.push(request.url()),
    );
    const app = new App(page);
    await app.connect();
    await use(app);
    expect(faults).toEqual([]);
  },
});

export { expect };
