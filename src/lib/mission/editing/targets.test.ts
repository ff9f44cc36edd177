import { expect, test } from 'vitest';

import { aStep } from '@test/support/builders';

import type { CommandDraft } from './stepDraft';
import { commandFault, faultsOn, retarget, targetsFor, type TypeLookup } from './targets';
import { templateSteps } from './templates';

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

const DATA = { name: 'data', type: 'boolean', isList: false, example: 'False', fields: null };
const robot: TypeLookup = {
  serviceType: async () => 'std_srvs/srv/SetBool',
  topicType: async () => null,
  messageFields: async (type) => (type === 'std_srvs/srv/SetBool' ? [DATA] : null),
};

test('another action picked in a Spin step keeps nothing of the spin', async () => {
  const spin = templateSteps('spin', () => 'id')[0] as CommandDraft;
  const [dock] = templateSteps('dock', () => 'id');
  expect(await retarget({ ...spin, target: '/dock_robot' }, robot, '/spin')).toEqual(dock);
  expect(await retarget({ ...spin, target: '/mow' }, robot, '/spin')).toMatchObject({
    label: '',
    msgType: '',
    payload: '',
  });
});

test('a picked service brings its fields, unless its request has been typed', async () => {
  const payloadOf = async (changes: object) =>
    (await retarget(aStep('service', changes), robot, '')).payload;
  const typed = '{"data": true}';
  expect(await payloadOf({})).toBe('{ "data": false }');
  expect(await payloadOf({ msgType: '', payload: typed })).toBe(typed);
  expect(await payloadOf({ msgType: 'std_srvs/srv/SetBool', payload: typed })).toBe(typed);
});

test('a payload is held against its type where the robot gives the fields', async () => {
  const misspelt = aStep('service', { payload: '{"dta": true}' });
  expect(await faultsOn(robot, misspelt)).toBeNull();
  expect(await faultsOn(robot, { ...misspelt, msgType: 'std_srvs/SetBool' })).toEqual({
    payload: 'There is no field dta. Use data',
  });
  const huge = aStep('publish', { payload: '{"data": 1736156832123456789}' });
  expect((await faultsOn(robot, huge))?.payload).toContain('too many digits');
});

test.each(['/mow', 'mo', ''])(
  'an action picked after %j was typed keeps its type and goal',
  async (before) => {
    const mow = aStep('action', {
      target: '/mow',
      msgType: 'farm/action/Mow',
      payload: '{"rows": 2}',
    });
    expect(await retarget(mow, robot, before)).toEqual(mow);
  },
);

test('what the robot would drop is told: another type, a wrong field, a number out of range', async () => {
  const beacon = {
    ...robot,
    topicType: async () => 'std_msgs/msg/UInt8',
    messageFields: async () => [{ ...DATA, type: 'uint8' }],
  };
  const faultOf = (payload: string, msgType = 'std_msgs/msg/UInt8') =>
    commandFault(beacon, aStep('publish', { msgType, payload }));
  expect(await faultOf('{"data": 255}')).toBeNull();
  expect(await faultOf('{"data": 256}')).toBe('data must be from 0 to 255');
  expect(await faultOf('{"level": 1}')).toBe('There is no field level. Use data');
  expect(await faultOf('{}', 'std_msgs/msg/Bool')).toContain('is std_msgs/msg/UInt8, not');
});
