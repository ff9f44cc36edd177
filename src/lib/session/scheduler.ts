/* Starts a robot's missions at their times, for as long as its session is open. */
import { type Checked, ready, refused } from './checked';
import { COUNTDOWN_MS } from './countdown';
import { homeFor } from './home';
import { wholeRun } from './missions';
import {
  type ArmedEntry,
  readSchedules,
  type ScheduleEntry,
  scheduleWriter,
} from './scheduleStore';
import { recordMissedStart, tryScheduledStart } from './scheduledStart';
import type { KeyValues, Session } from './session';
import { logError, logEvent } from '../base/diagnostics';
import { createLive, type Live } from '../base/live';
import { errorWords, formatDateTime } from '../base/text';
import type { Unsubscribe } from '../base/time/clock';
import { listMissionSummaries } from '../db/missions';
import type { PreflightNotice } from '../mission/preflight/checks';
import { runPreflight } from '../mission/preflight/preflight';
import { withCallOffs } from '../mission/runner/callOff';
import { type Schedule, startAfter, startOnceArmed } from '../model/schedule';

const TICK_MS = 1000;
/** Later than this, a start is missed. */
const LATEST_MS = 30_000;
/** A clock that was years off must not be counted through. */
const MOST_COUNTED = 1000;
/** A clock that goes back by less repeats no start. One that goes back by more was wrong before. */
const LONGEST_SETBACK_MS = 26 * 3_600_000;
const ASLEEP = 'The app was closed or asleep, or its clock jumped.';

export interface Scheduler {
  entries: Live<readonly ScheduleEntry[]>;
  arm(missionId: string, schedule: Schedule, accepted: string[]): Promise<void>;
  disarm(missionId: string): Promise<unknown>;
  /** Disarms all, since the next robot at this profile may be another. */
  close(): Promise<unknown>;
}

/** The armed one that starts first. */
export function nextScheduled(entries: readonly ScheduleEntry[]): ArmedEntry | null {
  const armed = entries.flatMap(({ nextAt, ...entry }) =>
    nextAt === null ? [] : { ...entry, nextAt },
  );
  return armed.sort((a, b) => a.nextAt - b.nextAt)[0] ?? null;
}

function missedWords(schedule: Schedule, firstAt: number, until: number): string {
  let [count, lastAt] = [0, firstAt];
  for (let at = startAfter(schedule, firstAt); at <= until && count < MOST_COUNTED; count++) {
    [lastAt, at] = [at, startAfter(schedule, at)];
  }
  if (count === 0) return ASLEEP;
  const extent =
    count < MOST_COUNTED ? `${count} more, up to ${formatDateTime(lastAt)}` : `over ${count} more`;
  return `${ASLEEP} It missed ${extent}.`;
}

/** `session` is read only once it has been put together. */
export function createScheduler(
  { robot, storage, profile }: Pick<Session, 'robot' | 'storage' | 'profile'>,
  keyValues: KeyValues,
  session: () => Session,
): Scheduler {
  const { clock, db } = storage;
  const entries = createLive<readonly ScheduleEntry[]>([]);
  const write = scheduleWriter(keyValues, profile.id);
  let starting: { missionId: string; controller: AbortController } | null = null;
  let whileArmed: Unsubscribe[] = [];
  let wasStopped = false;
  let isClosed = false;

  function keep(next: readonly ScheduleEntry[]): Promise<boolean> {
    entries.set(next);
    if (!nextScheduled(next)) whileArmed.splice(0).forEach((stop) => stop());
    else if (whileArmed.length === 0)
      whileArmed = [clock.every(TICK_MS, tick), robot.connection.keepTrying()];
    return write(next);
  }

  const change = (missionId: string, changes: Partial<ScheduleEntry>): Promise<boolean> =>
    keep(
      entries
        .getState()
        .map((entry) => (entry.missionId === missionId ? { ...entry, ...changes } : entry)),
    );

  function disarm(missionId: string): Promise<boolean> {
    if (starting?.missionId === missionId) starting.controller.abort();
    return change(missionId, { nextAt: null });
  }

  function disarmAll(): Promise<unknown> {
    wasStopped = true;
    return Promise.all(entries.getState().map(({ missionId }) => disarm(missionId)));
  }

  async function settle(missionId: string, at: number, why: string | null): Promise<void> {
    if (why !== null) {
      await recordMissedStart(session(), missionId, at, why).catch((error: unknown) =>
        logError('storage', 'record a missed start', error),
      );
    }
    await change(missionId, { owedAt: null });
  }

  /** The next time is stored first, so that no kill can make this start happen twice. */
  async function attend(entry: ArmedEntry, signal: AbortSignal): Promise<void> {
    const { missionId, schedule, nextAt: dueAt } = entry;
    const missedUntil = clock.now() - LATEST_MS;
    await change(missionId, {
      nextAt: startAfter(schedule, Math.max(dueAt, missedUntil)),
      owedAt: dueAt,
    });
    const why =
      dueAt <= missedUntil
        ? missedWords(schedule, dueAt, missedUntil)
        : await tryScheduledStart(session(), entry, signal).catch(errorWords);
    await settle(missionId, dueAt, why);
  }

  function followSetback({ missionId, schedule, nextAt }: ScheduleEntry): void {
    if (nextAt === null || nextAt <= startOnceArmed(schedule, clock.now() + LONGEST_SETBACK_MS))
      return;
    void change(missionId, { nextAt: startOnceArmed(schedule, clock.now()) });
  }

  function tick(): void {
    entries.getState().forEach(followSetback);
    const entry = nextScheduled(entries.getState());
    if (starting || !entry || clock.now() < entry.nextAt - COUNTDOWN_MS) return;
    starting = { missionId: entry.missionId, controller: new AbortController() };
    void attend(entry, starting.controller.signal).then(() => (starting = null));
  }

  async function dropDeleted(): Promise<void> {
    if (entries.getState().length === 0) return;
    const ids = (await listMissionSummaries(db, profile.id)).map(({ id }) => id);
    if (starting && !ids.includes(starting.missionId)) starting.controller.abort();
    const left = entries.getState().filter(({ missionId }) => ids.includes(missionId));
    if (left.length < entries.getState().length) await keep(left);
  }

  async function restore(): Promise<void> {
    const stored = await readSchedules(keyValues, profile.id);
    if (stored.length === 0) return;
    await keep(wasStopped ? stored.map((entry) => ({ ...entry, nextAt: null })) : stored);
    for (const { missionId, owedAt } of stored)
      if (owedAt !== null) await settle(missionId, owedAt, ASLEEP);
    await dropDeleted();
  }

  const log = (error: unknown): void => logError('storage', 'check the schedules', error);
  const restored = restore().catch(log);
  const subscriptions = [
    robot.motion.onTakeover((takeover) => void (takeover === 'stop' && disarmAll())),
    db.onChange((kinds) => void (kinds.includes('missions') && dropDeleted().catch(log))),
  ];

  return {
    entries,
    disarm,
    async arm(missionId, schedule, accepted) {
      await restored;
      if (isClosed) throw new Error('The robot was left meanwhile.');
      if (starting?.missionId === missionId) starting.controller.abort();
      const nextAt = startOnceArmed(schedule, clock.now());
      const others = entries.getState().filter((entry) => entry.missionId !== missionId);
      if (!(await keep([...others, { missionId, schedule, accepted, nextAt, owedAt: null }]))) {
        await disarm(missionId);
        throw new Error('It could not be stored on this device.');
      }
      logEvent('run', `A schedule was armed for ${formatDateTime(nextAt)}`);
    },
    close() {
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      return Promise.all([disarmAll(), restored]);
    },
  };
}

async function warningsOf(session: Session, missionId: string): Promise<PreflightNotice[]> {
  const request = await wholeRun(session, missionId);
  if (!request || session.robot.connection.status.getState() !== 'connected') return [];
  const home = await homeFor(session, request.mission);
  const notices = await runPreflight(session, { ...request, home });
  return notices.filter(({ kind }) => kind === 'warning');
}

/** Its questions are the preflight's warnings. Once agreed to, they hold up no start. */
export function checkArm(
  session: Session,
  missionId: string,
  schedule: Schedule,
): Promise<Checked> {
  return withCallOffs(session.robot, async (callOffs) => {
    const warnings = await warningsOf(session, missionId);
    if (callOffs.includes('stop')) return refused('Stop was pressed, so the schedule was not set.');
    const questions = warnings.map(({ title, hint }) => ({
      title,
      message: `${hint} The schedule will start in spite of this.`,
      confirmLabel: 'Schedule anyway',
    }));
    const accepted = warnings.map(({ title }) => title);
    return ready(questions, () => session.scheduler.arm(missionId, schedule, accepted));
  });
}
