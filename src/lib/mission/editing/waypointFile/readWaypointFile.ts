/* Waypoints from other tools, in YAML or CSV. */
import { csvDelimiterOf, readCsvTable } from './csvTable';
import { type Entry, NAME_TITLES, numberAt, titleOf, TITLES } from './entry';
import { headingsOf } from './headings';
import { readYamlTable } from './yamlTable';
import { type IncomingFile, readText } from '../../../base/files';
import type { Point } from '../../../base/geometry/pose';
import type { Clock } from '../../../base/time/clock';
import { runSliced, type Sliced } from '../../../base/time/slices';
import { frameField, MAX_LABEL_LENGTH, poseSchema } from '../../../model/fields';
import { LIMITS } from '../../../model/limits';
import { TOO_MANY_STEPS } from '../../../model/mission';

export interface ImportedWaypoint extends Point {
  label: string;
  theta: number;
}

const WHAT_TO_CHOOSE =
  'Choose a YAML list of waypoints with x, y and yaw, or a CSV whose first row is name, x, y, heading.';

function labelOf({ where, fields }: Entry): string {
  const titles = [...fields.keys()];
  const title = NAME_TITLES.map((form) => titles.find((known) => form.test(known))).find(Boolean);
  const label = (fields.get(title ?? 'id') ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (label.length <= MAX_LABEL_LENGTH) return label;
  throw new Error(`${where}: A name can have ${MAX_LABEL_LENGTH} characters at most.`);
}

/** Nav2's examples say "map", whatever a robot calls its own map's frame. */
function checkFrame(entry: Entry, mapFrame: string): void {
  const frame = frameField.safeParse(entry.fields.get(titleOf(entry, TITLES.frame) ?? '')).data;
  if (frame === undefined || frame === mapFrame || frame === 'map') return;
  throw new Error(
    `${entry.where} is in the frame “${frame}”, but this robot’s map is “${mapFrame}”.`,
  );
}

function placeOf(entry: Entry): Point {
  const [x, y] = [titleOf(entry, TITLES.x), titleOf(entry, TITLES.y)];
  if (!x || !y) throw new Error(`${entry.where} has no x and y.`);
  return { x: numberAt(entry, x, poseSchema.shape.x), y: numberAt(entry, y, poseSchema.shape.y) };
}

function* readWaypoints(text: string, mapFrame: string): Sliced<ImportedWaypoint[]> {
  // A comment above a YAML list may read "# name, x, y, yaw".
  const mayBeYaml = /^ *- |: *[[{\n]/m.test(text);
  const delimiter = csvDelimiterOf(mayBeYaml ? text.replace(/#.*/g, '') : text);
  const table = yield* delimiter ? readCsvTable(text, delimiter) : readYamlTable(text);
  const { entries } = table;
  if (entries.length === 0) throw new Error(`This file holds no waypoints. ${WHAT_TO_CHOOSE}`);
  if (entries.length > LIMITS.missionSteps) throw new Error(`${TOO_MANY_STEPS}.`);
  const places: Omit<ImportedWaypoint, 'theta'>[] = [];
  for (const entry of entries) {
    checkFrame(entry, mapFrame);
    places.push({ label: labelOf(entry), ...placeOf(entry) });
    yield;
  }
  const headings = yield* headingsOf(table);
  return places.map((place, index) => ({ ...place, theta: headings[index]! }));
}

/** Checks the whole file, and rejects at its first fault with words that name the place and cause. */
export async function readWaypointFile(
  clock: Clock,
  file: IncomingFile,
  mapFrame: string,
): Promise<ImportedWaypoint[]> {
  if (file.byteCount > LIMITS.waypointFileBytes) {
    throw new Error(`A file of waypoints can be ${LIMITS.waypointFileBytes / 1024} KB at most.`);
  }
  const text = readText(await file.read()).replace(/\r\n?/g, '\n');
  return runSliced(clock, readWaypoints(text, mapFrame));
}
