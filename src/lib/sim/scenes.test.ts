import { expect, it } from 'vitest';

import { simulatorScene } from '@test/support/simulatorScene';

const STATUS = '/navigate_to_pose/_action/status';

it('L1: a radio hole leaves the robot driving, and passes once', async () => {
  const { clock, simulator, client } = await simulatorScene({ faults: ['radio-hole'] });
  client.drive(0.2);
  await clock.advance(2000);
  client.drive(0);
  await clock.advance(8000);
  expect([simulator.velocity().linear, client.state.isClosed]).toEqual([0.2, false]);
  await clock.advance(2000);
  expect(simulator.velocity().linear).toBe(0);
  client.drive(0.2);
  await clock.advance(2000);
  expect((await client.call('/trigger_ok')).result).toBe(true);
  expect(clock.uptimeMs()).toBeLessThan(15_000);
});

it('L3: a goal outlives its socket, and its id means nothing on the next', async () => {
  const { clock, simulator, client, connect } = await simulatorScene({ faults: ['drop-mid-leg'] });
  const id = client.navigate(5, 0);
  await clock.advanceUntil(() => client.state.isClosed);
  (await connect()).send({ op: 'cancel_action_goal', id, action: '/navigate_to_pose' });
  await clock.advance(1000);
  expect(simulator.liveGoals()).toHaveLength(1);
});

it('L6: a slow map holds up the other sockets for a second', async () => {
  const { clock, client, connect } = await simulatorScene({ faults: ['slow-map'] });
  const other = await connect();
  client.subscribe('/map');
  await clock.advance(10);
  await other.call('/trigger_ok');
  expect(clock.uptimeMs() / 1000).toBeCloseTo(1, 1);
});

it('L11: a namespace hides the plain names', async () => {
  const { client } = await simulatorScene({ faults: ['namespaced'] });
  const { topics } = (await client.call('/rosapi/topics')).values;
  expect(topics).toContain('/robot1/map');
  expect(topics.filter((name: string) => !name.startsWith('/robot1/'))).toEqual(['/rosout']);
  expect((await client.call('/trigger_ok')).result).toBe(false);
  expect((await client.call('/robot1/trigger_ok')).result).toBe(true);
});

it('L16: a deaf bridge opens sockets and passes velocity, but answers nothing', async () => {
  const { clock, simulator, connect } = await simulatorScene({ faults: ['deaf'] });
  await clock.advance(5000);
  const client = await connect();
  client.subscribe('/tf');
  client.send({ op: 'call_service', service: '/trigger_ok' });
  client.drive(0.2);
  await clock.advance(1000);
  expect([client.state.isOpen, client.texts, simulator.velocity().linear]).toEqual([true, [], 0.2]);
});

it('M2: an ignored goal gets no reply, and the status topic lists nothing new', async () => {
  const { clock, client } = await simulatorScene({ faults: ['ignore-goals'] });
  client.subscribe(STATUS);
  client.navigate(2, 0);
  await clock.advance(10_000);
  expect(client.frames()).toMatchObject([{ msg: { status_list: [{ status: 4 }] } }]);
});

it('M4: a goal succeeds during an outage, and is listed afterwards', async () => {
  const { clock, client, connect } = await simulatorScene({ faults: ['outage'] });
  client.navigate(2, 0);
  await clock.advance(5000);
  expect((await connect()).state.isClosed).toBe(true);
  await clock.advance(7000);
  const later = await connect();
  later.subscribe(STATUS);
  await clock.advance(10);
  expect(later.messages(STATUS)).toMatchObject([{ status_list: [{ status: 4 }] }]);
});

it('M5: jumpy feedback comes at 100 Hz', async () => {
  const { clock, client } = await simulatorScene({ faults: ['jumpy-feedback'] });
  client.navigate(5, 0);
  await clock.advance(1010);
  const distances = client.frames().map(({ values }) => +values.distance_remaining.toFixed(1));
  expect(distances.slice(0, 5)).toEqual([0, 0.1, 12.4, 11.9, 15]);
  expect(distances).toHaveLength(100);
});

it('M10: a goal succeeds 0.8 m short', async () => {
  const { simulator, client } = await simulatorScene({ faults: ['stop-short'] });
  expect((await client.awaitReply(client.navigate(3, 0))).status).toBe(4);
  expect(simulator.pose().x).toBeCloseTo(2.2);
});
