/* The table that opens the report: each reading beside its crop, the flagged ones first. */
import { markup, type Markup, type Pieces } from './markup';
import { anchorOf, markTags, tag } from './pageCards';
import type { ReportEntry } from './runReport';
import { cropOf } from '../capture/crop';
import { photoProblem } from '../capture/photoProblem';
import { urgencyOf } from '../mission/findings/findingsOf';
import { isCounting } from '../model/photo';
import { photoTitle } from '../model/photoTitle';
import { changeWords, limitWords, readerWords } from '../model/reading';
import { hasScale } from '../model/scale';
import { assess, type Assessment, type Observation } from '../readings/observations';
import { plotReadings } from '../readings/plot';

const TREND = { width: 132, height: 44, inset: 5 };
const CROP_ASPECT = 4 / 3;

function trend({ trend: readings, scale }: Assessment): Markup {
  const values = readings.map(({ value }) => value);
  if (values.length === 0) return [];
  const { points, line, limits, band } = plotReadings(readings, scale, TREND);
  const { width, height } = TREND;
  const dots = points.map(({ x, y, isFlagged: isOut }, index) => {
    if (isOut) return markup`<rect class="out" x="${x - 3}" y="${y - 3}" width="6" height="6"/>`;
    return index === points.length - 1 ? markup`<circle cx="${x}" cy="${y}" r="3"/>` : [];
  });
  return markup`<svg class="trend" width="${width}" height="${height}" role="img" aria-label="${values.join(', ')}">
    ${band && markup`<rect class="band" y="${band.y}" width="${width}" height="${band.height}"/>`}
    ${limits.map(({ y }) => markup`<line x2="${width}" y1="${y}" y2="${y}"/>`)}
    <polyline points="${line}"/>${dots}
  </svg>`;
}

function row(entry: ReportEntry, observation: Observation, showsLap: boolean): Markup {
  const { photo } = observation;
  const assessment = assess(observation);
  const { reading, scale, change, alert } = assessment;
  const crop = cropOf(photo, CROP_ASPECT) ?? {
    x: 0,
    y: 0,
    width: photo.width,
    height: photo.height,
  };
  const limits = limitWords(scale);
  return markup`<tr class="${alert ? 'alert' : ''}">
    <td><a href="#${anchorOf(entry)}" aria-label="The whole photo">${[{ photo, crop }]}</a></td>
    <th scope="row">
      <span class="number">${entry.number}</span> <bdi>${photoTitle(photo)}</bdi>
      ${showsLap && markup`<span class="quiet">· lap ${entry.lap}</span>`}
      <p>${markTags(observation)}</p>
    </th>
    <td class="value">${reading?.value ?? tag('Not read', 'plain')}</td>
    <td class="unit">${scale.unit}</td>
    <td class="change">${change !== null && changeWords(change)}</td>
    <td>${trend(assessment)}<p class="quiet">${limits && `Limits ${limits}`}</p></td>
    <td class="quiet">${readerWords(photo)}</td>
  </tr>`;
}

/** It has been read, or is set up to be. */
function isGauge({ photo, capture, earlier }: Observation): boolean {
  const isSetUp = !!capture && (hasScale(capture) || capture.choices.length > 0);
  const isRead = photo.reading !== null || !!photo.answer || earlier.length > 0;
  return isCounting(photo) && (isSetUp || isRead || photo.subjectBox !== null);
}

/** A photo that is to be retaken has no reading to put first. */
function rowUrgency(observation: Observation): number {
  const problem = photoProblem(observation.photo);
  const isUnusual = assess(observation).alert !== null;
  return urgencyOf(problem?.code === 'retake' ? null : problem) + (isUnusual ? 0.5 : 0);
}

export function* readingsTable(entries: readonly ReportEntry[], showsLap: boolean): Pieces {
  const rows: { entry: ReportEntry; each: Observation; urgency: number }[] = [];
  for (const entry of entries) {
    for (const each of entry.photos.filter(isGauge))
      rows.push({ entry, each, urgency: rowUrgency(each) });
    yield [];
  }
  if (rows.length === 0) return;
  yield markup`<section id="readings"><h2>Readings</h2><table>
    <thead><tr><td></td><th>Capture</th><th class="value">Value</th><th>Unit</th><th>Change</th><th>Trend</th><th>Read by</th></tr></thead>
    <tbody>`;
  for (const { entry, each } of rows.sort((a, b) => b.urgency - a.urgency))
    yield row(entry, each, showsLap);
  yield markup`</tbody></table></section>`;
}
