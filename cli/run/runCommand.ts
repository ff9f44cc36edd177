import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { Command, Option } from 'commander';

import { logError } from '@/lib/base/diagnostics';
import { errorWords } from '@/lib/base/text';
import { readFindings } from '@/lib/mission/findings/needsAttention';
import { ONLY_BY_TAP } from '@/lib/mission/interlock';
import { type WarningCode, warningCodeSchema } from '@/lib/model/consent';
import { fileStamp } from '@/lib/report/photoWords';
import { isAllDone, notStartedEvent, type Tell, watchEvents } from '@/lib/session/onboard/events';
import { openSessions } from '@/lib/session/sessions';
import { type FileRunResult, runFromFile } from '@/lib/session/unattended/runFromFile';

import { openFolderDevice } from './folderDevice';
import { openIncoming, saveOutgoing } from './folderFiles';
import { lockFolder } from './lockFolder';
import { createPrinter, type Printer, type ResultPaths } from './printer';
import { eventOption, openEventCommand } from '../eventCommand';
import { numberIn } from '../options';
import { readInput } from '../readInput';
import { stopSignal } from '../stopSignal';

const EXIT_CODES = { allDone: 0, withMisses: 1, notStarted: 2 };

interface RunOptions {
  mission: string;
  out: string;
  host?: string;
  port?: number;
  accept?: WarningCode[];
  keepPhotos?: number;
  onEvent?: string;
  json?: boolean;
}

/** `refusal` is the record of a run that could not start. */
type Outcome = FileRunResult & { refusal?: ResultPaths };

async function run(
  path: string,
  options: RunOptions,
  printer: Printer,
  tell: Tell,
): Promise<Outcome> {
  const { out, host, port, keepPhotos } = options;
  const file = readInput(path, openIncoming);
  const history = join(out, 'history');
  readInput(out, () => mkdirSync(history, { recursive: true }));
  const { signal, stopFor } = stopSignal((error) => printer.fault(errorWords(error)));
  const unlock = await lockFolder(history, signal, stopFor);

  const device = await openFolderDevice(history);
  const sessions = await openSessions(device, null);
  const allTold = watchEvents(sessions, tell);
  let refusal: ResultPaths | undefined;
  const result = await runFromFile(sessions, {
    file,
    missionName: options.mission,
    address: { host, port },
    accepted: options.accept ?? [],
    signal,
    mostPhotoBytes: keepPhotos && keepPhotos * 1024 ** 3,
    onStart: printer.follow,
    onStorageFull: (text) => tell({ event: 'storageFull', text }),
    async deliver({ summary, isLeftOver, archive, makeReport }) {
      const paths = {
        archive: await saveOutgoing(out, archive),
        report: await saveOutgoing(out, await makeReport()),
      };
      if (summary.endCode === 'notStarted' && !isLeftOver) return void (refusal = paths);
      const findings = await readFindings(sessions.storage.db, summary.id);
      printer.results(summary, findings, isLeftOver, paths);
    },
  });
  await allTold();
  await device
    .close()
    .then(() => unlock())
    .catch(stopFor);
  return { ...result, refusal };
}

/** For a refusal that has no mission to be filed under, or no history to be filed in. */
function noteRefusal(out: string, message: string): void {
  try {
    mkdirSync(out, { recursive: true });
    appendFileSync(join(out, 'not-started.txt'), `${fileStamp(Date.now())} ${message}\n`);
  } catch (error) {
    logError('storage', 'note the refusal', error);
  }
}

function exitCodeOf(result: FileRunResult): number {
  if (result.kind === 'notStarted') return EXIT_CODES.notStarted;
  const { summary, findings, faults } = result;
  return isAllDone(summary, findings) && faults.length === 0
    ? EXIT_CODES.allDone
    : EXIT_CODES.withMisses;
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
    .option(
      '--keep-photos <GB>',
      'past this size, remove the oldest photos from the history; their ZIPs stay (default: keep all)',
      numberIn({ min: 0.001, max: 100_000 }),
    )
    .addOption(eventOption())
    .option('--json', 'print one JSON object a line')
    .addHelpText(
      'after',
      '\nExit code: 0 when all was done, 1 with misses or a finding of a taught instrument, 2 when it could not start.',
    )
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT_CODES.notStarted))
    .action(async (path: string, options: RunOptions) => {
      const printer = createPrinter(options.json === true);
      const command = openEventCommand(options.onEvent, printer.fault);
      const result = await run(path, options, printer, command.tell).catch(
        (error: unknown): Outcome => ({
          kind: 'notStarted',
          message: errorWords(error),
        }),
      );
      if (result.kind === 'notStarted') {
        if (!result.refusal) noteRefusal(options.out, result.message);
        printer.notStarted(result.message, result.refusal);
        command.tell(notStartedEvent(options.mission, result.message));
      } else result.faults.forEach(printer.fault);
      await command.close();
      // The app's upkeep timer never ends by itself.
      process.stdout.write('', () => process.exit(exitCodeOf(result)));
    });
}
