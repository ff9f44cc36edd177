import { once } from 'node:events';
import { mkdirSync } from 'node:fs';

import { Command } from 'commander';

import { errorWords } from '@/lib/base/text';
import { systemClock } from '@/lib/base/time/clock';
import { profileSettingsSchema, STOCK_NAV2_SETTINGS } from '@/lib/model/profile';
import { startService } from '@/lib/session/onboard/service';
import { addressOf, type OwnAddress } from '@/lib/session/onboard/sync/ownAddress';

import { waitForClock } from './waitForClock';
import { eventOption, openEventCommand } from '../eventCommand';
import { LOOPBACK } from '../listen';
import { numberIn } from '../options';
import { readInput } from '../readInput';
import { openFolderDevice } from '../run/folderDevice';
import { lockFolder } from '../run/lockFolder';
import { createPrinter } from '../run/printer';
import { stopSignal } from '../stopSignal';

const USUAL_PHOTO_GB = 5;

interface OnboardOptions {
  dir: string;
  host: string;
  port: number;
  namespace?: string;
  onEvent?: string;
  keepPhotos?: number;
}

function addressIn({ host, port, namespace = '' }: OnboardOptions): OwnAddress {
  const typed = { ...STOCK_NAV2_SETTINGS, name: 'Robot', host, port, namespace };
  const settings = profileSettingsSchema.safeParse(typed);
  if (settings.success) return addressOf(settings.data);
  const { path, message } = settings.error.issues[0]!;
  throw new Error(`--${String(path[0])}: ${message}.`);
}

/** Runs until a signal. The exit code is 1 where a fault ended it. */
export async function runOnboard(options: OnboardOptions): Promise<void> {
  const { dir, keepPhotos = USUAL_PHOTO_GB } = options;
  const address = addressIn(options);
  readInput(dir, () => mkdirSync(dir, { recursive: true }));
  const { say, fault } = createPrinter(false);
  const { signal, stopFor } = stopSignal((error) => fault(errorWords(error)));
  // Ahead of the lock, which goes stale when the clock jumps.
  await waitForClock(systemClock, signal, () => say('Waiting for the clock to be set'));
  if (signal.aborted) return;
  const unlock = await lockFolder(dir, signal, stopFor);
  const device = await openFolderDevice(dir);
  const command = openEventCommand(options.onEvent, fault);
  const service = await startService(device, {
    address,
    mostPhotoBytes: keepPhotos * 1024 ** 3,
    say,
    tell(event) {
      say(event.text);
      command.tell(event);
    },
  });

  if (!signal.aborted) await once(signal, 'abort');
  const cause = errorWords(signal.reason);
  say(`Stopping: ${cause}`);
  await service.close(cause);
  await device.close();
  await unlock();
  await command.close();
  // The app's upkeep timer never ends by itself.
  process.stdout.write('', () => process.exit(signal.reason instanceof Error ? 1 : 0));
}

export function onboardCommand(): Command {
  return new Command('onboard')
    .description(
      "Stay running on the robot's computer, and run the missions that phones hand over.",
    )
    .requiredOption('--dir <folder>', "keeps the robot's missions, schedules and results")
    .option('--host <address>', "the robot's rosbridge", LOOPBACK)
    .option('--port <number>', 'its port', numberIn({ min: 1, max: 65_535, isWhole: true }), 9090)
    .option('--namespace <name>', "the robot's namespace, as on the phone")
    .addOption(eventOption())
    .option(
      '--keep-photos <GB>',
      'past this size, remove the oldest photos that a phone has stored',
      numberIn({ min: 0.001, max: 100_000 }),
      USUAL_PHOTO_GB,
    )
    .action(runOnboard);
}
