/* Waypoints from other tools: the YAML that Nav2's RViz panel saves, or a spreadsheet's CSV. */
import Papa from 'papaparse';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import { type IncomingFile, readText } from '../../base/files';
import { type Point, wrapAngle } from '../../base/geometry/pose';
import { unitQuaternion, yawOf } from '../../base/geometry/transform';
import { MAX_LABEL_LENGTH, numberField, poseSchema } from '../../model/fields';
import { LIMITS } from '../../model/limits';
import { TOO_MANY_STEPS } from '../../model/mission';

export interface ImportedWaypoint extends Point {
  label: string;
  theta: number;
}

const rvizFileSchema = z.object({ waypoints: z.map(z.unknown(), z.unknown()) });
const rvizWaypointSchema = z.object({
  pose: z.tuple([poseSchema.shape.x, poseSchema.shape.y, z.number()]),
  orientation: z.tuple([z.number(), z.number(), z.number(), z.number()]),
});

const asObject = (node: unknown): unknown =>
  node instanceof Map ? Object.fromEntries(node) : node;

function readRvizYaml(text: string): ImportedWaypoint[] {
  let root: unknown;
  try {
    // As maps, since an object would put keys that are numbers in another order.
    root = parseYaml(text, { mapAsMap: true, logLevel: 'error' });
  } catch (cause) {
    const line = (cause as { linePos?: { line: number }[] }).linePos?.[0]?.line ?? 1;
    throw new Error(`Line ${line}: This is not valid YAML, or repeats a name.`, { cause });
  }
  const entries = rvizFileSchema.safeParse(asObject(root)).data?.waypoints;
  if (!entries) throw new Error('This YAML is not laid out as Nav2’s RViz panel saves waypoints.');
  return [...entries].map(([key, entry]) => {
    const { pose, orientation } = rvizWaypointSchema.safeParse(asObject(entry)).data ?? {};
    // The panel writes w first, unlike a ROS message.
    const [w = 0, x = 0, y = 0, z = 0] = orientation ?? [];
    const rotation = unitQuaternion({ x, y, z, w });
    if (!pose || !rotation) {
      throw new Error(
        `${key}: It needs a pose of x, y and z, and an orientation of w, x, y and z.`,
      );
    }
    const label = /^waypoint\d+$/.test(String(key)) ? '' : String(key);
    return { label, x: pose[0], y: pose[1], theta: yawOf(rotation) };
  });
}

const COLUMNS = {
  label: /^(name|label|waypoint|waypoint name)$/,
  x: /^x( m| metres| meters)?$/,
  y: /^y( m| metres| meters)?$/,
  heading: /^(heading|yaw|theta)( °| deg| degrees| rad| radians)?$/,
};

const headingField = numberField({ min: -360, max: 360 });

/** "X (m)" and "x_m" both read "x m". */
const plainTitle = (cell: string): string =>
  cell
    .toLowerCase()
    .replace(/[\s_()[\]]+/g, ' ')
    .trim();

const isHeader = (row: readonly string[]): boolean =>
  [COLUMNS.x, COLUMNS.y].every((form) => row.some((cell) => form.test(plainTitle(cell))));

/** The delimiter is the one that shows the header, which a title above it does not disturb. */
function findTable(text: string): { rows: string[][]; headerIndex: number; delimiter: string } {
  for (const delimiter of [',', ';', '\t']) {
    const { data: rows, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
      delimiter,
    });
    const headerIndex = rows.findIndex(isHeader);
    if (headerIndex < 0) continue;
    if (errors[0]) throw new Error(`Row ${(errors[0].row ?? 0) + 1}: A quote (") is out of place.`);
    return { rows, headerIndex, delimiter };
  }
  throw new Error(
    'Choose the YAML that Nav2’s RViz panel saves, or a CSV whose first row is name, x, y, heading.',
  );
}

function readCsv(text: string): ImportedWaypoint[] {
  const { rows, headerIndex, delimiter } = findTable(text);
  const titles = rows[headerIndex]!.map(plainTitle);
  const titleOf = (column: keyof typeof COLUMNS): string | undefined => {
    const [title, other] = titles.filter((known) => COLUMNS[column].test(known));
    if (other) throw new Error(`The columns “${title}” and “${other}” say the same. Remove one.`);
    return title;
  };
  const headingTitle = titleOf('heading');
  if (!headingTitle) throw new Error('Add a column “heading”, in degrees from +x towards +y.');

  const waypoints = rows.flatMap((row, index) => {
    if (index <= headerIndex || row.join('').trim() === '' || isHeader(row)) return [];
    if (row.slice(titles.length).join('').trim() !== '') {
      throw new Error(`Row ${index + 1} has more cells than the header.`);
    }
    const cell = (column: keyof typeof COLUMNS): string =>
      row[titles.indexOf(titleOf(column)!)]?.trim() ?? '';
    if (/^(total|sum)$/i.test(cell('label'))) {
      throw new Error(`Row ${index + 1} looks like a total, not a place. Remove or rename it.`);
    }
    const read = (column: keyof typeof COLUMNS, field: z.ZodType<number>): number => {
      // A spreadsheet parts cells with semicolons where the comma is its decimal mark.
      const typed = (delimiter === ';' ? cell(column).replace(',', '.') : cell(column)).replace(
        /°$/,
        '',
      );
      const { data, error } = field.safeParse(
        /^-?[\d.]+e[+-]?\d+$/i.test(typed) ? Number(typed) : typed,
      );
      if (!error) return data;
      throw new Error(
        `Row ${index + 1}, ${column} “${cell(column)}”: ${error.issues[0]?.message}.`,
      );
    };
    const { x, y } = poseSchema.shape;
    return [
      {
        label: cell('label'),
        x: read('x', x),
        y: read('y', y),
        angle: read('heading', headingField),
      },
    ];
  });

  const angles = waypoints.map(({ angle }) => Math.abs(angle));
  const mayBeRadians = angles.every((angle) => angle < 7) && !angles.every(Number.isInteger);
  if (mayBeRadians && !headingTitle.includes(' ')) {
    throw new Error(
      `These headings could be degrees or radians. Name the column “${headingTitle} (deg)” or “${headingTitle} (rad)”.`,
    );
  }
  const radiansPerUnit = headingTitle.includes(' rad') ? 1 : Math.PI / 180;
  return waypoints.map(({ angle, ...place }) => ({
    ...place,
    theta: wrapAngle(angle * radiansPerUnit),
  }));
}

/** Checks the whole file, and rejects at its first fault with words that name the place and cause. */
export async function readWaypointFile(file: IncomingFile): Promise<ImportedWaypoint[]> {
  if (file.byteCount > LIMITS.waypointFileBytes) {
    throw new Error(`A file of waypoints can be ${LIMITS.waypointFileBytes / 1024} KB at most.`);
  }
  const text = readText(await file.read());
  const waypoints = /^["']?waypoints["']? *:/m.test(text) ? readRvizYaml(text) : readCsv(text);
  if (waypoints.length === 0) throw new Error('This file holds no waypoints.');
  if (waypoints.length > LIMITS.missionSteps) throw new Error(`${TOO_MANY_STEPS}.`);
  const wordy = waypoints.findIndex(({ label }) => label.length > MAX_LABEL_LENGTH);
  if (wordy < 0)
    return waypoints.map((one) => ({
      ...one,
      label: one.label.replace(/[\s\p{Cc}]+/gu, ' ').trim(),
    }));
  throw new Error(`Waypoint ${wordy + 1}: A name can have ${MAX_LABEL_LENGTH} characters at most.`);
}
