import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CapturedImage } from '@/lib/model/photo';
import { useOwnGrid } from '@/store/places';
import { radius, useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { MapCanvas } from '../../map/MapCanvas';
import { type Pin, PinLayer } from '../../map/layers/PinLayer';

/** Enough of the surroundings to know the place by. */
const SURROUNDINGS_M = 3;

/** Where the robot stood and faced. Its waypoint is shown too, where that is somewhere else. */
export function PhotoPlace({ photo }: { photo: CapturedImage }): ReactNode {
  const grid = useOwnGrid(photo.waypoint?.taughtPose.mapId);
  const height = useBreakpoints().isShort ? gallerySize.placeMap : gallerySize.tabletPlaceMap;
  const { pose, waypoint, flags } = photo;
  if (!grid || !pose) return null;
  const pins: Pin[] = [{ id: 'photo', at: pose, icon: Camera }];
  if (waypoint && flags.includes('offPose')) {
    pins.push({
      id: 'waypoint',
      at: waypoint.taughtPose,
      number: waypoint.number,
      tone: 'warning',
    });
  }
  const corners = [-SURROUNDINGS_M, SURROUNDINGS_M].map((by) => ({
    x: pose.x + by,
    y: pose.y + by,
  }));
  return (
    <View testID="photo-place" style={[styles.place, { height }]}>
      <MapCanvas grid={grid} fitPoints={[...corners, ...pins.map(({ at }) => at)]} hidesButtons>
        <PinLayer pins={pins} />
      </MapCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    overflow: 'hidden',
    borderRadius: radius.chip,
    // A drag here scrolls the details.
    pointerEvents: 'none',
  },
});
