import { expect, test } from 'vitest';

import { readWaypointFile } from './waypointFile';

const read = (text: string, encoding: BufferEncoding = 'utf8') => {
  const bytes = Buffer.from(text, encoding);
  return readWaypointFile({ byteCount: bytes.length, read: async () => bytes });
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
  expect(await read(rviz(12))).toEqual(
    Array.from({ length: 12 }, (_, x) => ({ label: '', x, y: -2.5, theta: QUARTER })),
  );
});

test.each([
  'name,x,y,heading\nPompe n°3,1.234,-2,90',
  '\uFEFFName;X (m);Y (m);Heading (°)\r\nPompe n°3;1,234;-2;90\r\n;;;\r\n',
  'Night round, hall 2\n\nheading\tnote\ty\tx\tname\n\n90°\told\t−2\t 1.234\t"Pompe\nn°3"',
  'label,x,y,yaw_rad\n"Pompe n°3",1.234E+00,-2.0,1.5708',
])('CSV: %j', async (text) => {
  expect(await read(text)).toEqual([{ label: 'Pompe n°3', x: 1.234, y: -2, theta: QUARTER }]);
});

test.each([
  ['name,x,y,heading\nA,1,2,0\nB,far,2,0', 'Row 3, x “far”: Enter a number'],
  ['name,x,y,heading\nA,"1,234",2,0', 'write 1234 or 1.234'],
  ['name,x,y,heading\nA,1,5,2,5,90', 'Row 2 has more cells'],
  ['name,x,y,yaw\nA,1,2,1.57', '“yaw (deg)” or “yaw (rad)”'],
  ['name,x,y,heading\nA,1,2,0\nTotal,1,2,0', 'Row 3 looks like a total'],
  ['name,x,y\nA,1,2', 'Add a column “heading”'],
  ['name,x,y,heading\n', 'no waypoints'],
  ['A,1,2,90', 'whose first row is name, x, y, heading'],
  [rviz(1, [0, 0, 0, 0]), 'waypoint0: It needs'],
  ['waypoints:\n- latitude: 1', 'not laid out as'],
  ['waypoints:\n  a: [1', 'Line 2'],
])('%j is refused with its place and cause', async (text, words) => {
  await expect(read(text)).rejects.toThrow(words);
});

test('another encoding, too many waypoints and too large a file are refused', async () => {
  await expect(read('name,x,y,heading\nn°3,1,2,0', 'latin1')).rejects.toThrow('UTF-8');
  await expect(read(`x,y,heading${'\n1,2,0'.repeat(2001)}`)).rejects.toThrow('2,000 steps');
  await expect(read(' '.repeat(600_000))).rejects.toThrow('512 KB at most');
});
