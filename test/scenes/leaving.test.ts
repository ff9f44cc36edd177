/* A bridge destroys what a leaving client held alone, and some releases hang on that. */
import { describe, expect, test } from 'vitest';

import { createRobot } from '@/lib/robot/createRobot';
import { watchHealth } from '@/lib/robot/health/watchHealth';
import { requireLink } from '@/lib/session/connection';
import { checkSaveProfile } from '@/lib/session/profiles';
import { aPose, aProfile } from '@test/support/builders';
import { connectedRig, watchApp } from '@test/support/robotRig';
import { agree, sessionRig } from '@test/support/sessionRig';

type Rig = Awaited<ReturnType<typeof sessionRig>>;

const lineOf = (rig: Rig, wanted: string) =>
  rig
    .session()
    .health.report.getState()
    .lines.find(({ item }) => item === wanted)!;
const statusOf = (rig: Rig) => rig.session().robot.connection.status.getState();
const save = (rig: Rig, changes: object) =>
  rig.clock.advanceThrough(agree(checkSaveProfile(rig.sessions, aProfile(changes))));

async function underWay() {
  const rig = await sessionRig();
  void rig.motion().navigate({ owner: 'operator', pose: aPose(5, 0), label: '' });
  await rig.clock.advance(1500);
  return rig;
}

test('a console that stays holds all that a visitor used, but for its own view of /tf_static', async () => {
  const { clock, simulator, sent } = await connectedRig({ isRecording: true });
  const advertised = new Set<unknown>();
  const app = watchApp(clock, simulator.dial, ({ op, topic }) => {
    if (op === 'advertise') advertised.add(topic);
  });
  const visitor = createRobot({ profile: aProfile(), ...app });
  await clock.advance(8000);
  visitor.motion.stop();
  await clock.advance(3000);
  await clock.advanceThrough(visitor.close());
  await clock.advance(1000);

  const destroyed = simulator.log.destroyedSubscriptions.map(({ topic }) => topic);
  expect(destroyed.filter((topic) => topic !== 'tf_static')).toEqual([]);
  const held = sent.filter(({ frame }) => frame.op === 'advertise').map(({ frame }) => frame.topic);
  expect(new Set(held)).toEqual(advertised);
});

describe('saving the robot’s settings', () => {
  test('keeps the link, destroys nothing, and shows the robot as before', async () => {
    const rig = await sessionRig({ bridge: 'fragile', faults: ['laser-turned'] });
    const sockets = rig.simulator.socketCount();
    for (const changes of [{ maxLinear: 0.3 }, { scanTopic: '/other' }, { maxLinear: 0.4 }]) {
      await save(rig, changes);
      expect(statusOf(rig)).toBe('connected');
      await rig.clock.advance(4000);
    }
    const { health, robot } = rig.session();
    expect(rig.simulator.log.destroyedSubscriptions).toEqual([]);
    expect(rig.simulator.socketCount()).toBeLessThanOrEqual(sockets + 1);
    expect(health.report.getState().lines.filter(({ state }) => state !== 'fine')).toEqual([]);
    expect(robot.sensors.unplacedLaserFrame.getState()).toBeNull();
    robot.motion.grabStick().report(1, 0);
    await rig.clock.advance(50);
    expect(robot.motion.velocity.getState().linear).toBe(0.4);
  });

  test('with another address leaves the old one, as does closing', async () => {
    const rig = await sessionRig();
    await save(rig, { port: 9091 });
    expect(statusOf(rig)).toBe('connecting');
    await rig.clock.advanceThrough(rig.sessions.switchTo(null));
    await rig.clock.advance(1000);
    expect(rig.simulator.socketCount()).toBe(0);
  });
});

test('with the check out of view, a healthy robot is asked nothing', async () => {
  const { robot, clock, sent } = await connectedRig({ isRecording: true });
  watchHealth(robot, clock);
  await clock.advance(15_000);
  const calls = () => sent.filter(({ frame }) => frame.op === 'call_service');
  const before = calls().length;
  await clock.advance(70_000);
  expect(before).toBeGreaterThan(0);
  expect(calls().slice(before)).toEqual([]);
});

describe('a bridge that hangs during a goal', () => {
  test('is still to be restarted after a restart of the app, and the warning stays', async () => {
    const rig = await underWay();
    rig.simulator.setUnresponsive();
    await rig.restart(1000);
    const statuses = [statusOf(rig)];
    rig.session().robot.connection.status.subscribe((status) => statuses.push(status));
    const refusal = requireLink(rig.session(), new AbortController().signal).catch(String);
    await rig.clock.advance(30_000);

    expect(statuses).toEqual(['connecting', 'error']);
    expect(lineOf(rig, 'bridge').advice).toMatch(/^Restart rosbridge.*2\.8\.0/);
    expect(rig.motion().mayStillBeMoving.getState()).toBe(true);
    expect(await refusal).toMatch(/Restart rosbridge.*may still be moving/);
  });

  test('is taken as it is, through restarts, once the user says that it has changed', async () => {
    const rig = await sessionRig();
    rig.simulator.setUnresponsive();
    await rig.restart(1000);
    await rig.clock.advance(15_000);
    expect(lineOf(rig, 'bridge').remedy).toBe('bridgeChanged');
    rig.session().robot.connection.noteBridgeChanged();
    await rig.untilConnected();
    await rig.restart(1000);
    await rig.clock.advance(15_000);
    expect([statusOf(rig), lineOf(rig, 'bridge').state]).toEqual(['connected', 'unknown']);
  });
});

test('an outage of 8 s during a goal sent by hand needs no Retry', async () => {
  const rig = await underWay();
  rig.simulator.refuseDials();
  rig.simulator.dropSockets();
  await rig.clock.advance(8000);
  expect(statusOf(rig)).toBe('error');
  rig.simulator.refuseDials(false);
  await rig.clock.advance(10_000);
  expect(statusOf(rig)).toBe('connected');
});

describe('with no rosapi', () => {
  test('a robot that sends nothing is first taken to have a namespace', async () => {
    const rig = await sessionRig({ rosapi: false, faults: ['namespaced'] });
    await rig.clock.advance(3000);
    expect(lineOf(rig, 'localization').finding).toContain('may be under a namespace');
    expect(JSON.stringify(rig.session().health.report.getState())).not.toContain('SLAM');
  });

  test('a robot that takes TwistStamped is offered that, and then moves', async () => {
    const rig = await sessionRig({ rosapi: false, faults: ['stamped-velocity'] });
    async function speedOnPush() {
      const touch = rig.motion().grabStick();
      const stop = rig.clock.every(100, () => touch.report(1, 0));
      await rig.clock.advance(2000);
      const { linear } = rig.simulator.velocity();
      stop();
      touch.release();
      await rig.clock.advance(2000);
      return linear;
    }
    expect(await speedOnPush()).toBe(0);
    expect(rig.session().health.report.getState().isVelocityGuessed).toBe(true);
    await save(rig, lineOf(rig, 'velocity').fixes![0]!.changes);
    await rig.clock.advance(2000);
    expect(await speedOnPush()).toBeCloseTo(0.2);
  });
});
