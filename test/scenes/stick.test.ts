/* The stick's route, its message type and stamps, and what it says when it does not drive. */
import { describe, expect, test } from 'vitest';

import { aPose } from '@test/support/builders';
import {
  connectedRig,
  FULL_BRIDGES,
  holdStick,
  type RobotRig,
  robotRig,
} from '@test/support/robotRig';

const STILL = { linear: 0, angular: 0 };
const route = ({ robot }: RobotRig) => robot.motion.stickRoute.getState();
const fault = ({ robot }: RobotRig) => robot.motion.stickFault.getState();
const topicsOf = ({ simulator }: RobotRig, speed: number) => [
  ...new Set(simulator.log.velocities.filter(({ linear }) => linear === speed).map((v) => v.topic)),
];

async function driveBriefly(rig: RobotRig) {
  const stick = holdStick(rig);
  await rig.clock.advance(500);
  stick.release();
  await rig.clock.advance(1500);
}

describe.each(FULL_BRIDGES)('on %s', (bridge) => {
  test('the stick drives through an active smoother, and zeros go to both topics', async () => {
    const rig = await connectedRig({ bridge });
    expect(route(rig)).toBe('smoother');
    await driveBriefly(rig);
    expect(topicsOf(rig, 0.2)).toEqual(['/cmd_vel_nav']);
    expect(topicsOf(rig, 0)).toEqual(['/cmd_vel_nav', '/cmd_vel']);
  });

  test('by that route, a base with no timeout stands in a radio hole', async () => {
    const rig = await connectedRig({ bridge });
    holdStick(rig);
    await rig.clock.advance(1000);
    rig.simulator.stall();
    await rig.clock.advance(1500);
    expect(rig.simulator.velocity()).toEqual(STILL);
  });

  test('motion that a closed socket delivers after the zeros gets zeros too', async () => {
    const rig = await connectedRig({ bridge, profile: { velocityRoute: 'direct' } });
    const faults = new Set<unknown>();
    rig.robot.motion.stickFault.subscribe((each) => faults.add(each));
    const stick = holdStick(rig);
    await rig.clock.advance(500);
    rig.simulator.stallOpenSockets();
    await rig.clock.advance(300);
    rig.cut(0);
    stick.release();
    await rig.clock.advance(30_000);
    rig.simulator.resume();
    await rig.clock.advance(100);
    expect(rig.simulator.velocity().linear).toBe(0.2);
    await rig.clock.advance(1500);
    expect(rig.simulator.velocity()).toEqual(STILL);
    expect([faults.has('stillMoving'), fault(rig)]).toEqual([true, null]);
  });

  test('a stall of 1.6 s ends the touch, and says so until the finger lifts', async () => {
    const rig = await connectedRig({ bridge });
    const stick = holdStick(rig);
    await rig.clock.advance(500);
    rig.simulator.stall();
    await rig.clock.advance(1600);
    rig.simulator.resume();
    await rig.clock.advance(2000);
    expect([fault(rig), rig.simulator.velocity()]).toEqual(['interrupted', STILL]);
    stick.release();
    expect(fault(rig)).toBeNull();
  });
});

test.each(['the profile', 'the switch'])('%s makes it drive directly', async (means) => {
  const velocityRoute = means === 'the profile' ? 'direct' : 'auto';
  const rig = await connectedRig({ profile: { velocityRoute } });
  if (means === 'the switch') rig.robot.motion.setStickRoute('direct');
  await driveBriefly(rig);
  expect([route(rig), topicsOf(rig, 0.2)]).toEqual(['direct', ['/cmd_vel']]);
});

test('it drives directly until Nav2 is active, and again once it is not', async () => {
  const rig = await connectedRig({ faults: ['unlocalized'] });
  await driveBriefly(rig);
  expect([route(rig), topicsOf(rig, 0.2)]).toEqual([null, ['/cmd_vel']]);
  await rig.clock.advanceThrough(rig.robot.localization.setInitialPose(aPose()));
  await rig.clock.advanceUntil(() => route(rig) === 'smoother', 8000);
  rig.simulator.nav2.deactivate();
  holdStick(rig);
  await rig.clock.advance(300);
  expect([route(rig), rig.simulator.velocity().linear]).toEqual([null, 0.2]);
});

test('a smoother that feeds another topic is not used', async () => {
  const rig = await connectedRig({ profile: { cmdVelTopic: '/teleop/cmd_vel' } });
  await driveBriefly(rig);
  expect([route(rig), rig.simulator.log.velocities]).toEqual([null, []]);
});

test('D6: wheels that do not follow the stick are told of, until they do', async () => {
  const rig = await connectedRig({ faults: ['wheels-held'] });
  holdStick(rig);
  await rig.clock.advance(2500);
  expect(fault(rig)).toBeNull();
  await rig.clock.advance(3500);
  expect(fault(rig)).toBe('notMoving');
  rig.simulator.setFault('wheels-held', false);
  await rig.clock.advance(1000);
  expect(fault(rig)).toBeNull();
});

test('a robot that the collision monitor holds is freed by driving directly', async () => {
  const rig = await connectedRig({ faults: ['silent-lidar'] });
  holdStick(rig);
  await rig.clock.advance(6000);
  expect([fault(rig), route(rig)]).toEqual(['notMoving', 'smoother']);
  rig.robot.motion.setStickRoute('direct');
  await rig.clock.advance(3000);
  expect([fault(rig), rig.simulator.velocity().linear]).toEqual([null, 0.2]);
});

test("another console's driving gets no zeros from one that has let go", async () => {
  const rig = await connectedRig();
  const other = { ...rig, robot: rig.newRobot() };
  await driveBriefly(rig);
  const count = rig.simulator.log.velocities.length;
  holdStick(other);
  await rig.clock.advance(6000);
  const speeds = rig.simulator.log.velocities.slice(count).map(({ linear }) => linear);
  expect(new Set(speeds)).toEqual(new Set([0.2]));
  expect(rig.robot.motion.mover.getState()).toBe('unknown');
});

test.each([300, 550])(
  'at %i ms of latency the guess of Twist gives way to TwistStamped',
  async (latencyMs) => {
    const rig = robotRig({ faults: ['stamped-velocity'], latencyMs, isRecording: true });
    await rig.clock.advanceUntil(() => rig.robot.connection.roundTripMs.getState());
    holdStick(rig, 0.5);
    await rig.clock.advance(8000);
    expect(rig.simulator.velocity().linear).toBe(0.1);
    expect(rig.sent.filter(({ frame }) => frame.type === 'geometry_msgs/msg/Twist')).toEqual([]);
  },
);

test.each([{ clockSkewMs: -3_600_000 }, { clockSkewMs: 3_600_000 }])(
  "with %j, stamps are the robot's own time, and never ahead of it",
  async ({ clockSkewMs }) => {
    const rig = await connectedRig({
      faults: ['stamped-velocity'],
      clockSkewMs,
      isRecording: true,
    });
    await driveBriefly(rig);
    const robotEpochMs = rig.clock.now() - rig.clock.uptimeMs() + clockSkewMs;
    const agesMs = rig.sent
      .filter(({ frame }) => frame.op === 'publish' && frame.topic?.startsWith('/cmd_vel'))
      .map(({ atMs, frame }) => {
        const { sec, nanosec } = frame.msg.header.stamp;
        return robotEpochMs + atMs - (sec * 1000 + nanosec / 1e6);
      });
    expect(agesMs.length).toBeGreaterThan(5);
    expect(Math.min(...agesMs)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...agesMs)).toBeLessThan(200);
  },
);

test("stamps are zero where the robot's time is unknown", async () => {
  const profile = { velocityType: 'twistStamped' } as const;
  const rig = robotRig({
    bridge: 'minimal',
    faults: ['stamped-velocity'],
    profile,
    isRecording: true,
  });
  await rig.untilConnected();
  holdStick(rig);
  expect(rig.sent.at(-1)!.frame.msg.header.stamp).toEqual({ sec: 0, nanosec: 0 });
});

describe('strafing', () => {
  async function strafe(isHolonomic: boolean, forward: number, slide: number) {
    const profile = { isHolonomic, velocityRoute: 'direct' } as const;
    const rig = await connectedRig({ profile, isRecording: true });
    rig.robot.motion.grabStick().report(forward, 0, slide);
    await rig.clock.advance(1000);
    return rig.sent
      .filter(({ frame }) => frame.op === 'publish' && frame.topic === '/cmd_vel')
      .map(({ frame }) => frame.msg!.linear as { x: number; y: number });
  }

  test('is held to the top speed over the ground, and ends in zeros without a report', async () => {
    const sent = await strafe(true, 1, -9);
    const part = expect.closeTo(0.2 / Math.SQRT2);
    expect([sent[0]!.x, -sent[0]!.y]).toEqual([part, part]);
    expect(sent.slice(-3)).toMatchObject(Array(3).fill({ x: 0, y: 0 }));
  });

  test('is sent to no robot that is not marked as holonomic', async () => {
    expect(await strafe(false, 0, 1)).toEqual([]);
    expect((await strafe(false, 1, 1))[0]).toMatchObject({ x: 0.2, y: 0 });
  });
});
