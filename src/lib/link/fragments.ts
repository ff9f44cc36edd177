import { LIMITS } from '../model/limits';
import { parseFrame } from '../ros/frames';

const FRAGMENT_OP = /"op"\s*:\s*"fragment"/;
const EDGE_LENGTH = 200;
/** The largest grid, written as "100, " for every cell. */
const LONGEST_MESSAGE = LIMITS.gridCells * 5 + 64 * 1024;
const MOST_UNFINISHED = 4;

/** Looks only at the ends, so that a map of many megabytes is not parsed to learn this. */
function mayBeFragment(text: string): boolean {
  return FRAGMENT_OP.test(text.slice(0, EDGE_LENGTH) + text.slice(-EDGE_LENGTH));
}

/** Joins the pieces in which a bridge sends, unasked, any text over its size limit. */
export class FragmentJoiner {
  private readonly unfinished = new Map<string, { pieces: string[]; length: number }>();

  /** The whole frame, or null while pieces are missing. A gap costs that one message. */
  accept(text: string): string | null {
    const frame = mayBeFragment(text) ? parseFrame(text) : null;
    if (frame?.op !== 'fragment') return text;
    // Every message on every topic has the id "0", so piece 0 always starts afresh.
    const id = JSON.stringify(frame.id ?? null);
    const message = frame.num === 0 ? { pieces: [], length: 0 } : this.unfinished.get(id);
    this.unfinished.delete(id);
    if (message?.pieces.length !== frame.num) return null;
    message.pieces.push(frame.data);
    message.length += frame.data.length;
    if (message.length > LONGEST_MESSAGE) return null;
    if (message.pieces.length >= frame.total) return message.pieces.join('');
    if (this.unfinished.size >= MOST_UNFINISHED) this.unfinished.clear();
    this.unfinished.set(id, message);
    return null;
  }
}
