/* Long lists are checked as they are walked: a schema for each entry costs too much without a JIT. */
import { z } from 'zod';

import { headerSchema } from './geometry';
import type { Point } from '../base/geometry/pose';

export const SCAN_TYPE = 'sensor_msgs/msg/LaserScan';
export const PATH_TYPE = 'nav_msgs/msg/Path';
export const BATTERY_TYPE = 'sensor_msgs/msg/BatteryState';
export const DOCK_STATUS_TYPE = 'irobot_create_msgs/msg/DockStatus';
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

/** By the value of `power_supply_status`. */
const SUPPLY_STATUSES = ['unknown', 'charging', 'discharging', 'notCharging', 'full'] as const;

/** What a driver does not measure is NaN, which rosbridge sends as null. */
export const batterySchema = z
  .object({
    header: headerSchema,
    percentage: z.number().nonnegative().nullable().catch(null),
    voltage: z.number().positive().nullable().catch(null),
    current: z.number().catch(0),
    power_supply_status: z.number().catch(0),
    location: z.string().catch(''),
    serial_number: z.string().catch(''),
  })
  .transform((battery) => ({
    pack: [battery.header.frame_id, battery.location, battery.serial_number].join('/'),
    charge: battery.percentage,
    volts: battery.voltage,
    /** Negative while it discharges. */
    amps: battery.current,
    status: SUPPLY_STATUSES[battery.power_supply_status] ?? 'unknown',
  }));

export type BatteryReport = z.output<typeof batterySchema>;

/** Also fits the results of a TurtleBot 4's Dock and Undock. */
export const dockStatusSchema = z
  .object({ is_docked: z.boolean() })
  .transform((status) => status.is_docked);

/** Takes a raw Image too, which alone has an `encoding`. rosbridge sends bytes as base64. */
export const imageSchema = z.object({
  header: headerSchema,
  format: z.string().default(''),
  encoding: z.string().optional(),
  data: z.string(),
});
