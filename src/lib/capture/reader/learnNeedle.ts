/* What a dial's needle looks like, learnt from the reference: its colour, width, length and tail. */
import {
  angleBetween,
  type Line,
  RAY_COUNT,
  radiiOf,
  raysAside,
  ridgesOf,
  type Rings,
  type ScoredLine,
  scoreLines,
  unwrap,
  type View,
} from './rays';
import {
  COLUMN,
  contrastAt,
  indexOf,
  MOST_CLEARANCE,
  outlineOf,
  refine,
  ROW,
  rowOf,
  type Section,
  type Strip,
  stripAlong,
} from './strip';
import { clamp, type Point } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';
import { greyOf, type Mix, type Pixels } from '../pixels';
import { bestOf, meanOf, quantile, wholeNumbers } from '../subject/numbers';
import { boxWarp, compose, type Warp, warped } from '../subject/warp';

/** Dark, light and red. Red is preferred where it will do, since black print does not show in it. */
const INKS: { mix: Mix; worth: number }[] = [
  { mix: [-0.3, -0.5, -0.2], worth: 11 },
  { mix: [0.3, 0.5, 0.2], worth: 11 },
  { mix: [0.5, -0.25, -0.25], worth: 16 },
];
const SEARCH_RINGS: Rings = { first: 0.3, step: 0.05, count: 12 };
const SEARCH_CLEARANCE = 0.09;
/** Rows that every needle covers, and the last that is not among the scale's ticks. */
const BODY = { first: 7, last: 16 };
const LAST_CLEAR_ROW = 22;
const FIRST_TAIL_ROW = -4;
const LAST_TIP_ROW = 36;
const LEAST_TIP_ROW = 13;
/** A line much fainter than another on the dial is print, and the reading was mistyped. */
const LEAST_STANDING = 0.7;
const LEAST_CLEARANCE = 4;
/** The hub was tapped on this very needle, so its line passes there. */
const HUB = { mostMiss: 0.03, rows: 6 };
const LEAST_CONTRAST = 10;
/** Of the needle's usual contrast. A row with less does not show it. */
export const SHOWING = 0.3;
const SHADOW = 0.03;
const RING_COUNT = 16;
const PRINT = { side: 112, radius: 1.1 };

export interface TaughtSection extends Section {
  contrast: number;
}

export interface TaughtNeedle {
  mix: Mix;
  /** In the reference. */
  line: Line;
  /** From the hub outwards. */
  tip: TaughtSection[];
  tail: TaughtSection[];
  /** The rows that tell one end from the other, and what they show. */
  shape: { sections: Section[]; outline: number[][] };
  rings: Rings;
  /** The needle at each ring. */
  atRings: TaughtSection[];
  /** For each spot of the unwrapped dial, from 255 where it is blank to 0 where its print is like a needle. */
  blankness: Uint8ClampedArray;
  /** The same, and also low where print beside the spot would keep a needle from standing out. */
  openness: Uint8ClampedArray;
  /** The face without its needle. */
  print: View;
}

/** The line that stands out most at the angles asked for, and its score over the best at any angle. */
export function* strongestLine(
  pixels: Pixels,
  plane: Warp,
  isWanted: (angleRad: number) => boolean,
): Sliced<{ line: ScoredLine; view: View; mix: Mix; standing: number }> {
  const found = [];
  let topScore = 0;
  const clearances = radiiOf(SEARCH_RINGS).map(() => SEARCH_CLEARANCE);
  for (const { mix, worth } of INKS) {
    const view = { ink: yield* greyOf(pixels, mix), plane };
    const ridges = ridgesOf(yield* unwrap(view, SEARCH_RINGS), SEARCH_RINGS, clearances);
    // By their roots, a faint line that runs all the way beats a bold letter.
    const votes = ridges.map((ridge) => worth * Math.sqrt(ridge));
    const lines = yield* scoreLines(
      { votes, weights: new Uint8Array(votes.length) },
      SEARCH_RINGS,
      1,
      HUB.mostMiss,
    );
    const line = bestOf(lines, ({ angleRad, score }) => (isWanted(angleRad) ? score : -1));
    topScore = Math.max(topScore, ...lines.map(({ score }) => score));
    found.push({ line, view, mix });
  }
  const { line, view, mix } = bestOf(found, (each) => each.line.score);
  const body = wholeNumbers(BODY.first, LAST_CLEAR_ROW).map((row) => ({ row, clearance: 6 }));
  return {
    line: { ...line, ...refine(view, refine(view, line, body, HUB.rows), body, HUB.rows) },
    view,
    mix,
    standing: line.score / topScore,
  };
}

/** A needle is the same on both sides, and fades from its middle outwards. Print beside it is neither. */
function withoutPrintBeside(strip: Strip): Strip {
  for (const row of wholeNumbers(-LAST_TIP_ROW, LAST_TIP_ROW)) {
    const values = rowOf(strip, row);
    const middle = values.length >> 1;
    for (let aside = 2, least = 255; aside <= middle; aside++) {
      least = Math.min(least, values[middle - aside]!, values[middle + aside]!);
      values[middle - aside] = values[middle + aside] = least;
    }
  }
  return strip;
}

/** Each row's narrowest clearance that gives nearly all its contrast, steadied by its neighbours'. */
function measure(strip: Strip): (row: number) => TaughtSection {
  const rows = wholeNumbers(-LAST_TIP_ROW, LAST_TIP_ROW).map((row) => {
    const contrasts = wholeNumbers(1, MOST_CLEARANCE).map((clearance) =>
      contrastAt(strip, { row, clearance }),
    );
    const contrast = Math.max(...contrasts);
    return { contrast, clearance: contrasts.findIndex((each) => each >= 0.8 * contrast) + 1 };
  });
  return (row) => {
    const near = rows.slice(Math.max(0, row + LAST_TIP_ROW - 2), row + LAST_TIP_ROW + 3);
    const usual = (key: 'contrast' | 'clearance'): number =>
      quantile(
        near.map((each) => each[key]),
        0.5,
      );
    const clearance = clamp(usual('clearance') + 2, LEAST_CLEARANCE, MOST_CLEARANCE);
    return { row, clearance, contrast: usual('contrast') };
  };
}

/** The needle's two ends, each as far as it shows without a gap, and its usual contrast. */
function endsAlong(view: View, line: Line): Pick<TaughtNeedle, 'tip' | 'tail'> & { usual: number } {
  const strip = stripAlong(view, line);
  const sectionAt = measure(withoutPrintBeside(strip.slice()));
  const usual = meanOf(wholeNumbers(BODY.first, BODY.last).map((row) => sectionAt(row).contrast));
  const shows = ({ contrast }: TaughtSection): boolean => contrast >= SHOWING * usual;
  const isGap = ({ row }: TaughtSection): boolean =>
    Math.max(...rowOf(strip, row, 1)) - Math.min(...rowOf(strip, row)) < SHOWING * usual;
  const runOf = (rows: number[]): TaughtSection[] => {
    const sections = rows.map(sectionAt);
    const start = sections.slice(0, 6).findIndex(shows);
    const end = sections.findIndex((each, at) => at > start && (!shows(each) || isGap(each)));
    return start < 0 ? [] : sections.slice(start, end < 0 ? undefined : end);
  };
  const tail = runOf(wholeNumbers(-LAST_CLEAR_ROW, FIRST_TAIL_ROW).reverse());
  return { usual, tail, tip: runOf(wholeNumbers(BODY.first - 1, LAST_TIP_ROW)) };
}

/** Whether a spot of the dial's plane is on the reference's needle, or in its shadow. */
export function isOnNeedle({
  line,
  tip,
  tail,
}: Pick<TaughtNeedle, 'line' | 'tip' | 'tail'>): (spot: Point) => boolean {
  const [cos, sin] = [Math.cos(line.angleRad), Math.sin(line.angleRad)];
  return ({ x, y }) => {
    const aside = Math.abs(y * cos - x * sin - line.miss) - SHADOW;
    if (aside > MOST_CLEARANCE * COLUMN) return false;
    const row = Math.round((x * cos + y * sin) / ROW);
    const end = row < 0 && tail.length > 0 ? tail : tip;
    if (Math.abs(row) > Math.abs((row < 0 ? tail : tip).at(-1)?.row ?? 0) + 3) return false;
    const section = end[clamp(Math.abs(row) - Math.abs(end[0]?.row ?? 0), 0, end.length - 1)];
    return aside < section!.clearance * COLUMN;
  };
}

/** The dial with the needle painted over in the face's own shade. */
function* printOf({ ink, plane }: View, isNeedle: (spot: Point) => boolean): Sliced<View> {
  const square = boxWarp({ x: 0, y: 0 }, PRINT.radius, PRINT.radius);
  const print = warped([ink], compose(plane, square), PRINT.side, PRINT.side);
  const half = PRINT.side / 2;
  const unitPx = half / PRINT.radius;
  const covered: number[] = [];
  for (let y = 0; y < PRINT.side; y++) {
    for (let x = 0; x < PRINT.side; x++) {
      if (isNeedle({ x: (x + 0.5 - half) / unitPx, y: (y + 0.5 - half) / unitPx }))
        covered.push(y * PRINT.side + x);
    }
    if (y % 16 === 0) yield;
  }
  const shade = quantile(
    covered.map((at) => print.values[at]!),
    0.25,
  );
  for (const at of covered) print.values[at] = shade;
  return { ink: print, plane: boxWarp({ x: half, y: half }, unitPx, unitPx) };
}

function* printRaysOf(
  print: View,
  rings: Rings,
  atRings: readonly TaughtSection[],
): Sliced<Pick<TaughtNeedle, 'blankness' | 'openness'>> {
  const rays = yield* unwrap(print, rings);
  const clearances = atRings.map(({ clearance }) => clearance * COLUMN);
  const ridges = ridgesOf(rays, rings, clearances);
  const size = rays.length;
  const [blankness, openness] = [new Uint8ClampedArray(size), new Uint8ClampedArray(size)];
  for (const [ring, radius] of radiiOf(rings).entries()) {
    const { contrast } = atRings[ring]!;
    const aside = rings.count * raysAside(clearances[ring]!, radius);
    const shade = quantile(
      wholeNumbers(0, RAY_COUNT / 5 - 1).map((ray) => rays[5 * ray * rings.count + ring]!),
      0.4,
    );
    for (let at = ring; at < size; at += rings.count) {
      const before = ridges[(at + size - rings.count) % size]!;
      const ridge = Math.max(before, ridges[at]!, ridges[(at + rings.count) % size]!);
      const beside = Math.max(rays[(at + aside) % size]!, rays[(at + size - aside) % size]!);
      blankness[at] = 255 - (510 * ridge) / contrast;
      openness[at] = blankness[at]! * clamp(1.3 - (2 * (beside - shade)) / contrast, 0.25, 1);
    }
    yield;
  }
  return { blankness, openness };
}

/** Null where no needle that is long and clear enough lies near this angle. */
export function* learnNeedle(
  pixels: Pixels,
  plane: Warp,
  near: { angleRad: number; withinRad: number },
): Sliced<TaughtNeedle | null> {
  const {
    line: rough,
    view,
    mix,
    standing,
  } = yield* strongestLine(
    pixels,
    plane,
    (angleRad) => angleBetween(angleRad, near.angleRad) <= near.withinRad,
  );
  if (standing < LEAST_STANDING) return null;
  yield;
  const first = endsAlong(view, rough);
  yield;
  const line = refine(view, rough, [...first.tail, ...first.tip], HUB.rows);
  const { usual, tip, tail } = endsAlong(view, line);
  const [firstRow, lastRow] = [
    tip[0]?.row ?? 0,
    Math.min(tip.at(-1)?.row ?? 0, LAST_CLEAR_ROW + 1),
  ];
  if (usual < LEAST_CONTRAST || lastRow < LEAST_TIP_ROW) return null;
  yield;

  const step = ((lastRow - firstRow) * ROW) / (RING_COUNT - 1);
  const rings = { first: firstRow * ROW, step, count: RING_COUNT };
  const atRings = radiiOf(rings).map((radius) => tip[Math.round(radius / ROW) - firstRow]!);
  const print = yield* printOf(view, isOnNeedle({ line, tip, tail }));

  const clearanceAt = (row: number): number =>
    Math.max(
      LEAST_CLEARANCE,
      ...[...tip, ...tail]
        .filter((each) => Math.abs(each.row) === row)
        .map((each) => each.clearance),
    );
  const sections = wholeNumbers(-FIRST_TAIL_ROW, lastRow).flatMap((row) =>
    [row, -row].map((each) => ({ row: each, clearance: clearanceAt(row) })),
  );
  // Beyond the tail there is only print, which stays behind when the needle turns.
  const bare = withoutPrintBeside(stripAlong(view, line)).fill(
    0,
    0,
    indexOf((tail.at(-1)?.row ?? 0) - 1, MOST_CLEARANCE + 3),
  );
  return {
    mix,
    line,
    tip,
    tail,
    shape: { sections, outline: outlineOf(bare, sections) },
    rings,
    atRings,
    print,
    ...(yield* printRaysOf(print, rings, atRings)),
  };
}
