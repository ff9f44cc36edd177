import { formatTimeOfDay } from '@/lib/base/text';
import { findingWords } from '@/lib/mission/findings/findingWords';
import { forecast, outlookOf } from '@/lib/mission/progress/forecast';
import { pauseWords } from '@/lib/mission/progress/pauseWords';
import { lineWords, outlookWords, placeInRun } from '@/lib/mission/progress/runLine';
import type { Finding } from '@/lib/model/finding';
import type { RunSummary } from '@/lib/model/runSummary';
import { endedWords } from '@/lib/session/onboard/events';
import type { Session } from '@/lib/session/session';
import { unfinishedRun } from '@/lib/session/startRun';

/** The line is printed as the run moves on, and this often in between. */
const REPEAT_MS = 10_000;

export interface ResultPaths {
  archive: string;
  report: string;
}

export interface Printer {
  follow(session: Session): void;
  results(
    summary: RunSummary,
    findings: readonly Finding[],
    isLeftOver: boolean,
    paths: ResultPaths,
  ): void;
  notStarted(message: string, paths?: ResultPaths): void;
  say(words: string): void;
  fault(message: string): void;
}

export function createPrinter(isJson: boolean): Printer {
  // A reader that has gone, such as `head`, is no reason to end a round.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);

  function print(
    event: string,
    text: string,
    details: object = {},
    stream: NodeJS.WriteStream = process.stdout,
  ): void {
    const at = new Date();
    if (isJson) process.stdout.write(`${JSON.stringify({ event, at, text, ...details })}\n`);
    // Names come from a file, and must not steer the terminal.
    else stream.write(`${formatTimeOfDay(at.getTime())} ${text.replace(/\p{Cc}/gu, ' ')}\n`);
  }

  function follow(session: Session): void {
    const { runner, routes, storage } = session;
    let last = { place: '', atMs: 0 };
    const look = (): void => {
      const run = unfinishedRun(session);
      if (!run) return;
      const { lap, index, status } = run.state;
      const place = { ...placeInRun(run), pause: pauseWords(run)?.title };
      const now = { place: JSON.stringify([lap, place]), atMs: storage.clock.uptimeMs() };
      if (now.place === last.place && now.atMs - last.atMs < REPEAT_MS) return;
      last = now;
      const activity = runner.activity.getState();
      const { fraction, leftMs } = forecast(
        run,
        outlookOf(run, routes.travel.getState()),
        activity,
        runner.now(),
      );
      const line = lineWords({
        ...place,
        ...outlookWords(run, activity, leftMs, storage.clock.now()),
      });
      print('progress', place.pause ? `${line} · Paused: ${place.pause}` : line, {
        status,
        lap,
        step: index + 1,
        fraction,
      });
    };
    runner.run.subscribe(look);
    storage.clock.every(1000, look);
    look();
  }

  return {
    follow,
    results(summary, findings, isLeftOver, paths) {
      for (const finding of findings) print('finding', findingWords(finding), { finding });
      const text = `${isLeftOver ? 'Earlier run of ' : ''}${endedWords(summary)}`;
      print(isLeftOver ? 'earlierRun' : 'ended', text, {
        summary,
        ...paths,
      });
      if (isJson) return;
      print('file', `Report: ${paths.report}`);
      print('file', `To import in the app: ${paths.archive}`);
    },
    notStarted: (message, paths) =>
      print('notStarted', `Not started. ${message}`, paths, process.stderr),
    say: (words) => print('note', words),
    fault: (message) => print('fault', message, {}, process.stderr),
  };
}
