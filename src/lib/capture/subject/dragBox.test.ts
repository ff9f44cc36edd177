import { expect, it } from 'vitest';

import { boxBetween, fixedCorner } from './dragBox';

const box = { left: 0.25, top: 0.25, right: 0.5, bottom: 0.75 };

it('makes a box from a drag in any direction, inside the photo and never tiny', () => {
  expect(boxBetween({ x: 0.5, y: 0.25 }, { x: 0.25, y: 0.75 })).toEqual(box);
  expect(boxBetween({ x: 0.5, y: 0 }, { x: 7, y: -1 })).toEqual({
    left: 0.5,
    top: 0,
    right: 1,
    bottom: 0.05,
  });
});

it('moves a corner that is touched, and starts anew anywhere else', () => {
  const reach = { x: 0.05, y: 0.05 };
  expect(fixedCorner(box, { x: 0.52, y: 0.23 }, reach)).toEqual({ x: 0.25, y: 0.75 });
  expect(fixedCorner(box, { x: 0.4, y: 0.5 }, reach)).toEqual({ x: 0.4, y: 0.5 });
});
