/* Makes the moves that a paused run may make by itself, each after its countdown. */
import type { Countdown } from './countdown';
import type { Clock } from '../../base/time/clock';
import { sleep } from '../../base/time/waiting';
import type { Moment, RunFact } from '../events';
import { resumerOf } from '../resumePolicy';
import { ownDecision, type OwnDecision } from '../rules/departures';
import type { Run } from '../state';

const LOOK_MS = 1000;

interface AttendantParts {
  clock: Clock;
  countdown: Countdown;
  currentRun(): Run;
  moment(): Moment;
  dispatch(fact: RunFact): void;
}

export interface Attendant {
  /** Call it after each change of the run. */
  follow(): void;
  close(): void;
}

export function createAttendant(parts: AttendantParts): Attendant {
  const { clock, countdown, currentRun, moment, dispatch } = parts;
  let attended: Run['state']['pause'] = null;
  let attending = new AbortController();
  const decide = (): OwnDecision | null => ownDecision(currentRun(), moment());

  async function act(decision: OwnDecision, signal: AbortSignal): Promise<void> {
    if (decision.kind === 'hold') return dispatch({ type: 'paused', reason: decision.reason });
    const { move, setsOff } = decision;
    if (setsOff) {
      const verb = move === 'resume' ? 'goes on' : 'goes home';
      const end = await countdown.run(`${currentRun().plan.mission.name} ${verb}`, signal);
      if (end === 'canceled') dispatch({ type: 'paused', reason: 'operator' });
      if (end === 'otherDriver') dispatch({ type: 'paused', reason: end });
      const now = decide();
      if (end !== 'passed' || signal.aborted || now?.kind !== 'move' || now.move !== move) return;
    }
    dispatch({ type: 'movedByItself', move });
  }

  async function attend(signal: AbortSignal): Promise<void> {
    while (await sleep(clock, LOOK_MS, signal)) {
      const decision = decide();
      if (decision) await act(decision, signal);
    }
  }

  return {
    follow() {
      const run = currentRun();
      const pause = resumerOf(run) === 'person' ? null : run.state.pause;
      if (pause === attended) return;
      attended = pause;
      attending.abort();
      attending = new AbortController();
      if (pause) void attend(attending.signal);
    },
    close: () => attending.abort(),
  };
}
