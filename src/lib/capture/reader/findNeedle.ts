/* Finds the taught needle on an aligned dial, and declines wherever something else could be it. */
import { SHOWING, type TaughtNeedle, type TaughtSection } from './learnNeedle';
import {
  angleBetween,
  type Line,
  ridgesOf,
  type ScoredLine,
  scoreLines,
  unwrap,
  type View,
} from './rays';
import {
  COLUMN,
  contrastAt,
  outlineOf,
  refine,
  rowOf,
  type Section,
  type Strip,
  stripAlong,
} from './strip';
import { clamp } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';
import type { FaceFit } from '../subject/face';
import { dot, meanOf, quantile, wholeNumbers } from '../subject/numbers';

/** Of the taught contrast: where a spot begins to count as needle, and where it counts in full. */
const VOTE = { from: 0.1, full: 0.45 };
/** Of a line. One that lies on print nearly all the way cannot score in full. */
const LEAST_BLANK_SHARE = 0.6;
const LEAST_SCORE = 0.55;
const LEAST_LEAD = 0.2;
/** Lines nearer than this are the same needle, or its shadow. */
const APART_RAD = 0.2;
const MOST_MISS = 0.11;
/** How much a row counts where the dial's print lies in it. */
const ON_PRINT = 0.15;
const LEAST_SHOWN = { whole: 0.7, root: 0.5, point: 0.4, tail: 0.3 };
const MOST_SHOWN_BEYOND = { tail: 0.55, point: 0.75 };
/** Past the needle's two ends, out over the rim and the wall. A cable comes near 1, and print stays under half. */
const RUN_ON = { most: 0.65, gapRows: 3, lastRow: 41, reach: 6, doubt: 20 };
/** Above `sure`, no cable comes near. A lead is over the same line's other end, or over another line. */
const LIKENESS = { least: 0.6, sure: 0.9, leadOverEnd: 0.05, leadOverRival: 0.15, withLead: 0.78 };
/** The face's match and the needle's together: each may be doubtful, and not both. */
const LEAST_OF_BOTH = 1.35;
/** Seen from aside, a needle shifts along itself too. */
const SHIFT_ROWS = [-2, 0, 2];
const LAST_FACE_ROW = 24;

/** The best first, and each apart from those before it. */
function* candidatesOf(needle: TaughtNeedle, view: View, gain: number): Sliced<ScoredLine[]> {
  const { rings, atRings, blankness, openness } = needle;
  const clearances = atRings.map(({ clearance }) => clearance * COLUMN);
  const ridges = ridgesOf(yield* unwrap(view, rings), rings, clearances);
  const [votes, weights] = [new Uint8Array(ridges.length), Uint8Array.from(openness)];
  atRings.forEach(({ contrast }, ring) => {
    const from = VOTE.from * gain * contrast;
    const range = (VOTE.full - VOTE.from) * gain * contrast;
    for (let at = ring; at < votes.length; at += rings.count) {
      if (ridges[at]! <= from) continue;
      const share = Math.min(1, (ridges[at]! - from) / range);
      votes[at] = share * blankness[at]!;
      weights[at] = share * blankness[at]! + (1 - share) * openness[at]!;
    }
  });
  yield;
  const all = yield* scoreLines({ votes, weights }, rings, 255 * LEAST_BLANK_SHARE * rings.count);
  const peaks = all.filter(({ score }, ray) =>
    [-2, -1, 1, 2].every((aside) => all.at((ray + aside) % all.length)!.score <= score),
  );
  const lines: ScoredLine[] = [];
  for (const line of peaks.sort((one, other) => other.score - one.score)) {
    if (lines.every(({ angleRad }) => angleBetween(angleRad, line.angleRad) > APART_RAD))
      lines.push(line);
  }
  return lines;
}

/** What lies along a line in the photo, and how far each row can be believed. */
interface Sight {
  strip: Strip;
  weightOf(section: Section): number;
}

function sightAlong({ print, atRings }: TaughtNeedle, view: View, line: Line): Sight {
  const printed = stripAlong(print, line);
  const most = 0.35 * atRings[atRings.length >> 1]!.contrast;
  return {
    strip: stripAlong(view, line),
    weightOf({ row, clearance }) {
      const boldness =
        Math.max(...rowOf(printed, row, clearance)) - Math.min(...rowOf(printed, row));
      return boldness > most ? ON_PRINT : 1;
    },
  };
}

/** `doubt` is a weight on the side of no, for where print leaves little to go by. */
function shareOf<Row extends Section>(
  { weightOf }: Sight,
  sections: readonly Row[],
  isSo: (section: Row) => boolean,
  doubt = 0,
): number {
  let [yes, all] = [0, doubt];
  for (const section of sections) {
    const weight = weightOf(section);
    all += weight;
    if (isSo(section)) yes += weight;
  }
  return yes / all;
}

/** How much brighter the line is than the face nearby, even where print lies beside it. */
const heightAt = (strip: Strip, { row }: Section, reach: number): number =>
  Math.max(...rowOf(strip, row, reach)) - Math.min(...rowOf(strip, row, 10));

/** How like the taught needle the line is, with its tip ahead (1) or behind (-1). */
function likeness({ shape }: TaughtNeedle, { strip, weightOf }: Sight, direction: 1 | -1): number {
  const sectionsAt = (shift: number): Section[] =>
    shape.sections.map(({ row, clearance }) => ({ row: direction * row + shift, clearance }));
  const weights = sectionsAt(0).map(weightOf);
  const product = (one: number[][], other: number[][]): number =>
    dot(
      weights,
      one.map((row, at) => dot(row, other[at]!)),
    );
  const taughtSize = product(shape.outline, shape.outline);
  const scores = SHIFT_ROWS.map((shift) => {
    const seen = outlineOf(strip, sectionsAt(shift));
    return product(seen, shape.outline) / Math.sqrt(product(seen, seen) * taughtSize) || 0;
  });
  return Math.max(...scores);
}

/** How much of the face behind the tail the line goes on over, as a cable across the dial does. */
function shareBeyondTail({ tail, atRings }: TaughtNeedle, sight: Sight): number {
  const { strip } = sight;
  const contrast = quantile(
    atRings.map((section) => contrastAt(strip, section)),
    0.5,
  );
  const beyond = wholeNumbers(-LAST_FACE_ROW, (tail.at(-1)?.row ?? -4) - 3);
  const sections = beyond.map((row) => ({ row, clearance: 3 }));
  const level = quantile(
    atRings.map(({ row }) => Math.max(...rowOf(strip, row, 1))),
    0.25,
  );
  // Over something as dark as itself, a cable would go on unseen.
  const goesOn = (section: Section): boolean =>
    heightAt(strip, section, 3) > 0.45 * contrast ||
    Math.min(...rowOf(strip, section.row, 3)) > level - 0.25 * contrast;
  return shareOf(sight, sections, goesOn, 1);
}

/** The same beyond its point, where there is the rim and the wall. */
function shareBeyondPoint({ tip, atRings }: TaughtNeedle, { strip }: Sight): number {
  const contrast = quantile(
    atRings.map((section) => contrastAt(strip, section)),
    0.5,
  );
  const { clearance } = atRings.at(-1)!;
  const first = tip.at(-1)!.row + 2;
  const rows = wholeNumbers(first, first + 9);
  return meanOf(rows.map((row) => Number(contrastAt(strip, { row, clearance }) > 0.35 * contrast)));
}

/**
 * How far the line keeps its shade past both ends of the taught needle. A row counts by how well it
 * would show there, so a dark wall hides no dark cable. The line is fitted to its tip alone, since
 * print that passes for a tail pulls it off a cable.
 */
function shareRunningOn({ tip, tail, atRings }: TaughtNeedle, view: View, line: Line): number {
  const strip = stripAlong(view, refine(view, refine(view, line, atRings), atRings));
  const shadeAt = (row: number): number => Math.max(...rowOf(strip, row, 1));
  const shade = quantile(
    atRings.map(({ row }) => shadeAt(row)),
    0.5,
  );
  const { gapRows, lastRow, reach } = RUN_ON;
  let [shown, possible] = [0, RUN_ON.doubt];
  for (const row of [
    ...wholeNumbers(-lastRow, (tail.at(-1)?.row ?? -4) - gapRows),
    ...wholeNumbers(tip.at(-1)!.row + gapRows, lastRow),
  ]) {
    const values = rowOf(strip, row, reach);
    const [left, right] = [values.subarray(0, reach - 1), values.subarray(reach + 2)];
    const ground = Math.max(Math.min(...left), Math.min(...right));
    const room = Math.max(0, shade - ground);
    shown += clamp(shadeAt(row) - ground, 0, room);
    possible += room;
  }
  return shown / possible;
}

/** Whether the whole needle shows, from the hub to its point. */
function isWhole(needle: TaughtNeedle, sight: Sight, gain: number): boolean {
  const { tail, atRings } = needle;
  const shows = (section: TaughtSection): boolean => {
    const least = SHOWING * gain * section.contrast;
    if (contrastAt(sight.strip, section) >= least) return true;
    return sight.weightOf(section) === ON_PRINT && heightAt(sight.strip, section, 1) >= 2 * least;
  };
  const shown = (sections: readonly TaughtSection[]): number => shareOf(sight, sections, shows);
  return (
    shown(atRings) >= LEAST_SHOWN.whole &&
    shown(atRings.slice(0, 4)) >= LEAST_SHOWN.root &&
    shown(atRings.slice(-6)) >= LEAST_SHOWN.point &&
    (tail.length < 3 || shown(tail) >= LEAST_SHOWN.tail)
  );
}

interface Examined {
  line: Line;
  sight: Sight;
  ahead: number;
  behind: number;
}

function* examine(needle: TaughtNeedle, view: View, rough: Line): Sliced<Examined> {
  const line = refine(view, refine(view, rough, needle.atRings), [...needle.tail, ...needle.tip]);
  yield;
  const sight = sightAlong(needle, view, line);
  return { line, sight, ahead: likeness(needle, sight, 1), behind: likeness(needle, sight, -1) };
}

function isNeedle(
  needle: TaughtNeedle,
  { line, sight, ahead, behind }: Examined,
  face: FaceFit,
): boolean {
  return (
    isWhole(needle, sight, face.gain) &&
    ahead >= Math.max(LIKENESS.least, LEAST_OF_BOTH - face.printScore) &&
    2 * ahead - behind >= LIKENESS.withLead &&
    Math.abs(line.miss - needle.line.miss) <= MOST_MISS &&
    shareBeyondPoint(needle, sight) <= MOST_SHOWN_BEYOND.point &&
    (ahead >= LIKENESS.sure || shareBeyondTail(needle, sight) <= MOST_SHOWN_BEYOND.tail)
  );
}

export function* findNeedle(
  needle: TaughtNeedle,
  view: View,
  face: FaceFit,
): Sliced<Line | 'noNeedle' | 'unsure'> {
  const [best, ...others] = yield* candidatesOf(needle, view, face.gain);
  if (!best || best.score < LEAST_SCORE) return 'noNeedle';
  const isOtherEnd = ({ angleRad }: Line): boolean =>
    angleBetween(angleRad, best.angleRad + Math.PI) < 1.5 * APART_RAD;
  const leadsTip = ({ ahead, behind }: Examined): boolean => ahead >= behind + LIKENESS.leadOverEnd;
  let found = yield* examine(needle, view, best);
  // A long tail can stand out more than the tip.
  const otherEnd = others.find((line) => isOtherEnd(line) && line.score >= LEAST_SCORE);
  if (!leadsTip(found) && otherEnd) found = yield* examine(needle, view, otherEnd);
  if (!leadsTip(found)) return 'unsure';
  if (!isNeedle(needle, found, face)) return 'noNeedle';
  yield;
  if (shareRunningOn(needle, view, found.line) > RUN_ON.most) return 'noNeedle';
  for (const rival of others.filter(
    (line) => !isOtherEnd(line) && line.score > best.score - LEAST_LEAD,
  )) {
    const { ahead } = yield* examine(needle, view, rival);
    if (found.ahead < LIKENESS.sure || ahead > found.ahead - LIKENESS.leadOverRival)
      return 'unsure';
  }
  return found.line;
}
