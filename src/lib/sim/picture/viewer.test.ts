import { PNG } from 'pngjs';
import { expect, it } from 'vitest';

import { aPose } from '@test/support/builders';
import { ManualClock } from '@test/support/manualClock';
import { ROOM } from '@test/support/simulator';

import { createContext } from '../context';
import { withDefaults } from '../settings';
import { createViewer } from './viewer';
import { runWhole } from '../../base/time/slices';
import { Terrain } from '../world/terrain';

/** `drawingMs` is how long the clock says that each picture took. */
function viewer(drawingMs: number) {
  const clock = new ManualClock();
  let uptimeMs = 0;
  clock.uptimeMs = () => (uptimeMs += drawingMs);
  const context = createContext(clock, withDefaults({ cameraWidth: 64 }));
  const { stamp } = context;
  const view = createViewer({ ...context, stamp: () => stamp(0) }, new Terrain(ROOM));
  return (...shot: Parameters<typeof view>) => PNG.sync.read(Buffer.from(runWhole(view(...shot))));
}

it.each([
  [5, 64],
  [100, 32],
])('where a picture takes %i ms, draws %i wide on the move and whole at rest', (ms, width) => {
  const view = viewer(ms);
  const widths = [1, 2, 3, 4, 5].map((x) => view(aPose(x, 0), true).width);
  expect(widths.at(-1)).toBe(width);
  expect(view(aPose(5, 0), false).width).toBe(64);
});

it.each([
  ['inside an obstacle', aPose(2.5, 2)],
  ['inside a wall', aPose(6.05, 0)],
  ['off the map', aPose(100, 100)],
])('draws a picture from %s', (_, pose) => {
  expect(viewer(0)(pose, false)).toMatchObject({ width: 64, height: 36 });
});
