import { expect, test } from 'vitest';

import { ManualClock } from '@test/support/manualClock';

import { createRowDrag, rowsToDraw, rowTop } from './rowDrag';

/** Five rows of 50 are in view. */
function aList(rowCount: number, offset = 0) {
  const clock = new ManualClock();
  const drops: number[][] = [];
  const scrolls: number[] = [];
  const drag = createRowDrag(clock, {
    rowHeight: 50,
    rowCount: () => rowCount,
    onDrop: ({ start }, to) => drops.push([start, to]),
  });
  drag.attach((to) => scrolls.push(to));
  drag.setView({ offset, height: 250 });
  const anywhere = Array.from({ length: rowCount }, (_, index) => index);
  const lift = (start: number, fingerY: number) =>
    drag.lift({ start, end: start + 1 }, anywhere, fingerY);
  return { clock, drag, lift, drops, scrolls };
}

test('a block moves as one, and lands only where it may', () => {
  const { drag, drops } = aList(5);
  drag.lift({ start: 0, end: 2 }, [0, 3], 25);
  const tops = () => [0, 1, 2, 3, 4].map((index) => rowTop(index, drag.lifted.getState(), 50));
  drag.move(25 + 60);
  expect(tops()).toEqual([60, 110, 100, 150, 200]);
  drag.move(25 + 90);
  expect(tops()).toEqual([90, 140, 0, 50, 100]);
  drag.drop();
  expect(drops).toEqual([[0, 3]]);
});

test('a row lands on the nearest place, and the others make room', () => {
  const { drag, lift, drops } = aList(4);
  lift(0, 125);
  drag.move(125 + 90);
  expect([0, 1, 2, 3].map((index) => rowTop(index, drag.lifted.getState(), 50))).toEqual([
    90, 0, 50, 150,
  ]);
  drag.drop();
  expect(drops).toEqual([[0, 2]]);
});

test('a tap, a cancelled touch and a row held still at the edge move nothing', async () => {
  const { clock, drag, lift, drops, scrolls } = aList(100);
  lift(4, 225);
  await clock.advance(1000);
  drag.drop();
  lift(0, 25);
  drag.move(125);
  drag.cancel();
  drag.drop();
  expect([drops, scrolls]).toEqual([[], []]);
});

test.each([
  { from: 0, offset: 0, fingerY: 400, to: 799 },
  { from: 799, offset: 795 * 50, fingerY: -400, to: 0 },
])('held at an edge, row $from crosses 800 rows in 15 s', async ({ from, offset, fingerY, to }) => {
  const { clock, drag, lift, drops, scrolls } = aList(800, offset);
  lift(from, 0);
  drag.move(fingerY);
  await clock.advance(500);
  expect(Math.abs(scrolls.at(-1)! - offset)).toBeLessThan(7 * 50);
  await clock.advance(14_500);
  drag.drop();
  expect(drops).toEqual([[from, to]]);
});

test('revealing a row scrolls only as far as it takes', () => {
  const { drag, scrolls } = aList(100);
  for (const index of [3, 10, 8, 2]) drag.reveal(index);
  expect(scrolls).toEqual([300, 100]);
});

test('a long list draws few rows, the lifted one among them', () => {
  const drawn = rowsToDraw(2000, { start: 1000, end: 1010 }, { start: 3, end: 5 });
  expect(drawn).toHaveLength(36);
  expect([drawn[0], drawn[2], drawn.at(-1)]).toEqual([3, 988, 1021]);
  expect(rowsToDraw(3, { start: 0, end: 10 }, { start: 1, end: 2 })).toEqual([0, 1, 2]);
});
