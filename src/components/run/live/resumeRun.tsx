import type { ReactNode } from 'react';

import type { ResumeChoice } from '@/lib/mission/events';
import type { ResumeQuestion } from '@/lib/mission/rules/place';
import type { Runner } from '@/lib/mission/runner/runner';
import { dismissOverlay, showOverlay } from '@/store/overlays';

import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Dialog } from '../../ui/overlays/Dialog';

interface Props {
  question: ResumeQuestion;
  close(choice?: ResumeChoice): void;
}

const OTHER_DRIVER = 'Someone else is driving it, and would lose their goal.';
const STEPS_LEFT =
  'Some of this waypoint’s steps are still to do. Done anywhere else, they are marked “Not at waypoint”.';

function ResumeDialog({ question, close }: Props): ReactNode {
  const cancel = <Button label="Cancel" testID="dialog-cancel" onPress={() => close()} />;
  const confirm = (label: string, choice: ResumeChoice): ReactNode => (
    <Button label={label} variant="primary" testID="dialog-confirm" onPress={() => close(choice)} />
  );
  if (question.kind === 'otherDriver') {
    return (
      <Dialog
        title="Take the robot over?"
        actions={
          <>
            {cancel}
            {confirm('Take over', 'takeOver')}
          </>
        }
      >
        <Text tone="second">{OTHER_DRIVER}</Text>
      </Dialog>
    );
  }
  return (
    <Dialog
      title={`The robot has left ${question.waypoint.label}`}
      isWide
      actions={
        <>
          {cancel}
          <Button label="Go on from here" testID="resume-here" onPress={() => close('stay')} />
          {confirm('Return first', 'return')}
        </>
      }
    >
      {question.hasOtherDriver && <Text tone="warning">{OTHER_DRIVER}</Text>}
      <Text tone="second">{STEPS_LEFT}</Text>
    </Dialog>
  );
}

/** Resumes, after asking what has to be asked. The question goes when the pause does. */
export async function resumeRun(runner: Runner): Promise<void> {
  const question = runner.resumeQuestion();
  if (!question) return runner.resume();
  const unsubscribe = runner.run.subscribe((run) => {
    if (run?.state.status !== 'paused') dismissOverlay();
  });
  const choice = await showOverlay<ResumeChoice>((close) => (
    <ResumeDialog question={question} close={close} />
  ));
  unsubscribe();
  if (choice) runner.resume(choice);
}
