/* The report's card for each waypoint, and for each frame that was taken elsewhere. */
import dayjs from 'dayjs';

import { markup, type Markup } from './markup';
import { reviewedMarks, VERDICT_WORDS } from './photoWords';
import { OUTCOME_WORDS, type ReportEntry } from './runReport';
import type { CapturedImage } from '../model/photo';
import { formatDistance } from '../text/format';

export type TagTone = 'good' | 'doubt' | 'bad' | 'plain';

export const OUTCOME_TONES: Record<ReportEntry['outcome'], TagTone> = {
  reached: 'good',
  missed: 'bad',
  notTried: 'plain',
  active: 'plain',
  none: 'plain',
};

const tag = (words: string, tone: TagTone): Markup =>
  words === '' ? [] : markup`<span class="tag ${tone}">${words}</span> `;

export const anchorOf = ({ lap, number }: ReportEntry): string => `lap-${lap}-${number ?? 0}`;

export function outcomeTag({ outcome }: ReportEntry): Markup {
  return tag(OUTCOME_WORDS[outcome], OUTCOME_TONES[outcome]);
}

export function entryName({ number, title, lap }: ReportEntry, showsLap: boolean): Markup {
  const lapWords = showsLap && markup` <span class="quiet">· lap ${lap}</span>`;
  return markup`<span class="number">${number}</span> <bdi>${title}</bdi>${lapWords}`;
}

const timeOf = (at: number): Markup => markup`<time>${dayjs(at).format('D MMM, HH:mm:ss')}</time> `;

function figure(photo: CapturedImage): Markup {
  const { takenAt, offset, verdict, note } = photo;
  return markup`<figure>${[{ photo }]}<figcaption>
    ${timeOf(takenAt)}
    ${offset && markup`<span class="quiet">· ${formatDistance(offset.distanceM)} from its pose</span>`}
    ${verdict === 'ok' && tag(VERDICT_WORDS.ok, 'good')}
    ${reviewedMarks(photo).map(({ words, isWarning }) => tag(words, isWarning ? 'doubt' : 'plain'))}
    ${note !== '' && markup`<p class="note" dir="auto">${note}</p>`}
  </figcaption></figure>`;
}

export function waypointCard(entry: ReportEntry, isPhotoRun: boolean): Markup {
  const { photos, problems, endedAt } = entry;
  const hasNoPhoto = photos.length === 0;
  return markup`<article id="${anchorOf(entry)}">
    <header>
      <h3>${entryName(entry, false)}</h3>
      ${hasNoPhoto && endedAt !== null && timeOf(endedAt)}${outcomeTag(entry)}
    </header>
    ${hasNoPhoto && isPhotoRun && markup`<p class="absent">No photo</p>`}
    ${photos.map(figure)}
    ${problems.map((problem) => markup`<p class="problem">${problem}</p>`)}
  </article>`;
}

export function strayCards(entry: ReportEntry, showsLap: boolean): Markup {
  return entry.strays.flatMap(
    (photo) => markup`<article>
      <header><h3>Not at ${entryName(entry, showsLap)}</h3></header>${figure(photo)}
    </article>`,
  );
}
