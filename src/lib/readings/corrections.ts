import { listAnsweredPhotos } from '../db/answers';
import type { SqlReader } from '../db/database';
import { findCaptureReference } from '../db/photos';
import type { CapturedImage } from '../model/photo';

const LOOKED_BACK = 10;
const REPEATED_FROM = 3;
/** Of the dial's span. Two people would differ by as much. */
const TOLERANCE = 0.02;

/** The reference of a dial that people keep correcting, and how often they lately have. */
export async function findMisreadDial(
  sql: SqlReader,
  corrected: CapturedImage,
): Promise<{ reference: CapturedImage; count: number } | null> {
  const { id, profileId, stepId } = corrected;
  const reference = stepId === null ? null : await findCaptureReference(sql, profileId, stepId);
  if (!reference?.dial) return null;
  const marks = reference.dial.marks.map(({ value }) => value);
  const tolerance = TOLERANCE * (Math.max(...marks) - Math.min(...marks));
  const isCorrected = ({ reading, answer }: CapturedImage): boolean => {
    const value = answer?.outcome.kind === 'read' && answer.outcome.value;
    const areNumbers = typeof reading === 'number' && typeof value === 'number';
    return areNumbers && Math.abs(reading - value) > tolerance;
  };
  if (!isCorrected(corrected)) return null;
  const recent = await listAnsweredPhotos(sql, reference, LOOKED_BACK);
  const count = 1 + recent.filter((photo) => photo.id !== id && isCorrected(photo)).length;
  return count >= REPEATED_FROM ? { reference, count } : null;
}
