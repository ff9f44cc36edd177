import type { CommandReply, RunCommand } from './runSource';
import { turnOf } from './viewOf';
import type { Runner } from '../runner/runner';
import { isUnfinished } from '../state';

const DONE: CommandReply = { kind: 'done' };
/** These concern one step, and would hit the next if they came late. */
const FOR_ONE_TURN: readonly RunCommand['type'][] = ['skip', 'settleDoubt', 'confirmPrompt'];

/** The one way from a screen, on this device or another, to the runner. */
export function obey(runner: Runner, command: RunCommand): CommandReply {
  const run = runner.run.getState();
  if (run?.plan.id !== command.runId || !isUnfinished(run.state.status))
    return { kind: 'refused', message: 'That run has ended.' };
  if (FOR_ONE_TURN.includes(command.type) && command.turn !== turnOf(run))
    return { kind: 'refused', message: 'The run has gone on to another step.' };
  const question = command.type === 'resume' && !command.consent && runner.resumeQuestion();
  if (question) return { kind: 'asked', question };
  carryOut(runner, command);
  return DONE;
}

function carryOut(runner: Runner, command: RunCommand): void {
  switch (command.type) {
    case 'resume':
      return runner.resume(command.choice, command.consent);
    case 'settleDoubt':
      return runner.settleDoubt(command.choice);
    case 'setCarryOn':
      return runner.setCarryOn(command.isOn);
    case 'confirmPrompt': {
      const activity = runner.activity.getState();
      return activity?.phase === 'waitingForPerson' ? activity.confirm?.() : undefined;
    }
    default:
      return runner[command.type]();
  }
}
