import type { Editor } from '@/lib/mission/editing/editor';
import { attempt } from '@/store/toasts';

import { startTeaching } from '../../camera/teaching/startTeaching';

/** Teaching writes to the stored mission, so what has been typed so far is saved first. */
export function teach(editor: Editor, waypointId?: string): Promise<boolean> {
  return attempt('save', async () => {
    const hasSteps = editor.state.getState().draft.steps.length > 0;
    if (!(hasSteps ? await editor.save() : editor.checkName())) return;
    const { draft, stored } = editor.state.getState();
    const step = stored?.steps.find(({ id }) => id === waypointId);
    const mission = { id: editor.key.id, name: draft.name.trim() };
    startTeaching(mission, step?.type === 'waypoint' ? step : undefined);
  });
}
