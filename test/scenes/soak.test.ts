import { expect, test } from 'vitest';

import { createPhotographer } from '@/lib/capture/createPhotographer';
import { createRunner } from '@/lib/mission/runner/runner';
import { seededRandom } from '@/lib/sim/random';
import { noMaps } from '@test/support/grids';
import { liveHeapBytes } from '@test/support/heap';
import { testImaging } from '@test/support/imaging';
import { endlessPatrol, grownRoom } from '@test/support/patrol';
import { connectedRig } from '@test/support/robotRig';
import { sized } from '@test/support/sizes';
import { testStorage } from '@test/support/storage';

const MINUTE_MS = 60_000;
const PARTS = 8;
const PART_MINUTES = sized(3, 60);

test('hours of a looping mission with the camera, a growing map and outages stay flat', async () => {
  const rig = await connectedRig({
    scanBeams: 36,
    cameraWidth: 32,
    rates: { tfHz: 2, poseHz: 0.5, scanHz: 0.5, cameraHz: 1, feedbackHz: 1, batteryHz: 0.1 },
  });
  const { clock, robot, simulator } = rig;
  const storage = await testStorage(clock);
  let fileCount = 0;
  // What a phone keeps on disk must not count as the app's memory.
  storage.files.write = async () => void fileCount++;
  const photographer = createPhotographer({ robot, storage, imaging: testImaging(storage) });
  const runner = createRunner({ robot, storage, photographer, maps: noMaps });
  const stopWatching = robot.camera.watch(robot.profile.imageTopic);
  const mapSizes = new Set<number>();
  robot.map.grid.subscribe((grid) => mapSizes.add(grid!.cells.length));

  const mission = endlessPatrol();
  await runner.start({ missionId: mission.id, mission, scope: { kind: 'whole' } });
  const state = () => runner.run.getState()!.state;

  const random = seededRandom(8);
  async function outage() {
    if (random() < 0.5) {
      simulator.stall();
    } else {
      simulator.refuseDials();
      simulator.dropSockets();
    }
    await clock.advance(random() * MINUTE_MS);
    simulator.refuseDials(false);
    simulator.resume();
  }

  const parts = [];
  for (let part = 1; part <= PARTS; part++) {
    const peak = { sockets: 0, timers: 0 };
    while (clock.uptimeMs() < part * PART_MINUTES * MINUTE_MS) {
      if (random() < 0.2) await outage();
      simulator.replaceWorld(
        grownRoom(Math.floor(clock.uptimeMs() / ((PART_MINUTES / 12) * MINUTE_MS))),
      );
      await clock.advance(MINUTE_MS);
      peak.sockets = Math.max(peak.sockets, rig.sockets.size);
      peak.timers = Math.max(peak.timers, clock.pendingTimers);
    }
    for (const entries of Object.values(simulator.log)) entries.length = 0;
    parts.push({ ...peak, lap: state().lap, status: state().status, heapBytes: liveHeapBytes() });
  }

  expect(mapSizes.size).toBeGreaterThan(sized(12, 90));
  expect(fileCount).toBeGreaterThan(sized(50, 1000));
  const [, second] = parts;
  parts.forEach((part, index) => {
    expect(part.status).toBe('running');
    expect(part.lap).toBeGreaterThan((parts[index - 1]?.lap ?? 0) + sized(0, 20));
    expect(part.sockets).toBeLessThanOrEqual(10);
    expect(part.timers).toBeLessThanOrEqual(40);
  });
  expect(parts.at(-1)!.heapBytes - second!.heapBytes).toBeLessThan(1_500_000);

  stopWatching();
  await clock.advanceThrough(runner.close());
  await rig.close();
  expect([rig.sockets.size, rig.openTimerCount()]).toEqual([0, 0]);
});
