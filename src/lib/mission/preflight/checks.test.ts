import { expect, test } from 'vitest';

import { aPose, aProfile, aStep } from '@test/support/builders';
import { aGrid } from '@test/support/grids';

import { type PreflightFacts, preflightNotices } from './checks';
import { noticeWords } from './noticeWords';
import { NO_MAP } from '../../model/knownMap';

const wallAt = (wallColumn: number) =>
  aGrid(100, 100, (column) => (column === wallColumn ? 100 : 0));
const CAMERA = '/camera/image_raw/compressed';

const HOME = {
  dock: 'nav2',
  dockId: '',
  label: 'Dock',
  pose: aPose(),
  lowPercent: 25,
  chargedPercent: 80,
} as const;

const titles = (changes: Partial<PreflightFacts>) =>
  preflightNotices({
    steps: [aStep('waypoint'), aStep('service'), aStep('action'), aStep('capture')],
    profile: aProfile(),
    isFirstRun: false,
    estimate: { kind: 'localized', pose: aPose(), source: 'tf' },
    isNavigationActive: null,
    catalog: { topics: null, services: null, actions: null },
    grid: null,
    map: NO_MAP,
    home: null,
    chargePercent: null,
    usedPercents: [],
    freeBytes: null,
    hasBattery: false,
    undocksForTest: false,
    deleted: [],
    unreachable: [],
    badSteps: [],
    ...changes,
  }).map((notice) => noticeWords(notice).title);

test('what cannot be asked is not reported as missing', () => {
  expect(titles({})).toEqual([]);
});

test('a robot with all that the mission needs gives nothing to say', () => {
  const catalog = {
    topics: new Map([[`/r1${CAMERA}`, 'sensor_msgs/msg/CompressedImage']]),
    services: ['/r1/trigger_ok'],
    actions: ['/r1/spin', '/r1/navigate_to_pose'],
  };
  const [grid, profile] = [wallAt(50), aProfile({ namespace: '/r1' })];
  const supplies = {
    chargePercent: 80,
    usedPercents: [30],
    freeBytes: 2 ** 30,
    isNavigationActive: true,
  };
  expect(
    titles({
      catalog,
      profile,
      grid,
      ...supplies,
    }),
  ).toEqual([]);
});

test.each<[Partial<PreflightFacts>, ...string[]]>([
  [{ isFirstRun: true }, 'This device runs the mission'],
  [{ estimate: { kind: 'notLocalized', reason: '', lastPose: null } }, 'Not localized'],
  [{ home: HOME, hasBattery: true }, 'The battery rule cannot work'],
  [{ deleted: ['Pump'] }, 'Left out: Pump'],
  [{ grid: aGrid(100, 100, () => -1) }, 'Not on mapped floor: Point 1.0, 0.0'],
  [{ isNavigationActive: false }, 'Nav2 is not active'],
  [{ home: HOME, map: { id: 'new', isOther: () => true } }, 'Home was made on another map: Dock'],
  [{ chargePercent: 8 }, 'The robot’s battery is at 8%'],
  [{ freeBytes: 2 ** 20 }, 'Only 1.0 MB is free on this device'],
  [
    { catalog: { topics: new Map(), services: [], actions: ['/navigate_to_pose'] } },
    'The robot has no service /trigger_ok',
    'The robot has no action /spin',
    `The robot has no camera on ${CAMERA}`,
  ],
  [
    {
      catalog: {
        topics: new Map([[CAMERA, 'sensor_msgs/msg/Image']]),
        services: null,
        actions: null,
      },
    },
    `No photo can be taken from ${CAMERA}`,
  ],
])('warning %#', (changes, ...expected) => {
  expect(titles(changes)).toEqual(expected);
});

test('waypoints in a wall or off the map are named, three at most', () => {
  const at = (label: string, x: number) => aStep('waypoint', { label, pose: aPose(x, 1) });
  const steps = [at('Pump', 2.52), at('Free', 1), ...[...'ABCDE'].map((label) => at(label, 9))];
  expect(titles({ steps, grid: wallAt(50) })).toEqual([
    'In a wall: Pump',
    'Off the map: A, B, C and 2 more',
  ]);
});

test('a mission that does not drive needs no pose and no Nav2', () => {
  const estimate = { kind: 'notLocalized', reason: '', lastPose: null } as const;
  expect(titles({ steps: [aStep('wait')], estimate, isNavigationActive: false })).toEqual([]);
});
