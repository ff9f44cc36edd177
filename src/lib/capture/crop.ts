import { clamp } from '../base/geometry/pose';
import type { CapturedImage } from '../model/photo';

/** In a photo's own pixels. */
export interface Crop {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Of the subject's size, on each side. It takes up a box that was found a little off. */
const MARGIN = 0.15;

/**
 * The part of a photo that shows its subject at the same size and place every time, for a frame of
 * this width over height. It stays inside the photo, so beside an edge the subject is off centre,
 * and a crop as wide or high as the photo has another shape. Null where the photo is shown whole.
 */
export function cropOf(
  photo: Pick<CapturedImage, 'subjectBox' | 'width' | 'height'>,
  aspect: number,
): Crop | null {
  if (!photo.subjectBox) return null;
  const { left, top, right, bottom } = photo.subjectBox;
  const fullWidth =
    Math.max((right - left) * photo.width, (bottom - top) * photo.height * aspect) *
    (1 + 2 * MARGIN);
  const width = Math.min(fullWidth, photo.width);
  const height = Math.min(fullWidth / aspect, photo.height);
  return {
    x: clamp(((left + right) * photo.width - width) / 2, 0, photo.width - width),
    y: clamp(((top + bottom) * photo.height - height) / 2, 0, photo.height - height),
    width,
    height,
  };
}
