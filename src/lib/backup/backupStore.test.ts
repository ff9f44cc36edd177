import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { aBookmark, aMission, aPose, aProfile, aStep } from '@test/support/builders';
import { bytesOf, picked } from '@test/support/exports';
import { aPhoto, recordRun } from '@test/support/photos';
import { sized } from '@test/support/sizes';
import { testStorage, saveMission } from '@test/support/storage';

import type { Backup } from './backupFormat';
import { duplicateProfile } from './backupStore';
import { importFile } from './importFile';
import { archiveFile } from './writeArchive';
import { storePhoto } from '../capture/photoStore';
import { listBookmarks, saveBookmark } from '../db/bookmarks';
import { listMissions } from '../db/missions';
import { findCaptureReference, listRunPhotos } from '../db/photos';
import { listProfiles } from '../db/profiles';
import { listRuns } from '../db/runs';
import { LIMITS } from '../model/limits';

const DOCK = aBookmark();
const TO_DOCK = aStep('waypoint', { bookmarkId: DOCK.id, pose: DOCK.pose });
const PATROL = aMission([TO_DOCK, aStep('service'), aStep('capture')], { loop: true });
const EMPTY_BACKUP = { isDemo: false, profile: aProfile(), bookmarks: [], missions: [] };

type TestStorage = Awaited<ReturnType<typeof testStorage>>;

async function filledStorage() {
  const storage = await testStorage();
  await saveBookmark(storage.db, DOCK);
  await saveMission(storage.db, PATROL);
  return storage;
}

const asJson = (content: object) =>
  picked(
    Buffer.from(
      JSON.stringify({ format: 'robot-navigation-control profile', version: 2, ...content }),
    ),
  );

const addProfileFrom = async (storage: TestStorage, backup: Backup) =>
  (await importFile(storage, asJson(backup))).profile;

/** As release 0.2 exported the filled storage. */
const EXPORTED = { ...EMPTY_BACKUP, profileId: 'profile', bookmarks: [DOCK], missions: [PATROL] };

test.each([
  ['a JSON export', (storage: TestStorage) => addProfileFrom(storage, EXPORTED)],
  ['duplicate', (storage: TestStorage) => duplicateProfile(storage, aProfile())],
])('%s makes a whole copy under new ids, and leaves the original', async (_name, makeCopy) => {
  const storage = await filledStorage();
  const { db } = storage;
  const { id } = await makeCopy(storage);
  const [dock] = await listBookmarks(db, id);
  const [patrol] = await listMissions(db, id);
  const newId = expect.stringMatching(/^id-/);

  expect(await listProfiles(db)).toEqual([aProfile(), aProfile({ id, name: 'Lab bot copy' })]);
  expect(dock).toMatchObject({ id: newId, label: 'Dock', icon: 'charger', pose: DOCK.pose });
  expect(patrol).toMatchObject({ id: newId, name: 'Patrol', loop: true });
  expect(patrol?.steps).toEqual([
    { ...TO_DOCK, id: newId, bookmarkId: dock?.id },
    ...PATROL.steps.slice(1).map((step) => ({ ...step, id: newId })),
  ]);
  expect([await listBookmarks(db, 'profile'), await listMissions(db, 'profile')]).toEqual([
    [DOCK],
    [PATROL],
  ]);
});

test('a robot that is new here keeps every id', async () => {
  const otherPhone = await testStorage();
  otherPhone.sqlite.run('DELETE FROM profiles');
  expect(await addProfileFrom(otherPhone, EXPORTED)).toEqual(aProfile());
  expect(await listBookmarks(otherPhone.db, 'profile')).toMatchObject([{ id: DOCK.id }]);
  expect(await listMissions(otherPhone.db, 'profile')).toMatchObject([
    { id: PATROL.id, steps: PATROL.steps },
  ]);
});

test('repeated step ids are told apart, and a waypoint follows its bookmark or keeps its pose', async () => {
  const storage = await filledStorage();
  const steps = [
    { ...TO_DOCK, pose: aPose(9, 9) },
    { ...TO_DOCK, bookmarkId: 'gone', pose: aPose(3, 3) },
  ];
  const { id } = await addProfileFrom(storage, {
    ...EMPTY_BACKUP,
    bookmarks: [DOCK],
    missions: [aMission(steps)],
  });
  const [stored] = await listMissions(storage.db, id);
  expect(stored?.steps).toMatchObject([
    { pose: DOCK.pose },
    { bookmarkId: null, pose: aPose(3, 3) },
  ]);
  expect(new Set(stored?.steps.map((step) => step.id)).size).toBe(2);
});

test('a write that fails halfway leaves nothing', async () => {
  const storage = await filledStorage();
  storage.sqlite.run(
    "CREATE TRIGGER full BEFORE INSERT ON missions BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
  );
  await expect(addProfileFrom(storage, EXPORTED)).rejects.toThrow('disk is full');
  expect(await listProfiles(storage.db)).toHaveLength(1);
  expect(await storage.db.all('SELECT id FROM bookmarks')).toHaveLength(1);
});

test('copies get names of their own, within the length that the editor takes', async () => {
  const storage = await testStorage();
  const add = async (name: string) =>
    (await addProfileFrom(storage, { ...EMPTY_BACKUP, profile: aProfile({ name }) })).name;
  expect([await add('New'), await add('New'), await add('New')]).toEqual([
    'New',
    'New copy',
    'New copy 2',
  ]);
  await add('🤖'.repeat(60));
  expect(await add('🤖'.repeat(60))).toBe(`${'🤖'.repeat(57)} copy`);
});

test('a file over the limit is refused without being read', async () => {
  const read = async (_start?: number, end?: number) =>
    end === 2 ? Buffer.from('{}') : Promise.reject(new Error('read'));
  const file = { byteCount: LIMITS.importBytes + 1, read };
  await expect(importFile(await testStorage(), file)).rejects.toThrow('10 MB at most');
});

const FIRST_VERSION = readFileSync('test/fixtures/backup-v1.robot.json');

test('a file without ids gets the same ones wherever it is read', async () => {
  const file = picked(FIRST_VERSION);
  const [phone, robot] = [await testStorage(), await testStorage()];
  const { id } = (await importFile(phone, file)).profile;
  await importFile(robot, file, { follows: true });
  await importFile(robot, file, { follows: true });
  expect(await listProfiles(robot.db)).toEqual(await listProfiles(phone.db));
  expect(await listMissions(robot.db, id)).toEqual(await listMissions(phone.db, id));
  expect(await listMissions(robot.db, id)).toHaveLength(1);
});

test('results of a version 1 export join the robot that it was made from, once', async () => {
  const [phone, robot] = [await filledStorage(), await testStorage()];
  const missions = [{ ...PATROL, id: undefined }];
  const first = asJson({ ...EXPORTED, version: 1, profileId: undefined, missions });
  const profileId = (await importFile(robot, first, { follows: true })).profile.id;
  const [mission] = await listMissions(robot.db, profileId);
  const filing = { profileId, missionId: mission!.id, runId: 'run', stepId: mission!.steps[2]!.id };
  await recordRun(robot.db, 'run');
  robot.sqlite.run('UPDATE runs SET profile_id = ?, mission_id = ?', [profileId, mission!.id]);
  await storePhoto(robot, aPhoto(filing), Buffer.from('photo'));
  const results = await bytesOf(
    archiveFile(robot, 'results', { profileId, extent: { runId: 'run' } }),
  );

  const { added, profile } = await importFile(phone, picked(results));
  expect([added, profile]).toEqual([{ runs: 1, photos: 1 }, aProfile()]);
  expect(await listRuns(phone.db, { missionId: PATROL.id }, 9)).toMatchObject([{ id: 'run' }]);
  const [photo] = await listRunPhotos(phone.db, 'run');
  expect(photo).toMatchObject({ profileId: 'profile', stepId: PATROL.steps[2]!.id });
  expect(String(Buffer.from(await phone.files.read(photo!.filePath)))).toBe('photo');
  const again = await importFile(phone, picked(results));
  expect([again.added, again.newFileCount]).toEqual([{}, 0]);
});

test('the largest JSON export can be exported again', async () => {
  const first = JSON.parse(String(FIRST_VERSION));
  const [mission] = first.missions;
  const count = Math.floor(
    (sized(0.5, 9.99) * 2 ** 20) / 50 / Buffer.byteLength(JSON.stringify(mission.steps)),
  );
  const steps = new Array(count).fill(mission.steps).flat();
  const large = { ...first, missions: new Array(50).fill({ ...mission, steps }) };
  const [storage, otherPhone] = [await testStorage(), await testStorage()];
  const { id: profileId } = await addProfileFrom(storage, large);

  const file = archiveFile(storage, 'export', { profileId, extent: 'setup' });
  await importFile(otherPhone, picked(await bytesOf(file)));
  const query = 'SELECT steps FROM missions';
  expect(await otherPhone.db.all(query)).toEqual(await storage.db.all(query));
});

test('a duplicate keeps each reference with its subject', async () => {
  const storage = await filledStorage();
  const subjectBox = { left: 0.1, top: 0.1, right: 0.5, bottom: 0.5 };
  const reference = aPhoto({ kind: 'reference', stepId: PATROL.steps[2]!.id, subjectBox });
  await storePhoto(storage, reference, Buffer.from('photo'));
  const { id } = await duplicateProfile(storage, aProfile());
  const [copy] = await listMissions(storage.db, id);
  expect(await findCaptureReference(storage.db, id, copy!.steps[2]!.id)).toMatchObject({
    subjectBox,
  });
});
