import { KINDS } from '@/storage/kinds';
import { recordQueries } from './records';

export const savedQuestions = recordQueries(KINDS.saved);

export function setSaved(questionId: string, saved: boolean): Promise<boolean> {
  return savedQuestions.save(questionId, saved ? { questionId, savedAt: new Date().toISOString() } : null);
}
