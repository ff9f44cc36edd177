import { describe, expect, it } from 'vitest';

import { aPose } from '@test/support/builders';
import { PILLAR } from '@test/support/simulator';
import { simulatorScene } from '@test/support/simulatorScene';

import { distanceM } from '../../base/geometry/pose';
import type { SimulatorOptions } from '../simulator';

describe('driving', () => {
  it('holds its last velocity until a wall, and can back away', async () => {
    const { clock, simulator, client } = await simulatorScene();
    client.drive(0.5);
    await clock.advance(2002);
    expect(simulator.pose().x).toBeCloseTo(1);
    await clock.advance(60_000);
    expect(simulator.pose().x).toBeCloseTo(5.8, 1);
    client.drive(-0.5);
    await clock.advance(2002);
    expect(simulator.pose().x).toBeCloseTo(4.8, 1);
  });

  it('drives an arc', async () => {
    const { clock, simulator, client } = await simulatorScene();
    client.drive(0.5, -0.5);
    await clock.advance(2 + 1000 * Math.PI);
    expect(simulator.pose().x).toBeCloseTo(1);
    expect(simulator.pose().y).toBeCloseTo(-1);
    expect(simulator.pose().theta).toBeCloseTo(-Math.PI / 2);
  });

  it('stops by itself where it has a command timeout', async () => {
    const { clock, simulator, client } = await simulatorScene({ commandTimeoutMs: 500 });
    client.drive(0.4);
    await clock.advance(5000);
    expect(simulator.pose().x).toBeCloseTo(0.2);
  });
});

describe('navigating', () => {
  it('goes round the pillar and ends on the goal, if told to be exact', async () => {
    const { clock, simulator, client } = await simulatorScene({ stopsExactly: true });
    client.subscribe('/plan');
    const result = await client.awaitReply(client.navigate(4, 3, 1));
    expect(result).toMatchObject({ status: 4, values: { error_code: 0 } });
    expect(distanceM(simulator.pose(), { x: 4, y: 3 })).toBeLessThan(0.001);
    expect(simulator.pose().theta).toBeCloseTo(1);
    for (let atMs = 0; atMs < clock.uptimeMs(); atMs += 50) {
      const { x, y } = simulator.pose(atMs);
      const dx = Math.max(PILLAR.x - x, x - PILLAR.x - PILLAR.widthM, 0);
      const dy = Math.max(PILLAR.y - y, y - PILLAR.y - PILLAR.depthM, 0);
      expect(Math.hypot(dx, dy)).toBeGreaterThan(0.22);
    }
    const plans = client.messages('/plan');
    expect(plans[0].poses.at(-1).pose.position).toMatchObject({ x: 4, y: 3 });
    expect(plans.at(-1).poses.length).toBeLessThan(plans[0].poses.length);
  });

  it('is not stopped by zeros alone', async () => {
    const { clock, client } = await simulatorScene();
    const id = client.navigate(3, 0);
    await clock.advance(1000);
    client.drive(0);
    expect((await client.awaitReply(id, 6000)).status).toBe(4);
  });

  it('recovers 15 times before it gives up on a blocked goal', async () => {
    const { simulator, client } = await simulatorScene({ faults: ['blocked-goal'] });
    const result = await client.awaitReply(client.navigate(4, -1));
    expect(result).toMatchObject({ result: true, status: 6, values: { error_code: 208 } });
    expect(client.frames().at(-2).values.number_of_recoveries).toBe(15);
    expect(simulator.liveGoals()).toEqual([]);
  });

  it('goes round a cart that turns up on the way', async () => {
    const { clock, simulator, client } = await simulatorScene();
    const id = client.navigate(5, 0);
    await clock.advance(1000);
    simulator.block({ x: 3, y: 0 }, 0.3);
    expect((await client.awaitReply(id)).status).toBe(4);
    for (let atMs = 0; atMs < clock.uptimeMs(); atMs += 50) {
      expect(distanceM(simulator.pose(atMs), { x: 3, y: 0 })).toBeGreaterThan(0.5);
    }
  });

  it('aborts a goal off the map at once', async () => {
    const { client } = await simulatorScene();
    expect((await client.awaitReply(client.navigate(40, 0), 500)).values.error_code).toBe(204);
  });

  it('succeeds beside a goal that is just inside an obstacle', async () => {
    const { simulator, client } = await simulatorScene();
    expect((await client.awaitReply(client.navigate(2.1, 2))).status).toBe(4);
    expect(distanceM(simulator.pose(), { x: 2.1, y: 2 })).toBeGreaterThan(0.25);
  });

  it('varies leg times by seed, within the share asked for', async () => {
    const legMs = async (options: Partial<SimulatorOptions>) => {
      const { clock, client } = await simulatorScene(options);
      await client.awaitReply(client.navigate(5, 0));
      return clock.uptimeMs();
    };
    const usualMs = await legMs({});
    const varied = await Promise.all(
      [1, 1, 2, 3].map((seed) => legMs({ legVariation: 0.2, seed })),
    );
    expect(new Set(varied).size).toBe(3);
    for (const ms of varied) expect(Math.abs(ms / usualMs - 1)).toBeLessThan(0.2);
  });

  it("is aborted by another client's goal, which is listed first", async () => {
    const { clock, simulator, client } = await simulatorScene();
    client.subscribe('/navigate_to_pose/_action/status');
    const id = client.navigate(5, 0);
    await clock.advance(1000);
    simulator.sendGoal(aPose(-2, 0));
    expect(await client.awaitReply(id)).toMatchObject({ status: 6, values: { error_code: 0 } });
    const { status_list: list } = client.messages('/navigate_to_pose/_action/status').at(-1);
    expect(list).toMatchObject([{ status: 6 }, { status: 2 }]);
    expect(simulator.liveGoals()).toMatchObject([{ pose: { x: -2 } }]);
  });

  it('takes a cancel only once it has thawed', async () => {
    const { clock, simulator, client } = await simulatorScene();
    const id = client.navigate(5, 0);
    await clock.advance(1000);
    simulator.freeze();
    client.send({ op: 'cancel_action_goal', id, action: '/navigate_to_pose' });
    await clock.advance(3000);
    expect(client.reply(id)).toBeUndefined();
    simulator.thaw();
    expect((await client.awaitReply(id)).status).toBe(5);
    await clock.advance(200);
    expect(simulator.velocity()).toEqual({ linear: 0, angular: 0 });
  });

  it('spins, undocks and docks', async () => {
    const { simulator, client } = await simulatorScene();
    const run = (action: string, type: string, args = {}) => {
      client.send({ op: 'send_action_goal', id: action, action, action_type: type, args });
      return client.awaitReply(action);
    };
    await run('/spin', 'nav2_msgs/action/Spin', { target_yaw: -1 });
    expect(simulator.pose().theta).toBeCloseTo(-1);
    expect((await run('/undock_robot', 'nav2_msgs/action/UndockRobot')).values.success).toBe(true);
    await client.awaitReply(client.navigate(-2, -1));
    await run('/dock_robot', 'nav2_msgs/action/DockRobot', { use_dock_id: true, dock_id: 'home' });
    expect(distanceM(simulator.pose(), aPose())).toBeLessThan(0.01);
  });

  it('leaves no timer once closed', async () => {
    const { clock, simulator, client } = await simulatorScene();
    for (const topic of ['/tf', '/scan', '/map', '/camera/image_raw/compressed']) {
      client.subscribe(topic);
    }
    client.navigate(5, 0);
    await clock.advance(1000);
    expect(new Set(client.frames().map((frame) => frame.topic)).size).toBe(5);
    simulator.close();
    expect([clock.pendingTimers, simulator.socketCount()]).toEqual([0, 0]);
  });
});
