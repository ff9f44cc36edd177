/* What about one photo needs a person. */
import { isDoubt } from './photoMarks';
import type { Answer } from '../model/answer';
import type { InstrumentProblem, PhotoProblem } from '../model/finding';
import type { CapturedImage, PhotoFlag } from '../model/photo';
import { limitAlert, readingOf, type ReadPhoto } from '../model/reading';

export type JudgedPhoto = ReadPhoto & Pick<CapturedImage, 'note' | 'flags' | 'offset'>;

/** Someone who could read the photo has settled these. A frozen camera does not show in it. */
const PLAIN_TO_SEE: readonly PhotoFlag[] = ['dark', 'subjectCutOff', 'subjectUnconfirmed'];

function unsureProblem({ outcome, firstTake, scale }: Answer): InstrumentProblem | null {
  for (const take of [outcome, firstTake]) {
    if (take?.kind === 'offScale') return { code: 'possiblyOut', side: take.side, scale };
    const alert = take?.kind === 'read' && limitAlert(take.value, scale);
    if (alert) return { code: 'possiblyOut', side: alert.kind, scale };
  }
  return outcome.kind === 'declined' ? { code: 'notRead', why: outcome.why } : null;
}

function instrumentProblem(photo: JudgedPhoto): InstrumentProblem | null {
  const { answer, verdict } = photo;
  const reading = readingOf(photo);
  const isByPerson = reading?.reader === 'person';
  if (!isByPerson && answer?.isLate) return null;
  if (reading && limitAlert(reading.value, reading))
    return { code: typeof reading.value === 'string' ? 'unexpectedState' : 'outOfLimits', reading };
  return answer && !isByPerson && verdict !== 'ok' ? unsureProblem(answer) : null;
}

/** A person's OK settles every doubt, but does not bring a reading within its limits. */
export function photoProblem(photo: JudgedPhoto): PhotoProblem | null {
  const { verdict, note, offset, reading } = photo;
  const flags = photo.flags.filter(
    (flag) =>
      isDoubt(flag) && verdict !== 'ok' && !(reading !== null && PLAIN_TO_SEE.includes(flag)),
  );
  const remarks = { verdict, note, flags, offset };
  if (verdict === 'retake') return { ...remarks, code: 'retake' };
  const problem = instrumentProblem(photo);
  if (problem) return { ...remarks, ...problem };
  if (verdict === 'flagged') return { ...remarks, code: 'flagged' };
  return flags.length > 0 ? { ...remarks, code: 'doubtfulPhoto' } : null;
}
