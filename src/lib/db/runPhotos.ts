/* The photos that a run's screens show. Neither list grows with the laps of a loop. */
import type { SqlReader } from './database';
import { selectPhotos } from './photos';
import type { CapturedImage } from '../model/photo';

/** In the order they were taken. */
export function listLapPhotos(
  sql: SqlReader,
  runId: string,
  lap: number,
): Promise<CapturedImage[]> {
  return selectPhotos(sql, 'WHERE run_id = ? AND lap = ? ORDER BY taken_at, rowid', [runId, lap]);
}

/** The run's last photos, in the order they were taken. */
export async function listLastRunPhotos(
  sql: SqlReader,
  runId: string,
  limit: number,
): Promise<CapturedImage[]> {
  const clauses = 'WHERE run_id = ? ORDER BY taken_at DESC, rowid DESC LIMIT ?';
  return (await selectPhotos(sql, clauses, [runId, limit])).reverse();
}
