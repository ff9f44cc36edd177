import { expect, test } from 'vitest';

import type { FakeRobotLink } from '@/lib/link/fakeRobotLink';
import { sensingRig } from '@test/support/sensing';

const UNASKED = { topics: null, services: null, actions: null };
const MODE_SERVICE = '/slam_toolbox/set_localization_mode';

const withRosapi = (services: string[]) => (link: FakeRobotLink) =>
  link.scripts
    .set('/rosapi/topics', () => ({ topics: ['/scan'], types: ['sensor_msgs/msg/LaserScan'] }))
    .set('/rosapi/services', () => ({ services: [...services] }))
    .set('/rosapi/action_servers', () => ({ action_servers: ['/spin'] }))
    .set('/rosapi/topic_type', ({ topic }) => ({ type: topic === '/r/scan' ? 'Scan' : '' }));

test('the catalog is read on each connect, and forgotten with the link', async () => {
  const { clock, link, discovery } = sensingRig({}, withRosapi(['/empty']));
  const topics = new Map([['/scan', 'sensor_msgs/msg/LaserScan']]);
  for (let round = 0; round < 2; round++) {
    await clock.advance(0);
    expect(discovery.catalog.getState()).toEqual({
      topics,
      services: ['/empty'],
      actions: ['/spin'],
    });
    link.setStatus('connecting');
    expect(await discovery.refresh()).toEqual(UNASKED);
    link.setStatus('connected');
  }
});

test('types are asked under the namespace, and an empty answer is unknown', async () => {
  const { discovery } = sensingRig({ namespace: '/r' }, withRosapi([]));
  expect([await discovery.topicType('/scan'), await discovery.topicType('/x')]).toEqual([
    'Scan',
    null,
  ]);
});

test('a silent bridge costs a second at most, and one call for each service', async () => {
  const { clock, link, discovery } = sensingRig();
  const askAll = () =>
    Promise.all([
      discovery.refresh(),
      discovery.topicType('/x'),
      discovery.lifecycleState('/bt_navigator'),
    ]);
  const first = Promise.all([askAll(), askAll()]);
  expect((await clock.advanceThrough(first, 1000))[1]).toEqual([UNASKED, null, 'unknown']);
  for (let round = 0; round < 20; round++) {
    await clock.advanceThrough(askAll(), 0);
    await clock.advance(1000);
  }
  expect(link.calls).toHaveLength(3);
});

test('an absent rosapi is left alone, and found once it starts', async () => {
  const { clock, link, discovery } = sensingRig({}, ({ scripts }) =>
    scripts.set('/rosapi/topics', 'failure'),
  );
  await clock.advance(0);
  withRosapi([])(link);
  expect(await discovery.refresh()).toEqual(UNASKED);
  await clock.advance(30_000);
  expect((await discovery.refresh()).actions).toEqual(['/spin']);
});

test('an answer that a busy bridge delays still fills the catalog', async () => {
  const { clock, discovery } = sensingRig({}, (link) => {
    withRosapi([])(link);
    const answer = link.callService.bind(link);
    link.callService = (call) => new Promise((done) => clock.after(2000, () => done(answer(call))));
    link.status = 'connecting';
    setImmediate(() => link.setStatus('connected'));
  });
  await clock.advance(7000);
  expect(discovery.catalog.getState().actions).toEqual(['/spin']);
});

test.each([
  [['/slam_toolbox/save_map'], 'mapping'],
  [['/slam_toolbox/save_map', '/slam_toolbox/clear_localization_buffer'], 'localization'],
  [['/reinitialize_global_localization'], 'localization'],
  [['/other_robot/slam_toolbox/save_map', '/finish_trajectory'], null],
])('services %j mean the mode %s', async (services, mode) => {
  const { discovery } = sensingRig({}, withRosapi(services));
  await discovery.refresh();
  expect(discovery.mappingMode.getState()).toBe(mode);
});

test('the mode is switched only by a service that says it succeeded', async () => {
  const services = ['/slam_toolbox/save_map'];
  const { link, discovery } = sensingRig({}, withRosapi(services));
  expect(await discovery.requestMappingMode('localization')).toBe('noService');
  expect(link.calls.map(({ service }) => service)).not.toContain(MODE_SERVICE);
  services.push(MODE_SERVICE);
  link.scripts.set(MODE_SERVICE, ({ data }) => ({ success: data }));
  expect(await discovery.requestMappingMode('mapping')).toBe('failed');
  expect(await discovery.requestMappingMode('localization')).toBe('switched');
  expect(discovery.mappingMode.getState()).toBe('localization');
});
