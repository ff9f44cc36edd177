import { lineWords } from '../../mission/progress/runLine';
import type { RunView } from '../../mission/view/runView';
import type { RunnerState } from '../../onboard/runnerState';
import { percentOf } from '../../robot/power/powerState';
import type { Session } from '../session';

function doingWords(view: RunView | null): string {
  if (view?.outline.summary.endedAt !== null) return '';
  const { summary, pause } = view.outline;
  const place = lineWords({ ...view.progress.line, distance: '', finish: '' });
  return `${summary.missionName} · ${pause?.title ?? place}`;
}

/** The part of the runner's state that its session knows. */
export function stateOf({
  runs,
  robot,
  storage,
}: Session): Omit<RunnerState, 'runner' | 'boot' | 'changeNumber' | 'view'> {
  const uptimeMs = storage.clock.uptimeMs();
  const counting = runs.countdown.getState();
  return {
    uptimeMs,
    runNow: runs.now(),
    chargePercent: percentOf(robot.power.state.getState().charge),
    doing: doingWords(runs.view.getState()),
    armed: runs.schedules
      .getState()
      .flatMap(({ missionId, schedule, nextAt, owedAt }) =>
        nextAt === null ? [] : { missionId, schedule, nextAt, owedAt },
      ),
    countdown: counting && { what: counting.what, leftMs: counting.endsAtUptimeMs - uptimeMs },
  };
}
