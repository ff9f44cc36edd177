import { distanceM, type Point, type Pose2D } from '../../base/geometry/pose';
import type { Unsubscribe } from '../../base/time/clock';
import type { SimContext } from '../context';
import type { Base, Move } from './base';
import { cutShort, metresLeft, movesAlong, posesAlong, tailOf, turn } from './route';
import type { Execution } from '../graph/actionServer';
import { header, stampedPose, stampOf } from '../graph/messages';
import { sampleOf, type Topic } from '../graph/topic';
import { planRoute } from '../world/planner';
import type { Terrain } from '../world/terrain';

export interface TripParts {
  context: SimContext;
  terrain: Terrain;
  base: Base;
  planTopic: Topic;
}

const NO_POSITION = 202;
const NO_ROUTE = 208;
const PLANNING_MS = 100;
const PLAN_HZ = 1;
/** A robot that is already this near only turns. */
const GOAL_TOLERANCE_M = 0.25;
const SHORT_BY_M = 0.8;
const RECOVERY_WAIT: Move = { linear: 0, angular: 0, durationMs: 2000 };
const JUMPY_DISTANCES_M = [0, 0.1, 12.4, 11.9, 15];

/** One drive to a pose: plan, follow, and where there is no route, recover and try again. */
export class Trip implements Execution {
  private readonly startedMs: number;
  private leg: { corners: Point[]; moves: Move[]; startedMs: number } | null = null;
  private recoveries = 0;
  private feedbackCount = 0;
  private cancelNext: Unsubscribe;
  private readonly stopPlans: Unsubscribe;

  constructor(
    private readonly parts: TripParts,
    private readonly goal: Pose2D,
    /** 1 is the usual speed. */
    private readonly pace: number,
    private readonly finish: (errorCode: number) => void,
  ) {
    const { timers } = parts.context;
    this.startedMs = timers.nowMs;
    parts.base.steer(this, []);
    this.cancelNext = timers.after(PLANNING_MS, () => this.replan());
    this.stopPlans = timers.atRate(PLAN_HZ, () => this.publishPlan());
  }

  replan(): void {
    const { context, terrain, base } = this.parts;
    const { faults, settings } = context;
    this.cancelNext();
    this.leg = null;
    if (faults.has('unlocalized') || this.goal.frame !== 'map') return this.finish(NO_POSITION);
    if (faults.has('abort-goals')) return this.finish(NO_ROUTE);
    const from = base.poseAt();
    const plan = planRoute(terrain, settings.radiusM, from, this.goal);
    if (plan.errorCode !== undefined) return this.recover(plan.errorCode);

    let { corners } = plan;
    if (distanceM(from, corners.at(-1)!) <= GOAL_TOLERANCE_M) corners = [from];
    if (faults.has('stop-short')) corners = cutShort(corners, SHORT_BY_M);
    if (faults.has('false-arrival')) corners = cutShort(corners, settings.falseArrivalM);
    const moves = movesAlong(
      corners,
      { start: from.theta, end: this.goal.theta },
      { speedMps: settings.speedMps * this.pace, turnRadps: settings.turnRadps * this.pace },
    );
    this.leg = { corners, moves, startedMs: context.timers.nowMs };
    this.publishPlan();
    this.make(moves, () => {
      // Another action may have taken the wheels meanwhile.
      if (distanceM(base.poseAt(), corners.at(-1)!) > GOAL_TOLERANCE_M) this.replan();
      else this.finish(0);
    });
  }

  feedback(): object {
    const { context, base } = this.parts;
    const leftM = context.faults.has('jumpy-feedback')
      ? JUMPY_DISTANCES_M[this.feedbackCount++ % JUMPY_DISTANCES_M.length]!
      : this.leftM();
    const { linear } = base.velocityAt();
    return {
      current_pose: stampedPose(context.stamp(), base.poseAt()),
      navigation_time: stampOf(context.timers.nowMs - this.startedMs),
      estimated_time_remaining: stampOf(linear > 0.01 && leftM > 0.1 ? (1000 * leftM) / linear : 0),
      number_of_recoveries: this.recoveries,
      distance_remaining: Math.fround(leftM),
    };
  }

  stop(): void {
    this.cancelNext();
    this.stopPlans();
    this.parts.base.release(this);
  }

  private recover(errorCode: number): void {
    const spin = turn(Math.PI / 2, this.parts.context.settings.turnRadps);
    const recovery = [spin, RECOVERY_WAIT][this.recoveries];
    if (errorCode !== NO_ROUTE || !recovery) return this.finish(errorCode);
    this.recoveries++;
    this.make([recovery], () => this.replan());
  }

  private make(moves: Move[], then: () => void): void {
    const { context, base } = this.parts;
    this.cancelNext = context.timers.after(base.steer(this, moves), then);
  }

  private leftM(): number {
    const { leg } = this;
    return leg ? metresLeft(leg.moves, this.parts.context.timers.nowMs - leg.startedMs) : 0;
  }

  private publishPlan(): void {
    if (!this.leg) return;
    const ahead = tailOf(this.leg.corners, this.leftM());
    const stamp = this.parts.context.stamp();
    const { planSpacingM } = this.parts.context.settings;
    this.parts.planTopic.publish(
      sampleOf(() => ({
        header: header(stamp, 'map'),
        poses: posesAlong(ahead, planSpacingM, this.goal.theta).map((pose) =>
          stampedPose(stampOf(0), pose),
        ),
      })),
    );
  }
}
