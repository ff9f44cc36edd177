import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createPhotographer } from '@/lib/capture/createPhotographer';
import { type CaptureResult, MANUAL_FILING } from '@/lib/capture/photographer';
import { reconcilePhotos } from '@/lib/capture/reconcile';
import { listRunPhotos } from '@/lib/db/photos';
import { aPose } from '@test/support/builders';
import { madeAtOf } from '@test/support/cameraBridge';
import { cameraRig, TOPIC } from '@test/support/cameraRig';
import { testImaging } from '@test/support/imaging';
import { killedAfter } from '@test/support/mortal';
import { recordRun } from '@test/support/photos';
import { sized } from '@test/support/sizes';
import { testStorage } from '@test/support/storage';

const SETTLE_MS = 1000;
const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const sometimes = (value: fc.Arbitrary<number>) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: value });

/** One waypoint: the robot is still rolling when its capture begins. */
const aVisit = fc.record({
  lagMs: between(0, 5000),
  rollsForMs: between(0, 1500),
  megabitsPerSec: fc.constantFrom(2, 5, 100),
  dropAtMs: sometimes(between(0, 7000)),
  killAtMs: sometimes(between(0, 7000)),
  killAfterWrites: sometimes(between(0, 5)),
});

const aRound = fc.record({
  latchDepth: fc.constantFrom(0, 1, 5),
  isWatched: fc.boolean(),
  visits: fc.array(aVisit, { minLength: 10, maxLength: 10 }),
});

it('of hundreds of captures none predates its arrival, is misfiled or lacks its file', async () => {
  const totals = { captures: 0, saved: 0, recovered: 0, killed: 0 };

  const property = fc.asyncProperty(aRound, async ({ latchDepth, isWatched, visits }) => {
    const storage = await testStorage();
    const { clock } = storage;
    await recordRun(storage.db, 'run');
    const startApp = () => {
      const rig = cameraRig({ clock, periodMs: 200 });
      const mortal = killedAfter(storage, Infinity);
      rig.bridge.latchDepth = latchDepth;
      if (isWatched) rig.camera.watch(TOPIC);
      const photographer = createPhotographer({
        robot: rig.robot,
        storage: mortal,
        imaging: testImaging(mortal),
      });
      return { ...rig, photographer, life: mortal.life };
    };
    let app = startApp();
    const stays: { stillAtMs: number; leftAtMs: number; isSaved: boolean }[] = [];

    for (const [index, visit] of visits.entries()) {
      const { bridge, life, standAt } = app;
      Object.assign(bridge, { lagMs: visit.lagMs, megabitsPerSec: visit.megabitsPerSec });
      await clock.advance(visit.lagMs + 500);
      const taughtPose = aPose(10 * index, 0);
      const stillAtMs = clock.uptimeMs() + visit.rollsForMs;
      standAt({ ...taughtPose, y: 1 });
      life.writesLeft = visit.killAfterWrites ?? Infinity;
      const timers = [
        clock.after(visit.rollsForMs / 2, () => standAt({ ...taughtPose, y: 0.5 })),
        clock.after(visit.rollsForMs, () => standAt(taughtPose)),
        clock.after(visit.dropAtMs ?? Infinity, () => bridge.drop(1500)),
        clock.after(visit.killAtMs ?? Infinity, () => (life.isDead = true)),
      ];
      const waypoint = { id: `waypoint-${index}`, number: index + 1, label: '', taughtPose };
      const filing = { ...MANUAL_FILING, runId: 'run', lap: 1, waypoint };
      const request = { topic: '', settleSec: SETTLE_MS / 1000, timeoutSec: 30 };
      let result = null as CaptureResult | null;
      void app.photographer
        .capture({ ...request, filing: { ...filing, kind: 'step' } })
        .then((ending) => (result = ending));
      await clock.advanceUntil(() => result ?? life.isDead);
      for (const cancel of timers) cancel();

      if (!life.isDead) expect(result).toMatchObject({ kind: 'saved' });
      stays.push({ stillAtMs, leftAtMs: clock.uptimeMs(), isSaved: result?.kind === 'saved' });
      totals.captures += 1;
      if (!life.isDead) continue;
      totals.killed += 1;
      app.close();
      bridge.stop();
      await reconcilePhotos(storage);
      app = startApp();
    }

    const photos = await listRunPhotos(storage.db, 'run');
    for (const [index, { stillAtMs, leftAtMs, isSaved }] of stays.entries()) {
      const filed = photos.filter(({ waypoint }) => waypoint?.id === `waypoint-${index}`);
      expect(isSaved ? [1] : [0, 1]).toContain(filed.length);
      totals[isSaved ? 'saved' : 'recovered'] += filed.length;
      for (const { filePath, offset, flags } of filed) {
        const madeAtMs = madeAtOf(await storage.files.read(filePath));
        expect(madeAtMs).toBeGreaterThanOrEqual(Math.floor(stillAtMs + SETTLE_MS));
        expect(madeAtMs).toBeLessThan(leftAtMs);
        expect([offset?.distanceM, flags]).toEqual([0, []]);
      }
    }
    expect(await storage.files.list('profiles/profile/photos')).toHaveLength(photos.length);
  });

  const numRuns = sized(25, 100);
  await fc.assert(property, { seed: 5, numRuns });
  expect(totals.captures).toBe(10 * numRuns);
  expect(totals.saved).toBeGreaterThan(6 * numRuns);
  expect(Math.min(totals.killed, totals.recovered)).toBeGreaterThan(0.3 * numRuns);
});
