/* All that screens see of a run. It survives JSON, so it can come from another computer. */
import type { Point } from '../../base/geometry/pose';
import type { LapResults, RunPlan } from '../../model/run';
import type { RunSummary } from '../../model/runSummary';
import type { HomeStep } from '../history/homeSteps';
import type { StepActivity } from '../progress/activity';
import type { RunLine } from '../progress/runLine';
import type { UsualTimes } from '../progress/stepTimes';
import type { RunAlert } from '../runner/alerts';

export interface PauseView {
  title: string;
  hint: string;
  /** `doubt`: Retry, Mark done or Skip. `carryOn`: whether to go on by itself after an outage. */
  choice: { kind: 'doubt'; canRetry: boolean } | { kind: 'carryOn'; isOn: boolean } | null;
  canResume: boolean;
}

/** `unheard` is the robot's, as it was last heard. That time is by this device's clock. */
export type RunPlace = { kind: 'here' | 'robot' } | { kind: 'unheard'; lastHeardAt: number | null };

/** The part that changes only with the run's events. Its times are by the run's own clock. */
export interface RunOutline {
  place: RunPlace;
  plan: RunPlan;
  summary: RunSummary;
  /** Names the present step in its lap, so that a command that comes late is told apart. */
  turn: string;
  lap: number;
  isLooping: boolean;
  passStartedAt: number;
  results: LapResults;
  homeSteps: readonly HomeStep[];
  usualTimes: UsualTimes;
  outagePoints: readonly Point[];
  /** The try that is under way. A return drives back to a waypoint that had been reached. */
  attempt: { startedAt: number; isReturn: boolean } | null;
  pause: PauseView | null;
  canSkip: boolean;
}

/** The part that changes from moment to moment. */
export interface RunProgress {
  line: RunLine;
  /** Of this lap, from 0 to 1. */
  fraction: number;
  activity: StepActivity | null;
  /** Why the present goal has not begun, or empty. */
  goalNote: string;
}

export interface RunView {
  outline: RunOutline;
  progress: RunProgress;
  /** The latest call for the operator. A new one has a new serial. `words` say what the run's screen does not. */
  alert: (Pick<RunAlert, 'kind' | 'attention'> & { serial: number; words: string }) | null;
}

/** False for a run whose runner is silent, which is shown as paused. */
export function isRunning(view: RunView | null): boolean {
  return view?.outline.summary.status === 'running' && view.outline.pause === null;
}
