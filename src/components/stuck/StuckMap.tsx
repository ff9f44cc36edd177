import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Point, Pose2D } from '@/lib/base/geometry/pose';
import { formatDuration } from '@/lib/base/text';
import type { Costmap } from '@/lib/robot/layers';
import { poseOf } from '@/lib/robot/localization/localization';
import { useRobotValue, useSession } from '@/store/session';
import { useNow } from '@/store/useNow';
import { radius, size, space, themedStyles, useBreakpoints } from '@/theme';

import { RobotMap } from '../map/RobotMap';
import { LocalCostmapLayer } from '../map/layers/Nav2Layers';
import { PoseLayer } from '../map/layers/PoseLayers';
import { PlanLayer, RobotLayer } from '../map/layers/RobotLayers';
import { Text } from '../ui/Text';

/** With the map's own margin, this shows about the 3 m of Nav2's stock local costmap. */
const REACH_M = 0.9;
/** A costmap comes each second or two, so one that is older has stopped coming. */
const CURRENT_MS = 5000;

const around = ({ x, y }: Point): Point[] =>
  [-REACH_M, REACH_M].map((by) => ({ x: x + by, y: y + by }));

function caption(costmap: Costmap | null, now: number): string {
  if (!costmap) return 'No local costmap has come.';
  if (costmap.drawnAt === null) return 'Purple is blocked, in a costmap of unknown age.';
  const ageMs = now - costmap.drawnAt;
  const when = ageMs < CURRENT_MS ? 'sees it now' : `saw it ${formatDuration(ageMs)} ago`;
  return `Purple is blocked, as Nav2 ${when}.`;
}

/** The robot's surroundings as Nav2 sees them. The costmap is asked for only while this shows. */
export function StuckMap({ goal }: { goal: Pose2D | null }): ReactNode {
  const now = useNow(1000);
  const styles = useStyles();
  const { localization } = useSession().robot;
  const { isShort } = useBreakpoints();
  const costmap = useRobotValue((robot) => robot.layers.localCostmap.value);
  const [pose] = useState(() => poseOf(localization.estimate.getState()));
  const [fitPoints] = useState(pose ? [...around(pose), ...around(goal ?? pose)] : undefined);
  return (
    <View style={styles.column}>
      <View style={[styles.map, { height: isShort ? size.pip : size.tabletPip }]}>
        <RobotMap fitPoints={fitPoints} hidesButtons>
          <LocalCostmapLayer />
          <PlanLayer />
          <PoseLayer pose={goal} kind="goal" />
          <RobotLayer />
        </RobotMap>
      </View>
      <Text variant="secondary" tone="second">
        {caption(costmap, now)}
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
