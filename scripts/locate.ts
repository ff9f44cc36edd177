/* Runs the app's subject search on each case of DIR/pairs.json, and prints a line of JSON for each. */
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { program } from 'commander';
import { z } from 'zod';

import { errorWords } from '@/lib/base/text';
import { runWhole } from '@/lib/base/time/slices';
import { photoMarks } from '@/lib/capture/photoMarks';
import { assess, type Reference, studyReference } from '@/lib/capture/subject/assess';
import type { Grey } from '@/lib/capture/subject/grey';

import { decodeGrey } from '../cli/imaging';

const pairSchema = z.object({
  id: z.union([z.string(), z.number()]),
  reference: z.string(),
  /** Left, top, right and bottom, in the reference's pixels. */
  region: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  photo: z.string(),
});

function locateAll(folder: string): void {
  const read = (name: string): Grey => decodeGrey(readFileSync(join(folder, name)));
  const listed: unknown = JSON.parse(readFileSync(join(folder, 'pairs.json'), 'utf8'));
  const references = new Map<string, Reference>();

  function study(
    name: string,
    [left, top, right, bottom]: z.output<typeof pairSchema>['region'],
  ): Reference {
    const grey = read(name);
    const { width, height } = grey;
    const box = {
      left: left / width,
      top: top / height,
      right: right / width,
      bottom: bottom / height,
    };
    return runWhole(studyReference(grey, box));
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

program
  .name('npm run -s locate --')
  .argument('<dir>', 'the folder that holds pairs.json and its photos')
  .action((folder: string) => {
    try {
      // npm runs a script in the package's folder, and says where it was called from.
      locateAll(resolve(process.env.INIT_CWD ?? '.', folder));
    } catch (error) {
      program.error(
        `error: ${error instanceof z.ZodError ? z.prettifyError(error) : errorWords(error)}`,
      );
    }
  })
  .parse();
