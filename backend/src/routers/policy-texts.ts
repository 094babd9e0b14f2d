import { NOTICES } from '@nursing/shared/notices';
import { FREE_REVIEWS, PRO_REVIEWS_PER_MONTH } from '@nursing/shared/quota';

export interface Policy {
  title: string;
  sections: { title: string; body: string }[];
}

const privacy: Policy = {
  title: 'Privacy policy',
  sections: [
    {
      title: 'What stays on your device',
      body: 'There is no account, advertising or analytics. Your profile, drafts, feedback, stories and progress are stored only on your device.',
    },
    {
      title: 'What is sent',
      body: 'When you submit an answer, the app sends this server the answer, its question and rubric, a random id for your install, a random id for the attempt and, if you have Pro, your store receipt. The rubric is worded for your track, so it can show which track you chose. If you report feedback, the app opens an email that you can read before you choose to send it.',
    },
    {
      title: 'Who reads your answer',
      body: 'An AI model grades it. The model runs on this server, or at a model service chosen by whoever runs the server. Such a service receives only the answer, question and rubric, and its own terms decide what it keeps.',
    },
    {
      title: 'What this server keeps',
      body: 'It never stores or logs your answer or your feedback. It keeps, with no end date, the number of reviews used under a one-way hash of your install id or purchase id, and a one-way fingerprint of each counted request so that a retry is not charged twice. It logs the time, outcome and duration of each review. Your network address is held only in memory, to limit how often requests can be made; the host of this server may keep its own access logs.',
    },
    {
      title: 'Purchases',
      body: 'Apple or Google takes the payment. This server never sees your name or card.',
    },
    {
      title: 'Deleting your data',
      body: 'You can delete your data in Settings. Your purchase, your install id and your count of used reviews remain.',
    },
    ...NOTICES.filter(({ id }) => id === 'privacy'),
  ],
};

const terms: Policy = {
  title: 'Terms of use',
  sections: [
    ...NOTICES,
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
  ],
};

export const POLICIES: Record<string, Policy> = {
  '/privacy': privacy,
  '/terms': terms,
  '/disclaimer': { title: 'Disclaimer', sections: NOTICES },
};
