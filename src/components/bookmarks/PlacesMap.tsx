import type { ReactNode } from 'react';
import { View } from 'react-native';

import { nearestTo, type Point, type Pose2D } from '@/lib/base/geometry/pose';
import type { MapView } from '@/lib/map/view/mapView';
import { onShownMap } from '@/lib/session/poses';
import { useSession } from '@/store/session';
import { size, space, themedStyles } from '@/theme';

import { RobotMap } from '../map/RobotMap';
import { type Pin, PinLayer } from '../map/layers/PinLayer';
import { RobotLayer } from '../map/layers/RobotLayers';
import { Button } from '../ui/Button';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';

export interface Picking {
  /** What the next press places: "waypoint 3". */
  subject: string;
  endLabel: 'Cancel' | 'Done';
  onPose(pose: Pose2D): void;
  onEnd(): void;
}

interface Props {
  pins: readonly Pin[];
  picking: Picking | null;
  onPin?(id: string): void;
  fitPoints?: readonly Point[];
  view?: MapView;
  /** Layers under the pins. */
  children?: ReactNode;
}

/** The robot's map with pins that can be tapped, and on which a pose can be picked. */
export function PlacesMap({ pins, picking, onPin, fitPoints, view, children }: Props): ReactNode {
  const styles = useStyles();
  const session = useSession();
  const choosePin = (tapped: Point, reachM: number): void => {
    const pin = nearestTo(tapped, pins, ({ at }) => at, reachM);
    if (pin) onPin?.(pin.id);
  };
  return (
    <View style={styles.fill}>
      <RobotMap
        view={view}
        fitPoints={fitPoints}
        onPose={picking ? (pose) => picking.onPose(onShownMap(session, pose)) : undefined}
        onPress={choosePin}
      >
        {children}
        <RobotLayer />
        <PinLayer pins={pins} />
      </RobotMap>
      {picking && (
        <Row style={styles.bar}>
          <Text variant="secondary" role="status" style={styles.fill}>
            Press to place {picking.subject}, and drag to aim. Two fingers move the map.
          </Text>
          <Button
            label={picking.endLabel}
            variant="floating"
            testID="pick-end"
            onPress={picking.onEnd}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  bar: {
    minHeight: size.row,
    paddingLeft: space.md,
    paddingRight: space.xs,
    backgroundColor: colors.selectedFill,
  },
}));
