import { z } from 'zod';

import type { Delivery } from './delivery';
import { type BacklogWatch, watchBacklog } from './grid/backlog';
import type { CellList } from './grid/cellList';
import { GridError } from './grid/gridFaults';
import { hasCellList, readGridFrame } from './grid/gridFrame';
import { type Encoding, type GridRequest, GridSearch } from './grid/gridSearch';
import { textOfPng } from './grid/pngText';
import { newestOnly, runSliced, runWhole, type Sliced } from '../base/time/slices';

/** A heartbeat is shorter than this in either encoding. */
const LONGEST_BEAT = 600;
/** Copies of anything shorter are not worth a new socket. */
const LEAST_HEAVY_TEXT = 20_000;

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

function isSameTopic(name: string | null, mapTopic: string): boolean {
  return name === mapTopic || `/${name}` === mapTopic;
}

/** Null for whatever has to be read as a map, which includes all that cannot be read. */
function readSmallTalk(
  text: string,
  mapTopic: string,
): { topic: string | null; encoding: Encoding } | null {
  if (text.length > LONGEST_BEAT) {
    const topic = LEADING_TOPIC.exec(text)?.[1]?.replaceAll('\\/', '/') ?? mapTopic;
    return isSameTopic(topic, mapTopic) || hasCellList(text) ? null : { topic, encoding: 'none' };
  }
  try {
    const { json, encoding } = runWhole(unwrap(text));
    const topic = topicFrameSchema.safeParse(JSON.parse(json)).data?.topic ?? null;
    const isMap = isSameTopic(topic, mapTopic) || hasCellList(json);
    return isMap ? null : { topic, encoding };
  } catch {
    return { topic: null, encoding: 'none' };
  }
}

/** Occupancy grids, on a socket of their own. They are read in slices, and only the newest waits. */
export const deliverGrid: Delivery = (subscription, context) => {
  const ended = new AbortController();
  let search: GridSearch | null = null;
  let backlog: BacklogWatch | null = null;
  let requestAfterRedial: GridRequest | null = null;
  let cellList: CellList | null = null;

  const settle = (request: GridRequest, text: string): void => {
    const hasCopiesQueued = search?.settleOn(request);
    if (text.length < LEAST_HEAVY_TEXT) return;
    if (!hasCopiesQueued && !backlog?.isFallingBehind()) return;
    // A new socket leaves the queue behind, and is sent the newest map alone.
    requestAfterRedial = request;
    channel.redial();
  };

  function* read(text: string): Sliced<void> {
    try {
      const { json, encoding } = yield* unwrap(text);
      const frame = yield* readGridFrame(json, cellList);
      cellList = frame.cellList;
      settle({ topic: frame.topic, encoding }, text);
      context.emitMessage(frame.message);
    } catch (error) {
      const isRefused = error instanceof GridError;
      // Asking again would bring the same map, but a damaged frame may come whole next time.
      if (isRefused) search?.settleOn({ topic: subscription.topic, encoding: 'none' });
      else search?.distrustPng();
      context.emitFault(isRefused ? error.message : 'The map message arrived damaged.');
    }
  }

  const reader = newestOnly((text: string) => runSliced(context.clock, read(text), ended.signal));

  const channel = context.openChannel({
    onOpen() {
      search = new GridSearch(channel, subscription, context, () => reader.isBusy);
      backlog = watchBacklog(channel, context);
      search.start(requestAfterRedial);
      requestAfterRedial = null;
    },
    onText(text) {
      const smallTalk = readSmallTalk(text, subscription.topic);
      if (smallTalk?.topic === context.beats.name) search?.hearBeat(smallTalk.encoding);
      if (smallTalk) backlog?.hear(text);
      else reader.offer(text);
    },
    onClose() {
      search?.end();
      search = null;
      backlog = null;
    },
  });

  return () => {
    ended.abort();
    search?.end();
    channel.close();
  };
};
