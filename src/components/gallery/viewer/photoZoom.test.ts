import { expect, it } from 'vitest';

import { FITTED, scalePhoto, shiftPhoto } from './photoZoom';

/** Fitted, the photo is 400 by 225. */
const frame = { pane: { width: 400, height: 300 }, photo: { width: 1920, height: 1080 } };

it('keeps what is under the fingers in place', () => {
  const focus = { x: 100, y: -20 };
  const zoom = scalePhoto(scalePhoto(FITTED, 2, focus, frame), 2, focus, frame);
  expect(zoom.scale).toBe(4);
  expect({ x: focus.x * 4 + zoom.x, y: focus.y * 4 + zoom.y }).toEqual(focus);
});

it('stops at the photo’s edges, and keeps it centred where it is smaller than the pane', () => {
  const far = { x: 5000, y: -5000 };
  expect(shiftPhoto({ ...FITTED, scale: 2 }, far, frame)).toEqual({ scale: 2, x: 200, y: -75 });
  expect(shiftPhoto({ ...FITTED, scale: 1.25 }, far, frame).y).toBeCloseTo(0);
});

it('zooms between fitted and twelve times that', () => {
  const closest = scalePhoto(FITTED, 100, { x: 150, y: 90 }, frame);
  expect(closest.scale).toBe(12);
  const { scale, x, y } = scalePhoto(closest, 0, { x: -150, y: 0 }, frame);
  expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});
