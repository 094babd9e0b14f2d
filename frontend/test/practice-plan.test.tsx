import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { ANSWER, launch, launchOnboarded, post, press, returnToApp, settle, submitAnswer } from './launch';

const stored = (data) => JSON.stringify({ format: 1, data });
const appGoes = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

it('finds a question by a misspelled topic', async () => {
  await launchOnboarded('/library');
  fireEvent.changeText(screen.getByLabelText('Search questions'), 'salery');
  await settle();
  expect(screen.getAllByTestId(/^question-/).map(({ props }) => props.testID)).toEqual([
    'question-pay-expectations',
  ]);
});

describe('the daily question', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date('2027-01-06T23:30:00-05:00'));
    const day = { date: '2027-01-06', questionId: 'teamwork', completed: false, streak: 0 };
    await AsyncStorage.setItem('day/2027-01-06', stored(day));
    await launchOnboarded('/question/teamwork');
  });

  it('still counts when the phone is unlocked after midnight', async () => {
    jest.setSystemTime(new Date('2027-01-07T00:20:00-05:00'));
    await returnToApp();
    await submitAnswer();
    expect(await screen.findByText("Yesterday's question done · 1-day streak")).toBeOnTheScreen();
  });

  it('waits overnight for a review that failed', async () => {
    post.mockRejectedValue(new Error('Network Error'));
    await submitAnswer();
    await screen.findByRole('button', { name: 'Retry' });
    screen.unmount();
    jest.setSystemTime(new Date('2027-01-07T08:00:00-05:00'));
    await launch('/question/teamwork');
    expect(screen.getByText("Yesterday's question still counts")).toBeOnTheScreen();
  });
});

describe('a mock session', () => {
  beforeEach(async () => {
    const counts = { introReviewsUsed: 0, monthKey: '2027-01', monthlyReviewsUsed: 0 };
    SecureStore.items.set('entitlement', stored({ isPro: true, purchasedAt: null, ...counts }));
    await launchOnboarded('/mock');
  });

  it('stops its timer while the app is away, and goes on from there after a restart', async () => {
    await press(/^Timer/, 'switch');
    await press('Start session');
    await settle(30_000);
    expect(screen.getByText('1:30')).toBeOnTheScreen();
    await appGoes('background');
    await settle(600_000);
    screen.unmount();
    await launch('/mock');
    await appGoes('active');
    await press('Start session');
    await press('Resume session');
    await settle(10_000);
    expect(screen.getByText('1:20')).toBeOnTheScreen();
  });

  it('ends on rows that open to the answer and its ticks', async () => {
    await press('Start session');
    fireEvent.changeText(await screen.findByLabelText('Your answer'), ANSWER);
    for (const label of ['Next', 'Skip', 'Skip', 'Skip', 'Skip and finish']) await press(label);
    expect(screen.queryByText(ANSWER)).toBeNull();
    await press(/^1\. /);
    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
    for (const tick of screen.getAllByRole('checkbox')) {
      fireEvent.press(tick);
      await settle();
    }
    expect(screen.getByLabelText('Your average: 100')).toBeOnTheScreen();
  });
});
