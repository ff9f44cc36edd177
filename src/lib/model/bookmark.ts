import { z } from 'zod';

import { labelField, poseSchema } from './fields';
import { homeRoleSchema } from './home';

export const BOOKMARK_ICONS = [
  'pin',
  'home',
  'charger',
  'box',
  'gauge',
  'door',
  'flag',
  'tool',
] as const;

export type BookmarkIcon = (typeof BOOKMARK_ICONS)[number];

export const bookmarkContentSchema = z.object({
  label: labelField('a label'),
  icon: z.enum(BOOKMARK_ICONS),
  pose: poseSchema,
  /** Set on one bookmark of a robot at most. */
  home: homeRoleSchema.nullable().default(null),
});

export type BookmarkContent = z.output<typeof bookmarkContentSchema>;

export interface Bookmark extends BookmarkContent {
  id: string;
  profileId: string;
  createdAt: number;
}
