import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { confirmedOn, type Place } from '@/lib/model/place';
import { useShownMap } from '@/store/map';
import { showOverlay } from '@/store/overlays';
import { useMapIdentity } from '@/store/places';
import { useSession } from '@/store/session';
import { radius, size } from '@/theme';

import { MapCanvas } from '../map/MapCanvas';
import { PinLayer } from '../map/layers/PinLayer';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Dialog } from '../ui/overlays/Dialog';

const SURROUNDINGS_M = 1.5;

function FitDialog({ place, close }: { place: Place; close(fits?: true): void }): ReactNode {
  const { label, pose } = place;
  const corners = [-SURROUNDINGS_M, SURROUNDINGS_M].map((by) => ({
    x: pose.x + by,
    y: pose.y + by,
  }));
  return (
    <Dialog
      title="Is this the right spot on this map?"
      isWide
      actions={
        <>
          <Button label="No" testID="dialog-cancel" onPress={() => close()} />
          <Button
            label="It fits"
            variant="primary"
            testID="dialog-confirm"
            onPress={() => close(true)}
          />
        </>
      }
    >
      <View style={styles.map}>
        <MapCanvas grid={useShownMap().grid} fitPoints={corners} hidesButtons>
          <PinLayer
            pins={[
              { id: 'place', at: pose, icon: MapPin, label, tone: 'primary', isHighlighted: true },
            ]}
          />
        </MapCanvas>
      </View>
    </Dialog>
  );
}

interface Props {
  place: Place;
  onConfirmed(pose: Pose2D): void;
}

/** For a place from another map or frame, which can be looked at on this map and confirmed there. */
export function OffMapNotice({ place, onConfirmed }: Props): ReactNode {
  const { mapFrame } = useSession().profile;
  const map = useMapIdentity();
  if (place.pose.frame !== mapFrame) {
    return (
      <Notice tone="warning" text={`In frame ${place.pose.frame}`}>
        <Button
          label={`Bring to ${mapFrame}`}
          variant="bare"
          testID="bring-to-frame"
          onPress={() => onConfirmed({ ...place.pose, frame: mapFrame })}
        />
      </Notice>
    );
  }
  if (!map.isOther(place.pose.mapId)) return null;
  const check = async (): Promise<void> => {
    const fits = await showOverlay<true>((close) => <FitDialog place={place} close={close} />);
    if (fits) onConfirmed(confirmedOn(map.id, place.pose));
  };
  return (
    <Notice tone="warning" testID="place-off-map" text="From another map">
      <Button label="Does it fit?" variant="bare" testID="place-confirm" onPress={check} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  map: { height: 3.5 * size.target, overflow: 'hidden', borderRadius: radius.chip },
});
