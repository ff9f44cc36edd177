import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findPhoto, listRunPhotos, putPhoto } from '@/lib/db/photos';
import { listRuns } from '@/lib/db/runs';
import { sessionStore } from '@/store/session';
import { storage } from '@/store/stored';
import { aPose } from '@test/support/builders';

import { find, openDemo, press, until } from './support/app';

test('Review takes a reading on its own keypad, and Compare says what differs', async () => {
  await openDemo();
  const { db } = storage();
  const [run] = await listRuns(db, { profileId: sessionStore.getState().session!.profile.id }, 1);
  const [pump] = await listRunPhotos(db, run!.id);

  await act(() => router.push(`/run?id=${run!.id}`));
  await press('review-start');
  expect(await find('field-reading')).toHaveProp('inputMode', 'none');
  for (const key of ['sign', '1', '8']) await press(`key-${key}`);
  expect(await find('reading-hint')).toHaveTextContent('Below its limit of 3 bar');
  await press('review-flagged');
  expect(await find('review-position')).toHaveTextContent('2 of 3');
  const review = { reading: -18, readingScale: { unit: 'bar' }, verdict: 'flagged' };
  expect(await findPhoto(db, pump!.id)).toMatchObject(review);
  await press('review-ok');
  await press('review-save');
  expect(await find('review-tally')).toHaveTextContent('3 reviewed, 2 flagged');

  const waypoint = { ...pump!.waypoint!, taughtPose: aPose(0, 0) };
  const odd = { ...pump!, id: 'odd', lap: 2, topic: '/rear', waypoint, takenAt: pump!.takenAt + 1 };
  await act(() => db.write(['photos'], (sql) => putPhoto(sql, odd)));
  await act(() => router.push('/photo?id=odd'));
  expect(await find('photo-picture-pane')).toHaveTextContent(/From another spot/);
  await press('photo-compare');
  await press('compare-previous');
  await until(() => screen.getByTestId('photo-other-pane'));
  expect(await find('photo-picture-pane')).toHaveTextContent(/Lap 2.*Camera \/rear.*another spot/);
  expect(await find('photo-other-pane')).toHaveTextContent(/Lap 1.*Flagged.*-18 bar/);
  expect(await find('photo-other-pane')).not.toHaveTextContent(/another spot/);
});
