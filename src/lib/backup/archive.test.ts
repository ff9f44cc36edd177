import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';

import { aBookmark, aMission, aPose, aProfile, aStep } from '@test/support/builders';
import { bytesOf, picked } from '@test/support/exports';
import { killedAfter, type TestStorage } from '@test/support/mortal';
import { aPhoto, recordRun } from '@test/support/photos';
import { sized } from '@test/support/sizes';
import { saveMission, testStorage } from '@test/support/storage';

import { CARRIED_TABLES } from './archiveFormat';
import { importFile, type ImportOptions } from './importFile';
import { undoUnfinishedImport } from './incomingFiles';
import { archiveFile } from './writeArchive';
import type { FileStore } from '../base/files';
import { storePhoto } from '../capture/photoStore';
import { listBookmarks, saveBookmark } from '../db/bookmarks';
import { listMissions } from '../db/missions';
import { findPhoto, savePhotoReview } from '../db/photos';
import { listProfiles, saveProfile } from '../db/profiles';
import { listCountingPhotos } from '../db/readings';
import type { Storage } from '../db/storage';
import { NO_REVIEW } from '../model/photo';

const DOCK = aBookmark();
const PATROL = aMission([aStep('waypoint', { bookmarkId: DOCK.id, pose: DOCK.pose })]);
const EVERYTHING = { profileId: 'profile', extent: 'everything' } as const;

async function filled() {
  const storage = await testStorage();
  await saveBookmark(storage.db, DOCK);
  await saveMission(storage.db, PATROL);
  await recordRun(storage.db, 'run');
  storage.sqlite.run("UPDATE runs SET ended_at = 5, status = 'succeeded'");
  for (const id of ['a', 'b'])
    await storePhoto(storage, aPhoto({ id, runId: 'run' }), strToU8(`photo ${id}`));
  return storage;
}

async function freshInstall() {
  const storage = await testStorage();
  storage.sqlite.run('DELETE FROM profiles');
  return storage;
}

const backUp = (storage: Storage) => bytesOf(archiveFile(storage, 'backup', EVERYTHING));

const restore = (storage: Storage, zip: Uint8Array, options?: ImportOptions) =>
  importFile(storage, picked(zip), options);

function allIn({ sqlite, files }: TestStorage) {
  const tables = [...CARRIED_TABLES, 'incoming_files']
    .filter((table) => table !== 'record_versions')
    .map((table) => sqlite.exec(`SELECT * FROM ${table}`));
  return {
    tables,
    files: [...files.contents].map(([path, bytes]) => [path, strFromU8(bytes)]).sort(),
  };
}

const edited = (from: string, to: string) => (zip: Uint8Array) =>
  zipSync(
    Object.fromEntries(
      Object.entries(unzipSync(zip)).map(([path, bytes]) => [
        path,
        strToU8(strFromU8(bytes).replace(from, to)),
      ]),
    ),
  );

test('every table goes into a backup, or is known to belong to its device', async () => {
  const { db } = await testStorage();
  const tables = await db.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const local = [
    'deleted_profiles',
    'discarded_photos',
    'incoming_files',
    'mission_drafts',
    'run_checkpoints',
    'run_findings',
    'copied_photos',
    'last_change',
  ];
  expect(tables.map(({ name }) => name).sort()).toEqual([...CARRIED_TABLES, ...local].sort());
});

test('a number and a damaged record travel as they are, and a second import changes nothing', async () => {
  const [old, fresh] = [await filled(), await freshInstall()];
  old.sqlite.run(
    "UPDATE photos SET reading = 0.1 + 0.2; UPDATE photos SET place = '{' WHERE id = 'b'",
  );
  const zip = await backUp(old);
  await restore(fresh, zip);
  expect(allIn(fresh)).toEqual(allIn(old));
  expect(await findPhoto(fresh.db, 'b')).toBe(null);

  const { added, changed, newFileCount } = await restore(fresh, zip);
  expect([added, changed, newFileCount]).toEqual([{}, {}, 0]);
  expect(allIn(fresh)).toEqual(allIn(old));
});

test('an older backup mends lost files, and brings back or undoes only what is asked for', async () => {
  const storage = await filled();
  const { db, sqlite, files } = storage;
  const zip = await backUp(storage);
  await saveProfile(db, aProfile({ port: 1 }));
  await saveBookmark(db, { ...DOCK, pose: aPose(7, 7) });
  await savePhotoReview(db, 'a', { ...NO_REVIEW, reading: 4.2 });
  sqlite.run("DELETE FROM missions; DELETE FROM photos WHERE id = 'b'");
  await files.remove(aPhoto({ id: 'a' }).filePath);
  const state = async () => ({
    port: (await listProfiles(db))[0]?.port,
    poses: [
      (await listBookmarks(db, 'profile'))[0],
      (await listMissions(db, 'profile'))[0]?.steps[0],
    ],
    reading: (await findPhoto(db, 'a'))?.reading,
  });

  expect(await restore(storage, zip)).toMatchObject({
    deletedHere: { missions: 1, photos: 1 },
    newerHere: { profiles: 1, bookmarks: 1 },
    newFileCount: 1,
    conflictCount: 0,
  });
  expect([await listMissions(db, 'profile'), await findPhoto(db, 'b')]).toEqual([[], null]);

  expect((await restore(storage, zip, { restores: ['deletedHere'] })).added).toEqual({
    missions: 1,
    photos: 1,
  });
  expect(await state()).toMatchObject({
    port: 1,
    poses: [{ pose: aPose(7, 7) }, { pose: aPose(7, 7) }],
    reading: 4.2,
  });
  expect(files.contents.size).toBe(2);
  expect(await db.all('SELECT * FROM discarded_photos')).toEqual([]);

  await restore(storage, zip, { restores: ['deletedHere', 'newerHere'] });
  expect(await state()).toMatchObject({
    port: aProfile().port,
    poses: [{ pose: DOCK.pose }, { pose: DOCK.pose }],
    reading: 4.2,
  });
});

test('a name that is in use here is numbered, once', async () => {
  const zip = await backUp(await filled());
  const storage = await freshInstall();
  await saveProfile(storage.db, aProfile({ id: 'other' }));
  await restore(storage, zip);
  expect((await restore(storage, zip)).changed).toEqual({});
  expect((await listProfiles(storage.db)).map(({ name }) => name)).toEqual([
    'Lab bot',
    'Lab bot 2',
  ]);
});

test('a numbered name is not one that the backup brings too', async () => {
  const storage = await filled();
  await saveBookmark(storage.db, aBookmark({ id: 'second', label: `${DOCK.label} 2` }));
  const zip = await backUp(storage);
  storage.sqlite.run('DELETE FROM bookmarks');
  await saveBookmark(storage.db, { ...DOCK, id: 'mine' });
  await restore(storage, zip, { restores: ['deletedHere'] });
  expect((await restore(storage, zip)).changed).toEqual({});
  const labels = (await listBookmarks(storage.db, 'profile')).map(({ label }) => label);
  expect(new Set(labels).size).toBe(3);
});

test('a deleted photo that comes back does not take the place of its retake', async () => {
  const storage = await filled();
  storage.sqlite.run(
    "UPDATE photos SET kind = 'step', lap = 1, step_id = 'gauge', taken_at = iif(id = 'a', 1, 2)",
  );
  const zip = await backUp(storage);
  storage.sqlite.run("DELETE FROM photos WHERE id = 'a'");
  expect((await restore(storage, zip, { restores: ['deletedHere'] })).added).toEqual({ photos: 1 });
  expect((await listCountingPhotos(storage.db, 'run')).map(({ id }) => id)).toEqual(['b']);
});

test('many small files come in with a few reads and writes', async () => {
  const [old, fresh] = [await filled(), await freshInstall()];
  for (let index = 0; index < 300; index++)
    await storePhoto(old, aPhoto({ id: `p${index}` }), new Uint8Array(10_000).fill(index % 100));
  const file = picked(await backUp(old));
  const read = vi.spyOn(file, 'read');
  const writeAll = vi.fn<NonNullable<FileStore['writeAll']>>(async (all) => {
    for (const [path, bytes] of all) await fresh.files.write(path, bytes);
  });
  Object.assign(fresh.files, { writeAll });
  await importFile(fresh, file);
  expect(allIn(fresh)).toEqual(allIn(old));
  expect(writeAll).toHaveBeenCalledTimes(2);
  expect(read.mock.calls.length).toBeLessThan(40);
});

test('a photo whose file is gone is named on both sides, and holds nothing up', async () => {
  const [old, fresh] = [await filled(), await freshInstall()];
  await old.files.remove(aPhoto({ id: 'a' }).filePath);
  const told: string[] = [];
  old.sqlite.run("UPDATE photos SET step_label = 'Dial ' || id");
  const file = archiveFile(old, 'backup', EVERYTHING, (titles) => told.push(...titles));
  const { missing } = await restore(fresh, await bytesOf(file));
  expect(told).toEqual([expect.stringContaining('Dial a, ')]);
  expect(missing).toEqual(told);
  expect(allIn(fresh)).toEqual(allIn(old));
});

test('one that a computer has unpacked and packed again is taken', async () => {
  const [old, fresh] = [await filled(), await freshInstall()];
  const inside = { ...unzipSync(await backUp(old)), 'files/.DS_Store': strToU8('x') };
  await restore(
    fresh,
    zipSync({ '__MACOSX/Lab bot/._backup.json': strToU8('x'), 'Lab bot': inside }),
  );
  expect(allIn(fresh)).toEqual(allIn(old));
});

test('Cancel or a kill at any point leaves all as it was', async () => {
  const zip = await backUp(await filled());
  const storage = await freshInstall();
  const before = allIn(storage);
  let stepCount = 0;
  await restore(await freshInstall(), zip, { onProgress: async () => void stepCount++ });
  while (stepCount-- > 0) {
    let left = stepCount;
    const onProgress = () => (left-- > 0 ? Promise.resolve() : Promise.reject(new Error('Cancel')));
    await expect(restore(storage, zip, { onProgress })).rejects.toThrow('Cancel');
    expect(allIn(storage)).toEqual(before);
  }
  for (let writeCount = 0; writeCount < 4; writeCount++) {
    const dying = killedAfter(storage, writeCount);
    void restore(dying, zip);
    await storage.clock.advanceUntil(() => dying.life.isDead);
    await undoUnfinishedImport(storage);
    expect(allIn(storage)).toEqual(before);
  }
});

const withFiles = (more: Record<string, Uint8Array>) => (zip: Uint8Array) =>
  zipSync({ ...unzipSync(zip), ...more }, { level: 1 });
const without = (path: string) => (zip: Uint8Array) =>
  zipSync(unzipSync(zip, { filter: ({ name }) => name !== path }));

test.each<[string, (zip: Buffer) => Uint8Array, string]>([
  ['is cut short', (zip) => zip.subarray(0, -30), 'it is cut short'],
  [
    'has a changed photo',
    (zip) => zip.fill('X', zip.indexOf('photo b'), zip.indexOf('photo b') + 1),
    'b.jpg is not as it was written',
  ],
  ['lacks records', without('records/2.json'), 'records/2.json is missing'],
  ['is no backup', without('backup.json'), 'not a robot backup'],
  ['is from a newer app', edited('"version": ', '"version": 9'), 'newer version'],
  [
    'has a path that leaves it',
    withFiles({ 'files/../../x.jpg': strToU8('x') }),
    'leaves its folder',
  ],
  ['has an id that is a path', edited('["a",', '["../a",'), 'cannot be read'],
  ['has a record of another robot', edited('["a","profile"', '["a","other"'), 'cannot be read'],
  ['has an unknown column', edited('"icon"', '"icon) --"'), 'cannot be read'],
  ['has text for a number', edited(',1000,', ',"many",'), 'cannot be read'],
  ['has settings that the editor refuses', edited('9090', '-1'), 'cannot be read'],
  [
    'holds a huge file',
    (zip) => withFiles({ big: new Uint8Array(2 ** 26 + 1) })(zip),
    '64 MB at most',
  ],
  [
    'unpacks to far more than its size',
    withFiles({ big: new Uint8Array(2 ** 23) }),
    '200 times its size at most',
  ],
])('an archive that %s is refused, and nothing changes', async (_name, spoil, words) => {
  const zip = spoil(await backUp(await filled()));
  const storage = await freshInstall();
  const before = allIn(storage);
  await expect(restore(storage, zip)).rejects.toThrow(words);
  expect(allIn(storage)).toEqual(before);
});

test('it takes no record from another robot, and does not start where there is no room', async () => {
  const zip = await backUp(await filled());
  const storage = await freshInstall();
  storage.files.isFull = true;
  await expect(restore(storage, zip)).rejects.toThrow('needs 1 KB, and 0 KB is free');
  storage.files.isFull = false;
  await saveProfile(storage.db, aProfile({ id: 'other' }));
  await saveBookmark(storage.db, { ...DOCK, profileId: 'other' });
  await expect(restore(storage, zip)).rejects.toThrow('bookmarks belong to another robot');
});

test("a record's own word for where its file lies is not taken", async () => {
  const [old, fresh] = [await filled(), await freshInstall()];
  await restore(fresh, edited('profile/photos/a', 'other/photos/a')(await backUp(old)));
  expect(allIn(fresh)).toEqual(allIn(old));
});

test('a backup of many pages of photos can be read back', async () => {
  const [old, fresh] = [await filled(), await freshInstall()];
  const count = sized(700, 10_000);
  old.sqlite.run(`CREATE TEMP TABLE copies AS WITH RECURSIVE numbers (number) AS (
      SELECT 1 UNION ALL SELECT number + 1 FROM numbers WHERE number < ${count}
    ) SELECT photos.* FROM numbers, photos WHERE id = 'a';
    UPDATE copies SET id = format('%036d', rowid), run_id = NULL,
      thumbnail_path = format('profiles/profile/thumbnails/%036d.jpg', rowid);
    INSERT INTO photos SELECT * FROM copies; DROP TABLE copies`);
  old.files.read = async () => Uint8Array.of(1);
  expect(await restore(fresh, await backUp(old))).toMatchObject({
    added: { photos: count + 2 },
    newFileCount: 2 * count + 2,
  });
});
