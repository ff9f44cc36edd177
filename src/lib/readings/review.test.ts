import { expect, it } from 'vitest';

import { aMission, aPose, aStep, aWaypoint } from '@test/support/builders';
import { aPhoto, recordRun } from '@test/support/photos';
import { saveMission, SQL, testStorage } from '@test/support/storage';

import { listCaptureAlbums } from './captureAlbums';
import { findMisreadDial } from './corrections';
import { assess, scaleFor } from './observations';
import { isSure, reviewOrder } from './reviewOrder';
import { createLive } from '../base/live';
import { storePhoto } from '../capture/photoStore';
import { acceptAnswers } from '../db/answers';
import { MIGRATIONS } from '../db/migrations/migrations';
import { READING_TABLES_V3 } from '../db/migrations/v3/readings';
import { findCaptureReference, findPhoto, putPhoto } from '../db/photos';
import { copyMission } from '../mission/editing/missionStore';
import { stepSchema } from '../model/mission';
import { readerWords } from '../model/reading';
import { NO_SCALE } from '../model/scale';
import { checkDeletePhotos } from '../session/gallery';

const BAR = { unit: 'bar', low: 3, high: 7, expected: '' };
const PSI = { unit: 'psi', low: 40, high: 110, expected: '' };
const subjectBox = { left: 0.1, top: 0.1, right: 0.4, bottom: 0.4 };
const dial = {
  hub: { x: 0, y: 0 },
  value: 5,
  marks: [0, 5, 10].map((value) => ({ x: 0, y: 0, value })),
};
const read = (value, changes = {}) => ({
  answer: {
    outcome: { kind: 'read', value },
    scale: BAR,
    needle: null,
    firstTake: null,
    isLate: false,
    ...changes,
  },
});
const taken = (id, changes = {}) => aPhoto({ id, kind: 'step', stepId: 'gauge', ...changes });
const reference = (changes = {}) =>
  aPhoto({ id: 'reference', kind: 'reference', stepId: 'gauge', subjectBox, dial, ...changes });

async function stored(...photos) {
  const storage = await testStorage();
  await storage.db.write([], async (sql) => {
    for (const photo of photos) await putPhoto(sql, photo);
  });
  return storage;
}

it('opens on the findings, and leaves the sure readings to the sheet', () => {
  const photos = [
    taken('sure', read(5)),
    taken('untaught'),
    taken('high', read(7.8)),
    taken('frozen', { ...read(5), flags: ['frozen'] }),
    taken('late and high', read(8, { isLate: true })),
  ];
  expect(reviewOrder(photos)).toEqual({
    singly: ['high', 'frozen', 'untaught', 'late and high'],
    onSheet: ['sure'],
  });
});

it('keeps the mission’s order for someone who only takes photos', () => {
  const photos = [taken('a'), taken('b', { flags: ['dark'] })];
  expect(reviewOrder(photos)).toEqual({ singly: ['a', 'b'], onSheet: [] });
});

it('leaves an accepted reading the app’s, and a flag a flag', async () => {
  const { db } = await stored(taken('a', read(5)), taken('b', { ...read(5), verdict: 'flagged' }));
  await acceptAnswers(db, ['a', 'b']);
  const [a, b] = [await findPhoto(db, 'a'), await findPhoto(db, 'b')];
  expect([readerWords(a), isSure(a), b.verdict]).toEqual([
    'App, accepted by a person',
    false,
    'flagged',
  ]);
});

it('keeps an old reading’s unit and flag after its capture goes from bar to psi', () => {
  const observed = (changes) => ({ photo: taken('a', changes), capture: PSI, earlier: [] });
  const old = observed({ reading: 7.3, readingScale: BAR });
  expect(assess(old)).toMatchObject({ words: '7.3 bar', alert: { kind: 'high' } });
  expect([old, observed(read(5)), observed({}), observed({ reading: 1 })].map(scaleFor)).toEqual([
    BAR,
    BAR,
    PSI,
    PSI,
  ]);
  expect(assess(observed({ reading: 1 }))).toMatchObject({
    words: '1',
    scale: NO_SCALE,
    alert: null,
  });
});

it('gives the last release’s readings the limits that they were shown against', () => {
  const file = new SQL.Database();
  const steps = (scale) => JSON.stringify([{ id: 's', type: 'capture', ...scale }]);
  const photo = (id, unit) =>
    `INSERT INTO photos (id, profile_id, mission_id, run_id, kind, step_id, file_path, format, byte_count,
       width, height, topic, place, flags, note, taken_at, reading, reading_unit)
     VALUES ('${id}', 'p', 'm', 'r', 'step', 's', '', '', 0, 0, 0, '', '', '', '', 0, 1, '${unit}');`;
  const scripts = (parts) => parts.filter((part) => typeof part === 'string').join('');
  file.exec(`${scripts(MIGRATIONS.slice(0, 2).flat())}
    INSERT INTO missions VALUES ('m', 'p', 'Round', 0, 0, 0, 1, '${steps(PSI)}', 1);
    INSERT INTO run_plans VALUES ('r', '{"mission":{"steps":${steps(BAR)}}}');
    ${photo('a', 'Bar')} ${photo('b', 'psi')} ${photo('c', '')} ${photo('d', 'kPa')}
    ${READING_TABLES_V3}`);
  expect(file.exec('SELECT reading_unit, reading_high FROM photos ORDER BY id')[0].values).toEqual([
    ['bar', 7],
    ['psi', 110],
    ['psi', 110],
    ['kPa', null],
  ]);
});

it('lists a capture’s latest reading and alarm after a subject is marked on that photo', async () => {
  const storage = await testStorage();
  await recordRun(storage.db, 'run');
  const of = (lap, reading, more) =>
    taken(`${lap}`, { runId: 'run', lap, takenAt: lap, reading, readingScale: BAR, ...more });
  await storage.db.write([], async (sql) => {
    for (const photo of [
      of(1, 6),
      of(2, 7.3),
      reference({ takenAt: 2 }),
      of(3, 4, { verdict: 'retake' }),
    ])
      await putPhoto(sql, photo);
  });
  expect(await listCaptureAlbums(storage.db, 'profile', 9)).toMatchObject([
    { detail: expect.stringMatching(/^7\.3 bar/), alert: { kind: 'high' } },
  ]);
});

it('suggests teaching a dial again at its third correction, not counting small ones', async () => {
  const corrected = (id, reading) => taken(id, { ...read(5), reading });
  const { db } = await stored(reference(), corrected('a', 6), corrected('b', 5.1));
  expect(await findMisreadDial(db, corrected('c', 6))).toBeNull();
  await db.write([], (sql) => putPhoto(sql, corrected('c', 6)));
  expect(await findMisreadDial(db, corrected('c', 6))).toBeNull();
  expect(await findMisreadDial(db, corrected('d', 4))).toMatchObject({ count: 3 });
});

it('says what goes with a reference before it is deleted', async () => {
  const storage = await stored(reference({ stepLabel: 'Boiler' }), taken('a'));
  const messageFor = async (id) =>
    (
      await checkDeletePhotos({ storage, runnerLink: { standing: createLive({ kind: 'none' }) } }, [
        id,
      ])
    ).questions[0].message;
  expect(await messageFor('reference')).toMatch(/Boiler.*no longer .*cropped.*read/);
  expect(await messageFor('a')).not.toMatch(/cropped/);
});

it('gives a copied mission’s captures their references, subjects and dials', async () => {
  const storage = await testStorage();
  const steps = [aWaypoint('Pump', 1), aStep('capture', { id: 'gauge' })];
  const mission = aMission(steps);
  await saveMission(storage.db, mission);
  const waypoint = { id: steps[0].id, number: 1, label: 'Pump', taughtPose: aPose() };
  await storePhoto(storage, reference({ waypoint }), Buffer.from('picture'));
  const copy = await copyMission(storage, mission.id, 'profile');
  const copied = await findCaptureReference(storage.db, 'profile', copy.steps[1].id);
  expect(copied).toMatchObject({
    subjectBox,
    dial,
    missionId: copy.id,
    waypoint: { id: copy.steps[0].id },
  });
  expect(copied.filePath).not.toBe(reference().filePath);
  expect(String(Buffer.from(await storage.files.read(copied.filePath)))).toBe('picture');
});

it.each([
  [{ choices: ' Open,Closed ; Open,', expected: 'Open' }, ['Open', 'Closed']],
  [{ choices: 'Open' }, undefined],
  [{ choices: 'Open, Closed', expected: 'Ajar' }, undefined],
])('takes a capture with %j as the states %j', (typed, states) => {
  expect(stepSchema.safeParse({ ...aStep('capture'), ...typed }).data?.choices).toEqual(states);
});
