import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listPlaces, putPlaceMaps } from '@/lib/db/places';
import { withPosesOn } from '@/lib/map/placesOnMaps';
import { currentSession } from '@/store/session';
import { hallGrid } from '@test/support/grids';

import { find, openDemo, pass, press, until } from './support/app';

/** The demo, with its places made on another map than the one shown. */
async function openWithStrays() {
  await openDemo();
  await pass(2000);
  const { profile, storage } = currentSession()!;
  await act(() =>
    storage.db.write(['bookmarks'], async (sql) => {
      const poses = (await listPlaces(sql, profile.id)).map(({ pose }) => pose);
      await putPlaceMaps(sql, profile.id, withPosesOn(hallGrid(), [], poses));
    }),
  );
}

test('the mission editor draws no pin for a waypoint from another map, and says why', async () => {
  await openWithStrays();
  await act(() => router.navigate('/missions'));
  await fireEvent.press(await until(() => screen.getByText('Gauge round')));
  await until(() => screen.getAllByText('from another map'));
  await find('map-tile');
  expect(screen.queryAllByTestId('map-pin')).toEqual([]);
});

test('places from another map are reviewed, confirmed, and taken back', async () => {
  await openWithStrays();
  await act(() => router.navigate('/bookmarks'));
  await press('places-review');
  await until(() => screen.getByText('Old places (their map is not saved)'));
  await press('places-confirm');
  await until(() => screen.getByText(/places confirmed$/));
  await press('undo');
  await find('places-advice');
});
