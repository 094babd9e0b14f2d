import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

const SHOWN_MS = { success: 2500, info: 5000, error: 8000 };
const WITH_ACTION_MS = 8000;

export interface Toast {
  message: string;
  tone: keyof typeof SHOWN_MS;
  /** Such as Undo. */
  action?: { label: string; onPress: () => void };
}

const listeners = new Set<() => void>();
let shown: Toast | null = null;
let dismissal: ReturnType<typeof setTimeout> | undefined;

function setToast(toast: Toast | null): void {
  clearTimeout(dismissal);
  shown = toast;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function dismissToast(): void {
  setToast(null);
}

export function showToast(message: string, tone: Toast['tone'] = 'success', action?: Toast['action']): void {
  setToast({ message, tone, action });
  AccessibilityInfo.announceForAccessibility(message);
  dismissal = setTimeout(dismissToast, action ? WITH_ACTION_MS : SHOWN_MS[tone]);
}

export function useToast(): Toast | null {
  return useSyncExternalStore(subscribe, () => shown);
}
