import { expect, test } from 'vitest';

import { boxAround, dotsPath, layOutPins, linePath, needsRedraw } from './drawing';

const VIEW = { width: 800, height: 400, centre: { x: 0, y: 0 }, pointsPerM: 10 };
const ROOM = { pin: 26, labelWidth: 80 };

test('dots off the screen are left out', () => {
  expect(
    dotsPath(VIEW, [
      { x: 1, y: 1 },
      { x: 41, y: 0 },
    ]),
  ).toBe('M410 190h.1');
});

test('a dense line keeps its ends and is thinned to what can be seen', () => {
  const path = linePath(
    VIEW,
    Array.from({ length: 1001 }, (_, mm) => ({ x: mm / 1000, y: 0 })),
  );
  expect(path).toBe('M400 200L402 200L404 200L406 200L408 200L410 200');
});

test('a short pan needs no redraw, and a long one or a zoom does', () => {
  const moves = [{ centre: { x: 2, y: 0 } }, { centre: { x: 0, y: 3 } }, { pointsPerM: 11 }];
  expect(moves.map((move) => needsRedraw(VIEW, { ...VIEW, ...move }))).toEqual([false, true, true]);
});

test('400 pins all show, few of them in full, with the highlighted one on top', () => {
  const pins = Array.from({ length: 400 }, (_, index) => ({
    at: { x: (index % 20) * 2 - 20, y: Math.floor(index / 20) - 10 },
    isHighlighted: index === 333,
  }));
  const { full, crowded } = layOutPins(VIEW, pins, ROOM);
  expect([full.length, crowded.length]).toEqual([80, 320]);
  expect(full.at(-1)).toMatchObject({ pin: pins[333], hasLabelRoom: true });
});

test('a label gives way to a pin under it, and to the label beside it', () => {
  const places = [
    { x: 0, y: 0 },
    { x: 0, y: -3 },
    { x: 20, y: 0 },
    { x: 24, y: 0 },
  ];
  const { full } = layOutPins(
    VIEW,
    places.map((at) => ({ at })),
    ROOM,
  );
  expect(full.reverse().map((pin) => pin.hasLabelRoom)).toEqual([false, true, true, false]);
});

test('a drawing is only as large as what it holds of the screen', () => {
  const screen = { width: 800, height: 400, centre: { x: 0, y: 0 }, pointsPerM: 10 };
  const box = (...points: { x: number; y: number }[]) => boxAround(screen, points, 7);
  expect(box({ x: 0, y: 0 }, { x: 5, y: 2 })).toEqual({
    left: 384,
    top: 160,
    width: 96,
    height: 64,
  });
  expect(box({ x: -900, y: 0 }, { x: 900, y: 0 })).toMatchObject({ left: 0, width: 800 });
  expect([box(), box({ x: 900, y: 0 })]).toEqual([null, null]);
});
