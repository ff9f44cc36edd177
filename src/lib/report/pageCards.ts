/* The report's card for each waypoint, and for each frame that was taken elsewhere. */
import dayjs from 'dayjs';

import { markup, type Markup } from './markup';
import { OUTCOME_WORDS, type ReportEntry, stepProblemsOf } from './runReport';
import { formatDistance } from '../base/text';
import { VERDICT_WORDS } from '../model/photo';
import { readerWords } from '../model/reading';
import { assess, marksOf, type Observation } from '../readings/observations';

type TagTone = 'good' | 'doubt' | 'bad' | 'plain';

const OUTCOME_TONES: Record<ReportEntry['outcome'], TagTone> = {
  reached: 'good',
  missed: 'bad',
  notTried: 'plain',
  ahead: 'plain',
  active: 'plain',
  none: 'plain',
};

export const tag = (words: string, tone: TagTone): Markup =>
  words === '' ? [] : markup`<span class="tag ${tone}">${words}</span> `;

export const anchorOf = ({ lap, number }: ReportEntry): string => `lap-${lap}-${number ?? 0}`;

/** Having been reached does not make a waypoint's photo right. */
export function toneOf(entry: ReportEntry): TagTone {
  const isInDoubt = entry.outcome === 'reached' && entry.findings.length > 0;
  return isInDoubt ? 'doubt' : OUTCOME_TONES[entry.outcome];
}

export function outcomeTag(entry: ReportEntry): Markup {
  const tone = toneOf(entry);
  return tag(tone === 'doubt' ? 'Check' : OUTCOME_WORDS[entry.outcome], tone);
}

export function entryName({ number, title, lap }: ReportEntry, showsLap: boolean): Markup {
  const lapWords = showsLap && markup` <span class="quiet">· lap ${lap}</span>`;
  return markup`<span class="number">${number}</span> <bdi>${title}</bdi>${lapWords}`;
}

const timeOf = (at: number): Markup => markup`<time>${dayjs(at).format('D MMM, HH:mm:ss')}</time> `;

export function markTags(observation: Observation): Markup {
  return marksOf(observation).flatMap(({ words, isWarning }) =>
    tag(words, isWarning ? 'doubt' : 'plain'),
  );
}

function figure(observation: Observation): Markup {
  const { photo } = observation;
  const { stepLabel, takenAt, flags, verdict, note } = photo;
  const reading = assess(observation).words;
  const offset = flags.includes('offPose') ? null : photo.offset;
  return markup`<figure>${[{ photo }]}<figcaption>
    ${stepLabel !== '' && markup`<strong dir="auto">${stepLabel}</strong>`}
    ${reading !== '' && markup`<strong>${reading}</strong> <span class="quiet">(${readerWords(photo)})</span>`}
    ${timeOf(takenAt)}
    ${offset && markup`<span class="quiet">· offset ${formatDistance(offset.distanceM)}</span>`}
    ${verdict === 'ok' && tag(VERDICT_WORDS.ok, 'good')}
    ${markTags(observation)}
    ${note !== '' && markup`<p class="note" dir="auto">${note}</p>`}
  </figcaption></figure>`;
}

export function waypointCard(entry: ReportEntry, isPhotoRun: boolean): Markup {
  const { photos, endedAt } = entry;
  const hasNoPhoto = photos.length === 0;
  return markup`<article id="${anchorOf(entry)}">
    <header>
      <h3>${entryName(entry, false)}</h3>
      ${hasNoPhoto && endedAt !== null && timeOf(endedAt)}${outcomeTag(entry)}
    </header>
    ${hasNoPhoto && isPhotoRun && markup`<p class="absent">No photo</p>`}
    ${photos.map(figure)}
    ${stepProblemsOf(entry).map((problem) => markup`<p class="problem">${problem}</p>`)}
  </article>`;
}

export function strayCards(entry: ReportEntry, showsLap: boolean): Markup {
  return entry.strays.flatMap(
    (stray) => markup`<article>
      <header><h3>Not at ${entryName(entry, showsLap)}</h3></header>${figure(stray)}
    </article>`,
  );
}
