import { z } from 'zod';

import type { Channel, Delivery } from './delivery';
import { Echo } from './echo';
import { type BacklogWatch, watchBacklog } from './grid/backlog';
import { CborOverlay } from './grid/cborOverlay';
import type { CellList } from './grid/cellList';
import { GridError } from './grid/gridFaults';
import { type GridFrame, hasCellList, readCborGridFrame, readGridFrame } from './grid/gridFrame';
import { type Encoding, type GridRequest, GridSearch } from './grid/gridSearch';
import { textOfPng } from './grid/pngText';
import { newestOnly, runSliced, runWhole, type Sliced } from '../base/time/slices';
import { parseFrame } from '../ros/frames';

/** A heartbeat is shorter than this in either encoding. */
const LONGEST_BEAT = 600;
/** Copies of anything shorter are not worth a new socket. */
const LEAST_HEAVY_BYTES = 20_000;

/** Bridges name the topic ahead of the message. A slash may be written `\/`. */
const LEADING_TOPIC = /^[^[]{0,200}?"topic"\s*:\s*"([^"]*)"/;

const topicFrameSchema = z.object({ topic: z.string() });
const pngFrameSchema = z.object({ op: z.literal('png'), data: z.string() });

function* unwrap(text: string): Sliced<{ json: string; encoding: Encoding }> {
  const png = hasCellList(text) ? null : pngFrameSchema.safeParse(JSON.parse(text)).data;
  return png
    ? { json: yield* textOfPng(png.data), encoding: 'png' }
    : { json: text, encoding: 'none' };
}

function* readAnyFrame(
  arrived: string | Uint8Array,
  previous: CellList | null,
): Sliced<[GridFrame, Encoding | 'cbor']> {
  if (typeof arrived !== 'string') return [readCborGridFrame(arrived), 'cbor'];
  const { json, encoding } = yield* unwrap(arrived);
  return [yield* readGridFrame(json, previous), encoding];
}

function isSameTopic(name: string | null, mapTopic: string): boolean {
  return name === mapTopic || `/${name}` === mapTopic;
}

/** Null for whatever has to be read as a map, which includes all that cannot be read. */
function readSmallTalk(
  text: string,
  mapTopic: string,
): { topic: string | null; json: string; encoding: Encoding } | null {
  if (text.length > LONGEST_BEAT) {
    const topic = LEADING_TOPIC.exec(text)?.[1]?.replaceAll('\\/', '/') ?? mapTopic;
    return isSameTopic(topic, mapTopic) || hasCellList(text)
      ? null
      : { topic, json: text, encoding: 'none' };
  }
  try {
    const { json, encoding } = runWhole(unwrap(text));
    const topic = topicFrameSchema.safeParse(JSON.parse(json)).data?.topic ?? null;
    const isMap = isSameTopic(topic, mapTopic) || hasCellList(json);
    return isMap ? null : { topic, json, encoding };
  } catch {
    return { topic: null, json: text, encoding: 'none' };
  }
}

/** What belongs to one dial of the socket. */
interface OpenSocket {
  search: GridSearch;
  overlay: CborOverlay;
  backlog: BacklogWatch;
  heardAtMs: number;
  /** The request that maps have come by. */
  standing: GridRequest | null;
}

interface Arrival {
  open: OpenSocket;
  arrived: string | Uint8Array;
}

/** Occupancy grids, on a socket of their own. They are read in slices, and only the newest waits. */
export const deliverGrid: Delivery = (subscription, context) => {
  const { clock, beats } = context;
  const ended = new AbortController();
  let socket: OpenSocket | null = null;
  let requestAfterRedial: GridRequest | null = null;
  let cellList: CellList | null = null;

  function settle(
    open: OpenSocket,
    frame: GridFrame,
    encoding: Encoding | 'cbor',
    bytes: number,
  ): void {
    const { topic } = frame;
    if (open.standing && encoding !== 'cbor')
      void open.overlay.noteUpdate(topic, frame.cellList.cells.length);
    // A first map comes as CBOR only over a request for PNG.
    open.standing =
      encoding === 'cbor' ? (open.standing ?? { topic, encoding: 'png' }) : { topic, encoding };
    const hasCopiesQueued = open.search.settleOn(open.standing);
    if (bytes < LEAST_HEAVY_BYTES || (!hasCopiesQueued && !open.backlog.isFallingBehind())) return;
    // A new socket leaves the queue behind, and is sent the newest map alone.
    requestAfterRedial = open.standing;
    channel.redial();
  }

  function* read({ open, arrived }: Arrival): Sliced<void> {
    try {
      const [frame, encoding] = yield* readAnyFrame(arrived, cellList);
      cellList = frame.cellList;
      if (open === socket) settle(open, frame, encoding, arrived.length);
      context.emitMessage(frame.message);
    } catch (error) {
      const isRefused = error instanceof GridError;
      // Asking again would bring the same map, but a damaged frame may come whole next time.
      if (isRefused) open.search.settleOn({ topic: subscription.topic, encoding: 'none' });
      else if (typeof arrived === 'string') open.search.distrustPng();
      context.emitFault(isRefused ? error.message : 'The map message arrived damaged.');
    }
  }

  const reader = newestOnly((arrival: Arrival) => runSliced(clock, read(arrival), ended.signal));

  function forgetSocket(): void {
    socket?.search.end();
    socket?.overlay.end();
    socket = null;
  }

  const channel: Channel = context.openChannel({
    onOpen() {
      const echo = new Echo(beats, clock, (frame) => channel.send(frame));
      const askAgain = (): void => void (socket?.standing && search.request(socket.standing));
      const overlay = new CborOverlay({ channel, echo, beats, clock, subscription, askAgain });
      const isReading = (): boolean => reader.isBusy;
      const search = new GridSearch(channel, subscription, { clock, echo, overlay }, isReading);
      const backlog = watchBacklog(echo, beats);
      socket = { search, overlay, backlog, heardAtMs: clock.uptimeMs(), standing: null };
      search.start(requestAfterRedial);
      requestAfterRedial = null;
    },
    onText(text) {
      if (!socket) return;
      socket.heardAtMs = clock.uptimeMs();
      const smallTalk = readSmallTalk(text, subscription.topic);
      if (!smallTalk) {
        socket.overlay.noteText();
        return reader.offer({ open: socket, arrived: text });
      }
      if (smallTalk.topic !== beats.name) return;
      socket.search.hearBeat(smallTalk.encoding);
      if (socket.overlay.hear(parseFrame(smallTalk.json))) socket.backlog.noteAnswer();
    },
    onBytes(bytes) {
      if (!socket) return;
      socket.overlay.noteCbor(bytes.length, clock.uptimeMs() - socket.heardAtMs);
      socket.heardAtMs = clock.uptimeMs();
      reader.offer({ open: socket, arrived: bytes });
    },
    onClose: forgetSocket,
  });

  return () => {
    ended.abort();
    forgetSocket();
    channel.close();
  };
};
