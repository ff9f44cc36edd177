import { type ReactNode, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { openWaypointNumber } from '@/lib/mission/editing/editor';
import { foundRoutes, isUnreachable, legsOf } from '@/lib/mission/preflight/routeCheck';
import { poseOf } from '@/lib/robot/localization/localization';
import { useTravel } from '@/store/run';
import { useSession } from '@/store/session';

import { useEditor, useEditorState } from './editorContext';
import { type Picking, PlacesMap } from '../../bookmarks/PlacesMap';
import type { Pin } from '../../map/layers/PinLayer';
import { LineLayer } from '../../map/layers/Sheet';
import { useWaypointPins } from '../useWaypointPins';

/** Fewer say too little about where the rest will go, so the view opens on the whole map. */
const LEAST_WAYPOINTS_TO_FIT = 3;

/** The waypoints, numbered and joined: by the planner's routes once checked, else by dashes. A tap on one opens it. */
export function RouteMap({ picking }: { picking: Picking | null }): ReactNode {
  const editor = useEditor();
  const { robot } = useSession();
  const loop = useEditorState(({ draft }) => draft.loop);
  const waypoints = useEditorState(
    useShallow(({ draft }) => draft.steps.filter((step) => step.type === 'waypoint')),
  );
  const openNumber = useEditorState(openWaypointNumber);
  const placed = useWaypointPins(waypoints);
  const start = poseOf(robot.localization.estimate.getState());
  const poses = placed.map(({ at }) => at);
  const legs = legsOf(useTravel(), { poses, loop }, start);
  const pins = placed.map((pin, index): Pin =>
    isUnreachable(legs, index)
      ? { ...pin, tone: 'danger', label: 'No route', isHighlighted: true }
      : { ...pin, isHighlighted: pin.number === openNumber },
  );
  const unchecked = legs
    .slice(1)
    .flatMap(({ from, to, answer }) => (from && !answer ? [[from, to]] : []));
  // Fitted once: a view that moved with each new waypoint would shift under the finger.
  const [fitPoints] = useState(poses.length >= LEAST_WAYPOINTS_TO_FIT ? poses : undefined);
  return (
    <PlacesMap pins={pins} picking={picking} fitPoints={fitPoints} onPin={editor.open}>
      <LineLayer lines={unchecked} isDashed testID="map-route" />
      <LineLayer lines={foundRoutes(legs)} testID="map-checked-route" />
    </PlacesMap>
  );
}
