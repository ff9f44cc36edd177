import { describe, expect, test } from 'vitest';

import { aPose } from '@test/support/builders';
import { changesOf, slid } from '@test/support/changedMaps';
import { aGrid, hallGrid } from '@test/support/grids';
import { sampleMapNames, sampleMapYaml } from '@test/support/samples';
import { sized } from '@test/support/sizes';

import { fingerprintOf } from './fingerprint';
import type { Grid } from './grid';
import { otherMapTest, recognize } from './recognize';
import { isSameMap } from './sameMap';
import { loadMap } from '../../../cli/loadMap';
import { runWhole } from '../base/time/slices';
import { firstIdOf, type KnownMap } from '../model/knownMap';

const isSame = (earlier: Grid, now: Grid) => isSameMap(runWhole(fingerprintOf(earlier)), now);

function misjudged(grid: Grid, stepDegrees: number, only = /./) {
  const changes = changesOf(grid, stepDegrees).filter(({ name }) => only.test(name));
  return changes
    .filter((change) => isSame(...change.maps()) !== change.isSame)
    .map(({ name }) => name);
}

const rooms = (column: number, row: number) => (column % 47 === 0 || row % 61 === 0 ? 100 : 0);

/** Nine aisles of 25 m, with nothing across them but the hall's two ends. */
const aisles = aGrid(200, 500, (column, row) =>
  column % 22 < 2 || [2, 3, 496, 497].includes(row) ? 100 : 0,
);

test.each([
  ['a hall', hallGrid(), /^(?!turn 180)/],
  ['long aisles', aisles, /^(?!turn 180)/],
])('in %s, every shift and turn is noticed, and no growth, bend or reload', (_, grid, only) => {
  expect(misjudged(grid, 45, only)).toEqual([]);
});

test.each(sampleMapNames())(
  'so it is on %s',
  (name) => {
    const grid = loadMap(sampleMapYaml(name));
    expect(misjudged(grid, sized(45, 15), sized(/^(shift|nudge|turn (1|90)°$)/, /./))).toEqual([]);
  },
  60_000,
);

test('a map is not another of the same kind, one just begun, or one without walls', () => {
  const others = [aGrid(200, 200, (x, y) => rooms(y, x)), aGrid(60, 60, rooms), aGrid(200, 200)];
  expect(others.filter((other) => isSame(aGrid(200, 200, rooms), other))).toEqual([]);
});

describe('the id of a map', () => {
  const meet = (grid: Grid, known: KnownMap[] = []) =>
    runWhole(recognize(grid, known, otherMapTest(grid, known)));
  const small = aGrid(200, 200, rooms);
  const grown = aGrid(400, 400, (x, y) => rooms(x - 100, y - 40), { origin: aPose(-5, -2) });

  test('is the same on every device, and is learned once', () => {
    const first = meet(small);
    expect(meet(aGrid(200, 200, rooms))).toEqual(first);
    expect(meet(slid(small, 0.1, 0), first.learned)).toEqual({ id: first.id, learned: [] });
    expect(meet(aGrid(200, 200))).toEqual({ id: null, learned: [] });
  });

  test('is a new one of the same line once it has grown, and the old one still holds', () => {
    const first = meet(small);
    const later = meet(grown, first.learned);
    expect([later.id === first.id, firstIdOf(later.id!)]).toEqual([false, first.id]);
    const isOther = otherMapTest(grown, first.learned);
    expect([first.id, undefined, 'never seen'].map(isOther)).toEqual([false, false, true]);
  });

  test('is not given on SLAM’s first few hits, and an early note gains the later walls', () => {
    expect(meet(aGrid(200, 200, (x, y) => (x === 50 && y === 50 ? 100 : 0))).id).toBeNull();
    const early = meet(aGrid(200, 200, (x, y) => (y === 61 && x < 20 ? 100 : 0)));
    const later = meet(small, early.learned);
    const aside = slid(small, 1, 180);
    const isOtherBy = ({ learned }: typeof early) => otherMapTest(aside, learned)(early.id);
    expect([isOtherBy(early), isOtherBy(later)]).toEqual([false, true]);
  });

  test('stays where release 0.2 noted it, whose walls are then noted in full', () => {
    const noted = runWhole(fingerprintOf(aisles)).filter(([, , facing]) => facing! % 180 === 0);
    const old = { id: 'old', walls: noted.map(([x, y]): [number, number] => [x, y]) };
    const { id, learned } = meet(aisles, [old]);
    expect([id, otherMapTest(slid(aisles, 1, 90), learned)('old')]).toEqual(['old', true]);
  });
});
