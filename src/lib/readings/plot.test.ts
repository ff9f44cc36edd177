import { expect, it } from 'vitest';

import { plotReadings } from './plot';
import { NO_SCALE } from '../model/scale';

const FRAME = { width: 120, height: 120, inset: 10 };
const readings = (values, scale = NO_SCALE) =>
  values.map((value, takenAt) => ({ ...scale, photoId: '', takenAt, value, reader: 'person' }));

it('spans the readings and their limits, and marks those outside', () => {
  const scale = { ...NO_SCALE, low: 3, high: 7 };
  const plot = plotReadings(readings([6, 7, 8], scale), scale, FRAME);
  expect(plot.line).toBe('10,50 60,30 110,10');
  expect(plot.points.map(({ isFlagged }) => isFlagged)).toEqual([false, false, true]);
  expect(plot.band).toEqual({ y: 30, height: 80 });
});

it('puts one reading, or equal ones, in the middle', () => {
  expect(plotReadings(readings([4]), NO_SCALE, FRAME).line).toBe('60,60');
  expect(plotReadings(readings([4, 4]), NO_SCALE, FRAME).line).toBe('10,60 110,60');
});

it('judges the first that it shows by those before it', () => {
  const { points } = plotReadings(readings([4.1, 4.1, 9.9, 4.1]), NO_SCALE, FRAME, 2);
  expect(points.map(({ isFlagged }) => isFlagged)).toEqual([true, false]);
});
