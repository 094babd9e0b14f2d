import { type Criterion, TRACKS } from '@nursing/shared/bank';
import type { Entitlement } from '@nursing/shared/quota';
import {
  type Attempt,
  type DailyState,
  FAILURES,
  type MockSession,
  type Profile,
  type SavedQuestion,
  type StarStory,
} from '@nursing/shared/records';
import type { GradedCriterion } from '@nursing/shared/review';
import type { CriterionScore } from '@nursing/shared/rubric';
import { flag, listOf, number, oneOf, orNull, shape, text, time } from './shape';
import { deviceStore, secureStore } from './store';

const texts = listOf(text);
const isText = (value: unknown): value is string => text(value);

export const profileStore = deviceStore(
  'profile',
  shape<Profile>({
    track: oneOf(...TRACKS),
    specialty: orNull(text),
    disclaimerAcceptedAt: time,
    reminderTime: orNull(text),
    ratingAsked: flag,
  }),
);

export const attemptStore = deviceStore(
  'attempt',
  shape<Attempt>({
    id: text,
    questionId: text,
    prompt: text,
    rubric: listOf(shape<Criterion>({ id: text, label: text, description: text, weight: number })),
    text,
    status: oneOf('draft', 'submitted', 'graded', 'failed'),
    failure: orNull(oneOf(...FAILURES)),
    score: orNull(number),
    criterionScores: listOf(
      shape<GradedCriterion>({ criterionId: text, score: number, evidence: orNull(text) }),
    ),
    worked: texts,
    improve: texts,
    rewrite: orNull(text),
    safetyConcern: orNull(text),
    selfRating: orNull(listOf(shape<CriterionScore>({ criterionId: text, score: number }))),
    flagged: flag,
    source: oneOf('practice', 'daily', 'mock'),
    createdAt: time,
    updatedAt: time,
  }),
);

const isStory = shape<StarStory>({
  id: text,
  title: text,
  situation: text,
  task: text,
  action: text,
  result: text,
  tags: texts,
  updatedAt: time,
});
export const storyStore = deviceStore('story', isStory);
/** Typing in the story form that has not been saved yet, under the story's id. */
export const storyDraftStore = deviceStore('story-draft', isStory);

export const savedStore = deviceStore('saved', shape<SavedQuestion>({ questionId: text, savedAt: time }));

export const dayStore = deviceStore(
  'day',
  shape<DailyState>({ date: time, questionId: text, completed: flag, streak: number }),
);

export const mockStore = deviceStore(
  'mock',
  shape<MockSession>({
    id: text,
    title: text,
    questionIds: texts,
    attemptIds: texts,
    position: number,
    timed: flag,
    startedAt: time,
    lastActiveAt: time,
    endedAt: orNull(time),
    status: oneOf('active', 'finished', 'abandoned'),
  }),
);

/** A receipt is about 5 KB, more than the secure store may take. */
export const receiptStore = deviceStore('receipt', isText);

export const installIdStore = secureStore('install-id', isText);

export const entitlementStore = secureStore(
  'entitlement',
  shape<Entitlement>({
    isPro: flag,
    purchasedAt: orNull(time),
    introReviewsUsed: number,
    monthKey: text,
    monthlyReviewsUsed: number,
  }),
);
