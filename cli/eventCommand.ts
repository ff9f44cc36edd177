/* The user's own command, started once for each event. The event goes to its standard input alone. */
import { spawn } from 'node:child_process';

import { Option } from 'commander';

import { catchAndLog } from '@/lib/base/diagnostics';
import { systemClock } from '@/lib/base/time/clock';
import { waitUntil } from '@/lib/base/time/waiting';
import type { RobotEvent } from '@/lib/session/onboard/events';

const LIMITS = {
  /** Events keep their order where the command is this quick, and a slow one holds up no other. */
  turnMs: 250,
  runningCount: 16,
  waitingCount: 200,
  runMs: 60_000,
  /** For the last events, as the program ends. */
  partingMs: 10_000,
};

export interface EventCommand {
  /** Returns at once, and never throws. */
  tell(event: RobotEvent): void;
  /** Waits a little for the commands that are running, and then ends them. */
  close(): Promise<void>;
}

export function eventOption(): Option {
  return new Option(
    '--on-event <command>',
    'a shell command that gets each event as JSON on its standard input',
  );
}

/** Gives what ends it, with all that it has started. */
function launch(command: string, input: string, onEnd: (fault: string | null) => void): () => void {
  const hasGroups = process.platform !== 'win32';
  const child = spawn(command, {
    shell: true,
    detached: hasGroups,
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  child.on('error', ({ message }) => onEnd(message));
  child.on('exit', (code, signal) => onEnd(code === 0 ? null : `it ended with ${code ?? signal}`));
  // A command need not read its input.
  child.stdin?.on('error', () => undefined).end(input);
  return () => void (child.pid && process.kill(hasGroups ? -child.pid : child.pid, 'SIGKILL'));
}

export function openEventCommand(
  command: string | undefined,
  warn: (words: string) => void,
  limits = LIMITS,
): EventCommand {
  if (!command) return { tell: () => undefined, close: async () => undefined };
  const waiting: (RobotEvent & { at: Date })[] = [];
  const running = new Set<() => void>();
  /** The command whose turn it is. */
  let latest: unknown = null;

  const startNext = (): void => {
    const event = !latest && running.size < limits.runningCount && waiting.shift();
    if (!event) return;
    const kill = launch(command, `${JSON.stringify(event)}\n`, (fault) => {
      cancelDeadline();
      if (running.delete(kill) && fault) warn(`The command for “${event.event}” failed: ${fault}`);
      endTurn();
    });
    const endTurn = (): void => {
      if (latest === kill) latest = null;
      startNext();
    };
    const cancelDeadline = systemClock.after(limits.runMs, () => catchAndLog(kill));
    systemClock.after(limits.turnMs, endTurn);
    running.add(kill);
    latest = kill;
  };

  return {
    tell(event) {
      waiting.push({ ...event, at: new Date() });
      if (waiting.length > limits.waitingCount)
        warn(`The command is too slow, and missed this: ${waiting.shift()!.text}`);
      catchAndLog(startNext);
    },
    async close() {
      const isIdle = (): boolean => running.size + waiting.length === 0;
      await waitUntil(systemClock, { timeoutMs: limits.partingMs }, isIdle);
      if (!isIdle()) warn('The command for the last events took too long, and was ended');
      waiting.length = 0;
      running.forEach(catchAndLog);
    },
  };
}
