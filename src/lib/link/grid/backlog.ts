import type { Echo, EchoTopic } from '../echo';

const MOST_MAPS_AHEAD = 2;

export interface BacklogWatch {
  noteAnswer(): void;
  /** Call it for each heavy map. True where the bridge has yet more queued behind this one. */
  isFallingBehind(): boolean;
}

/** A bridge queues every map for a slow reader. A beat sent round counts how many lay ahead of it. */
export function watchBacklog(echo: Echo, beats: EchoTopic): BacklogWatch {
  let mapsAhead: number | null = null;
  return {
    noteAnswer: () => void (mapsAhead = null),
    isFallingBehind() {
      if (!beats.hasAnswered) return false;
      if (mapsAhead === null) echo.ping();
      mapsAhead = (mapsAhead ?? -1) + 1;
      return mapsAhead >= MOST_MAPS_AHEAD;
    },
  };
}
