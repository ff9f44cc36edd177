/* The layers of the robot in use. Each follows its own value, and re-renders alone. */
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { isUnderWay } from '@/lib/robot/isUnderWay';
import { useRobotValue, useSession } from '@/store/session';
import { useColors } from '@/theme';
import { MAP_INK, MAP_TONES, mapOpacity, mapSize } from '@/theme/map';

import { Placed, PoseLayer } from './PoseLayers';
import { Dots, LineLayer, Sheet } from './Sheet';
import { useOverlayViewport } from '../canvas/Stage';

const { robotDisc, robotHalo } = mapSize;
const ARROW = 'M9.5 0L-6 -7L-3 0L-6 7Z';

/** Arrow, footprint and uncertainty. Where the robot was last known, it is grey and faint. */
export function RobotLayer(): ReactNode {
  const { footprintRadius } = useSession().profile;
  const estimate = useRobotValue((robot) => robot.localization.estimate);
  const uncertainty = useRobotValue((robot) => robot.localization.uncertainty);
  const { pointsPerM } = useOverlayViewport();
  const { mapRobot } = useColors();
  const isLocalized = estimate.kind === 'localized';
  const pose = isLocalized ? estimate.pose : estimate.lastPose;
  if (!pose) return null;
  const radius = footprintRadius * pointsPerM;
  const area = {
    fill: mapRobot,
    fillOpacity: mapOpacity.area,
    stroke: mapRobot,
    strokeWidth: mapSize.outline,
  };
  return (
    <Sheet testID={isLocalized ? 'map-robot' : 'map-robot-last-known'}>
      {isLocalized && uncertainty && (
        <Placed at={pose} turnRad={uncertainty.angleRad}>
          <Ellipse
            {...area}
            rx={uncertainty.majorM * pointsPerM}
            ry={uncertainty.minorM * pointsPerM}
            fillOpacity={mapOpacity.area / 2}
            strokeDasharray={[mapSize.line, mapSize.line]}
          />
        </Placed>
      )}
      <Placed at={pose} turnRad={pose.theta}>
        <G opacity={isLocalized ? 1 : mapOpacity.stale}>
          <Circle {...area} r={robotHalo} stroke="none" />
          <Circle {...area} r={radius} />
          <Circle
            testID="map-robot-arrow"
            r={robotDisc}
            fill={isLocalized ? MAP_TONES.primary : MAP_TONES.second}
            stroke={MAP_INK.light}
            strokeWidth={mapSize.line}
          />
          <Path d={ARROW} fill={MAP_INK.light} />
        </G>
      </Placed>
    </Sheet>
  );
}

export function LaserLayer(): ReactNode {
  const points = useRobotValue((robot) => robot.sensors.laser);
  const { mapLaser } = useColors();
  if (points.length === 0) return null;
  return (
    <Sheet testID="map-laser">
      <Dots points={points} color={mapLaser} size={mapSize.laserDot} />
    </Sheet>
  );
}

export function PlanLayer(): ReactNode {
  const plan = useRobotValue((robot) => robot.sensors.plan);
  return <LineLayer lines={[plan]} color={useColors().mapPlan} testID="map-plan" />;
}

export function GoalLayer(): ReactNode {
  const pose = useStore(useSession().robot.motion.goal, (goal) =>
    goal && (isUnderWay(goal) || goal.state === 'unknown') ? goal.pose : null,
  );
  return <PoseLayer pose={pose} kind="goal" />;
}
