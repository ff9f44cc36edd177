/* Facing a gauge and finding it again, on a simulator that stops at Nav2's tolerance. */
import { describe, expect, it, vi } from 'vitest';

import { toDegrees } from '@/lib/base/text';
import { findCaptureReference, listRunPhotos, savePhotoReview } from '@/lib/db/photos';
import type { MissionStep } from '@/lib/model/mission';
import { NO_REVIEW } from '@/lib/model/photo';
import { createWarehouse, WAREHOUSE_PLACES } from '@/lib/sim/world/warehouse';
import { aPose, aStep } from '@test/support/builders';
import { missionRig } from '@test/support/missionRig';

type Rig = Awaited<ReturnType<typeof missionRig>>;

const facing = (pose = aPose(2, 0, 1.5)) => aStep('waypoint', { pose, facesSubject: true });
const spins = ({ simulator }: Rig) =>
  simulator.log.goals.filter(({ action }) => action === '/spin');
const untilTurning = (rig: Rig) =>
  rig.clock.advanceUntil(() => rig.simulator.liveGoals().some(({ action }) => action === '/spin'));

async function photosOfRun(rig: Rig, steps: MissionStep[]) {
  await rig.start(steps);
  await rig.untilHeld(600_000);
  return rig.photos();
}

describe('facing the subject', () => {
  async function degreesOff(options: Parameters<typeof missionRig>[0]) {
    const rig = await missionRig(options);
    const poses = Array.from({ length: 12 }, (_, at) => aPose(at % 4, -(at % 3), at * 1.1));
    const photos = await photosOfRun(
      rig,
      poses.flatMap((pose) => [facing(pose), aStep('capture')]),
    );
    expect([photos.length, spins(rig).length > 6]).toEqual([12, true]);
    return photos.map(({ offset }) => toDegrees(offset!.turnRad));
  }

  it.each(['jazzy', 'humble'] as const)('leaves each photo within 5°, on %s', async (bridge) => {
    expect(Math.max(...(await degreesOff({ bridge })))).toBeLessThanOrEqual(5);
  });

  it('allows for a stock overshoot at once, and for a larger one from the second turn on', async () => {
    const over = async (spinOvershootRad: number) =>
      (await degreesOff({ spinOvershootRad })).filter((off) => off > 5);
    expect([await over(0.15), await over(0.18)]).toEqual([[], [6]]);
  });

  it('does not go by a heading from before a short leg, where TF lags', async () => {
    const rig = await missionRig({ faults: ['late-tf'], turnRadps: 3 });
    const poses = [0.1, -0.17, 0.24, -0.31, 0.38, -0.45, 0.52].map((theta) => aPose(0, 0, theta));
    const photos = await photosOfRun(
      rig,
      poses.flatMap((pose) => [facing(pose), aStep('capture')]),
    );
    expect(photos.map(({ offset }) => toDegrees(offset!.turnRad) <= 5)).toEqual(
      poses.map(() => true),
    );
  });

  it('turns for a waypoint’s second photo where that alone is taken again', async () => {
    const rig = await missionRig();
    const [, second] = await photosOfRun(rig, [
      facing(),
      aStep('capture'),
      aStep('capture'),
      facing(aPose(0, 0)),
    ]);
    await savePhotoReview(rig.storage.db, second!.id, { ...NO_REVIEW, verdict: 'retake' });
    await rig.redo();
    await rig.untilHeld();
    expect(spins(rig)).toHaveLength(2);
    expect(toDegrees((await rig.photos())[2]!.offset!.turnRad)).toBeLessThanOrEqual(5);
  });

  it('turns once, by 20° at most', async () => {
    const rig = await missionRig();
    await rig.start([
      facing(),
      aStep('wait', { durationSec: 2 }),
      aStep('capture'),
      aStep('capture'),
    ]);
    await rig.clock.advanceUntil(() => rig.state().index === 1);
    await rig.clock.advance(1000);
    rig.simulator.teleport(aPose(2, 0, 0.5));
    await rig.untilHeld();
    expect(spins(rig).map(({ args }) => toDegrees(Number(args.target_yaw)))).toEqual([16]);
  });

  const spin = {
    target: '/backup',
    msgType: 'nav2_msgs/action/BackUp',
    payload: '{"target":{"x":0.1},"speed":0.2}',
  };
  it.each([
    ['it is switched off', {}, [{ ...facing(), facesSubject: false }]],
    ['the robot is not known to have Spin', { bridge: 'minimal' }, [facing()]],
    ['an action has placed the robot', {}, [facing(), aStep('action', spin)]],
    ['the robot stopped on its heading', { stopsExactly: true }, [facing()]],
  ] as const)('does not turn where %s', async (_, options, steps) => {
    const rig = await missionRig(options);
    expect(await photosOfRun(rig, [...steps, aStep('capture')])).toHaveLength(1);
    expect(spins(rig)).toEqual([]);
  });

  it('takes the photo where the turn fails', async () => {
    const rig = await missionRig();
    await rig.start([facing(), aStep('capture', { timeoutSec: 2 })]);
    await untilTurning(rig);
    rig.simulator.setFault('wheels-held');
    await rig.untilHeld();
    expect([rig.state().status, (await rig.photos()).length]).toEqual(['succeeded', 1]);
  });

  it.each(['pause', 'stop'] as const)('is shown as a phase, and ends at %s', async (command) => {
    const rig = await missionRig();
    await rig.start([facing(), aStep('capture'), facing(aPose(0, 0))]);
    await untilTurning(rig);
    rig.simulator.setFault('wheels-held');
    expect(rig.runner.activity.getState()).toEqual({ phase: 'facing' });
    if (command === 'pause') rig.runner.pause();
    else rig.robot.motion.stop();
    await rig.clock.advance(500);
    expect(rig.simulator.liveGoals()).toEqual([]);
    await rig.clock.advance(10_000);
    expect([rig.state().status, spins(rig).length]).toEqual([
      command === 'pause' ? 'paused' : 'aborted',
      1,
    ]);
  });
});

describe('a marked gauge', () => {
  const GAUGE = { left: 0.35, top: 0.14, right: 0.65, bottom: 0.67 };
  const capture = aStep('capture');
  const fromDock = [
    aStep('waypoint', { pose: WAREHOUSE_PLACES.dock }),
    facing(WAREHOUSE_PLACES.pump),
    capture,
  ];

  async function markedRig() {
    const rig = await missionRig({ world: createWarehouse(), cameraWidth: 320, speedMps: 2 });
    const [earlier] = await photosOfRun(rig, fromDock);
    rig.simulator.settings.stopsExactly = true;
    const [photo] = await photosOfRun(rig, fromDock);
    rig.simulator.settings.stopsExactly = false;
    const distinctness = await rig.photographer.subjects.mark(photo!, GAUGE);
    await rig.clock.advance(100);
    const readEarlier = async () => (await listRunPhotos(rig.storage.db, earlier!.runId!))[0]!;
    const reference = (await findCaptureReference(rig.storage.db, 'profile', capture.id))!;
    return { rig, distinctness, readEarlier, reference };
  }

  it('is found in earlier photos and in new ones, until it is unmarked', async () => {
    const { rig, distinctness, readEarlier, reference } = await markedRig();
    const found = { flags: [], isSearched: true, subjectBox: expect.anything() };
    expect([distinctness, reference.subjectBox, reference.runId]).toEqual([
      'distinct',
      GAUGE,
      null,
    ]);
    expect(await readEarlier()).toMatchObject(found);
    expect(await photosOfRun(rig, fromDock)).toMatchObject([found]);
    await rig.photographer.subjects.unmark(reference);
    await rig.clock.advance(100);
    expect((await readEarlier()).subjectBox).toBeNull();
  });

  it('is searched for in slices, so that Stop reaches the robot before the search ends', async () => {
    const { rig } = await markedRig();
    const { clock, appClock, photographer, robot, simulator } = rig;
    const { assess } = photographer.subjects;
    const zerosAfterStop: number[] = [];
    vi.spyOn(photographer.subjects, 'assess').mockImplementation(async (frame, filing) => {
      // Each piece of the search takes a slice's time, as on a slow phone.
      let workMs = 0;
      appClock.uptimeMs = () => clock.uptimeMs() + (workMs += 16);
      appClock.after = (delayMs, action) => clock.after(Math.max(1, delayMs), action);
      const before = simulator.log.velocities.length;
      clock.after(0, () => robot.motion.stop());
      const assessment = await assess(frame, filing);
      appClock.uptimeMs = clock.uptimeMs;
      zerosAfterStop.push(simulator.log.velocities.length - before);
      return assessment;
    });
    await photosOfRun(rig, fromDock);
    await clock.advance(1000);
    expect(rig.state().status).toBe('aborted');
    expect(zerosAfterStop[0]).toBeGreaterThan(0);
  });

  it('is not confirmed in a photo of something else, which is taken twice and kept once', async () => {
    const { rig } = await markedRig();
    const phases = new Set<string | undefined>();
    rig.runner.activity.subscribe((activity) => phases.add(activity?.phase));
    const photos = await photosOfRun(rig, [facing(WAREHOUSE_PLACES.aisle), capture]);
    expect(photos).toMatchObject([{ flags: ['subjectUnconfirmed'], subjectBox: null }]);
    expect(phases).toContain('retaking');
  });
});
