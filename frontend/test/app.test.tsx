import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Network from 'expo-network';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import * as StoreReview from 'expo-store-review';
import { DeviceEventEmitter, Dimensions, Linking, Platform } from 'react-native';
import {
  allowNotifications,
  ANSWER,
  inZone,
  launch,
  launchOnboarded,
  post,
  press,
  replyWith,
  returnToApp,
  secret,
  settle,
  submitAnswer,
} from './launch';

jest.mock('expo-constants', () => ({
  expoConfig: {
    scheme: 'app',
    version: '1.0.0',
    extra: { reportEmail: 'reports@example.com', modelProvider: 'Example AI' },
  },
}));

test('a newcomer reaches feedback, with the install id and the count in the secure store', async () => {
  await launch('/library');
  await press('Get started');
  expect(screen.getByText(/third party.*Example AI/)).toBeOnTheScreen();
  await press('I understand and agree');
  await press(/Student/, 'radio');
  await press('ICU', 'radio');
  await press(/Today's question/);
  await submitAnswer();

  expect(screen.getByLabelText('Score 70 out of 100, Solid')).toBeOnTheScreen();
  expect(post.mock.calls[0][1]).toMatchObject({
    installId: secret('install-id'),
    receipt: null,
    answer: ANSWER,
  });
  expect(secret('entitlement').introReviewsUsed).toBe(1);
  expect((await AsyncStorage.getAllKeys()).map((key) => key.split('/')[0]).sort()).toEqual([
    'attempt',
    'day',
    'profile',
  ]);
});

test('Submit asks the network again when its listener is stuck at offline', async () => {
  Network.useNetworkState.mockReturnValue({ isConnected: false });
  await launchOnboarded('/question/teamwork');
  await submitAnswer();
  expect(post).toHaveBeenCalledTimes(1);
});

test('a timeout that the phone reports as a network error is still a timeout', async () => {
  post.mockImplementation(
    (_, __, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Network Error'))),
      ),
  );
  await launchOnboarded('/question/teamwork');
  await submitAnswer();
  await settle(30_000);
  expect(screen.getByText('The coach took too long')).toBeOnTheScreen();
  expect(SecureStore.items.has('entitlement')).toBe(false);
});

test('with the keyboard up, the editor keeps the prompt, the text and Submit', async () => {
  await launchOnboarded('/answer/difficult-patient/draft');
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }),
  );
  expect(screen.getByText(/difficult patient/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
  expect(screen.queryByText('Insert story')).toBeNull();
});

test('a change of text size keeps what was typed', async () => {
  await launchOnboarded('/answer/difficult-patient/draft');
  fireEvent.changeText(screen.getByLabelText('Your answer'), ANSWER);
  await settle();
  const window = Dimensions.get('window');
  await act(async () => Dimensions.set({ window: { ...window, fontScale: window.fontScale + 1 } }));
  expect(screen.getByLabelText('Your answer').props.defaultValue).toBe(ANSWER);
});

test('a change of time zone moves the day, and coming back finds the first question again', async () => {
  const prompt = () => screen.getByTestId('daily-prompt').props.children;
  await launchOnboarded();
  const first = prompt();
  inZone('Asia/Tokyo');
  await returnToApp();
  expect(prompt()).not.toBe(first);
  inZone('America/New_York');
  await returnToApp();
  expect(prompt()).toBe(first);
});

test.each([
  [9, 1],
  [7, 0],
])('criterion scores of %i ask for a store rating %i time(s) in all', async (score, times) => {
  replyWith(score);
  await launchOnboarded('/question/teamwork');
  await submitAnswer();
  await settle(5000);
  await press('Back');
  await submitAnswer();
  await settle(5000);
  expect(post).toHaveBeenCalledTimes(2);
  expect(StoreReview.requestReview).toHaveBeenCalledTimes(times);
});

test('a report is sent from inside the app with none of her words, and a mail draft is shown before it opens', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchOnboarded('/question/teamwork');
  await submitAnswer();
  await press('Report this feedback');
  await press('The score is unfair', 'radio');
  post.mockRejectedValueOnce(new Error('Network Error')).mockResolvedValueOnce({ status: 204 });
  await press('Send report');
  expect(screen.getByText(/wasn't sent/)).toBeOnTheScreen();
  await press('Send report');
  expect(screen.getByText('Report sent')).toBeOnTheScreen();
  expect(post).toHaveBeenLastCalledWith('/v1/reports', { questionId: 'teamwork', reason: 'unfair' });

  const shown = screen.getByText(/^What was wrong/).props.children;
  expect(openURL).not.toHaveBeenCalled();
  await press('Open mail draft');
  const mail = new URL(openURL.mock.calls[0][0]);
  expect([mail.pathname, mail.searchParams.get('body')]).toEqual(['reports@example.com', shown]);
});

test('a store build without the billing module never grants Pro', async () => {
  await launchOnboarded('/paywall');
  expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy Pro' })).toBeNull();
  await press('Restore');
  expect(SecureStore.items.has('entitlement')).toBe(false);
});

describe('the daily reminder', () => {
  test('is scheduled under one id, moves, and is cancelled with the data', async () => {
    await launchOnboarded('/settings');
    allowNotifications('granted');
    await press(/Daily reminder/, 'switch');
    await press('15 minutes later');

    expect(screen.getByText(/Every day at 7:15\sPM/)).toBeOnTheScreen();
    const [[first], [second]] = Notifications.scheduleNotificationAsync.mock.calls;
    expect(second).toMatchObject({
      identifier: first.identifier,
      trigger: { type: 'daily', hour: 19, minute: 15 },
    });
    const [channelAt] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelAt < Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]).toBe(
      Platform.OS === 'android',
    );

    await press('Delete all data');
    await press('Delete everything');
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(first.identifier);
  });

  test('says "Enable in system settings" until permission is given there', async () => {
    await launchOnboarded('/settings');
    expect(screen.getByText('Off')).toBeOnTheScreen();
    allowNotifications('denied', Platform.OS === 'android');
    await press(/Daily reminder/, 'switch');
    await returnToApp();
    expect(screen.getByText('Enable in system settings')).toBeOnTheScreen();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    allowNotifications('granted');
    await returnToApp();
    expect(screen.queryByText('Enable in system settings')).toBeNull();
  });
});
