import { createTimeline, type TimelineEntry } from './timeline';
import type { RunEvent } from '../events';
import type { RunPlan } from '../plan';
import { advance } from '../rules/advance';
import { initialState, type LapResults, type Run } from '../state';

/** All that a run's events say. */
export interface RunHistory extends Run {
  /** Lap n is entry n - 1. The last may be unfinished. */
  laps: LapResults[];
  timeline: TimelineEntry[];
}

export function replayHistory(plan: RunPlan, events: readonly RunEvent[]): RunHistory {
  const laps: LapResults[] = [];
  const timeline = createTimeline();
  let state = initialState(plan);
  for (const event of events) {
    const before = state;
    state = advance(plan, before, event).state;
    if (state.previousLap && state.lap > before.lap) laps.push(state.previousLap);
    timeline.note(before, event, state);
  }
  return { plan, state, laps: [...laps, state.results], timeline: timeline.entries() };
}
