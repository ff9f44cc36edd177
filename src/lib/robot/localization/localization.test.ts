import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aPose } from '@test/support/builders';
import { amclPose, header, rosPose, sensingRig, tfEdge } from '@test/support/sensing';

const near = (x: number, y: number, theta = 0) => ({
  x: expect.closeTo(x),
  y: expect.closeTo(y),
  theta: expect.closeTo(theta),
  frame: 'map',
});

describe('from TF', () => {
  test.each(['base_link', 'base_footprint'])(
    'separate messages are merged down to %s',
    async (base) => {
      const { clock, sendTf, estimate } = sensingRig();
      sendTf(tfEdge('/map', '/odom', { x: 1, yaw: Math.PI / 2 }));
      sendTf(tfEdge('odom', base, { x: 2 }));
      await clock.advance(100);
      expect(estimate()).toEqual({
        kind: 'localized',
        source: 'tf',
        pose: near(1, 2, Math.PI / 2),
      });
    },
  );

  test('a namespaced robot is followed on its own TF, with or without prefixed frames', async () => {
    const { clock, link, sendTf, estimate } = sensingRig({ namespace: '/robot1' });
    sendTf(tfEdge('map', 'base_link', { x: 9 }));
    link.emitMessage('/robot1/tf', { transforms: [tfEdge('map', 'robot1/base_link', { x: 1 })] });
    await clock.advance(100);
    expect(estimate()).toMatchObject({ pose: near(1, 0) });
    expect(link.subscriptions.filter(({ topic }) => !topic.startsWith('/robot1/'))).toEqual([]);
  });

  test.each([
    [[], 'Nothing on /tf'],
    [
      [tfEdge('odom', 'base_link')],
      'It has not been placed on the map (no transform from map to odom)',
    ],
    [[tfEdge('map', 'odom')], 'No transform from odom to base_link'],
    [
      [tfEdge('map', 'odom'), tfEdge('base_footprint', 'base_link')],
      'No transform from odom to base_footprint',
    ],
  ])('L9: the missing link is named (%#)', async (edges, words) => {
    const { clock, sendTf, estimate } = sensingRig();
    sendTf(...edges);
    await clock.advance(100);
    const reason = `${words}, and no pose on /amcl_pose`;
    expect(estimate()).toEqual({ kind: 'notLocalized', reason, lastPose: null });
  });

  test('when TF stops, the older pose of the topic does not take its place', async () => {
    const { clock, link, sendTf, estimate } = sensingRig();
    link.emitMessage('/amcl_pose', amclPose(0, 0));
    sendTf(tfEdge('map', 'base_link', { x: 4 }));
    await clock.advance(3200);
    expect(estimate()).toEqual({
      kind: 'notLocalized',
      reason: 'The transform from map to base_link has stopped, and no pose on /amcl_pose',
      lastPose: near(4, 0),
    });
  });

  test('it changes 10 times a second at most, and not while the robot only trembles', async () => {
    const { clock, sendTf, localization } = sensingRig();
    let changes = 0;
    localization.estimate.subscribe(() => changes++);
    for (let tick = 1; tick <= 200; tick++) {
      sendTf(tfEdge('map', 'base_link', { x: Math.min(tick, 100) / 100 + (tick % 3) * 1e-4 }));
      await clock.advance(10);
    }
    expect(changes).toBe(10);
  });

  test('the stamp of the last move stays while the robot stands', async () => {
    const { clock, sendTf, localization } = sensingRig();
    for (const [index, x] of [0, 0.1, 0.2, 0.2, 0.2].entries()) {
      const stampMs = 1000 + 100 * index;
      sendTf(tfEdge('map', 'odom', { stampMs }), tfEdge('odom', 'base_link', { x, stampMs }));
      await clock.advance(100);
    }
    expect([localization.movedAtStampMs(), localization.latestStampMs()]).toEqual([1200, 1400]);
  });

  test('junk costs only itself', async () => {
    const { clock, link, sendTf, estimate } = sensingRig();
    const good = tfEdge('map', 'base_link', { x: 1 });
    fc.assert(
      fc.property(fc.jsonValue(), (junk) => {
        for (const { topic } of link.subscriptions) link.emitMessage(topic, junk);
        sendTf(junk, { ...good, header: junk }, { ...good, transform: junk }, good);
      }),
      { seed: 3, numRuns: 300 },
    );
    sendTf(
      tfEdge('map', 'base_link', { x: null as never }),
      tfEdge('map', 'base_link', { rotation: { x: 0, y: 0, z: 0, w: 0 } }),
      tfEdge('base_link', 'base_link'),
    );
    await clock.advance(100);
    expect(estimate()).toMatchObject({ pose: near(1, 0) });
  });
});

describe('from the pose topic', () => {
  const pose = rosPose(1, 2, 0.5);
  const typesOn = ({ link }: ReturnType<typeof sensingRig>, name: string) =>
    link.subscriptions.filter(({ topic }) => topic === name).map(({ type }) => type);

  test.each([
    ['PoseWithCovarianceStamped', amclPose(1, 2, 0.5)],
    ['PoseStamped', { header: header('/map'), pose }],
    ['Odometry', { ...amclPose(1, 2, 0.5), child_frame_id: 'base_link', twist: {} }],
    ['Pose', pose],
  ])('L9: a %s is used while TF lacks the map', async (_type, message) => {
    const { clock, link, sendTf, estimate } = sensingRig();
    sendTf(tfEdge('odom', 'base_link', { x: 7 }));
    link.emitMessage('/amcl_pose', message);
    await clock.advance(100);
    expect(estimate()).toEqual({ kind: 'localized', source: 'poseTopic', pose: near(1, 2, 0.5) });
  });

  test('a pose in another frame is refused', async () => {
    const { clock, link, estimate } = sensingRig();
    link.emitMessage('/amcl_pose', { header: header('odom'), pose });
    await clock.advance(100);
    expect(estimate()).toMatchObject({
      reason: expect.stringContaining('in the odom frame, not map'),
    });
  });

  test('a parked robot keeps its latched pose while connected, and not after a loss', async () => {
    const { clock, link, estimate } = sensingRig();
    link.emitMessage('/amcl_pose', amclPose(1, 2));
    await clock.advance(120_000);
    expect(estimate().kind).toBe('localized');
    link.setStatus('connecting');
    expect(estimate()).toEqual({
      kind: 'notLocalized',
      reason: 'Not connected',
      lastPose: near(1, 2),
    });
    link.emitMessage('/amcl_pose', amclPose(5, 5));
    link.setStatus('connected');
    await clock.advance(500);
    expect(estimate()).toMatchObject({ kind: 'notLocalized', lastPose: near(1, 2) });
  });

  test('a pose that odometry has left far behind is dropped', async () => {
    const { clock, link, sendTf, estimate } = sensingRig();
    sendTf(tfEdge('odom', 'base_link'));
    link.emitMessage('/amcl_pose', amclPose(1, 2));
    sendTf(tfEdge('odom', 'base_link', { x: 2.1 }));
    await clock.advance(100);
    expect(estimate()).toMatchObject({
      reason: expect.stringContaining('has not followed the robot'),
    });
  });

  test('the topic is subscribed with the type that the robot names', async () => {
    const rig = sensingRig({ poseTopic: '/robot_pose' }, (link) =>
      link.scripts.set('/rosapi/topic_type', () => ({ type: 'geometry_msgs/msg/PoseStamped' })),
    );
    expect(typesOn(rig, '/robot_pose')).toEqual([]);
    await rig.clock.advance(0);
    expect(typesOn(rig, '/robot_pose')).toEqual(['geometry_msgs/msg/PoseStamped']);
  });

  test('without rosapi the type is left to the bridge, and each message counts once', async () => {
    const rig = sensingRig({ poseTopic: '/robot_pose' });
    await rig.clock.advance(20_000);
    expect(typesOn(rig, '/robot_pose')).toEqual([null]);
    expect(rig.link.listenerCount('message:/robot_pose')).toBe(1);
  });

  test('the covariance becomes an ellipse', async () => {
    const { clock, link, localization } = sensingRig();
    link.emitMessage('/amcl_pose', amclPose(0, 0, 0, [0.05, 0.04, 0, 0, 0, 0, 0.04, 0.05]));
    await clock.advance(100);
    expect(localization.uncertainty.getState()).toEqual({
      majorM: expect.closeTo(0.3),
      minorM: expect.closeTo(0.1),
      angleRad: expect.closeTo(Math.PI / 4),
    });
    link.setStatus('connecting');
    expect(localization.uncertainty.getState()).toBeNull();
  });
});

describe('the initial pose', () => {
  test('is sent as AMCL needs it, and confirmed by a pose near it', async () => {
    const { clock, link, localization } = sensingRig();
    const result = localization.setInitialPose(aPose(1, 2, 1));
    await clock.advance(100);
    link.emitMessage('/amcl_pose', amclPose(1.1, 2, 1));
    expect(await clock.advanceThrough(result)).toBe('confirmed');
    const covariance = Object.assign(new Array(36).fill(0), { 0: 0.25, 7: 0.25, 35: 0.0685 });
    expect(link.published).toEqual([
      {
        topic: '/initialpose',
        type: 'geometry_msgs/msg/PoseWithCovarianceStamped',
        message: amclPose(1, 2, 1, covariance),
      },
    ]);
  });

  test.each([
    [1.005, 'sent'],
    [1.33, 'confirmed'],
  ])('set 35 cm from a robot at 1, which then is at %d, it is %s', async (x, answer) => {
    const { clock, link, localization } = sensingRig();
    link.emitMessage('/amcl_pose', amclPose(1, 2));
    await clock.advance(100);
    const result = localization.setInitialPose(aPose(1.35, 2));
    await clock.advance(100);
    link.emitMessage('/amcl_pose', amclPose(x, 2));
    expect(await clock.advanceThrough(result)).toBe(answer);
  });

  test('is not confirmed by a pose from before, or by one elsewhere', async () => {
    const { clock, link, localization } = sensingRig();
    link.emitMessage('/amcl_pose', amclPose(1, 2));
    await clock.advance(100);
    const result = localization.setInitialPose(aPose(1, 2));
    await clock.advance(1000);
    link.emitMessage('/amcl_pose', amclPose(5, 2));
    expect(await clock.advanceThrough(result)).toBe('sent');
    link.setStatus('connecting');
    expect(await localization.setInitialPose(aPose())).toBe('notSent');
  });
});

test('closing leaves no timer, subscription or listener', async () => {
  const { clock, link, close } = sensingRig();
  link.emitMessage('/battery_state', { percentage: 0.5 });
  await clock.advance(1600);
  close();
  await clock.advance(0);
  expect([clock.pendingTimers, link.subscriptions, link.eventNames()]).toEqual([0, [], []]);
});
