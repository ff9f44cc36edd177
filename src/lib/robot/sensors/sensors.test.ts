import { describe, expect, test } from 'vitest';

import { amclPose, header, rosPose, sensingRig, tfEdge, turnedBy } from '@test/support/sensing';

import type { GoalState } from '../motion/motion';

const at = (x: number, y: number) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

/** Beams a quarter turn apart, the first straight ahead. */
const aScan = (ranges: unknown[], stampMs = 0) => ({
  header: header('laser', stampMs),
  angle_min: 0,
  angle_increment: Math.PI / 2,
  range_min: 0.12,
  range_max: 3.5,
  ranges,
});

describe('the laser', () => {
  async function pointsOf(rig: ReturnType<typeof sensingRig>, scan: unknown) {
    rig.link.emitMessage('/scan', scan);
    await rig.clock.advance(100);
    return rig.sensors.laser.getState();
  }

  test.each([
    ['level', turnedBy(0), [at(11.1, 0), at(10.1, 2)]],
    ['turned', turnedBy(Math.PI / 2), [at(10.1, 1), at(8.1, 0)]],
    ['upside down', { x: 1, y: 0, z: 0, w: 0 }, [at(11.1, 0), at(10.1, -2)]],
    ['tilted 60° down', { x: 0, y: 0.5, z: 0, w: 0.866 }, [at(10.6, 0), at(10.1, 2)]],
  ])('L8: a %s lidar is placed through its mount', async (_name, rotation, points) => {
    const rig = sensingRig();
    rig.sendFixedTf(tfEdge('base_link', 'laser', { x: 0.1, rotation }));
    rig.sendTf(tfEdge('map', 'base_link', { x: 10 }));
    expect(await pointsOf(rig, aScan([1, 2]))).toEqual(points);
  });

  test('L10: of 1.2, null, 0 and 99 one is a point, drawn from the robot without TF', async () => {
    const rig = sensingRig();
    rig.link.emitMessage('/amcl_pose', amclPose(1, 1, Math.PI / 2));
    expect(await pointsOf(rig, aScan([1.2, null, 0, 99]))).toEqual([at(1, 2.2)]);
  });

  test('its mount is used with a pose from the topic, and is kept through a reconnect', async () => {
    const rig = sensingRig();
    rig.sendFixedTf(tfEdge('base_link', 'laser', { yaw: Math.PI }));
    rig.link.setStatus('connecting');
    rig.link.setStatus('connected');
    rig.link.emitMessage('/amcl_pose', amclPose(5, 0));
    expect(await pointsOf(rig, aScan([1]))).toEqual([at(4, 0)]);
  });

  test('a scan is placed where the turning robot was when it was made', async () => {
    const rig = sensingRig();
    rig.sendFixedTf(tfEdge('base_link', 'laser'));
    for (const step of [-1, 1, 3]) {
      rig.sendTf(tfEdge('map', 'base_link', { yaw: step * 0.05, stampMs: 9000 + step * 50 }));
    }
    expect(await pointsOf(rig, aScan([3], 9000))).toEqual([at(3, 0)]);
  });

  test('it is heard but not drawn without a pose, and goes when it stops', async () => {
    const rig = sensingRig();
    const { laser, isLaserHeard } = rig.sensors;
    expect([await pointsOf(rig, aScan([1])), isLaserHeard.getState()]).toEqual([[], true]);
    rig.link.emitMessage('/amcl_pose', amclPose(0, 0));
    await rig.clock.advance(100);
    expect(laser.getState()).toHaveLength(1);
    await rig.clock.advance(3000);
    expect([laser.getState(), isLaserHeard.getState()]).toEqual([[], false]);
  });

  test('a huge scan is thinned, and goes with the link', async () => {
    const rig = sensingRig();
    rig.link.emitMessage('/amcl_pose', amclPose(0, 0));
    expect(await pointsOf(rig, aScan(new Array(110_000).fill(1)))).toHaveLength(1100);
    rig.link.setStatus('connecting');
    expect(rig.sensors.laser.getState()).toEqual([]);
  });
});

describe('the plan', () => {
  function planRig() {
    const rig = sensingRig();
    return {
      ...rig,
      plan: rig.sensors.plan.getState,
      setGoal: (state: GoalState) =>
        rig.goal.set({
          owner: 'operator',
          pose: null,
          label: '',
          state,
          distanceRemainingM: null,
          message: '',
        }),
      sendPlan: (length: number, frame = 'map') =>
        rig.link.emitMessage('/plan', {
          header: header(frame),
          poses: Array.from({ length }, (_, x) => ({ pose: rosPose(x, 0) })),
        }),
    };
  }

  test('lasts as long as its goal, and a late one does not bring it back', async () => {
    const { clock, plan, setGoal, sendPlan } = planRig();
    setGoal('navigating');
    sendPlan(2);
    await clock.advance(60_000);
    expect(plan()).toEqual([at(0, 0), at(1, 0)]);
    setGoal('succeeded');
    sendPlan(2);
    expect(plan()).toEqual([]);
  });

  test('that the robot has left is not shown, and the next is asked for', async () => {
    const { clock, link, plan, setGoal, sendPlan, sendTf } = planRig();
    const { hurries } = link.subscriptions.find(({ topic }) => topic === '/plan')!;
    setGoal('navigating');
    sendPlan(5);
    const before = hurries!.getState();
    const lengths = [];
    for (const y of [0, 0.3, 2]) {
      sendTf(tfEdge('map', 'base_link', { x: 1.5, y }));
      await clock.advance(100);
      lengths.push(plan().length);
    }
    expect(lengths).toEqual([5, 5, 0]);
    expect(hurries!.getState()).not.toBe(before);
  });

  test('of an unseen goal goes once it stops coming', async () => {
    const { clock, plan, sendPlan } = planRig();
    sendPlan(5000);
    expect([plan().length, plan().at(-1)]).toEqual([1100, at(4999, 0)]);
    await clock.advance(10_000);
    expect(plan()).toEqual([]);
  });

  test('in another frame is drawn only through TF', () => {
    const { plan, sendPlan, sendTf } = planRig();
    sendPlan(1, 'odom');
    expect(plan()).toEqual([]);
    sendTf(tfEdge('map', 'odom', { y: 3 }));
    sendPlan(1, 'odom');
    expect(plan()).toEqual([at(0, 3)]);
  });
});
