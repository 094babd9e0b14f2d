import { savedStore } from '@/storage/stores';
import { createTable } from './table';

export const savedQuestions = createTable(savedStore);

export function setSaved(questionId: string, saved: boolean): Promise<boolean> {
  return savedQuestions.save(questionId, saved ? { questionId, savedAt: new Date().toISOString() } : null);
}
