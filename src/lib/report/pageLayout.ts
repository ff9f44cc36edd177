/* The report page from top to bottom: the tally, the readings, what needs attention, then the photos. */
import { markup, type Markup, type Pieces } from './markup';
import { anchorOf, entryName, outcomeTag, strayCards, toneOf, waypointCard } from './pageCards';
import { readingsTable } from './pageReadings';
import { PAGE_STYLE } from './pageStyle';
import type { ReportEntry, RunReport } from './runReport';
import { groupBy } from '../base/groupBy';
import { countOf, formatDateTime, formatDuration } from '../base/text';
import { findingTally, problemWords, wordsAtWaypoint } from '../mission/findings/findingWords';
import { urgencyOf } from '../mission/findings/findingsOf';
import { extentWords, statusWords, tallyWords } from '../model/runSummary';
import { reviewWords } from '../readings/lapReview';

function masthead(report: RunReport): Markup {
  const { heading, robotName, endMessage, findings, entries, review } = report;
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
    ${findings.length > 0 && markup`<p class="findings"><a href="#attention">Needs attention: ${findingTally(findings)}</a></p>`}
    <p class="tally">${tally.filter(Boolean).join(' · ')}</p>
    <p class="review">${reviewWords(review)}</p>`;
}

/** A square for each waypoint, which leads to its card. */
function* strip(entries: readonly ReportEntry[]): Pieces {
  yield markup`<nav class="strip">`;
  for (const entry of entries.filter(({ number }) => number !== null)) {
    const tone = toneOf(entry);
    const sign = { good: '', doubt: ' !', bad: ' ×', plain: '' }[tone];
    yield markup`<a class="${tone}" href="#${anchorOf(entry)}" title="${entry.title}">${entry.number}${sign}</a>`;
  }
  yield markup`</nav>`;
}

const urgencyOfEntry = ({ findings }: ReportEntry): number =>
  Math.max(-1, ...findings.map(urgencyOf));

function attentionRow(entry: ReportEntry, showsLap: boolean): Markup {
  const lines = [...entry.findings.map(wordsAtWaypoint), ...entry.logged];
  if (entry.outcome === 'notTried') lines.unshift('The run ended before it got here');
  return markup`<tr>
    <th scope="row"><a href="#${anchorOf(entry)}">${entryName(entry, showsLap)}</a></th>
    <td>${outcomeTag(entry)}</td>
    <td>${lines.map((line) => markup`<p>${line}</p>`)}</td>
  </tr>`;
}

function* attention({ entries, findings }: RunReport, showsLap: boolean): Pieces {
  const listed = entries
    .filter((entry) => entry.findings.length > 0 || entry.outcome === 'notTried')
    .map((entry) => ({ entry, urgency: urgencyOfEntry(entry) }))
    .sort((a, b) => b.urgency - a.urgency);
  yield markup`<section id="attention"><h2>Needs attention</h2>`;
  for (const finding of findings)
    if (!finding.place) yield markup`<p class="problem">${problemWords(finding)}</p>`;
  if (findings.length === 0) yield markup`<p class="quiet">Nothing.</p>`;
  yield markup`<table>`;
  for (const { entry } of listed) yield attentionRow(entry, showsLap);
  yield markup`</table></section>`;
}

function* laps(entries: readonly ReportEntry[], showsLap: boolean): Pieces {
  const isPhotoRun = entries.some(({ photos }) => photos.length > 0);
  for (const [lap, visits] of groupBy(entries, (entry) => entry.lap)) {
    yield markup`<section><h2>${showsLap ? `Lap ${lap}` : 'Waypoints'}</h2><div class="cards">`;
    for (const entry of visits) yield waypointCard(entry, isPhotoRun);
    yield markup`</div></section>`;
  }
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

function* strays(entries: readonly ReportEntry[], showsLap: boolean): Pieces {
  if (!entries.some((entry) => entry.strays.length > 0)) return;
  yield markup`<section id="elsewhere"><h2>Taken elsewhere</h2>
    <p class="quiet">What the robot saw when it was not at the waypoint. None of these counts as a waypoint’s photo.</p>
    <div class="cards">`;
  for (const entry of entries) yield strayCards(entry, showsLap);
  yield markup`</div></section>`;
}

export function* layOutPage(report: RunReport, isReduced: boolean): Pieces {
  const { heading, entries } = report;
  const showsLap = heading.lap > 1;
  yield markup`<!doctype html>
<html lang="en"><head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${heading.missionName}, ${formatDateTime(heading.startedAt)}</title>
  <style>${[{ html: PAGE_STYLE }]}</style>
</head><body>
  ${masthead(report)}`;
  if (!showsLap) yield* strip(entries);
  if (isReduced)
    yield markup`<p class="quiet">The photos are too many for one page at full size. The run’s ZIP has the originals.</p>`;
  yield* readingsTable(entries, showsLap);
  yield* attention(report, showsLap);
  yield* laps(entries, showsLap);
  yield homeLegs(report, showsLap);
  yield* strays(entries, showsLap);
  yield markup`</body></html>\n`;
}
