import type { Tell } from './events';
import { logError } from '../../base/diagnostics';
import { ALERT_WORDS, createIdleWatch } from '../../mission/runner/alerts';
import { percentOf, type PowerState } from '../../robot/power/powerState';
import { homeFor } from '../home';
import type { Session } from '../session';

const newsOf = ({ charge, supply, isDocked }: PowerState): string =>
  [percentOf(charge), charge.kind, supply, isDocked].join();

/** A run's alerts watch the battery from its start on. After a boot, nothing does until the first. */
export function watchIdleBattery(session: Session, tell: Tell): void {
  const { robot, runner, profile } = session;
  const callFor = createIdleWatch(profile.lowBatteryPercent);

  async function look(): Promise<void> {
    const home = await homeFor(session, { usesHome: true });
    if (runner.run.getState()) return;
    const { charge } = robot.power.state.getState();
    const event = callFor({ charge, contact: robot.power.contact(home) });
    if (event) tell({ event, robot: profile.name, text: ALERT_WORDS[event] });
  }

  robot.power.state.subscribe((now, before) => {
    if (runner.run.getState() || newsOf(now) === newsOf(before)) return;
    look().catch((error: unknown) => logError('run', 'watch the battery', error));
  });
}
