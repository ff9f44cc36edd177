/* The one place that says whether a run or a schedule is this device's or the robot's. */
import { isJoined, type RunnerLink } from './runnerLink';
import { createLive, type Live } from '../../base/live';
import type { Clock } from '../../base/time/clock';
import { waitUntil } from '../../base/time/waiting';
import { withPreemptions } from '../../mission/runner/preemption';
import type { RunView } from '../../mission/view/runView';
import type { Schedule } from '../../model/schedule';
import { SILENT_AFTER_MS } from '../../onboard/runnerState';
import type { Robot } from '../../robot/robot';
import { type Checked, ready, refused } from '../checked';
import type { RunHost } from '../runHost';
import { CALLED_OFF, type CheckedRun, type PreflightNotice, type ReadRequest } from '../startRun';
import type { ScheduleEntry } from '../unattended/scheduleStore';
import { NOT_ARMED } from '../unattended/scheduler';

interface Parts {
  local: RunHost;
  remote: RunHost;
  link: RunnerLink;
  robot: Robot;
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

/**
 * Numbers the alerts of both hosts as one series. Only the host in view is heard, since both watch
 * the same battery. An alert that the runner already held when it was first heard is old.
 */
function withNewAlerts(hosts: readonly RunHost[]): (host: RunHost) => RunView | null {
  let before = new Map<RunHost, RunView | null>();
  let alert: RunView['alert'] = null;
  let serial = 0;
  return (host) => {
    const [view, last] = [host.view.getState(), before.get(host)];
    before = new Map(hosts.map((each) => [each, each.view.getState()]));
    const isWatched = last || view?.outline.place.kind === 'here';
    if (!view?.alert) alert = null;
    else if (isWatched && view.alert.serial !== last?.alert?.serial)
      alert = { ...view.alert, serial: ++serial };
    return view && { ...view, alert };
  };
}

export function chooseHost({ local, remote, link, robot, clock }: Parts): RunHost {
  const standing = (): string => link.standing.getState().kind;
  let shown = local;

  /** A run that has ended stays in view until another begins, or is heard of again. */
  function hostInView(): RunHost {
    const isHeard = remote.view.getState()?.outline.place.kind === 'robot';
    if (isUnfinished(local) || !remote.view.getState()) shown = local;
    else if ((isHeard && isUnfinished(remote)) || !local.view.getState()) shown = remote;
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

  async function checkArm(missionId: string, schedule: Schedule): Promise<Checked> {
    const now = await standingOnceKnown();
    if (now === 'joined') return remote.checkArm(missionId, schedule);
    if (now === 'silent')
      return refused('The robot’s runner is silent, and it keeps the schedules.');
    if (link.hasArmed(missionId))
      return refused('The robot’s runner has this mission scheduled. Join it to change that.');
    return local.checkArm(missionId, schedule);
  }

  function schedules(): readonly ScheduleEntry[] {
    const [records, armed] = [local.schedules.getState(), remote.schedules.getState()];
    if (armed.length === 0) return records;
    const isArmed = (id: string): boolean => armed.some(({ missionId }) => missionId === id);
    return [...records.filter(({ missionId }) => !isArmed(missionId)), ...armed];
  }

  const viewOf = withNewAlerts([local, remote]);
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
    // The runner knows only of what comes once it has been asked, and the hand-over is before that.
    checkRun: (read) =>
      withPreemptions(robot, async (preemptions) => {
        const checked = await checkRun(read);
        return preemptions[0] ? CALLED_OFF : checked;
      }),
    checkArm: (missionId, schedule) =>
      withPreemptions(robot, async (preemptions) => {
        const checked = await checkArm(missionId, schedule);
        return preemptions.includes('stop') ? NOT_ARMED : checked;
      }),
    disarm: (missionId) => (isJoined(link.standing.getState()) ? remote : local).disarm(missionId),
  };
}
