import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { aBookmark, aMission, aPose, aProfile, aStep } from '@test/support/builders';
import type { TestStorage } from '@test/support/mortal';
import { aPhoto } from '@test/support/photos';
import { saveMission, testStorage } from '@test/support/storage';
import {
  addPhoto,
  addRound,
  pull,
  recordsOn,
  review,
  takeZip,
  zipOf,
} from '@test/support/swapping';

import { decideConflicts, listConflicts } from './conflicts';
import { changeParser } from './parseChanges';
import { type ChangePage, readChanges } from './readChanges';
import { storeRecordFile } from './recordFiles';
import { deleteRuns, storePhoto } from '../capture/photoStore';
import { saveBookmark } from '../db/bookmarks';
import { deleteMission, listMissions } from '../db/missions';
import { findPhoto } from '../db/photos';
import { saveProfile } from '../db/profiles';

const DOCK = aBookmark();
const TO_DOCK = aStep('waypoint', { label: 'Dock', bookmarkId: DOCK.id, pose: DOCK.pose });
const PATROL = aMission([TO_DOCK, aStep('wait', { durationSec: 5 })]);

async function twoPhones() {
  const [ann, bob] = [await testStorage(), await testStorage()];
  await saveBookmark(ann.db, DOCK);
  await saveMission(ann.db, PATROL);
  await addRound(ann, 'night', ['pump', 'boiler']);
  await takeZip(bob, await zipOf(ann));
  async function swap() {
    const [hers, his] = [await zipOf(ann), await zipOf(bob)];
    await takeZip(ann, his);
    await takeZip(bob, hers);
    expect(await recordsOn(ann)).toEqual(await recordsOn(bob));
    return listConflicts(ann.db);
  }
  return { ann, bob, swap };
}

const readingsOn = ({ db }: TestStorage) => db.all('SELECT id, reading FROM photos ORDER BY id');
const linesOf = ({ choices }: { choices: { lines: string[] }[] }) =>
  choices.map(({ lines }) => lines.join('; ')).sort();

test('two people who review halves of a round keep both halves, with no question', async () => {
  const { ann, bob, swap } = await twoPhones();
  await review(ann, 'pump', { reading: 4.2 });
  await review(bob, 'boiler', { reading: 7.8 });
  expect(await swap()).toEqual([]);
  expect(await readingsOn(ann)).toEqual([
    { id: 'boiler', reading: 7.8 },
    { id: 'pump', reading: 4.2 },
  ]);
});

test('two readings of one photo are both shown, and the one that is picked spreads', async () => {
  const { ann, bob, swap } = await twoPhones();
  await review(ann, 'pump', { reading: 4.2, verdict: 'ok' });
  await review(bob, 'pump', { reading: 4.3, verdict: 'ok' });
  const [conflict] = await swap();
  expect(conflict?.title).toMatch(/^pump, /);
  expect(linesOf(conflict!)).toEqual(['Reading: 4.2', 'Reading: 4.3']);

  const spare = conflict!.choices[1]!;
  await decideConflicts(bob.db, [{ conflict: conflict!, digest: spare.digest }]);
  expect(await swap()).toEqual([]);
  expect(spare.lines).toEqual([`Reading: ${(await findPhoto(ann.db, 'pump'))?.reading}`]);
});

test('the same reading typed twice is one, and a correction replaces both', async () => {
  const { ann, bob, swap } = await twoPhones();
  await review(ann, 'pump', { reading: 4 });
  await zipOf(ann);
  for (const phone of [ann, bob]) await review(phone, 'pump', { reading: 4.2 });
  expect(await swap()).toEqual([]);
  await review(bob, 'pump', { reading: 5 });
  expect(await swap()).toEqual([]);
  expect(await findPhoto(ann.db, 'pump')).toMatchObject({ reading: 5 });
});

test('what differs in a mission and in the settings is said', async () => {
  const { ann, bob, swap } = await twoPhones();
  await saveMission(ann.db, { ...PATROL, steps: [TO_DOCK] });
  await saveMission(bob.db, { ...PATROL, name: 'Night' });
  await saveProfile(ann.db, aProfile({ maxLinear: 0.5 }));
  await saveProfile(bob.db, aProfile({ maxLinear: 0.3 }));
  expect((await swap()).map(linesOf)).toEqual([
    ['Max linear: 0.3', 'Max linear: 0.5'],
    ['Steps: 1; Name: Patrol', 'Steps: 2, with Wait 5 s; Name: Night'],
  ]);
});

test('a bookmark that one moves is followed by a mission that the other edits', async () => {
  const { ann, bob, swap } = await twoPhones();
  await saveBookmark(ann.db, { ...DOCK, pose: aPose(7, 7) });
  await saveMission(bob.db, { ...PATROL, name: 'Night' });
  expect(await swap()).toEqual([]);
  expect(await listMissions(ann.db, 'profile')).toMatchObject([
    { name: 'Night', steps: [{ pose: aPose(7, 7) }, {}] },
  ]);
});

test('two new missions of one name are numbered alike on both sides', async () => {
  const { ann, bob, swap } = await twoPhones();
  await saveMission(ann.db, { ...PATROL, id: 'hers', name: 'Night' });
  await saveMission(bob.db, { ...PATROL, id: 'his', name: 'night' });
  expect([await swap(), await swap()]).toEqual([[], []]);
  const { missions } = await recordsOn(bob);
  expect(missions.map(({ name }) => name)).toEqual(['Night', 'night 2', 'Patrol']);
});

test('a run stays deleted, and what its deleter never saw can be kept', async () => {
  const { ann, bob, swap } = await twoPhones();
  await deleteRuns(ann, ['night']);
  await review(bob, 'pump', { reading: 4.2 });
  await addPhoto(bob, 'night', 'retaken');
  const conflicts = await swap();
  expect(await recordsOn(bob)).toMatchObject({ runs: [], photos: [] });
  expect(conflicts.map(linesOf)).toEqual([
    ['Deleted', 'Reading: 4.2'],
    ['Deleted', 'Kept'],
  ]);

  const [pump, retaken] = conflicts;
  await decideConflicts(ann.db, [
    { conflict: pump!, digest: pump!.choices[1]!.digest },
    { conflict: retaken!, digest: retaken!.choices[0]!.digest },
  ]);
  expect(await swap()).toEqual([]);
  expect(await readingsOn(bob)).toEqual([{ id: 'pump', reading: 4.2 }]);
  for (const { files } of [ann, bob])
    expect([...files.contents.keys()]).toEqual(['profiles/profile/photos/pump.jpg']);
});

test("the app's own answer travels, and is no change to a review", async () => {
  const { ann, bob, swap } = await twoPhones();
  const since = await pull(bob, ann);
  ann.sqlite.run(`UPDATE photos SET answer = '{"read":1}'`);
  await review(bob, 'pump', { reading: 4.2 });
  await pull(bob, ann, since);
  expect(await bob.db.all('SELECT id FROM photos WHERE answer IS NULL')).toEqual([]);
  expect(await swap()).toEqual([]);
});

test('an export has references, schedules and deletions, and nothing of any run', async () => {
  const { ann, bob } = await twoPhones();
  const subjectBox = { left: 0.1, top: 0.1, right: 0.5, bottom: 0.5 };
  const reference = aPhoto({ id: 'taught', kind: 'reference', stepId: 'pump', subjectBox });
  await storePhoto(ann, reference, Buffer.from('taught'));
  await saveMission(ann.db, { ...PATROL, id: 'other', name: 'Other' });
  ann.sqlite.run(`UPDATE missions SET schedule = '{}'`);
  await deleteMission(ann.db, PATROL.id);
  await deleteRuns(ann, ['night']);
  await addRound(ann, 'later', ['valve']);
  bob.sqlite.run('UPDATE photos SET is_searched = 1');

  const { added, removed } = await takeZip(bob, await zipOf(ann, 'setup'));
  expect([added, removed]).toEqual([{ missions: 1, photos: 1 }, { missions: 1 }]);
  expect(await findPhoto(bob.db, 'taught')).toMatchObject(reference);
  expect((await recordsOn(bob)).missions).toMatchObject([{ schedule: '{}' }]);
  expect(await bob.db.all('SELECT id FROM photos WHERE is_searched')).toEqual([{ id: 'boiler' }]);
});

test("an older release's backup undoes no review, edit or deletion", async () => {
  const zip = readFileSync('test/fixtures/backup-v2.zip');
  const phone = await testStorage();
  phone.sqlite.run('DELETE FROM profiles');
  await takeZip(phone, zip);
  await review(phone, 'id-2', { reading: 5 });
  phone.sqlite.run("DELETE FROM missions; UPDATE bookmarks SET label = 'Charger'");
  const before = await recordsOn(phone);
  expect(await takeZip(phone, zip)).toMatchObject({ deletedHere: { missions: 1 } });
  expect([await recordsOn(phone), before.conflicts]).toEqual([before, []]);
});

test('pages are bounded, and only what changed since is sent', async () => {
  const { ann } = await twoPhones();
  const photoIds = Array.from({ length: 250 }, (_, index) => `photo-${index}`);
  await addRound(ann, 'long', photoIds);
  const pages: ChangePage[] = [];
  do pages.push(await readChanges(ann.db, 'profile', pages.at(-1)?.until ?? 0, 16_000));
  while (!pages.at(-1)!.isLast);
  expect(Math.max(...pages.map((page) => JSON.stringify(page).length))).toBeLessThan(16_200);
  expect(pages.flatMap(({ changes }) => changes)).toHaveLength(257);

  await review(ann, 'pump', { note: 'Drips' });
  ann.sqlite.run("UPDATE photos SET thumbnail_path = 'x'; UPDATE profiles SET last_used_at = 1");
  const { changes } = await readChanges(ann.db, 'profile', pages.at(-1)!.until);
  expect(changes).toMatchObject([{ id: 'pump' }]);
  expect(JSON.stringify(changes)).not.toContain('profiles/');
});

test.each([
  ['another version', '"version":3', '"version":4'],
  ['an id that is a path', /"pump"/g, '"../pump"'],
  ['a path for its file', '"format":', '"file_path":"/etc/passwd","format":'],
  ['an unknown column', '"icon"', '"icon) --"'],
  ['an object for text', '"note":""', '"note":{}'],
  ["another robot's record", '"profile_id":"profile"', '"profile_id":"other"'],
  ["another run's trail", '"run_id":"night","lap":1,"points"', '"run_id":"x","lap":1,"points"'],
  ['a run that could be resumed', '"ended_at":5', '"ended_at":null'],
  ['a table of the device', '"table":"runs"', '"table":"run_checkpoints"'],
])('a page with %s is refused', async (_name, from, to) => {
  const { ann, bob } = await twoPhones();
  const parse = await changeParser(bob.db, 'profile');
  const text = JSON.stringify(await readChanges(ann.db, 'profile', 0));
  expect(parse(JSON.parse(text)).changes).toHaveLength(6);
  expect(() => parse(JSON.parse(text.replace(from, to)))).toThrow(/cannot be read|another version/);
});

test('a file is stored only for a record that lacks it, and at its size', async () => {
  const { bob } = await twoPhones();
  const store = (id: string, text: string, profileId = 'profile') =>
    storeRecordFile(bob, profileId, { kind: 'photo', id }, Buffer.from(text));
  await bob.files.remove('profiles/profile/photos/pump.jpg');
  expect([
    await store('../x', 'x'),
    await store('pump', 'x'),
    await store('pump', 'PUMP', 'other'),
  ]).toEqual([false, false, false]);
  await store('pump', 'PUMP');
  await store('boiler', 'BOILER');
  const contents = [...bob.files.contents.values()].map((bytes) => String(Buffer.from(bytes)));
  expect(contents).toEqual(['boiler', 'PUMP']);
});
