import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { rubricFor } from '@nursing/shared/rubric';
import bank from '@/assets/question-bank.json';
import {
  ANSWER,
  get,
  launch,
  launchOnboarded,
  post,
  press,
  refusal,
  settle,
  stored,
  submitAnswer,
} from './launch';

const LOST = { isAxiosError: true };
const sent = () =>
  post.mock.calls.map(([, body, { headers }]) => ({ ...body, key: headers['Idempotency-Key'] }));
const named = () => sent().map(({ undelivered }) => undelivered);

async function open(href) {
  act(() => router.push(href));
  await settle();
}

async function submit(attemptId) {
  await open(`/answer/teamwork/${attemptId}`);
  fireEvent.changeText(screen.getByLabelText('Your answer'), ANSWER);
  await press('Submit');
}

/** Holds back the next reply, and returns the way to deliver it. */
function holdReply() {
  const grade = post.getMockImplementation();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  post.mockImplementationOnce(async (...request) => ({
    data: { ...(await grade(...request)).data, ...(await held) },
  }));
  return async (changes) => {
    release(changes);
    await settle();
  };
}

describe('a reply that never came', () => {
  test.each([
    ['the connection dropped', () => Promise.reject(LOST)],
    ['a proxy answered', () => Promise.reject({ ...LOST, response: { status: 502, data: '<html>' } })],
    ['it was cut short', () => Promise.resolve({ data: '{"score":7' })],
  ])('because %s is named until a request gets through', async (_, fail) => {
    await launchOnboarded();
    post.mockImplementationOnce(fail).mockRejectedValueOnce(refusal(503, { code: 'busy' }));
    for (const id of ['lost', 'refused', 'third', 'fourth']) await submit(id);
    expect(named()).toEqual([undefined, ['lost'], ['lost'], undefined]);
    expect(screen.getByText('1 free review left')).toBeOnTheScreen();
  });

  test('because the app was closed is named after the next launch', async () => {
    await launchOnboarded();
    holdReply();
    await submit('lost');
    screen.unmount();
    await launch();
    await submit('next');
    expect(named()).toEqual([undefined, ['lost']]);
  });
});

test('a review under way is not named, and replies out of order leave the right count', async () => {
  await launchOnboarded();
  const [first, second] = [holdReply(), holdReply()];
  await submit('first');
  await submit('second');
  await second({ remaining: 1 });
  await first({ remaining: 2 });
  expect(named()).toEqual([undefined, undefined]);
  expect(screen.getByText('1 free review left')).toBeOnTheScreen();
});

test("a reply's points are stored", async () => {
  const points = [{ text: 'Names her own part', verdict: 'partly', evidence: 'I stayed with the patient' }];
  await launchOnboarded();
  const reply = holdReply();
  await submit('graded');
  const criterionScores = sent()[0].rubric.map(({ id }) => ({ criterionId: id, score: 5, points }));
  await reply({ criterionScores });
  expect(await stored('attempt')).toMatchObject([{ status: 'graded', criterionScores }]);
});

test('a review that lands after Delete all data is counted, and brings nothing back', async () => {
  await launchOnboarded();
  const reply = holdReply();
  await press(/Today's question/);
  await submitAnswer();
  await open('/settings');
  for (const label of ['Delete all data', 'Delete everything', 'Get started', 'I understand and agree'])
    await press(label);
  await press(/New grad/, 'radio');
  await press('Not sure yet', 'radio');
  await reply();
  expect(await stored('attempt')).toEqual([]);
  expect(await stored('day')).toMatchObject([{ completed: false }]);
  expect(screen.getByTestId('reviews-value')).toHaveTextContent('2');
});

test("after a change of track, Retry repeats its request and a new one takes that track's rubric", async () => {
  const question = bank.questions.find(({ id }) => id === 'teamwork');
  await launchOnboarded();
  post.mockRejectedValueOnce(LOST);
  await submit('failed');
  await open('/answer/teamwork/draft');
  fireEvent.changeText(screen.getByLabelText('Your answer'), ANSWER);
  await press('Back');
  await open('/settings');
  await press(/^Track/);
  await press(/^Experienced/, 'radio');
  await open('/attempt/failed');
  await press('Retry');
  await open('/attempt/draft');
  await press('Send to AI');
  const [before, after] = ['newGrad', 'experienced'].map((track) => rubricFor(question, track));
  expect(after).not.toEqual(before);
  expect(sent().map(({ rubric }) => rubric)).toEqual([before, before, after]);
});

test.each([
  [undefined, /in a minute/],
  ['daily_cap', /tomorrow/],
])('a busy coach with the reason %s says when to try again', async (reason, advice) => {
  post.mockRejectedValue(refusal(503, { code: 'busy', reason }));
  await launchOnboarded();
  await submit('refused');
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

describe('while the coach is getting ready', () => {
  const preparing = (progress) => refusal(503, { code: 'model_unavailable', reason: 'preparing', progress });

  test('Submit keeps the answer at no cost, and the app follows the progress until it is ready', async () => {
    await launchOnboarded();
    expect(get).not.toHaveBeenCalled();
    get.mockRejectedValue(preparing(undefined));
    post.mockRejectedValueOnce(preparing(undefined));
    await submit('early');
    expect(screen.getByText('The coach is getting ready')).toBeOnTheScreen();
    expect(screen.getByText(/didn't use a review. Your answer is saved/)).toBeOnTheScreen();
    expect(screen.getByText('3 free reviews left')).toBeOnTheScreen();

    get.mockRejectedValueOnce(LOST).mockRejectedValue(preparing(41.5));
    await settle(6500);
    expect(screen.getByText('The coach is getting ready: 41%')).toBeOnTheScreen();

    get.mockResolvedValue({ data: { ready: true } });
    await settle(3000);
    expect(screen.queryByText(/getting ready/)).toBeNull();
    expect(screen.getByText('The coach is ready')).toBeOnTheScreen();
    get.mockClear();
    await settle(60_000);
    await press('Retry');
    expect(get).not.toHaveBeenCalled();
    expect(await stored('attempt')).toMatchObject([{ status: 'graded', text: ANSWER }]);
  });
});
