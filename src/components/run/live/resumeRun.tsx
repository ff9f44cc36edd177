import type { ResumeChoice } from '@/lib/mission/events';
import type { ResumeQuestion } from '@/lib/mission/rules/place';
import type { Runner } from '@/lib/mission/runner/runner';
import { dismissOverlay } from '@/store/overlays';

import { Text } from '../../ui/Text';
import { CANCEL, choose, MAIN } from '../../ui/overlays/confirm';

const OTHER_DRIVER = 'Someone else is driving it, and would lose their goal.';
const STEPS_LEFT =
  'Some of this waypoint’s steps are still to do. Done anywhere else, they are marked “Not at waypoint”.';

function askHow(question: ResumeQuestion): Promise<ResumeChoice | undefined> {
  if (question.kind === 'otherDriver') {
    return choose({
      title: 'Take the robot over?',
      message: OTHER_DRIVER,
      answers: [CANCEL, { ...MAIN, label: 'Take over', value: 'takeOver' }],
    });
  }
  return choose({
    title: `The robot has left ${question.waypoint.label}`,
    more: (
      <>
        {question.hasOtherDriver && <Text tone="warning">{OTHER_DRIVER}</Text>}
        <Text tone="second">{STEPS_LEFT}</Text>
      </>
    ),
    answers: [
      CANCEL,
      { label: 'Go on from here', testID: 'resume-here', value: 'stay' },
      { ...MAIN, label: 'Return first', value: 'return' },
    ],
  });
}

/** Resumes, after asking what has to be asked. The question goes when the pause does. */
export async function resumeRun(runner: Runner): Promise<void> {
  const question = runner.resumeQuestion();
  if (!question) return runner.resume();
  const unsubscribe = runner.run.subscribe((run) => {
    if (run?.state.status !== 'paused') dismissOverlay();
  });
  const choice = await askHow(question);
  unsubscribe();
  if (choice) runner.resume(choice);
}
