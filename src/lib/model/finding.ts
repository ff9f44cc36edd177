/* What in a run needs a person: a code with its parameters. It survives JSON, and is worded at the edge. */
import type { DeclineReason } from './dial';
import type { CapturedImage } from './photo';
import type { Reading } from './reading';
import type { Reason, StepResult } from './run';
import type { Scale } from './scale';

export interface StepProblem {
  /** `missed` is a waypoint's, and `notDone` any other step's. */
  code: 'missed' | 'notDone' | 'notAtWaypoint' | 'offTarget';
  result: StepResult;
  retries: number;
}

export type InstrumentProblem =
  | { code: 'outOfLimits' | 'unexpectedState'; reading: Reading }
  /** The needle was off its scale, or of two takes only the first was out. */
  | { code: 'possiblyOut'; side: 'high' | 'low' | 'unexpected'; scale: Scale }
  | { code: 'notRead'; why: DeclineReason };

/** What else speaks against the photo, whatever its gravest problem is. */
type Remarks = Pick<CapturedImage, 'verdict' | 'note' | 'flags' | 'offset'>;

export type PhotoProblem = Remarks &
  (InstrumentProblem | { code: 'flagged' | 'retake' | 'doubtfulPhoto' });

export type RunProblem =
  | { code: 'notHome' | 'notStarted'; message: string }
  | { code: 'unfinished'; waypointsLeft: number; reason: Pick<Reason, 'code' | 'message'> };

export type Problem = StepProblem | PhotoProblem | RunProblem | { code: 'photoDeleted' };

export interface FindingPlace {
  lap: number;
  /** Into the mission's steps. */
  index: number;
  /** Null before the first waypoint. */
  waypoint: { number: number; label: string } | null;
  /** Empty for the waypoint itself, and for a capture without a label. */
  stepTitle: string;
  photoId: string | null;
}

export type Finding = Problem & {
  /** The same on every device, for as long as the finding stands. */
  id: string;
  runId: string;
  at: number;
  /** Null for a finding about the whole run. */
  place: FindingPlace | null;
};

/** Of what the app itself read, or could not read, from a taught instrument. */
export function isAppsOwn(problem: Problem): boolean {
  if ('reading' in problem) return problem.reading.reader === 'app';
  return problem.code === 'possiblyOut' || problem.code === 'notRead';
}
