/* The fields of a message, a request or a goal, as the robot describes them. */
import { isRecord, type Payload } from './payload';

export interface MessageField {
  name: string;
  /** Such as `double`, or `std_msgs/Header`. */
  type: string;
  isList: boolean;
  /** Its default, as Python prints it. */
  example: string;
  /** Where it holds messages, their fields. */
  fields: readonly MessageField[] | null;
}

interface ValueKind {
  words: string;
  fits(value: unknown): boolean;
  read(example: string): unknown;
}

const readNumber = (example: string): number => Number(example) || 0;

const VALUE_KINDS: [type: RegExp, ValueKind][] = [
  [
    /^bool(ean)?$/,
    {
      words: 'true or false',
      fits: (value) => typeof value === 'boolean',
      read: (example) => example === 'True',
    },
  ],
  [
    /^string$/,
    { words: 'text in quotes', fits: (value) => typeof value === 'string', read: String },
  ],
  [/^u?int\d+$/, { words: 'a whole number', fits: Number.isInteger, read: readNumber }],
  [/^(float\d*|double)$/, { words: 'a number', fits: Number.isFinite, read: readNumber }],
];

const kindOf = ({ type }: MessageField): ValueKind | undefined =>
  VALUE_KINDS.find(([form]) => form.test(type))?.[1];

/** Each field at its default. A header's stamp is left out, so that the bridge sets it. */
export function blankPayload(fields: readonly MessageField[]): Payload {
  const entries = fields.map((field): [string, unknown] => {
    if (field.isList) return [field.name, []];
    if (field.name === 'stamp') return [field.name, undefined];
    const value = field.fields ? blankPayload(field.fields) : kindOf(field)?.read(field.example);
    return [field.name, value];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

const FLOAT32_MAX = 3.4e38;

function rangeOf(type: string): [number, number] | null {
  if (type === 'float' || type === 'float32') return [-FLOAT32_MAX, FLOAT32_MAX];
  const [, unsigned, bits] = /^(u?)int(\d+)$/.exec(type) ?? [];
  if (!bits) return null;
  const count = 2 ** Number(bits);
  return unsigned ? [0, count - 1] : [-count / 2, count / 2 - 1];
}

function valueMismatch(value: unknown, field: MessageField, path: string): string | null {
  // The bridge takes a time in several spellings.
  if (field.type.startsWith('builtin_interfaces/')) return null;
  if (field.fields) {
    if (isRecord(value)) return payloadMismatch(value, field.fields, `${path}.`);
    return `${path} must be an object in { }`;
  }
  const kind = kindOf(field);
  if (kind && !kind.fits(value)) return `${path} must be ${kind.words}`;
  const range = rangeOf(field.type);
  const isInRange = !range || (Number(value) >= range[0] && Number(value) <= range[1]);
  return isInRange ? null : `${path} must be from ${range[0]} to ${range[1]}`;
}

function fieldMismatch(value: unknown, field: MessageField, path: string): string | null {
  if (!field.isList) return valueMismatch(value, field, path);
  const isBase64 = typeof value === 'string' && /^(uint8|octet|char|byte)$/.test(field.type);
  if (!Array.isArray(value)) return isBase64 ? null : `${path} must be a list in [ ]`;
  const faults = value.map((item, index) => valueMismatch(item, field, `${path}.${index}`));
  return faults.find(Boolean) ?? null;
}

/** The first thing that the bridge would refuse. A field that is left out takes its default. */
export function payloadMismatch(
  payload: Payload,
  fields: readonly MessageField[],
  prefix = '',
): string | null {
  for (const [name, value] of Object.entries(payload)) {
    const field = fields.find((known) => known.name === name);
    if (!field) {
      const names = fields.map((known) => known.name).join(', ');
      return `There is no field ${prefix}${name}. ${names ? `Use ${names}` : 'It has no fields'}`;
    }
    const fault = fieldMismatch(value, field, prefix + name);
    if (fault) return fault;
  }
  return null;
}
