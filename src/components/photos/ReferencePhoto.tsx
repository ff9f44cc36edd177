import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { WaypointDraft } from '@/lib/mission/editing/stepDraft';
import { draftTitle } from '@/lib/mission/editing/stepWords';
import { useWaypointReference } from '@/store/photos';

import { PhotoThumbnail } from './PhotoThumbnail';

interface Props {
  waypoint: WaypointDraft;
  /** To line that camera up by: its own reference, and all of it. */
  camera?: string;
  style?: StyleProp<ViewStyle>;
}

/** What the robot saw when the waypoint was last taught. Nothing, where it has no such photo. */
export function ReferencePhoto({ waypoint, camera, style }: Props): ReactNode {
  const { id, pose } = waypoint;
  const { data: photo } = useWaypointReference(id, camera);
  const shownAs = pose && { label: draftTitle(waypoint), taughtPose: pose };
  return (
    photo && (
      <PhotoThumbnail
        photo={camera ? { ...photo, subjectBox: null } : photo}
        shownAs={shownAs}
        style={style}
        testID="reference-photo"
      />
    )
  );
}
