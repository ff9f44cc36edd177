/* Schemas for single values. Each takes what people type and what is stored, and gives one form. */
import { z } from 'zod';

export const idField = z.string().min(1).max(64);

export const MAX_LABEL_LENGTH = 120;

export const shortText = z
  .string()
  .trim()
  .max(MAX_LABEL_LENGTH, `Use ${MAX_LABEL_LENGTH} characters at most`);

export const labelField = (what: string): z.ZodString => shortText.min(1, `Enter ${what}`);

interface NumberRange {
  min: number;
  max: number;
  unit?: string;
  isWhole?: boolean;
  /** For a range too wide to be worth naming. */
  hint?: string;
}

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL = /^[+-]?[1-9]\d{0,2},\d{3}$/;

export function numberField(range: NumberRange): z.ZodType<number, string | number> {
  const { min, max, unit, isWhole = false } = range;
  const hint =
    range.hint ??
    `Enter a ${isWhole ? 'whole ' : ''}number from ${min} to ${max}${unit ? ` ${unit}` : ''}`;
  return z.union([z.string(), z.number()], hint).transform((typed, context) => {
    const refuse = (message: string): never => {
      context.addIssue(message);
      return z.NEVER;
    };
    let value = typed;
    if (typeof value === 'string') {
      const text = value.normalize('NFKC').replace('−', '-').trim();
      if (THOUSANDS_OR_DECIMAL.test(text)) {
        return refuse(
          `${text} can be read two ways: write ${text.replace(',', '')} or ${text.replace(',', '.')}`,
        );
      }
      value = DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
    }
    const isInRange = value >= min && value <= max;
    return isInRange && (!isWhole || Number.isInteger(value)) ? value : refuse(hint);
  });
}

/** Left empty, it is null. */
export function optionalNumberField(
  range: NumberRange,
): z.ZodType<number | null, string | number | null | undefined> {
  return z
    .union([z.string(), z.number()], 'Enter a number')
    .nullish()
    .transform((typed) => (String(typed ?? '').trim() === '' ? null : typed))
    .pipe(numberField(range).nullable());
}

const ROS_NAME = /^(\/[A-Za-z_]\w*)+$/;
const ROS_NAME_HINT = 'Use letters, digits and _ between slashes, with no digit first';

function withLeadingSlash(typed: string): string {
  const bare = typed.trim().replace(/^\/+|\/+$/g, '');
  return bare === '' ? '' : `/${bare}`;
}

/** A topic, service, action or namespace that may be left empty. */
export const optionalRosNameField = z
  .string()
  .max(255, 'Use 255 characters at most')
  .transform(withLeadingSlash)
  .refine((name) => name === '' || ROS_NAME.test(name), ROS_NAME_HINT);

/** Two leading slashes are kept: they put a name outside the robot's namespace. */
export const rosNameField = z.string().transform((typed, context) => {
  const { data: name, error } = optionalRosNameField.safeParse(typed);
  if (!name) context.addIssue(error?.issues[0]?.message ?? 'Enter a name');
  return typed.trim().startsWith('//') ? `/${name}` : (name ?? z.NEVER);
});

/** tf2 refuses a frame with a leading slash. */
export const frameField = z
  .string()
  .transform((typed) => typed.trim().replace(/^\/+/, ''))
  .refine((frame) => /^\S{1,255}$/.test(frame), 'Enter a frame name, such as map');

const TYPE_EXAMPLES = {
  msg: 'std_msgs/msg/String',
  srv: 'std_srvs/srv/Trigger',
  action: 'nav2_msgs/action/Spin',
} as const;

/** Takes `pkg/Name` or `pkg/kind/Name`, and gives the second. */
export function rosTypeField(kind: keyof typeof TYPE_EXAMPLES): z.ZodType<string, string> {
  const form = new RegExp(`^([a-z]\\w*)/(?:${kind}/)?([A-Z]\\w*)$`);
  return z
    .string()
    .trim()
    .regex(form, `Enter a type such as ${TYPE_EXAMPLES[kind]}`)
    .transform((type) => type.replace(form, `$1/${kind}/$2`));
}

const coordinateField = numberField({ min: -10_000_000, max: 10_000_000, unit: 'm' });

const mapIds = { mapId: idField.optional(), madeOn: idField.optional() };

export const poseSchema = z.object({
  x: coordinateField,
  y: coordinateField,
  theta: z.number(),
  frame: frameField,
  ...mapIds,
});

export const pointSchema = z.object({ x: z.number(), y: z.number() });

/** As a robot gave it, in whatever frame it named. */
export const measuredPoseSchema = pointSchema.extend({
  theta: z.number(),
  frame: z.string(),
  ...mapIds,
});

export const offsetSchema = z.object({ distanceM: z.number(), turnRad: z.number() });
