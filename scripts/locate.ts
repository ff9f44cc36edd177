/* Runs the app's subject search on each case of DIR/pairs.json, and prints a line of JSON for each. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { runWhole } from '@/lib/base/time/slices';
import { photoMarks } from '@/lib/capture/photoMarks';
import { assess, type Reference, studyReference } from '@/lib/capture/subject/assess';
import type { Grey } from '@/lib/capture/subject/grey';

import { boxOf, edgesSchema, runOnFolder } from './casesCommand';
import { decodeGrey } from '../cli/imaging';

const pairSchema = z.object({
  id: z.union([z.string(), z.number()]),
  reference: z.string(),
  region: edgesSchema,
  photo: z.string(),
});

function locateAll(folder: string): void {
  const read = (name: string): Grey => decodeGrey(readFileSync(join(folder, name)));
  const listed: unknown = JSON.parse(readFileSync(join(folder, 'pairs.json'), 'utf8'));
  const references = new Map<string, Reference>();

  function study(name: string, region: z.output<typeof edgesSchema>): Reference {
    const grey = read(name);
    return runWhole(studyReference(grey, boxOf(region, grey)));
  }

  for (const { id, reference, region, photo } of z.array(pairSchema).parse(listed)) {
    const key = `${reference} ${region.join()}`;
    if (!references.has(key)) references.set(key, study(reference, region));
    const grey = read(photo);
    const { flags, subjectBox: found } = runWhole(assess(grey, references.get(key)!));
    const { width, height } = grey;
    const edges = found && [
      found.left * width,
      found.top * height,
      found.right * width,
      found.bottom * height,
    ];
    const marks = photoMarks({ kind: 'step', flags, offset: null, waypoint: null });
    const warning = marks.find(({ isWarning }) => isWarning)?.words ?? null;
    console.log(
      JSON.stringify({ id, box: edges && edges.map((px) => Math.round(px * 10) / 10), warning }),
    );
  }
}

runOnFolder('locate', 'pairs.json', locateAll);
