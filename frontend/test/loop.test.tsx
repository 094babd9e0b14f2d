import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Share, StyleSheet, TextInput } from 'react-native';
import { asksFor } from '@nursing/shared/rubric';
import bank from '@/assets/question-bank.json';
import { ANSWER, launch, launchOnboarded, post, press, replyWith, settle, stored } from './launch';

const QUESTION = bank.questions.find(({ id }) => id === 'difficult-patient');
const STEPS = asksFor(QUESTION, 'newGrad');
const EDITOR = '/answer/difficult-patient/draft';

const keyboard = (event) =>
  act(async () =>
    DeviceEventEmitter.emit(`keyboardDid${event}`, { endCoordinates: { screenY: 400, height: 300 } }),
  );
const field = () => screen.getByLabelText('Your answer');

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

beforeEach(() => keyboard('Hide'));

test('with the keyboard up, a blank page becomes an answer that is kept, rehearsed after a restart and shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const finished = `${ANSWER} In the end, she recovered.`;
  replyWith(7, { rewrite: `${ANSWER} In the end, [what happened].\n[Add what you learned]` });
  await launchOnboarded('/question/difficult-patient');
  await press('Practice');
  await press('Help me start');
  await keyboard('Show');
  expect(screen.getByText(STEPS[0].asks[0])).toBeOnTheScreen();
  for (let step = 1; step < STEPS.length; step += 1) await press('Skip');
  await type('Your words', ANSWER);
  await press('Put it together');
  await press('Submit');

  await press('See stronger version');
  await press('Save rewrite as new attempt');
  await type('What happened', 'She recovered.\uFFFC');
  await press('Next');
  await press('Leave this out');
  await press('Keep as my answer');
  expect(await stored('kept')).toMatchObject([{ text: finished, rehearsedAt: null }]);

  screen.unmount();
  await launch();
  await press(/My answers/);
  await press('Rehearse all');
  await press('Show my answer');
  expect(screen.getByText(finished)).toBeOnTheScreen();
  await press('Got it');
  expect(screen.getByText(/Rehearsed January 6/)).toBeOnTheScreen();
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: `Q: ${QUESTION.prompt}\n\n${finished}` });
  expect(post).toHaveBeenCalledTimes(1);
});

test('one cue at a time stays above the keyboard', async () => {
  const [first, second] = STEPS.flatMap(({ asks }) => asks);
  await launchOnboarded(EDITOR);
  await keyboard('Show');
  expect(screen.queryByTestId('rubric')).toBeNull();
  expect(screen.getByTestId('cue')).toHaveTextContent(first, { exact: false });
  fireEvent.press(screen.getByTestId('cue'));
  expect(screen.getByTestId('cue')).toHaveTextContent(second, { exact: false });
});

test('the field has a height of its own, so that a long answer scrolls inside it', async () => {
  await launchOnboarded(EDITOR);
  await keyboard('Show');
  let box = field().parent;
  while (box.type !== 'View') box = box.parent;
  expect(StyleSheet.flatten(box.props.style)).toMatchObject({ flexGrow: 1, height: expect.any(Number) });
});

test('the privacy message selects the words', async () => {
  const setSelection = (TextInput.prototype.setSelection = jest.fn());
  await launchOnboarded(EDITOR);
  await type('Your answer', `In room 12 she fell. ${ANSWER}`);
  await press('Submit');
  await press(/Remove identifying details/);
  expect(setSelection).toHaveBeenCalledWith(3, 10);
});
