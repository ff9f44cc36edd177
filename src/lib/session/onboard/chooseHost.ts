/* The one place that says whether a run or a schedule is this device's or the robot's. */
import type { RunnerLink } from './runnerLink';
import { createLive, type Live } from '../../base/live';
import type { Clock } from '../../base/time/clock';
import { waitUntil } from '../../base/time/waiting';
import type { RunView } from '../../mission/view/runView';
import { SILENT_AFTER_MS } from '../../onboard/runnerState';
import { ready, refused } from '../checked';
import type { RunHost } from '../runHost';
import type { CheckedRun, PreflightNotice, ReadRequest } from '../startRun';
import type { ScheduleEntry } from '../unattended/scheduleStore';

interface Parts {
  local: RunHost;
  remote: RunHost;
  link: RunnerLink;
  clock: Clock;
}

const RUNS_HERE: PreflightNotice = {
  code: 'runnerSilent',
  kind: 'warning',
  title: 'The robot’s runner is silent',
  hint: 'This device would run the mission itself, so the app must stay open.',
};

const isUnfinished = ({ view }: RunHost): boolean =>
  view.getState()?.outline.summary.endedAt === null;

function derive<Value>(sources: readonly Live<unknown>[], valueOf: () => Value): Live<Value> {
  const derived = createLive(valueOf());
  for (const source of sources) source.subscribe(() => derived.set(valueOf()));
  return derived;
}

/** An alert that a source held as it came into view has been sounded, or is old. */
function withNewAlerts(): (host: RunHost) => RunView | null {
  let last: { host: RunHost; serial: number | undefined } | null = null;
  let alert: RunView['alert'] = null;
  return (host) => {
    const view = host.view.getState();
    const isWatched = last?.host === host || view?.outline.place.kind === 'here';
    const isNew = isWatched && view?.alert && view.alert.serial !== last?.serial;
    if (isNew) alert = { ...view.alert!, serial: (alert?.serial ?? 0) + 1 };
    last = view && { host, serial: view.alert?.serial };
    return view && { ...view, alert };
  };
}

export function chooseHost({ local, remote, link, clock }: Parts): RunHost {
  const standing = (): string => link.standing.getState().kind;
  const isJoined = (): boolean => ['joined', 'silent'].includes(standing());
  let shown = local;

  /** A run that has ended stays in view until another begins. */
  function hostInView(): RunHost {
    if (isUnfinished(local) || !remote.view.getState()) shown = local;
    else if (isUnfinished(remote) || !local.view.getState()) shown = remote;
    return shown;
  }

  /** A runner takes a moment to be heard after the robot is opened. */
  async function standingOnceKnown(): Promise<string> {
    await link.restored;
    const isAwaited = (): boolean => standing() === 'silent' && !link.state.getState();
    await waitUntil(clock, { timeoutMs: SILENT_AFTER_MS }, () => !isAwaited());
    return standing();
  }

  async function checkRun(read: ReadRequest): Promise<CheckedRun> {
    const now = await standingOnceKnown();
    if (now === 'joined' && !isUnfinished(local)) return remote.checkRun(read);
    const checked = await local.checkRun(read);
    if (now !== 'silent' || checked.kind === 'refused') return checked;
    return ready([RUNS_HERE, ...checked.questions], checked.proceed);
  }

  function schedules(): readonly ScheduleEntry[] {
    const [records, armed] = [local.schedules.getState(), remote.schedules.getState()];
    if (armed.length === 0) return records;
    const isArmed = (id: string): boolean => armed.some(({ missionId }) => missionId === id);
    return [...records.filter(({ missionId }) => !isArmed(missionId)), ...armed];
  }

  const viewOf = withNewAlerts();
  const view = derive([local.view, remote.view], () => viewOf(hostInView()));
  return {
    view,
    trail: derive([view, local.trail, remote.trail], () => shown.trail.getState()),
    now: () => shown.now(),
    send: (command) => shown.send(command),
    schedules: derive([local.schedules, remote.schedules], schedules),
    countdown: derive(
      [local.countdown, remote.countdown],
      () => local.countdown.getState() ?? remote.countdown.getState(),
    ),
    checkRun,
    async checkArm(missionId, schedule) {
      const now = await standingOnceKnown();
      if (now === 'silent')
        return refused('The robot’s runner is silent, and it keeps the schedules.');
      return (now === 'joined' ? remote : local).checkArm(missionId, schedule);
    },
    disarm: (missionId) => (isJoined() ? remote : local).disarm(missionId),
  };
}
