/* What a program with no screen has to tell someone. Both commands get their events here. */
import { logError } from '../../base/diagnostics';
import { formatDuration } from '../../base/text';
import { createSerialQueue } from '../../base/time/serialQueue';
import { listLapPhotos } from '../../db/photos';
import { readLaps } from '../../db/runRecords';
import { listRuns } from '../../db/runs';
import { findingTally, findingWords } from '../../mission/findings/findingWords';
import { failsRound, lapFindings } from '../../mission/findings/findingsOf';
import { readFindings } from '../../mission/findings/needsAttention';
import { endWords } from '../../mission/history/stepWords';
import { summaryOf } from '../../mission/history/totals';
import { pauseWords } from '../../mission/progress/pauseWords';
import { ALERT_WORDS, type RunAlert } from '../../mission/runner/alerts';
import type { Run } from '../../mission/state';
import type { Finding } from '../../model/finding';
import { type RunSummary, statusWords, tallyWords } from '../../model/runSummary';
import type { Session } from '../session';
import type { Sessions } from '../sessions';

/** Others of the mission may have begun between a start's time and its being given up. */
const RUNS_SEARCHED = 5;

type Particulars =
  | { event: 'finding'; finding: Finding }
  | { event: 'ended'; isAllDone: boolean; summary: RunSummary }
  | { event: 'notStarted' | 'storageFull' | Exclude<RunAlert['kind'], 'ended'> };

/** `text` is a sentence for a person, and names the mission. */
export type RobotEvent = Particulars & {
  text: string;
  robot?: string;
  mission?: string;
  runId?: string;
};

export type Tell = (event: RobotEvent) => void;

export const isAllDone = (summary: RunSummary, findings: readonly Finding[]): boolean =>
  summary.status === 'succeeded' && !findings.some(failsRound);

export function endedWords(summary: RunSummary): string {
  const heading = `${summary.missionName}: ${statusWords(summary)}`;
  const parts = [heading, tallyWords(summary), endWords(summary)];
  return [...parts, formatDuration(summary.durationMs)].filter(Boolean).join(' · ');
}

export function notStartedEvent(mission: string, why: string): RobotEvent {
  return { event: 'notStarted', mission, text: `${mission}: Not started. ${why}` };
}

const about = ({ plan }: Run, words: string): Pick<RobotEvent, 'text' | 'mission' | 'runId'> => ({
  text: `${plan.mission.name}: ${words}`,
  mission: plan.mission.name,
  runId: plan.id,
});

function alertEvent({ kind, run }: RunAlert): RobotEvent | null {
  if (kind === 'ended') return null;
  const pause = pauseWords(run);
  const words = pause ? `Paused. ${pause.title}` : 'It is waiting for a person';
  return { event: kind, ...about(run, ALERT_WORDS[kind] || words) };
}

type InTurn = (work: () => Promise<void> | void) => void;

/** Gives what takes each state of one pass of a run. What was found before `first` is no news. */
function followPass(
  { runner, storage: { db } }: Session,
  first: Run,
  inTurn: InTurn,
  tell: Tell,
): (run: Run) => void {
  const toldIds = new Set<string>();
  let [latest, judgedLap, isQueued] = [first, first.state.lap, false];

  function tellNew(findings: readonly Finding[]): void {
    for (const finding of findings) {
      if (toldIds.has(finding.id) || (finding.place && finding.at < first.state.lastEventAt))
        continue;
      toldIds.add(finding.id);
      tell({ event: 'finding', finding, ...about(first, findingWords(finding)) });
    }
  }

  async function judgeLaps(): Promise<void> {
    isQueued = false;
    const { plan, state } = latest;
    await runner.stored();
    const laps = await readLaps(db, plan, { first: judgedLap, last: state.lap });
    for (const [offset, results] of laps.entries()) {
      const lap = judgedLap + offset;
      const photos = await listLapPhotos(db, plan.id, lap);
      tellNew(lapFindings({ plan, lap, results, photos, hasAllPhotos: false }));
    }
    judgedLap = state.lap;
  }

  /** The end is told even where the disk is full. */
  async function judgeEnd(run: Run): Promise<void> {
    await runner.stored();
    const summary = summaryOf(run);
    const findings = await readFindings(db, summary.id).catch(() => []);
    tellNew(findings);
    const text = [endedWords(summary), findingTally(findings)].filter(Boolean).join(' · ');
    const outcome = { summary, isAllDone: isAllDone(summary, findings) };
    tell({ event: 'ended', ...outcome, ...about(run, ''), text });
  }

  let hasEnded = false;
  return (run) => {
    const hasNews = run.state.results !== latest.state.results;
    latest = run;
    if (hasEnded) return;
    hasEnded = run.state.phase.kind === 'ended';
    if (hasEnded) return inTurn(() => judgeEnd(run));
    if (hasNews && !isQueued) inTurn(judgeLaps);
    isQueued ||= hasNews;
  };
}

function followSession(session: Session, inTurn: InTurn, tell: Tell): void {
  const { runner, scheduler, storage } = session;
  let pass: { key: string; take(run: Run): void } | undefined;
  runner.run.subscribe((run) => {
    if (!run) return;
    const key = `${run.plan.id} ${run.state.pass}`;
    if (key !== pass?.key) pass = { key, take: followPass(session, run, inTurn, tell) };
    pass.take(run);
  });
  runner.alert.subscribe((alert) => {
    const event = alert && alertEvent(alert);
    if (event) inTurn(() => tell(event));
  });

  async function tellIfMissed(missionId: string, dueAt: number): Promise<void> {
    const runs = await listRuns(storage.db, { missionId }, RUNS_SEARCHED);
    const missed = runs.find((run) => run.endCode === 'notStarted' && run.startedAt === dueAt);
    if (missed)
      tell({ ...notStartedEvent(missed.missionName, missed.endMessage), runId: missed.id });
  }
  scheduler.entries.subscribe((entries, before) => {
    for (const { missionId, owedAt } of before) {
      const isOwed = entries.some((now) => now.missionId === missionId && now.owedAt === owedAt);
      if (owedAt !== null && !isOwed) inTurn(() => tellIfMissed(missionId, owedAt));
    }
  });
}

/** For the sessions that are opened from now on. Gives what waits until all so far has been told. */
export function watchEvents(sessions: Sessions, tell: Tell): () => Promise<void> {
  const enqueue = createSerialQueue();
  const inTurn: InTurn = (work) =>
    void enqueue(async () => work()).catch((error: unknown) =>
      logError('run', 'make an event', error),
    );
  sessions.current.subscribe((session) => {
    if (!session) return;
    followSession(session, inTurn, (event) => tell({ ...event, robot: session.profile.name }));
  });
  return () => enqueue(async () => undefined);
}
