import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { router } from 'expo-router';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import { storePhoto } from '@/lib/capture/photoStore';
import { findPhoto } from '@/lib/db/photos';
import { sessionStore } from '@/store/session';
import { storage } from '@/store/stored';
import { aMission, aStep } from '@test/support/builders';
import { aPhoto } from '@test/support/photos';

import { find, openDemo, pass, press, shareBy, type, until } from './support/app';

const permit = (granted: boolean) =>
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);

test('photos leave by the share sheet, and reach the phone’s photos only with permission', async () => {
  await openDemo();
  const { profile, runner } = sessionStore.getState().session!;
  for (const id of ['first', 'second']) {
    const photo = aPhoto({ id, profileId: profile.id, takenAt: Date.now() });
    await storePhoto(storage(), photo, strToU8(`picture ${id}`));
  }
  await act(() => router.push('/gallery'));

  await press('gallery-select');
  await press('select-all');
  const several = await shareBy('photos-share');
  expect(several.mimeType).toBe('application/zip');
  expect(Object.values(unzipSync(several.bytes)).map((bytes) => strFromU8(bytes))).toEqual([
    'picture first',
    'picture second',
    expect.stringContaining('Manual capture'),
  ]);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  permit(false);
  await press('photos-save');
  await until(() => screen.getByText(/Everything stays here in the app/));
  await press('dialog-confirm');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).not.toHaveBeenCalled();
  expect(screen.getAllByTestId('album-row')[0]).toHaveTextContent(/2 photos/);

  permit(true);
  jest.mocked(Asset.create).mockResolvedValue({} as never);
  await press('photos-save');
  expect(await find('toast')).toHaveTextContent('Saved 2 photos to your photos');
  const saved = jest.mocked(Asset.create).mock.calls.map(([uri]) => new File(uri).text());
  expect(await Promise.all(saved)).toEqual(['picture first', 'picture second']);

  jest.mocked(Asset.create).mockRejectedValueOnce(new Error('No room'));
  await press('photos-save');
  expect(await find('toast')).toHaveTextContent(/0 of 2 saved\. No room/);

  await act(() => router.push('/photo?id=first'));
  await press('photo-review');
  await press('review-note');
  await type('note', '4.2 bar');
  await press('dialog-confirm');
  await press('review-flagged');
  const one = await shareBy('photos-share');
  expect([one.mimeType, strFromU8(one.bytes)]).toEqual(['image/jpeg', 'picture first']);
  await press('photo-previous');
  expect(await find('photo-position')).toHaveTextContent('1 of 2');
  const review = { note: '4.2 bar', verdict: 'flagged' };
  expect(await findPhoto(storage().db, 'first')).toMatchObject(review);

  const mission = aMission([aStep('capture')], { name: 'Pompe n°3 / 泵 #1' });
  await act(() => void runner.start({ missionId: null, mission, scope: { kind: 'whole' } }));
  await until(() => expect(runner.run.getState()?.state.status).toBe('succeeded'), 30_000);
  await act(() => router.push(`/gallery?runId=${runner.run.getState()!.plan.id}`));
  await pass(500);
  const report = await shareBy('export-report');
  expect(decodeURIComponent(report.uri)).toMatch(/\/Pompe n°3 _ 泵 #1 [\d .-]+\.html$/);
  expect(strFromU8(report.bytes)).toMatch(/泵 #1<\/h1>[^]*base64,iVBOR[^]*<\/html>/);
  const archive = await shareBy('export-archive');
  expect(Object.keys(unzipSync(archive.bytes))).toEqual([
    expect.stringMatching(/^Capture .*\.png$/),
    'photos.csv',
  ]);
});
