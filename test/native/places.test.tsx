import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { movePlaces, PLACE_KINDS } from '@/lib/db/places';
import { currentSession } from '@/store/session';

import { find, openDemo, pass, press, until } from './support/app';

const pins = () => screen.queryAllByTestId('map-pin', { includeHiddenElements: true });

test('places from another map lose their pins, and are confirmed, and taken back', async () => {
  await openDemo();
  await act(() => router.navigate('/missions'));
  await fireEvent.press(await until(() => screen.getByText('Gauge round')));
  await until(() => expect(pins()).not.toEqual([]));
  await pass(2000);
  const { profile, storage } = currentSession()!;
  await act(() =>
    storage.db.write(PLACE_KINDS, (sql) =>
      movePlaces(sql, profile.id, (pose) => ({ ...pose, mapId: 'another' })),
    ),
  );
  await until(() => screen.getAllByText('from another map'));
  expect(pins()).toEqual([]);

  await act(() => router.navigate('/bookmarks'));
  await press('places-review');
  await until(() => screen.getByText('Old places (their map is not saved)'));
  await press('places-confirm');
  await until(() => screen.getByText(/places confirmed$/));
  await press('undo');
  await find('places-advice');
});
