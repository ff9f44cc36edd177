import { describe, expect, it } from 'vitest';

import { simulatorScene } from '@test/support/simulatorScene';

import { distanceM, offsetBetween } from '../../base/geometry/pose';
import { stampedPose, stampOf } from '../graph/messages';
import { mapPose } from '../world/world';

type Client = Awaited<ReturnType<typeof simulatorScene>>['client'];

const at = (x: number, y: number) => stampedPose(stampOf(0), mapPose(x, y));
const stateOf = async (client: Client, node: string) =>
  (await client.call(`${node}/get_state`)).values.current_state.label;
const manage = async (client: Client, command: number) =>
  (await client.call('/lifecycle_manager_navigation/manage_nodes', { command })).values.success;
const setPose = (client: Client) =>
  client.send({ op: 'publish', topic: '/initialpose', msg: { header: { frame_id: 'map' } } });

describe('the velocity chain', () => {
  it('stops the base a second after the last message on /cmd_vel_nav', async () => {
    const { clock, simulator, client } = await simulatorScene();
    client.drive(0.2, 0, '/cmd_vel_nav');
    await clock.advance(5000);
    expect(simulator.pose().x).toBeCloseTo(0.21);
  });

  it('holds the robot short of a wall, nearer to which /cmd_vel can drive', async () => {
    const { clock, simulator, client } = await simulatorScene();
    const stop = clock.every(100, () => client.drive(0.5, 0, '/cmd_vel_nav'));
    await clock.advance(15_000);
    stop();
    await clock.advance(2000);
    const heldX = simulator.pose().x;
    client.drive(0.5);
    await clock.advance(2000);
    expect(simulator.pose().x - heldX).toBeCloseTo(0.1, 1);
  });

  it.each(['silent-lidar', 'unlocalized'] as const)('passes nothing under %s', async (fault) => {
    const { clock, simulator, client } = await simulatorScene({ faults: [fault] });
    client.drive(0.2, 0, '/cmd_vel_nav');
    await clock.advance(2000);
    expect(simulator.pose().x).toBe(0);
    client.drive(0.2);
    await clock.advance(1002);
    expect(simulator.pose().x).toBeCloseTo(0.2);
  });

  it('shows through rosapi, under the namespace', async () => {
    const { client } = await simulatorScene({ namespace: '/r' });
    const nodes = async (side: string, topic: string) =>
      (await client.call(`/rosapi/${side}`, { topic })).values[side];
    expect(await nodes('subscribers', '/r/cmd_vel_nav')).toEqual(['/r/velocity_smoother']);
    expect(await nodes('subscribers', '/r/cmd_vel_smoothed')).toEqual(['/r/collision_monitor']);
    expect(await nodes('publishers', '/r/cmd_vel')).toContain('/r/collision_monitor');
  });

  it('lets a stick slow a goal down, but not end it', async () => {
    const { clock, simulator, client } = await simulatorScene();
    const id = client.navigate(5, 0);
    clock.every(100, () => client.drive(-0.5));
    await clock.advance(1000);
    const fromX = simulator.pose().x;
    await clock.advance(4000);
    expect((simulator.pose().x - fromX) / 4).toBeCloseTo(0.25, 1);
    expect((await client.awaitReply(id)).status).toBe(4);
  });
});

describe('the lifecycle', () => {
  it('waits for a pose, and answers is_active only then', async () => {
    const { clock, client } = await simulatorScene({ faults: ['unlocalized'] });
    client.send({
      op: 'call_service',
      id: 'is',
      service: '/lifecycle_manager_navigation/is_active',
    });
    await clock.advance(3000);
    expect([client.reply('is'), await stateOf(client, '/bt_navigator')]).toEqual([
      undefined,
      'inactive',
    ]);
    setPose(client);
    expect((await client.awaitReply('is')).values.success).toBe(true);
    expect(await stateOf(client, '/velocity_smoother')).toBe('active');
  });

  it('gives up after 60 s, and then needs a reset and a start', async () => {
    const { clock, client } = await simulatorScene({ faults: ['unlocalized'] });
    await clock.advance(60_000);
    setPose(client);
    expect(await stateOf(client, '/bt_navigator')).toBe('inactive');
    expect([await manage(client, 0), await manage(client, 3), await manage(client, 0)]).toEqual([
      false,
      true,
      true,
    ]);
    expect((await client.awaitReply(client.navigate(1, 0))).status).toBe(4);
  });
});

describe('the servers', () => {
  it('stop within the tolerance, and elsewhere for each seed', async () => {
    const misses = new Set<number>();
    for (const seed of [1, 2, 3, 4, 5]) {
      const { simulator, client } = await simulatorScene({ seed });
      await client.awaitReply(client.navigate(3, -1, 2));
      const miss = offsetBetween(simulator.pose(), mapPose(3, -1, 2));
      expect(miss.distanceM).toBeLessThan(0.25);
      expect((miss.turnRad * 180) / Math.PI).toSatisfy((degrees) => degrees > 8.9 && degrees < 14);
      misses.add(miss.distanceM);
    }
    expect(misses.size).toBe(5);
  });

  it('give up on a blocked goal within a second where the tree has no retries', async () => {
    const { client } = await simulatorScene({ faults: ['blocked-goal'], recoveryRetries: 0 });
    expect((await client.awaitReply(client.navigate(4, -1), 1000)).values.error_code).toBe(208);
  });

  it('can be slow to accept, and a cancel meanwhile finds nothing', async () => {
    const { clock, simulator, client } = await simulatorScene({ faults: ['slow-accept'] });
    simulator.send('/spin', { target_yaw: 9 });
    expect((await client.call('/spin/_action/cancel_goal')).values.goals_canceling).toEqual([]);
    await clock.advance(2100);
    expect(simulator.liveGoals()).toMatchObject([{ action: '/spin' }]);
  });

  it('cannot be reached while the navigator is dead, and know no goal once it is back', async () => {
    const { clock, simulator, client } = await simulatorScene({ faults: ['navigator-restarts'] });
    client.subscribe('/navigate_to_pose/_action/status');
    const id = client.navigate(5, 0);
    await clock.advance(2500);
    const [{ goal_info }] = client.messages('/navigate_to_pose/_action/status')[0].status_list;
    const cancel = async () =>
      (await client.call('/navigate_to_pose/_action/cancel_goal', { goal_info })).values;
    expect(await cancel()).toMatch(/does not exist/);
    await clock.advance(2000);
    expect((await cancel()).return_code).toBe(2);
    expect([client.reply(id), simulator.liveGoals()]).toEqual([
      undefined,
      [{ action: '/follow_path', pose: null }],
    ]);
  });

  it('report success from afar where the controller alone is canceled', async () => {
    const { clock, simulator, client } = await simulatorScene();
    const id = client.navigate(5, 0);
    await clock.advance(1500);
    await client.call('/follow_path/_action/cancel_goal');
    expect((await client.awaitReply(id, 100)).status).toBe(4);
    expect(simulator.pose().x).toBeLessThan(1);
  });

  it('plan between any two poses without moving, and follow that path', async () => {
    const { simulator, client } = await simulatorScene();
    const compute = (goal: object, start: object) =>
      client.act('/compute_path_to_pose', 'ComputePathToPose', { goal, start, use_start: true });
    expect((await compute(at(1, 1), at(40, 0))).values.error_code).toBe(203);
    const { path } = (await compute(at(4, 3), at(0, 0))).values;
    expect(simulator.pose()).toEqual(mapPose(0, 0));
    expect((await client.act('/follow_path', 'FollowPath', { path })).status).toBe(4);
    expect(distanceM(simulator.pose(), { x: 4, y: 3 })).toBeLessThan(0.25);
  });

  it("repeat assisted teleop's last command until its allowance ends", async () => {
    const { clock, simulator, client } = await simulatorScene();
    clock.after(100, () => client.drive(0.2, 0, '/cmd_vel_teleop'));
    const { values } = await client.act('/assisted_teleop', 'AssistedTeleop', {
      time_allowance: { sec: 5 },
    });
    expect(values.error_code).toBe(731);
    expect(simulator.pose().x).toBeCloseTo(1, 1);
  });

  it('warn on /rosout, and show a cart in the local costmap', async () => {
    const { simulator, client } = await simulatorScene();
    simulator.block({ x: 1.2, y: 0 });
    await client.awaitReply(client.navigate(1.2, 0));
    for (const topic of ['/rosout', '/local_costmap/costmap']) client.subscribe(topic);
    await client.call('/empty');
    expect(client.messages('/rosout').slice(-2)).toMatchObject([
      { level: 30, name: 'planner_server' },
      { level: 40, name: 'bt_navigator', msg: 'Goal failed' },
    ]);
    const [{ header, data }] = client.messages('/local_costmap/costmap');
    expect([header.frame_id, data.length, data.includes(100), data.includes(0)]).toEqual([
      'odom',
      3600,
      true,
      true,
    ]);
  });
});

describe('the dock', () => {
  it('charges from docking until the robot drives off', async () => {
    const { clock, simulator, client } = await simulatorScene();
    await client.awaitReply(client.navigate(3, 0));
    expect((await client.act('/dock_robot', 'DockRobot')).values.success).toBe(true);
    await clock.advance(360_000);
    expect(simulator.charge()).toBeCloseTo(0.92);
    client.drive(0.1);
    await clock.advance(10);
    expect(simulator.isDocked()).toBe(false);
  });

  it('fails where it gives no power, and Nav2 looks at the battery', async () => {
    const { client } = await simulatorScene({ faults: ['dead-dock', 'dock-checks-charge'] });
    expect(await client.act('/dock_robot', 'DockRobot')).toMatchObject({
      status: 6,
      values: { success: false, error_code: 906 },
    });
  });

  it('of a TurtleBot 4 is found only from near by', async () => {
    const { simulator, client } = await simulatorScene({ faults: ['turtlebot4-dock'] });
    const dock = () => client.act('/dock', 'irobot_create_msgs/action/Dock');
    const undock = () => client.act('/undock', 'irobot_create_msgs/action/Undock');
    expect((await undock()).result).toBe(false);
    simulator.teleport(mapPose(3, 0));
    expect((await dock()).result).toBe(false);
    simulator.teleport(mapPose(-1, 0));
    expect(await dock()).toMatchObject({ status: 4, values: { is_docked: true } });
    expect(await undock()).toMatchObject({ status: 4, values: { is_docked: false } });
  });
});

it('saves the SLAM map on the robot, unless its name would break a shell command', async () => {
  const { simulator, client } = await simulatorScene({ mode: 'slam' });
  client.subscribe('/map');
  const slamSave = async (data: string) =>
    (await client.call('/slam_toolbox/save_map', { name: { data } })).values.result;
  expect([await slamSave('my lab'), await slamSave('lab')]).toEqual([255, 0]);
  expect((await client.call('/map_saver/save_map', { map_url: 'maps/hall' })).values.result).toBe(
    true,
  );
  const { files } = simulator.log;
  expect(files.map(({ path }) => path)).toEqual([
    'lab.pgm',
    'lab.yaml',
    'maps/hall.pgm',
    'maps/hall.yaml',
  ]);
  const [{ info, data }] = client.messages('/map');
  expect(Buffer.from(files[3]!.bytes).toString()).toMatch(/^image: hall.pgm\n/);
  const greys: Record<number, number> = { 0: 254, 100: 0 };
  const rowAt = (row: number) => data.slice(row * info.width, (row + 1) * info.width);
  const pixels = Array.from({ length: info.height }, (_, row) =>
    rowAt(info.height - 1 - row),
  ).flat();
  expect([...files[2]!.bytes.subarray(-data.length)]).toEqual(
    pixels.map((cell) => greys[cell] ?? 205),
  );
});
