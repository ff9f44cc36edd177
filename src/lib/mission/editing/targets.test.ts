import { expect, test } from 'vitest';

import { targetsFor, typeOfTarget } from './targets';

const catalog = {
  topics: null,
  actions: ['/spin'],
  services: [
    '/lift/up',
    '/door',
    '/lift/down',
    '/rosapi/topics',
    '/amcl/get_parameters',
    '/spin/_action/cancel_goal',
    '/robot1/door',
  ],
};

test('what every node has is left out, and typing narrows the rest', () => {
  const all = ['/door', '/lift/down', '/lift/up', '/robot1/door'];
  expect(targetsFor('service', catalog, '', '')).toEqual(all);
  expect(targetsFor('service', catalog, '', 'LIFT ')).toEqual(['/lift/down', '/lift/up']);
  expect(targetsFor('service', catalog, '', '/door')).toEqual(all);
});

test('a namespace offers its own names, and a robot that cannot be asked offers none', () => {
  expect(targetsFor('service', catalog, '/robot1', '')).toEqual(['/door']);
  expect(targetsFor('publish', catalog, '', '')).toEqual([]);
});

test('an action’s type is known only for stock names', async () => {
  const silent = { serviceType: async () => null, topicType: async () => null };
  expect(await typeOfTarget('action', silent, '/spin')).toBe('nav2_msgs/action/Spin');
  expect(await typeOfTarget('action', silent, '/mow')).toBeNull();
});
