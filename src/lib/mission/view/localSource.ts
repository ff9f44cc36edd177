import { obey } from './obey';
import type { RunSource } from './runSource';
import type { RunOutline, RunView } from './runView';
import { outlineOf, progressOf } from './viewOf';
import { createLive, type Live } from '../../base/live';
import type { Clock, Unsubscribe } from '../../base/time/clock';
import { isUnderWay } from '../../robot/isUnderWay';
import type { NavGoal } from '../../robot/motion/motion';
import { outlookOf } from '../progress/forecast';
import type { Travel } from '../progress/travel';
import { ALERT_WORDS } from '../runner/alerts';
import type { LiveRun } from '../runner/liveRun';
import type { Runner } from '../runner/runner';

interface Parts {
  runner: Runner;
  travel: Live<Travel>;
  goal: Live<NavGoal | null>;
  clock: Clock;
}

/** What goes through every step, and so is kept until the run or its routes change. */
interface Outlined {
  run: LiveRun;
  travel: Travel;
  outline: RunOutline;
  progressAt: ReturnType<typeof progressOf>;
}

/** Time for the next step to be stored and sent before the one thread is busy drawing. */
const DRAW_AFTER_MS = 60;
const TICK_MS = 1000;

function goalNoteOf(goal: NavGoal | null): string {
  return goal?.owner === 'mission' && isUnderWay(goal) ? goal.message : '';
}

/** The runs of this device's own runner: a moment behind while one goes, and at once when it halts. */
export function createLocalSource(parts: Parts): RunSource & { close(): void } {
  const { runner, clock } = parts;
  const view = createLive<RunView | null>(null);
  let outlined: Outlined | null = null;
  let alert: RunView['alert'] = null;
  let isDrawDue = false;
  let cancelTimer: Unsubscribe | null = null;

  function outline(run: LiveRun, travel: Travel): Outlined {
    if (outlined?.run === run && outlined.travel === travel) return outlined;
    const progressAt = progressOf(run, outlookOf(run, travel));
    return { run, travel, outline: outlineOf(run), progressAt };
  }

  function show(): void {
    const run = runner.run.getState();
    if (!run) return;
    cancelTimer?.();
    cancelTimer = run.state.status === 'running' ? clock.after(TICK_MS, show) : null;
    isDrawDue = false;
    outlined = outline(run, parts.travel.getState());
    const progress = outlined.progressAt({
      activity: runner.activity.getState(),
      goalNote: goalNoteOf(parts.goal.getState()),
      at: runner.now(),
      timeOfDay: clock.now(),
    });
    view.set({ outline: outlined.outline, progress, alert });
  }

  function onChange(): void {
    const runs = [runner.run.getState(), outlined?.run];
    if (runs.some((run) => run?.state.status !== 'running')) return show();
    if (isDrawDue) return;
    isDrawDue = true;
    cancelTimer?.();
    cancelTimer = clock.after(DRAW_AFTER_MS, show);
  }

  const subscriptions = [
    runner.run.subscribe(onChange),
    runner.alert.subscribe((raised) => {
      const { kind, attention } = raised!;
      alert = { serial: (alert?.serial ?? 0) + 1, kind, attention, words: ALERT_WORDS[kind] };
      onChange();
    }),
    runner.activity.subscribe(onChange),
    parts.travel.subscribe(onChange),
    parts.goal.subscribe((goal, before) => {
      if (goalNoteOf(goal) !== goalNoteOf(before)) onChange();
    }),
  ];

  return {
    view,
    trail: runner.trail,
    now: runner.now,
    send: async (command) => obey(runner, command),
    close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      cancelTimer?.();
    },
  };
}
