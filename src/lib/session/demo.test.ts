/* The demo's samples, which also serve as a mission with a history. */
import Papa from 'papaparse';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';

import { bytesOf, readPage } from '@test/support/exports';
import { saveMission, testStorage } from '@test/support/storage';

import { addDemo } from './demo';
import { checkDeleteRuns } from './gallery';
import type { Session } from './session';
import { createLive } from '../base/live';
import { deletePhotos } from '../capture/photoStore';
import { deleteMission, listMissions } from '../db/missions';
import { findCaptureReference, listRunPhotos, putPhoto, savePhotoReview } from '../db/photos';
import { listReadings } from '../db/readings';
import { listRuns } from '../db/runs';
import type { MissionStep } from '../model/mission';
import { type CapturedImage, NO_REVIEW } from '../model/photo';
import { statusWords } from '../model/runSummary';
import { listCaptureAlbums } from '../readings/captureAlbums';
import { readLapReview, reviewWords } from '../readings/lapReview';
import { assess } from '../readings/observations';
import { nextToReview } from '../readings/reviewOrder';
import { missionTable } from '../report/missionTable';
import { runPage } from '../report/page';

async function demo() {
  const storage = await testStorage();
  const { db, clock } = storage;
  const { profile, addSamples } = await clock.advanceThrough(addDemo(storage));
  await clock.advanceThrough(addSamples());
  const profileId = profile.id;
  const mission = (await listMissions(db, profileId))[0]!;
  const runs = await listRuns(db, { profileId }, 10);
  const runId = runs[0]!.id;
  const [pump, compressor, boiler] = (await listRunPhotos(db, runId)) as [
    CapturedImage,
    CapturedImage,
    CapturedImage,
  ];
  const review = async () => (await readLapReview(db, runId, 1))!;
  return {
    ...{ storage, db, profileId, mission, runs, runId, pump, compressor, boiler, review },
    tally: async () => reviewWords(await review()),
    report: async () => readPage(await bytesOf(await runPage(storage, runId))),
    async table() {
      const text = String(await bytesOf(await missionTable(storage, mission.id)));
      return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
    },
    edit: (change: (step: MissionStep) => object) =>
      saveMission(db, { ...mission, steps: mission.steps.map((s) => ({ ...s, ...change(s) })) }),
  };
}

it('has earlier nights that say they are samples, and a box on each dial', async () => {
  const { db, storage, profileId, runs, boiler } = await demo();
  expect(runs.map(statusWords)).toEqual(Array(4).fill('Sample'));
  expect(runs[0]!.endedAt).toBeLessThan(storage.clock.now());
  const reference = (await findCaptureReference(db, profileId, boiler.stepId!))!;
  for (const { flags, filePath, subjectBox } of [reference, boiler]) {
    const { data, width, height } = PNG.sync.read(Buffer.from(await storage.files.read(filePath)));
    const { left, top, right, bottom } = subjectBox!;
    const hub = Math.round(((top + bottom) / 2) * height) * width + ((left + right) / 2) * width;
    expect([flags, data[4 * Math.round(hub)]! < 60]).toEqual([['sample'], true]);
  }
});

describe('a review', () => {
  it('counts what is reviewed, flagged, to retake and missing', async () => {
    const { db, storage, tally, pump, compressor } = await demo();
    expect(await tally()).toBe('3 reviewed, 1 flagged');
    await savePhotoReview(db, pump.id, NO_REVIEW);
    await deletePhotos(storage, [compressor.id]);
    expect(await tally()).toBe('1 reviewed, 1 to review, 1 flagged, 1 missing');
    await savePhotoReview(db, pump.id, { ...NO_REVIEW, verdict: 'retake' });
    expect(await tally()).toBe('1 reviewed, 1 flagged, 1 to retake, 1 missing');
  });

  it('starts at the first that is not reviewed, and passes over the rest once', () => {
    const [done, open] = [{ ...NO_REVIEW, reading: 0 }, NO_REVIEW];
    const reviews = [done, open, done, open, done];
    expect([nextToReview(reviews, -1), nextToReview([done, done], -1)]).toEqual([1, null]);
    expect(reviews.map((_, at) => nextToReview(reviews, at))).toEqual([1, 3, 3, null, null]);
  });

  it('puts a retaken photo in the place of the first, whose reading no longer counts', async () => {
    const { db, profileId, review, report, table, pump } = await demo();
    await savePhotoReview(db, pump.id, { ...pump, verdict: 'retake', reading: 42 });
    const again = { ...pump, id: 'again', reading: 4.4, takenAt: pump.takenAt + 3_600_000 };
    await db.write(['photos'], (sql) => putPhoto(sql, again));
    const [first] = (await review()).observations;
    expect([first!.photo.id, assess(first!).change]).toEqual(['again', 0.3]);
    const readings = await listReadings(db, profileId, pump.stepId!);
    expect(readings.map(({ value }) => value)).toEqual([4.2, 4.3, 4.1, 4.4]);
    expect(await table()).toHaveLength(12);
    const page = await report();
    expect(page.texts('td.value')).toEqual(['7.3', '4.4', '6']);
    expect(page.texts('#attention th')).toEqual(['3 Boiler']);
    expect(page.texts('#lap-1-1 figcaption')[0]).toContain('Retaken since');
  });
});

describe('the drift', () => {
  it('opens the report, with its crop, change and trend', async () => {
    const page = await (await demo()).report();
    expect(page.texts('h2')[0]).toBe('Readings');
    expect(page.texts('.review')).toEqual(['3 reviewed, 1 flagged']);
    const [row] = page.all('#readings tbody tr');
    expect(page.texts('th, td', row).join('|')).toBe(
      '|3 Boiler Above limit Sample|7.3|bar|+0.5|Limits 3 to 7 bar|Person',
    );
    expect(page.all('.trend', row)[0]!.getAttribute('aria-label')).toBe('6, 6.4, 6.8, 7.3');
    expect(page.all('.crop image', row)[0]!.getAttribute('href')).toMatch(/^data:image\/png/);
    expect(page.texts('#attention p')).toEqual(['7.3 bar. Above its limit of 7 bar']);
    expect(page.all('script')).toEqual([]);
  });

  it('is in the mission’s CSV, also once the mission has been deleted', async () => {
    const { db, mission, table } = await demo();
    const rows = await table();
    const boiler = rows.filter(({ Waypoint }) => Waypoint === 'Boiler');
    expect(boiler.map((row) => [row.Reading, row.Unit, row.Change, row.Alert])).toEqual([
      ['6', 'bar', '', ''],
      ['6.4', 'bar', '0.4', ''],
      ['6.8', 'bar', '0.4', ''],
      ['7.3', 'bar', '0.5', 'Above its limit of 7 bar'],
    ]);
    await deleteMission(db, mission.id);
    expect(await table()).toEqual(rows);
  });
});

describe('a capture that is edited', () => {
  it('is listed under its present name and number at once', async () => {
    const { db, profileId, mission } = await demo();
    const [toPump, atPump, ...rest] = mission.steps;
    const steps = [...rest, { ...toPump!, label: 'Main pump' }, { ...atPump!, label: 'Rear dial' }];
    await saveMission(db, { ...mission, steps });
    expect(await listCaptureAlbums(db, profileId, 10)).toMatchObject([
      { title: '1. Compressor', alert: null },
      { title: '2. Boiler', detail: '7.3 bar · Gauge round', alert: { kind: 'high' } },
      { title: '3. Main pump · Rear dial' },
    ]);
  });

  it('leaves earlier readings under the limits that they were made with', async () => {
    const { edit, tally } = await demo();
    await edit(() => ({ high: 5 }));
    expect(await tally()).toBe('3 reviewed, 1 flagged');
  });

  it('neither relabels nor compares readings that were entered in another unit', async () => {
    const { db, edit, table, boiler } = await demo();
    const readingScale = { unit: 'psi', low: 40, high: 110, expected: '' };
    await edit(() => readingScale);
    await savePhotoReview(db, boiler.id, { ...NO_REVIEW, reading: 106, readingScale });
    const rows = (await table()).filter(({ Waypoint }) => Waypoint === 'Boiler').slice(-2);
    expect(rows).toMatchObject([
      { Reading: '6.8', Unit: 'bar', Low: '3', Alert: '' },
      { Reading: '106', Unit: 'psi', Low: '40', Change: '', Alert: '' },
    ]);
  });
});

it('names a run that is to be deleted, with its readings and flags', async () => {
  const { db, storage, runId, pump } = await demo();
  await savePhotoReview(db, pump.id, { ...pump, verdict: 'flagged' });
  const session = { storage, runnerLink: { standing: createLive({ kind: 'none' }) } };
  expect(await checkDeleteRuns(session as unknown as Session, [runId])).toMatchObject({
    questions: [
      {
        title: expect.stringMatching(/^Delete Gauge round of \d+ \w+ \d+, 02:00\?$/),
        message: expect.stringMatching(/3 photos .*3 readings, 1 flagged by hand, 1 out of limits/),
      },
    ],
  });
});

it("has each photo of a long history once in the mission's CSV, with its change", async () => {
  const { db, boiler, table } = await demo();
  const before = await table();
  await db.write(['photos'], async (sql) => {
    for (let lap = 2; lap <= 900; lap++) {
      const takenAt = boiler.takenAt + lap;
      await putPhoto(sql, { ...boiler, id: `lap-${lap}`, lap, takenAt, reading: lap });
    }
  });
  const added = (await table()).filter(({ Lap }) => Number(Lap) > 2);
  expect(await table()).toHaveLength(before.length + 899);
  expect(added.map(({ Reading, Change }) => [Reading, Change])).toEqual(
    Array.from({ length: 898 }, (_, index) => [String(index + 3), '1']),
  );
});
