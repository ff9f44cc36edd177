import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { findReferencePhoto } from '@/lib/db/photos';
import { useSession } from '@/store/session';
import { useStored } from '@/store/stored';

import { PhotoThumbnail } from './PhotoThumbnail';

interface Props {
  waypointId: string;
  style?: StyleProp<ViewStyle>;
}

/** What the robot saw when the waypoint was last taught. Nothing, where it has no such photo. */
export function ReferencePhoto({ waypointId, style }: Props): ReactNode {
  const { profile } = useSession();
  const { data: photo } = useStored(['photos'], ['reference', profile.id, waypointId], (db) =>
    findReferencePhoto(db, profile.id, waypointId),
  );
  return photo && <PhotoThumbnail photo={photo} style={style} testID="reference-photo" />;
}
