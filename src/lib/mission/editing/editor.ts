/* One mission being edited. It outlives the views, which go while another screen covers them. */
import {
  EMPTY_MISSION,
  findFault,
  mergeStored,
  type MissionDraft,
  type MissionFault,
  nameFault,
} from './missionDraft';
import { type MissionKey, saveDraft } from './missionStore';
import { checkStep, type StepDraft } from './stepDraft';
import { insertAfter, insertAt, moveSpan, type Span, without } from './stepList';
import { createLive, type Live } from '../../base/live';
import type { Storage } from '../../db/storage';
import { LIMITS } from '../../model/limits';
import { type MissionContent, TOO_MANY_STEPS } from '../../model/mission';
import type { RunRequest } from '../plan';

export interface EditorState {
  draft: MissionDraft;
  /** The mission as it was last seen in storage. Null until it has been saved. */
  stored: MissionContent | null;
  /** The step whose form is open. */
  openId: string | null;
  /** The step last opened, added or moved, for the list to show. It is a new object each time. */
  spotlight: { stepId: string } | null;
  /** Counts the changes to the open step that did not come from its form. */
  revision: number;
  /** What last blocked a save or a test. It is a new object each time. */
  fault: MissionFault | null;
  /** From then on a missing name, or having no steps, shows as an error. */
  hasTriedSaving: boolean;
}

export interface Editor {
  key: MissionKey;
  state: Live<EditorState>;
  change(settings: Partial<Omit<MissionDraft, 'steps'>>): void;
  open(stepId: string | null): void;
  /** From the open step's form. */
  type(step: StepDraft): void;
  replace(step: StepDraft): void;
  /** After the step at that index, else after the open step, else last. Throws past the limit. */
  add(steps: readonly StepDraft[], afterIndex?: number): void;
  move(span: Span, to: number): void;
  /** Returns what puts them back. */
  remove(span: Span): () => void;
  /** Gives this step's timeout, retries and failure rule to every step of its kind. */
  shareRules(source: StepDraft): void;
  /** Takes in the mission as it is stored now. */
  absorb(stored: MissionContent): void;
  /** These give false or null where something is faulty, and show what. */
  checkName(): boolean;
  checkOpenStep(): boolean;
  testRequest(): RunRequest | null;
  save(): Promise<boolean>;
}

function requireRoomFor(stepCount: number): void {
  if (stepCount > LIMITS.missionSteps) throw new Error(TOO_MANY_STEPS);
}

export function createEditor(
  storage: Storage,
  key: MissionKey,
  initial: MissionContent | null,
): Editor {
  const state = createLive<EditorState>({
    draft: initial ?? EMPTY_MISSION,
    stored: initial,
    openId: null,
    spotlight: null,
    revision: 0,
    fault: null,
    hasTriedSaving: false,
  });
  const now = state.getState;
  const update = (changes: Partial<EditorState>): void => state.set({ ...now(), ...changes });
  const setSteps = (steps: readonly StepDraft[], changes?: Partial<EditorState>): void =>
    update({ draft: { ...now().draft, steps }, ...changes });
  const withStep = (step: StepDraft): StepDraft[] =>
    now().draft.steps.map((other) => (other.id === step.id ? step : other));

  const spotlightOn = (stepId: string | null | undefined): Partial<EditorState> =>
    stepId ? { spotlight: { stepId } } : {};

  function passes(fault: MissionFault | null): boolean {
    if (fault)
      update({ fault, openId: fault.stepId ?? now().openId, ...spotlightOn(fault.stepId) });
    return fault === null;
  }

  function absorb(stored: MissionContent): void {
    const before = now();
    const after = {
      ...before,
      stored,
      draft: mergeStored(before.draft, before.stored ?? EMPTY_MISSION, stored),
    };
    const isOpenStepSame = JSON.stringify(openStep(before)) === JSON.stringify(openStep(after));
    const hasGrown = after.draft.steps.length > before.draft.steps.length;
    state.set({
      ...after,
      openId: openStep(after)?.id ?? null,
      ...spotlightOn(hasGrown ? after.draft.steps.at(-1)?.id : null),
      revision: before.revision + (isOpenStepSame ? 0 : 1),
    });
  }

  function checkOpenStep(): boolean {
    const step = openStep(now());
    const fault = step && checkStep(step).fault;
    return passes(step && fault ? { ...fault, stepId: step.id } : null);
  }

  return {
    key,
    state,
    absorb,
    checkOpenStep,
    change: (settings) => update({ draft: { ...now().draft, ...settings } }),
    open: (openId) => update({ openId, ...spotlightOn(openId) }),
    type: (step) => setSteps(withStep(step)),
    replace: (step) => setSteps(withStep(step), { revision: now().revision + 1 }),
    move(span, to) {
      const { steps } = now().draft;
      setSteps(moveSpan(steps, span, to), spotlightOn(steps[span.start]?.id));
    },
    add(added, afterIndex) {
      const { draft, openId } = now();
      requireRoomFor(draft.steps.length + added.length);
      const index = afterIndex ?? draft.steps.findIndex(({ id }) => id === openId);
      const steps = insertAfter(draft.steps, index < 0 ? draft.steps.length - 1 : index, added);
      setSteps(steps, spotlightOn(added.at(-1)?.id));
    },
    remove(span) {
      const { draft, openId } = now();
      const removed = draft.steps.slice(span.start, span.end);
      const isOpenGone = removed.some(({ id }) => id === openId);
      setSteps(without(draft.steps, span), { openId: isOpenGone ? null : openId });
      return () => {
        const { steps } = now().draft;
        const isBack = steps.some(({ id }) => id === removed[0]?.id);
        if (!isBack) setSteps(insertAt(steps, span.start, removed), spotlightOn(removed[0]?.id));
      };
    },
    shareRules({ type, timeoutSec, retries, onFailure }) {
      const { steps } = now().draft;
      const rules = { timeoutSec, retries, onFailure };
      const changed = (step: StepDraft): StepDraft => ({ ...step, ...rules }) as StepDraft;
      setSteps(steps.map((step) => (step.type === type ? changed(step) : step)));
    },
    checkName() {
      update({ hasTriedSaving: true });
      return nameFault(now().draft.name) === undefined;
    },
    testRequest() {
      const { draft, stored, openId } = now();
      if (openId === null || !checkOpenStep()) return null;
      const steps = draft.steps.flatMap((step) => checkStep(step).step ?? []);
      const name = nameFault(draft.name) === undefined ? draft.name.trim() : 'New mission';
      return {
        missionId: stored ? key.id : null,
        mission: { name, loop: false, carryOnAfterLinkLoss: draft.carryOnAfterLinkLoss, steps },
        scope: { kind: 'oneStep', stepId: openId },
      };
    },
    async save() {
      const { draft, stored } = now();
      requireRoomFor(draft.steps.length);
      update({ hasTriedSaving: true });
      if (!passes(findFault(draft))) return false;
      absorb(await saveDraft(storage, key, draft, stored ?? EMPTY_MISSION));
      return true;
    },
  };
}

export function openStep({ draft, openId }: EditorState): StepDraft | null {
  return draft.steps.find(({ id }) => id === openId) ?? null;
}
