import { resultWords } from '@/lib/mission/history/stepWords';
import { type StepInLap, visitsOfLap } from '@/lib/mission/history/visits';
import type { LapResults, RunPlan } from '@/lib/model/run';

export interface StepRowModel extends StepInLap {
  /** Set on a waypoint's own row. */
  waypointNumber: number | null;
  /** One of a waypoint's steps. */
  isNested: boolean;
  detailLines: number;
  /** Known beforehand, so that a list of 2,000 can jump to any row without measuring. */
  top: number;
  height: number;
}

interface RowMetrics {
  least: number;
  title: number;
  detailLine: number;
  /** Padding, and the active step's bar. */
  padding: number;
  bar: number;
}

const CHARACTERS_PER_LINE = 34;

function detailLinesOf({ step, result }: StepInLap): number {
  if (result.state === 'active') return 1;
  return Math.min(2, Math.ceil(resultWords(step, result).length / CHARACTERS_PER_LINE));
}

export function stepRows(plan: RunPlan, results: LapResults, metrics: RowMetrics): StepRowModel[] {
  const rows: StepRowModel[] = [];
  let top = 0;
  for (const visit of visitsOfLap(plan, results, 1)) {
    for (const entry of visit.steps) {
      const isWaypoint = entry.step === visit.waypoint;
      const detailLines = detailLinesOf(entry);
      const bar = entry.result.state === 'active' ? metrics.bar : 0;
      const wordsHeight = metrics.title + Math.max(1, detailLines) * metrics.detailLine;
      const height = Math.max(metrics.least, wordsHeight + metrics.padding + bar);
      const isNested = !isWaypoint && visit.result !== null;
      rows.push({
        ...entry,
        waypointNumber: isWaypoint ? visit.number : null,
        isNested,
        detailLines,
        top,
        height,
      });
      top += height;
    }
  }
  return rows;
}
