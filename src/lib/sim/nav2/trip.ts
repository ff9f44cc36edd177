import type { Behaviors } from './behaviors';
import { plan, PLANNING_MS, type Pursuit } from './controller';
import { Course, type Manner, pathMessage, withinTolerance } from './course';
import type { Nav2Parts } from './parts';
import { lengthM } from './route';
import type { Pose2D } from '../../base/geometry/pose';
import type { Unsubscribe } from '../../base/time/clock';
import type { ActionServer, Errand, Execution, Finish } from '../graph/actionServer';
import { STATUS } from '../graph/goalList';
import { stampedPose, stampOf } from '../graph/messages';
import { sampleOf } from '../graph/topic';

export interface TripParts extends Nav2Parts {
  controller: ActionServer<Pursuit>;
  behaviors: Behaviors;
}

const NO_ROUTE = 208;
const RECOVERABLE_CODES = [104, 105, NO_ROUTE];
const REPLAN_MS = 1000;
const FAILED_PLAN_MS = 750;
const RECOVERIES = ['clear', 'spin', 'wait', 'backup'] as const;
const ALLOWANCE = { time_allowance: stampOf(10_000), disable_collision_checks: false };
const SPIN = { target_yaw: 1.57, ...ALLOWANCE };
const BACKUP = { target: { x: 0.3, y: 0, z: 0 }, speed: 0.15, ...ALLOWANCE };
const WAIT = { time: stampOf(5000) };
const JUMPY_DISTANCES_M = [0, 0.1, 12.4, 11.9, 15];

/**
 * Nav2's default behavior tree: plan, and give the controller a fresh path each second. After a
 * failure, clear a costmap and try again; after another, take the next recovery in turn.
 */
export class Trip implements Execution {
  /** The last failure's, which a canceled result carries too. */
  errorCode = 0;
  private readonly startedMs: number;
  private course: Course | null = null;
  private errand: Errand | null = null;
  private cancelNext: Unsubscribe;
  private hasCleared = false;
  private readonly counts = { recoveries: 0, turns: 0, retries: 0, feedback: 0 };

  constructor(
    private readonly parts: TripParts,
    /** Those not yet reached. */
    readonly goals: Pose2D[],
    private readonly manner: Manner,
    private readonly finish: Finish,
  ) {
    const { timers } = parts.context;
    this.startedMs = timers.nowMs;
    this.cancelNext = timers.after(PLANNING_MS, () => this.attempt());
  }

  feedback(): object {
    const { context, base } = this.parts;
    const aheadM = this.course ? lengthM(this.course.ahead()) : 0;
    const leftM = context.faults.has('jumpy-feedback')
      ? JUMPY_DISTANCES_M[this.counts.feedback++ % JUMPY_DISTANCES_M.length]!
      : aheadM;
    const { linear } = base.velocityAt();
    return {
      current_pose: stampedPose(context.stamp(), base.poseAt()),
      navigation_time: stampOf(context.timers.nowMs - this.startedMs),
      estimated_time_remaining: stampOf(linear > 0.01 && leftM > 0.1 ? (1000 * leftM) / linear : 0),
      number_of_recoveries: this.counts.recoveries,
      distance_remaining: Math.fround(leftM),
    };
  }

  stop(): void {
    this.cancelNext();
    this.errand?.halt();
  }

  abandon(): void {
    this.errand?.abandon();
    this.errand = null;
  }

  private attempt(): void {
    const { context, base } = this.parts;
    const [from, goal] = [base.poseAt(), this.goals[0]];
    if (!goal) return this.finish(0);
    if (context.faults.has('abort-goals')) return this.finish((this.errorCode = NO_ROUTE));
    const found = plan(this.parts, from, goal);
    if (found.errorCode !== undefined) return this.fail(found.errorCode);
    this.errorCode = 0;
    const corners = withinTolerance(from, found.corners);
    this.course = new Course(this.parts, corners, goal.theta, this.manner);
    this.follow({ course: this.course, movedAtMs: context.timers.nowMs });
  }

  private follow(pursuit: Pursuit & { course: Course }): void {
    const { context, controller, planTopic } = this.parts;
    const ahead = pursuit.course.ahead();
    planTopic.publish(sampleOf(() => pathMessage(this.parts, ahead, pursuit.course.endHeading)));
    const errand = controller.delegate(pursuit, (status, errorCode) => {
      if (this.errand !== errand) return;
      this.cancelNext();
      this.errand = null;
      if (status === STATUS.aborted) return this.fail(errorCode);
      // The tree takes a controller that was canceled for one that has arrived.
      this.goals.shift();
      this.attempt();
    });
    this.errand = errand;
    this.cancelNext = context.timers.after(REPLAN_MS, () => this.follow(pursuit));
  }

  private fail(errorCode: number): void {
    this.errorCode = errorCode;
    if (!RECOVERABLE_CODES.includes(errorCode)) return this.giveUp();
    this.hasCleared = !this.hasCleared;
    if (this.hasCleared) {
      this.counts.recoveries++;
      this.retry();
    } else if (this.counts.retries++ < this.parts.context.settings.recoveryRetries) this.recover();
    else this.giveUp();
  }

  private retry(): void {
    const delayMs = this.errorCode === NO_ROUTE ? FAILED_PLAN_MS : 0;
    this.cancelNext = this.parts.context.timers.after(delayMs, () => this.attempt());
  }

  /** A recovery that fails hands over to the next. */
  private recover(): void {
    const { spin, wait, backup } = this.parts.behaviors;
    const recovery = RECOVERIES[this.counts.turns++ % RECOVERIES.length]!;
    // Clearing counts once for each costmap.
    this.counts.recoveries += recovery === 'clear' ? 2 : 1;
    const then = (status: number): void => {
      this.errand = null;
      if (status === STATUS.aborted) this.recover();
      else this.attempt();
    };
    if (recovery === 'clear') this.retry();
    if (recovery === 'spin') this.errand = spin.delegate(SPIN, then);
    if (recovery === 'wait') this.errand = wait.delegate(WAIT, then);
    if (recovery === 'backup') this.errand = backup.delegate(BACKUP, then);
  }

  private giveUp(): void {
    this.parts.rosout('error', '/bt_navigator', 'Goal failed');
    this.finish(this.errorCode, false);
  }
}
