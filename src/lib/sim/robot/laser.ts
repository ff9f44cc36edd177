import type { Pose2D } from '../../base/geometry/pose';
import type { SimContext } from '../context';
import type { Fault } from '../faults';
import type { Base } from './base';
import { framesOf } from './frames';
import { header, type Quaternion, turnedBy } from '../graph/messages';
import { sampleOf } from '../graph/topic';
import type { Terrain } from '../world/terrain';

const LASER_REACH_M = 12;

const BAD_SCAN = { range_min: 0.12, range_max: 3.5, ranges: [1.2, null, 0, 99] };

interface LaserMount {
  aheadM: number;
  yaw: number;
  /** -1 where the scan runs clockwise as seen from above. */
  sense: number;
  rotation: Quaternion;
}

export function laserMount(faults: Set<Fault>): LaserMount {
  const yaw = faults.has('laser-turned') ? Math.PI / 2 : 0;
  const upright = turnedBy(yaw);
  if (!faults.has('laser-upside-down')) return { aheadM: -0.03, yaw, sense: 1, rotation: upright };
  return { aheadM: -0.03, yaw, sense: -1, rotation: { x: upright.w, y: upright.z, z: 0, w: 0 } };
}

export function serveLaser(context: SimContext, terrain: Terrain, base: Base): void {
  const { graph, timers, settings, faults, stamp } = context;

  const sweep = ({ x, y, theta }: Pose2D): typeof BAD_SCAN => {
    const { aheadM, yaw, sense } = laserMount(faults);
    const from = { x: x + aheadM * Math.cos(theta), y: y + aheadM * Math.sin(theta) };
    const ranges = Array.from({ length: settings.scanBeams }, (_, beam) => {
      const angle = Math.PI * ((2 * beam) / settings.scanBeams - 1);
      const hit = terrain.castRay(from, theta + yaw + sense * angle, LASER_REACH_M);
      // A real beam ends within the wall's cell, not on its edge.
      return hit && Math.fround(hit.rangeM + terrain.world.grid.resolution / 4);
    });
    return { range_min: 0.12, range_max: LASER_REACH_M, ranges };
  };

  graph.addTopic('/scan', {
    type: 'sensor_msgs/msg/LaserScan',
    isBasic: true,
    stream: (publish) =>
      timers.atRate(settings.rates.scanHz, () => {
        if (faults.has('silent-lidar')) return;
        const [pose, madeAt] = [base.poseAt(), stamp()];
        publish(
          sampleOf(() => {
            const scan = faults.has('bad-ranges') ? BAD_SCAN : sweep(pose);
            const increment = (2 * Math.PI) / scan.ranges.length;
            return {
              header: header(madeAt, framesOf(faults).laser),
              angle_min: Math.fround(-Math.PI),
              angle_max: Math.fround(Math.PI - increment),
              angle_increment: Math.fround(increment),
              time_increment: 0,
              scan_time: Math.fround(1 / settings.rates.scanHz),
              ...scan,
              intensities: [],
            };
          }),
        );
      }),
  });
}
