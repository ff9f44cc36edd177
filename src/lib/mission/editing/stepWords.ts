/* How a step reads in the editor's list. */
import { checkStep, type StepDraft } from './stepDraft';
import { formatPose, toDegrees } from '../../base/text';
import type { MissionStep } from '../../model/mission';
import { STEP_TYPE_NAMES, stepTitle, waitWords } from '../../model/stepTitle';

export function draftTitle(draft: StepDraft): string {
  const { step } = checkStep(draft);
  return step ? stepTitle(step) : draft.label.trim() || STEP_TYPE_NAMES[draft.type];
}

const SKIP_WORDS = { skip: 'skip', skipWithSteps: 'skip with its steps' };

/** Empty for the usual rule: one try, and a failure ends the run. */
function ruleWords(step: MissionStep): string {
  const { type, retries, onFailure } = step;
  if (step.type === 'wait' && step.until === 'time') return '';
  const tries = retries > 0 ? `${retries + 1} tries` : '';
  if (onFailure === 'stop') return tries;
  const when = tries ? `${tries}, then` : type === 'waypoint' ? 'If missed,' : 'If it fails,';
  return `${when} ${SKIP_WORDS[onFailure]}`;
}

/** What the title does not say already. */
function subjectOf(step: MissionStep): string {
  const isLabelled = step.label !== '';
  switch (step.type) {
    case 'waypoint':
      return isLabelled ? formatPose(step.pose) : `Facing ${toDegrees(step.pose.theta)}°`;
    case 'wait':
      if (isLabelled) return waitWords(step);
      return {
        time: '',
        person: 'Wait for a person',
        topic: `Until ${step.field} is ${step.value}`,
      }[step.until];
    case 'capture':
      return step.target || (isLabelled ? STEP_TYPE_NAMES.capture : '');
    default:
      return isLabelled ? step.target : STEP_TYPE_NAMES[step.type];
  }
}

/** A row has no room for a waypoint's rule and its pose, which the map shows anyway. */
export function stepDetail(step: MissionStep): string {
  const rule = ruleWords(step);
  if (step.type === 'waypoint') return rule || subjectOf(step);
  return [rule, subjectOf(step)].filter(Boolean).join(' · ');
}
