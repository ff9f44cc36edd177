import { expect, test } from 'vitest';

import { aPose } from '@test/support/builders';

import { formatBytes, formatDistance, formatDuration, formatElapsed, formatPose } from './text';

test('durations round without showing 60 of a unit', () => {
  const durations = [400, 960, 41_000, 59_700, 185_000, 3_599_800];
  expect(durations.map(formatDuration)).toEqual([
    '0.4 s',
    '1 s',
    '41 s',
    '1 min 0 s',
    '3 min 5 s',
    '1 h 0 min',
  ]);
  expect([-5, 72_000, 3_723_000].map(formatElapsed)).toEqual(['00:00', '01:12', '1:02:03']);
});

test('distances and sizes keep the digits that matter', () => {
  expect([0.08, 0.8, 2.44, 6.2].map(formatDistance)).toEqual(['0.08 m', '0.8 m', '2.4 m', '6 m']);
  expect([900, 1_500_000, 2 ** 31].map(formatBytes)).toEqual(['1 KB', '1.4 MB', '2.0 GB']);
});

test('a pose shows no minus zero, and its heading within a half turn', () => {
  expect(formatPose(aPose(-0.00123, 2.34567, 1.5 * Math.PI))).toBe('0.00, 2.35 m · -90°');
});
