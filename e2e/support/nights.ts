/* Three nights of a round whose gauges the app has read, put straight into the browser's storage. */
import initSqlJs from 'sql.js';

import { runWhole } from '@/lib/base/time/slices';
import { putMission } from '@/lib/db/missions';
import { openDatabase } from '@/lib/db/openDatabase';
import { putPhoto } from '@/lib/db/photos';
import { saveProfile } from '@/lib/db/profiles';
import { putRunChange } from '@/lib/db/runUpdates';
import { sqlJsDriver } from '@/lib/db/sqlJsDriver';
import { endedRun } from '@/lib/mission/history/totals';
import { capturesOf } from '@/lib/model/capture';
import { PENDING, runPlanSchema } from '@/lib/model/run';
import { scaleOf } from '@/lib/model/scale';
import { createGaugeCamera } from '@/lib/sim/picture/gaugePhoto';
import { createWarehouse } from '@/lib/sim/world/warehouse';
import { aMission, aPose, aProfile, aStep, aWaypoint } from '@test/support/builders';
import { aPhoto } from '@test/support/photos';

import type { Operator } from './operator';
import { leaveApp, writeEntries } from './storedData';

const DAY_MS = 86_400_000;
const [DRIFTING, COVERED, BLOCKED] = [2, 4, 6];
const FILE = 'profiles/profile/photos/gauge.png';

function drawGauge() {
  const world = createWarehouse();
  const gauge = { ...world.gauges![0]!, reading: 0.5 };
  const { bytes, ...frame } = runWhole(
    createGaugeCamera(world, 480)(gauge, aPose(gauge.x, gauge.y + 1.3, -Math.PI / 2)),
  );
  const { left, top, right, bottom } = frame.subjectBox;
  const x = (left + right) / 2;
  return { bytes, frame, needle: { from: { x, y: (top + bottom) / 2 }, to: { x, y: top } } };
}

/** The first night misses a waypoint. On the last, one gauge is over its limit and one is covered. */
export async function plantNights(
  app: Operator,
  port: number,
  captures: { label: string; step?: object; value?: number | string }[],
) {
  const sqlite = new (await initSqlJs()).Database();
  const db = await openDatabase(sqlJsDriver(sqlite));
  await saveProfile(db, aProfile({ host: '127.0.0.1', port }));
  const { bytes, frame, needle } = drawGauge();
  const mission = aMission(
    captures.flatMap(({ label, step }, x) => [
      aWaypoint(label, x),
      aStep('capture', step ?? { unit: 'bar', low: 3, high: 7 }),
    ]),
  );
  await db.write([], async (sql) => {
    await putMission(sql, mission);
    for (const night of [1, 2, 3]) {
      const [runId, startedAt] = [`night-${night}`, Date.now() - (4 - night) * DAY_MS];
      const done = {
        ...PENDING,
        state: 'succeeded',
        startedAt,
        endedAt: startedAt,
        durationMs: 9000,
      };
      const results = mission.steps.map(() => done);
      const photos = capturesOf(mission).flatMap((capture, at) => {
        const { index, stepId, waypoint } = capture;
        if (night === 1 && at === BLOCKED) {
          results[index - 1] = { ...done, state: 'skipped', code: 'aborted', message: 'No route' };
          results[index] = { ...PENDING, state: 'skipped', code: 'skippedWithWaypoint' };
          return [];
        }
        const value = captures[at].value ?? (at === DRIFTING ? [6.4, 6.9, 7.8][night - 1] : 5);
        const isCovered = night === 3 && at === COVERED;
        const outcome = isCovered ? { kind: 'declined', why: 'noFace' } : { kind: 'read', value };
        const answer = {
          outcome,
          scale: scaleOf(capture),
          needle: isCovered ? null : needle,
          firstTake: null,
          isLate: false,
        };
        const filing = { kind: 'step', missionId: mission.id, runId, lap: 1, stepId, waypoint };
        const id = `${runId}-${at}`;
        results[index] = { ...done, photoId: id };
        const file = { format: 'png', filePath: FILE, thumbnailPath: FILE, isSearched: true };
        return aPhoto({ id, ...filing, ...frame, ...file, answer, takenAt: startedAt + at });
      });
      const plan = runPlanSchema.parse({
        id: runId,
        profileId: 'profile',
        missionId: mission.id,
        mission,
        scope: { kind: 'whole' },
        startedAt,
      });
      const ending = { status: 'succeeded', endCode: null, endMessage: '' };
      await putRunChange(sql, endedRun(plan, results, ending), { at: 0, wallAt: 0 });
      for (const photo of photos) await putPhoto(sql, photo);
    }
  });
  await leaveApp(app.page);
  await writeEntries(app.page, { 'records.db': sqlite.export(), [FILE]: bytes });
  await app.page.goto('/');
  await app.tap('profile-row');
  await app.get('joystick').waitFor();
  await app.expectLink('Connected');
  await app.open('missions');
}
