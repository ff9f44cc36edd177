import { type ReactNode, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { waypointNumbers } from '@/lib/mission/editing/stepList';
import { useSession } from '@/store/session';

import { useEditor, useEditorState } from './editorContext';
import { type Picking, PlacesMap } from '../../bookmarks/PlacesMap';
import type { Pin } from '../../map/layers/PinLayer';
import { LineLayer } from '../../map/layers/Sheet';

/** Fewer say too little about where the rest will go, so the view opens on the whole map. */
const LEAST_WAYPOINTS_TO_FIT = 3;

/** The waypoints, numbered and joined in order. A tap on one opens it. */
export function RouteMap({ picking }: { picking: Picking | null }): ReactNode {
  const editor = useEditor();
  const { mapFrame } = useSession().profile;
  const loop = useEditorState(({ draft }) => draft.loop);
  const waypoints = useEditorState(
    useShallow(({ draft }) => draft.steps.filter((step) => step.type === 'waypoint')),
  );
  const openNumber = useEditorState(
    ({ draft: { steps }, openId }) =>
      waypointNumbers(steps)[steps.findIndex(({ id }) => id === openId)],
  );
  const pins = waypoints.flatMap(({ id, pose, label }, index): Pin[] =>
    pose?.frame === mapFrame
      ? [{ id, at: pose, number: index + 1, label, isHighlighted: index + 1 === openNumber }]
      : [],
  );
  const points = pins.map(({ at }) => at);
  // Fitted once: a view that moved with each new waypoint would shift under the finger.
  const [fitPoints] = useState(points.length >= LEAST_WAYPOINTS_TO_FIT ? points : undefined);
  return (
    <PlacesMap pins={pins} picking={picking} fitPoints={fitPoints} onPin={editor.open}>
      <LineLayer
        lines={[loop ? [...points, ...points.slice(0, 1)] : points]}
        isDashed
        testID="map-route"
      />
    </PlacesMap>
  );
}
