/* The part of a photo around its subject, in colour, cut from the full-size file. */
import { clamp } from '../../base/geometry/pose';
import type { Box } from '../../model/photo';
import type { Imaging, PhotoSource } from '../imaging';
import type { Pixels } from '../pixels';
import { boxWarp, compose, type Warp } from '../subject/warp';

/** A stored photo or a frame in hand, and where its subject is. */
export type SubjectPhoto = PhotoSource & { width: number; height: number; subjectBox: Box };

export interface Cutout {
  pixels: Pixels;
  /** From shares of the photo to the cutout's pixels. */
  fromPhoto: Warp;
  /** From the square of -1 to 1 to the subject's box in the cutout. */
  box: Warp;
}

export interface CutoutSize {
  /** On each side, as a share of the box. */
  margin: number;
  /** The box is shrunk to this, and never enlarged. */
  boxSidePx: number;
}

export async function cutOut(
  imaging: Imaging,
  photo: SubjectPhoto,
  { margin, boxSidePx }: CutoutSize,
): Promise<Cutout> {
  const { left, top, right, bottom } = photo.subjectBox;
  const stretch = (from: number, to: number, sizePx: number): [number, number] => {
    const start = clamp(Math.floor((from - margin * (to - from)) * sizePx), 0, sizePx - 2);
    return [
      start,
      clamp(Math.ceil((to + margin * (to - from)) * sizePx) - start, 2, sizePx - start),
    ];
  };
  const [x, width] = stretch(left, right, photo.width);
  const [y, height] = stretch(top, bottom, photo.height);
  const sidePx = Math.sqrt((right - left) * photo.width * (bottom - top) * photo.height);
  const widthPx = Math.ceil(width * Math.min(1, boxSidePx / sidePx));
  const pixels = await imaging.readCrop(photo, { x, y, width, height }, widthPx);
  const [acrossBy, downBy] = [pixels.width / width, pixels.height / height];
  const corner = { x: -x * acrossBy, y: -y * downBy };
  const fromPhoto = boxWarp(corner, photo.width * acrossBy, photo.height * downBy);
  const centre = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const box = compose(fromPhoto, boxWarp(centre, (right - left) / 2, (bottom - top) / 2));
  return { pixels, fromPhoto, box };
}
