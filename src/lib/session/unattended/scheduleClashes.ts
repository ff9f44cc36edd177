/* What arming says of starts that an unfinished round will cost. */
import { formatDuration } from '../../base/text';
import { DAY_MS } from '../../base/time/timeZone';
import { findMission } from '../../db/missions';
import { listRuns } from '../../db/runs';
import { startWords } from '../../model/schedule';
import type { Question } from '../checked';
import type { LocalSession } from '../localSession';

/** Every weekday comes once. */
const HORIZON_MS = 8 * DAY_MS;
const MOST_STARTS = 500;
const RUNS_READ = 20;
const ROUNDS_WEIGHED = 3;

interface Starts {
  missionId: string;
  /** Endless. */
  upcoming: Iterable<number>;
}

interface Rounds {
  name: string;
  /** The least that one is expected to take. */
  lengthMs: number;
  starts: number[];
}

async function roundsOf(
  { storage: { db, clock } }: LocalSession,
  { missionId, upcoming }: Starts,
): Promise<Rounds> {
  const mission = await findMission(db, missionId);
  const measured = (await listRuns(db, { missionId }, RUNS_READ))
    .filter(
      ({ scope, status, passes }) => scope === 'whole' && status === 'succeeded' && passes === 1,
    )
    .slice(0, ROUNDS_WEIGHED)
    .map(({ durationMs }) => durationMs);
  const waitsMs = (mission?.steps ?? []).reduce(
    (sum, step) => sum + (step.type === 'wait' ? step.durationSec * 1000 : 0),
    0,
  );
  const starts: number[] = [];
  for (const at of upcoming) {
    if (at > clock.now() + HORIZON_MS || starts.length === MOST_STARTS) break;
    starts.push(at);
  }
  const lengthMs = mission?.loop ? Infinity : Math.max(waitsMs, ...measured);
  return { name: mission?.name ?? '', lengthMs, starts };
}

const lengthWords = ({ name, lengthMs }: Rounds): string =>
  lengthMs === Infinity
    ? `${name} loops, and never ends.`
    : `${name} takes ${formatDuration(lengthMs)}.`;

const asQuestion = (title: string, message: string): Question => ({
  title,
  message,
  confirmLabel: 'Schedule anyway',
});

function outlastsRepeat(rounds: Rounds): Question | null {
  const { starts, lengthMs } = rounds;
  if (!starts.slice(1).some((at, index) => at - starts[index]! <= lengthMs)) return null;
  const message = `${lengthWords(rounds)} A start that falls due meanwhile is left out.`;
  return asQuestion('A round outlasts its repeat', message);
}

/** The first start of `later` that falls into a round of `earlier`. */
const firstLost = (earlier: Rounds, later: Rounds): number | undefined =>
  later.starts.find((at) =>
    earlier.starts.some((from) => from <= at && at <= from + earlier.lengthMs),
  );

function overlap(own: Rounds, other: Rounds, now: number): Question | null {
  const [earlier, later] = firstLost(other, own) === undefined ? [own, other] : [other, own];
  const at = firstLost(earlier, later);
  if (at === undefined) return null;
  const why = earlier.starts.includes(at)
    ? 'Both start then, and only one can run.'
    : `${lengthWords(earlier)} So ${later.name} will not start then.`;
  return asQuestion(`${other.name} is scheduled too`, `${startWords(at, now)}: ${why}`);
}

export async function clashesOf(
  session: LocalSession,
  wanted: Starts,
  armed: readonly Starts[],
): Promise<(Question | null)[]> {
  const own = await roundsOf(session, wanted);
  const others = await Promise.all(armed.map((starts) => roundsOf(session, starts)));
  const now = session.storage.clock.now();
  return [outlastsRepeat(own), ...others.map((other) => overlap(own, other, now))];
}
