import { createRequire } from 'node:module';
import { ANSWER, expect, test } from './app';
import { tour } from './tour';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const CONTROLS = '[role=button],[role=tab],[role=radio],[role=checkbox],[role=switch],button,input,textarea';

async function seriousViolations(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

const smallTargets = (page) =>
  page.$$eval(CONTROLS, (controls) =>
    controls
      .filter(
        (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44,
      )
      .map((control) => `too small: ${control.ariaLabel ?? control.textContent}`),
  );

const cutOffText = (page) =>
  page.$$eval('[dir=auto]', (texts) =>
    texts
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .filter(
        (text) =>
          text.getBoundingClientRect().right > innerWidth + 1 || text.getBoundingClientRect().left < -1,
      )
      .map((text) => `cut off: ${text.textContent.slice(0, 40)}`),
  );

const brokenWords = (page) =>
  page.$$eval('[dir=auto]', (texts) =>
    texts
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .flatMap((text) => [...text.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE))
      .flatMap((node) =>
        [...node.data.matchAll(/[a-z]+/gi)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lines = new Set([...range.getClientRects()].map(({ top }) => top));
          return lines.size > 1 ? [`broken word: ${word}`] : [];
        }),
      ),
  );

/** What a phone's text-size setting does: every size but the icons' and the tab bar's is doubled. */
const doubleText = (page) =>
  page.$$eval(
    '[dir=auto]:not([data-testid=icon]):not([data-doubled]),[dir=auto]>span:not([data-doubled]),textarea:not([data-doubled])',
    (texts) => {
      for (const text of texts.filter((candidate) => !candidate.closest('nav,[role=img]'))) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        Object.assign(text.style, {
          fontSize: `calc(${fontSize} * 2)`,
          lineHeight: `calc(${lineHeight} * 2)`,
        });
        text.dataset.doubled = '';
      }
    },
  );

const VIEWS = [
  {
    name: '390',
    viewport: { width: 390, height: 844 },
    checks: [seriousViolations, smallTargets, cutOffText, brokenWords],
  },
  { name: '320', viewport: { width: 320, height: 568 }, checks: [smallTargets, cutOffText, brokenWords] },
  {
    name: 'large-text',
    viewport: { width: 390, height: 844 },
    prepare: doubleText,
    checks: [cutOffText, brokenWords],
  },
];

for (const { name, viewport, prepare, checks } of VIEWS) {
  test(`every screen is usable, and contacts only its API: ${name}`, async ({ app, page }) => {
    test.setTimeout(400_000);
    await page.setViewportSize(viewport);
    await page.addInitScript({ path: AXE });
    const faults = [];
    await tour(app, async (screen) => {
      await prepare?.(page);
      await page.screenshot({ path: `.cache/screens/${name}/${screen}.png` });
      for (const check of checks) faults.push(...(await check(page)).map((fault) => `${screen}: ${fault}`));
    });
    expect(faults).toEqual([]);
  });
}

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`the waiting ring follows the motion setting: ${reducedMotion}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await app.onboard();
    await app.write('daily', ANSWER);
    app.script = 'delay';
    await app.tap('Submit');
    await expect(app.text(/^[1-9]\d* s$/)).toBeVisible();
    const transform = await app.id('waiting-ring').evaluate((ring) => ring.style.transform);
    expect(transform === 'rotate(0deg)').toBe(reducedMotion === 'reduce');
  });
}
