import type { Clock } from '../../base/time/clock';
import type { Photographer } from '../../capture/photographer';
import type { MissionStep } from '../../model/mission';
import type { Motion } from '../../robot/motion/motion';
import type { Outcome } from '../../robot/outcome';
import type { Robot } from '../../robot/robot';
import type { AttemptOutcome } from '../events';
import type { StepActivity } from '../progress/activity';
import type { Attempt, Run } from '../state';

/** `takeover` is the stick or a goal sent by hand. `outage` is link loss or leaving the screen. */
export type Interruption = 'pause' | 'takeover' | 'outage';

export type Sender = Pick<Motion, 'navigate' | 'sendAction' | 'publish' | 'callService'>;

export interface StepContext {
  robot: Robot;
  /** Whatever a step sends goes through this, which asks the interlock first. */
  motion: Sender;
  photographer: Photographer;
  /** The run's own. */
  clock: Clock;
  /** As it stood when the attempt began. */
  run: Run;
  attempt: Attempt;
  /** Aborts when the run has no more use for this attempt. */
  signal: AbortSignal;
  /** Aborts when the run is paused, for a step that is left to finish but must not move the robot. */
  paused: AbortSignal;
  /** What pauses the run, where the robot is now shown to have left the step's waypoint. */
  strayed(): AttemptOutcome | null;
  report(activity: StepActivity): void;
}

/** One kind of step: how the rules treat it, and how it is carried out. */
export interface StepKind<Step extends MissionStep = MissionStep> {
  /** It is left to finish through any other interruption. */
  isEndedBy: readonly Interruption[];
  /** Doing it twice does no harm, so it is sent again without a question. */
  isRepeatable: boolean;
  /** Its timeout stands still while the run is paused. Other kinds time themselves. */
  isTimedByRun: boolean;
  canMoveRobot: boolean;
  /** How long it takes, where no earlier run says. For a waypoint, where it has no route. */
  guessMs(step: Step): number;
  perform(step: Step, context: StepContext): Promise<AttemptOutcome>;
  /** Picks up an attempt from before a restart, and sends nothing. */
  rejoin?(step: Step, context: StepContext): Promise<AttemptOutcome>;
  /** Makes what a restart may have left running end with the signal, and sends nothing. */
  reclaim?(step: Step, context: Pick<StepContext, 'robot' | 'signal'>): void;
}

/** A service can answer with a whole map, which no log should hold. */
const REPLY_CHARACTERS_KEPT = 4000;

function replyJson(reply: unknown): string | undefined {
  if (reply === undefined) return undefined;
  const text = JSON.stringify(reply);
  return text.length > REPLY_CHARACTERS_KEPT ? `${text.slice(0, REPLY_CHARACTERS_KEPT)}…` : text;
}

export function toAttemptOutcome(outcome: Outcome): AttemptOutcome {
  switch (outcome.kind) {
    case 'succeeded':
    case 'failed':
      return { ...outcome, reply: replyJson(outcome.reply) };
    case 'replaced':
      return { kind: 'replaced' };
    default:
      return outcome;
  }
}
