/* A bookmark as its form shows it, with the heading in degrees. */
import { z } from 'zod';

import { type Bookmark, bookmarkContentSchema } from './bookmark';
import { numberField, poseSchema } from './fields';
import { type Pose2D, wrapAngle } from '../base/geometry/pose';
import { figuresOf } from '../base/text';

export const bookmarkFormSchema = z.object({
  ...bookmarkContentSchema.pick({ label: true, icon: true }).shape,
  ...poseSchema.pick({ x: true, y: true }).shape,
  heading: numberField({ min: -360, max: 360, unit: 'degrees' }),
});

export type BookmarkValues = z.input<typeof bookmarkFormSchema>;
type Figures = Pick<z.output<typeof bookmarkFormSchema>, 'x' | 'y' | 'heading'>;

export const figuresSchema = bookmarkFormSchema.pick({ x: true, y: true, heading: true });

export function valuesOf({ label, icon, pose }: Bookmark): BookmarkValues {
  return { label, icon, ...figuresOf(pose) };
}

/** A figure that was not retyped keeps the precision that the form does not show. */
export function withFigures(pose: Pose2D, { x, y, heading }: Figures): Pose2D {
  const shown = figuresOf(pose);
  return {
    ...pose,
    x: x === shown.x ? pose.x : x,
    y: y === shown.y ? pose.y : y,
    theta: heading === shown.heading ? pose.theta : wrapAngle((heading * Math.PI) / 180),
  };
}
