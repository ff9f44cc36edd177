/* The table that opens the report: each reading beside its crop, the flagged ones first. */
import { markup, type Markup } from './markup';
import { anchorOf, markTags, tag } from './pageCards';
import type { ReportEntry } from './runReport';
import { cropOf } from '../capture/crop';
import { photoTitle } from '../model/photoTitle';
import { changeWords, limitWords } from '../model/reading';
import { isCounting } from '../readings/lapReview';
import { assess, type Assessment, isFlagged, type Observation } from '../readings/observations';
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
  </tr>`;
}

function urgencyOf(observation: Observation): number {
  const { alert } = assess(observation);
  if (alert) return alert.kind === 'jump' ? 2 : 3;
  return Number(isFlagged(observation));
}

/** It has been read, or is set up to be. */
function isGauge(observation: Observation): boolean {
  const { reading, last, scale } = assess(observation);
  const isSetUp = scale.unit + limitWords(scale) !== '' || observation.photo.subjectBox !== null;
  return isCounting(observation.photo) && (isSetUp || !!(reading ?? last));
}

export function readingsTable(entries: readonly ReportEntry[], showsLap: boolean): Markup {
  const rows = entries
    .flatMap((entry) =>
      entry.photos.filter(isGauge).map((each) => ({ entry, each, urgency: urgencyOf(each) })),
    )
    .sort((a, b) => b.urgency - a.urgency)
    .map(({ entry, each }) => row(entry, each, showsLap));
  if (rows.length === 0) return [];
  return markup`<section id="readings"><h2>Readings</h2><table>
    <thead><tr><td></td><th>Capture</th><th class="value">Value</th><th>Unit</th><th>Change</th><th>Trend</th></tr></thead>
    <tbody>${rows}</tbody>
  </table></section>`;
}
