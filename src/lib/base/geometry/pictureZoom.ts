import { clamp, type Point } from './pose';
import type { Size } from './viewport';

/** A picture that is first fitted to its pane, then scaled about the middle and shifted. */
export interface PictureZoom extends Point {
  scale: number;
}

export interface PictureFrame {
  pane: Size;
  picture: Size;
}

export const FITTED: PictureZoom = { scale: 1, x: 0, y: 0 };
const MOST_SCALE = 12;

/** No edge of the picture comes further in than the pane's own. */
export function shiftPicture(zoom: PictureZoom, by: Point, frame: PictureFrame): PictureZoom {
  const { pane, picture } = frame;
  const shown = zoom.scale * Math.min(pane.width / picture.width, pane.height / picture.height);
  const slackX = Math.max(0, picture.width * shown - pane.width) / 2;
  const slackY = Math.max(0, picture.height * shown - pane.height) / 2;
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + by.x, -slackX, slackX),
    y: clamp(zoom.y + by.y, -slackY, slackY),
  };
}

/** What lies under `focus`, which counts from the middle of the pane, stays there. */
export function scalePicture(
  zoom: PictureZoom,
  factor: number,
  focus: Point,
  frame: PictureFrame,
): PictureZoom {
  const scale = clamp(zoom.scale * factor, 1, MOST_SCALE);
  const growth = scale / zoom.scale - 1;
  const by = { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth };
  return shiftPicture({ ...zoom, scale }, by, frame);
}
