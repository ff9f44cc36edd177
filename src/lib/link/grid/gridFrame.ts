import { z } from 'zod';

import { type CellList, readCellList } from './cellList';
import { GridError, refuseOversizedGrid } from './gridFaults';
import type { Sliced } from '../../base/time/slices';

const CELL_LIST_START = /"data"\s*:\s*\[/;

const sideField = z.number().int().nonnegative();

const gridFrameSchema = z.object({
  topic: z.string(),
  msg: z.looseObject({ info: z.looseObject({ width: sideField, height: sideField }) }),
});

export interface GridFrame {
  /** As it was subscribed: with or without its slash. */
  topic: string;
  /** The ROS message, with its cells as an Int8Array. */
  message: unknown;
  cellList: CellList;
}

export function hasCellList(text: string): boolean {
  return CELL_LIST_START.test(text);
}

function parseAllButCells(text: string): z.output<typeof gridFrameSchema> {
  try {
    return gridFrameSchema.parse(JSON.parse(text));
  } catch {
    throw new GridError('The map message is not a well-formed occupancy grid.');
  }
}

/** Takes any key order and spacing. Throws a `GridError` for what cannot be drawn. */
export function* readGridFrame(text: string, previous: CellList | null): Sliced<GridFrame> {
  const opening = CELL_LIST_START.exec(text);
  const start = opening ? opening.index + opening[0].length : 0;
  const end = opening ? text.indexOf(']', start) : -1;
  if (end < 0) throw new GridError('The map message holds no list of cells.');
  const { topic, msg } = parseAllButCells(text.slice(0, start) + text.slice(end));
  const { width, height } = msg.info;
  refuseOversizedGrid(width, height);
  if (width * height === 0) throw new GridError('The map is empty: it has no cells.');
  const cellList = yield* readCellList(text.slice(start, end).trim(), msg.info, previous);
  return { topic, message: { ...msg, data: cellList.cells }, cellList };
}
