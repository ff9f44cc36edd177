/* Long lists are checked as they are walked: a schema for each entry costs too much without a JIT. */
import { z } from 'zod';

import { headerSchema } from './geometry';
import type { Point } from '../base/geometry/pose';

export const SCAN_TYPE = 'sensor_msgs/msg/LaserScan';
export const PATH_TYPE = 'nav_msgs/msg/Path';
export const BATTERY_TYPE = 'sensor_msgs/msg/BatteryState';
export const COMPRESSED_IMAGE_TYPE = 'sensor_msgs/msg/CompressedImage';
export const RAW_IMAGE_TYPE = 'sensor_msgs/msg/Image';

/** More than a phone's screen can tell apart. */
const MAX_POINTS = 1100;

const uncheckedList = z.custom<unknown[]>(Array.isArray);

export const scanSchema = z.object({
  header: headerSchema,
  angle_min: z.number(),
  angle_increment: z.number(),
  range_min: z.number().catch(0),
  range_max: z.number().catch(Infinity),
  ranges: uncheckedList,
});

export type Scan = z.output<typeof scanSchema>;

type Placement = (x: number, y: number) => Point;

/** The beams that hit something. `place` takes each from the scan's frame to the one wanted. */
export function scanPoints(scan: Scan, place: Placement): Point[] {
  const { ranges, angle_min: firstRad, angle_increment: stepRad } = scan;
  const { range_min: minM, range_max: maxM } = scan;
  const stride = Math.ceil(ranges.length / MAX_POINTS);
  const points: Point[] = [];
  for (let index = 0; index < ranges.length; index += stride) {
    const rangeM = ranges[index];
    if (typeof rangeM !== 'number' || !(rangeM > 0 && rangeM >= minM && rangeM <= maxM)) continue;
    const angleRad = firstRad + index * stepRad;
    points.push(place(rangeM * Math.cos(angleRad), rangeM * Math.sin(angleRad)));
  }
  return points;
}

export const pathSchema = z.object({ header: headerSchema, poses: uncheckedList });

type UncheckedPose = { pose?: { position?: { x?: unknown; y?: unknown } } } | null;

/** A long path is thinned, and keeps both its ends. */
export function pathPoints(poses: readonly unknown[], place: Placement): Point[] {
  const count = Math.min(poses.length, MAX_POINTS);
  const stride = count > 1 ? (poses.length - 1) / (count - 1) : 0;
  const points: Point[] = [];
  for (let index = 0; index < count; index++) {
    const { x, y } = (poses[Math.round(index * stride)] as UncheckedPose)?.pose?.position ?? {};
    if (typeof x === 'number' && typeof y === 'number') points.push(place(x, y));
  }
  return points;
}

/** Charging, and full: a robot that has finished charging is still on its cable. */
const PLUGGED_IN_STATUSES = [1, 4];

export const batterySchema = z
  .object({
    percentage: z.number().nonnegative().nullable().catch(null),
    voltage: z.number().positive().nullable().catch(null),
    power_supply_status: z.number().catch(0),
  })
  .transform(({ percentage, voltage, power_supply_status: status }) => ({
    charge: percentage,
    volts: voltage,
    isCharging: PLUGGED_IN_STATUSES.includes(status),
  }));

/** Takes a raw Image too, which alone has an `encoding`. rosbridge sends bytes as base64. */
export const imageSchema = z.object({
  header: headerSchema,
  format: z.string().default(''),
  encoding: z.string().optional(),
  data: z.string(),
});
