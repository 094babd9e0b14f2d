import { isDeepStrictEqual } from 'node:util';
import released from '../frontend/test/device-format-1.json' with { type: 'json' };
import { ANSWER, type App, expect, test } from './app';

const CONTROLS = '[role=button],[role=tab],[role=radio],[role=checkbox],[role=switch]';
const GAPS_MS = [60, 180, 300];

const records = Object.values(released.storage).map(({ data }) => data);
const graded = records.find(({ status }) => status === 'graded');
const failed = records.find(({ status }) => status === 'failed');
const rated = records.find(({ selfRating }) => selfRating);
const story = records.find(({ action }) => action);
const mock = records.find(({ status }) => status === 'active');

const record = (data) => ({ format: 1, data });
const { questionId, prompt, createdAt: keptAt } = graded;
const FREE = {
  ...released.storage,
  'attempt/draft': record({
    ...rated,
    id: 'draft',
    questionId,
    text: `${ANSWER} It went well.`,
    source: 'practice',
    selfRating: null,
  }),
  'mock/done': record({ ...mock, id: 'done', status: 'finished', position: 5, endedAt: keptAt }),
  [`kept/${questionId}`]: record({ questionId, prompt, text: ANSWER, cues: null, keptAt, rehearsedAt: null }),
};
const PRO = { ...FREE, 'secure/entitlement': released.secure.entitlement };
const DRAFT = `/answer/${questionId}/draft`;

/** Each is a name, what the device holds, an address and the buttons that lead on from it. */
const SCENES: [string, object, string, ...(string | RegExp)[]][] = [
  ['welcome', {}, '/'],
  ['the notices', {}, '/', 'Get started'],
  ['the choice of track', {}, '/', 'Get started', 'I understand and agree'],
  ['Home', FREE, '/'],
  ['Library', FREE, '/library'],
  ['Readiness', FREE, '/readiness'],
  ['Saved', FREE, '/saved'],
  ['History', FREE, '/history'],
  ['Stories', FREE, '/stories'],
  ['a story', FREE, `/story/${story.id}`],
  ['a question', FREE, `/question/${questionId}`],
  ['the choice to continue a draft', FREE, `/question/${questionId}`, 'Practice'],
  ['Help me start', FREE, `/answer/${questionId}/empty`, 'Help me start'],
  ['the editor', FREE, DRAFT],
  ['the story picker', FREE, DRAFT, 'Insert story'],
  ['self-check', PRO, DRAFT, 'Rate it myself'],
  ['a self-rated answer', PRO, `/attempt/${rated.id}`],
  ['a failed review', FREE, `/attempt/${failed.id}`],
  ['Feedback', FREE, `/attempt/${graded.id}`],
  ['a report', FREE, `/attempt/${graded.id}`, 'Report this feedback'],
  ['a blank', FREE, `/attempt/${graded.id}`, 'See stronger version', 'Save rewrite as new attempt'],
  ['My answers', FREE, '/answers'],
  ['a rehearsal', FREE, '/rehearse'],
  ["a rehearsal's end", FREE, '/rehearse', 'Show my answer'],
  ['mock setup', PRO, '/mock'],
  ['a mock', PRO, `/mock/${mock.id}`],
  ['Mock Summary', PRO, '/mock/done'],
  ['Resume Tips', FREE, '/resume-tips'],
  ['Paywall', FREE, '/paywall'],
  ['Settings', FREE, '/settings'],
  ['the choice of specialty', FREE, '/settings', /^Specialty/],
  ['Delete all data', FREE, '/settings', 'Delete all data'],
];

test.use({ hasTouch: true });

const atRest = (app: App) =>
  app.page.evaluate(
    () =>
      new Promise((resolve) => {
        let timer;
        const wait = () => {
          clearTimeout(timer);
          timer = setTimeout(
            () => (document.querySelector('[data-testid=waiting-ring]') ? wait() : resolve()),
            150,
          );
        };
        new MutationObserver(wait).observe(document, { subtree: true, childList: true, attributes: true });
        addEventListener('scroll', wait, true);
        wait();
      }),
  );

/** All that a tap could change. Toasts and timers change by themselves. */
async function stateOf(app: App) {
  await atRest(app);
  // Autosave writes at once when the app's state changes, rather than between the two touches.
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const state = await app.page.evaluate(
    (controls) => ({
      address: location.href,
      stored: { ...localStorage },
      shown: [...document.querySelectorAll(`${controls},h1,h2`)]
        .filter((part) => part.checkVisibility() && !part.closest('[role=status]'))
        .map((part) =>
          [part.textContent.replace(/\d+:\d\d/, ''), part.ariaChecked, part.ariaSelected].join(),
        ),
    }),
    CONTROLS,
  );
  return { ...state, sent: app.sent.length };
}

/** The controls in reach, by position: of a list of like rows only the first, and the tab bar only on Home. */
const controlsOf = (app: App) =>
  app.page.$$eval(CONTROLS, (all) => {
    const top = document.querySelector('[role=dialog]') ?? document;
    const visible = all.filter((control) => control.checkVisibility());
    const inReach = visible.filter(
      (control) => top.contains(control) && (location.pathname === '/' || !control.closest('nav')),
    );
    const listOf = (control) =>
      control.dataset.testid ??
      /radio|checkbox|locked$/.exec(`${control.role} ${control.ariaLabel}`)?.[0] ??
      (control.textContent.length > 40 ? control.className : control);
    return inReach
      .filter((control) => inReach.find((other) => listOf(other) === listOf(control)) === control)
      .map((control) => ({
        index: visible.indexOf(control),
        name: control.ariaLabel ?? control.textContent,
      }));
  });

for (const [scene, stored, address, ...way] of SCENES) {
  test(`a double tap acts once: ${scene}`, async ({ app, page, context }) => {
    test.slow();
    const device = await context.newCDPSession(page);
    await page.addInitScript((json) => {
      localStorage.clear();
      const fresh = JSON.parse(json.replace(/\d{4}-[\d-]+T[\d:.]+Z/g, new Date().toISOString()));
      for (const [key, value] of Object.entries(fresh)) localStorage[key] = JSON.stringify(value);
    }, JSON.stringify(stored));

    async function open() {
      await page.goto(address);
      for (const label of way) await app.tap(label);
      await expect(page.locator('h1,h2').filter({ visible: true }).first()).toBeVisible();
      return stateOf(app);
    }

    async function touch(point, time) {
      await device.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [point],
        timestamp: time / 1000,
      });
      await device.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: (time + 40) / 1000,
      });
      return stateOf(app);
    }

    let before = await open();
    let acted = 0;
    for (const { index, name } of await controlsOf(app)) {
      before ??= await open();
      const control = page.locator(CONTROLS).filter({ visible: true }).nth(index);
      await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await atRest(app);
      const { x, y, width, height } = await control.boundingBox();
      const point = { x: x + width / 2, y: y + Math.min(height / 2, 10) };
      // Each touch carries its own time, so the second finds the next screen in place on any machine.
      const time = Date.now();
      const once = await touch(point, time);
      expect.soft(await touch(point, time + 40 + GAPS_MS[index % GAPS_MS.length]), name).toEqual(once);
      if (isDeepStrictEqual(once, before)) continue;
      acted += 1;
      before = null;
    }
    expect(acted).toBeGreaterThan(0);
  });
}

test('a double click acts once', async ({ app, page }) => {
  await page.goto('/');
  await app.button('Get started').dblclick({ delay: 50 });
  await atRest(app);
  await expect(app.button('I understand and agree')).toBeVisible();
});
