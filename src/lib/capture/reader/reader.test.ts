import { describe, expect, it } from 'vitest';

import { runWhole } from '@/lib/base/time/slices';
import { drawnGauge, hasNoNeedle, SPOILS } from '@test/support/drawnGauges';
import { sized } from '@test/support/sizes';

import { carryDialTo, readDialIn, teachDial, tryDial } from './instrument';
import { pointingAt, scaleOf } from './scale';
import { lookOf, stateOf } from './state';
import { cropPixels } from '../../../../cli/imaging';
import { boxOf } from '../../../../scripts/casesCommand';
import { greyOf } from '../pixels';
import { assess, studyReference } from '../subject/assess';
import { quantile } from '../subject/numbers';
import { boxWarp } from '../subject/warp';

const tools = {
  imaging: { readCrop: async ({ pixels }, crop, widthPx) => cropPixels(pixels, crop, widthPx) },
  clock: { uptimeMs: () => 0 },
};
const boxed = ({ pixels, box }) => ({ ...pixels, pixels, subjectBox: boxOf(box, pixels) });

async function taughtGauge(seed: number) {
  const gauge = drawnGauge(seed);
  const reference = boxed(gauge.reference);
  const spotOf = ([x, y]) => ({ x: x / reference.width, y: y / reference.height });
  const { centre, scale, value } = gauge.calibration;
  const marks = scale.map((mark) => ({ ...spotOf(mark.at), value: mark.value }));
  const dial = { hub: spotOf(centre), marks, value };
  const taught = await teachDial(tools, reference, dial);
  const studied = runWhole(studyReference(runWhole(greyOf(reference)), reference.subjectBox));
  const searched = (photo) => ({
    ...boxed(photo),
    ...runWhole(assess(runWhole(greyOf(photo.pixels)), studied)),
  });
  /** As a share of the scale. Null where it declines. */
  async function errorOf(photo, place = boxed) {
    const answer = await readDialIn(tools, taught, place(photo));
    if (answer.kind === 'declined') return null;
    return answer.kind === 'value' ? Math.abs(answer.value - photo.value) / gauge.span : 1;
  }
  return { ...gauge, reference, dial, taught, searched, errorOf };
}

describe('drawn gauges', () => {
  const seeds = Array.from({ length: sized(6, 60) }, (_, at) => 200 + at);

  it('are found on a bare wall and read, from other angles and in other light', async () => {
    const errors = [];
    for (const seed of seeds) {
      const { photograph, errorOf, searched } = await taughtGauge(seed);
      for (let count = 0; count < 4; count++) errors.push(await errorOf(photograph(), searched));
    }
    const read = errors.filter((error) => error !== null);
    expect(read.length / errors.length).toBeGreaterThanOrEqual(0.9);
    expect(quantile(read, 0.5)).toBeLessThan(0.009);
    expect(quantile(read, 0.95)).toBeLessThan(0.02);
    expect(Math.max(...read)).toBeLessThan(0.05);
  }, 600_000);

  it('get no wrong answer from a spoiled photo, and none at all from another gauge', async () => {
    for (const seed of seeds) {
      const { photograph, errorOf } = await taughtGauge(seed);
      for (const spoil of SPOILS) {
        const error = await errorOf(photograph(spoil));
        if (hasNoNeedle(spoil)) expect(error, `${seed}`).toBeNull();
        else expect(error ?? 0, `${seed} ${spoil}`).toBeLessThan(0.05);
      }
      expect(await errorOf(drawnGauge(seed + 1).photograph()), `${seed}`).toBeNull();
    }
  }, 600_000);

  it('take no cable for the needle, where print beside the hub looks like its tail', async () => {
    const { photograph, errorOf } = await taughtGauge(413);
    const spoils = [
      ...Array(4).fill(undefined),
      ...Array(6).fill('cableAndCover'),
      'cableAndNoNeedle',
    ];
    // The seed's twelfth photo is the one.
    for (const spoil of spoils) photograph(spoil);
    expect(await errorOf(photograph('cableAndNoNeedle'))).toBeNull();
  });

  it.each([
    [510, 545],
    [545, 510],
    [535, 571],
    [563, 588],
    [566, 511],
  ])('tell gauge %i from %i, which has like ticks and other lettering', async (seed, other) => {
    const { photograph, errorOf } = await taughtGauge(seed);
    expect(await errorOf(drawnGauge(other).photograph())).toBeNull();
    expect(await errorOf(photograph())).toEqual(expect.closeTo(0, 1));
  });

  it('say on which side a needle has left the scale', async () => {
    const { photograph, taught } = await taughtGauge(1);
    const sideAt = async (share) =>
      (await readDialIn(tools, taught, boxed(photograph(undefined, share)))).side;
    expect([await sideAt(1.07), await sideAt(-0.07)]).toEqual(['above', 'below']);
  });

  it('propose their own reading, and refuse one that the needle does not show', async () => {
    const { reference, dial, span } = await taughtGauge(2);
    const { seen } = await tryDial(tools, reference, { ...dial, value: null });
    expect(Math.abs(seen - dial.value) / span).toBeLessThan(0.01);
    const value = (dial.value + 0.3 * span) % span;
    expect((await tryDial(tools, reference, { ...dial, value })).kind).toBe('unreadable');
  });

  it('are carried over to a new reference', async () => {
    const { photograph, taught, span } = await taughtGauge(5);
    const [reference, later] = [boxed(photograph()), photograph()];
    const carried = await teachDial(tools, reference, await carryDialTo(tools, taught, reference));
    const { value } = await readDialIn(tools, carried, boxed(later));
    expect(Math.abs(value - later.value) / span).toBeLessThan(0.015);
  });
});

describe('a scale', () => {
  const markAt = (degrees: number, value: number) => {
    const angleRad = (degrees * Math.PI) / 180;
    return { x: 50 * Math.cos(angleRad), y: 50 * Math.sin(angleRad), value };
  };
  const scaleWith = (...marks: [number, number][]) =>
    scaleOf(
      { x: 0, y: 0 },
      marks.map((mark) => markAt(...mark)),
    );

  it('may run anticlockwise and unevenly, as a vacuum gauge’s can', () => {
    const scale = scaleWith([45, -1], [-45, -0.5], [-135, -0.25], [-225, 0]);
    expect(pointingAt(scale, -Math.PI / 2)).toEqual({ kind: 'value', value: -0.375 });
  });

  it('is refused where values are swapped, repeated or mistyped tenfold', () => {
    for (const values of [
      [0, 4, 2, 6],
      [0, 2, 2, 6],
      [0, 2, 4, 60],
    ])
      expect(scaleWith(...values.map((value, at) => [135 + 90 * at, value]))).toBeNull();
  });
});

describe('a state', () => {
  function look(paintAt: (x: number, y: number) => number[] | false, light = 1, shiftPx = 0) {
    const data = new Uint8Array(4 * 64 * 64).map((_, at) => {
      const [x, y] = [((at >> 2) % 64) - 32 - shiftPx, (at >> 8) - 32];
      return light * ((paintAt(x, y) || [120, 120, 125])[at % 4] ?? 0);
    });
    const box = boxWarp({ x: 32, y: 32 }, 20, 20);
    return runWhole(lookOf({ pixels: { width: 64, height: 64, data }, box }));
  }
  const lamp = (colour: number[]) => (x, y) => Math.hypot(x, y) < 12 && colour;
  const lever = (degrees: number) => (x, y) => {
    const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
    return Math.abs(y * cos - x * sin) < 4 && Math.hypot(x, y) < 18 && [30, 30, 30];
  };
  const [red, green, off] = [lamp([250, 40, 40]), lamp([40, 230, 90]), lamp([50, 50, 50])];
  const named = (taught, paint, isConfirmed = true) => {
    const examples = Object.entries(taught).map(([state, each]) => ({ state, look: look(each) }));
    return stateOf(examples, look(paint, 0.7, 1), isConfirmed).state ?? null;
  };

  it('is named for a lamp in other light, and not for a colour that was never taught', () => {
    const lamps = [red, green, off, lamp([250, 170, 30])];
    expect(lamps.map((each) => named({ red, green, off }, each))).toEqual([
      'red',
      'green',
      'off',
      null,
    ]);
  });

  it('is named for a lever, and not for one halfway', () => {
    const taught = { open: lever(0), closed: lever(90) };
    expect([3, 86, 45].map((degrees) => named(taught, lever(degrees)))).toEqual([
      'open',
      'closed',
      null,
    ]);
  });

  it('is not taken to be off where the lamp is covered', () => {
    expect(named({ red, off }, () => false, false)).toBeNull();
  });
});
