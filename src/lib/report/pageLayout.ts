/* The report page from top to bottom: the tally, the readings, what needs attention, then the photos. */
import { markup, type Markup } from './markup';
import { anchorOf, entryName, outcomeTag, strayCards, toneOf, waypointCard } from './pageCards';
import { readingsTable } from './pageReadings';
import { PAGE_STYLE } from './pageStyle';
import { findingsOf, type ReportEntry, type RunReport } from './runReport';
import { countOf, formatDateTime, formatDuration } from '../base/text';
import { extentWords, statusWords, tallyWords } from '../model/runSummary';
import { reviewWords } from '../readings/lapReview';

function masthead({ heading, robotName, endMessage, entries, review }: RunReport): Markup {
  const { missionName, startedAt, endedAt, durationMs } = heading;
  const photoCount = entries.reduce((count, { photos }) => count + photos.length, 0);
  const facts = [
    robotName,
    formatDateTime(startedAt),
    endedAt !== null && formatDuration(durationMs),
    ...extentWords(heading),
    [statusWords(heading), endMessage].filter(Boolean).join(': '),
  ];
  const tally = [tallyWords(heading), countOf(photoCount, 'photo')];
  return markup`<h1 dir="auto">${missionName}</h1>
    <p class="quiet">${facts.filter(Boolean).join(' · ')}</p>
    <p class="tally">${tally.filter(Boolean).join(' · ')}</p>
    <p class="review">${reviewWords(review)}</p>`;
}

/** A square for each waypoint, which leads to its card. */
function strip(entries: readonly ReportEntry[]): Markup {
  const squares = entries.map((entry) => {
    if (entry.number === null) return [];
    const tone = toneOf(entry);
    const sign = { good: '', doubt: ' !', bad: ' ×', plain: '' }[tone];
    return markup`<a class="${tone}" href="#${anchorOf(entry)}" title="${entry.title}">${entry.number}${sign}</a>`;
  });
  return markup`<nav class="strip">${squares}</nav>`;
}

function attention(entries: readonly ReportEntry[], showsLap: boolean): Markup {
  const isMissed = ({ outcome }: ReportEntry): number => Number(outcome === 'missed');
  const rows = entries
    .filter((entry) => findingsOf(entry).length > 0)
    .sort((a, b) => isMissed(b) - isMissed(a))
    .map(
      (entry) => markup`<tr>
        <th scope="row"><a href="#${anchorOf(entry)}">${entryName(entry, showsLap)}</a></th>
        <td>${outcomeTag(entry)}</td>
        <td>${findingsOf(entry).map((finding) => markup`<p>${finding}</p>`)}</td>
      </tr>`,
    );
  const body =
    rows.length > 0 ? markup`<table>${rows}</table>` : markup`<p class="quiet">None.</p>`;
  return markup`<section id="attention"><h2>Misses and flags</h2>${body}</section>`;
}

function laps(entries: readonly ReportEntry[], showsLap: boolean): Markup {
  const isPhotoRun = entries.some(({ photos }) => photos.length > 0);
  const cardsByLap = new Map<number, Markup[]>();
  for (const entry of entries) {
    const cards = cardsByLap.get(entry.lap) ?? [];
    cards.push(waypointCard(entry, isPhotoRun));
    cardsByLap.set(entry.lap, cards);
  }
  return [...cardsByLap].flatMap(
    ([lap, cards]) => markup`<section>
      <h2>${showsLap ? `Lap ${lap}` : 'Waypoints'}</h2><div class="cards">${cards}</div>
    </section>`,
  );
}

function homeLegs(report: RunReport, showsLap: boolean): Markup {
  const rows = report.homeLegs.map(
    ({ lap, title, endedAt, outcome }) => markup`<tr>
      <th scope="row"><bdi>${title}</bdi>${showsLap && markup` <span class="quiet">· lap ${lap}</span>`}</th>
      <td>${endedAt !== null && formatDateTime(endedAt)}</td>
      <td>${outcome.map((words) => markup`<p>${words}</p>`)}</td>
    </tr>`,
  );
  if (rows.length === 0) return [];
  return markup`<section id="home"><h2>Home</h2><table>${rows}</table></section>`;
}

function strays(entries: readonly ReportEntry[], showsLap: boolean): Markup {
  const cards = entries.flatMap((entry) => strayCards(entry, showsLap));
  if (cards.length === 0) return [];
  return markup`<section id="elsewhere"><h2>Taken elsewhere</h2>
    <p class="quiet">What the robot saw when it was not at the waypoint. None of these counts as a waypoint’s photo.</p>
    <div class="cards">${cards}</div>
  </section>`;
}

export function layOutPage(report: RunReport, isReduced: boolean): Markup {
  const { heading, entries } = report;
  const showsLap = heading.lap > 1;
  return markup`<!doctype html>
<html lang="en"><head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${heading.missionName}, ${formatDateTime(heading.startedAt)}</title>
  <style>${[{ html: PAGE_STYLE }]}</style>
</head><body>
  ${masthead(report)}
  ${!showsLap && strip(entries)}
  ${isReduced && markup`<p class="quiet">The photos are too many for one page at full size. The run’s archive has the originals.</p>`}
  ${readingsTable(entries, showsLap)}
  ${attention(entries, showsLap)}
  ${laps(entries, showsLap)}
  ${homeLegs(report, showsLap)}
  ${strays(entries, showsLap)}
</body></html>
`;
}
