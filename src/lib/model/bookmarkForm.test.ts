import { expect, test } from 'vitest';

import { aPose } from '@test/support/builders';

import { figuresOf, figuresSchema, withFigures } from './bookmarkForm';

const pose = aPose(1.23456, -0.001, 0.789);

test('a pose whose figures were not retyped is kept exactly', () => {
  expect(figuresOf(pose)).toEqual({ x: 1.23, y: 0, heading: 45 });
  expect(withFigures(pose, figuresOf(pose))).toEqual(pose);
});

test('typed figures are metres and degrees', () => {
  const typed = figuresSchema.parse({ x: '1.23', y: '−2,5', heading: '270' });
  expect(withFigures(pose, typed)).toEqual({
    ...pose,
    y: -2.5,
    theta: expect.closeTo(-Math.PI / 2),
  });
});
