import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, ScrollView, TextInput } from 'react-native';
import { allowNotifications, launch, launchOnboarded, press, settle, stored } from './launch';

const isIos = Platform.OS === 'ios';
let timestamp = 0;

async function touch(name, { after = 1000, pageY = 700 } = {}) {
  timestamp += after;
  const control = screen.getByRole('button', { name });
  const event = { nativeEvent: { pageX: 200, pageY, timestamp } };
  fireEvent(control, 'pressIn', event);
  fireEvent.press(control, event);
  await settle();
}

describe('a second touch', () => {
  test.each([
    ['60 ms later', { after: 60 }, '/agree'],
    ['380 ms later and a little off', { after: 380, pageY: 720 }, '/agree'],
    ['half a second later', { after: 500 }, '/track'],
    ['at once but elsewhere', { after: 60, pageY: 744 }, '/track'],
  ])('%s', async (_, second, pathname) => {
    await launch();
    await touch('Get started');
    await touch('I understand and agree', second);
    expect(screen).toHavePathname(pathname);
  });

  test('is ignored however long the first took to handle', async () => {
    await launchOnboarded('/question/teamwork');
    await touch('Save');
    await settle(2000);
    await touch('Saved', { after: 150 });
    expect(await stored('saved')).toHaveLength(1);
  });

  test('counts on a stepper', async () => {
    await launchOnboarded('/settings');
    allowNotifications('granted');
    await press(/Daily reminder/, 'switch');
    await touch('An hour later');
    await touch('An hour later', { after: 150 });
    expect(await stored('profile')).toMatchObject([{ reminderTime: '21:00' }]);
  });
});

test.each([
  ['/answer/teamwork/draft', 'Your answer', 'Too short', 'Submit', 'Write at least 5 words.'],
  ['/story/new', 'Task', 'To keep her safe', 'Save story', 'Give the story a title.'],
])(
  'an error on %s is spoken: iOS is told, and Android has a live region',
  async (url, field, text, button, error) => {
    await launchOnboarded(url);
    fireEvent.changeText(screen.getByLabelText(field), text);
    await press(button);
    expect(screen.UNSAFE_getAllByProps({ 'aria-live': 'polite' }).at(-1)).toHaveTextContent(error, {
      exact: false,
    });
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
      isIos ? [[error, { queue: true }]] : [],
    );
  },
);

test('iOS, which does not do it itself, scrolls a field out from under the keyboard', async () => {
  const box = (top, height) => ({ measureInWindow: (give) => give(0, top, 390, height) });
  await launchOnboarded('/story/new');
  const scroll = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const focus = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(box(600, 124));
  scroll.instance.getNativeScrollRef.mockReturnValue(box(100, 324));
  fireEvent.scroll(scroll, { nativeEvent: { contentOffset: { y: 50 } } });
  fireEvent(scroll, 'layout', {});
  focus.mockRestore();
  expect(scroll.instance.scrollTo.mock.calls).toEqual(isIos ? [[{ y: 50 + 300 + 8 }]] : []);
});
