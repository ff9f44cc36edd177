/* The runs of the runner on the robot, as screens see those of this device. */
import { z } from 'zod';

import type { RunnerLink } from './runnerLink';
import { logError } from '../../base/diagnostics';
import type { Point } from '../../base/geometry/pose';
import { createLive } from '../../base/live';
import { errorWords } from '../../base/text';
import type { Clock } from '../../base/time/clock';
import { extendTrail } from '../../mission/runner/trail';
import type { RunSource } from '../../mission/view/runSource';
import type { RunOutline, RunView } from '../../mission/view/runView';
import { pointSchema } from '../../model/fields';
import { commandReplySchema } from '../../onboard/controlCalls';
import { type RunnerState, type ViewPatch, viewPatchSchema } from '../../onboard/runnerState';
import { areFleeting, parseSlots, type Slots, viewFrom } from '../../onboard/viewSlots';
import type { Robot } from '../../robot/robot';

const SILENT = {
  title: 'No word from the robot',
  hint: 'The run may be going on. Stop needs only the link, not the runner.',
  choice: null,
  canResume: false,
};

/** Nothing of a run that cannot be heard is shown as happening. */
function asLastHeard(view: RunView): RunView {
  if (view.outline.summary.endedAt !== null) return view;
  const line = { ...view.progress.line, distance: '', finish: '' };
  return {
    ...view,
    outline: { ...view.outline, pause: SILENT, attempt: null, canSkip: false },
    progress: { ...view.progress, line, activity: null },
  };
}

export function createRemoteSource(
  link: RunnerLink,
  robot: Robot,
  clock: Clock,
): RunSource & { close(): void } {
  const view = createLive<RunView | null>(null);
  const trail = createLive<readonly Point[]>([]);
  let known = { boot: '', serial: 0, slots: {} as Slots };
  let isFetching = false;
  let runClockOffsetMs = 0;
  let trailOf = '';

  function placeNow(): RunOutline['place'] {
    const standing = link.standing.getState();
    if (standing.kind === 'joined') return { kind: 'robot' };
    return {
      kind: 'unheard',
      lastHeardAt: standing.kind === 'silent' ? standing.lastHeardAt : null,
    };
  }

  /** This device extends the trail by the pose that it sees, and asks for what it has not seen. */
  function followTrail({ plan, lap, summary, place }: RunOutline): void {
    const key = place.kind === 'robot' ? `${plan.id} ${lap} ${summary.passes}` : '';
    if (key === trailOf) return;
    trailOf = key;
    if (key === '' || summary.endedAt !== null) return;
    trail.set([]);
    link.control.call('trail', undefined, z.array(pointSchema)).then(
      (points) => void (trailOf === key && trail.set(points)),
      (error: unknown) => logError('run', 'fetch the run’s trail', error),
    );
  }

  function show(isOutlineSame = false): void {
    const place = placeNow();
    const next = viewFrom(known.slots, place);
    const shown = view.getState();
    if (!next || place.kind === 'unheard') view.set(next && asLastHeard(next));
    else view.set(isOutlineSame && shown ? { ...next, outline: shown.outline } : next);
    if (next) followTrail(next.outline);
  }

  function apply({ serial, slots }: ViewPatch): void {
    const parsed = serial > known.serial && parseSlots(slots);
    if (!parsed) return;
    known = { ...known, serial, slots: { ...known.slots, ...parsed } };
    show(areFleeting(parsed));
  }

  async function fetchMissing(boot: string): Promise<void> {
    if (isFetching) return;
    isFetching = true;
    try {
      const patch = await link.control.call('view', known.serial, viewPatchSchema);
      if (boot === known.boot) apply(patch);
    } catch (error) {
      logError('run', 'fetch the run from the robot', error);
    }
    isFetching = false;
  }

  function takeState(state: RunnerState | null): void {
    if (state?.boot !== known.boot) {
      known = { boot: state?.boot ?? '', serial: 0, slots: {} };
      show();
    }
    if (!state) return;
    runClockOffsetMs = state.runNow - clock.uptimeMs();
    if (state.view.since <= known.serial) apply(state.view);
    else void fetchMissing(state.boot);
  }

  const subscriptions = [
    link.state.subscribe(takeState),
    link.standing.subscribe(() => show()),
    robot.localization.estimate.subscribe((estimate) => {
      if (estimate.kind === 'localized' && view.getState()?.outline.summary.endedAt === null)
        trail.set(extendTrail(trail.getState(), estimate.pose));
    }),
  ];

  return {
    view,
    trail,
    now: () => clock.uptimeMs() + runClockOffsetMs,
    send: (command) =>
      link.control
        .call('command', command, commandReplySchema)
        .catch((error: unknown) => ({ kind: 'refused', message: errorWords(error) })),
    close: () => subscriptions.forEach((stop) => stop()),
  };
}
