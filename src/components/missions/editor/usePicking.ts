import { useState } from 'react';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { openStep } from '@/lib/mission/editing/editor';
import { placeWaypoint } from '@/lib/mission/editing/stepDraft';
import { nextWaypoint, waypointNumbers } from '@/lib/mission/editing/stepList';
import { useBookmarks } from '@/store/bookmarks';
import { storage } from '@/store/stored';

import { addSteps } from './editorActions';
import { useEditor, useEditorState } from './editorContext';
import type { Picking } from '../../bookmarks/PlacesMap';

/**
 * With a waypoint open, one press on the map places it. With no step open, each press adds a
 * waypoint at the end. Opening another step ends either.
 */
export function usePicking(): { picking: Picking | null; startPicking(): void } {
  const editor = useEditor();
  const bookmarks = useBookmarks().data ?? [];
  const openId = useEditorState((state) => state.openId);
  const fault = useEditorState((state) => state.fault);
  const count = useEditorState(({ draft }) => waypointNumbers(draft.steps).at(-1) ?? 0);
  const [start, setStart] = useState<{ openId: string | null; fault: unknown } | null>(null);
  if (start && (start.openId !== openId || start.fault !== fault)) setStart(null);

  const onEnd = (): void => setStart(null);
  const placeOpen = (pose: Pose2D): void => {
    const step = openStep(editor.state.getState());
    if (step?.type === 'waypoint') editor.replace(placeWaypoint(step, pose, bookmarks));
    onEnd();
  };
  const addAt = (pose: Pose2D): void =>
    void addSteps(editor, nextWaypoint(editor.state.getState().draft.steps, pose, storage().newId));
  const picking: Picking =
    openId === null
      ? { subject: `waypoint ${count + 1}`, endLabel: 'Done', onPose: addAt, onEnd }
      : { subject: 'this waypoint', endLabel: 'Cancel', onPose: placeOpen, onEnd };
  return { picking: start && picking, startPicking: () => setStart({ openId, fault }) };
}
