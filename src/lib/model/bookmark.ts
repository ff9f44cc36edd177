import { z } from 'zod';

import { labelField, poseSchema } from './fields';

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
});

export type BookmarkContent = z.output<typeof bookmarkContentSchema>;

export interface Bookmark extends BookmarkContent {
  id: string;
  profileId: string;
  createdAt: number;
}
