/* SQLite needs room even to delete, and deleting is how the user makes room. */
import { expect, test } from 'vitest';

import { deletePhotos, deleteRuns, storePhoto } from '@/lib/capture/photoStore';
import { listMaps } from '@/lib/db/maps';
import { selectPhotos } from '@/lib/db/photos';
import { listProfiles } from '@/lib/db/profiles';
import type { Storage } from '@/lib/db/storage';
import { deleteProfile } from '@/lib/session/deleteProfile';
import { deleteSavedMap, saveMap } from '@/lib/session/savedMaps';
import { GREY_JPEG } from '@test/support/cameraBridge';
import { aGrid } from '@test/support/grids';
import { aPhoto, recordRun } from '@test/support/photos';
import { testStorage } from '@test/support/storage';

const inRun = aPhoto({ id: 'in-run', runId: 'run' });
const stillRunning = aPhoto({ id: 'still-running', runId: 'unfinished' });

/** No write commits until a file has gone. */
async function failingStorage(words: string) {
  const storage = await testStorage();
  const { db, files } = storage;
  for (const id of ['run', 'unfinished']) await recordRun(db, id);
  await db.write(['runs'], (sql) => sql.run(`UPDATE runs SET ended_at = 1 WHERE id = 'run'`));
  for (const photo of [inRun, stillRunning]) await storePhoto(storage, photo, GREY_JPEG);
  const map = await storage.clock.advanceThrough(
    saveMap(
      storage,
      'profile',
      'Lab',
      aGrid(2, 2, () => 0),
    ),
  );
  const write: Storage['db']['write'] = (changes, work) =>
    files.contents.size < 3 ? db.write(changes, work) : Promise.reject(new Error(words));
  const contents = async () => [
    await selectPhotos(db, '', []),
    await files.list('profiles/profile/photos'),
  ];
  return { ...storage, db: { ...db, write }, contents, map };
}

test.each([
  ['a photo', (storage: Storage) => deletePhotos(storage, [inRun.id])],
  ['an ended run', (storage: Storage) => deleteRuns(storage, ['run', 'unfinished'])],
])('%s can be deleted from a full disk', async (_, remove) => {
  const storage = await failingStorage('database or disk is full');
  await remove(storage);
  expect(await storage.contents()).toEqual([[stillRunning], ['still-running.jpg']]);
});

test('a map can be deleted from a full disk', async () => {
  const storage = await failingStorage('The quota has been exceeded');
  await deleteSavedMap(storage, storage.map);
  expect(await listMaps(storage.db, 'profile')).toEqual([]);
});

test('a robot can be deleted from a full disk', async () => {
  const storage = await failingStorage('No space left on device');
  await deleteProfile(storage, 'profile');
  expect([await listProfiles(storage.db), storage.files.contents.size]).toEqual([[], 0]);
});

test('a deletion that fails for another reason removes nothing', async () => {
  const storage = await failingStorage('database is locked');
  const before = await storage.contents();
  await expect(deletePhotos(storage, [inRun.id])).rejects.toThrow('locked');
  expect(await storage.contents()).toEqual(before);
});
