import type { ResumeChoice } from '@/lib/mission/events';
import type { ResumeQuestion } from '@/lib/mission/rules/place';
import type { RunSource } from '@/lib/mission/view/runSource';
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

/** The question goes when the pause does. */
export function askHowToResume(
  runs: RunSource,
  question: ResumeQuestion,
): Promise<ResumeChoice | undefined> {
  const unsubscribe = runs.view.subscribe((view) => {
    if (!view?.outline.pause) dismissOverlay();
  });
  return askHow(question).finally(unsubscribe);
}
