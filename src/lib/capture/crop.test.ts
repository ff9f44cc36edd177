import fc from 'fast-check';
import { expect, it } from 'vitest';

import { cropOf } from './crop';

const size = { width: 1000, height: 500 };

it('has no crop for a photo without a subject', () => {
  expect(cropOf({ ...size, subjectBox: null }, 1)).toBeNull();
});

it('centres the subject with a margin, in the frame’s shape', () => {
  const subjectBox = { left: 0.25, top: 0.25, right: 0.375, bottom: 0.5 };
  expect(cropOf({ ...size, subjectBox }, 2)).toEqual({
    x: 150,
    y: 106.25,
    width: 325,
    height: 162.5,
  });
});

it('holds the whole subject, and stays inside the photo', () => {
  const span = fc
    .uniqueArray(fc.integer({ min: 0, max: 100 }), { minLength: 2, maxLength: 2 })
    .map((ends) => [Math.min(...ends) / 100, Math.max(...ends) / 100] as const);
  fc.assert(
    fc.property(
      span,
      span,
      fc.constantFrom(0.5, 1, 16 / 9),
      ([left, right], [top, bottom], aspect) => {
        const crop = cropOf({ ...size, subjectBox: { left, top, right, bottom } }, aspect)!;
        const across = [0, crop.x, left * 1000, right * 1000, crop.x + crop.width, 1000];
        const down = [0, crop.y, top * 500, bottom * 500, crop.y + crop.height, 500];
        return [across, down].every((edges) =>
          edges.slice(1).every((edge, index) => edge >= edges[index]! - 1e-6),
        );
      },
    ),
    { seed: 1 },
  );
});
