import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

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
    include: ['{src,cli,test}/**/*.test.ts'],
    exclude: ['test/native/**'],
    // Only for a hang: the long scenes take minutes on a small, busy machine.
    testTimeout: 600_000,
    hookTimeout: 600_000,
    // The scenes make much short-lived garbage, which a larger nursery collects less often.
    execArgv: ['--max-semi-space-size=64'],
    // Loading the modules anew for each file takes longer than most files' tests.
    isolate: false,
    sequence: { sequencer: LongestFirst },
    setupFiles: ['test/support/setup.ts'],
  },
});
