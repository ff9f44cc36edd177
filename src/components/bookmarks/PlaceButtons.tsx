import Bot from 'lucide-react-native/icons/bot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { useLivePose } from '@/store/livePose';
import { useHasMap } from '@/store/map';
import { useSession } from '@/store/session';

import { takeRobotPose } from './takeRobotPose';
import { Button } from '../ui/Button';

interface Props {
  onPickOnMap(): void;
  onPose(pose: Pose2D): void;
  /** For each button. */
  style: StyleProp<ViewStyle>;
}

/** The two ways to give a bookmark or a waypoint its pose. */
export function PlaceButtons({ onPickOnMap, onPose, style }: Props): ReactNode {
  const session = useSession();
  const hasMap = useHasMap();
  useLivePose();
  const placeAtRobot = (): void => {
    const pose = takeRobotPose(session);
    if (pose) onPose(pose);
  };
  return (
    <>
      <Button
        label="On map"
        icon={MapPin}
        testID="pick-on-map"
        disabled={!hasMap}
        style={style}
        onPress={onPickOnMap}
      />
      <Button
        label="At robot"
        icon={Bot}
        testID="pick-robot-pose"
        style={style}
        onPress={placeAtRobot}
      />
    </>
  );
}
