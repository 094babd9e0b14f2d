import { AccessibilityInfo } from 'react-native';
import { useCached } from './cached';
import { queryClient } from './client';

const SHOWN_MS = { success: 2500, info: 5000, error: 8000 };

export interface Toast {
  message: string;
  tone: keyof typeof SHOWN_MS;
}

const KEY = ['toast'];
let dismissal: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  queryClient.setQueryData<Toast | null>(KEY, { message, tone });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(dismissal);
  dismissal = setTimeout(() => queryClient.setQueryData<Toast | null>(KEY, null), SHOWN_MS[tone]);
}

export function useToast(): Toast | null {
  return useCached(() => queryClient.getQueryData<Toast | null>(KEY) ?? null);
}
