import type { ComponentProps, ReactNode } from 'react';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { useBookmarksOnMap } from '@/store/bookmarks';
import { useShownLayers } from '@/store/layers';

import { bookmarkPins } from '../bookmarks/bookmarkIcons';
import { TaughtPins } from '../camera/teaching/TaughtPins';
import { RobotMap } from '../map/RobotMap';
import { ChosenLayers } from '../map/layers/Nav2Layers';
import { PinLayer } from '../map/layers/PinLayer';
import { PoseLayer } from '../map/layers/PoseLayers';
import { GoalLayer, LaserLayer, PlanLayer, RobotLayer } from '../map/layers/RobotLayers';

interface Props extends Pick<ComponentProps<typeof RobotMap>, 'onPose' | 'onPress'> {
  /** A pose that has been placed, and not yet sent. */
  draft: Pose2D | null;
}

/** The canvas of Control and of Mapping. */
export function DriveMap({ draft, ...touches }: Props): ReactNode {
  const bookmarks = useBookmarksOnMap();
  const hasScaleBar = useShownLayers((shown) => shown.scaleBar);
  return (
    <RobotMap isFullScreen hasScaleBar={hasScaleBar} {...touches}>
      <ChosenLayers />
      <PlanLayer />
      <LaserLayer />
      <PinLayer pins={bookmarkPins(bookmarks)} />
      <TaughtPins />
      <GoalLayer />
      <RobotLayer />
      <PoseLayer pose={draft} kind="draft" />
    </RobotMap>
  );
}
