import { activate, type ActiveRun } from './activeRun';
import { createAlertWatch, type RunAlert } from './alerts';
import { type Countdown, createCountdown } from './countdown';
import type { LiveRun, RunnerParts } from './liveRun';
import { observe } from './observe';
import { type Preemption, withPreemptions } from './preemption';
import { createRunClock } from './runClock';
import { createRedo, createRun, type LoadedRun, restoreRun } from './startOrRestore';
import { logError } from '../../base/diagnostics';
import type { Point } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import { errorWords } from '../../base/text';
import { type Consent, NO_CONSENT } from '../../model/consent';
import { missionContentSchema } from '../../model/mission';
import type { TakenBy, Takeover } from '../../robot/motion/motion';
import { percentOf } from '../../robot/power/powerState';
import type { AbortCause, DoubtChoice, ResumeChoice, RunFact } from '../events';
import { interlock, type Objection, ONLY_BY_TAP } from '../interlock';
import { homeInUse, type RunRequest, stepsAhead } from '../plan';
import { refusalWords } from '../preflight/noticeWords';
import type { StepActivity } from '../progress/activity';
import { type ResumeQuestion, resumeQuestion } from '../rules/departures';
import { isUnfinished } from '../state';

export type StartResult =
  | { kind: 'started'; runId: string }
  /** `objections` are the interlock's, where that refused. */
  | { kind: 'refused'; message: string; objections?: readonly Objection[] };

/** Runs one robot's missions, one at a time. When created, it picks up an unfinished run, paused. */
export interface Runner {
  /** The latest run, kept after it ends. */
  run: Live<LiveRun | null>;
  activity: Live<StepActivity | null>;
  /** Where the robot has been seen to drive in this lap. */
  trail: Live<readonly Point[]>;
  /** The latest call for a person. Each is a new object, so a subscriber hears them all. */
  alert: Live<RunAlert | null>;
  countdown: Countdown;
  /** The time by the run's own clock, to compare with the times in its state. */
  now(): number;
  /** What the interlock would have against this start now. */
  objectionsTo(request: RunRequest): Objection[];
  start(request: RunRequest): Promise<StartResult>;
  pause(): void;
  resumeQuestion(): ResumeQuestion | null;
  /** A robot that has left its waypoint needs a choice. A warning without consent pauses it again. */
  resume(choice?: ResumeChoice | null, consent?: Consent | null): void;
  /** The run finishes what it can, but no longer resumes by itself. */
  withdrawConsent(): void;
  /** These two leave a paused run paused. */
  skip(): void;
  settleDoubt(choice: DoubtChoice): void;
  setCarryOn(isOn: boolean): void;
  /** By the operator, unless another cause is given. `killed` is for a run found unfinished. */
  abort(cause?: AbortCause, detail?: string): void;
  /** Resolves once an unfinished run has been read back, and what has happened has been written. */
  stored(): Promise<unknown>;
  /** Cancels what the run has going and leaves it paused. Call it before closing the robot. */
  close(): Promise<void>;
}

const PREEMPTION_WORDS: Record<Preemption, string> = {
  stop: 'Stop was pressed.',
  stick: 'Someone took the stick before the run began.',
  goal: 'Someone sent a goal before the run began.',
  leftScreen: 'The app left the screen before the run began.',
};

const refusal = (message: string): StartResult => ({ kind: 'refused', message });

/** A tap on Run overrules wheels that still turn. With nobody there, nothing of that kind is overruled. */
function consentAtStart({ consent = NO_CONSENT, isUnattended }: RunRequest): Consent {
  const { codes } = consent;
  if (isUnattended)
    return { ...consent, codes: codes.filter((code) => !ONLY_BY_TAP.includes(code)) };
  return { ...consent, codes: [...codes, 'notAtRest'] };
}

export function createRunner(parts: RunnerParts): Runner {
  const { robot, storage } = parts;
  const run = createLive<LiveRun | null>(null);
  const activity = createLive<StepActivity | null>(null);
  const trail = createLive<readonly Point[]>([]);
  const alert = createLive<RunAlert | null>(null);
  const countdown = createCountdown(robot, storage.clock);
  const alerts = createAlertWatch(robot.profile.lowBatteryPercent);
  let active: ActiveRun | null = null;
  let lastPlace: Point | null = null;
  let closedAt: number | undefined;
  let reportedPower = '';
  let isClosed = false;
  /** Those that come while an unfinished run is being read back are applied once it has been. */
  const takeovers = new Map<Takeover, () => void>();

  const dispatch = (fact: RunFact): void => active?.dispatch(fact);
  const isBusy = (): boolean => isUnfinished(run.getState()?.state.status ?? 'succeeded');
  const raise = (next: RunAlert | null): void => alert.set(next ?? alert.getState());

  function show(next: LiveRun): void {
    run.set(next);
    if (!isBusy()) activity.set(null);
    raise(alerts.ofRun(next));
  }

  const reportWatch = (): void => dispatch({ type: 'watchChanged', place: lastPlace });

  function reportPower(): void {
    const latest = run.getState();
    if (!latest) return;
    const seen = observe(parts, homeInUse(latest.plan));
    const before = reportedPower;
    reportedPower = `${percentOf(seen.charge)} ${seen.contact}`;
    // Each fact is a write, and the voltage changes all the time.
    if (reportedPower !== before) dispatch({ type: 'powerChanged' });
    raise(alerts.ofPower(run.getState()!, seen));
  }

  function reportTakeover(takeover: Takeover, by: TakenBy, ageMs: number): void {
    if (takeover !== 'stop') return dispatch({ type: 'paused', reason: takeover });
    const cause = by === 'anotherConsole' ? 'remoteStop' : 'stop';
    dispatch({ type: 'aborted', cause, ageMs });
  }

  function begin({ since, trail: points, run: initial }: LoadedRun, first: RunFact): void {
    const clock = createRunClock(storage.clock, since);
    trail.set(points);
    active = activate({ ...parts, clock, countdown, activity, trail, onChange: show }, initial);
    dispatch(first);
    reportWatch();
  }

  async function restore(): Promise<void> {
    const loaded = await restoreRun(storage, robot.profile.id);
    if (!loaded || isClosed) return;
    closedAt = loaded.since.at;
    begin(loaded, { type: 'restarted', closedAt });
    if (loaded.hasEnded) dispatch({ type: 'aborted', cause: 'endLost', endedAt: closedAt });
    for (const report of takeovers.values()) report();
  }

  function objectionsTo(request: RunRequest): Objection[] {
    const { home = null, isUnattended: isByItself = false } = request;
    const departure = { steps: stepsAhead(request), isByItself, consent: consentAtStart(request) };
    return interlock(departure, observe(parts, home));
  }

  async function start(
    asked: RunRequest,
    preemptions: readonly Preemption[],
  ): Promise<StartResult> {
    if (isBusy()) return refusal('Another run is in progress. Finish or abort it first.');
    if (stepsAhead(asked).length === 0) return refusal('There is no step to run.');
    const mission = missionContentSchema.safeParse(asked.mission);
    if (!mission.success)
      return refusal(`This mission cannot run: ${mission.error.issues[0]!.message}`);
    // Closed with its end unsaved, the last run would come back as paused at the next start.
    const fault = await active?.store();
    if (fault) return refusal(`The last run could not be saved yet: ${fault}`);
    const request = { ...asked, mission: mission.data, consent: consentAtStart(asked) };
    const loaded = await (request.redo
      ? createRedo(storage, request, request.redo)
      : createRun(storage, robot.profile.id, request, parts.maps.identity.getState().id));
    if (!loaded) return refusal('This run has been deleted.');
    await active?.close();
    if (isClosed) return refusal('The robot was left meanwhile.');
    if (preemptions[0]) return refusal(PREEMPTION_WORDS[preemptions[0]]);
    const objections = objectionsTo(asked);
    if (objections[0]) return { kind: 'refused', message: refusalWords(objections), objections };
    begin(loaded, { type: 'started', deleted: request.redo?.deleted ?? [] });
    return { kind: 'started', runId: loaded.run.plan.id };
  }

  const subscriptions = [
    robot.connection.status.subscribe(reportWatch),
    robot.isInForeground.subscribe(reportWatch),
    robot.power.state.subscribe(reportPower),
    robot.motion.onTakeover((takeover, by, ageMs) => {
      const report = (): void => reportTakeover(takeover, by, ageMs);
      takeovers.set(takeover, report);
      report();
    }),
    robot.motion.mover.subscribe((mover) => {
      if (mover === 'externalGoal') dispatch({ type: 'otherDriverSeen' });
    }),
    robot.localization.estimate.subscribe((estimate) => {
      if (estimate.kind !== 'localized') return;
      lastPlace = { x: estimate.pose.x, y: estimate.pose.y };
      active?.seeRobotAt(lastPlace);
    }),
  ];

  /** Starts take turns, behind the restore. A record that cannot be read must not block new runs. */
  let lastTurn: Promise<unknown> = restore().catch((error: unknown) =>
    logError('run', 'read back the unfinished run', error),
  );

  return {
    run,
    activity,
    trail,
    alert,
    countdown,
    now: () => active?.now() ?? storage.clock.now(),
    objectionsTo,
    start(request) {
      const turn = withPreemptions(robot, (preemptions) =>
        lastTurn.then(() => start(request, preemptions)),
      ).catch((error: unknown) => refusal(`The run could not start: ${errorWords(error)}`));
      lastTurn = turn;
      return turn;
    },
    pause: () => dispatch({ type: 'paused', reason: 'operator' }),
    resumeQuestion: () => active && resumeQuestion(run.getState()!, active.moment()),
    resume: (choice = null, consent = null) => dispatch({ type: 'resumed', choice, consent }),
    withdrawConsent: () => dispatch({ type: 'consentWithdrawn' }),
    skip: () => dispatch({ type: 'skipped' }),
    settleDoubt: (choice) => dispatch({ type: 'doubtSettled', choice }),
    setCarryOn: (isOn) => dispatch({ type: 'carryOnSet', isOn }),
    abort(cause = 'abortedByOperator', detail) {
      const endedAt = cause === 'killed' ? closedAt : undefined;
      dispatch({ type: 'aborted', cause, endedAt, detail });
    },
    stored: () => lastTurn.then(() => active?.store()),
    async close() {
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all([active?.close(), lastTurn]);
    },
  };
}
