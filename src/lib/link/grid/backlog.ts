import { parseFrame } from '../../ros/frames';
import type { Channel, DeliveryContext } from '../delivery';
import { Echo } from '../echo';

const MOST_MAPS_AHEAD = 2;

export interface BacklogWatch {
  hear(text: string): void;
  /** Call it for each heavy map. True where the bridge has yet more queued behind this one. */
  isFallingBehind(): boolean;
}

/** A bridge queues every map for a slow reader. A beat sent round counts how many lay ahead of it. */
export function watchBacklog(channel: Channel, { beats, clock }: DeliveryContext): BacklogWatch {
  const echo = new Echo(beats, clock, (frame) => channel.send(frame));
  let mapsAhead: number | null = null;
  return {
    hear(text) {
      if (mapsAhead !== null && echo.hear(parseFrame(text))) mapsAhead = null;
    },
    isFallingBehind() {
      if (!beats.hasAnswered) return false;
      if (mapsAhead === null) echo.ping();
      mapsAhead = (mapsAhead ?? -1) + 1;
      return mapsAhead >= MOST_MAPS_AHEAD;
    },
  };
}
