import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { decodeRecord } from '@/storage/format';
import { KINDS } from '@/storage/kinds';
import fixture from './device-format-1.json';
import { launch, press } from './launch';

const LATER_KINDS = ['kept', 'undelivered'];

describe('the records of format 1', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet(
      Object.entries(fixture.storage).map(([key, record]) => [key, JSON.stringify(record)]),
    );
    for (const [key, record] of Object.entries(fixture.secure))
      SecureStore.items.set(key, JSON.stringify(record));
  });

  test.each(Object.values(KINDS).filter(({ kind }) => !LATER_KINDS.includes(kind)))(
    'open whole: $kind',
    async (store) => {
      const expected = Object.entries({ ...fixture.storage, ...fixture.secure }).filter(
        ([key]) => key.split('/')[0] === store.kind,
      );
      const { records, unreadable } = await store.readAll();
      expect(expected.length).toBeGreaterThan(0);
      expect(unreadable).toBe(0);
      expect(Object.values(records)).toMatchObject(expected.map(([, { data }]) => data));
    },
  );

  test('show in the app', async () => {
    await launch();
    expect(screen.getByText('Residency applicant · ICU')).toBeOnTheScreen();
    expect(screen.getByTestId('reviews-value')).toHaveTextContent('49');
    await press('Saved');
    await press('Flagged answers', 'tab');
    await press(/70 · Solid/);
    expect(screen.getByText('What worked')).toBeOnTheScreen();
  });
});

describe('a stored record', () => {
  const isValid = (value) => typeof value?.name === 'string';
  const format = {
    version: 3,
    migrations: { 1: (_, data) => ({ title: data }), 2: (kind, { title }) => ({ name: `${kind} ${title}` }) },
  };

  test('goes through each migration in turn', () => {
    expect(decodeRecord('story', '{"format":1,"data":"one"}', isValid, format)).toEqual({
      name: 'story one',
    });
  });

  test.each([
    '{"format":4,"data":{"name":"later"}}',
    '{"format":3,"data":{}}',
    '{"format":3,"da',
    'null',
    '{}',
  ])('is unreadable as %s', (stored) => {
    expect(decodeRecord('story', stored, isValid, format)).toBeNull();
  });
});
