/* How a step reads in the editor's list. */
import { checkStep, type StepDraft } from './stepDraft';
import { type MissionStep, STEP_DEFAULTS } from '../../model/mission';
import { STEP_TYPE_NAMES, stepTitle } from '../../model/stepTitle';
import { formatPose } from '../../text/format';

export function draftTitle(draft: StepDraft): string {
  const { step } = checkStep(draft);
  return step ? stepTitle(step) : draft.label.trim() || STEP_TYPE_NAMES[draft.type];
}

const FAILURE_WORDS = { stop: '', skip: 'or skip', skipWithSteps: 'or skip with its steps' };

/** What the title does not say already. */
function subjectOf(step: MissionStep): string {
  const isLabelled = step.label !== '';
  switch (step.type) {
    case 'waypoint':
      return formatPose(step.pose);
    case 'wait':
      return isLabelled ? `Wait ${step.durationSec} s` : '';
    case 'capture':
      return step.target || (isLabelled ? STEP_TYPE_NAMES.capture : '');
    default:
      return isLabelled ? step.target : STEP_TYPE_NAMES[step.type];
  }
}

/** Failure rules are named only where they differ from the usual. */
export function stepDetail(step: MissionStep): string {
  const tries = step.retries === STEP_DEFAULTS.retries ? '' : `${step.retries + 1} tries`;
  const rules = step.type === 'wait' ? [] : [tries, FAILURE_WORDS[step.onFailure]];
  return [subjectOf(step), ...rules].filter(Boolean).join(' · ');
}
