import { expect, test } from 'vitest';

import { bridgeUrl } from './address';
import { ROBOT_PRESETS } from './presets';
import { inNamespace, profileSettingsSchema, STOCK_NAV2_SETTINGS } from './profile';

const parse = (typed: Record<string, unknown>) =>
  profileSettingsSchema.safeParse({ ...STOCK_NAV2_SETTINGS, name: 'Bot', host: 'robot', ...typed });
const faultyFields = (typed: Record<string, unknown>) =>
  parse(typed).error?.issues.map(({ path }) => path.join('.'));

test.each([
  [' 192.168.1.20 ', 'ws://192.168.1.20:9090'],
  ['Robot.LOCAL', 'ws://robot.local:9090'],
  ['ws://192.168.1.20:9090/', 'ws://192.168.1.20:9090'],
  ['192.168.1.20:9090', 'ws://192.168.1.20:9090'],
  ['192.168.1.20:9191', 'ws://192.168.1.20:9191'],
  ['fd00::20', 'ws://[fd00::20]:9090'],
  ['[fd00::20]:9191', 'ws://[fd00::20]:9191'],
  ['WSS://robot.local:443', 'wss://robot.local:443'],
  ['１９２．１６８．１．２０：９１９１', 'ws://192.168.1.20:9191'],
  ['ws://Robot.local:9090/ws', 'ws://robot.local:9090/ws'],
  ['robot.local:9090/Bridge/?key=aB1', 'ws://robot.local:9090/Bridge/?key=aB1'],
])('Host: %j is %s', (host, url) => {
  expect(bridgeUrl(parse({ host }).data!)).toBe(url);
});

test.each([
  '',
  'my robot',
  '192.168.1',
  '192.168.1.256',
  '010.0.0.1',
  '0x7f.1',
  'robot.1',
  'me@robot',
  'robot/path',
  '192.168.1.20/24',
  'ws://robot/a b',
  'ws://robot/#top',
  'robot:70000',
  'ftp://robot',
  `${'a'.repeat(64)}.local`,
])('Host: %j is refused', (host) => {
  expect(faultyFields({ host })).toEqual(['host']);
});

test.each(['70000', '65536', '0', '90.5', '', 'abc'])('check 2: port %j is refused', (port) => {
  expect(faultyFields({ port })).toEqual(['port']);
});

test.each(['1', ' 65535 '])('port %j is taken', (port) => {
  expect(parse({ port }).data?.port).toBe(Number(port));
});

test.each(['0,5', '.5', '0.50 '])('Speed: %j is 0.5', (maxLinear) => {
  expect(parse({ maxLinear }).data?.maxLinear).toBe(0.5);
});

test.each(['', '-1', '0', '5.01', '1e1', 'Infinity', '1,000', '0.5.1'])(
  'Speed: %j is refused',
  (maxLinear) => {
    expect(faultyFields({ maxLinear })).toEqual(['maxLinear']);
  },
);

test.each(['cmd_vel', '/cmd_vel ', '/cmd_vel/'])('Topic: %j is /cmd_vel', (cmdVelTopic) => {
  expect(parse({ cmdVelTopic }).data?.cmdVelTopic).toBe('/cmd_vel');
});

test.each(['', '/', 'cmd vel', 'cmd-vel', '/a//b', '/2d/scan'])(
  'Topic: %j is refused',
  (cmdVelTopic) => {
    expect(faultyFields({ cmdVelTopic })).toEqual(['cmdVelTopic']);
  },
);

test.each(['Pompe n°3 / 泵', '<b>x</b>', '=1+1', '../x'])('Name: %j is kept as typed', (name) => {
  expect(parse({ name }).data?.name).toBe(name);
});

test('a namespace is put before a name once', () => {
  const profile = parse({ namespace: 'robot1/' }).data!;
  expect(['/map', '/robot1/map', '/robot10/map'].map((name) => inNamespace(profile, name))).toEqual(
    ['/robot1/map', '/robot1/map', '/robot1/robot10/map'],
  );
});

test('D1: a name with two slashes lies outside the namespace', () => {
  const profile = parse({ namespace: 'robot1', mapTopic: ' //map' }).data!;
  expect([profile.mapTopic, inNamespace(profile, profile.mapTopic)]).toEqual(['//map', '/map']);
});

test.each(ROBOT_PRESETS)('the $name preset is valid as it stands', ({ settings }) => {
  expect(parse({ ...settings }).data).toMatchObject(settings);
});

test('a base frame with a space is refused in words, and an empty one is taken', () => {
  expect(parse({ baseFrame: 'base link' }).error?.issues[0]?.message).toContain('without spaces');
  expect([' ', ' /base_link'].map((baseFrame) => parse({ baseFrame }).data?.baseFrame)).toEqual([
    '',
    'base_link',
  ]);
});
