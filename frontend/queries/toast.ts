import { skipToken, useQuery } from '@tanstack/react-query';
import { queryClient } from './client';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
}

const KEY = ['toast'];

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  queryClient.setQueryData<Toast | null>(KEY, { message, tone });
}

export function dismissToast(): void {
  queryClient.setQueryData<Toast | null>(KEY, null);
}

export function useToast(): Toast | null {
  return useQuery<Toast | null>({ queryKey: KEY, queryFn: skipToken }).data ?? null;
}
