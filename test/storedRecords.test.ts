import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { listBookmarks } from '@/lib/db/bookmarks';
import { listMaps } from '@/lib/db/maps';
import { listMissions } from '@/lib/db/missions';
import { openDatabase } from '@/lib/db/openDatabase';
import { listRunPhotos } from '@/lib/db/photos';
import { listProfiles } from '@/lib/db/profiles';
import { readRun } from '@/lib/db/runRecords';
import { findUnfinishedRun } from '@/lib/db/runs';
import { sqlJsDriver } from '@/lib/db/sqlJsDriver';
import { missionContentSchema } from '@/lib/model/mission';
import { profileSettingsSchema } from '@/lib/model/profile';
import { tallyWords } from '@/lib/model/runSummary';
import { SQL } from '@test/support/storage';

const PUMP = 'Pompe n°3 / 泵';

/** The fixture was written by the first release, and never changes. */
describe('a database of version 1', async () => {
  const file = readFileSync('test/fixtures/records-v1.db');
  const db = await openDatabase(sqlJsDriver(new SQL.Database(file)));
  const [finished] = await db.all<{ id: string }>('SELECT id FROM runs WHERE ended_at IS NOT NULL');

  test('keeps its profile, bookmark and map', async () => {
    const profiles = await listProfiles(db);
    expect(profiles).toMatchObject([
      { name: 'Lab bot', host: '127.0.0.1', port: 9090, maxLinear: 0.2 },
    ]);
    expect(profiles[0]).toMatchObject(profileSettingsSchema.parse(profiles[0]));
    expect(await listBookmarks(db, 'profile')).toMatchObject([
      { label: PUMP, icon: 'gauge', pose: { x: 1, y: -1, theta: 0.5, frame: 'map' } },
    ]);
    expect(await listMaps(db, 'profile')).toMatchObject([
      { name: 'Lab', cellsFile: expect.stringMatching(/^profiles\/profile\//) },
    ]);
  });

  test('keeps its mission, with a step of each kind', async () => {
    const [mission] = await listMissions(db, 'profile');
    expect(mission).toMatchObject(missionContentSchema.parse(mission));
    expect(mission!.steps.map(({ type }) => type).join(' ')).toBe(
      'waypoint capture service publish action waypoint wait',
    );
  });

  test('keeps its finished run as it was shown', async () => {
    const history = (await readRun(db, finished!.id))!;
    expect(history.summary.status).toBe('succeeded');
    expect(tallyWords(history.summary)).toBe(
      '1 of 2 waypoints reached, 1 missed, 1 step failed or skipped',
    );
    expect(history.laps[0]!.map((result) => result?.state).join(' ')).toBe(
      'succeeded succeeded skipped succeeded succeeded skipped skipped',
    );
    expect(history.timeline.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['pause', 'outage']),
    );
  });

  test('keeps the photos and their review', async () => {
    expect(await listRunPhotos(db, finished!.id)).toMatchObject([
      { kind: 'step', waypoint: { number: 1, label: PUMP }, verdict: 'ok', note: '4,2 bar' },
      { kind: 'failure', waypoint: { number: 2, label: 'Blocked' } },
    ]);
  });

  test('finds its unfinished run at the step that it had reached', async () => {
    expect((await findUnfinishedRun(db, 'profile'))!.currentStep).toBe(5);
  });
});
