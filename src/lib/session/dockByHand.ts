import { type Checked, ready, refused } from './checked';
import { checkGoal, runQuestion } from './poses';
import type { Session } from './session';
import { isRunning } from '../mission/view/runView';
import type { Maneuver } from '../robot/docking/byHand';
import type { Dock } from '../robot/docking/dockActions';
import type { Outcome } from '../robot/outcome';

const ON_A_CABLE = {
  title: 'The robot may be on a cable',
  message: 'Its battery says that it is plugged in, and it is not on its dock. Unplug it first.',
  confirmLabel: 'Drive anyway',
};

/** `proceed` resolves once it has ended. Undocking goes nowhere on the map, so the map raises no question. */
export function checkDocking(session: Session, maneuver: Maneuver, dock: Dock): Checked<Outcome> {
  const { robot, runs } = session;
  const asGoal = checkGoal(session, dock.pose, dock.label);
  if (asGoal.kind === 'refused') return asGoal;
  const contact = robot.power.contact(dock);
  if (maneuver === 'undock' && (contact === 'away' || contact === 'cable')) {
    return refused('The robot is not on its dock.');
  }
  const questions =
    maneuver === 'dock'
      ? [...asGoal.questions, contact === 'cable' && ON_A_CABLE]
      : [runQuestion(session)];
  return ready(questions, () => {
    const { byHand } = robot.docking;
    const outcome = byHand.start(maneuver, dock);
    // The robot stands while its charge is checked, so a run may set off meanwhile.
    const unsubscribe = runs.view.subscribe(
      (view, before) => isRunning(view) && !isRunning(before) && byHand.dismiss(),
    );
    return outcome.finally(unsubscribe);
  });
}
