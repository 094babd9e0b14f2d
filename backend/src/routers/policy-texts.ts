import { isIP } from 'node:net';
import { nameGrader, noticesFor } from '@nursing/shared/notices';
import { FREE_REVIEWS, PRO_REVIEWS_PER_MONTH } from '@nursing/shared/quota';
import type { Settings } from '../settings';

export interface Policy {
  title: string;
  sections: { title: string; body: string }[];
}

/** An address inside the operator's network would tell users nothing, and is not for publishing. */
const isPublicName = (host: string): boolean =>
  isIP(host) === 0 && host.includes('.') && !/\.(?:local|localhost|internal|lan|svc)$/.test(host);

/** Claims only what the settings prove: a model server with no provider named may still be a third party's. */
function whoGrades({ model: { modelUrl }, modelProvider }: Settings): string {
  if (!modelUrl) return 'An AI model that runs on this server grades it. It is passed to no other service.';
  const { hostname } = new URL(modelUrl);
  const grader = modelProvider
    ? nameGrader(modelProvider)
    : `a separate AI service${isPublicName(hostname) ? ` at ${hostname}` : ''}, which may be a third party’s`;
  return `For grading, this server passes it to ${grader}. That service receives only the answer, question and rubric, and its own terms decide what it keeps.`;
}

const contact = ({ reportEmail }: Settings): Policy['sections'][number] => ({
  title: 'Contact',
  body: reportEmail
    ? `Send questions and requests about your data or these terms to ${reportEmail}.`
    : 'This server has published no contact address. Take questions and requests about your data or these terms to whoever gave you this copy of the app.',
});

const privacy = (settings: Settings): Policy => ({
  title: 'Privacy policy',
  sections: [
    {
      title: 'What stays on your device',
      body: 'There is no account, advertising or analytics. Your profile, drafts, feedback, kept answers, stories and progress are stored only on your device. What you write leaves it only when you submit an answer for grading, or when you share it yourself.',
    },
    {
      title: 'What is sent',
      body: 'When you submit an answer, the app sends this server the answer, its question and rubric, a random id for your install, random ids for this attempt and any whose feedback never arrived and, if you have Pro, your store receipt. The rubric is worded for your track, so it can show which track you chose.',
    },
    {
      title: 'Who reads your answer',
      body: whoGrades(settings),
    },
    {
      title: 'What this server keeps',
      body: 'It never stores or logs your answer or your feedback. It keeps, with no end date, the number of reviews used and given back under a one-way hash of your install id or purchase id, and a one-way fingerprint of each counted request so that neither a retry nor a lost reply costs you a review. It logs the time, outcome and duration of each review. Your network address is held only in memory, to limit how often requests can be made; the host of this server may keep its own access logs.',
    },
    {
      title: 'Reporting feedback',
      body: 'A report sends this server the reason that you picked and which question it was, and the server logs them with the time. It holds nothing that you wrote and no id of yours. Where the app also offers to mail the details, you can read the email before you choose to send it.',
    },
    {
      title: 'Purchases',
      body: 'Apple or Google takes the payment. This server never sees your name or card.',
    },
    {
      title: 'Withdrawing your consent',
      body: 'An answer is sent only when you ask for its review, so you can withdraw your consent at any time by asking for no more. Everything else in the app goes on working. Deleting your data in Settings also erases your agreement to the notices, and nothing can be sent until you agree again.',
    },
    {
      title: 'Deleting your data',
      body: 'You can delete your data in Settings. Your purchase, your install id and your count of used reviews remain.',
    },
    ...noticesFor().filter(({ id }) => id === 'privacy'),
    contact(settings),
  ],
});

const terms = (settings: Settings): Policy => ({
  title: 'Terms of use',
  sections: [
    ...noticesFor(settings.modelProvider),
    {
      title: 'Free and Pro',
      body: `The free app includes ${FREE_REVIEWS} AI reviews. Pro is one purchase, not a subscription. It unlocks all coaching and up to ${PRO_REVIEWS_PER_MONTH} AI reviews each calendar month, shared by every device that uses the purchase. Unused reviews do not carry over. Payments and refunds follow the terms of the store where you bought it.`,
    },
    {
      title: 'No promises',
      body: 'The app is provided as it is. A score describes one answer and does not predict an interview or a job offer. Reviews need a connection and may at times be busy or unavailable.',
    },
    {
      title: 'Your words',
      body: 'What you write stays yours. Use reviews for your own practice, and do not work around their limits.',
    },
    contact(settings),
  ],
});

export const policiesFor = (settings: Settings): Record<string, Policy> => ({
  '/privacy': privacy(settings),
  '/terms': terms(settings),
  '/disclaimer': { title: 'Disclaimer', sections: noticesFor(settings.modelProvider) },
});
