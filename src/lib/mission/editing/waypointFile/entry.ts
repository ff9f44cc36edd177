import type { z } from 'zod';

/** One waypoint as a file has it, whichever its layout: the text of each field, by plain title. */
export interface Entry {
  /** For a message: "Row 3". */
  where: string;
  fields: Map<string, string>;
}

export interface WaypointTable {
  entries: Entry[];
  /** What a yaw without a unit is in, where its values allow either. Null where nothing says. */
  usualUnit: 'rad' | null;
}

/** "X (m)" and "x_m" both read "x m". */
export function plainTitle(title: string): string {
  return title
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_.()[\]]+/g, ' ')
    .trim();
}

const axis = (name: string): RegExp =>
  new RegExp(`^((pose |pos |position )*|p)${name}( m| metres| meters)?$`);
const part = (name: string): RegExp => new RegExp(`^(q ?|quat |(pose )?orientation |ori )${name}$`);

export const TITLES = {
  x: axis('x'),
  y: axis('y'),
  heading: /^(heading|yaw|theta|angle|orientation)( ?°| deg| degrees| rad| radians)?$/,
  frame: /^(header )?frame( id)?$/,
  qx: part('x'),
  qy: part('y'),
  qz: part('z'),
  qw: part('w'),
};

/** The likelier first. */
export const NAME_TITLES = [
  /(^| )(name|label)$/,
  /^(waypoint|location|place|point|station|stop|spot|room|goal|title)$/,
];

export function titleOf({ fields }: Entry, form: RegExp): string | undefined {
  const [title, other] = [...fields.keys()].filter((known) => form.test(known));
  if (other) throw new Error(`“${title}” and “${other}” say the same. Remove one.`);
  return title;
}

export function numberAt(entry: Entry, title: string, field: z.ZodType<number>): number {
  const text = entry.fields.get(title)?.trim() ?? '';
  const typed = text.replace(/°$/, '');
  const { data, error } = field.safeParse(
    /^-?[\d.]+e[+-]?\d+$/i.test(typed) ? Number(typed) : typed,
  );
  if (!error) return data;
  throw new Error(`${entry.where}, ${title} “${text}”: ${error.issues[0]?.message}.`);
}
