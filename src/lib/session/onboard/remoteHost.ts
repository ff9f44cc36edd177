/* Starting and scheduling on the robot's computer. */
import { z } from 'zod';

import type { RunnerLink } from './runnerLink';
import { logError } from '../../base/diagnostics';
import { createLive } from '../../base/live';
import type { Clock } from '../../base/time/clock';
import { deviceZoneName } from '../../base/time/timeZone';
import type { Counting } from '../../mission/runner/countdown';
import type { RunSource } from '../../mission/view/runSource';
import { NO_CONSENT } from '../../model/consent';
import {
  type CheckReply,
  checkReplySchema,
  noticeSchema,
  questionSchema,
  startResultSchema,
} from '../../onboard/controlCalls';
import { type Checked, ready, refused } from '../checked';
import type { RunHost } from '../runHost';
import type { ScheduleEntry } from '../unattended/scheduleStore';

interface Parts {
  link: RunnerLink;
  source: RunSource;
  clock: Clock;
  /** Resolves once the robot has this device's missions, places and references. */
  handOver(): Promise<void>;
}

const NOTHING = z.null().transform(() => undefined);

/** Its `schedules` are the armed ones alone. */
export function createRemoteHost({ link, source, clock, handOver }: Parts): RunHost {
  const { call } = link.control;
  const schedules = createLive<readonly ScheduleEntry[]>([]);
  const countdown = createLive<Counting | null>(null);

  function cancelCountdown(): void {
    call('cancelCountdown', undefined, NOTHING).catch((error: unknown) =>
      logError('run', 'cancel the robot’s countdown', error),
    );
  }

  function follow(): void {
    const state = link.state.getState();
    const armed = (state?.armed ?? []).map((entry) => ({
      ...entry,
      timetable: null,
      consent: NO_CONSENT,
    }));
    if (JSON.stringify(armed) !== JSON.stringify(schedules.getState())) schedules.set(armed);
    const counting = link.standing.getState().kind === 'joined' && state?.countdown;
    if (!counting) countdown.set(null);
    else if (counting.what !== countdown.getState()?.what) {
      const endsAtUptimeMs = clock.uptimeMs() + counting.leftMs;
      countdown.set({ what: counting.what, endsAtUptimeMs, cancel: cancelCountdown });
    }
  }
  link.state.subscribe(follow);
  link.standing.subscribe(follow);

  function checked<Result, Asked>(
    reply: CheckReply<Asked>,
    result: z.ZodType<Result>,
  ): Checked<Result, Asked> {
    if (reply.kind === 'refused') return reply;
    return ready(reply.questions, () => call('proceed', reply.ticket, result));
  }

  return {
    ...source,
    schedules,
    countdown,
    async checkRun(read) {
      const request = await read();
      if (!request) return refused('This mission has been deleted.');
      const { missionId, mission, scope, redo } = request;
      await handOver();
      const asked = { missionId, mission, scope, redo };
      return checked(
        await call('checkRun', asked, checkReplySchema(noticeSchema)),
        startResultSchema,
      );
    },
    async checkArm(missionId, schedule) {
      await handOver();
      const asked = { missionId, schedule: { ...schedule, timeZone: deviceZoneName() } };
      return checked(await call('checkArm', asked, checkReplySchema(questionSchema)), NOTHING);
    },
    disarm: (missionId) => call('disarm', { missionId }, NOTHING),
  };
}
