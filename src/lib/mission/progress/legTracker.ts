import type { LegActivity } from './activity';
import { distanceM, type Point } from '../../base/geometry/pose';
import type { GoalProgress } from '../../robot/motion/motion';

export interface LegSample {
  atMs: number;
  isHeard: boolean;
  feedback: GoalProgress | null;
  pose: Point | null;
}

const STALLED_AFTER_MS = 20_000;
/** Less than this is localization noise, or a wriggle on the spot. */
const PROGRESS_M = 0.2;
/** Before its first plan, Nav2 repeats what was left of the last goal's path. */
const LEFTOVER_M = 0.5;
/** A faster change in the distance is a new plan, and not travel. */
const FASTEST_MPS = 3;
const SPEED_KNOWN_AFTER_M = 1;
/** Only Nav2's result says that the robot has arrived. */
const FULLEST = 0.99;

/** Turns Nav2's jumping figures and the robot's pose into progress that can be shown. */
export function createLegTracker(target: Point): (sample: LegSample) => LegActivity {
  let hasPlan = false;
  let hasMoved = false;
  let coveredM = 0;
  let heardMs = 0;
  let fraction = 0;
  let recoveries = 0;
  let recoveringFromM: number | null = null;
  let previous: { atMs: number; leftM: number | null } | null = null;
  let lastChange: { atMs: number; leftM: number | null; pose: Point | null } | null = null;

  function distanceLeftM({ feedback, pose }: LegSample): number | null {
    const reportedM = feedback?.distanceRemainingM ?? 0;
    const straightM = pose && distanceM(pose, target);
    hasPlan ||= reportedM > LEFTOVER_M;
    return hasPlan && reportedM > 0 ? Math.max(reportedM, straightM ?? 0) : straightM;
  }

  function measureTravel(atMs: number, leftM: number | null): void {
    if (previous && previous.leftM !== null && leftM !== null) {
      const gainedM = previous.leftM - leftM;
      const spanMs = atMs - previous.atMs;
      heardMs += spanMs;
      if (Math.abs(gainedM) <= (FASTEST_MPS * spanMs) / 1000) {
        coveredM = Math.max(0, coveredM + gainedM);
      }
      if (coveredM > 0) {
        fraction = Math.max(fraction, Math.min(FULLEST, coveredM / (coveredM + leftM)));
      }
    }
    previous = { atMs, leftM };
  }

  function timeSinceChangeMs({ atMs, pose, feedback }: LegSample, leftM: number | null): number {
    const movedM = pose && lastChange?.pose ? distanceM(pose, lastChange.pose) : 0;
    const gainedM = Math.abs((lastChange?.leftM ?? Infinity) - (leftM ?? 0));
    const reported = feedback?.recoveries ?? 0;
    const isNewRecovery = reported > recoveries;
    hasMoved ||= movedM > PROGRESS_M / 2;
    if (isNewRecovery) {
      recoveries = reported;
      recoveringFromM = coveredM;
    }
    if (!lastChange || isNewRecovery || Math.max(movedM, gainedM) > PROGRESS_M) {
      lastChange = { atMs, leftM, pose };
    }
    return atMs - lastChange.atMs;
  }

  function phaseOf(sample: LegSample, stalledMs: number): LegActivity['phase'] {
    if (!sample.isHeard) return 'unheard';
    if (stalledMs >= STALLED_AFTER_MS) return 'stalled';
    if (recoveringFromM !== null && coveredM < recoveringFromM + PROGRESS_M) return 'recovering';
    if (hasPlan || hasMoved) return 'driving';
    return sample.feedback ? 'planning' : 'goalSent';
  }

  return (sample) => {
    let leftM: number | null = null;
    if (sample.isHeard) {
      leftM = distanceLeftM(sample);
      measureTravel(sample.atMs, leftM);
    }
    const stalledMs = timeSinceChangeMs(sample, leftM);
    return {
      phase: phaseOf(sample, stalledMs),
      fraction,
      distanceM: leftM,
      speedMps: coveredM >= SPEED_KNOWN_AFTER_M ? coveredM / (heardMs / 1000) : null,
      recoveries,
      stalledMs,
    };
  };
}
