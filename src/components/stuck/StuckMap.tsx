import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { Point } from '@/lib/base/geometry/pose';
import { poseOf } from '@/lib/robot/localization/localization';
import type { Costmap } from '@/lib/robot/trouble';
import { useRobotValue, useSession } from '@/store/session';
import { radius, size, space, themedStyles, useBreakpoints, useColors } from '@/theme';

import { RobotMap } from '../map/RobotMap';
import { useOverlayViewport } from '../map/canvas/Stage';
import { GoalLayer, PlanLayer, RobotLayer } from '../map/layers/RobotLayers';
import { DotLayer } from '../map/layers/Sheet';
import { Text } from '../ui/Text';

/** With the map's own margin, this shows about the 3 m of Nav2's stock local costmap. */
const REACH_M = 0.9;

const around = ({ x, y }: Point): Point[] =>
  [-REACH_M, REACH_M].map((by) => ({ x: x + by, y: y + by }));

function CostmapLayer({ costmap }: { costmap: Costmap }): ReactNode {
  const { mapObstacle, mapTooNear } = useColors();
  const dot = costmap.cellM * Math.SQRT2 * useOverlayViewport().pointsPerM;
  return (
    <>
      <DotLayer points={costmap.tooNear} color={mapTooNear} size={dot} />
      <DotLayer points={costmap.obstacles} color={mapObstacle} size={dot} testID="map-costmap" />
    </>
  );
}

/** The robot's surroundings as Nav2 sees them now. The costmap is asked for only while this shows. */
export function StuckMap(): ReactNode {
  const styles = useStyles();
  const { trouble, localization } = useSession().robot;
  const { isShort } = useBreakpoints();
  const costmap = useRobotValue((robot) => robot.trouble.costmap);
  const [pose] = useState(() => poseOf(localization.estimate.getState()));
  const [fitPoints] = useState(pose ? around(pose) : undefined);
  useEffect(() => trouble.watchCostmap(), [trouble]);
  return (
    <View style={styles.column}>
      <View style={[styles.map, { height: isShort ? size.pip : size.tabletPip }]}>
        <RobotMap fitPoints={fitPoints} hidesButtons>
          {costmap && <CostmapLayer costmap={costmap} />}
          <PlanLayer />
          <GoalLayer />
          <RobotLayer />
        </RobotMap>
      </View>
      <Text variant="secondary" tone="second">
        {costmap ? 'Purple is blocked, as Nav2 sees it now.' : 'No local costmap has come.'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { flex: 1, gap: space.xs },
  map: {
    overflow: 'hidden',
    borderRadius: radius.chip,
    borderWidth: size.border,
    borderColor: colors.border,
  },
}));
