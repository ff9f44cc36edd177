import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { findReferencePhoto } from '@/lib/db/photos';
import type { WaypointDraft } from '@/lib/mission/editing/stepDraft';
import { draftTitle } from '@/lib/mission/editing/stepWords';
import { useSession } from '@/store/session';
import { useStored } from '@/store/stored';

import { PhotoThumbnail } from './PhotoThumbnail';

interface Props {
  waypoint: WaypointDraft;
  style?: StyleProp<ViewStyle>;
}

/** What the robot saw when the waypoint was last taught. Nothing, where it has no such photo. */
export function ReferencePhoto({ waypoint, style }: Props): ReactNode {
  const { id, pose } = waypoint;
  const { profile } = useSession();
  const { data: photo } = useStored(['photos'], ['reference', profile.id, id], (db) =>
    findReferencePhoto(db, profile.id, id),
  );
  const shownAs = pose && { label: draftTitle(waypoint), taughtPose: pose };
  return (
    photo && (
      <PhotoThumbnail photo={photo} shownAs={shownAs} style={style} testID="reference-photo" />
    )
  );
}
