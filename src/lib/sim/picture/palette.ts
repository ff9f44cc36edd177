import type { Random } from '../random';

const COLORS = {
  floor: [150, 154, 158],
  ceiling: [96, 104, 118],
  wall: [226, 222, 212],
  white: [252, 252, 248],
  black: [30, 33, 39],
  steel: [168, 176, 186],
  blue: [44, 98, 178],
  orange: [238, 122, 36],
  yellow: [246, 200, 48],
  red: [214, 52, 46],
  green: [58, 158, 96],
  teal: [52, 128, 134],
  cardboard: [204, 160, 106],
  tape: [228, 198, 150],
  wood: [146, 106, 66],
  plum: [128, 84, 140],
};

export const SHADES = 16;

/** A palette index is a paint plus a shade, from 0 (lit) to 15 (far and dim). */
export const PAINT = Object.fromEntries(
  Object.keys(COLORS).map((name, index) => [name, index * SHADES]),
) as Record<keyof typeof COLORS, number>;

const HAZE = [44, 50, 62];
const HAZE_PER_SHADE = 0.042;

const LEVELS = Object.values(COLORS).flatMap((color) =>
  Array.from({ length: SHADES }, (_, shade) =>
    color.map((level, channel) => level + (HAZE[channel]! - level) * shade * HAZE_PER_SHADE),
  ).flat(),
);

/** Sensor noise in the palette makes each frame differ, without compressing its pixels again. */
export function noisyPalette(random: Random): Uint8Array {
  return new Uint8Array(LEVELS.length).map((_, index) => LEVELS[index]! + 2 * random() - 1);
}
