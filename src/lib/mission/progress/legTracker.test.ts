import { expect, test } from 'vitest';

import { phaseWords } from './activity';
import { createLegTracker, type LegSample } from './legTracker';

function follow(samples: Partial<LegSample>[], periodMs = 500) {
  const track = createLegTracker({ x: 10, y: 0 });
  return samples.map((sample, index) =>
    track({ atMs: index * periodMs, isHeard: true, feedback: null, pose: null, ...sample }),
  );
}

const reporting = (distanceRemainingM: number | null, recoveries = 0) => ({
  feedback: { distanceRemainingM, recoveries },
});

test('M5: Nav2’s jumping distance gives no flash of 100% and no bar running backwards', () => {
  const shown = follow([0, 0.1, 12.4, 11.9, 15.0, 14.8].map((metres) => reporting(metres)));
  expect(shown.map(({ distanceM }) => distanceM)).toEqual([null, null, 12.4, 11.9, 15, 14.8]);
  expect(shown.map(({ fraction }) => Math.round(fraction * 100))).toEqual([0, 0, 0, 4, 4, 5]);
  expect(shown.map(({ phase }) => phase).slice(1, 3)).toEqual(['planning', 'driving']);
});

test('the length of an earlier path is not taken for progress', () => {
  expect(follow([40, 3, 3].map((metres) => reporting(metres))).at(-1)?.fraction).toBe(0);
});

test('without feedback the pose gives the distance, and only a result fills the bar', () => {
  const shown = follow(
    [0, 5, 10].map((x) => ({ pose: { x, y: 0 } })),
    5000,
  );
  expect(shown.map(({ phase, fraction }) => [phase, fraction])).toEqual([
    ['goalSent', 0],
    ['driving', 0.5],
    ['driving', 0.99],
  ]);
});

test('a recovery shows until the robot gains ground again', () => {
  const shown = follow([reporting(5), reporting(5, 2), reporting(5, 2), reporting(4.5, 2)]);
  expect(shown.map((leg) => phaseWords(leg, 0))).toEqual([
    'Driving',
    'Recovering (2nd time)',
    'Recovering (2nd time)',
    'Driving',
  ]);
});

test('"no progress" needs 20 s of evidence, and silence is not evidence', () => {
  const lastWords = (sample: Partial<LegSample>, count: number) =>
    phaseWords(follow(Array(count).fill(sample), 1000).at(-1)!, 0);
  expect(lastWords(reporting(5), 20)).toBe('Driving');
  expect(lastWords(reporting(5), 21)).toBe('No progress for 20 s');
  expect(lastWords({}, 60)).toBe('Goal sent');
  expect(lastWords({ ...reporting(5), isHeard: false }, 60)).toBe('No word from the robot');
});
