import type { ResumeChoice } from '@/lib/mission/events';
import { noticeWords, refusalWords } from '@/lib/mission/preflight/noticeWords';
import type { ResumeQuestion } from '@/lib/mission/rules/departures';
import type { RunSource } from '@/lib/mission/view/runSource';
import type { Consent } from '@/lib/model/consent';
import { dismissOverlay } from '@/store/overlays';

import { Text } from '../../ui/Text';
import { CANCEL, choose, MAIN } from '../../ui/overlays/confirm';

const STEPS_LEFT =
  'Some of this waypoint’s steps are still to do. Done anywhere else, they are marked “Not at waypoint”.';

interface Answer {
  choice: ResumeChoice | null;
  consent: Consent;
}

function askHow({ waypoint, warnings, consent }: ResumeQuestion): Promise<Answer | undefined> {
  const answer = (choice: Answer['choice']): Answer => ({ choice, consent });
  if (!waypoint) {
    const { title, hint } = noticeWords(warnings[0]!);
    const label = consent.codes.includes('otherDriver') ? 'Take over' : 'Resume anyway';
    return choose({
      title,
      message: `${hint} ${refusalWords(warnings.slice(1))}`.trim(),
      answers: [CANCEL, { ...MAIN, label, value: answer(null) }],
    });
  }
  return choose({
    title: `The robot has left ${waypoint.label}`,
    more: (
      <>
        {warnings.length > 0 && <Text tone="warning">{refusalWords(warnings)}</Text>}
        <Text tone="second">{STEPS_LEFT}</Text>
      </>
    ),
    answers: [
      CANCEL,
      { label: 'Go on from here', testID: 'resume-here', value: answer('stay') },
      { ...MAIN, label: 'Return first', value: answer('return') },
    ],
  });
}

/** The question goes when the pause does. */
export function askHowToResume(
  runs: RunSource,
  question: ResumeQuestion,
): Promise<Answer | undefined> {
  const unsubscribe = runs.view.subscribe((view) => {
    if (!view?.outline.pause) dismissOverlay();
  });
  return askHow(question).finally(unsubscribe);
}
