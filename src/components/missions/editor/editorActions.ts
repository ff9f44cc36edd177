import { errorWords, countOf } from '@/lib/base/text';
import type { Editor } from '@/lib/mission/editing/editor';
import { hasChanges } from '@/lib/mission/editing/missionDraft';
import { type StepDraft, waypointAt } from '@/lib/mission/editing/stepDraft';
import { readWaypointFile } from '@/lib/mission/editing/waypointFile/readWaypointFile';
import { checkRoute } from '@/lib/session/checkRoute';
import { onShownMap } from '@/lib/session/poses';
import type { Session } from '@/store/session';
import { attempt, showToast } from '@/store/toasts';

import { startTeaching } from '../../camera/teaching/startTeaching';
import { pickFile } from '../../shell/systemSheets';
import { CANCEL, choose, MAIN, tell } from '../../ui/overlays/confirm';
import { CanceledError, withProgress } from '../../ui/overlays/withProgress';

/** False where the mission is full, which it says. */
export function addSteps(
  editor: Editor,
  steps: readonly StepDraft[],
  afterIndex?: number,
): boolean {
  try {
    editor.add(steps, afterIndex);
    return true;
  } catch (error) {
    showToast({ text: errorWords(error), tone: 'danger' });
    return false;
  }
}

/** Saves any changes, and says so. True once the mission is stored as it is shown. */
export async function saveMission(editor: Editor): Promise<boolean> {
  const { draft, base } = editor.state.getState();
  let isSaved = draft.steps.length > 0 && !hasChanges(draft, base);
  if (isSaved) return true;
  await attempt('save', async () => (isSaved = await editor.save()));
  if (isSaved) showToast({ text: `Saved ${editor.state.getState().base.name}` });
  return isSaved;
}

/** Asked as the editor is left with changes. True where it may close. */
export async function askToSave(editor: Editor): Promise<boolean> {
  await editor.keeper.keepNow();
  const isLost = editor.keeper.isFailing.getState();
  const answer = await choose({
    title: 'Save your changes?',
    message: isLost
      ? 'The draft could not be stored on this device.'
      : 'A draft waits in Missions, and is not run until it is saved.',
    answers: [
      { label: 'Discard', variant: 'danger', testID: 'dialog-confirm', value: 'discard' },
      CANCEL,
      { label: 'Keep draft', testID: 'dialog-keep', disabled: isLost, value: 'keep' },
      { ...MAIN, label: 'Save', testID: 'dialog-save', value: 'save' },
    ],
  });
  if (answer === 'discard') await editor.discard();
  return answer === 'save' ? saveMission(editor) : answer !== undefined;
}

export async function checkEditedRoute(session: Session, editor: Editor): Promise<void> {
  try {
    const { isSound, words } = await withProgress('Checking the route', (onProgress) =>
      checkRoute(session, editor.state.getState().draft, onProgress),
    );
    showToast({ text: words, tone: isSound ? 'success' : 'warning' });
  } catch (error) {
    if (!(error instanceof CanceledError)) throw error;
  }
}

/** Teaching writes to the stored mission, so what has been typed so far is saved first. */
export async function teach(editor: Editor, waypointId?: string): Promise<void> {
  const hasSteps = editor.state.getState().draft.steps.length > 0;
  if (!(hasSteps ? await saveMission(editor) : editor.checkName())) return;
  const { draft, base } = editor.state.getState();
  const step = base.steps.find(({ id }) => id === waypointId);
  const mission = { id: editor.key.id, name: draft.name.trim() };
  startTeaching(mission, step?.type === 'waypoint' ? step : null, base.steps);
}

/** A refusal names a place in the file, so it stays on screen until it has been read. */
export async function importWaypoints(session: Session, editor: Editor): Promise<void> {
  const { profile, storage } = session;
  try {
    const file = await pickFile();
    if (!file) return;
    const waypoints = await readWaypointFile(storage.clock, file, profile.mapFrame);
    const steps = waypoints.map(({ label, ...place }) =>
      waypointAt(
        storage.newId(),
        onShownMap(session, { ...place, frame: profile.mapFrame }),
        label,
      ),
    );
    editor.add(steps);
    showToast({ text: `Added ${countOf(steps.length, 'waypoint')}` });
  } catch (error) {
    await tell('Nothing was imported', errorWords(error));
  }
}
