/* Dragging a block of rows in a scrolling list whose rows are all one height. Lengths are in points. */
import type { Span } from './stepList';
import { clamp } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe, Clock } from '../../base/time/clock';

export interface Lifted extends Span {
  /** Where it would start if it were dropped. */
  to: number;
  /** From the top of the whole list. */
  top: number;
}

export interface DragList {
  rowHeight: number;
  rowCount(): number;
  onDrop(block: Span, to: number): void;
}

export interface RowDrag {
  lifted: Live<Lifted | null>;
  /** The part of the list that is on screen. */
  view: Live<{ offset: number; height: number }>;
  /** Gives it the means to scroll the list. What it returns also ends a drag. */
  attach(scrollList: (offset: number) => void): Unsubscribe;
  setView(changes: { offset?: number; height?: number }): void;
  /** Scrolls no further than it takes to show that row. */
  reveal(index: number): void;
  /** `places` are the indexes at which it may land. */
  lift(block: Span, places: readonly number[], fingerY: number): void;
  move(fingerY: number): void;
  drop(): void;
  cancel(): void;
}

const TICK_MS = 16;
/** A row that has moved less than this has not been dragged towards an edge. */
const SLOP = 8;
const ROWS_PER_SEC = 7;
/** Held at an edge, the list gains this much of its first speed each second, up to the top speed. */
const GAIN_PER_SEC = 2;
const TOP_SPEED_FACTOR = 12;

/** Where a row is drawn: the lifted ones under the finger, and the others making room for it. */
export function rowTop(index: number, lifted: Lifted | null, rowHeight: number): number {
  if (!lifted) return index * rowHeight;
  const { start, end, to, top } = lifted;
  if (index >= start && index < end) return top + (index - start) * rowHeight;
  const size = end - start;
  const shift = index >= end && index < to + size ? -size : index < start && index >= to ? size : 0;
  return (index + shift) * rowHeight;
}

const SPARE_ROWS = 10;

/** The rows in view, some on each side, and the lifted ones wherever they came from; in order. */
export function rowsToDraw(count: number, inView: Span, lifted: Span | null): number[] {
  const spare = SPARE_ROWS + (lifted ? lifted.end - lifted.start : 0);
  const spans = [
    { start: inView.start - spare, end: inView.end + spare },
    ...(lifted ? [lifted] : []),
  ];
  const rows = Array.from({ length: count }, (_, index) => index);
  return rows.filter((index) => spans.some(({ start, end }) => index >= start && index < end));
}

export function createRowDrag(clock: Clock, list: DragList): RowDrag {
  const { rowHeight } = list;
  const lifted = createLive<Lifted | null>(null);
  const view = createLive({ offset: 0, height: 0 });
  let grip = { startY: 0, travel: 0, startTopInView: 0 };
  let places: readonly number[] = [];
  let heldAtEdgeSec = 0;
  let stopTicking: Unsubscribe | undefined;
  let scrollList: ((offset: number) => void) | undefined;

  function scrollTo(wanted: number): void {
    const { offset: before, height } = view.getState();
    const offset = clamp(wanted, 0, Math.max(0, list.rowCount() * rowHeight - height));
    if (offset === before) return;
    view.set({ offset, height });
    scrollList?.(offset);
  }

  function follow(): void {
    const before = lifted.getState();
    if (!before) return;
    const { offset, height } = view.getState();
    const topInView = clamp(grip.startTopInView + grip.travel, -SLOP, height - rowHeight + SLOP);
    const lastStart = list.rowCount() - (before.end - before.start);
    const top = clamp(offset + topInView, 0, lastStart * rowHeight);
    const away = (place: number): number => Math.abs(place * rowHeight - top);
    const to = places.reduce((best, place) => (away(place) < away(best) ? place : best));
    if (top !== before.top) lifted.set({ ...before, top, to });
  }

  /** From -1 to 1: how far the row has been pushed into the top or the bottom edge. */
  function edgePush(): number {
    const edge = rowHeight / 2;
    const top = grip.startTopInView + grip.travel;
    const pastBottom = top + rowHeight + edge - view.getState().height;
    if (grip.travel > SLOP) return clamp(pastBottom / rowHeight, 0, 1);
    return grip.travel < -SLOP ? clamp((top - edge) / rowHeight, -1, 0) : 0;
  }

  function tick(lastMs: number): void {
    const nowMs = clock.uptimeMs();
    const elapsedSec = Math.min(0.1, (nowMs - lastMs) / 1000);
    const push = edgePush();
    heldAtEdgeSec = Math.abs(push) === 1 ? heldAtEdgeSec + elapsedSec : 0;
    const factor = Math.min(TOP_SPEED_FACTOR, 1 + heldAtEdgeSec * GAIN_PER_SEC);
    scrollTo(view.getState().offset + push * factor * ROWS_PER_SEC * rowHeight * elapsedSec);
    follow();
    stopTicking = clock.after(TICK_MS, () => tick(nowMs));
  }

  function cancel(): void {
    stopTicking?.();
    lifted.set(null);
  }

  return {
    lifted,
    view,
    cancel,
    attach(scroll) {
      scrollList = scroll;
      return cancel;
    },
    setView(changes) {
      // During a drag the list's reports trail behind where it has been told to go.
      if (!lifted.getState()) view.set({ ...view.getState(), ...changes });
    },
    reveal(index) {
      const { offset, height } = view.getState();
      const top = index * rowHeight;
      if (height > 0) scrollTo(clamp(offset, top + rowHeight - height, top));
    },
    lift(block, allowed, fingerY) {
      cancel();
      places = allowed;
      const top = block.start * rowHeight;
      grip = { startY: fingerY, travel: 0, startTopInView: top - view.getState().offset };
      lifted.set({ ...block, to: block.start, top });
      tick(clock.uptimeMs());
    },
    move(fingerY) {
      grip.travel = fingerY - grip.startY;
      follow();
    },
    drop() {
      const landing = lifted.getState();
      cancel();
      if (landing && landing.to !== landing.start) list.onDrop(landing, landing.to);
    },
  };
}
