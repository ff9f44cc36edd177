import { decode, type TagDecoderMap } from 'cbor2';
import { z } from 'zod';

import { type CellList, readCellList } from './cellList';
import { GridError, refuseOversizedGrid, wrongCellCount } from './gridFaults';
import type { Sliced } from '../../base/time/slices';

const CELL_LIST_START = /"data"\s*:\s*\[/;
/** What follows the cells: other fields, and a PNG's padding. Hermes is slow to search megabytes. */
const LONGEST_TAIL = 64 * 1024;
const NO_CELLS = 'The map message holds no list of cells.';

const INT8_ARRAY_TAG = 72;
/** One copy of the bytes, where the library's own converts them one by one. */
const CBOR_TAGS: TagDecoderMap = new Map([
  [
    INT8_ARRAY_TAG,
    ({ contents }) =>
      contents instanceof Uint8Array &&
      new Int8Array(contents.buffer, contents.byteOffset, contents.length).slice(),
  ],
]);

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

/** All but the cells. */
function parseHead(read: () => unknown): z.output<typeof gridFrameSchema> {
  let head: z.output<typeof gridFrameSchema>;
  try {
    head = gridFrameSchema.parse(read());
  } catch {
    throw new GridError('The map message is not a well-formed occupancy grid.');
  }
  const { width, height } = head.msg.info;
  refuseOversizedGrid(width, height);
  if (width * height === 0) throw new GridError('The map is empty: it has no cells.');
  return head;
}

/** Takes any key order and spacing. Throws a `GridError` for what cannot be drawn. */
export function* readGridFrame(text: string, previous: CellList | null): Sliced<GridFrame> {
  const opening = CELL_LIST_START.exec(text);
  const start = opening ? opening.index + opening[0].length : 0;
  const end = opening ? text.indexOf(']', Math.max(start, text.length - LONGEST_TAIL)) : -1;
  if (end < 0) throw new GridError(NO_CELLS);
  const { topic, msg } = parseHead(() => JSON.parse(text.slice(0, start) + text.slice(end)));
  const cellList = yield* readCellList({ text, start, end }, msg.info, previous);
  return { topic, message: { ...msg, data: cellList.cells }, cellList };
}

export function readCborGridFrame(bytes: Uint8Array): GridFrame {
  const decoded = decode(bytes, { tags: CBOR_TAGS });
  const { topic, msg } = parseHead(() => decoded);
  const cells = msg.data;
  if (!(cells instanceof Int8Array)) throw new GridError(NO_CELLS);
  if (cells.length !== msg.info.width * msg.info.height)
    throw wrongCellCount(msg.info, cells.length);
  return { topic, message: msg, cellList: { cells, pieces: [] } };
}
