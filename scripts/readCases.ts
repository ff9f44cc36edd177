import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { systemClock } from '@/lib/base/time/clock';
import { runWhole } from '@/lib/base/time/slices';
import { greyOf, type Pixels } from '@/lib/capture/pixels';
import {
  lookIn,
  readDialIn,
  type ReaderTools,
  readStateIn,
  type SearchedPhoto,
  teachDial,
} from '@/lib/capture/reader/instrument';
import type { Example } from '@/lib/capture/reader/state';
import { assess, studyReference } from '@/lib/capture/subject/assess';
import type { Dial, Spot } from '@/lib/model/dial';
import type { Box } from '@/lib/model/photo';
import type { ReadingValue } from '@/lib/model/scale';

import { boxOf, edgesSchema } from './casesCommand';
import { decodePixels, nodeImaging } from '../cli/imaging';

const pointSchema = z.tuple([z.number(), z.number()]);
const photoSchema = z.object({ file: z.string(), box: edgesSchema.nullish() });
const common = {
  id: z.string(),
  reference: z.string(),
  box: edgesSchema,
  photos: z.array(photoSchema),
};

const dialCaseSchema = z.object({
  ...common,
  kind: z.literal('dial'),
  range: pointSchema.optional(),
  wraps: z.boolean().optional(),
  calibration: z.object({
    centre: pointSchema,
    scale: z.array(z.object({ at: pointSchema, value: z.number() })).min(3),
    value: z.number(),
  }),
});
const stateCaseSchema = z.object({
  ...common,
  kind: z.literal('state'),
  taught: z.array(photoSchema.extend({ value: z.string() })),
});
const casesSchema = z.object({
  instruments: z.array(z.discriminatedUnion('kind', [dialCaseSchema, stateCaseSchema])),
});

type Listed = z.output<typeof photoSchema>;
type Reader = (photo: Listed) => Promise<ReadingValue | null>;

interface Scene {
  tools: ReaderTools;
  reference: SearchedPhoto & { subjectBox: Box };
  /** With its listed box, or else with what the app's search finds. */
  open(photo: Listed): SearchedPhoto;
}

function sceneOf(folder: string, { reference, box }: z.output<z.ZodObject<typeof common>>): Scene {
  const bytesOf = (file: string): Uint8Array => readFileSync(join(folder, file));
  const pixels = decodePixels(bytesOf(reference));
  const marked = boxOf(box, pixels);
  const studied = runWhole(studyReference(runWhole(greyOf(pixels)), marked));
  const named = (filePath: string, { width, height }: Pixels): SearchedPhoto => ({
    filePath,
    width,
    height,
    subjectBox: null,
  });
  return {
    tools: { imaging: nodeImaging({ read: async (file) => bytesOf(file) }), clock: systemClock },
    reference: { ...named(reference, pixels), subjectBox: marked },
    open({ file, box: given }) {
      const photo = decodePixels(bytesOf(file));
      if (given) return { ...named(file, photo), subjectBox: boxOf(given, photo) };
      return { ...named(file, photo), ...runWhole(assess(runWhole(greyOf(photo)), studied)) };
    },
  };
}

function dialOf(
  { calibration, range, wraps }: z.output<typeof dialCaseSchema>,
  scene: Scene,
): Dial {
  const { width, height } = scene.reference;
  const spotOf = ([x, y]: [number, number]): Spot => ({ x: x / width, y: y / height });
  const marks = calibration.scale.map(({ at, value }) => ({ ...spotOf(at), value }));
  // A scale that goes all the way round ends on the mark where it began.
  if (wraps && range) marks.push({ ...marks[0]!, value: marks[0]!.value + range[1] - range[0] });
  return { hub: spotOf(calibration.centre), marks, value: calibration.value };
}

async function dialReader(listed: z.output<typeof dialCaseSchema>, scene: Scene): Promise<Reader> {
  const taught = await teachDial(scene.tools, scene.reference, dialOf(listed, scene));
  if (typeof taught === 'string') return async () => null;
  return async (photo) => {
    const answer = await readDialIn(scene.tools, taught, scene.open(photo));
    return answer.kind === 'value' ? answer.value : null;
  };
}

async function stateReader(
  { taught }: z.output<typeof stateCaseSchema>,
  scene: Scene,
): Promise<Reader> {
  const marked = scene.reference.subjectBox;
  const examples: Example[] = [];
  for (const photo of taught) {
    const look = await lookIn(scene.tools, scene.open(photo), marked);
    if (look) examples.push({ state: photo.value, look });
  }
  return async (photo) => {
    const answer = await readStateIn(scene.tools, { examples, marked }, scene.open(photo));
    return answer.kind === 'state' ? answer.state : null;
  };
}

interface Result {
  instrument: string;
  file: string;
  value: ReadingValue | null;
}

export async function* readCases(
  folder: string,
  cases: unknown = JSON.parse(readFileSync(join(folder, 'cases.json'), 'utf8')),
): AsyncGenerator<Result> {
  for (const listed of casesSchema.parse(cases).instruments) {
    const scene = sceneOf(folder, listed);
    const read = await (listed.kind === 'dial'
      ? dialReader(listed, scene)
      : stateReader(listed, scene));
    for (const photo of listed.photos)
      yield { instrument: listed.id, file: photo.file, value: await read(photo) };
  }
}
