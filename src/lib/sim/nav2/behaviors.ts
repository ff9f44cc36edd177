import type { z } from 'zod';

import { errorFields, nav2Action, type Nav2Parts } from './parts';
import { turn } from './route';
import { addVelocityTopic } from './velocityTopics';
import { clamp } from '../../base/geometry/pose';
import { ActionServer, type Execution, type Finish } from '../graph/actionServer';
import { stampOf } from '../graph/messages';
import { fields, flag, msOf, number, time, vector } from '../graph/schemas';
import { type Move, type Odometer, STILL } from '../robot/base';

const allowance = { time_allowance: time, disable_collision_checks: flag };
const spinGoal = fields({ target_yaw: number, ...allowance });
const driveGoal = fields({ target: vector, speed: number, ...allowance });
const waitGoal = fields({ time });
const assistGoal = fields({ time_allowance: time });

type Drive = z.output<typeof driveGoal>;

export interface Behaviors {
  spin: ActionServer<z.output<typeof spinGoal>>;
  backup: ActionServer<Drive>;
  driveOnHeading: ActionServer<Drive>;
  wait: ActionServer<z.output<typeof waitGoal>>;
  assistedTeleop: ActionServer<z.output<typeof assistGoal>>;
}

/** What a behavior has done so far. */
type Progress = Odometer & { elapsedMs: number };

interface Behavior {
  /** 0 is no limit. */
  allowanceMs: number;
  timeoutCode: number;
  /** The move that is left, and the code with which the behavior ends after it, if it does. */
  next?(progress: Progress): [move: Move, errorCode: number | null];
  feedback(progress: Progress): object;
}

const SPIN_TIMEOUT = 701;
const ASSIST_TIMEOUT = 731;
const BACKUP_CODES = { timeout: 711, invalid: 713, collision: 714 };
const DRIVE_CODES = { timeout: 721, invalid: 724, collision: 723 };
/** A behavior gives up as soon as it would collide within this time. */
const LOOK_AHEAD_MS = 2000;
const FASTEST_MPS = 2;

function perform(parts: Nav2Parts, behavior: Behavior, finish: Finish): Execution {
  const { base, smoother, rosout } = parts;
  const { timers } = parts.context;
  const { allowanceMs, timeoutCode, next } = behavior;
  const [start, startedMs] = [base.odometer(), timers.nowMs];
  const progress = (): Progress => ({
    drivenM: base.odometer().drivenM - start.drivenM,
    turnedRad: base.odometer().turnedRad - start.turnedRad,
    elapsedMs: timers.nowMs - startedMs,
  });
  const end = (errorCode: number, reason: string): void => {
    if (errorCode !== 0) rosout('warn', '/behavior_server', reason);
    finish(errorCode);
  };
  let endCode: number | null = null;
  const release =
    next &&
    smoother.steer({
      moves() {
        const [move, errorCode] = next(progress());
        endCode = errorCode;
        return [move];
      },
      onDone: () => endCode !== null && end(endCode, 'Collision Ahead - Exiting DriveOnHeading'),
    });
  const isLimited = allowanceMs > 0 || !next;
  const cancelTimeout = isLimited
    ? timers.after(allowanceMs, () =>
        end(timeoutCode, 'Exceeded time allowance before reaching the goal'),
      )
    : null;
  return {
    feedback: () => behavior.feedback(progress()),
    result: () => ({ total_elapsed_time: stampOf(progress().elapsedMs) }),
    stop() {
      cancelTimeout?.();
      release?.();
    },
  };
}

function driving({ base }: Nav2Parts, goal: Drive, codes: typeof DRIVE_CODES): Behavior {
  const { target, speed } = goal;
  const linear = clamp(speed, -FASTEST_MPS, FASTEST_MPS);
  const isValid = target.y === 0 && target.z === 0 && target.x > 0 === speed > 0;
  return {
    allowanceMs: msOf(goal.time_allowance),
    timeoutCode: codes.timeout,
    feedback: ({ drivenM }) => ({ distance_traveled: Math.fround(Math.abs(drivenM)) }),
    next({ drivenM }) {
      if (!isValid) return [{ ...STILL, durationMs: 0 }, codes.invalid];
      const leftMs = target.x === 0 ? 0 : Math.max(0, (1000 * (target.x - drivenM)) / linear);
      const clear = base.untilCollision({ linear, angular: 0, durationMs: leftMs });
      if (clear.durationMs === leftMs) return [clear, 0];
      return [
        { ...clear, durationMs: Math.max(0, clear.durationMs - LOOK_AHEAD_MS) },
        codes.collision,
      ];
    },
  };
}

export function serveBehaviors(parts: Nav2Parts): Behaviors {
  const { context, base, smoother } = parts;
  const serve = <Args>(
    [name, type]: [string, string],
    goal: z.ZodType<Args>,
    behaviorFor: (args: Args) => Behavior,
  ): ActionServer<Args> =>
    new ActionServer(context, {
      ...nav2Action(parts, name, type),
      goal,
      result: (errorCode) => ({ total_elapsed_time: stampOf(0), ...errorFields(parts, errorCode) }),
      execute: (args, finish) => perform(parts, behaviorFor(args), finish),
    });

  let assisted = STILL;
  const assist = ({ linear, angular }: typeof STILL): void => {
    assisted = { linear: clamp(linear, -FASTEST_MPS, FASTEST_MPS), angular };
    smoother.write();
  };
  addVelocityTopic(context, '/cmd_vel_teleop', assist, { subscribers: ['/behavior_server'] });

  return {
    spin: serve(['/spin', 'Spin'], spinGoal, (goal) => ({
      allowanceMs: msOf(goal.time_allowance),
      timeoutCode: SPIN_TIMEOUT,
      next({ turnedRad }) {
        const { spinOvershootRad, turnRadps } = context.settings;
        const endRad = goal.target_yaw + Math.sign(goal.target_yaw) * spinOvershootRad;
        return [turn(endRad - turnedRad, turnRadps), 0];
      },
      feedback: ({ turnedRad }) => ({ angular_distance_traveled: Math.fround(turnedRad) }),
    })),
    backup: serve(['/backup', 'BackUp'], driveGoal, (goal) => {
      const target = { ...goal.target, x: -Math.abs(goal.target.x) };
      return driving(parts, { ...goal, target, speed: -Math.abs(goal.speed) }, BACKUP_CODES);
    }),
    driveOnHeading: serve(['/drive_on_heading', 'DriveOnHeading'], driveGoal, (goal) =>
      driving(parts, goal, DRIVE_CODES),
    ),
    wait: serve(['/wait', 'Wait'], waitGoal, (goal) => ({
      allowanceMs: Math.max(0, msOf(goal.time)),
      timeoutCode: 0,
      feedback: ({ elapsedMs }) => ({ time_left: stampOf(msOf(goal.time) - elapsedMs) }),
    })),
    assistedTeleop: serve(['/assisted_teleop', 'AssistedTeleop'], assistGoal, (goal) => {
      assisted = STILL;
      return {
        allowanceMs: msOf(goal.time_allowance),
        timeoutCode: ASSIST_TIMEOUT,
        next: () => [base.untilCollision({ ...assisted, durationMs: Infinity }), null],
        feedback: ({ elapsedMs }) => ({ current_teleop_duration: stampOf(elapsedMs) }),
      };
    }),
  };
}
