import { z } from 'zod';

import { measuredPoseSchema, shortText } from './fields';

/** What makes a bookmark Home: a plain place, or where the robot stands on its dock. */
export const homeRoleSchema = z.object({
  dock: z.enum(['none', 'nav2', 'turtlebot4']),
  /** In Nav2's dock database. Empty means the dock at the bookmark's own pose. */
  dockId: shortText.default(''),
});

export type HomeRole = z.output<typeof homeRoleSchema>;

/** A run's own copy, with the profile's battery levels. */
export const homeSchema = homeRoleSchema.extend({
  label: z.string(),
  pose: measuredPoseSchema,
  lowPercent: z.number(),
  chargedPercent: z.number(),
});

export type Home = z.output<typeof homeSchema>;
