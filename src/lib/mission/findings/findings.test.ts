import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { bytesOf, readPage } from '@test/support/exports';
import { aPhoto } from '@test/support/photos';
import { finishedRound } from '@test/support/rounds';
import { testStorage } from '@test/support/storage';
import { takeZip, zipOf } from '@test/support/swapping';

import { findingTally, findingWords, problemWords } from './findingWords';
import { failsRound } from './findingsOf';
import { dealWith, readFindings, readNeedsAttention } from './needsAttention';
import { photoProblem } from '../../capture/photoProblem';
import { deletePhotos } from '../../capture/photoStore';
import { deleteMission } from '../../db/missions';
import { listRunPhotos, savePhotoReview } from '../../db/photos';
import { listReadings } from '../../db/readings';
import { findRunPlan } from '../../db/runRecords';
import { putRunChange } from '../../db/runUpdates';
import { NO_REVIEW } from '../../model/photo';
import { readingOf } from '../../model/reading';
import { missionTable } from '../../report/missionTable';
import { runPage } from '../../report/page';
import { readRedo } from '../../session/runAgain';
import { endedRun } from '../history/totals';

const BAR = { unit: 'bar', low: 3, high: 7, expected: '' };
const LEVER = { unit: '', low: null, high: null, expected: 'Open' };
const read = (value) => ({ kind: 'read', value });
const HIDDEN = { kind: 'declined', why: 'noFace' };
const answered = (outcome, changes = {}) => ({
  answer: { outcome, scale: BAR, needle: null, firstTake: null, isLate: false, ...changes },
});
const typed = (reading) => ({ reading, readingScale: BAR });

it.each([
  [answered(read(5)), null],
  [answered(read(7.8)), '7.8 bar. Above its limit of 7 bar'],
  [answered(read(7.8), { isLate: true }), null],
  [answered(HIDDEN), 'Not read: the instrument is hidden or out of view'],
  [answered(read(5), { firstTake: HIDDEN }), null],
  [answered(read(5), { firstTake: read(7.8) }), 'Possibly above its limit of 7 bar'],
  [answered(HIDDEN, { firstTake: read(2) }), 'Possibly below its limit of 3 bar'],
  [answered({ kind: 'offScale', side: 'high' }), 'Possibly above its limit of 7 bar'],
  [answered(read('Closed'), { scale: LEVER }), 'Closed. Should be Open'],
  [answered(read('Open'), { scale: LEVER }), null],
  [{ ...answered(read(7.8)), ...typed(6.8) }, null],
  [{ ...answered(read(5)), ...typed(7.1) }, '7.1 bar. Above its limit of 7 bar'],
  [{ ...answered(read(7.8)), verdict: 'ok' }, '7.8 bar. Above its limit of 7 bar'],
  [{ ...answered(HIDDEN), ...typed(5), flags: ['subjectUnconfirmed'] }, null],
  [{ ...typed(5), flags: ['frozen', 'blurred'] }, 'Camera frozen'],
  [{ ...typed(9.9), verdict: 'retake' }, 'To retake'],
])('judges a photo %j as %s', (changes, words) => {
  const problem = photoProblem(aPhoto(changes));
  expect(problem && problemWords(problem)).toBe(words);
});

const AT = { Pump: answered(read(5)), Boiler: answered(read(7.8)), Tank: answered(HIDDEN) };

async function night() {
  const { storage, runId } = await finishedRound({
    labels: ['Pump', 'Valve', 'Boiler', 'Tank'],
    blocked: ['Valve'],
    changes: ({ waypoint, kind }) => (kind === 'step' ? AT[waypoint.label] : {}),
  });
  const { db } = storage;
  const [pump, , boiler, tank] = await listRunPhotos(db, runId);
  const plan = await findRunPlan(db, runId);
  return {
    ...{ storage, db, runId, plan, pump, boiler, tank },
    attention: (limit = 50) => readNeedsAttention(storage, plan.profileId, limit),
    async open() {
      const { listed } = await readNeedsAttention(storage, plan.profileId, 50);
      return listed.map(({ finding }) => finding.code);
    },
    missStarts: (count) =>
      db.write(['runs'], async (sql) => {
        for (let start = 1; start <= count; start++) {
          const later = { ...plan, id: `later-${start}`, startedAt: plan.startedAt + start * 1e6 };
          const ending = { status: 'aborted', endCode: 'notStarted', endMessage: 'No link' };
          await putRunChange(sql, endedRun(later, [], ending), { at: 0, wallAt: 0 });
        }
      }),
  };
}

describe('a run’s findings', () => {
  it('name the drifting gauge, the covered one and the miss, and survive JSON', async () => {
    const { db, runId } = await night();
    const findings = await readFindings(db, runId);
    expect(findings.map(findingWords)).toEqual([
      expect.stringMatching(/^2\. Valve: Missed: No route/),
      '3. Boiler: 7.8 bar. Above its limit of 7 bar',
      '4. Tank: Not read: the instrument is hidden or out of view',
    ]);
    expect(findingTally(findings)).toBe('1 out of limits, 1 missed, 1 not read');
    expect(JSON.parse(JSON.stringify(findings))).toEqual(findings);
    expect(findings.map(failsRound)).toEqual([true, true, true]);
  });

  it('fail no round for a doubtful photo, or for what a person typed', async () => {
    const { storage, runId } = await finishedRound({
      labels: ['A', 'B'],
      changes: ({ waypoint }) => (waypoint.number === 1 ? { flags: ['dark'] } : typed(9)),
    });
    expect((await readFindings(storage.db, runId)).map(failsRound)).toEqual([false, false]);
  });

  it('are one for all that a run never came to', async () => {
    const { storage, runId } = await finishedRound({ labels: ['A', 'B', 'C'], legCount: 1 });
    expect((await readFindings(storage.db, runId)).map(findingWords)).toEqual([
      'Ended early, with 2 waypoints to go: Aborted by the operator',
    ]);
  });

  it('offer a redo for a photo that was deleted', async () => {
    const { storage, runId } = await finishedRound({ labels: ['A', 'B'] });
    await deletePhotos(storage, [(await listRunPhotos(storage.db, runId))[1].id]);
    const { request } = await readRedo(storage, { runId, lap: 1, repeatsCommands: true });
    expect(request.redo.results.map(Boolean)).toEqual([false, false, true, true]);
  });

  it('give the mission’s CSV a row for what went unread, and say who read the rest', async () => {
    const { storage, db, plan, boiler, missStarts } = await night();
    await savePhotoReview(db, boiler.id, { ...NO_REVIEW, ...typed(7.5), note: 'hot;=1+1' });
    await missStarts(1);
    const text = String(await bytesOf(await missionTable(storage, plan.missionId)));
    const rows = Papa.parse(text, { header: true, skipEmptyLines: true }).data;
    expect(rows.slice(0, 5)).toMatchObject([
      { Waypoint: 'Pump', Reading: '5', 'Read by': 'App', Finding: '' },
      { Reading: '7.5', 'Read by': 'Person', 'App read': '7.8', Note: "hot;'=1+1" },
      { Waypoint: 'Tank', Reading: '', 'Read by': '' },
      { Waypoint: 'Valve', Reading: '', Finding: expect.stringContaining('No route') },
      { Waypoint: 'Pump', Finding: 'Not started: No link' },
    ]);
    expect(rows).toHaveLength(8);
  });
});

it('a deleted mission’s CSV goes by the names of its latest run', async () => {
  const { storage, db, plan, missStarts } = await night();
  plan.mission.steps[0].label = 'Feed pump';
  await missStarts(1);
  await deleteMission(db, plan.missionId);
  const text = String(await bytesOf(await missionTable(storage, plan.missionId)));
  const [oldest] = Papa.parse(text, { header: true }).data;
  expect(oldest).toMatchObject({ Waypoint: 'Feed pump', Reading: '5', High: '7' });
});

it('a reading that is to be retaken neither leads the report nor shows as its value', async () => {
  const retaken = { ...typed(9.9), verdict: 'retake' };
  const { storage, runId } = await finishedRound({
    labels: ['A', 'B'],
    changes: ({ waypoint }) => (waypoint.number === 2 ? retaken : typed(5)),
  });
  const page = readPage(await bytesOf(await runPage(storage, runId)));
  expect(page.texts('td.value')).toEqual(['5', 'Not read']);
});

it('a trend has just the reading that its photo has', async () => {
  const { db, runId, pump, boiler, tank } = await night();
  await savePhotoReview(db, boiler.id, { ...NO_REVIEW, reading: '1', readingScale: LEVER });
  await savePhotoReview(db, tank.id, { ...NO_REVIEW, ...typed(9.9), verdict: 'retake' });
  const photos = (await listRunPhotos(db, runId)).filter(({ kind }) => kind === 'step');
  const trends = await Promise.all(photos.map((p) => listReadings(db, pump.profileId, p.stepId)));
  expect(trends.map(([only]) => only ?? null)).toEqual(photos.map(readingOf));
  expect(trends.map(([only]) => only?.value)).toEqual([5, '1', undefined]);
});

describe('what needs attention', () => {
  it('is dealt with on both devices once two people have swapped backups', async () => {
    const { storage, attention, open } = await night();
    const other = await testStorage();
    await takeZip(other, await zipOf(storage));
    const [first, second] = (await attention()).listed.map(({ finding }) => finding);
    expect((await readNeedsAttention(other, 'profile', 9)).count).toBe(3);
    await dealWith(storage, [first]);
    await dealWith(other, [first, second]);
    await takeZip(storage, await zipOf(other));
    expect(await open()).toEqual(['notRead']);
  });

  it('stays through later runs until it is dealt with, which can be undone', async () => {
    const { storage, attention, open, missStarts } = await night();
    await missStarts(1);
    expect(await open()).toEqual(['notStarted', 'outOfLimits', 'missed', 'notRead']);
    const undo = await dealWith(storage, [(await attention()).listed[2].finding]);
    expect(await open()).toEqual(['notStarted', 'outOfLimits', 'notRead']);
    await undo();
    expect(await open()).toHaveLength(4);
  });

  it('follows a review, and keeps what was dealt with', async () => {
    const { storage, db, attention, open, pump, tank } = await night();
    await dealWith(storage, [(await attention()).listed[0].finding]);
    await savePhotoReview(db, tank.id, { ...NO_REVIEW, ...typed(4) });
    await savePhotoReview(db, pump.id, { ...NO_REVIEW, verdict: 'flagged' });
    expect(await open()).toEqual(['missed', 'flagged']);
  });

  it('works through a long history in parts, and reads no run twice', async () => {
    const { storage, attention, missStarts } = await night();
    await missStarts(150);
    expect(await attention(1)).toMatchObject({ count: 100, isComplete: false });
    expect(await attention(1)).toMatchObject({ count: 153, isComplete: true });
    storage.sqlite.run('DELETE FROM run_plans');
    expect(await attention(1)).toMatchObject({ count: 153, listed: [{}] });
  });
});
