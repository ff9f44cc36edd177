import { expect, test } from 'vitest';

import { listBookmarks, saveBookmark } from '@/lib/db/bookmarks';
import { listMaps } from '@/lib/db/maps';
import { listMissions } from '@/lib/db/missions';
import { listRunPhotos, savePhotoReview } from '@/lib/db/photos';
import { listProfiles, saveProfile } from '@/lib/db/profiles';
import { readRun, readTrail } from '@/lib/db/runRecords';
import { listRuns } from '@/lib/db/runs';
import { RUN_PART_TABLES } from '@/lib/merge/recordTables';
import { NO_REVIEW } from '@/lib/model/photo';
import { backupOf, importRobotFile } from '@/lib/session/backups';
import { deleteProfile } from '@/lib/session/deleteProfile';
import { readSavedGrid, saveMap } from '@/lib/session/savedMaps';
import { aBookmark, aMission, aPose, aProfile, aStep } from '@test/support/builders';
import { bytesOf, picked } from '@test/support/exports';
import { sessionRig } from '@test/support/sessionRig';
import { saveMission } from '@test/support/storage';

type Rig = Awaited<ReturnType<typeof sessionRig>>;

const DAY_MS = 24 * 3_600_000;
const statusOf = (rig: Rig) => rig.session().runner.run.getState()?.state.status;
const backUp = (rig: Rig) => rig.clock.advanceThrough(bytesOf(backupOf(rig.sessions, aProfile())));

async function runningRig() {
  const rig = await sessionRig();
  const { x, y } = rig.simulator.pose();
  const mission = aMission([aStep('waypoint', { pose: aPose(x + 2, y) }), aStep('capture')]);
  await saveMission(rig.sessions.storage.db, mission);
  await rig.session().runner.start({ missionId: mission.id, mission, scope: { kind: 'whole' } });
  await rig.clock.advance(1500);
  return rig;
}

async function freshInstall() {
  const rig = await sessionRig();
  await rig.clock.advanceThrough(rig.sessions.switchTo(null));
  await deleteProfile(rig.sessions.storage, aProfile().id);
  return rig;
}

async function importInto({ sessions, clock }: Rig, zip: Buffer, restores?: ['newerHere']) {
  const report = await clock.advanceThrough(importRobotFile(sessions, picked(zip), { restores }));
  expect(report.conflictCount).toBe(0);
  return report.text;
}

/** The one run again on each of the days before. */
async function fillYear({ sessions: { storage } }: Rig, runId: string) {
  const [photo] = await listRunPhotos(storage.db, runId);
  await storage.db.write([], async (sql) => {
    const copy = async (table: string, key: string, changes: string) => {
      await sql.run(`CREATE TEMP TABLE copy AS SELECT * FROM ${table} WHERE ${key} = ?`, [runId]);
      for (const statement of [
        `UPDATE copy SET ${changes}`,
        `INSERT INTO ${table} SELECT * FROM copy`,
        'DROP TABLE copy',
      ])
        await sql.run(statement);
    };
    for (let day = 1; day < 365; day++) {
      const path = photo!.filePath.replace(photo!.id, `photo-${day}`);
      const thumbnail = photo!.thumbnailPath!.replace(photo!.id, `photo-${day}`);
      for (const each of [path, thumbnail])
        await storage.files.write(each, Buffer.from(`day ${day}`));
      await copy('runs', 'id', `id = 'run-${day}', started_at = started_at - ${day * DAY_MS}`);
      for (const table of RUN_PART_TABLES) await copy(table, 'run_id', `run_id = 'run-${day}'`);
      await copy(
        'photos',
        'run_id',
        `id = 'photo-${day}', run_id = 'run-${day}', file_path = '${path}',
         thumbnail_path = '${thumbnail}', reading = ${day} / 7.0`,
      );
    }
  });
}

async function asItReads({ sessions: { storage }, clock }: Rig) {
  const { db, files } = storage;
  const profileId = aProfile().id;
  const runs = [];
  for (const { id } of await listRuns(db, { profileId }, 1000)) {
    const photos = await listRunPhotos(db, id);
    const paths = photos.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath!]);
    const bytes = await Promise.all(
      paths.map(async (path) => Buffer.from(await files.read(path)).toString('hex')),
    );
    runs.push({ run: await readRun(db, id), trail: await readTrail(db, id, 1), photos, bytes });
  }
  const maps = await listMaps(db, profileId);
  const { cells } = await clock.advanceThrough(readSavedGrid(storage, maps[0]!));
  const lists = [
    await listProfiles(db),
    await listBookmarks(db, profileId),
    await listMissions(db, profileId),
  ];
  return { lists, runs, maps, cells: Buffer.from(cells).toString('hex') };
}

test('a robot with a year of runs moves to a fresh install and reads the same', async () => {
  const old = await runningRig();
  const { storage, runner, map } = old.session();
  await old.clock.advanceUntil(() => statusOf(old) === 'succeeded');
  await old.clock.advance(3000);
  const runId = runner.run.getState()!.plan.id;
  const [photo] = await listRunPhotos(storage.db, runId);
  await savePhotoReview(storage.db, photo!.id, {
    ...NO_REVIEW,
    verdict: 'flagged',
    note: '泵 leaks',
  });
  await saveBookmark(storage.db, aBookmark());
  await old.clock.advanceThrough(saveMap(storage, aProfile().id, 'Hall', map.getState().grid!));
  await fillYear(old, runId);
  const zip = await backUp(old);

  const fresh = await freshInstall();
  expect(await importInto(fresh, zip)).toBe(
    'Added Lab bot, with 1 bookmark, 1 mission, 1 map, 365 runs and 365 photos',
  );
  const expected = await asItReads(old);
  expect(expected.runs[364]).toMatchObject({
    run: { summary: { waypointsReached: 1 } },
    photos: [{ reading: 52 }],
  });
  const actual = await asItReads(fresh);
  expect({ ...actual, runs: actual.runs.length }).toEqual({ ...expected, runs: 365 });
  actual.runs.forEach((run, index) => expect(run).toEqual(expected.runs[index]));
  expect(await importInto(fresh, zip)).toBe('Lab bot: nothing new');

  fresh.simulator.refuseDials();
  await fresh.restart(0);
  await fresh.clock.advanceUntil(() => !fresh.session().map.getState().isLoading);
  expect(fresh.session().map.getState().grid?.width).toBe(map.getState().grid?.width);
});

test('an unfinished run arrives ended and never moves the robot, and its own phone keeps it', async () => {
  const old = await runningRig();
  await expect(backUp(old)).rejects.toThrow('once the robot stands');
  const { runner } = old.session();
  const runId = runner.run.getState()!.plan.id;
  runner.setCarryOn(true);
  runner.pause();
  await old.clock.advance(4000);
  const midway = await backUp(old);

  const fresh = await freshInstall();
  await importInto(fresh, midway);
  await fresh.restart(0);
  await fresh.untilConnected();
  fresh.session().runner.resume();
  await fresh.clock.advance(120_000);
  expect([statusOf(fresh), fresh.simulator.log.goals, fresh.simulator.log.velocities]).toEqual([
    undefined,
    [],
    [],
  ]);
  expect(await readRun(fresh.sessions.storage.db, runId)).toMatchObject({
    summary: { status: 'aborted', endCode: 'imported' },
    laps: [[{ state: 'skipped', isCutShort: true }, { state: 'pending' }]],
  });

  expect(await importInto(old, midway)).toBe('Lab bot: nothing new');
  runner.resume();
  await old.clock.advanceUntil(() => statusOf(old) === 'succeeded');
  await old.clock.advance(3000);
  expect(await importInto(fresh, await backUp(old))).toBe('Lab bot: added 1 photo; updated 1 run');
  for (const rig of [old, fresh])
    expect(await importInto(rig, midway, ['newerHere'])).toBe('Lab bot: nothing new');
  expect(await readRun(fresh.sessions.storage.db, runId)).toEqual(
    await readRun(old.sessions.storage.db, runId),
  );
});

test('the robot in use takes up settings that an import replaces', async () => {
  const rig = await sessionRig();
  await saveProfile(rig.sessions.storage.db, aProfile({ port: 9191 }));
  const zip = await backUp(rig);
  await saveProfile(rig.sessions.storage.db, aProfile());
  await importInto(rig, zip, ['newerHere']);
  expect(rig.session().profile.port).toBe(9191);
});

test('an export is named after its robot, safely', async () => {
  const { sessions } = await sessionRig();
  expect(backupOf(sessions, aProfile({ name: '../x' }), 'setup').name).toBe('_x.robot.zip');
});
