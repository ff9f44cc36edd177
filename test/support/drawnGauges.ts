/* Gauges of many makes, drawn from a seed, and photos of them from other angles and in other light. */
import type { Pixels } from '@/lib/capture/pixels';
import { seededRandom } from '@/lib/sim/random';

type Colour = number[];

export const SPOILS = [
  'cable',
  'cableAndCover',
  'tipHidden',
  'noNeedle',
  'glare',
  'cableAndNoNeedle',
] as const;
type Spoil = (typeof SPOILS)[number];
export const hasNoNeedle = (spoil?: Spoil) => spoil === 'noNeedle' || spoil === 'cableAndNoNeedle';

const DIGITS = [
  0o75557, 0o26227, 0o71747, 0o71717, 0o55711, 0o74717, 0o74757, 0o71111, 0o75757, 0o75717,
];
const BLACK = [25, 25, 28];
const RED = [200, 35, 30];
const WHITE = [235, 235, 230];
const STYLES = [
  { face: WHITE, print: BLACK, needle: BLACK },
  { face: WHITE, print: BLACK, needle: RED },
  { face: [225, 210, 165], print: [60, 45, 30], needle: [30, 35, 70] },
  { face: BLACK, print: WHITE, needle: WHITE },
  { face: BLACK, print: WHITE, needle: [240, 120, 30] },
  { face: [170, 175, 180], print: BLACK, needle: BLACK },
];
/** Half the needle's width at a distance along it, in radii of the scale. */
const NEEDLES = [
  (along: number) => (along > -0.25 && along < 0.95 ? 0.008 + 0.035 * (0.95 - along) : 0),
  (along: number) => (along > 0.92 || along < -0.45 ? 0 : along < -0.25 ? 0.07 : 0.016),
  (along: number) => (along > -0.12 && along < 0.85 ? 0.022 : 0),
  (along: number) => (along > 0.9 || along < -0.55 ? 0 : 0.012 + 0.04 * (0.9 - along)),
  (along: number) =>
    along > 0.97 || along < -0.35 ? 0 : Math.max(0.014, 0.06 - 0.6 * Math.abs(along - 0.6)),
];
const FACE = { radius: 1.25, texels: 200 };
const [WIDTH, HEIGHT] = [256, 192];

function isInk(text: string, x: number, y: number, square: number) {
  const column = Math.floor(x / square + (4 * text.length - 1) / 2);
  const row = Math.floor(2.5 + y / square);
  if (row < 0 || row > 4 || column < 0 || column >= 4 * text.length || column % 4 === 3)
    return false;
  return ((DIGITS[Number(text[column >> 2])]! >> (14 - 3 * row - (column % 4))) & 1) === 1;
}

export function drawnGauge(seed: number) {
  const random = seededRandom(7919 * seed + 13);
  const between = (low: number, high: number) => low + (high - low) * random();
  const oneOf = <Item>(items: Item[]) => items[Math.floor(between(0, items.length))]!;
  const style = STYLES[seed % STYLES.length]!;
  const halfWidthAt = NEEDLES[seed % NEEDLES.length]!;
  const sweep = (oneOf([270, 270, 270, 240, 300, 180]) * Math.PI) / 180;
  const [majors, minors, unit] = [
    oneOf([4, 5, 6, 8]),
    oneOf([2, 4, 5, 10]),
    oneOf([1, 2, 5, 20, 50]),
  ];
  const span = majors * unit;
  const angleOf = (share: number) => (share - 0.5) * sweep - Math.PI / 2;
  const [numeralRadius, square, bandFrom] = [
    between(0.6, 0.72),
    between(0.028, 0.04),
    between(0.6, 1.3),
  ];
  const texts = [
    ...Array.from({ length: majors + 1 }, (_, at) => ({
      text: String(at * unit),
      x: numeralRadius * Math.cos(angleOf(at / majors)),
      y: numeralRadius * Math.sin(angleOf(at / majors)),
    })),
    ...[between(-0.4, -0.25), between(0.3, 0.5), between(0.7, 0.9)].map((y) => ({
      text: String(Math.floor(10 ** between(1, 5))),
      x: 0,
      y,
    })),
  ];
  const [wall, rim] = [
    [0, 0, 0].map(() => between(70, 150)),
    oneOf([BLACK, [150, 150, 155], [170, 140, 60]]),
  ];

  function printAt(x: number, y: number): Colour {
    const radius = Math.hypot(x, y);
    if (radius > 1.1) return rim;
    const share = Math.atan2(x, -y) / sweep + 0.5;
    const offTick = (count: number) =>
      (Math.abs(share * count - Math.round(share * count)) * sweep) / count;
    if (radius > 0.84 && radius < 1 && share > -0.01 && share < 1.01) {
      if (offTick(majors) < 0.016 || (radius > 0.91 && offTick(majors * minors) < 0.008))
        return style.print;
      if (radius > 0.93 && share > bandFrom) return RED;
    }
    return texts.some((at) => isInk(at.text, x - at.x, y - at.y, square))
      ? style.print
      : style.face;
  }
  const toFace = (texel: number) => ((2 * (texel + 0.5)) / FACE.texels - 1) * FACE.radius;
  const toTexel = (at: number) => Math.floor(((at / FACE.radius + 1) * FACE.texels) / 2);
  const face = Array.from({ length: FACE.texels ** 2 }, (_, at) =>
    printAt(toFace(at % FACE.texels), toFace(Math.floor(at / FACE.texels))),
  );
  const usualRadiusPx = between(34, 52);

  /** `change` is 0 for a reference, taken straight on in even light. */
  function photograph(share: number, change: number, spoil?: Spoil) {
    const off = (most: number) => change * between(-most, most);
    const radiusPx = usualRadiusPx * (1 + off(0.2));
    const [yaw, roll, centreX, centreY] = [
      off(0.4),
      off(0.08),
      WIDTH / 2 + off(45),
      HEIGHT / 2 + off(12),
    ];
    const [gain, shading, noise] = [0.9 + off(0.3) - 0.2 * change, off(0.4), 2 + Math.abs(off(5))];
    const tint = [1 + off(0.1), 1, 1 + off(0.1)];
    const shadow = { x: off(0.05), y: 0.03 };
    const [cos, sin] = [Math.cos(angleOf(share)), Math.sin(angleOf(share))];
    const cable = { turn: between(0, Math.PI), miss: off(0.1), half: between(0.015, 0.04) };
    const glare = { x: off(0.7), y: off(0.7) };
    const cover = { from: between(0.1, 0.35), colour: oneOf([style.face, wall, BLACK]) };
    const isNeedle = (x: number, y: number) =>
      !hasNoNeedle(spoil) && Math.abs(y * cos - x * sin) < halfWidthAt(x * cos + y * sin);
    const isCable = (x: number, y: number) =>
      spoil?.startsWith('cable') &&
      Math.abs(y * Math.cos(cable.turn) - x * Math.sin(cable.turn) - cable.miss) < cable.half;
    const isCovered = (x: number, y: number) =>
      (spoil === 'tipHidden' || spoil === 'cableAndCover') &&
      x * cos + y * sin > cover.from &&
      Math.abs(y * cos - x * sin) < 0.2;

    function seenAt(px: number, py: number): Colour {
      const [u, v] = [(px - centreX) / radiusPx, (py - centreY) / radiusPx];
      const depth = 1 + 0.15 * yaw * u;
      const [x, y] = [(u + roll * v) / Math.cos(yaw) / depth, (v - roll * u) / depth];
      if (isCable(x, y)) return style.needle;
      if (x * x + y * y >= FACE.radius ** 2) return wall;
      if (isCovered(x, y)) return cover.colour;
      // The needle stands above the face.
      const raisedX = x - 0.1 * yaw;
      if (raisedX ** 2 + y * y < 0.008 || isNeedle(raisedX, y)) return style.needle;
      const print = face[toTexel(y) * FACE.texels + toTexel(x)]!;
      return isNeedle(x - shadow.x, y - shadow.y) ? print.map((level) => 0.75 * level) : print;
    }

    const data = new Uint8ClampedArray(4 * WIDTH * HEIGHT).fill(255);
    for (let at = 0; at < WIDTH * HEIGHT; at++) {
      const [x, y] = [at % WIDTH, Math.floor(at / WIDTH)];
      const [a, b] = [seenAt(x + 0.1, y + 0.35), seenAt(x + 0.65, y + 0.1)];
      const [c, d] = [seenAt(x + 0.9, y + 0.65), seenAt(x + 0.35, y + 0.9)];
      const light = (gain * (1 + shading * (x / WIDTH - 0.5) * 2)) / 4;
      const [u, v] = [(x - centreX) / radiusPx - glare.x, (y - centreY) / radiusPx - glare.y];
      const added =
        (spoil === 'glare' ? 300 * Math.exp(-5 * (u * u + v * v)) : 0) + between(-noise, noise);
      for (let channel = 0; channel < 3; channel++) {
        const sum = a[channel]! + b[channel]! + c[channel]! + d[channel]!;
        data[4 * at + channel] = sum * light * tint[channel]! + added;
      }
    }
    const pixels: Pixels = { width: WIDTH, height: HEIGHT, data: new Uint8Array(data.buffer) };
    const half = FACE.radius * radiusPx;
    const box = [centreX - half, centreY - half, centreX + half, centreY + half];
    return { pixels, box, value: share * span };
  }

  const reference = photograph(between(0.05, 0.95), 0);
  /** A finger is up to a pixel off. */
  const tapped = (radius: number, angle: number) => [
    WIDTH / 2 + radius * Math.cos(angle) + between(-0.7, 0.7),
    HEIGHT / 2 + radius * Math.sin(angle) + between(-0.7, 0.7),
  ];
  const scale = [0, 1, 2, 3, 4].map((mark) => {
    const major = Math.round((mark * majors) / 4);
    return { at: tapped(0.96 * usualRadiusPx, angleOf(major / majors)), value: major * unit };
  });
  return {
    span,
    reference,
    calibration: { centre: tapped(0, 0), scale, value: reference.value },
    photograph: (spoil?: Spoil, share = between(0.01, 0.99)) => photograph(share, 1, spoil),
  };
}
