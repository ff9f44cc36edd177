import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { WaypointDraft } from '@/lib/mission/editing/stepDraft';
import { draftTitle } from '@/lib/mission/editing/stepWords';
import { useWaypointReference } from '@/store/photos';

import { PhotoThumbnail } from './PhotoThumbnail';

interface Props {
  waypoint: WaypointDraft;
  style?: StyleProp<ViewStyle>;
}

/** What the robot saw when the waypoint was last taught. Nothing, where it has no such photo. */
export function ReferencePhoto({ waypoint, style }: Props): ReactNode {
  const { id, pose } = waypoint;
  const { data: photo } = useWaypointReference(id);
  const shownAs = pose && { label: draftTitle(waypoint), taughtPose: pose };
  return (
    photo && (
      <PhotoThumbnail photo={photo} shownAs={shownAs} style={style} testID="reference-photo" />
    )
  );
}
