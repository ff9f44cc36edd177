import { expect, it, vi } from 'vitest';

import { selectPhotos } from '@/lib/db/photos';
import { GREY_JPEG } from '@test/support/cameraBridge';
import { settle } from '@test/support/manualClock';
import { killedAfter } from '@test/support/mortal';
import { aPhoto } from '@test/support/photos';
import { testStorage } from '@test/support/storage';

import { pendingPath } from './photoPaths';
import { storePhoto } from './photoStore';
import { reconcilePhotos } from './reconcile';

const [filed, cutShort] = [aPhoto({ id: 'filed' }), aPhoto({ id: 'cut-short' })];

async function afterKill() {
  const storage = await testStorage();
  await storePhoto(storage, filed, GREY_JPEG);
  void storePhoto(killedAfter(storage, 2), cutShort, GREY_JPEG);
  await settle();
  const records = () => selectPhotos(storage.db, 'ORDER BY rowid', []);
  return { ...storage, records, paths: () => [...storage.files.contents.keys()] };
}

it('files a photo that a kill cut short, and looks at no other', async () => {
  const storage = await afterKill();
  const list = vi.spyOn(storage.files, 'list');
  await reconcilePhotos(storage);
  expect(await storage.records()).toEqual([filed, cutShort]);
  expect(storage.paths()).toEqual([filed.filePath, cutShort.filePath]);
  expect(list.mock.calls).toEqual([['profiles/profile/pending-photos']]);
});

it('a pending file that a power cut left empty holds up no other photo', async () => {
  const storage = await testStorage();
  await storage.files.write(pendingPath(filed), new Uint8Array());
  void storePhoto(killedAfter(storage, 2), cutShort, GREY_JPEG);
  await settle();
  await reconcilePhotos(storage);
  expect(await selectPhotos(storage.db, '', [])).toEqual([cutShort]);
  expect([...storage.files.contents.keys()]).toEqual([cutShort.filePath]);
});

it.each([{}, { note: '4.2 bar' }, { verdict: 'flagged' as const }])(
  'a record with the review %o outlives its lost file',
  async (review) => {
    const storage = await testStorage();
    const reviewed = aPhoto(review);
    await storePhoto(storage, reviewed, GREY_JPEG);
    await storage.files.remove(reviewed.filePath);
    await reconcilePhotos(storage);
    expect(await selectPhotos(storage.db, '', [])).toEqual([reviewed]);
  },
);
