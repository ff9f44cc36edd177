import { drawFloor, mapPose, type World } from './world';
import type { Point, Pose2D } from '../../base/geometry/pose';

/** Wide enough that a photo of one gauge shows no other. */
const SPACING_M = 2.5;
const DEPTH_M = 4;
const VIEW_M = 1.35;

/** From where the robot sees a gauge of the hall straight ahead. */
export const poseFacing = ({ x, y }: Point): Pose2D => mapPose(x, y - VIEW_M, Math.PI / 2);

/** A hall with like gauges along its bare north wall, numbered from 1 in the west. */
export function createGaugeHall(count: number): World {
  const floor = { x: 0, y: 0, widthM: (count + 1) * SPACING_M, depthM: DEPTH_M };
  return {
    grid: drawFloor(floor, [], 0.05),
    start: mapPose(1, 1),
    gauges: Array.from({ length: count }, (_, index) => ({
      x: (index + 1) * SPACING_M,
      y: DEPTH_M,
      number: index + 1,
      reading: 0.4 + 0.05 * (index % 5),
    })),
  };
}
