/* The layers of the robot in use. Each follows its own value, and re-renders alone. */
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { isUnderWay } from '@/lib/robot/isUnderWay';
import { useLivePose } from '@/store/livePose';
import { useRobotValue, useSession } from '@/store/session';
import { useColors } from '@/theme';
import { MAP_INK, MAP_TONES, mapOpacity, mapSize } from '@/theme/map';

import { Placed, PoseLayer } from './PoseLayers';
import { DotLayer, LineLayer } from './Sheet';
import { useOverlayViewport } from '../canvas/Stage';

const { robotDisc, robotHalo } = mapSize;
const ARROW = 'M9.5 0L-6 -7L-3 0L-6 7Z';

const THINNEST_ELLIPSE = 0.05;

const Arrow = memo(function Arrow({
  color,
  haloColor,
}: {
  color: string;
  haloColor: string;
}): ReactNode {
  const side = 2 * robotHalo;
  return (
    <Svg width={side} height={side} viewBox={`${-robotHalo} ${-robotHalo} ${side} ${side}`}>
      <Circle r={robotHalo} fill={haloColor} fillOpacity={mapOpacity.area} />
      <Circle
        testID="map-robot-arrow"
        r={robotDisc}
        fill={color}
        stroke={MAP_INK.light}
        strokeWidth={mapSize.line}
      />
      <Path d={ARROW} fill={MAP_INK.light} />
    </Svg>
  );
});

/** A view and not a drawing, since at close zoom it can be larger than the screen. */
function Area(props: { radius: number; flatness?: number; opacity: number }): ReactNode {
  const { radius, flatness = 1, opacity } = props;
  const { mapRobot } = useColors();
  const round = { borderRadius: radius };
  const transform = [{ scaleY: Math.max(THINNEST_ELLIPSE, flatness) }];
  const fill = { backgroundColor: mapRobot, opacity };
  const rim = { borderColor: mapRobot, borderWidth: mapSize.outline };
  return (
    <View style={{ position: 'absolute', width: 2 * radius, height: 2 * radius, transform }}>
      <View style={[StyleSheet.absoluteFill, round, fill]} />
      <View style={[StyleSheet.absoluteFill, round, rim]} />
    </View>
  );
}

/** Arrow, footprint and uncertainty. Where the robot was last known, it is grey and faint. */
export function RobotLayer(): ReactNode {
  useLivePose();
  const { footprintRadius } = useSession().profile;
  const estimate = useRobotValue((robot) => robot.localization.estimate);
  const uncertainty = useRobotValue((robot) => robot.localization.uncertainty);
  const { pointsPerM } = useOverlayViewport();
  const { mapRobot } = useColors();
  const isLocalized = estimate.kind === 'localized';
  const pose = isLocalized ? estimate.pose : estimate.lastPose;
  if (!pose) return null;
  const testID = isLocalized ? 'map-robot' : 'map-robot-last-known';
  return (
    <>
      {isLocalized && uncertainty && uncertainty.majorM > 0 && (
        <Placed at={pose} turnRad={uncertainty.angleRad} reach={robotHalo}>
          <Area
            radius={uncertainty.majorM * pointsPerM}
            flatness={uncertainty.minorM / uncertainty.majorM}
            opacity={mapOpacity.area / 2}
          />
        </Placed>
      )}
      <Placed at={pose} turnRad={pose.theta} reach={robotHalo} testID={testID}>
        {isLocalized && <Area radius={footprintRadius * pointsPerM} opacity={mapOpacity.area} />}
        <View style={!isLocalized && { opacity: mapOpacity.stale }}>
          <Arrow color={isLocalized ? MAP_TONES.primary : MAP_TONES.second} haloColor={mapRobot} />
        </View>
      </Placed>
    </>
  );
}

export function LaserLayer(): ReactNode {
  const points = useRobotValue((robot) => robot.sensors.laser);
  const { mapLaser } = useColors();
  return <DotLayer points={points} color={mapLaser} size={mapSize.laserDot} testID="map-laser" />;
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
