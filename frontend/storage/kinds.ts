import {
  isAttempt,
  isDailyState,
  isEntitlement,
  isKeptAnswer,
  isMockSession,
  isProfile,
  isSavedQuestion,
  isStarStory,
} from '@nursing/shared/records';
import { text, time } from '@nursing/shared/shape';
import { deviceCollection, secureCollection } from './collection';

/** Every kind of record on the device. */
export const KINDS = {
  profile: deviceCollection('profile', isProfile),
  attempt: deviceCollection('attempt', isAttempt),
  kept: deviceCollection('kept', isKeptAnswer),
  story: deviceCollection('story', isStarStory),
  /** Typing in the story form that has not been saved yet, under the story's id. */
  storyDraft: deviceCollection('story-draft', isStarStory),
  saved: deviceCollection('saved', isSavedQuestion),
  day: deviceCollection('day', isDailyState),
  mock: deviceCollection('mock', isMockSession),
  undelivered: deviceCollection('undelivered', time),
  /** A receipt is about 5 KB, more than the secure store may take. */
  receipt: deviceCollection('receipt', text),
  installId: secureCollection('install-id', text),
  entitlement: secureCollection('entitlement', isEntitlement),
};
