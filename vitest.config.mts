import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const FILES = ['src', 'cli', 'test']
  .flatMap((root) => readdirSync(root, { recursive: true }).map((name) => `${root}/${name}`))
  .map((path) => path.replaceAll('\\', '/'))
  .filter((path) => path.endsWith('.test.ts') && !path.startsWith('test/native/'));

/** What belongs to the whole process. A file that looks at it gets a process of its own. */
const PROCESS_STATE = /damagedRecords|readLog|liveHeapBytes|stubEnv/;
const ISOLATED = FILES.filter((path) => PROCESS_STATE.test(readFileSync(path, 'utf8')));
const SHARED = FILES.filter((path) => !ISOLATED.includes(path));

const isLong = ({ moduleId }: TestSpecification): number =>
  Number(/scenes\/(soak|unattendedWeek|randomRuns|interleavings)\./.test(moduleId));

/** A fresh clone starts the largest files first, and would end with one core on a long scene. */
class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    return (await super.sort(files)).sort((one, other) => isLong(other) - isLong(one));
  }
}

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '@test': folder('test') } },
  test: {
    // Only for a hang: the long scenes take minutes on a small, busy machine.
    testTimeout: 600_000,
    hookTimeout: 600_000,
    // The scenes make much short-lived garbage, which a larger nursery collects less often.
    execArgv: ['--max-semi-space-size=64'],
    sequence: { sequencer: LongestFirst },
    setupFiles: ['test/support/setup.ts'],
    projects: [
      // Loading the modules anew takes longer than most files' tests.
      { extends: true, test: { name: 'shared', include: SHARED, isolate: false } },
      { extends: true, test: { name: 'isolated', include: ISOLATED } },
    ],
  },
});
