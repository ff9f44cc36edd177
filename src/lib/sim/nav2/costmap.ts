import type { Nav2Parts } from './parts';
import { once } from '../graph/topic';
import { framesOf } from '../robot/frames';
import { gridSample } from '../robot/mapServer';
import { fromOdom, inOdom } from '../robot/odometry';
import { ROBOT_RADIUS_M } from '../world/world';

const SIDE_CELLS = 60;
const CELL_M = 0.05;
const PUBLISH_HZ = 2;
const INFLATION = { radiusM: 0.7, decayPerM: 3 };
const COST = { lethal: 100, inscribed: 99 };

function costAt(clearanceM: number): number {
  if (clearanceM < CELL_M) return COST.lethal;
  if (clearanceM <= ROBOT_RADIUS_M) return COST.inscribed;
  if (clearanceM > INFLATION.radiusM) return 0;
  return (COST.inscribed - 1) * Math.exp(-INFLATION.decayPerM * (clearanceM - ROBOT_RADIUS_M));
}

/** A window of 3 m around the robot, in the odometry frame, as in Nav2's stock parameters. */
export function serveLocalCostmap({ context, terrain, base, lifecycle }: Nav2Parts): void {
  const { graph, timers, faults } = context;
  const draw = (): string => {
    const centre = inOdom(base.poseAt(), framesOf(faults).odom);
    const corner = (metres: number): number =>
      (Math.round(metres / CELL_M) - SIDE_CELLS / 2) * CELL_M;
    const origin = { ...centre, x: corner(centre.x), y: corner(centre.y), theta: 0 };
    const cells = new Int8Array(SIDE_CELLS ** 2).map((_, cell) => {
      const x = origin.x + ((cell % SIDE_CELLS) + 0.5) * CELL_M;
      const y = origin.y + (Math.floor(cell / SIDE_CELLS) + 0.5) * CELL_M;
      const spot = fromOdom({ x, y });
      return terrain.isOnMap(spot) ? costAt(terrain.clearanceM(spot)) : 0;
    });
    const size = { width: SIDE_CELLS, height: SIDE_CELLS, resolution: CELL_M };
    return gridSample(context, { ...size, origin, cells })();
  };
  graph.addTopic('/local_costmap/costmap', {
    type: 'nav_msgs/msg/OccupancyGrid',
    latched: () => (lifecycle.isActive ? [once(draw)] : []),
    stream: (publish) => timers.atRate(PUBLISH_HZ, () => lifecycle.isActive && publish(once(draw))),
  });
}
