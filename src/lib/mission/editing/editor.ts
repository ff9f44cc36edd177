/*
 * One mission being edited. It outlives the views, which go while another screen covers them.
 * Meanwhile its draft may be discarded or moved, so what is stored counts when it comes back.
 */
import { createDraftKeeper, type DraftKeeper } from './draftKeeper';
import {
  type Edits,
  EMPTY_MISSION,
  isEqual,
  mergeStored,
  type MissionDraft,
  nameFault,
} from './missionDraft';
import { saveEdits } from './missionStore';
import { checkStep, type StepDraft, withFittingTimeout } from './stepDraft';
import { insertAfter, moveSpan, type Span, waypointNumbers, withNames, without } from './stepList';
import { faultsOn, type TypeLookup } from './targets';
import { createLive, type Live } from '../../base/live';
import { listBookmarks } from '../../db/bookmarks';
import { findMission, type MissionKey } from '../../db/missions';
import type { Storage } from '../../db/storage';
import { followBookmarks } from '../../model/bookmark';
import { LIMITS } from '../../model/limits';
import { TOO_MANY_STEPS } from '../../model/mission';
import type { RunRequest } from '../plan';

const MOST_UNDOS = 100;

/** A step, in a new object each time, so that a view acts on it again. */
type StepEvent = { stepId: string } | null;

interface PastEdits extends Edits {
  /** What was being typed in. More typing there belongs to the same edit. */
  field?: string;
  stepId?: string;
}

export interface EditorState extends Edits {
  /** The draft before each edit, the latest last. */
  past: readonly PastEdits[];
  /** The step whose form is open. */
  openId: string | null;
  /** The step last opened, added or moved, for the list to show. */
  spotlight: StepEvent;
  /** Counts the changes to the open step that did not come from its form. */
  revision: number;
  /** The step that last blocked a save or a test. */
  fault: StepEvent;
  /** From then on a missing name, or having no steps, shows as an error. */
  hasTriedSaving: boolean;
}

export interface Editor {
  key: MissionKey;
  state: Live<EditorState>;
  keeper: DraftKeeper;
  change(settings: Partial<Omit<MissionDraft, 'steps'>>): void;
  open(stepId: string | null): void;
  /** From the open step's form. */
  type(step: StepDraft): void;
  replace(step: StepDraft): void;
  /**
   * Fills in more of a step once a value has been picked for `field`. One Undo takes back both. Where
   * the step is edited before `fillIn` resolves, its answer is dropped.
   */
  complete<Step extends StepDraft>(
    step: Step,
    field: string,
    fillIn: (step: Step) => Promise<Step>,
  ): Promise<void>;
  /** After the step at that index, else after the open step, else last. Throws past the limit. */
  add(steps: readonly StepDraft[], afterIndex?: number): void;
  move(span: Span, to: number): void;
  remove(span: Span): void;
  /** Gives this step's timeout, retries and failure rule to every step of its kind. */
  shareRules(source: StepDraft): void;
  undo(): void;
  /** Takes in the mission and its draft as they are stored now. */
  catchUp(): Promise<void>;
  /** These give false or null where something is faulty, and show what. */
  checkName(): boolean;
  checkOpenStep(): Promise<boolean>;
  testRequest(): Promise<RunRequest | null>;
  save(): Promise<boolean>;
  discard(): Promise<void>;
}

export function openStep({
  draft,
  openId,
}: Pick<EditorState, 'draft' | 'openId'>): StepDraft | null {
  return draft.steps.find(({ id }) => id === openId) ?? null;
}

/** The number of the waypoint that the open step is or belongs to. */
export function openWaypointNumber({ draft: { steps }, openId }: EditorState): number | undefined {
  return waypointNumbers(steps)[steps.findIndex(({ id }) => id === openId)];
}

/** It begins with the draft that was kept, if any. `robot` is asked for anew, since it reconnects. */
export async function openEditor(
  storage: Storage,
  key: MissionKey,
  robot: () => TypeLookup,
): Promise<Editor> {
  const state = createLive<EditorState>({
    draft: EMPTY_MISSION,
    base: EMPTY_MISSION,
    past: [],
    openId: null,
    spotlight: null,
    revision: 0,
    fault: null,
    hasTriedSaving: false,
  });
  const now = state.getState;
  const steps = (): readonly StepDraft[] => now().draft.steps;
  const keeper = createDraftKeeper(storage, key, now);

  const update = (changes: Partial<EditorState>): void => state.set({ ...now(), ...changes });
  const spotlightOn = (stepId?: string | null): Partial<EditorState> =>
    stepId ? { spotlight: { stepId } } : {};
  const withStep = (step: StepDraft): MissionDraft => ({
    ...now().draft,
    steps: steps().map((other) => (other.id === step.id ? step : other)),
  });

  /** For a draft that the open form knows nothing of: the form starts afresh, or closes. */
  function show(draft: MissionDraft, changes: Partial<EditorState>): void {
    const open = openStep({ draft, openId: now().openId });
    const revision = now().revision + (isEqual(open, openStep(now())) ? 0 : 1);
    update({ draft, openId: open?.id ?? null, revision, ...changes });
  }

  function pastWith(edit: Pick<PastEdits, 'field' | 'stepId'>): readonly PastEdits[] {
    const { draft, base, past } = now();
    const last = past.at(-1);
    const goesOn = edit.field && edit.field === last?.field && edit.stepId === last.stepId;
    return goesOn ? past : [...past.slice(1 - MOST_UNDOS), { draft, base, ...edit }];
  }

  function editSteps(edited: readonly StepDraft[], stepId?: string): void {
    show({ ...now().draft, steps: edited }, { past: pastWith({ stepId }), ...spotlightOn(stepId) });
  }

  async function allPass(checked: readonly StepDraft[]): Promise<boolean> {
    for (const step of checked) {
      if (!(await faultsOn(robot(), step))) continue;
      update({ fault: { stepId: step.id }, openId: step.id, ...spotlightOn(step.id) });
      return false;
    }
    return true;
  }

  const checkOpenStep = (): Promise<boolean> =>
    allPass(steps().filter(({ id }) => id === now().openId));

  function checkName(): boolean {
    update({ hasTriedSaving: true });
    return nameFault(now().draft.name) === undefined;
  }

  async function catchUp(): Promise<void> {
    const news = await keeper.readNews();
    const stored = await findMission(storage.db, key.id);
    if (stored && stored.profileId !== key.profileId)
      throw new Error('It belongs to another robot.');
    const base = stored ?? EMPTY_MISSION;
    if (news === 'unchanged' && isEqual(base, now().base)) return;
    const edits = news === 'unchanged' ? now() : news;
    const draft = edits ? mergeStored(edits, stored ?? edits.base) : base;
    const hasGrown = steps().length > 0 && draft.steps.length > steps().length;
    const past = news === 'unchanged' ? now().past : [];
    show(draft, { base, past, ...spotlightOn(hasGrown ? draft.steps.at(-1)?.id : null) });
  }

  await catchUp();
  state.subscribe((after, before) => after.draft !== before.draft && keeper.keepSoon());

  return {
    catchUp,
    key,
    state,
    keeper,
    checkName,
    checkOpenStep,
    open: (openId) => update({ openId, ...spotlightOn(openId) }),
    change(settings) {
      const field = 'name' in settings ? 'name' : undefined;
      update({ draft: { ...now().draft, ...settings }, past: pastWith({ field }) });
    },
    type(step) {
      const old = steps().find(({ id }) => id === step.id);
      const before: Record<string, unknown> = { ...old };
      const [field] =
        Object.entries(step).find(([name, value]) => !isEqual(value, before[name])) ?? [];
      if (!old || !field) return;
      const past = pastWith({ field, stepId: step.id });
      const fitted = withFittingTimeout(old, step);
      if (fitted === step) update({ draft: withStep(step), past });
      else show(withStep(fitted), { past });
    },
    replace: (step) => editSteps(withStep(step).steps, step.id),
    async complete(step, field, fillIn) {
      const filled = await fillIn(step);
      if (steps().includes(step) && !isEqual(filled, step))
        show(withStep(filled), { past: pastWith({ field, stepId: step.id }) });
    },
    move: (span, to) => editSteps(moveSpan(steps(), span, to), steps()[span.start]?.id),
    remove: (span) => editSteps(without(steps(), span), steps()[span.start]?.id),
    add(added, afterIndex) {
      if (steps().length + added.length > LIMITS.missionSteps) throw new Error(TOO_MANY_STEPS);
      const index = afterIndex ?? steps().findIndex(({ id }) => id === now().openId);
      editSteps(
        insertAfter(steps(), index < 0 ? steps().length - 1 : index, added),
        added.at(-1)?.id,
      );
    },
    shareRules({ type, timeoutSec, retries, onFailure }) {
      const rules = { timeoutSec, retries, onFailure };
      editSteps(
        steps().map((step) => (step.type === type ? ({ ...step, ...rules } as StepDraft) : step)),
      );
    },
    undo() {
      const { past, base } = now();
      const last = past.at(-1);
      if (last)
        show(mergeStored(last, base), { past: past.slice(0, -1), ...spotlightOn(last.stepId) });
    },
    async testRequest() {
      const { draft, base, openId } = now();
      const { carryOnAfterLinkLoss, usesHome } = draft;
      if (openId === null || !(await checkOpenStep())) return null;
      const name = nameFault(draft.name) === undefined ? draft.name.trim() : 'New mission';
      const finished = followBookmarks(
        withNames(draft.steps).flatMap((step) => checkStep(step).step ?? []),
        await listBookmarks(storage.db, key.profileId),
      );
      return {
        missionId: base === EMPTY_MISSION ? null : key.id,
        mission: { name, loop: false, carryOnAfterLinkLoss, usesHome, steps: finished },
        scope: { kind: 'oneStep', stepId: openId },
      };
    },
    async save() {
      const isNamed = checkName();
      if (!(await allPass(steps())) || !isNamed || steps().length === 0) return false;
      const sent = now();
      const saved = await saveEdits(storage, key, sent);
      // What was saved can still be undone, as an edit of the saved mission.
      const past = now()
        .past.filter((edit) => edit.base === sent.base)
        .map((edit) => ({ ...edit, base: saved, field: undefined }));
      show(now().draft === sent.draft ? saved : now().draft, { base: saved, past });
      await keeper.keepNow();
      return true;
    },
    discard() {
      show(now().base, { past: [] });
      return keeper.keepNow();
    },
  };
}
