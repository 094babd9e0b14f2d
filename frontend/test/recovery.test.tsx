import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { savedQuestions } from '@/queries/saved';
import { launchOnboarded, post, press, secret, settle, stored, submitAnswer } from './launch';

/** Makes a fake service reject, and returns the way to mend it. */
function breakDown(method) {
  const working = method.getMockImplementation();
  method.mockRejectedValue(new Error('Unavailable'));
  return () => method.mockImplementation(working);
}

test('failed writes of the answer, the count, the streak and the install id are tried again', async () => {
  await launchOnboarded();
  await press(/Today's question/);
  const mends = [AsyncStorage.setItem, SecureStore.setItemAsync].map(breakDown);
  await submitAnswer();
  await settle(120_000);
  mends.forEach((mend) => mend());
  expect(SecureStore.items.size).toBe(0);

  await settle(30_000);
  expect(secret('install-id')).toBe(post.mock.calls[0][1].installId);
  expect(secret('entitlement').introReviewsUsed).toBe(1);
  expect(await stored('day')).toMatchObject([{ completed: true, streak: 1 }]);
  expect(await stored('attempt')).toMatchObject([{ status: 'graded' }]);
  expect(await stored('undelivered')).toEqual([]);
});

test('a write that is tried again after Delete all data brings nothing back', async () => {
  await launchOnboarded();
  await press(/Today's question/);
  const mend = breakDown(AsyncStorage.setItem);
  await submitAnswer();
  for (const label of ['Back', 'Back', 'Settings', 'Delete all data', 'Delete everything'])
    await press(label);
  mend();
  await settle(60_000);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a deletion that fails says so, and shows what is still there', async () => {
  await launchOnboarded('/settings');
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('Unavailable'));
  await press('Delete all data');
  await press('Delete everything');
  expect(screen.getByText(/couldn't all be deleted/)).toBeOnTheScreen();
  expect(screen.getByText(/^New grad/)).toBeOnTheScreen();
});

test('the app opens while the secure store throws, and uses its records once it answers', async () => {
  const installId = '0b0e9c1c-6f0a-4c59-9a57-0d1f6f1c2a11';
  SecureStore.items.set('install-id', JSON.stringify({ format: 1, data: installId }));
  const mend = breakDown(SecureStore.getItemAsync);
  await launchOnboarded('/question/teamwork');
  mend();
  await submitAnswer();
  expect(post.mock.calls[0][1].installId).toBe(installId);
});

test('a screen that throws gives way to a message that leads Home', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = jest.spyOn(savedQuestions, 'useOne').mockImplementation(() => {
    throw new Error('Broken');
  });
  await launchOnboarded('/question/teamwork');
  expect(screen.getByText("That screen couldn't be shown")).toBeOnTheScreen();
  await press('Go to Home');
  expect(screen.getByTestId('daily-card')).toBeOnTheScreen();
  [quiet, fault].forEach((spy) => spy.mockRestore());
});
