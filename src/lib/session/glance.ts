/*
 * What can be said of a robot that is not in use. Leaving a topic can hang an old bridge, so nothing
 * is subscribed to but the state of a runner that has been joined.
 */
import type { KeyValues } from './device';
import { readRunnerChoice } from './onboard/runnerLink';
import { logError } from '../base/diagnostics';
import type { Dial } from '../base/socket';
import type { Clock, Unsubscribe } from '../base/time/clock';
import { firstValue, sleep } from '../base/time/waiting';
import { bridgeUrl } from '../model/address';
import type { RobotProfile } from '../model/profile';
import { hearStates, type RunnerState, SILENT_AFTER_MS } from '../onboard/runnerState';
import { openTopicLine, type TopicLine } from '../onboard/topicLine';
import { STATE_TOPIC } from '../onboard/topics';

export type Glance =
  /** `answers`: its address takes a socket, which shows nothing more of the robot. */
  | { kind: 'asking' | 'answers' | 'noAnswer' | 'runnerSilent' }
  | ({ kind: 'runner' } & Pick<RunnerState, 'chargePercent' | 'doing'>);

interface GlanceOptions {
  profile: RobotProfile;
  keyValues: KeyValues;
  dial: Dial;
  clock: Clock;
  onGlance(glance: Glance): void;
}

const KNOCK_MS = 5000;
/** A browser delays every new socket once many have failed. */
const KNOCK_GAP_MS = 20_000;

async function knock(
  { profile, dial, clock }: GlanceOptions,
  signal: AbortSignal,
): Promise<boolean> {
  const opened = await firstValue<boolean>(clock, { timeoutMs: KNOCK_MS, signal }, (report) => {
    const socket = dial(bridgeUrl(profile), {
      onOpen: () => report(true),
      onText: () => undefined,
      onClose: () => report(false),
    });
    return () => socket.close();
  });
  return opened === true;
}

async function keepGlancing(options: GlanceOptions, signal: AbortSignal): Promise<void> {
  const { profile, keyValues, dial, clock, onGlance } = options;
  const choice = await readRunnerChoice(keyValues, profile.id);
  let line: TopicLine | null = null;
  let cancelSilence: Unsubscribe | undefined;
  let didAnswer: boolean | null = null;

  function expectRunner(): void {
    cancelSilence?.();
    cancelSilence = clock.after(SILENT_AFTER_MS, () => onGlance({ kind: 'runnerSilent' }));
  }

  const onJson = hearStates(({ runner, chargePercent, doing }) => {
    if (runner !== choice?.runner) return;
    onGlance({ kind: 'runner', chargePercent, doing });
    expectRunner();
  });

  function listen(isUp: boolean): void {
    const topics = { advertises: [], holds: [], hears: STATE_TOPIC };
    line ??= openTopicLine({ profile, dial, clock, onJson, ...topics });
    line.setLinkUp(isUp);
    if (isUp) expectRunner();
    else cancelSilence?.();
  }

  signal.addEventListener('abort', () => {
    cancelSilence?.();
    line?.close();
  });
  while (!signal.aborted) {
    const answers = await knock(options, signal);
    if (signal.aborted) return;
    if (answers !== didAnswer) {
      onGlance({ kind: answers ? 'answers' : 'noAnswer' });
      if (choice?.isJoined) listen(answers);
    }
    didAnswer = answers;
    await sleep(clock, KNOCK_GAP_MS, signal);
  }
}

/** The demo runs only while it is in use, and is never dialled. */
export function glanceAt(options: GlanceOptions): Unsubscribe {
  const ended = new AbortController();
  if (!options.profile.isDemo) {
    keepGlancing(options, ended.signal).catch((error: unknown) =>
      logError('link', 'look in on a robot', error),
    );
  }
  return () => ended.abort();
}
