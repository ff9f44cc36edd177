import { setMaxListeners } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { Command, Option } from 'commander';

import { errorWords } from '@/lib/base/text';
import { failsRound } from '@/lib/mission/findings/findingsOf';
import { readFindings } from '@/lib/mission/findings/needsAttention';
import { ONLY_BY_TAP } from '@/lib/mission/interlock';
import { type WarningCode, warningCodeSchema } from '@/lib/model/consent';
import { type FileRunResult, runFromFile } from '@/lib/session/runFromFile';
import { openSessions } from '@/lib/session/sessions';

import { openFolderDevice } from './folderDevice';
import { openIncoming, saveOutgoing } from './folderFiles';
import { lockFolder } from './lockFolder';
import { createPrinter, type Printer } from './printer';
import { numberIn } from '../options';
import { readInput } from '../readInput';

const EXIT_CODES = { allDone: 0, withMisses: 1, notStarted: 2 };

interface RunOptions {
  mission: string;
  out: string;
  host?: string;
  port?: number;
  accept?: WarningCode[];
  json?: boolean;
}

async function run(path: string, options: RunOptions, printer: Printer): Promise<FileRunResult> {
  const { out, host, port } = options;
  const file = readInput(path, openIncoming);
  const history = join(out, 'history');
  readInput(out, () => mkdirSync(history, { recursive: true }));
  const stopper = new AbortController();
  const stopFor = (error: unknown): void => {
    printer.fault(errorWords(error));
    stopper.abort();
  };
  // Whatever would end the program stops the robot first.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopper.abort());
  process.on('uncaughtException', stopFor);
  const unlock = await lockFolder(history, stopFor);

  const sessions = await openSessions(await openFolderDevice(history), null);
  const result = await runFromFile(sessions, {
    file,
    missionName: options.mission,
    address: { host, port },
    accepted: options.accept ?? [],
    signal: stopper.signal,
    onStart: printer.follow,
    async deliver({ summary, isLeftOver, archive, makeReport }) {
      const paths = {
        archive: await saveOutgoing(out, archive),
        report: await saveOutgoing(out, await makeReport()),
      };
      const findings = await readFindings(sessions.storage.db, summary.id);
      printer.results(summary, findings, isLeftOver, paths);
    },
  });
  // The journal of a long history is folded here, since the robot was busy until now.
  await sessions.storage.db
    .tidy()
    .then(() => unlock())
    .catch(stopFor);
  return result;
}

function exitCodeOf(result: FileRunResult): number {
  if (result.kind === 'notStarted') return EXIT_CODES.notStarted;
  const { summary, findings, faults } = result;
  const isAllDone =
    summary.status === 'succeeded' && !findings.some(failsRound) && faults.length === 0;
  return isAllDone ? EXIT_CODES.allDone : EXIT_CODES.withMisses;
}

export function runCommand(): Command {
  return new Command('run')
    .description('Run a mission without the app, and keep its report and photos.')
    .argument('<file>', "a robot's export (.json) or backup (.zip)")
    .requiredOption('--mission <name>', 'the mission to run')
    .requiredOption('--out <folder>', "keeps the history, and gets each run's report and ZIP")
    .option('--host <address>', "the robot's rosbridge (default: as in the file)")
    .option(
      '--port <number>',
      'its port (default: as in the file)',
      numberIn({ min: 1, max: 65_535, isWhole: true }),
    )
    .addOption(
      new Option(
        '--accept <code...>',
        'start in spite of these warnings; a refusal names them',
      ).choices(warningCodeSchema.options.filter((code) => !ONLY_BY_TAP.includes(code))),
    )
    .option('--json', 'print one JSON object a line')
    .addHelpText(
      'after',
      '\nExit code: 0 when all was done, 1 with misses or a finding of a taught instrument, 2 when it could not start.',
    )
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT_CODES.notStarted))
    .action(async (path: string, options: RunOptions) => {
      // Every part of a robot listens for its closing, which Node takes for a leak.
      setMaxListeners(100);
      const printer = createPrinter(options.json === true);
      const result = await run(path, options, printer).catch((error: unknown): FileRunResult => ({
        kind: 'notStarted',
        message: errorWords(error),
      }));
      if (result.kind === 'notStarted') printer.notStarted(result.message);
      else result.faults.forEach(printer.fault);
      // The app's upkeep timer never ends by itself.
      process.stdout.write('', () => process.exit(exitCodeOf(result)));
    });
}
