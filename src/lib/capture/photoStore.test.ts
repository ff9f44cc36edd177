import { describe, expect, it, vi } from 'vitest';

import { deleteMission } from '@/lib/db/missions';
import { listRunPhotos, selectPhotos } from '@/lib/db/photos';
import { deleteProfileRecords } from '@/lib/db/profiles';
import { aMission, aStep } from '@test/support/builders';
import { GREY_JPEG } from '@test/support/cameraBridge';
import { settle } from '@test/support/manualClock';
import { killedAfter } from '@test/support/mortal';
import { aPhoto, recordRun } from '@test/support/photos';
import { testStorage, saveMission } from '@test/support/storage';

import { deletePhotos, removeDiscardedPhotoFiles, storePhoto } from './photoStore';
import { reconcilePhotos } from './reconcile';

const photo = aPhoto({ id: 'gauge', runId: 'run', missionId: 'mission' });

async function storageWithRun() {
  const storage = await testStorage();
  await recordRun(storage.db, 'run');
  const contents = async () => ({
    records: await selectPhotos(storage.db, '', []),
    paths: [...storage.files.contents.keys()],
  });
  const deleteRun = () => storage.db.write(['runs'], (sql) => sql.run('DELETE FROM runs'));
  return { ...storage, contents, deleteRun };
}

const WHOLE = { records: [photo], paths: [photo.filePath] };
const NOTHING = { records: [], paths: [] };

describe.each([0, 1, 2, 3, 4, 5])('killed after %i writes', (writeCount) => {
  it('a photo whose file was written comes back with its filing', async () => {
    const storage = await storageWithRun();
    void storePhoto(killedAfter(storage, writeCount), photo, GREY_JPEG);
    await settle();
    const wasWritten = storage.files.contents.has(photo.filePath);
    expect(wasWritten).toBe(writeCount >= 2);
    await reconcilePhotos(storage);
    expect(await storage.contents()).toEqual(wasWritten ? WHOLE : NOTHING);
  });

  it('a deleted photo stays deleted, even with its pending file left behind', async () => {
    const storage = await storageWithRun();
    void storePhoto(killedAfter(storage, 3), photo, GREY_JPEG);
    await settle();
    void deletePhotos(killedAfter(storage, writeCount), [photo.id]);
    await settle();
    await reconcilePhotos(storage);
    expect(await storage.contents()).toEqual(writeCount === 0 ? WHOLE : NOTHING);
  });

  it('a start that is itself cut short loses nothing', async () => {
    const storage = await storageWithRun();
    void storePhoto(killedAfter(storage, 2), photo, GREY_JPEG);
    await settle();
    void reconcilePhotos(killedAfter(storage, writeCount));
    await settle();
    await reconcilePhotos(storage);
    expect(await storage.contents()).toEqual(WHOLE);
  });
});

it('a record that cannot be written leaves no file', async () => {
  const storage = await storageWithRun();
  await storage.deleteRun();
  await expect(storePhoto(storage, photo, GREY_JPEG)).rejects.toThrow();
  expect(await storage.contents()).toEqual(NOTHING);
});

it('a start keeps a record without its file, and a file that it does not know', async () => {
  const storage = await storageWithRun();
  await storePhoto(storage, photo, GREY_JPEG);
  const stranger = aPhoto({ id: 'stranger' }).filePath;
  await storage.files.remove(photo.filePath);
  await storage.files.write(stranger, GREY_JPEG);
  await reconcilePhotos(storage);
  expect(await storage.contents()).toEqual({ records: [photo], paths: [stranger] });
});

it('a photo outlives its mission, and goes with its run', async () => {
  const storage = await storageWithRun();
  await saveMission(storage.db, aMission([aStep('capture')]));
  await storePhoto(storage, photo, GREY_JPEG);
  await deleteMission(storage.db, 'mission');
  expect(await listRunPhotos(storage.db, 'run')).toEqual([photo]);
  await storage.deleteRun();
  await removeDiscardedPhotoFiles(storage);
  expect(await storage.contents()).toEqual(NOTHING);
});

it('many photos go in a few removals, with timers running between them', async () => {
  const storage = await storageWithRun();
  for (let count = 0; count < 120; count++) {
    await storePhoto(storage, aPhoto({ id: `gauge-${count}`, runId: 'run' }), GREY_JPEG);
  }
  await storage.deleteRun();
  const remove = vi.spyOn(storage.files, 'remove');
  const removing = removeDiscardedPhotoFiles(storage);
  await settle();
  expect(remove).toHaveBeenCalledTimes(1);
  await storage.clock.advanceThrough(removing);
  expect(remove).toHaveBeenCalledTimes(3);
  expect(await storage.contents()).toEqual(NOTHING);
});

it('nothing of a deleted profile’s photos stays in the database', async () => {
  const storage = await storageWithRun();
  await storePhoto(storage, photo, GREY_JPEG);
  await storePhoto(storage, aPhoto({ id: 'gauge-2' }), GREY_JPEG);
  await deleteProfileRecords(storage.db, 'profile');
  expect(Buffer.from(storage.sqlite.export()).includes('gauge')).toBe(false);
});

it.each([
  `run_id = 'run' ORDER BY taken_at, rowid`,
  `profile_id = 'profile' ORDER BY taken_at DESC, rowid DESC`,
  `profile_id = 'profile' AND waypoint_id = 'pump' ORDER BY taken_at DESC, rowid DESC`,
  `profile_id = 'profile' AND thumbnail_path IS NULL ORDER BY taken_at DESC, rowid DESC`,
])('an index serves %s', async (clauses) => {
  const { db } = await testStorage();
  const plan = await db.all(`EXPLAIN QUERY PLAN SELECT * FROM photos WHERE ${clauses}`);
  expect(plan).toMatchObject([{ detail: expect.stringMatching(/^SEARCH photos USING INDEX/) }]);
});
