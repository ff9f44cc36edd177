/* The layers of the robot in use. Each follows its own value, and re-renders alone. */
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import type { GoalState } from '@/lib/robot/motion/motion';
import { useRobotValue, useSession } from '@/store/session';
import { useColors } from '@/theme';
import { MAP_INK, MAP_TONES, mapOpacity, mapSize } from '@/theme/map';

import { Placed, PoseLayer } from './PoseLayers';
import { Dots, LineLayer, Sheet } from './Sheet';
import { useOverlayViewport } from '../canvas/Stage';

const GOAL_UNDER_WAY: readonly GoalState[] = ['sending', 'navigating', 'canceling', 'unknown'];

function arrowPath(reach: number): string {
  const back = -reach * 0.75;
  return `M${reach} 0L${back} ${back}L${back / 2} 0L${back} ${-back}Z`;
}

/** Arrow, footprint and uncertainty. Where the robot was last known, it is hollow and faint. */
export function RobotLayer(): ReactNode {
  const { footprintRadius } = useSession().profile;
  const fix = useRobotValue((robot) => robot.localization.fix);
  const uncertainty = useRobotValue((robot) => robot.localization.uncertainty);
  const { pointsPerM } = useOverlayViewport();
  const { mapRobot } = useColors();
  const isLocalized = fix.kind === 'localized';
  const pose = isLocalized ? fix.pose : fix.lastPose;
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
          <Circle {...area} r={radius} />
          <Path
            testID="map-robot-arrow"
            d={arrowPath(Math.max(mapSize.robotArrow, radius * 0.6))}
            fill={isLocalized ? MAP_TONES.primary : MAP_INK.light}
            stroke={isLocalized ? MAP_INK.light : MAP_INK.dark}
            strokeWidth={mapSize.outline}
            strokeLinejoin="round"
          />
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
    goal && GOAL_UNDER_WAY.includes(goal.state) ? goal.pose : null,
  );
  return <PoseLayer pose={pose} kind="goal" />;
}
