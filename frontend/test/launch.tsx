import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import * as Network from 'expo-network';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { createSearch } from '@nursing/shared/search';
import { client } from '@/api/client';
import bank from '@/assets/question-bank.json';
import { queryClient } from '@/queries/client';
import { dismissToast } from '@/queries/toast';

export const ANSWER =
  'I stayed with the patient, took a set of vital signs and called the charge nurse. She came at once, we turned the oxygen up together, and I charted what I had seen.';
export const post = jest.spyOn(client(), 'post');
export const get = jest.spyOn(client(), 'get');
export const refusal = (status, error) => ({
  isAxiosError: true,
  response: { status, data: { error: { message: 'Refused.', ...error } } },
});

export const secret = (key) => JSON.parse(SecureStore.items.get(key)).data;
export async function stored(kind) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${kind}/`));
  return (await AsyncStorage.multiGet(keys)).map(([, record]) => JSON.parse(record).data);
}

export const inZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);
export const allowNotifications = (answer, canAskAgain = answer !== 'denied') => {
  // Android 13 reports a permission that was never asked for as denied.
  const status = answer === 'undetermined' && Platform.OS === 'android' ? 'denied' : answer;
  const permission = { status, granted: answer === 'granted', canAskAgain };
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  Notifications.requestPermissionsAsync.mockResolvedValue(permission);
};
export const replyWith = (score, changes = {}) =>
  post.mockImplementation(async (_, { rubric, answer }) => ({
    data: {
      score: 0,
      criterionScores: rubric.map(({ id }) => ({ criterionId: id, score })),
      worked: [],
      improve: [],
      rewrite: answer,
      remaining: 2,
      month: null,
      ...changes,
    },
  }));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T20:00:00Z'), doNotFake: ['queueMicrotask'] });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  SecureStore.items.clear();
  inZone('America/New_York');
  allowNotifications('undetermined');
  replyWith(7);
  get.mockResolvedValue({ data: { ready: true } });
  Network.useNetworkState.mockReturnValue({ isConnected: true });
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
});

export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

/** Starts the whole app on what the fakes hold, with nothing left in memory. */
export async function launch(initialUrl = '/') {
  queryClient.clear();
  dismissToast();
  // Jest cannot run the bundler's `import()`.
  queryClient.setQueryData(['bank'], bank);
  queryClient.setQueryData(['search'], { createSearch });
  const now = Date.now();
  renderRouter('./app', { initialUrl });
  jest.useFakeTimers({ now, doNotFake: ['queueMicrotask'] });
  await settle();
}

export async function launchOnboarded(initialUrl = '/', track = 'newGrad') {
  const data = {
    track,
    specialty: null,
    disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
    reminderTime: null,
    ratingAsked: false,
  };
  await AsyncStorage.setItem('profile/current', JSON.stringify({ format: 1, data }));
  await launch(initialUrl);
}

export async function returnToApp() {
  for (const state of ['background', 'active']) {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  }
  await settle();
}

export async function submitAnswer() {
  await press('Practice');
  fireEvent.changeText(screen.getByLabelText('Your answer'), ANSWER);
  await press('Submit');
}
