import { expect, test } from 'vitest';

import { ManualClock } from '@test/support/manualClock';

import { readWaypointFile } from './readWaypointFile';

const read = (text: string, encoding: BufferEncoding = 'utf8') => {
  const bytes = Buffer.from(text, encoding);
  return readWaypointFile(
    new ManualClock(),
    { byteCount: bytes.length, read: async () => bytes },
    'map',
  );
};

const QUARTER = expect.closeTo(Math.PI / 2, 2);

const rviz = (count: number, orientation = [0.7071068, 0, 0, 0.7071068]) =>
  Array.from({ length: count }, (_, index) => [
    `  waypoint${index}:`,
    '    pose:',
    ...[index, -2.5, 0].map((value) => `      - ${value}`),
    '    orientation:',
    ...orientation.map((value) => `      - ${value}`),
  ]).reduce((text, lines) => [text, ...lines].join('\n'), 'waypoints:');

test('RViz’s YAML is read in its order, with w first', async () => {
  expect(await read(rviz(52))).toEqual(
    Array.from({ length: 52 }, (_, x) => ({ label: '', x, y: -2.5, theta: QUARTER })),
  );
});

test.each([
  'name,x,y,heading\nPompe n°3,1.234,-2,90',
  '\uFEFFName;X (m);Y (m);Heading (°)\r\nPompe n°3;1,234;-2;90\r\n;;;\r\n',
  'Night round, hall 2\n\nheading\tnote\ty\tx\tname\n\n90°\told\t−2\t 1.234\t"Pompe\nn°3"',
  'label,x,y,yaw_rad\n"Pompe n°3",1.234E+00,-2.0,1.5708',
  'No.,Location,X,Y,Heading\n1,Pompe n°3,1.234,-2,90',
  'Nr;Messstelle;x;y;yaw [deg]\n1;Pompe n°3;1,234;-2;90',
  'name,x,y,z,qx,qy,qz,qw\nPompe n°3,1.234,-2,0,0,0,0.7071,0.7071',
])('CSV: %j', async (text) => {
  expect(await read(text)).toEqual([{ label: 'Pompe n°3', x: 1.234, y: -2, theta: QUARTER }]);
});

test('N17: in RViz’s layout, w is read last where the robot would else lie on its side', async () => {
  const lying = rviz(1, [0, 0, 0.7071, 0.7071]);
  const headings = await read(`${lying}\n  door: {pose: [1, 2, 0], orientation: [0, 0, 0, 1]}`);
  expect(headings.map(({ theta }) => theta)).toEqual([QUARTER, 0]);
  expect(await read(rviz(1, [0, 0, 0, 1]))).toMatchObject([{ theta: Math.PI }]);
});

const TURN = '{x: 0, y: 0, z: 0.7071, w: 0.7071}';

test.each([
  '- name: "007"\n  x: 1.5\n  y: -2\n  yaw: 1.5708',
  '# Night round\r\nspeed: 2\r\nwaypoints:\r\n  - {name: 007, x: 1.5, y: -2, yaw: 90}',
  'locations:\n  007: {x: 1.5, y: -2.0, theta: 1.57}',
  '# name, x, y, yaw\n- 007: [1.5, -2, 1.57]',
  'nav:\n  ros__parameters:\n    goals:\n    - {id: 007, position: [1.5, -2, 0], yaw_deg: 90}',
  `poses:\n- name: 007\n  position: {x: 1.5, y: -2, z: 0}\n  orientation: ${TURN}`,
  `- label: 007\n  header: {frame_id: map}\n  pose: {position: {x: 1.5, y: -2}, orientation: ${TURN}}`,
  '007:\n  position: [1.5, -2, 0]\n  orientation: [0, 0, 0.7071, 0.7071]',
  'waypoints:\n- {name: 007, x: 1.5, y: -2, z: 0.7071, w: 0.7071}',
  '[{"name": "007", "x": 1.5, "y": -2, "yaw": 1.57}]',
])('YAML: %j', async (text) => {
  expect(await read(text)).toEqual([{ label: '007', x: 1.5, y: -2, theta: QUARTER }]);
});

test('a waypoint that is called “goal” is one of several', async () => {
  const text = 'location: Hall\nwaypoints:\n  goal: [1, 2, 0]\n  home: [3, 4, 0]';
  expect(await read(text)).toMatchObject([{ label: 'goal' }, { label: 'home' }]);
});

const line = (count: number) => Array.from({ length: count }, (_, x) => ({ x, y: 1, yaw: 0 }));

test.each([
  JSON.stringify({ waypoints: line(65) }),
  line(65).reduce(
    (text, { x }) => `${text}- {x: ${x}, y: 1, orientation: *turn}\n`,
    'turn: &turn {w: 1}\nposes:\n',
  ),
  line(65).reduce(
    (text, { x }) => `${text}pose: {position: {x: ${x}, y: 1}, orientation: {w: 1}}\n---\n`,
    '',
  ),
  line(65).reduce((text, { x }) => `${text}\n${x},1,0`, 'x,y,heading'),
])('a long file is read whole, and in its order (%#)', async (text) => {
  expect(await read(text)).toEqual(line(65).map(({ x }) => ({ label: '', x, y: 1, theta: 0 })));
});

test.each([
  ['name,x,y,heading\nA,1,2,0\nB,far,2,0', 'Row 3, x “far”: Enter a number'],
  ['name,x,y,heading\nA,"1,234",2,0', 'write 1234 or 1.234'],
  ['name,x,y,heading\nA,1,5,2,5,90', 'Row 2 has more cells'],
  ['name,x,y,yaw\nA,1,2,1.57', '“yaw (deg)” or “yaw (rad)”'],
  ['name,x,y,heading\nA,1,2,0\nTotal,1,2,0', 'Row 3 looks like a total'],
  ['name,x,y\nA,1,2', 'Row 2 has no heading'],
  ['name,x,y,heading\n', 'no waypoints'],
  ['A,1,2,90', 'whose first row is name, x, y, heading'],
  [rviz(1, [0, 0, 0, 0]), 'waypoint0: Its orientation is not'],
  ['waypoints:\n- latitude: 1', 'holds no waypoints'],
  [rviz(1, [0.5, 0.5, 0.5, 0.5]), 'not that of an upright robot'],
  ['- {x: 1, y: 2, yaw: 0}\n- {name: B, yaw: 0}', 'Waypoint 2 has no x and y'],
  ['- {x: 1, y: 2, heading: 1.5}', '“heading (deg)” or “heading (rad)”'],
  ['- {x: 1, y: 2, yaw: 0, orientation: {z: 1, w: 0}}', 'yaw and its orientation disagree'],
  ['frame_id: odom\nposes:\n- {x: 1, y: 2, yaw: 0}', 'in the frame “odom”'],
  ['day:\n- {x: 1, y: 2, yaw: 0}\nnight:\n- {x: 1, y: 2, yaw: 0}', '“day” and “night”'],
  [`${rviz(30)}\n  late: [1`, 'Line 302'],
  ['waypoints:\n  a: [1', 'Line 2'],
])('%j is refused with its place and cause', async (text, words) => {
  await expect(read(text)).rejects.toThrow(words);
});

test('another encoding, too many waypoints and too large a file are refused', async () => {
  await expect(read('name,x,y,heading\nn°3,1,2,0', 'latin1')).rejects.toThrow('UTF-8');
  await expect(read(`x,y,heading${'\n1,2,0'.repeat(2001)}`)).rejects.toThrow('2,000 steps');
  await expect(read(' '.repeat(600_000))).rejects.toThrow('512 KB at most');
});
