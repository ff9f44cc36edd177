/* The fixtures were written by the second release, and never change. */
import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { readBackup } from '@/lib/backup/backupFormat';
import { importFile } from '@/lib/backup/importFile';
import type { Pose2D } from '@/lib/base/geometry/pose';
import { listBookmarks } from '@/lib/db/bookmarks';
import type { Database } from '@/lib/db/database';
import { listKnownMaps } from '@/lib/db/knownMaps';
import { listMaps } from '@/lib/db/maps';
import { listMissions } from '@/lib/db/missions';
import { openDatabase } from '@/lib/db/openDatabase';
import { listRunPhotos } from '@/lib/db/photos';
import { listPlaces } from '@/lib/db/places';
import { readRun, readTrail } from '@/lib/db/runRecords';
import { findUnfinishedRun, listRuns } from '@/lib/db/runs';
import { sqlJsDriver } from '@/lib/db/sqlJsDriver';
import { statusWords } from '@/lib/model/runSummary';
import { picked } from '@test/support/exports';
import { SQL, testStorage } from '@test/support/storage';

const fixture = (name: string) => readFileSync(`test/fixtures/${name}`);

const BOOKMARKS = [{ label: 'Dock', home: { dock: 'none' } }];
const MISSIONS = [
  {
    steps: [
      { type: 'waypoint', label: 'Pompe n°3 / 泵', facesSubject: true },
      { type: 'capture', label: 'Front dial', unit: 'bar', low: 3, high: 7 },
      { type: 'service', onFailure: 'skip' },
      { type: 'wait', durationSec: 5 },
    ],
  },
];

async function expectWhole(db: Database) {
  expect(await listBookmarks(db, 'profile')).toMatchObject(BOOKMARKS);
  expect(await listMissions(db, 'profile')).toMatchObject(MISSIONS);
  expect(await listMaps(db, 'profile')).toMatchObject([{ name: 'Hall' }]);
  const { id } = (await listRuns(db, { profileId: 'profile' }, 2)).at(-1)!;
  const run = (await readRun(db, id))!;
  expect(statusWords(run.summary)).toBe('Succeeded, 1 skipped');
  expect(run.laps[0]!.map((result) => result?.state).join(' ')).toBe(
    'succeeded succeeded skipped succeeded',
  );
  expect((await readTrail(db, id, 1)).flat().length).toBeGreaterThan(4);
  const photos = await listRunPhotos(db, id);
  expect(photos).toMatchObject([
    {
      stepLabel: 'Front dial',
      reading: 7.4,
      readingScale: { unit: 'bar' },
      verdict: 'flagged',
      note: 'Leaks',
    },
  ]);
  return photos[0]!;
}

test('a database of version 2 opens whole, with its paused run', async () => {
  const db = await openDatabase(sqlJsDriver(new SQL.Database(fixture('records-v2.db'))));
  expect((await expectWhole(db)).readingScale.high).toBe(7);
  expect(await findUnfinishedRun(db, 'profile')).toMatchObject({ status: 'paused' });
});

test('a backup of version 2 imports whole', async () => {
  const storage = await testStorage();
  storage.sqlite.run('DELETE FROM profiles');
  await importFile(storage, picked(fixture('backup-v2.zip')));
  const photo = await expectWhole(storage.db);
  expect(await storage.files.read(photo.filePath)).toHaveLength(photo.byteCount);
});

test('an export of version 2 reads whole', () => {
  expect(readBackup(fixture('backup-v2.robot.json'))).toMatchObject({
    profile: { name: 'Lab bot' },
    bookmarks: BOOKMARKS,
    missions: MISSIONS,
  });
});

test('places of version 2 get the maps that they were listed under', async () => {
  const sqlite = new SQL.Database(fixture('records-v2.db'));
  const [[dock]] = sqlite.exec('SELECT pose FROM bookmarks')[0]!.values as [[string]];
  const [[steps]] = sqlite.exec('SELECT steps FROM missions')[0]!.values as [[string]];
  const keyOf = ({ x, y, theta, frame }: Pose2D) =>
    [...[x, y, theta].map((figure) => Math.round(figure * 1000)), frame].join();
  const maps = [JSON.parse(dock), JSON.parse(steps)[0].pose].map((pose, floor) => ({
    walls: [{ x: floor, y: 2 }],
    poseKeys: [keyOf(pose)],
  }));
  sqlite.run('UPDATE profiles SET place_maps = ?', [JSON.stringify(maps)]);

  const db = await openDatabase(sqlJsDriver(sqlite));
  const known = await listKnownMaps(db, 'profile');
  const [first, second] = [0, 1].map((x) => known.find(({ walls }) => walls[0]![0] === x)!.id);
  const places = await listPlaces(db, 'profile');
  expect(places.map(({ pose }) => pose.mapId)).toEqual([first, second]);
  const { plan } = (await readRun(db, (await findUnfinishedRun(db, 'profile'))!.id))!;
  expect(plan.mission.steps[0]).toMatchObject({ pose: { mapId: second } });
});
