import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sized } from '@test/support/sizes';

import { readBackup } from './backupFormat';
import { LIMITS } from '../model/limits';

/** Never edit this file: every later version must open it as it is. */
const FIRST_VERSION = readFileSync('test/fixtures/backup-v1.robot.json', 'utf8');

const read = (text: string) => readBackup(Buffer.from(text));

function changedAt(path: readonly (string | number)[], value: unknown) {
  const json = JSON.parse(FIRST_VERSION);
  path.slice(0, -1).reduce((parent, key) => parent[key], json)[path.at(-1)!] = value;
  return JSON.stringify(json);
}

const pathsIn = (value: unknown): string[][] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...pathsIn(child).map((path) => [key, ...path]),
      ])
    : [];

test('a backup of the first version opens with every value', () => {
  const { isDemo, profile, bookmarks, missions } = JSON.parse(FIRST_VERSION);
  expect(read(FIRST_VERSION)).toMatchObject({ isDemo, profile, bookmarks, missions });
});

test('a byte order mark and CRLF change nothing', () => {
  expect(read(`\uFEFF${FIRST_VERSION.replaceAll('\n', '\r\n')}`)).toEqual(read(FIRST_VERSION));
});

test.each(['latin1', 'utf16le'] as const)(
  'a file saved as %s is refused, not misread',
  (encoding) => {
    expect(() => readBackup(Buffer.from(`\uFEFF${FIRST_VERSION}`, encoding))).toThrow(
      'save it again as UTF-8',
    );
  },
);

const STEPS = ['missions', 0, 'steps'];
const [DOCK] = JSON.parse(FIRST_VERSION).bookmarks;

test.each<[(string | number)[], unknown, string]>([
  [['format'], 'other', 'This file is not a robot backup'],
  [['profileId'], '../other', 'profileId: Use letters'],
  [['version'], 3, 'made by a newer version of the app'],
  [['profile', 'port'], 70_000, 'profile.port: Enter a whole number from 1 to 65535.'],
  [['profile', 'host'], undefined, 'profile.host: This is missing.'],
  [['missions'], {}, 'missions: This must be a list.'],
  [['bookmarks', 0, 'pose', 'x'], 'far', 'Bookmark 1 “Dock”, pose.x: Enter a number'],
  [['bookmarks', 1], DOCK, 'Bookmark 2 “Dock”, id: An earlier bookmark has this id'],
  [STEPS, [], 'Mission 1 “Night round”, steps: Add at least one step.'],
  [[...STEPS, 3, 'payload'], '{data: true}', '“Night round”, step 4, payload: JSON needs quotes'],
  [
    [...STEPS, 1, 'type'],
    'dance',
    '“Night round”, step 2, type: This must be one of waypoint, service,',
  ],
  [[...STEPS, 1, 'onFailure'], 'cry', 'onFailure: This must be one of stop, skip.'],
  [['profile', 'secure'], 'no', 'profile.secure: This must be true or false.'],
])('a fault at %j is named with its place and cause', (path, value, words) => {
  expect(() => read(changedAt(path, value))).toThrow(words);
});

test.each(['', '{"format": ', 'PK'])('%j is not valid JSON', (text) => {
  expect(() => read(text)).toThrow('This file is not valid JSON');
});

test('10 MB is read, and one byte more is refused', () => {
  const padded = FIRST_VERSION + ' '.repeat(LIMITS.importBytes - Buffer.byteLength(FIRST_VERSION));
  expect(read(padded).missions).toHaveLength(1);
  expect(() => read(`${padded} `)).toThrow('A backup can be 10 MB at most.');
});

test('2,000 steps are read, 2,001 are refused, and so are a million empty ones', () => {
  const wait = JSON.parse(FIRST_VERSION).missions[0].steps[1];
  const withSteps = (count: number, step = wait) => changedAt(STEPS, new Array(count).fill(step));
  expect(read(withSteps(2000)).missions[0]?.steps).toHaveLength(2000);
  expect(() => read(withSteps(2001))).toThrow('2,000 steps at most');
  expect(() => read(withSteps(1_000_000, {}))).toThrow('2,000 steps at most');
});

test('a mutated file is refused in words, or reads as something that survives a round trip', () => {
  const bytes = Buffer.from(FIRST_VERSION);
  const withValue = fc
    .tuple(fc.constantFrom(...pathsIn(JSON.parse(FIRST_VERSION))), fc.jsonValue())
    .map(([path, value]) => Buffer.from(changedAt(path, value)));
  const withByte = fc
    .tuple(fc.nat(bytes.length - 1), fc.nat(255))
    .map(([index, byte]) => Buffer.from(bytes).fill(byte, index, index + 1));
  const counts = { read: 0, refused: 0 };
  const numRuns = sized(600, 3000);
  fc.assert(
    fc.property(fc.oneof(withValue, withByte), (file) => {
      let backup;
      try {
        backup = readBackup(file);
      } catch (error) {
        counts.refused++;
        expect(String(error)).toMatch(/^Error: (This |Mission \d|Bookmark \d|[\w.]+: )/);
        expect(String(error)).not.toMatch(/Invalid|expected|Too (big|small)/);
        return;
      }
      counts.read++;
      const again = JSON.stringify({ ...JSON.parse(FIRST_VERSION), ...backup });
      expect(JSON.stringify(read(again))).toBe(JSON.stringify(backup));
    }),
    { seed: 4, numRuns },
  );
  expect(Math.min(counts.read, counts.refused)).toBeGreaterThan(numRuns / 60);
});
