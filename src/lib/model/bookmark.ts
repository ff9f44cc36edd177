import { z } from 'zod';

import { labelField, poseSchema } from './fields';
import { homeRoleSchema } from './home';
import type { MissionStep } from './mission';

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

/** A waypoint lies where its bookmark is now, and becomes a fixed pose where that is gone. */
export function followBookmarks(
  steps: readonly MissionStep[],
  bookmarks: readonly Bookmark[],
): MissionStep[] {
  const poses = new Map(bookmarks.map(({ id, pose }) => [id, pose]));
  return steps.map((step) => {
    if (step.type !== 'waypoint' || step.bookmarkId === null) return step;
    const pose = poses.get(step.bookmarkId);
    return pose ? { ...step, pose } : { ...step, bookmarkId: null };
  });
}
