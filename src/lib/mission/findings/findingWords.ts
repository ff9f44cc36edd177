/* How findings read, the same on every screen and in every export. */
import { countOf } from '../../base/text';
import { flagMarks } from '../../capture/photoMarks';
import type { DeclineReason } from '../../model/dial';
import type { Finding, InstrumentProblem, PhotoProblem, Problem } from '../../model/finding';
import { VERDICT_WORDS } from '../../model/photo';
import { limitAlert, quantityWords, readingWords } from '../../model/reading';
import { reasonWords, resultWords, STEP_STATE_WORDS } from '../history/stepWords';

/** After a count, as in "2 missed". In the order that a tally lists them. */
const TALLY_WORDS: Record<Finding['code'], string> = {
  outOfLimits: 'out of limits',
  unexpectedState: 'not as expected',
  possiblyOut: 'possibly out of limits',
  notHome: 'not home',
  notStarted: 'not started',
  missed: 'missed',
  notDone: 'not done',
  notAtWaypoint: 'not at the waypoint',
  unfinished: 'ended early',
  notRead: 'not read',
  flagged: 'flagged',
  retake: 'to retake',
  photoDeleted: 'without a photo',
  doubtfulPhoto: 'in doubt',
  offTarget: 'off target',
};

const DECLINE_WORDS: Record<DeclineReason, string> = {
  noFace: 'the instrument is hidden or out of view',
  noNeedle: 'its needle cannot be seen',
  unsure: 'the app is not sure',
  tooFewExamples: 'the app has yet to learn its states',
  failed: 'the photo could not be opened',
};

export function instrumentWords(problem: InstrumentProblem): string {
  if (problem.code === 'notRead') return `Not read: ${DECLINE_WORDS[problem.why]}`;
  if (problem.code !== 'possiblyOut') {
    const { reading } = problem;
    return `${readingWords(reading)}. ${limitAlert(reading.value, reading)?.words}`;
  }
  const { side, scale } = problem;
  if (side === 'unexpected') return `Possibly not ${scale.expected}`;
  const [way, limit] = [side === 'high' ? 'above' : 'below', scale[side]];
  if (limit === null) return `The needle is ${way} its scale`;
  return `Possibly ${way} its limit of ${quantityWords(limit, scale.unit)}`;
}

function photoWords(problem: PhotoProblem): string {
  const { verdict, note } = problem;
  const objection = verdict !== null && verdict !== 'ok' && VERDICT_WORDS[verdict];
  const isOfInstrument = 'reading' in problem || 'side' in problem || 'why' in problem;
  const warnings = [
    objection,
    isOfInstrument && instrumentWords(problem),
    ...flagMarks(problem).map(({ words }) => words),
  ];
  return [warnings.filter(Boolean).join(' · '), objection && note].filter(Boolean).join(': ');
}

const labelled = (label: string, detail: string): string =>
  detail === '' ? label : `${label}: ${detail}`;

/** "7.8 bar. Above its limit of 7 bar", or "Missed: No route". */
export function problemWords(problem: Problem): string {
  switch (problem.code) {
    case 'missed':
      return labelled('Missed', resultWords(problem, problem.result));
    case 'notDone':
      return labelled(STEP_STATE_WORDS[problem.result.state], resultWords(problem, problem.result));
    case 'notAtWaypoint':
      return 'Not done at the waypoint';
    case 'offTarget':
      return `Ended ${resultWords(problem, problem.result)}`;
    case 'photoDeleted':
      return 'Its photo has been deleted';
    case 'notHome':
      return labelled('Not home', problem.message);
    case 'notStarted':
      return labelled('Not started', problem.message);
    case 'unfinished': {
      const { waypointsLeft, reason } = problem;
      const left = waypointsLeft > 0 ? `, with ${countOf(waypointsLeft, 'waypoint')} to go` : '';
      return labelled(`Ended early${left}`, reasonWords({ ...reason, doubt: null }));
    }
    default:
      return photoWords(problem);
  }
}

/** "3. Boiler · Rear dial". Empty for a finding about the whole run. */
export function placeWords({ place }: Finding): string {
  if (!place) return '';
  const { waypoint, stepTitle } = place;
  const names = [waypoint && `${waypoint.number}. ${waypoint.label}`, stepTitle];
  return names.filter(Boolean).join(' · ') || 'Capture';
}

/** Under its waypoint's name: "Rear dial: Dark". */
export function wordsAtWaypoint(finding: Finding): string {
  return [finding.place?.stepTitle, problemWords(finding)].filter(Boolean).join(': ');
}

/** "3. Boiler: 7.8 bar. Above its limit of 7 bar". */
export function findingWords(finding: Finding): string {
  return [placeWords(finding), problemWords(finding)].filter(Boolean).join(': ');
}

/** "1 out of limits, 2 missed, not home". Empty for none. */
export function findingTally(findings: readonly Finding[]): string {
  return Object.entries(TALLY_WORDS)
    .flatMap(([code, words]) => {
      const alike = findings.filter((finding) => finding.code === code);
      if (alike.length === 0) return [];
      return alike[0]?.place ? `${alike.length} ${words}` : words;
    })
    .join(', ');
}
