/*
 * Which map each of a robot's places was made on. A place is known by its pose, so a copy of it
 * belongs to the same map, and one that is put somewhere else belongs to the map of that moment.
 */
import { z } from 'zod';

import { pointSchema } from './fields';
import type { Pose2D } from '../base/geometry/pose';

export const placeMapsSchema = z.array(
  z.object({
    /** The map's fingerprint. */
    walls: z.array(pointSchema),
    /** Also of places that have gone, which Undo, a photo or a backup may still hold. */
    poseKeys: z.array(z.string()),
  }),
);

export type PlaceMap = z.output<typeof placeMapsSchema>[number];

/** A bookmark or a waypoint. */
export interface Place {
  label: string;
  pose: Pose2D;
}

export function poseKey({ x, y, theta, frame }: Pose2D): string {
  return [...[x, y, theta].map((figure) => Math.round(figure * 1000)), frame].join();
}
