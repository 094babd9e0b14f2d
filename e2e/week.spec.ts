import { expect, test } from './app';

const TRACKS = {
  Student: 'Pediatrics and NICU',
  'New grad': 'Not sure yet',
  'Residency applicant': 'ICU',
  'Experienced nurse': 'Emergency',
};
/** The week in which US clocks go forward. */
const DAYS = ['10', '11', '12', '13', '14', '15', '16'];

for (const [track, specialty] of Object.entries(TRACKS)) {
  for (const plan of ['free', 'Pro']) {
    test(`a week of practice: ${track}, ${plan}`, async ({ app, page }) => {
      await page.clock.install({ time: new Date('2027-03-10T15:00:00Z') });
      await app.onboard(track, specialty);
      if (plan === 'Pro') await app.buyPro();

      for (const [index, day] of DAYS.entries()) {
        await app.travelTo(`2027-03-${day}T23:00:00Z`);
        await expect(app.id('daily-card')).not.toContainText('Done for today');
        await app.write('daily');
        if (plan === 'free' && index >= 3) await app.selfRate();
        else await app.tap('Submit');
        await expect(app.text(`Today's question done · ${index + 1}-day streak`)).toBeVisible();
        await app.home();
      }

      await expect(app.id('reviews-value')).toHaveText(plan === 'Pro' ? '43' : '0');
      await app.tap('Practice the next question');
      const prompt = await page.getByRole('heading', { level: 1 }).textContent();
      await app.tap('Practice');
      await app.field().fill('I would assess the patient first. '.repeat(10));
      await app.home();
      await expect(app.id('path')).not.toContainText(prompt);
      await app.tab('Readiness');
      await expect(app.text('7 days')).toBeVisible();
    });
  }
}
