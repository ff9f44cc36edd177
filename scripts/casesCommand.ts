/* What the commands that run the app's code on a folder of test photos share. */
import { resolve } from 'node:path';

import { program } from 'commander';
import { z } from 'zod';

import { errorWords } from '@/lib/base/text';
import type { Box } from '@/lib/model/photo';

/** Left, top, right and bottom, in pixels. */
export const edgesSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

export function boxOf(
  [left, top, right, bottom]: z.output<typeof edgesSchema>,
  { width, height }: { width: number; height: number },
): Box {
  return { left: left / width, top: top / height, right: right / width, bottom: bottom / height };
}

export function runOnFolder(
  name: string,
  listName: string,
  run: (folder: string) => unknown,
): void {
  void program
    .name(`npm run -s ${name} --`)
    .argument('<dir>', `the folder that holds ${listName} and its photos`)
    .action(async (folder: string) => {
      try {
        // npm runs a script in the package's folder, and says where it was called from.
        await run(resolve(process.env.INIT_CWD ?? '.', folder));
      } catch (error) {
        program.error(
          `error: ${error instanceof z.ZodError ? z.prettifyError(error) : errorWords(error)}`,
        );
      }
    })
    .parseAsync();
}
