import { expect, test } from 'vitest';

import { aPose } from '@test/support/builders';

import { figuresSchema, withFigures } from './bookmarkForm';
import { figuresOf, formatPose } from '../base/text';

const pose = aPose(1.23456, -0.00123, 0.789);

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

test('typed figures read as they were typed', () => {
  const typed = withFigures(pose, figuresSchema.parse({ x: '2.125', y: '1', heading: '-45.5' }));
  expect(figuresOf(typed)).toEqual({ x: 2.125, y: 1, heading: -45.5 });
  expect(formatPose(typed)).toBe('2.125, 1.00 m · -45.5°');
});
