/* A phone exports, `run` goes the round from that file, and the phone imports the night's ZIP. */
import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { deleteBookmark, listBookmarks } from '@/lib/db/bookmarks';
import { deleteMission, listMissions } from '@/lib/db/missions';
import { findCaptureReference, savePhotoReview, selectPhotos } from '@/lib/db/photos';
import { listPlaces } from '@/lib/db/places';
import { NO_REVIEW } from '@/lib/model/photo';
import { backupOf, importRobotFile } from '@/lib/session/backups';
import { keepBookmark } from '@/lib/session/bookmarks';
import { deleteProfile } from '@/lib/session/deleteProfile';
import { setHome } from '@/lib/session/home';
import { type FileRun, runFromFile } from '@/lib/session/unattended/runFromFile';
import { createWarehouse, WAREHOUSE_PLACES } from '@/lib/sim/world/warehouse';
import { aBookmark, aMission, aPose, aProfile, aStep } from '@test/support/builders';
import { bytesOf, picked } from '@test/support/exports';
import { hallGrid, REMAP } from '@test/support/grids';
import { sessionRig } from '@test/support/sessionRig';
import { saveMission } from '@test/support/storage';

type Options = Parameters<typeof sessionRig>[0];

const CAPTURE = aStep('capture', { id: 'dial' });
const BOX = { left: 0.35, top: 0.14, right: 0.65, bottom: 0.67 };
const inHall = (moved?: typeof REMAP): Options => ({
  world: { grid: hallGrid(moved), start: aPose() },
});

async function scene(phoneOptions?: Options, computerOptions = phoneOptions, place?: Pose2D) {
  const [phone, computer] = [await sessionRig(phoneOptions), await sessionRig(computerOptions)];
  const { db } = phone.sessions.storage;
  const { x, y } = phone.simulator.pose();
  const mission = aMission([aStep('waypoint', { pose: place ?? aPose(x + 1, y) }), CAPTURE]);
  await saveMission(db, mission);
  await phone.clock.advance(2000);
  await computer.clock.advanceThrough(computer.sessions.switchTo(null));
  await deleteProfile(computer.sessions.storage, aProfile().id);

  const exported = () => bytesOf(backupOf(phone.sessions, aProfile(), 'setup'));
  const zips: Buffer[] = [];
  const night = (file: Uint8Array, changes?: Partial<FileRun>) =>
    computer.clock.advanceThrough(
      runFromFile(computer.sessions, {
        file: picked(file),
        missionName: 'Patrol',
        address: {},
        accepted: [],
        signal: new AbortController().signal,
        onStart() {},
        deliver: async ({ archive }) => void zips.push(await bytesOf(archive)),
        ...changes,
      }),
      3_600_000,
    );
  const bringHome = async (zip: Uint8Array = zips.at(-1)!) =>
    (await phone.clock.advanceThrough(importRobotFile(phone.sessions, picked(zip)))).text;
  return { phone, computer, db, mission, exported, night, bringHome };
}

function atGauge() {
  const options = { world: createWarehouse(), cameraWidth: 320, speedMps: 2, stopsExactly: true };
  return scene(options, options, WAREHOUSE_PLACES.pump);
}

const SUCCEEDED = { summary: { status: 'succeeded' } };

test("a night's ZIP brings back no Home and no mission that was deleted meanwhile", async () => {
  const { phone, db, mission, exported, night, bringHome } = await scene();
  const { x, y } = phone.simulator.pose();
  const home = await keepBookmark(phone.session(), aBookmark({ pose: aPose(x, y) }));
  await setHome(phone.session(), home, { dock: 'none', dockId: '' });
  expect(await night(await exported())).toMatchObject(SUCCEEDED);

  await deleteBookmark(db, (await listBookmarks(db, 'profile'))[0]!);
  await deleteMission(db, mission.id);
  expect(await bringHome()).toBe('Lab bot: added 1 run and 1 photo');
  expect([await listBookmarks(db, 'profile'), await listMissions(db, 'profile')]).toEqual([[], []]);
});

test("nor does a night's ZIP of release 0.2", async () => {
  const { db, mission, bringHome } = await scene();
  await deleteMission(db, mission.id);
  const old = unzipSync(readFileSync('test/fixtures/folder-v2.zip'));
  expect(await bringHome(old['results.zip'])).toBe('Lab bot: added 1 run and 1 photo');
  expect([await listBookmarks(db, 'profile'), await listMissions(db, 'profile')]).toEqual([[], []]);
});

test('the folder runs what its file says, be that a new mission of an old name or an older file', async () => {
  const { computer, db, mission, exported, night } = await scene();
  const first = await exported();
  await night(first);
  await deleteMission(db, mission.id);
  await saveMission(db, { ...mission, id: 'second', steps: [CAPTURE] });
  expect(await night(await exported())).toMatchObject({ summary: { missionId: 'second' } });
  expect(await night(first)).toMatchObject({ summary: { missionId: mission.id } });
  expect(await computer.sessions.storage.db.all('SELECT id FROM runs')).toHaveLength(3);
});

test('places from another map are not driven to, and stay marked on the phone', async () => {
  const { computer, db, exported, night, bringHome } = await scene(inHall(), inHall(REMAP));
  const places = await listPlaces(db, 'profile');
  expect(places[0]?.pose.mapId).toBeDefined();
  expect(await night(await exported())).toMatchObject({
    kind: 'notStarted',
    message: expect.stringContaining('map'),
  });
  expect(computer.simulator.log.goals).toEqual([]);
  expect(await bringHome()).toBe('Lab bot: added 1 run');
  expect(await listPlaces(db, 'profile')).toEqual(places);
});

test('the places of a JSON export stay on the map that they were first run on', async () => {
  const { computer, mission, night } = await scene(inHall());
  const json = { format: 'robot-navigation-control profile', version: 1, profile: aProfile() };
  const file = Buffer.from(JSON.stringify({ ...json, bookmarks: [], missions: [mission] }));
  expect(await night(file)).toMatchObject(SUCCEEDED);
  computer.simulator.replaceWorld({ grid: hallGrid(REMAP), start: aPose() });
  expect(await night(file)).toMatchObject({ message: expect.stringContaining('map') });
});

test('photos come home cropped, whether the subject was marked before the export or after', async () => {
  const { phone, computer, db, exported, night, bringHome } = await atGauge();
  const unmarked = await exported();
  const crops = async (from = db) =>
    (await selectPhotos(from, "WHERE kind = 'step'", [])).map(({ subjectBox }) => !!subjectBox);
  await night(unmarked);
  await bringHome();
  const [photo] = await selectPhotos(db, '', []);
  await phone.clock.advanceThrough(phone.session().photographer.subjects.mark(photo!, BOX));
  await phone.clock.advance(2000);

  await night(unmarked);
  await bringHome();
  await phone.clock.advance(2000);
  expect(await crops()).toEqual([true, true]);

  await night(await exported());
  const folder = computer.sessions.storage.db;
  expect(await findCaptureReference(folder, 'profile', 'dial')).toMatchObject({ subjectBox: BOX });
  expect(await crops(folder)).toEqual([true, true, true]);
});

test('two runs of one second get files of their own', async () => {
  const { computer, exported, night } = await scene();
  const [file, names, now] = [await exported(), [] as string[], computer.clock.now()];
  computer.sessions.storage.clock.now = () => now;
  const deliver: FileRun['deliver'] = async ({ archive, makeReport }) =>
    void names.push(archive.name, (await makeReport()).name);
  for (let count = 0; count < 2; count++) await night(file, { deliver, address: { host: '?' } });
  expect(new Set(names).size).toBe(4);
});

test('given a limit, the oldest photos go that are in a ZIP and need no look', async () => {
  const { computer, exported, night } = await scene();
  const { db, files } = computer.sessions.storage;
  const file = await exported();
  for (let count = 0; count < 3; count++) await night(file);
  const [flagged] = await selectPhotos(db, 'ORDER BY taken_at', []);
  await savePhotoReview(db, flagged!.id, { ...NO_REVIEW, verdict: 'flagged' });
  async function kept() {
    const photos = await selectPhotos(db, 'ORDER BY taken_at', []);
    return Promise.all(
      photos.map(({ filePath }) => files.read(filePath).then(Boolean, () => false)),
    );
  }
  expect(await kept()).toEqual([true, true, true]);

  expect(await night(file, { mostPhotoBytes: 3.5 * flagged!.byteCount })).toMatchObject({
    faults: [],
  });
  expect(await kept()).toEqual([true, false, true, true]);
  const deliver = () => Promise.reject(new Error('No space'));
  expect(await night(file, { mostPhotoBytes: 1, deliver })).toMatchObject({
    faults: [expect.stringContaining('No space'), expect.stringContaining('have to be kept')],
  });
  expect(await kept()).toEqual([true, false, false, false, true]);
});
