import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listBookmarks } from '@/lib/db/bookmarks';
import { putPlaceMaps } from '@/lib/db/places';
import { withPosesOn } from '@/lib/map/placesOnMaps';
import { currentSession } from '@/store/session';
import { hallGrid } from '@test/support/grids';

import { find, openDemo, pass, press, until } from './support/app';

test('places from another map are reviewed, confirmed, and taken back', async () => {
  await openDemo();
  await pass(2000);
  const { profile, storage } = currentSession()!;
  await act(() =>
    storage.db.write(['bookmarks'], async (sql) => {
      const poses = (await listBookmarks(sql, profile.id)).map(({ pose }) => pose);
      await putPlaceMaps(sql, profile.id, withPosesOn(hallGrid(), [], poses));
    }),
  );
  await act(() => router.navigate('/bookmarks'));
  await press('places-review');
  await until(() => screen.getByText('Old places (their map is not saved)'));
  await press('places-confirm');
  await until(() => screen.getByText(/places confirmed$/));
  await press('undo');
  await find('places-advice');
});
