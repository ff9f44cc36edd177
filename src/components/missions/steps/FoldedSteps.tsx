import type { ReactNode } from 'react';

import { checkStep, type StepDraft } from '@/lib/mission/editing/stepDraft';
import { usePhotoToMark } from '@/store/photos';
import { useBreakpoints } from '@/theme';

import { StepMark } from '../../steps/StepMark';
import { Text } from '../../ui/Text';

const isFaulty = (step: StepDraft): boolean => checkStep(step).faults !== null;

function CaptureMark({ step }: { step: StepDraft }): ReactNode {
  const photo = usePhotoToMark(step.id).data;
  return (
    <StepMark type="capture" photo={isFaulty(step) ? null : photo} isFaulty={isFaulty(step)} />
  );
}

/** The first of a waypoint's steps as marks, and a count of the rest. */
export function FoldedSteps({ steps }: { steps: readonly StepDraft[] }): ReactNode {
  const room = useBreakpoints().isNarrow ? 2 : 3;
  const shown = steps.slice(0, steps.length > room ? room - 1 : room);
  const rest = steps.slice(shown.length);
  return (
    <>
      {shown.map((step) =>
        step.type === 'capture' ? (
          <CaptureMark key={step.id} step={step} />
        ) : (
          <StepMark key={step.id} type={step.type} isFaulty={isFaulty(step)} />
        ),
      )}
      {rest.length > 0 && (
        <Text variant="label" tone={rest.some(isFaulty) ? 'danger' : 'second'}>
          +{rest.length}
        </Text>
      )}
    </>
  );
}
