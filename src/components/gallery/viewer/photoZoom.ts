import { clamp, type Point } from '@/lib/base/geometry/pose';
import type { Size } from '@/lib/base/geometry/viewport';

/** A photo that is first fitted to its pane, then scaled about the middle and shifted. */
export interface PhotoZoom extends Point {
  scale: number;
}

export interface PhotoInPane {
  pane: Size;
  photo: Size;
}

export const FITTED: PhotoZoom = { scale: 1, x: 0, y: 0 };
const MOST_SCALE = 12;

/** No edge of the photo comes further in than the pane's own. */
export function shiftPhoto(zoom: PhotoZoom, by: Point, frame: PhotoInPane): PhotoZoom {
  const { pane, photo } = frame;
  const shown = zoom.scale * Math.min(pane.width / photo.width, pane.height / photo.height);
  const slackX = Math.max(0, photo.width * shown - pane.width) / 2;
  const slackY = Math.max(0, photo.height * shown - pane.height) / 2;
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + by.x, -slackX, slackX),
    y: clamp(zoom.y + by.y, -slackY, slackY),
  };
}

/** What lies under `focus`, which counts from the middle of the pane, stays there. */
export function scalePhoto(
  zoom: PhotoZoom,
  factor: number,
  focus: Point,
  frame: PhotoInPane,
): PhotoZoom {
  const scale = clamp(zoom.scale * factor, 1, MOST_SCALE);
  const growth = scale / zoom.scale - 1;
  const by = { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth };
  return shiftPhoto({ ...zoom, scale }, by, frame);
}
