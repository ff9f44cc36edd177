import { describe, expect, it } from 'vitest';

import { simulatorScene } from '@test/support/simulatorScene';

const GRID = { type: 'nav_msgs/msg/OccupancyGrid' };
const DURABLE = { ...GRID, qos: { durability: 'transient_local' } };
const ECHO = { topic: '/echo', type: 'std_msgs/msg/Int32' };

describe('latched topics', () => {
  it('sends the map again on every subscribe, under the name as it was given', async () => {
    const { clock, client } = await simulatorScene();
    for (const name of ['/map', '/map', 'map']) client.subscribe(name, GRID);
    await clock.advance(100);
    expect(client.frames().map((frame) => frame.topic)).toEqual(['/map', '/map', 'map']);
  });

  it('gives a second subscriber one of the static transforms', async () => {
    const { clock, client, connect } = await simulatorScene();
    client.subscribe('/tf_static');
    const second = await connect();
    for (const name of ['/tf_static', 'tf_static']) second.subscribe(name);
    await clock.advance(100);
    expect(client.texts).toHaveLength(3);
    expect(second.messages('/tf_static')).toHaveLength(1);
    expect(second.messages('tf_static')).toHaveLength(3);
  });

  it('L7: hides a late map until the early subscription has gone', async () => {
    const { clock, client } = await simulatorScene({ faults: ['late-map'] });
    client.subscribe('/map', GRID);
    await clock.advance(6000);
    client.subscribe('/map', DURABLE);
    await clock.advance(100);
    expect(client.texts).toEqual([]);
    client.send({ op: 'unsubscribe', topic: '/map' });
    client.subscribe('/map', GRID);
    await clock.advance(100);
    expect(client.messages('/map')).toHaveLength(1);
  });

  it.each([
    ['jazzy', 1],
    ['jazzy-old', 0],
  ] as const)('L7: on %s, qos brings %i late maps', async (bridge, count) => {
    const { clock, client } = await simulatorScene({ bridge, faults: ['late-map'] });
    client.subscribe('/map', DURABLE);
    await clock.advance(6000);
    expect(client.texts).toHaveLength(count);
  });
});

it.each([
  [{}, [1, 2, 3]],
  [{ throttle_rate: 500 }, [1]],
  [{ throttle_rate: 500, queue_length: 1 }, [1, 3]],
  [{ throttle_rate: 500, queue_length: 10 }, [1, 2, 3]],
  [{ throttle_rate: 66.7 }, []],
])('echoes a burst through %o as %o', async (settings, values) => {
  const { clock, client } = await simulatorScene();
  client.send({ op: 'advertise', ...ECHO });
  client.send({ op: 'subscribe', ...ECHO, ...settings });
  for (const data of [1, 2, 3]) client.send({ op: 'publish', topic: '/echo', msg: { data } });
  await clock.advance(2000);
  expect(client.messages('/echo').map(({ data }) => data)).toEqual(values);
});

it('is silent about bad input, notes it, and carries on', async () => {
  const { simulator, client } = await simulatorScene();
  for (const text of ['ping', '', '[1,2]', '{"op":"ping"}']) client.socket.send(text);
  client.subscribe('/map', { type: 'std_msgs/msg/String' });
  client.send({ op: 'publish', topic: '/cmd_vel', msg: { linear: { x: null } } });
  client.send({ op: 'publish', topic: '/chatter', msg: { text: 'hello' } });
  await client.call('/trigger_ok');
  expect(client.texts).toHaveLength(1);
  expect(simulator.log).toMatchObject({ velocities: [], publishes: [], ignored: { length: 7 } });
});

it('works out nothing once the last subscriber has left', async () => {
  const { clock, client } = await simulatorScene();
  for (const topic of ['/tf', '/scan', '/amcl_pose', '/battery_state']) client.subscribe(topic);
  await clock.advance(2000);
  client.socket.close();
  await clock.advance(10);
  expect(clock.pendingTimers).toBe(0);
});

it('delivers nothing as png on an unpatched bridge', async () => {
  const { clock, client } = await simulatorScene({ bridge: 'humble-old' });
  client.subscribe('/map', { compression: 'png' });
  await clock.advance(1000);
  expect(client.texts).toEqual([]);
});

it("serves the profile's topics on the minimal bridge, and is silent about all else", async () => {
  const { clock, simulator, client } = await simulatorScene({ bridge: 'minimal' });
  const basic = ['/map', '/amcl_pose', '/plan', '/scan', '/camera/image_raw/compressed'];
  const extra = ['/tf', '/tf_static', '/battery_state', '/navigate_to_pose/_action/status'];
  for (const topic of [...basic, ...extra]) client.subscribe(topic, { compression: 'png' });
  for (const op of ['advertise', 'subscribe', 'publish']) client.send({ op, ...ECHO });
  const id = client.navigate(5, 0);
  await clock.advance(1000);
  for (const service of ['/rosapi/topics', '/nope', '/navigate_to_pose/_action/cancel_goal']) {
    client.send({ op: 'call_service', service });
  }
  await clock.advance(1000);
  expect(new Set(client.frames().map((frame) => frame.topic))).toEqual(new Set(basic));

  client.send({ op: 'cancel_action_goal', id, action: '/navigate_to_pose' });
  expect((await client.awaitReply(id)).status).toBe(5);
  await clock.advance(400);
  expect(client.messages('/amcl_pose').at(-1).pose.pose.position.x).toBe(simulator.pose().x);
});
