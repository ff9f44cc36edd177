/* A run's trip and flags become its phase, and Home's legs are named, where they had negative indexes. */
import type { SqlConnection } from '../../database';

const LEG_NAME = `CASE entry ->> 'index' WHEN -1 THEN 'undock' WHEN -2 THEN 'drive' ELSE 'dock' END`;
const SHORT_OF_HOME = '. It did not get home: ';
const SHORT_AT = `instr(end_message, '${SHORT_OF_HOME}')`;

/** `not_home` says why a run ended away from Home, as JSON. */
export const RUN_TABLES_V3 = `
  ALTER TABLE runs ADD COLUMN not_home TEXT;
  UPDATE runs SET not_home = json_object('code', 'aborted', 'message', end_message)
    WHERE end_code = 'homeNotReached';
  UPDATE runs SET end_message = substr(end_message, 1, ${SHORT_AT} - 1), not_home = json_object(
      'code', 'aborted', 'message', substr(end_message, ${SHORT_AT} + ${SHORT_OF_HOME.length}))
    WHERE ${SHORT_AT} > 0;

  UPDATE run_timeline SET entry = json_remove(
      json_set(entry, '$.homeLeg', ${LEG_NAME}, '$.index', entry ->> 'beforeIndex'), '$.beforeIndex')
    WHERE iif(json_valid(entry), entry ->> 'index', 0) < 0;
`;

const LEG_NAMES: Record<number, string> = { [-1]: 'undock', [-2]: 'drive', [-3]: 'dock' };
const PERSONS_PAUSES = ['operator', 'stick', 'goal', 'robotClosed', 'goalCanceled', 'batteryLow'];
const CONSENT_BY_HAND_MS = 12 * 3_600_000;

/** The fields of version 2 that change. Those of a run from version 1 may be absent. */
interface OldCheckpoint {
  index: number;
  passStartedAt: number;
  place: string;
  pause: { reason: string } | null;
  attempt: { index: number } | null;
  trip?: {
    purpose: string;
    legs: number[];
    attemptNumber: number;
    ending: unknown;
    isWaiting: boolean;
  } | null;
  homeAttempts?: { index: number; beforeIndex: number }[];
  isInDoubt: boolean;
  isUnaccountedFor: boolean;
  isHeldByPerson?: boolean;
  isOtherMapAccepted?: boolean;
}

function phaseOf({ trip, place }: OldCheckpoint): object {
  const result = { state: 'active', durationMs: 0, attemptNumber: trip?.attemptNumber ?? 1 };
  const next = place === 'returning' ? 'returning' : 'steps';
  if (!trip) return { kind: next, result };
  if (trip.isWaiting) return { kind: 'atHome' };
  if (trip.purpose === 'leave') return { kind: 'undocking', result, next };
  return { kind: trip.purpose === 'end' ? 'toEnd' : 'toCharge', result, ending: trip.ending };
}

function converted(old: OldCheckpoint, isUnattended: boolean): object {
  const { attempt, pause, trip, homeAttempts = [] } = old;
  const isHeldAside = pause && old.isHeldByPerson && !PERSONS_PAUSES.includes(pause.reason);
  // The drive to a dock's staging pose is no step of its own any more.
  const isStaging = trip?.legs.length === 2;
  const doubt = old.isUnaccountedFor ? 'mayHaveDrivenOn' : null;
  return {
    ...old,
    phase: phaseOf(old),
    pause: isHeldAside ? { ...pause, reason: 'operator' } : pause,
    attempt: attempt && !isStaging ? { ...attempt, index: trip ? old.index : attempt.index } : null,
    doubt: old.isInDoubt ? 'mayHaveRun' : doubt,
    place: old.place === 'away' ? 'away' : 'atWaypoint',
    consent: { codes: old.isOtherMapAccepted ? ['otherMap'] : [], mapId: null },
    consentEndsAt: isUnattended ? null : old.passStartedAt + CONSENT_BY_HAND_MS,
    homeAttempts: homeAttempts.map((entry) => ({
      ...entry,
      homeLeg: LEG_NAMES[entry.index],
      index: entry.beforeIndex,
    })),
  };
}

/** A checkpoint that is not JSON stays as it is, and its run is ended as damaged when it is opened. */
export async function convertCheckpoints(sql: SqlConnection): Promise<void> {
  const rows = await sql.all<{ id: string; state: string; isUnattended: number | null }>(
    `SELECT run_id AS id, state, plan ->> 'isUnattended' AS isUnattended
     FROM run_checkpoints JOIN run_plans USING (run_id)
     WHERE json_valid(plan) AND iif(json_valid(state), json_type(state), '') = 'object'`,
  );
  for (const { id, state, isUnattended } of rows) {
    const next = converted(JSON.parse(state) as OldCheckpoint, Boolean(isUnattended));
    await sql.run('UPDATE run_checkpoints SET state = ? WHERE run_id = ?', [
      JSON.stringify(next),
      id,
    ]);
  }
}
