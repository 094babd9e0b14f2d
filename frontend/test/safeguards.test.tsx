import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { ANSWER, launchOnboarded, post, press, refusal, returnToApp, settle, submitAnswer } from './launch';

const field = () => screen.getByLabelText('Your answer');

async function type(text) {
  fireEvent.changeText(field(), text);
  await settle(500);
}

test("Home keeps the streak and leads to yesterday's question until that closes", async () => {
  for (const [date, completed] of [
    ['2027-01-05', true],
    ['2027-01-06', false],
  ]) {
    const data = { date, questionId: 'teamwork', completed, streak: Number(completed) };
    await AsyncStorage.setItem(`day/${date}`, JSON.stringify({ format: 1, data }));
  }
  jest.setSystemTime(new Date('2027-01-07T00:20:00-05:00'));
  await launchOnboarded();
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  await press(/Still open from yesterday/);
  expect(screen.getByText("Yesterday's question still counts")).toBeOnTheScreen();

  await press('Back');
  jest.setSystemTime(new Date('2027-01-07T01:00:00-05:00'));
  await returnToApp();
  expect(screen.queryByText(/streak|yesterday/)).toBeNull();
});

test.each([
  ['student', ['Sharper', 'Makeover']],
  ['newGrad', []],
])('on the %s track, the tabs that mention scope are %j', async (track, expected) => {
  await launchOnboarded('/', track);
  await press(/Today's question/);
  const cautioned = [];
  for (const tab of ['Model', 'Sharper', 'Avoid', 'Role version', 'Makeover']) {
    await press(new RegExp(tab), 'tab');
    if (screen.queryByText('As a student, keep to your own scope.')) cautioned.push(tab);
  }
  expect(cautioned).toEqual(expected);
});

describe('an editor left under another on the same draft', () => {
  const LONGER = `${ANSWER} She went home two days later.`;

  beforeEach(async () => {
    await launchOnboarded('/answer/teamwork/draft');
    await type(ANSWER);
    for (const label of ['Keep', 'Kept', /I stayed with/, /I stayed with/]) await press(label);
    await type(LONGER);
  });

  test('comes back with the newer text', async () => {
    for (let step = 0; step < 3; step += 1) await press('Back');
    expect(field().props.defaultValue).toBe(LONGER);
  });

  test('gives way to the feedback once the draft is sent', async () => {
    await press('Submit');
    for (let step = 0; step < 3; step += 1) await press('Back');
    expect(screen.getByTestId('first-fix')).toBeOnTheScreen();
  });
});

test.each([
  ['the server', refusal(402, { code: 'quota_spent' }), '0'],
  ['a proxy', { isAxiosError: true, response: { status: 402, data: 'Payment required' } }, '3'],
])('after a 402 from %s, the count of reviews is true', async (_, error, left) => {
  post.mockRejectedValue(error);
  await launchOnboarded();
  await press(/Today's question/);
  await submitAnswer();
  for (const label of ['Close', 'Back', 'Back']) await press(label);
  expect(screen.getByTestId('reviews-value')).toHaveTextContent(left);
});
