import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ROOM } from '@test/support/simulator';
import { simulatorScene } from '@test/support/simulatorScene';

import { type BridgeKind, BRIDGES } from './bridge/kinds';
import { type Fault, FAULTS } from './faults';
import { Terrain } from './world/terrain';

type Scene = Awaited<ReturnType<typeof simulatorScene>>;

const amount = fc.oneof(
  fc.double({ min: -7, max: 7, noNaN: true }),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
);
const topic = fc.constantFrom('/map', '/tf', '/scan', '/plan', '/camera/image_raw/compressed');
const act = <Args extends unknown[]>(
  args: { [Index in keyof Args]: fc.Arbitrary<Args[Index]> },
  perform: (scene: Scene, ...args: Args) => unknown,
) => fc.tuple<Args>(...args).map((values) => (scene: Scene) => perform(scene, ...values));
const goal = (action: string, type: string, args: unknown) => ({
  op: 'send_action_goal',
  action,
  action_type: `nav2_msgs/action/${type}`,
  args,
});

const step = fc.oneof(
  act([amount, amount], ({ client }, x, z) => client.drive(x, z)),
  act([amount, amount], ({ client }, x, y) => client.navigate(x, y)),
  act([amount], ({ client }, yaw) => client.send(goal('/spin', 'Spin', { target_yaw: yaw }))),
  act([], ({ client }) => client.send(goal('/undock_robot', 'UndockRobot', {}))),
  act([fc.jsonValue()], ({ client }, args) => client.send(goal('/dock_robot', 'DockRobot', args))),
  act([fc.jsonValue()], ({ client }, msg) =>
    client.send({ op: 'publish', topic: '/cmd_vel', msg }),
  ),
  act([fc.json()], ({ client }, text) => client.socket.send(text)),
  act([topic, fc.nat(300)], ({ client }, name, gap) =>
    client.subscribe(name, { throttle_rate: gap, queue_length: gap % 3 }),
  ),
  act(
    [fc.constantFrom(...(Object.keys(FAULTS) as Fault[])), fc.boolean()],
    ({ simulator }, ...fault) => simulator.setFault(...fault),
  ),
);

it('stays out of the walls, throws nothing and leaves no timer, whatever a client does', async () => {
  const terrain = new Terrain(ROOM);
  const bridge = fc.constantFrom(...(Object.keys(BRIDGES) as BridgeKind[]));
  const script = fc.array(fc.tuple(step, fc.nat(2000)), { maxLength: 20, size: 'max' });
  const property = fc.asyncProperty(bridge, script, async (kind, steps) => {
    const scene = await simulatorScene({ bridge: kind, speedMps: 2 });
    for (const [perform, pauseMs] of steps) {
      perform(scene);
      await scene.clock.advance(pauseMs);
      expect(terrain.clearanceM(scene.simulator.pose())).toBeGreaterThan(0.05);
      expect(scene.simulator.pose().theta).not.toBeNaN();
    }
    scene.simulator.close();
    expect(scene.clock.pendingTimers).toBe(0);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
