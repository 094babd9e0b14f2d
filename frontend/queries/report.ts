import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Report } from '@nursing/shared/report';
import { postReport } from '@/api/client';

export function useReport(): UseMutationResult<void, Error, Report> {
  return useMutation({ mutationFn: postReport });
}
