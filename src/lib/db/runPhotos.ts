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
