import { activate, type ActiveRun, type RunnerParts } from './activeRun';
import { type CallOff, withCallOffs } from './callOff';
import { type Opening, openNewRun, openRedo, openUnfinishedRun } from './openings';
import { createRunClock } from './runClock';
import { sight } from './sighting';
import { logError } from '../../base/diagnostics';
import type { Point, Pose2D } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import { errorWords } from '../../base/text';
import type { Unsubscribe } from '../../base/time/clock';
import { readEarlierTimes } from '../../db/runRecords';
import { missionContentSchema } from '../../model/mission';
import { poseOf } from '../../robot/localization/localization';
import { percentOf } from '../../robot/power/powerState';
import type { AbortCause, DoubtChoice, ResumeChoice, RunFact } from '../events';
import type { DockSign } from '../homeLegs';
import { homeInUse, type RunRequest, stepsAhead } from '../plan';
import type { StepActivity } from '../progress/activity';
import { type StepTimes, withTimes } from '../progress/stepTimes';
import { type ResumeQuestion, resumeQuestion } from '../rules/place';
import { isUnfinished, type Run } from '../state';
import { seeDock } from '../steps/homeLeg';

export interface LiveRun extends Run {
  /** From earlier runs of the mission. */
  earlierTimes: StepTimes;
  /** The same, with what this run has measured so far. */
  times: StepTimes;
}

export type StartResult = { kind: 'started'; runId: string } | { kind: 'refused'; message: string };

/** Runs one robot's missions, one at a time. When created, it picks up an unfinished run, paused. */
export interface Runner {
  /** The latest run, kept after it ends. */
  run: Live<LiveRun | null>;
  activity: Live<StepActivity | null>;
  /** Where the robot has been seen to drive in this lap. */
  trail: Live<readonly Point[]>;
  /** The battery's level as the rules take it. */
  chargePercent: Live<number | null>;
  /** The time by the run's own clock, to compare with the times in its state. */
  now(): number;
  start(request: RunRequest): Promise<StartResult>;
  pause(): void;
  /** What has to be settled before the run can go on. */
  resumeQuestion(): ResumeQuestion | null;
  /** While there is a question, it takes one of that question's answers to resume. */
  resume(choice?: ResumeChoice): void;
  /** Takes the step that `aloneStep` gives. */
  goOnAlone(): void;
  /** These two leave a paused run paused. */
  skip(): void;
  settleDoubt(choice: DoubtChoice): void;
  setCarryOn(isOn: boolean): void;
  /** By the operator, unless another cause is given. */
  abort(cause?: AbortCause): void;
  /** Resolves once an unfinished run has been read back, and what has happened has been written. */
  stored(): Promise<unknown>;
  /** Cancels what the run has going and leaves it paused. Call it before closing the robot. */
  close(): Promise<void>;
}

const CALL_OFF_WORDS: Record<CallOff, string> = {
  stop: 'Stop was pressed.',
  stick: 'You took the stick before the run began.',
  goal: 'You sent a goal before the run began.',
  leftScreen: 'The app left the screen before the run began.',
};

interface Prepared {
  earlierTimes: StepTimes;
}

const refusal = (message: string): StartResult => ({ kind: 'refused', message });

export function createRunner(parts: RunnerParts): Runner {
  const { robot, storage } = parts;
  const run = createLive<LiveRun | null>(null);
  const activity = createLive<StepActivity | null>(null);
  const trail = createLive<readonly Point[]>([]);
  const chargePercent = createLive(percentOf(robot.power.state.getState().charge));
  let active: ActiveRun | null = null;
  let stopKeepingLink: Unsubscribe | null = null;
  let lastPose: Pose2D | null = null;
  let isClosed = false;
  /** So that one which comes while an unfinished run is being read back is not lost. */
  const takeovers = new Map<CallOff, RunFact>();

  const dispatch = (fact: RunFact): void => active?.dispatch(fact);
  const currentPose = (): Pose2D | null => poseOf(robot.localization.estimate.getState());
  const dockSign = (plan = run.getState()?.plan): DockSign =>
    seeDock(robot, plan ? homeInUse(plan) : null);
  const isConnected = (): boolean => robot.connection.status.getState() === 'connected';
  const isBusy = (): boolean => isUnfinished(run.getState()?.state.status ?? 'succeeded');

  function keepLinkWhile(isNeeded: boolean): void {
    if (isNeeded) stopKeepingLink ??= robot.connection.keepTrying();
    else {
      stopKeepingLink?.();
      stopKeepingLink = null;
    }
  }

  function show(next: LiveRun): void {
    run.set(next);
    keepLinkWhile(isBusy() && !isClosed);
    if (!isBusy()) activity.set(null);
  }

  function reportLink(): void {
    dispatch(isConnected() ? { type: 'linkRestored' } : { type: 'linkLost', pose: lastPose });
  }

  function reportCharge(percent: number | null): void {
    if (percent !== null) dispatch({ type: 'chargeRead', percent });
  }

  function reportScreen(): void {
    dispatch({ type: robot.isInForeground.getState() ? 'returnedToScreen' : 'leftScreen' });
  }

  async function prepare({ plan }: Opening): Promise<Prepared> {
    const earlierTimes = withTimes(new Map(), await readEarlierTimes(storage.db, plan));
    await active?.close();
    return { earlierTimes };
  }

  function begin(opening: Opening, { earlierTimes }: Prepared, first: RunFact): void {
    const { plan, state, since } = opening;
    const clock = createRunClock(storage.clock, since);
    const next = { plan, state, earlierTimes, times: earlierTimes };
    trail.set(opening.trail);
    active = activate({ ...parts, clock, activity, trail, onChange: show }, next);
    dispatch(first);
    reportLink();
    reportScreen();
  }

  async function restore(): Promise<void> {
    const opening = await openUnfinishedRun(storage, robot.profile.id);
    const prepared = opening && (await prepare(opening));
    if (!opening || !prepared || isClosed) return;
    begin(opening, prepared, { type: 'restarted', closedAt: opening.since.at });
    if (opening.hasEnded) dispatch({ type: 'aborted', cause: 'endLost' });
    for (const fact of takeovers.values()) dispatch(fact);
  }

  async function start(asked: RunRequest, callOffs: readonly CallOff[]): Promise<StartResult> {
    if (isBusy()) return refusal('Another run is in progress. Finish or abort it first.');
    if (stepsAhead(asked).length === 0) return refusal('There is no step to run.');
    const mission = missionContentSchema.safeParse(asked.mission);
    if (!mission.success)
      return refusal(`This mission cannot run: ${mission.error.issues[0]?.message}`);
    // Closed with its end unsaved, the last run would come back as paused at the next start.
    const fault = await active?.store();
    if (fault) return refusal(`The last run could not be saved yet: ${fault}`);
    const request = { ...asked, mission: mission.data };
    const opening = request.redo
      ? await openRedo(storage, request, request.redo)
      : openNewRun(storage, robot.profile.id, request);
    if (!opening) return refusal('This run has been deleted.');
    const prepared = await prepare(opening);
    if (isClosed || !isConnected()) return refusal('Connect to the robot first.');
    if (callOffs[0]) return refusal(CALL_OFF_WORDS[callOffs[0]]);
    const deleted = request.redo?.deleted ?? [];
    const dock = dockSign(opening.plan);
    const places = [
      ...stepsAhead(request).filter((step) => step.type === 'waypoint'),
      ...(request.home ? [request.home] : []),
    ];
    // The preflight has warned of them.
    const isOtherMapAccepted = places.some(({ pose }) =>
      parts.maps.identity.getState().isOther(pose.mapId),
    );
    const state = { ...opening.state, chargePercent: chargePercent.getState(), isOtherMapAccepted };
    begin({ ...opening, state }, prepared, {
      type: 'started',
      pose: currentPose(),
      dock,
      deleted,
    });
    return { kind: 'started', runId: opening.plan.id };
  }

  function question(): ResumeQuestion | null {
    const current = run.getState();
    return current && resumeQuestion(current, sight(robot));
  }

  function resume(choice?: ResumeChoice): void {
    const asked = question();
    if (!asked) return dispatch({ type: 'resumed', choice: null, dock: dockSign() });
    const isAnswer = (choice === 'takeOver') === (asked.kind === 'otherDriver');
    if (choice && isAnswer) dispatch({ type: 'resumed', choice, dock: dockSign() });
  }

  const subscriptions = [
    robot.connection.status.subscribe(reportLink),
    robot.isInForeground.subscribe(reportScreen),
    robot.power.state.subscribe(({ charge }) => chargePercent.set(percentOf(charge))),
    chargePercent.subscribe(reportCharge),
    robot.motion.onTakeover((takeover, by) => {
      const fact: RunFact =
        takeover === 'stop'
          ? { type: 'aborted', cause: by === 'anotherConsole' ? 'remoteStop' : 'stop' }
          : { type: 'paused', reason: takeover };
      takeovers.set(takeover, fact);
      dispatch(fact);
    }),
    robot.motion.mover.subscribe((mover) => {
      if (mover === 'externalGoal') dispatch({ type: 'otherDriverSeen' });
    }),
    robot.localization.estimate.subscribe((estimate) => {
      if (estimate.kind !== 'localized') return;
      lastPose = estimate.pose;
      active?.seeRobotAt(estimate.pose);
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
    chargePercent,
    now: () => active?.now() ?? storage.clock.now(),
    start(request) {
      const turn = withCallOffs(robot, (callOffs) =>
        lastTurn.then(() => start(request, callOffs)),
      ).catch((error: unknown) => refusal(`The run could not start: ${errorWords(error)}`));
      lastTurn = turn;
      return turn;
    },
    pause: () => dispatch({ type: 'paused', reason: 'operator' }),
    resumeQuestion: question,
    resume,
    goOnAlone() {
      const hasLeftWaypoint = question()?.kind === 'leftWaypoint';
      dispatch({ type: 'leftAlone', hasLeftWaypoint, dock: dockSign() });
    },
    skip: () => dispatch({ type: 'skipped' }),
    settleDoubt: (choice) => dispatch({ type: 'doubtSettled', choice }),
    setCarryOn: (isOn) => dispatch({ type: 'carryOnSet', isOn }),
    abort: (cause = 'abortedByOperator') => dispatch({ type: 'aborted', cause }),
    stored: () => lastTurn.then(() => active?.store()),
    async close() {
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      keepLinkWhile(false);
      await Promise.all([active?.close(), lastTurn]);
    },
  };
}
