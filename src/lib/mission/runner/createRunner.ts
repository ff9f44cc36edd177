import { activate, type ActiveRun, type RunnerParts } from './activeRun';
import { type CallOff, onCallOff } from './callOff';
import { readUnfinishedRun } from './restore';
import type { LiveRun, Runner, StartResult } from './runner';
import { followForScreens } from './shownRun';
import { extendTrail, type Trail } from './trail';
import type { Pose2D } from '../../base/geometry/pose';
import { createLive } from '../../base/live';
import { errorWords } from '../../base/text';
import type { Unsubscribe } from '../../base/time/clock';
import { readEarlierTimes } from '../../db/runLogs';
import { fingerprintOf } from '../../map/fingerprint';
import { missionContentSchema } from '../../model/mission';
import type { PhotoWaypoint } from '../../model/photo';
import { isUnderWay } from '../../robot/isUnderWay';
import { poseOf } from '../../robot/localization/localization';
import type { Takeover } from '../../robot/motion/motion';
import type { RunFact } from '../events';
import { type RunRequest, stepsInScope } from '../plan';
import type { StepActivity } from '../progress/activity';
import { waypointLeft } from '../rules/place';
import { initialState, isUnfinished, type Run } from '../state';

const CALL_OFF_WORDS: Record<CallOff, string> = {
  stop: 'Stop was pressed.',
  stick: 'You took the stick before the run began.',
  goal: 'You sent a goal before the run began.',
  leftScreen: 'The app left the screen before the run began.',
};

const takeoverFact = (takeover: Takeover): RunFact =>
  takeover === 'stop' ? { type: 'aborted', by: 'stop' } : { type: 'paused', reason: takeover };

const refusal = (message: string): StartResult => ({ kind: 'refused', message });

export function createRunner(parts: RunnerParts): Runner {
  const { robot, storage } = parts;
  const run = createLive<LiveRun | null>(null);
  const activity = createLive<StepActivity | null>(null);
  const trail = createLive<Trail>([]);
  let active: ActiveRun | null = null;
  let stopKeepingLink: Unsubscribe | null = null;
  let lastPose: Pose2D | null = null;
  let isClosed = false;
  /** So that one which comes while an unfinished run is being read back is not lost. */
  const takeovers = new Set<Takeover>();

  const dispatch = (fact: RunFact): void => active?.dispatch(fact);
  const currentPose = (): Pose2D | null => poseOf(robot.localization.estimate.getState());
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
    const shown = run.getState();
    if (shown?.plan !== next.plan || shown.state.lap !== next.state.lap) trail.set([]);
    run.set(next);
    keepLinkWhile(isBusy() && !isClosed);
    if (!isBusy()) activity.set(null);
  }

  function reportLink(): void {
    dispatch(isConnected() ? { type: 'linkRestored' } : { type: 'linkLost', pose: lastPose });
  }

  function reportScreen(): void {
    dispatch({ type: robot.isInForeground.getState() ? 'returnedToScreen' : 'leftScreen' });
  }

  async function prepare(next: Run): Promise<LiveRun> {
    const earlierTimes = await readEarlierTimes(storage.db, next.plan);
    await active?.close();
    return { ...next, earlierTimes, times: earlierTimes };
  }

  function begin(next: LiveRun, eventCount: number, first: RunFact): void {
    active = activate({ ...parts, activity, onChange: show }, next, eventCount);
    dispatch(first);
    reportLink();
    reportScreen();
  }

  async function restore(): Promise<void> {
    const found = await readUnfinishedRun(storage.db, robot.profile.id);
    const next = found && (await prepare(found.run));
    if (!found || !next || isClosed) return;
    begin(next, found.eventCount, { type: 'restarted' });
    for (const takeover of takeovers) dispatch(takeoverFact(takeover));
  }

  async function start(request: RunRequest, callOffs: readonly CallOff[]): Promise<StartResult> {
    if (isBusy()) return refusal('Another run is in progress. Finish or abort it first.');
    if (!stepsInScope(request).includes(true)) return refusal('There is no step to run.');
    const mission = missionContentSchema.safeParse(request.mission);
    if (!mission.success)
      return refusal(`This mission cannot run: ${mission.error.issues[0]?.message}`);
    // Closed with its end unsaved, the last run would come back as paused at the next start.
    const fault = await active?.store();
    if (fault) return refusal(`The last run could not be saved yet: ${fault}`);
    const grid = robot.map.grid.getState();
    const plan = {
      ...request,
      mission: mission.data,
      id: storage.newId(),
      profileId: robot.profile.id,
      startedAt: storage.clock.now(),
      map: grid && fingerprintOf(grid),
    };
    const next = await prepare({ plan, state: initialState(plan) });
    if (isClosed || !isConnected()) return refusal('Connect to the robot first.');
    if (callOffs[0]) return refusal(CALL_OFF_WORDS[callOffs[0]]);
    begin(next, 0, { type: 'started', pose: currentPose() });
    return { kind: 'started', runId: plan.id };
  }

  function findWaypointLeft(): PhotoWaypoint | null {
    const current = run.getState();
    const goal = robot.motion.goal.getState();
    const isDrivingElsewhere = goal?.owner === 'operator' && isUnderWay(goal);
    return current && waypointLeft(current, { pose: currentPose(), isDrivingElsewhere });
  }

  const subscriptions = [
    robot.connection.status.subscribe(reportLink),
    robot.isInForeground.subscribe(reportScreen),
    robot.motion.onTakeover((takeover) => {
      takeovers.add(takeover);
      dispatch(takeoverFact(takeover));
    }),
    robot.localization.estimate.subscribe((estimate) => {
      if (estimate.kind !== 'localized') return;
      lastPose = estimate.pose;
      if (isBusy()) trail.set(extendTrail(trail.getState(), estimate.pose));
    }),
  ];

  /** Starts take turns, behind the restore. A log that cannot be read must not block new runs. */
  let lastTurn: Promise<unknown> = restore().catch(() => undefined);

  return {
    run,
    activity,
    shown: followForScreens(run, activity, storage.clock),
    trail,
    start(request) {
      const callOffs: CallOff[] = [];
      const stopListening = onCallOff(robot, (cause) => callOffs.push(cause));
      const turn = lastTurn
        .then(() => start(request, callOffs))
        .finally(stopListening)
        .catch((error: unknown) => refusal(`The run could not start: ${errorWords(error)}`));
      lastTurn = turn;
      return turn;
    },
    pause: () => dispatch({ type: 'paused', reason: 'operator' }),
    waypointLeft: findWaypointLeft,
    resume: (choice = 'stay') =>
      dispatch({ type: 'resumed', offWaypoint: findWaypointLeft() ? choice : null }),
    skip: () => dispatch({ type: 'skipped' }),
    settleDoubt: (choice) => dispatch({ type: 'doubtSettled', choice }),
    setCarryOn: (isOn) => dispatch({ type: 'carryOnSet', isOn }),
    abort: () => dispatch({ type: 'aborted', by: 'abort' }),
    async close() {
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      keepLinkWhile(false);
      await Promise.all([active?.close(), lastTurn]);
    },
  };
}
