import { describe, expect, it } from 'vitest';

import { bridgeClient } from '@test/support/bridgeClient';
import { ManualClock } from '@test/support/manualClock';
import { readLines, receivedIn, shapeOf } from '@test/support/recordings';
import { testSimulator } from '@test/support/simulator';

import { stampedPose, stampOf } from '../graph/messages';
import type { Simulator, SimulatorOptions } from '../simulator';
import { drawFloor, mapPose } from '../world/world';

type Frames = ReturnType<typeof receivedIn>;
type Staging = Partial<SimulatorOptions> & { prepare?(simulator: Simulator): void };

/** The depot's floor, without its shelves. */
const DEPOT = {
  grid: drawFloor({ x: 0, y: 0, widthM: 30, depthM: 15 }, [], 0.1),
  start: mapPose(5, 8),
};
const STATUS_TOPIC = '/navigate_to_pose/_action/status';
/** How much later than the real one a result may come. */
const GRACE_MS = 1000;
const poses = [mapPose(20, 8), mapPose(25, 8)].map((pose) => stampedPose(stampOf(0), pose));

/** What the recordings say was done to the robot. */
const DEEDS: Record<string, (simulator: Simulator) => unknown> = {
  'the lidar is silent': (simulator) => simulator.setFault('silent-lidar'),
  'the wheels are blocked': (simulator) => simulator.setFault('wheels-held'),
  'the lifecycle manager is told to pause': ({ nav2 }) => nav2.deactivate(),
  'bt_navigator is killed': ({ nav2 }) => nav2.killNavigator(),
  'bt_navigator is started again': ({ nav2 }) => nav2.restartNavigator(),
  'controller_server is held up until the goal aborts': ({ nav2 }) => nav2.abortNavigator(),
  'a second client sends a NavigateToPose goal': ({ sendGoal }) => sendGoal(mapPose(20, 8)),
  'a second client sends a FollowWaypoints goal': ({ send }) =>
    send('/follow_waypoints', { poses }),
  'a second client sends a NavigateThroughPoses goal': ({ send }) =>
    send('/navigate_through_poses', { poses }),
  'a second client sends a DriveOnHeading goal': ({ send }) =>
    send('/drive_on_heading', { target: { x: 9 }, speed: 0.35 }),
};

const unreachable: Staging = { prepare: ({ block }) => block({ x: 18.35, y: 3.2 }) };

/** Sends what the app sent, and does what was done to the robot, with the same pauses. */
async function replay(name: string, { prepare, ...options }: Staging = {}) {
  const lines = readLines(`test/fixtures/nav2/${name}.jsonl`);
  const clock = new ManualClock();
  const simulator = testSimulator(clock, {
    world: DEPOT,
    turnRadps: 1,
    ...options,
    rates: { feedbackHz: 20 },
  });
  const [client, other] = [
    await bridgeClient(clock, simulator),
    await bridgeClient(clock, simulator),
  ];
  const theirs = receivedIn(lines);
  const seenAt = theirs.find(({ values }) => values?.current_pose)?.values.current_pose.pose
    .position;
  if (seenAt) simulator.teleport(mapPose(seenAt.x, seenAt.y));
  prepare?.(simulator);
  other.subscribe(STATUS_TOPIC);

  let lastMs = 0;
  for (const { t, dir, frame } of lines) {
    await clock.advance(t - lastMs);
    lastMs = t;
    if (dir === 'send') client.socket.send(frame);
    if (dir === 'robot') DEEDS[frame]?.(simulator);
    if (frame.endsWith('every goal of /follow_path')) {
      expect(simulator.liveGoals()).toMatchObject([{ action: '/follow_path' }]);
      expect(simulator.velocity().linear).toBe(0.5);
      await other.call('/follow_path/_action/cancel_goal');
    }
    if (frame.includes('"action_result"')) await client.awaitReply(JSON.parse(frame).id, GRACE_MS);
  }
  await clock.advance(400);
  const wasMoving = lines
    .filter(({ frame }) => frame.startsWith('cmd_vel became'))
    .at(-1)
    ?.frame.includes('non-zero');
  const statuses = other
    .messages(STATUS_TOPIC)
    .map(({ status_list }) => status_list.map(({ status }: { status: number }) => status));
  return {
    clock,
    simulator,
    statuses,
    theirs,
    ours: client.frames(),
    wasMoving: wasMoving ?? false,
  };
}

const resultsIn = (frames: Frames) =>
  frames
    .filter(({ op }) => op === 'action_result')
    .map(({ id, status, result, values }) => ({
      id,
      status,
      result,
      shape: shapeOf(values),
      refusal: result ? undefined : values,
      codes: [values, ...(values.missed_waypoints ?? [])].map((each) => each.error_code),
    }));
const feedbackIn = (frames: Frames) => frames.filter(({ op }) => op === 'action_feedback');
const recoveriesIn = (frames: Frames) => [
  ...new Set(feedbackIn(frames).map(({ values }) => values.number_of_recoveries)),
];

describe('ends as real Nav2 did, with the same results and the robot moving or not', () => {
  it.each<[string, Staging?]>([
    ['goal-success'],
    ['cancel'],
    ['preempt-by-second-client'],
    ['rejected-before-initial-pose', { faults: ['unlocalized'] }],
    ['abort-102-lidar-silent'],
    ['abort-203-start-off-map'],
    ['abort-204-goal-off-map'],
    ['abort-208-unreachable-with-recoveries', unreachable],
    ['abort-105-wheels-blocked'],
    [
      'abort-0-other-navigator-busy',
      { prepare: ({ send }) => send('/navigate_through_poses', { poses }) },
    ],
    ['abort-0-while-the-controller-drives-on'],
    ['stop-during-recovery-spin', unreachable],
    ['stick-during-goal'],
    ['stop-against-follow-waypoints'],
    ['stop-against-navigate-through-poses'],
    ['stop-against-drive-on-heading'],
    ['nav2-deactivated-mid-run'],
    ['navigator-killed-and-restarted'],
    ['behavior-action-steps', { prepare: ({ block }) => block({ x: 4.2, y: 8 }, 0.2) }],
  ])('%s', async (name, staging) => {
    const { simulator, ours, theirs, wasMoving } = await replay(name, staging);
    expect(resultsIn(ours)).toEqual(resultsIn(theirs));
    expect(Object.values(simulator.velocity()).some(Boolean)).toBe(wasMoving);
    for (const { action, values } of feedbackIn(ours)) {
      const real = feedbackIn(theirs).find((frame) => frame.action === action);
      if (real) expect(shapeOf(values)).toEqual(shapeOf(real.values));
    }
  });
});

describe('gets there as real Nav2 did', () => {
  it.each<[string, Staging?]>([
    ['abort-105-wheels-blocked'],
    ['abort-208-unreachable-with-recoveries', unreachable],
  ])('counts the same recoveries in %s', async (name, staging) => {
    const { ours, theirs } = await replay(name, staging);
    expect(recoveriesIn(ours)).toEqual(recoveriesIn(theirs));
  });

  it('starts the next waypoint after a canceled leg', async () => {
    const { statuses } = await replay('stop-against-follow-waypoints');
    expect(statuses).toEqual([[1], [2], [3], [5], [5, 1], [5, 2]]);
  });

  it('lists nothing more after the navigator was killed, while the robot drives to the end', async () => {
    const { statuses, simulator } = await replay('navigator-killed-and-restarted');
    expect(statuses).toEqual([[1], [2]]);
    expect(simulator.pose().x).toBeCloseTo(8, 0);
  });

  it("alternates the smoother's zeros with the stick for a second after a cancel", async () => {
    const { simulator } = await replay('stick-during-goal');
    const endedMs = simulator.log.goalEnds[0]!.atMs;
    const speedAt = (ms: number) => {
      const [from, to] = [simulator.pose(endedMs + ms), simulator.pose(endedMs + ms + 500)];
      return 2 * Math.hypot(to.x - from.x, to.y - from.y);
    };
    expect(speedAt(400)).toBeGreaterThan(0.02);
    expect(speedAt(400)).toBeLessThan(0.1);
    expect(speedAt(1200)).toBeCloseTo(0.2);
  });
});
