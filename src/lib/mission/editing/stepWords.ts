/* How a step reads in the editor's list. */
import { checkStep, type StepDraft } from './stepDraft';
import { formatDuration } from '../../base/text';
import type { MissionStep, StepOf } from '../../model/mission';
import { limitWords } from '../../model/reading';
import { STEP_TYPE_NAMES, stepTitle, waitWords } from '../../model/stepTitle';

export function draftTitle(draft: StepDraft): string {
  const { step } = checkStep(draft);
  return step ? stepTitle(step) : draft.label.trim() || STEP_TYPE_NAMES[draft.type];
}

function scaleWords(capture: StepOf<'capture'>): string {
  const { choices, expected, unit } = capture;
  if (choices.length > 0) return expected ? `Should be ${expected}` : choices.join(' or ');
  return limitWords(capture) || (unit && `In ${unit}`);
}

/** Empty for the usual rule, by which a failure ends the run. */
function ruleWords(step: MissionStep): string {
  if (step.onFailure === 'stop' || (step.type === 'wait' && step.until === 'time')) return '';
  return step.type === 'waypoint' ? 'Skipped if missed' : 'Skipped if it fails';
}

function waitDetail(step: StepOf<'wait'>): string {
  const { label, until, field, value, timeoutSec } = step;
  if (until === 'topic') return `Until ${field} is ${value}`;
  if (until === 'time') return label && waitWords(step);
  return `A person, within ${formatDuration(timeoutSec * 1000).replace(/ 0 \w+$/, '')}`;
}

/** What the title does not say already. */
function subjectOf(step: Exclude<MissionStep, { type: 'waypoint' }>): string {
  if (step.type === 'wait') return waitDetail(step);
  return step.type === 'capture' ? step.label && STEP_TYPE_NAMES.capture : step.target;
}

/** A row says what is read there, by the step itself or by those folded into it, and else its rule. */
export function stepDetail(step: MissionStep, folded: readonly StepDraft[]): string {
  const scales = [step, ...folded.map((draft) => checkStep(draft).step)]
    .map((one) => one?.type === 'capture' && scaleWords(one))
    .filter(Boolean);
  const others = [step.type !== 'waypoint' && subjectOf(step), ruleWords(step)].filter(Boolean);
  return (scales.length > 0 ? scales : others).join(' · ');
}
