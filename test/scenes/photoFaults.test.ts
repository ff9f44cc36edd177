/* Never a wrong or broken photo: the real runner, robot and link, on the simulator. */
import { decode } from 'jpeg-js';
import { describe, expect, it, vi } from 'vitest';

import { distanceM } from '@/lib/base/geometry/pose';
import { MANUAL_FILING } from '@/lib/capture/photographer';
import { reconcilePhotos } from '@/lib/capture/reconcile';
import { savePhotoReview } from '@/lib/db/photos';
import { NO_REVIEW } from '@/lib/model/photo';
import { COMPRESSED_IMAGE_TYPE } from '@/lib/ros/sensorMessages';
import { bridgeClient } from '@test/support/bridgeClient';
import { aPose, aStep } from '@test/support/builders';
import { TOPIC } from '@test/support/cameraRig';
import { missionRig } from '@test/support/missionRig';
import { noiseJpeg, readFrameNote } from '@test/support/simulator';

type Rig = Awaited<ReturnType<typeof missionRig>>;

const visit = (x: number) => [aStep('waypoint', { pose: aPose(x, 0) }), aStep('capture')];

async function photosOfRun(rig: Rig, steps = visit(3)) {
  await rig.start(steps);
  await rig.untilHeld();
  return rig.photos();
}

const captureByHand = (rig: Rig) =>
  rig.clock.advanceThrough(
    rig.photographer.capture({ filing: MANUAL_FILING, topic: '', settleSec: 0, timeoutSec: 10 }),
  );

it('D9: a jittery localizer does not keep a parked robot from its photo', async () => {
  const rig = await missionRig({ faults: ['jittery-localizer'] });
  expect(await photosOfRun(rig)).toMatchObject([{ kind: 'step', flags: [] }]);
});

it.each(['cut-on-arrival', 'no-huffman-tables'] as const)(
  'D10: with %s, the photo opens in a strict decoder',
  async (fault) => {
    const rig = await missionRig({ faults: [fault], picture: noiseJpeg() });
    const [photo] = await photosOfRun(rig);
    const bytes = await rig.storage.files.read(photo!.filePath);
    expect(decode(bytes, { tolerantDecoding: false }).data).toEqual(decode(noiseJpeg()()).data);
    expect([...bytes.subarray(-2)]).toEqual([0xff, 0xd9]);
  },
);

it('D10: frames that stay cut fail the step, and the bridge is not pestered', async () => {
  const rig = await missionRig({ faults: ['cut-frames'], picture: noiseJpeg() });
  expect(await photosOfRun(rig)).toEqual([]);
  expect(rig.state().results[1]?.message).toContain('damaged or cut short');
  expect(rig.simulator.log.frames.length).toBeLessThan(40);
});

describe.each(['jazzy', 'minimal'] as const)('D11: a frozen camera on %s', (bridge) => {
  it('is marked on each photo, also the first, with no live view open', async () => {
    const rig = await missionRig({ bridge });
    await rig.start([...visit(3), ...visit(-2)]);
    await rig.clock.advanceUntil(() => rig.simulator.pose().x > 1);
    rig.simulator.setFault('frozen-camera');
    await rig.untilHeld();
    const photos = await rig.photos();
    expect(photos.map(({ flags }) => flags.includes('frozen'))).toEqual([true, true]);
  });

  it('is marked where it freezes as the robot turns at the end of its leg', async () => {
    const rig = await missionRig({ bridge });
    // The simulator makes frames only for a subscriber, and freezes on the last one made.
    (await bridgeClient(rig.clock, rig.simulator)).subscribe(TOPIC, {
      type: COMPRESSED_IMAGE_TYPE,
    });
    await rig.start([aStep('waypoint', { pose: aPose(3, 0, 2.5) }), aStep('capture')]);
    await rig.clock.advanceUntil(() => rig.simulator.pose().theta > 0.5);
    rig.simulator.setFault('frozen-camera');
    await rig.untilHeld();
    expect((await rig.photos())[0]?.flags).toContain('frozen');
  });

  it('says so in the live view once the robot has moved, until it thaws', async () => {
    const rig = await missionRig({ bridge });
    const { camera } = rig.robot;
    camera.watch(TOPIC);
    await rig.clock.advance(1000);
    rig.simulator.setFault('frozen-camera');
    await rig.clock.advance(3000);
    expect(camera.view.getState().notice).toBeNull();
    await photosOfRun(rig, visit(1));
    expect(camera.view.getState()).toMatchObject({
      notice: expect.stringContaining('frozen'),
      framesPerSec: 0,
    });
    rig.simulator.setFault('frozen-camera', false);
    await rig.clock.advance(1000);
    expect(camera.view.getState().notice).toBeNull();
  });
});

describe.each(['jazzy', 'minimal'] as const)(
  'D12: a stopped camera without stamps on %s',
  (bridge) => {
    it.each([0, 2000])('fails a capture, having run for %i ms', async (runningMs) => {
      const rig = await missionRig({ bridge, faults: ['zero-stamps'] });
      rig.simulator.setFault('stopped-camera', runningMs === 0);
      rig.robot.camera.watch(TOPIC);
      await rig.clock.advance(runningMs);
      rig.simulator.setFault('stopped-camera');
      await rig.clock.advance(8000);
      expect(rig.robot.camera.view.getState().notice).toBe(`No image on ${TOPIC}`);
      expect(await captureByHand(rig)).toMatchObject({ kind: 'failed', code: 'noImage' });
    });
  },
);

describe('a dark photo', () => {
  it('is taken once more, and the better one alone is kept', async () => {
    const rig = await missionRig({ faults: ['dark-frames'] });
    await rig.start(visit(1));
    await rig.clock.advanceUntil(() => rig.runner.activity.getState()?.phase === 'retaking');
    rig.simulator.setFault('dark-frames', false);
    await rig.untilHeld();
    expect(await rig.photos()).toMatchObject([{ flags: [] }]);
  });

  it('is kept and marked where the camera then stops', async () => {
    const rig = await missionRig({ faults: ['dark-frames'] });
    await rig.start(visit(1));
    await rig.clock.advanceUntil(() => rig.runner.activity.getState()?.phase === 'retaking');
    rig.simulator.setFault('stopped-camera');
    await rig.untilHeld();
    expect([rig.state().status, await rig.photos()]).toMatchObject([
      'succeeded',
      [{ flags: ['dark'] }],
    ]);
  });

  it('does not stand in for the new one, when its skipped step is redone', async () => {
    const rig = await missionRig({ faults: ['dark-frames'] });
    await rig.start(visit(1));
    await rig.clock.advanceUntil(() => rig.runner.activity.getState()?.phase === 'retaking');
    rig.runner.skip();
    rig.simulator.setFault('dark-frames', false);
    await rig.clock.advance(5000);
    await rig.redo();
    await rig.untilHeld();
    expect(await rig.photos()).toMatchObject([
      { flags: ['dark'] },
      { flags: [], id: rig.state().results[1]?.photoId },
    ]);
  });

  it('is not taken again from where the operator has driven to', async () => {
    const rig = await missionRig({ faults: ['dark-frames'] });
    await rig.start(visit(1));
    await rig.clock.advanceUntil(() => rig.runner.activity.getState()?.phase === 'retaking');
    rig.simulator.setFault('dark-frames', false);
    void rig.robot.motion.navigate({ owner: 'operator', pose: aPose(-2, 0), label: 'Away' });
    await rig.clock.advance(20_000);
    const [photo, ...others] = await rig.photos();
    const { pose } = readFrameNote(await rig.storage.files.read(photo!.filePath))!;
    expect([photo!.flags, others]).toEqual([['dark'], []]);
    expect(distanceM(pose, aPose(1, 0))).toBeLessThan(0.3);
  });
});

it('a restart between a photo and its step’s record files no second photo', async () => {
  const rig = await missionRig();
  const write = rig.storage.files.write.bind(rig.storage.files);
  const killOnPhoto = vi
    .spyOn(rig.storage.files, 'write')
    .mockImplementation(async (path, bytes) => {
      await write(path, bytes);
      if (path.includes('/photos/')) rig.kill();
    });
  await rig.start([...visit(1), ...visit(2)]);
  await rig.clock.advance(20_000);
  killOnPhoto.mockRestore();
  await reconcilePhotos(rig.storage);
  await rig.restart(1000);
  const [filed] = await rig.photos();
  expect(rig.state().results[1]?.photoId).toBeNull();
  await rig.clock.advanceThrough(Promise.resolve(rig.runner.resume()));
  await rig.clock.advanceUntil(() => rig.state().status === 'succeeded');
  expect((await rig.photos()).map(({ waypoint }) => waypoint?.number)).toEqual([1, 2]);
  expect(rig.state().results[1]?.photoId).toBe(filed!.id);
});

it('a photo that is marked for a retake does not stand in for the new one', async () => {
  const rig = await missionRig();
  const [photo] = await photosOfRun(rig, visit(1));
  const { kind, missionId, runId, lap, stepId, stepLabel, waypoint } = photo!;
  const filing = { kind, missionId, runId, lap, stepId, stepLabel, waypoint };
  await savePhotoReview(rig.storage.db, photo!.id, { ...NO_REVIEW, verdict: 'retake' });
  await rig.clock.advanceThrough(
    rig.photographer.capture({ filing, topic: '', settleSec: 0, timeoutSec: 5 }),
  );
  expect(await rig.photos()).toHaveLength(2);
});

it('a browser’s full storage, which comes with no message, is named in the pause', async () => {
  const rig = await missionRig();
  vi.spyOn(rig.storage.files, 'write').mockRejectedValue(
    new DOMException('', 'QuotaExceededError'),
  );
  await photosOfRun(rig, [aStep('capture', { onFailure: 'skip' })]);
  expect(rig.state().pause?.detail).toContain('storage is full');
});
