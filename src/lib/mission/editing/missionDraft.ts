import { checkStep, type StepDraft } from './stepDraft';
import { type MissionContent, missionContentSchema, type MissionStep } from '../../model/mission';

export interface MissionDraft extends Omit<MissionContent, 'steps'> {
  steps: readonly StepDraft[];
}

/** A draft, and the stored mission that it was made from. */
export interface Edits {
  draft: MissionDraft;
  /** `EMPTY_MISSION` for one that has never been saved. */
  base: MissionContent;
}

export const EMPTY_MISSION: MissionContent = {
  name: '',
  loop: false,
  carryOnAfterLinkLoss: false,
  usesHome: true,
  steps: [],
};

export function nameFault(name: string): string | undefined {
  return missionContentSchema.shape.name.safeParse(name).error?.issues[0]?.message;
}

export const isEqual = (one: unknown, other: unknown): boolean =>
  one === other || JSON.stringify(one) === JSON.stringify(other);

/** Asked of every step at every key, so a match is remembered. */
const twins = new WeakMap<StepDraft, MissionStep>();

function meansTheSame(step: StepDraft, stored: MissionStep | undefined): boolean {
  if (!stored) return false;
  const isSame =
    step === stored || twins.get(step) === stored || isEqual(checkStep(step), checkStep(stored));
  if (isSame) twins.set(step, stored);
  return isSame;
}

export function hasChanges(draft: MissionDraft, base: MissionContent): boolean {
  return (
    draft.name.trim() !== base.name ||
    draft.loop !== base.loop ||
    draft.carryOnAfterLinkLoss !== base.carryOnAfterLinkLoss ||
    draft.usesHome !== base.usesHome ||
    draft.steps.length !== base.steps.length ||
    draft.steps.some((step, index) => !meansTheSame(step, base.steps[index]))
  );
}

function withChanges<Record extends object>(own: Record, before: Record, now: Record): Record {
  if (own === before) return now;
  const changed = Object.entries(now).filter(
    ([field, value]) => !isEqual(value, before[field as keyof Record]),
  );
  return changed.length > 0 ? { ...own, ...Object.fromEntries(changed) } : own;
}

/** A waypoint stays while any of its steps does, which would else be done at the one before it. */
function withoutGone(
  steps: readonly StepDraft[],
  isGone: (step: StepDraft) => boolean,
): StepDraft[] {
  const kept: StepDraft[] = [];
  for (const step of [...steps].reverse()) {
    const hasSteps = step.type === 'waypoint' && (kept.at(-1) ?? step).type !== 'waypoint';
    if (hasSteps || !isGone(step)) kept.push(step);
  }
  return kept.reverse();
}

/**
 * Teaching, a moved bookmark or another phone can change the stored mission while it is being edited.
 * This carries what changed from `base` to `stored` into the draft, and keeps the user's own edits.
 */
export function mergeStored({ draft, base }: Edits, stored: MissionContent): MissionDraft {
  if (base === stored) return draft;
  if (!hasChanges(draft, base)) return stored;
  const before = new Map(base.steps.map((step) => [step.id, step]));
  const now = new Map(stored.steps.map((step) => [step.id, step]));
  const ownIds = new Set(draft.steps.map(({ id }) => id));
  const isGone = (step: StepDraft): boolean =>
    !now.has(step.id) && meansTheSame(step, before.get(step.id));
  const kept = withoutGone(draft.steps, isGone).map((step) => {
    const [old, fresh] = [before.get(step.id), now.get(step.id)];
    return old && fresh ? withChanges<StepDraft>(step, old, fresh) : (fresh ?? step);
  });
  const added = stored.steps.filter(({ id }) => !before.has(id) && !ownIds.has(id));
  const settings = withChanges<MissionDraft>(
    draft,
    { ...base, steps: [] },
    { ...stored, steps: [] },
  );
  const { name, loop, carryOnAfterLinkLoss, usesHome } = settings;
  return { name, loop, carryOnAfterLinkLoss, usesHome, steps: [...kept, ...added] };
}
