import { distanceM, type Point, type Pose2D } from '../../base/geometry/pose';
import type { Random } from '../random';
import type { Nav2Parts } from './parts';
import { cutShort, lengthM, movesAlong, posesAlong, tailOf } from './route';
import { header, stampedPose, stampOf } from '../graph/messages';
import type { Move } from '../robot/base';
import { planRoute } from '../world/planner';

/** How one drive differs from the next. */
export interface Manner {
  /** 1 is the usual speed. */
  pace: number;
  /** The controller is content this far from the end, and this far off its heading. */
  shortM: number;
  slackRad: number;
}

/** A robot that is already this near only turns. */
const GOAL_TOLERANCE_M = 0.25;
const SHORT_M = { least: 0.04, most: GOAL_TOLERANCE_M - 0.01 };
const SLACK_RAD = { least: 0.157, most: 0.244 };
const STOP_SHORT_M = 0.8;
const ON_ROUTE_M = 0.01;

export function drawManner({ context }: Nav2Parts, random: Random): Manner {
  const { settings, faults } = context;
  const within = ({ least, most }: typeof SHORT_M): number =>
    settings.stopsExactly ? 0 : least + (most - least) * random();
  const pace = 1 / (1 + settings.legVariation * (2 * random() - 1));
  const manner = { pace, shortM: within(SHORT_M), slackRad: within(SLACK_RAD) };
  if (faults.has('false-arrival')) return { ...manner, shortM: settings.falseArrivalM };
  return faults.has('stop-short') ? { ...manner, shortM: STOP_SHORT_M } : manner;
}

export function pathMessage({ context }: Nav2Parts, corners: Point[], endHeading: number): object {
  const poses = posesAlong(corners, context.settings.planSpacingM, endHeading);
  return {
    header: header(context.stamp(), 'map'),
    poses: poses.map((pose) => stampedPose(stampOf(0), pose)),
  };
}

/** A route that is being driven. It finds a new way when the robot is pushed off it, or a cart is moved. */
export class Course {
  private plan: { corners: Point[]; drivenM: number; carts: unknown; world: unknown };

  constructor(
    private readonly parts: Nav2Parts,
    corners: Point[],
    readonly endHeading: number,
    private readonly manner: Manner,
  ) {
    this.plan = this.from(corners);
  }

  /** The corners still ahead. */
  ahead(): Point[] {
    const { corners, drivenM } = this.plan;
    return tailOf(corners, lengthM(corners) - (this.parts.base.odometer().drivenM - drivenM));
  }

  /** Null where no way is left. */
  moves(): Move[] | null {
    const { base, terrain, context } = this.parts;
    const { speedMps, turnRadps } = context.settings;
    const { pace, shortM, slackRad } = this.manner;
    const pose = base.poseAt();
    const isSameTerrain = this.plan.carts === terrain.carts && this.plan.world === terrain.world;
    if (!isSameTerrain || distanceM(pose, this.ahead()[0]!) > ON_ROUTE_M) {
      const plan = planRoute(terrain, pose, this.plan.corners.at(-1)!);
      if (plan.errorCode !== undefined) return null;
      this.plan = this.from(plan.corners);
    }
    return movesAlong(
      cutShort(this.ahead(), shortM),
      { start: pose.theta, end: this.endHeading, slackRad },
      { speedMps: speedMps * pace, turnRadps: turnRadps * pace },
    );
  }

  private from(corners: Point[]): Course['plan'] {
    const { base, terrain } = this.parts;
    return {
      corners,
      drivenM: base.odometer().drivenM,
      carts: terrain.carts,
      world: terrain.world,
    };
  }
}

export function withinTolerance(from: Pose2D, corners: Point[]): Point[] {
  return distanceM(from, corners.at(-1)!) <= GOAL_TOLERANCE_M ? [from] : corners;
}
