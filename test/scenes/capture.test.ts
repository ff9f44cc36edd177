/* The field's camera faults, through the real runner, robot and link, on the simulator. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { distanceM, type Pose2D } from '@/lib/base/geometry/pose';
import { createPhotographer } from '@/lib/capture/createPhotographer';
import { photoMarks } from '@/lib/capture/photoMarks';
import { selectPhotos } from '@/lib/db/photos';
import { createRunner } from '@/lib/mission/runner/runner';
import { aMission, aPose, aStep } from '@test/support/builders';
import { TOPIC } from '@test/support/cameraRig';
import { noMaps } from '@test/support/grids';
import { testImaging } from '@test/support/imaging';
import { ALL_BRIDGES, connectedRig, type RigOptions } from '@test/support/robotRig';
import { hasSamples, sampleFramesFolder } from '@test/support/samples';
import { readFrameNote } from '@test/support/simulator';
import { testStorage } from '@test/support/storage';

const GAUGE = aPose(3, 0);

const sample = (name: string) => readFileSync(join(sampleFramesFolder, name));

function gaugeOrCorridor() {
  const [gauge, corridor] = [sample('gauges_pipe_1080p.jpg'), sample('office_rectified.png')];
  return (pose: Pose2D) => (distanceM(pose, GAUGE) < 0.3 ? gauge : corridor);
}

async function visitGauge(options: RigOptions) {
  const rig = await connectedRig(options);
  const { clock, robot, simulator } = rig;
  const storage = await testStorage(clock);
  const photographer = createPhotographer({ robot, storage, imaging: testImaging(storage) });
  const runner = createRunner({ robot, storage, photographer, maps: noMaps });
  const steps = [aStep('waypoint', { pose: GAUGE, label: 'Gauge' }), aStep('capture')];
  await clock.advanceThrough(
    runner.start({ missionId: null, mission: aMission(steps), scope: { kind: 'whole' } }),
  );
  const state = () => runner.run.getState()?.state;
  await clock.advanceUntil(() => /succeeded|failed/.test(state()?.status ?? ''), 120_000);
  const photos = await selectPhotos(storage.db, '', []);
  const [photo] = photos;
  const bytes = photo && (await storage.files.read(photo.filePath));
  const cameraFrame = simulator.log.frames.find((f) => bytes && Buffer.from(f.bytes).equals(bytes));
  return {
    ...rig,
    state: state()!,
    photos,
    photo: photo!,
    cameraFrame,
    note: bytes && readFrameNote(bytes),
  };
}

describe.each([
  { pictures: 'drawn', isReal: false },
  { pictures: 'real', isReal: true },
])('with $pictures pictures', ({ isReal }) => {
  const test = it.skipIf(isReal && !hasSamples);
  const bridges = isReal ? (['jazzy', 'minimal'] as const) : ALL_BRIDGES;
  const visit = (options: RigOptions) =>
    visitGauge({ picture: isReal ? gaugeOrCorridor() : null, ...options });

  test.each(bridges)('M8: frames 3 s late still give the gauge, on %s', async (bridge) => {
    const { photo, note, cameraFrame } = await visit({ bridge, faults: ['laggy-camera'] });
    expect(distanceM(note!.pose, photo.pose!)).toBeLessThan(0.03);
    expect(distanceM(note!.pose, GAUGE)).toBeLessThan(0.3);
    expect(cameraFrame).toBeDefined();
    expect(photo.flags).toEqual(bridge === 'minimal' ? ['freshnessUnverified'] : []);
    if (isReal) expect(photo).toMatchObject({ format: 'jpeg', width: 1920, height: 1080 });
  });

  test('M10: a success 0.8 m short shows on the photo', async () => {
    const { photo } = await visit({ faults: ['stop-short'] });
    expect(photoMarks(photo)).toContainEqual({
      words: expect.stringMatching(/^0\.(8\d?|79) m off pose$/),
      isWarning: true,
    });
  });

  test.each([
    ['sim-time', []],
    ['zero-stamps', ['freshnessUnverified']],
  ] as const)('M11: a capture works with %s', async (fault, flags) => {
    const { photo, note, state } = await visit({ faults: [fault] });
    expect([state.status, photo.flags]).toEqual(['succeeded', flags]);
    expect(distanceM(note!.pose, photo.pose!)).toBeLessThan(0.03);
  });

  test.each(bridges)('M12: a stopped camera’s last frame is not filed, on %s', async (bridge) => {
    const { photos, state } = await visit({ bridge, faults: ['stopped-camera'] });
    expect([state.status, photos]).toEqual(['failed', []]);
    expect(state.results[1]?.message).toContain(`No image on ${TOPIC}`);
  });

  test.each([
    ['raw-image', `Use ${TOPIC}/compressed`],
    ['depth-image', 'carries depth'],
  ] as const)('L13: %s fails the step at once, in words', async (fault, words) => {
    const { photos, state, simulator, clock } = await visit({ faults: [fault] });
    expect(state.results[1]?.message).toContain(words);
    expect([photos, simulator.log.frames.length]).toEqual([[], fault === 'raw-image' ? 0 : 1]);
    expect(clock.uptimeMs()).toBeLessThan(15_000);
  });
});
