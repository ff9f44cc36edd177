import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { runWhole } from '@/lib/base/time/slices';
import { scatter } from '@/lib/sim/random';
import { sampleFramesFolder, samplePairsFolder } from '@test/support/samples';

import { assess, studyReference } from './assess';
import type { Grey } from './grey';
import { decodeGrey } from '../../../../cli/imaging';

const [WIDTH, HEIGHT, RADIUS] = [320, 180, 22];

interface Scene {
  /** The middle of each dial, and where its needle points. */
  dials: { x: number; needleRad: number }[];
  /** Which wall is behind them. 0 is a bare one. */
  wall?: number;
  shiftPx?: number;
  scale?: number;
  light?: number;
}

function draw({ dials, wall = 1, shiftPx = 0, scale = 1, light = 1 }: Scene): Grey {
  const values = new Uint8Array(WIDTH * HEIGHT).map((_, at) => {
    const x = ((at % WIDTH) - WIDTH / 2 - shiftPx) / scale + WIDTH / 2;
    const y = (Math.floor(at / WIDTH) - HEIGHT / 2) / scale;
    const dial = dials.find((each) => Math.hypot(x - each.x, y) < RADIUS);
    const panel = wall * 9973 + Math.floor(x / 13 + 40) * 101 + Math.floor(y / 11 + 40);
    if (!dial) return light * (wall ? 40 + 120 * scatter(panel) : 90);
    const [radius, angle] = [Math.hypot(x - dial.x, y) / RADIUS, Math.atan2(y, x - dial.x)];
    const isNeedle = radius < 0.6 && Math.cos(angle - dial.needleRad) > 0.985;
    const isTick = radius > 0.65 && radius < 0.8 && angle < 0.6 && Math.cos(8 * angle) > 0.5;
    return light * (radius > 0.88 || isNeedle || isTick ? 30 : 230);
  });
  return { width: WIDTH, height: HEIGHT, values };
}

const dialsAt = (...places: number[]) => places.map((x) => ({ x, needleRad: -2 }));

/** Its first dial is the subject. */
function finderFor(scene: Scene) {
  const [across, down] = [RADIUS / WIDTH, RADIUS / HEIGHT];
  const middle = scene.dials[0]!.x / WIDTH;
  const box = {
    left: middle - across,
    top: 0.5 - down,
    right: middle + across,
    bottom: 0.5 + down,
  };
  const reference = runWhole(studyReference(draw(scene), box));
  return (changes: Partial<Scene>) => {
    const { flags, subjectBox: found } = runWhole(
      assess(draw({ ...scene, ...changes }), reference),
    );
    return { flags, x: found && ((found.left + found.right) * WIDTH) / 2 };
  };
}

it.each([
  ['alone', { dials: dialsAt(160) }],
  ['on a bare wall', { dials: dialsAt(160), wall: 0 }],
  ['beside its twin', { dials: dialsAt(160, 215) }],
])('finds a dial %s from anywhere within Nav2’s tolerance, whatever it reads', (_, scene) => {
  const find = finderFor(scene);
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const view = fc.record({
    shiftPx: between(-60, 60),
    scale: between(0.85, 1.2),
    light: between(0.6, 1.1),
  });
  const property = fc.property(view, between(-3, 0), (seen, needleRad) => {
    const { x, flags } = find({
      ...seen,
      dials: scene.dials.map((dial) => ({ ...dial, needleRad })),
    });
    expect(flags.filter((flag) => flag !== 'blurred')).toEqual([]);
    expect(Math.abs(x! - 160 - seen.shiftPx)).toBeLessThan(0.2 * RADIUS);
  });
  fc.assert(property, { seed: 1, numRuns: 15 });
});

describe('gives no box', () => {
  const find = finderFor({ dials: dialsAt(160, 215) });

  it.each([
    ['in the dark', { light: 0.08 }, 'dark'],
    ['to the twin of a hidden dial', { dials: dialsAt(215) }, 'subjectUnconfirmed'],
    ['at another place', { dials: [], wall: 2 }, 'subjectUnconfirmed'],
  ])('%s', (_, changes, flag) => {
    const { x, flags } = find(changes);
    expect([x, flags]).toEqual([null, [flag]]);
  });

  it('to a dial that is half out of view', () => {
    const nearEdge = finderFor({ dials: dialsAt(70) });
    expect(nearEdge({ shiftPx: -68 })).toEqual({ x: null, flags: ['subjectCutOff'] });
  });

  it('in a row of dials on a bare wall', () => {
    const inRow = finderFor({ dials: dialsAt(160, -20, 40, 100, 220, 280, 340), wall: 0 });
    expect(inRow({ shiftPx: 25 })).toEqual({ x: null, flags: ['subjectUnconfirmed'] });
  });
});

it('takes odd sizes of photo and box without throwing', () => {
  const side = fc.integer({ min: 5, max: 60 });
  const property = fc.property(
    side,
    side,
    fc.double({ min: 0.01, max: 1, noNaN: true }),
    (width, height, share) => {
      const values = new Uint8Array(width * height).map((_, at) => 255 * scatter(at));
      const grey = {
        width: width * 3,
        height,
        values: Uint8Array.of(...values, ...values, ...values),
      };
      const reference = runWhole(
        studyReference(grey, { left: 0, top: 0, right: share, bottom: share }),
      );
      expect(runWhole(assess(draw({ dials: [] }), reference)).isSearched).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 6 });
});

describe.skipIf(!existsSync(samplePairsFolder))('on real photos', () => {
  it('a dim plant room with lit gauges is not dark', () => {
    const grey = decodeGrey(readFileSync(join(sampleFramesFolder, 'gauges_dark_1080p.jpg')));
    expect(runWhole(assess(grey, null)).flags).toEqual([]);
  });

  it('locate finds 90%, gives no wrong box, and flags what is dark, absent or cut off', () => {
    type Edges = [number, number, number, number];
    const cases: { expect: string; group: string; truth: Edges | null }[] = JSON.parse(
      readFileSync(join(samplePairsFolder, 'pairs.json'), 'utf8'),
    );
    const lines = execFileSync('npm', ['run', '-s', 'locate', '--', samplePairsFolder], {
      encoding: 'utf8',
    });
    const scored = lines
      .trim()
      .split('\n')
      .map((line, index) => {
        const { box, warning } = JSON.parse(line) as { box: Edges | null; warning: string | null };
        const { truth, ...rest } = cases[index]!;
        if (!box || !truth) return { ...rest, warning, miss: box ? Infinity : NaN };
        const [dx, dy] = [0, 1].map(
          (at) => (box[at]! + box[at + 2]! - truth[at]! - truth[at + 2]!) / 2,
        );
        return {
          ...rest,
          warning,
          miss: Math.hypot(dx!, dy!) / Math.sqrt((truth[2] - truth[0]) * (truth[3] - truth[1])),
        };
      });
    const visible = scored.filter((each) => each.expect === 'visible' && each.group !== 'row');
    expect(
      visible.filter(({ miss }) => miss <= 0.1).length / visible.length,
    ).toBeGreaterThanOrEqual(0.9);
    expect(visible.filter(({ warning }) => warning).length / visible.length).toBeLessThanOrEqual(
      0.05,
    );
    expect(scored.filter(({ miss }) => miss > 0.5)).toEqual([]);
    expect(
      scored.filter((each) => /dark|absent|cut-off/.test(each.expect) && !each.warning),
    ).toEqual([]);
  });
});
