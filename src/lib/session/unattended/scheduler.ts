/* Starts a robot's missions at their times, for as long as its session is open. */
import { type Checked, ready, refused } from '../checked';
import { clashesOf } from './scheduleClashes';
import {
  type ArmedEntry,
  moveSchedulesToRecords,
  readSchedules,
  type ScheduleEntry,
  scheduleWriter,
} from './scheduleStore';
import { recordMissedStart, tryScheduledStart } from './scheduledStart';
import type { Device } from '../device';
import type { LocalSession } from '../localSession';
import { warningsForSchedule } from './startUnattended';
import { logError, logEvent } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import { errorWords, formatDateTime } from '../../base/text';
import type { Unsubscribe } from '../../base/time/clock';
import { createSerialQueue } from '../../base/time/serialQueue';
import { deviceZone, deviceZoneName, instantOf, namedZone } from '../../base/time/timeZone';
import { findMission } from '../../db/missions';
import { forgetMissedStarts, listSchedules, saveSchedule } from '../../db/schedules';
import { noticeWords } from '../../mission/preflight/noticeWords';
import { COUNTDOWN_MS } from '../../mission/runner/countdown';
import { type Preemption, withPreemptions } from '../../mission/runner/preemption';
import { type Consent, NO_CONSENT } from '../../model/consent';
import { type Schedule, scheduleSchema } from '../../model/schedule';
import {
  afterMissing,
  afterSetback,
  afterTry,
  openTimetable,
  startsOf,
  type Timetable,
  type ZonedSchedule,
} from '../../model/timetable';

const TICK_MS = 1000;
/** Later than this, a start is missed. */
const LATEST_MS = 30_000;
/** A clock that was years off must not be counted through. */
const MOST_COUNTED = 1000;
const ASLEEP = 'The app was closed or asleep, or its clock jumped.';

export const NOT_ARMED = refused('Stop was pressed, so the schedule was not set.');

export interface Scheduler {
  /** One for each mission that has a schedule, armed or not. */
  entries: Live<readonly ScheduleEntry[]>;
  /** Endless. Without a timetable, as if it were armed now. */
  startsOf(entry: Pick<ScheduleEntry, 'schedule' | 'timetable'>): Iterable<number>;
  arm(missionId: string, schedule: Schedule, consent: Consent): Promise<void>;
  disarm(missionId: string): Promise<unknown>;
  /** On a phone it disarms all, since the next robot at this profile may be another. */
  close(): Promise<unknown>;
}

export type ScheduledSession = LocalSession & { scheduler: Scheduler };

/** The armed one that starts first. */
export function nextScheduled(entries: readonly ScheduleEntry[]): ArmedEntry | null {
  const armed = entries.flatMap(({ nextAt, ...entry }) =>
    nextAt === null ? [] : { ...entry, nextAt },
  );
  return armed.sort((a, b) => a.nextAt - b.nextAt)[0] ?? null;
}

const log = (error: unknown): void => logError('storage', 'check the schedules', error);

const DISARMED = { nextAt: null, timetable: null };

const isSame = (a: Schedule, b: Schedule): boolean => JSON.stringify(a) === JSON.stringify(b);

function missedWords(starts: Iterable<number>, until: number): string {
  let [count, lastAt] = [-1, 0];
  for (const at of starts) {
    if (at > until || count === MOST_COUNTED) break;
    [count, lastAt] = [count + 1, at];
  }
  if (count <= 0) return ASLEEP;
  const extent =
    count < MOST_COUNTED ? `${count} more, up to ${formatDateTime(lastAt)}` : `over ${count} more`;
  return `${ASLEEP} It missed ${extent}.`;
}

export function createScheduler(
  session: LocalSession,
  { keyValues, isOnboard }: Pick<Device, 'keyValues' | 'isOnboard'>,
): Scheduler {
  const { robot, storage, profile } = session;
  const { clock, db } = storage;
  const entries = createLive<readonly ScheduleEntry[]>([]);
  const write = scheduleWriter(keyValues, profile.id);
  let starting: { missionId: string; controller: AbortController } | null = null;
  let whileArmed: Unsubscribe[] = [];
  /** Of the latest Stop. Infinity for one that has just been pressed, whatever the clock says. */
  let stoppedAt = -Infinity;
  let isClosed = false;

  const zoned = (schedule: Schedule): ZonedSchedule => ({
    schedule,
    zone: isOnboard && schedule.timeZone ? namedZone(schedule.timeZone) : deviceZone,
  });
  const standingAt = (
    schedule: Schedule,
    timetable: Timetable,
  ): Pick<ArmedEntry, 'nextAt' | 'timetable'> => ({
    timetable,
    nextAt: instantOf(zoned(schedule).zone, timetable.next),
  });
  const startsAhead: Scheduler['startsOf'] = ({ schedule, timetable }) =>
    startsOf(zoned(schedule), timetable ?? openTimetable(zoned(schedule), clock.now()));

  function keep(next: readonly ScheduleEntry[]): Promise<boolean> {
    entries.set(next);
    if (!nextScheduled(next)) whileArmed.splice(0).forEach((stop) => stop());
    else if (whileArmed.length === 0 && !isClosed)
      whileArmed = [clock.every(TICK_MS, tick), robot.connection.keepTrying()];
    return write(next);
  }

  const change = (missionId: string, changes: Partial<ScheduleEntry>): Promise<boolean> =>
    keep(
      entries
        .getState()
        .map((entry) => (entry.missionId === missionId ? { ...entry, ...changes } : entry)),
    );

  function callOffStart(missionId: string): void {
    if (starting?.missionId === missionId) starting.controller.abort();
  }

  function disarm(missionId: string): Promise<boolean> {
    callOffStart(missionId);
    return change(missionId, DISARMED);
  }

  const isStopped = ({ timetable }: ScheduleEntry): boolean =>
    timetable !== null && timetable.armedAt <= stoppedAt;

  /** A Stop that is heard late spares what has been armed since. */
  function disarmAll(ageMs = 0): Promise<unknown> {
    stoppedAt = ageMs > 0 ? Math.max(stoppedAt, clock.now() - ageMs) : Infinity;
    return Promise.all(
      entries
        .getState()
        .filter(isStopped)
        .map(({ missionId }) => disarm(missionId)),
    );
  }

  async function settle(missionId: string, at: number, why: string | null): Promise<void> {
    if (why !== null) {
      await recordMissedStart(session, missionId, at, why).catch((error: unknown) =>
        logError('storage', 'record a missed start', error),
      );
    }
    await change(missionId, { owedAt: null });
  }

  /** The next time is stored first, so that no kill can make this start happen twice. */
  async function attend(
    entry: ArmedEntry,
    timetable: Timetable,
    signal: AbortSignal,
  ): Promise<void> {
    const { missionId, schedule, nextAt: dueAt } = entry;
    const missedUntil = clock.now() - LATEST_MS;
    const isMissed = dueAt <= missedUntil;
    const rest = isMissed
      ? afterMissing(zoned(schedule), timetable, missedUntil)
      : afterTry(zoned(schedule), timetable);
    await change(missionId, { ...standingAt(schedule, rest), owedAt: dueAt });
    const why = isMissed
      ? missedWords(startsAhead(entry), missedUntil)
      : await tryScheduledStart(session, entry, signal).catch(errorWords);
    await settle(missionId, dueAt, why);
  }

  /** The zone can change, and Hermes gets some zones' other season wrong until it has come. */
  function followClock({ missionId, schedule, timetable, nextAt }: ScheduleEntry): void {
    if (!timetable) return;
    const setBack = afterSetback(zoned(schedule), timetable, clock.now());
    const standing = standingAt(schedule, setBack ?? timetable);
    if (setBack) forgetMissedStarts(db, missionId, clock.now()).catch(log);
    if (setBack || standing.nextAt !== nextAt) void change(missionId, standing);
  }

  function tick(): void {
    entries.getState().forEach(followClock);
    const entry = nextScheduled(entries.getState());
    if (starting || !entry?.timetable || clock.now() < entry.nextAt - COUNTDOWN_MS) return;
    starting = { missionId: entry.missionId, controller: new AbortController() };
    void attend(entry, entry.timetable, starting.controller.signal).then(() => (starting = null));
  }

  /**
   * The runner's schedules change only by being armed there. A phone's edit of the mission, made
   * without knowing of one, can win the merge, and must not switch the nights off.
   */
  async function putArmedBack(records: Map<string, Schedule>): Promise<void> {
    for (const { missionId, schedule, nextAt } of entries.getState()) {
      const record = records.get(missionId);
      const isLost = nextAt !== null && !(record && isSame(record, schedule));
      if (!isLost || !(await findMission(db, missionId))) continue;
      await saveSchedule(db, missionId, schedule);
      records.set(missionId, schedule);
    }
  }

  /** A schedule that was deleted or replaced is not the one that was armed. */
  async function followRecords(): Promise<void> {
    const records = await listSchedules(db, profile.id);
    if (isOnboard) await putArmedBack(records);
    const known = entries.getState();
    const next = [...records].map(
      ([missionId, schedule]): ScheduleEntry =>
        known.find(
          (entry) => entry.missionId === missionId && isSame(entry.schedule, schedule),
        ) ?? {
          missionId,
          schedule,
          ...DISARMED,
          owedAt: null,
          consent: NO_CONSENT,
        },
    );
    const gone = known.filter((entry) => !next.includes(entry));
    for (const { missionId } of gone) callOffStart(missionId);
    if (gone.length > 0 || next.length > known.length) await keep(next);
  }

  async function restore(): Promise<void> {
    await moveSchedulesToRecords(db, keyValues);
    const stored = await readSchedules(keyValues, profile.id);
    if (stored.length > 0)
      await keep(stored.map((entry) => (isStopped(entry) ? { ...entry, ...DISARMED } : entry)));
    await followRecords();
    for (const { missionId, owedAt } of stored)
      if (owedAt !== null) await settle(missionId, owedAt, ASLEEP);
  }

  async function arm(
    missionId: string,
    wanted: Schedule,
    consent: Consent,
    preemptions: readonly Preemption[],
  ): Promise<void> {
    const timeZone = (isOnboard && wanted.timeZone) || deviceZoneName();
    const schedule = scheduleSchema.parse({ ...wanted, timeZone });
    const standing = standingAt(schedule, openTimetable(zoned(schedule), clock.now()));
    await saveSchedule(db, missionId, schedule);
    if (isClosed) throw new Error('The robot was left meanwhile.');
    if (preemptions.includes('stop')) throw new Error('Stop was pressed.');
    callOffStart(missionId);
    stoppedAt = -Infinity;
    const others = entries.getState().filter((entry) => entry.missionId !== missionId);
    if (!(await keep([...others, { missionId, schedule, consent, ...standing, owedAt: null }]))) {
      await disarm(missionId);
      throw new Error('It could not be stored on this device.');
    }
    logEvent('run', `A schedule was armed for ${formatDateTime(standing.nextAt)}`);
  }

  const inTurn = createSerialQueue();
  const restored = inTurn(restore).catch(log);
  const subscriptions = [
    robot.motion.onTakeover(
      (takeover, _by, ageMs) => void (takeover === 'stop' && disarmAll(ageMs)),
    ),
    db.onChange((kinds) => void (kinds.includes('missions') && inTurn(followRecords).catch(log))),
  ];

  return {
    entries,
    disarm,
    startsOf: startsAhead,
    arm: (missionId, schedule, consent) =>
      withPreemptions(robot, (preemptions) =>
        inTurn(() => arm(missionId, schedule, consent, preemptions)),
      ),
    close() {
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      if (!isOnboard) return Promise.all([disarmAll(), restored]);
      starting?.controller.abort();
      return restored.then(() => whileArmed.splice(0).forEach((stop) => stop()));
    },
  };
}

/** Its questions are the preflight's warnings. Once agreed to, they hold up no start. */
export function checkArm(
  session: ScheduledSession,
  missionId: string,
  schedule: Schedule,
): Promise<Checked> {
  return withPreemptions(session.robot, async (preemptions) => {
    const { warnings, consent } = await warningsForSchedule(session, missionId);
    const { entries, startsOf: startsAhead } = session.scheduler;
    const wanted = { missionId, upcoming: startsAhead({ schedule, timetable: null }) };
    const armed = entries
      .getState()
      .filter((entry) => entry.nextAt !== null && entry.missionId !== missionId)
      .map((entry) => ({ missionId: entry.missionId, upcoming: startsAhead(entry) }));
    const clashes = await clashesOf(session, wanted, armed);
    if (preemptions.includes('stop')) return NOT_ARMED;
    const questions = warnings.map(noticeWords).map(({ title, hint }) => ({
      title,
      message: `${hint} The schedule will start in spite of this.`,
      confirmLabel: 'Schedule anyway',
    }));
    return ready([...questions, ...clashes], () =>
      session.scheduler.arm(missionId, schedule, consent),
    );
  });
}
