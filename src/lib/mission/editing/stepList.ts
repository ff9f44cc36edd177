/* Changes to the order of a mission's flat list of steps. None changes the list it is given. */
import { standInName, type StepDraft, waypointAt, type WaypointDraft } from './stepDraft';
import type { Pose2D } from '../../base/geometry/pose';

type Steps = readonly StepDraft[];

export type Direction = 'up' | 'down';

/** Indexes into the steps; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

function nextWaypointIndex(steps: Steps, after: number): number {
  let index = after + 1;
  while (index < steps.length && steps[index]?.type !== 'waypoint') index++;
  return index;
}

/** A waypoint with its steps, or any other step alone. */
export function blockAt(steps: Steps, index: number): Span {
  const isWaypoint = steps[index]?.type === 'waypoint';
  return { start: index, end: isWaypoint ? nextWaypointIndex(steps, index) : index + 1 };
}

function insertAt(steps: Steps, index: number, added: Steps): Steps {
  return [...steps.slice(0, index), ...added, ...steps.slice(index)];
}

export function without(steps: Steps, { start, end }: Span): Steps {
  return [...steps.slice(0, start), ...steps.slice(end)];
}

/** A waypoint goes past the steps of the one before it, so that it takes none of them over. */
export function insertAfter(steps: Steps, index: number, added: Steps): Steps {
  const isWaypoint = added[0]?.type === 'waypoint';
  return insertAt(steps, isWaypoint ? nextWaypointIndex(steps, index) : index + 1, added);
}

/** `to` is where the span starts afterwards. */
export function moveSpan(steps: Steps, span: Span, to: number): Steps {
  return insertAt(without(steps, span), to, steps.slice(span.start, span.end));
}

/** Where the block at an index can start, in order. A waypoint never takes over another's steps. */
function landingPlaces(steps: Steps, index: number): number[] {
  const rest = without(steps, blockAt(steps, index));
  const isWaypoint = steps[index]?.type === 'waypoint';
  const places = rest.flatMap(({ type }, at) => (!isWaypoint || type === 'waypoint' ? [at] : []));
  return [...places, rest.length];
}

/** Where a block starts once it has passed its neighbour, or null where it has none that way. */
export function shiftedStart(steps: Steps, index: number, direction: Direction): number | null {
  const places = landingPlaces(steps, index);
  return places[places.indexOf(index) + (direction === 'up' ? -1 : 1)] ?? null;
}

/** Runs know a waypoint by its id, so a copy starts with no history. */
export function copiesOf<Step extends StepDraft>(
  steps: readonly Step[],
  newId: () => string,
): Step[] {
  return steps.map((step) => ({ ...step, id: newId() }));
}

/** For each step, the number of the waypoint that it is or belongs to; 0 before the first. */
export function waypointNumbers(steps: Steps): number[] {
  let count = 0;
  return steps.map(({ type }) => (type === 'waypoint' ? ++count : count));
}

/** A waypoint without a name gets one, since runs, photos and reports all go by it. */
export function withNames<Step extends StepDraft>(steps: readonly Step[]): Step[] {
  const taken = new Set(steps.map(({ label }) => label));
  const numbers = waypointNumbers(steps);
  return steps.map((step, index) => {
    if (step.type !== 'waypoint' || step.label !== '') return step;
    let number = numbers[index]!;
    while (taken.has(standInName(number))) number++;
    taken.add(standInName(number));
    return { ...step, label: standInName(number) };
  });
}

/** One more waypoint for the end, with the rules and the first capture of the one before it. */
export function nextWaypoint(steps: Steps, pose: Pose2D, newId: () => string): StepDraft[] {
  const last = steps.filter((step) => step.type === 'waypoint').at(-1);
  if (!last) return [waypointAt(newId(), pose)];
  const waypoint = { ...last, id: newId(), label: '', pose, bookmarkId: null };
  const capture = steps.slice(steps.indexOf(last)).find(({ type }) => type === 'capture');
  return capture ? [waypoint, { ...capture, id: newId(), label: '' }] : [waypoint];
}

/** The waypoints that have a place, each with its number. */
export function placedWaypoints(
  steps: Steps,
): (WaypointDraft & { pose: Pose2D; number: number })[] {
  return steps
    .filter((step) => step.type === 'waypoint')
    .flatMap(({ pose, ...step }, index) => (pose ? [{ ...step, pose, number: index + 1 }] : []));
}

/** With fewer waypoints, a phone has room for a row for every step. */
const FOLDS_FROM_WAYPOINTS = 3;

/** The steps that each row of the list stands for. A waypoint's are folded into it unless one is open. */
export function foldedRows(steps: Steps, openId: string | null): Span[] {
  const folds = steps.filter(({ type }) => type === 'waypoint').length >= FOLDS_FROM_WAYPOINTS;
  const rows: Span[] = [];
  for (let start = 0; start < steps.length; start = rows.at(-1)!.end) {
    const block = blockAt(steps, start);
    const isOpen = steps.slice(start, block.end).some(({ id }) => id === openId);
    rows.push(folds && !isOpen ? block : { start, end: start + 1 });
  }
  return rows;
}

/** A drag of the row at `rowIndex`, in rows. `starts` has the step that each place would make it. */
export function rowDragOf(
  steps: Steps,
  rows: readonly Span[],
  rowIndex: number,
): { block: Span; lifted: Span; places: number[]; starts: number[] } {
  const block = blockAt(steps, rows[rowIndex]!.start);
  const size = block.end - block.start;
  const rest = rows.filter(({ start }) => start < block.start || start >= block.end);
  const starts = [
    ...rest.map(({ start }) => (start < block.start ? start : start - size)),
    steps.length - size,
  ];
  const allowed = new Set(landingPlaces(steps, block.start));
  return {
    block,
    lifted: { start: rowIndex, end: rowIndex + rows.length - rest.length },
    places: starts.flatMap((start, place) => (allowed.has(start) ? [place] : [])),
    starts,
  };
}
