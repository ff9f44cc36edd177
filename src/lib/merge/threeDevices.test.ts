/* Three devices edit, review, delete and swap at random. `SEED` gives other stories. */
import { expect, test } from 'vitest';

import { aBookmark, aMission, aProfile, aStep } from '@test/support/builders';
import type { TestStorage } from '@test/support/mortal';
import { seedOr, sized } from '@test/support/sizes';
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

import { decideConflicts } from './conflicts';
import { deletePhotos, deleteRuns } from '../capture/photoStore';
import { saveBookmark } from '../db/bookmarks';
import { saveProfile } from '../db/profiles';
import { seededRandom } from '../sim/random';

const typedIn = (value: unknown) => JSON.stringify(value).match(/typed\d+x/g) ?? [];

async function play(seed: number) {
  const random = seededRandom(seed);
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  const devices = [await testStorage(), await testStorage(), await testStorage()];
  const cursors = new Map<string, number>();
  const zips: Buffer[] = [];
  /** What was typed, less what somebody saw and then replaced or deleted. */
  const owed = new Set<string>();
  const deleted = new Set<string>();
  let count = 0;
  const type = (replaced?: unknown) => {
    giveUp(replaced ?? '');
    owed.add(`typed${++count}x`);
    return `typed${count}x`;
  };
  const giveUp = (seen: unknown) => typedIn(seen).forEach((text) => owed.delete(text));
  const newId = () => `record-${++count}`;

  async function act(device: TestStorage) {
    const { db } = device;
    const records = await recordsOn(device);
    const [run, photo] = [pick(records.runs), pick(records.photos)];
    const [mission, bookmark] = [pick(records.missions), pick(records.bookmarks)];
    const remove = (table: string, row?: Record<string, string>) => {
      if (!row) return;
      giveUp(row);
      deleted.add(row.id!);
      if (table === 'runs') giveUp(records.photos.filter(({ run_id }) => run_id === row.id));
      if (table === 'runs') return deleteRuns(device, [row.id!]);
      if (table === 'photos') return deletePhotos(device, [row.id!]);
      return device.sqlite.run(`DELETE FROM ${table} WHERE id = ?`, [row.id!]);
    };
    const editMission = (id: string, old?: unknown) =>
      saveMission(db, aMission([aStep('wait', { id, label: type(old) })], { id, name: id }));
    const reviewPhoto = () => photo && review(device, photo.id!, { note: type(photo) });
    const other = pick(devices.filter((one) => one !== device))!;
    const link = `${devices.indexOf(device)} ${devices.indexOf(other)}`;
    const pullSome = async () =>
      cursors.set(link, await pull(device, other, cursors.get(link), pick([1, 2, 99])));
    await pick<() => unknown>([
      () => saveProfile(db, aProfile({ name: type(records.profiles) })),
      () => saveBookmark(db, aBookmark({ id: newId(), label: type() })),
      () => bookmark && saveBookmark(db, aBookmark({ id: bookmark.id, label: type(bookmark) })),
      () => editMission(newId()),
      () => mission && editMission(mission.id!, mission),
      () => addRound(device, newId(), [newId(), newId()]),
      () => run && addPhoto(device, run.id!, newId()),
      reviewPhoto,
      reviewPhoto,
      reviewPhoto,
      () =>
        pick([remove.bind(null, 'missions', mission), remove.bind(null, 'bookmarks', bookmark)])!(),
      () => pick([remove.bind(null, 'runs', run), remove.bind(null, 'photos', photo)])!(),
      async () => zips.push(await zipOf(other, pick(['everything', 'setup'] as const))),
      () => zips.length > 0 && takeZip(device, pick(zips)!),
      pullSome,
      pullSome,
      pullSome,
      async () => {
        const conflict = pick(records.conflicts);
        if (!conflict) return;
        const chosen = pick(conflict.choices)!;
        const spares = await db.all('SELECT content FROM spare_versions WHERE id = ?', [
          conflict.id,
        ]);
        const tableRows = records[conflict.table as 'photos'];
        giveUp([spares, tableRows.filter(({ id }) => id === conflict.id)]);
        await decideConflicts(db, [{ conflict, digest: chosen.digest }]);
        deleted.delete(conflict.id);
        for (const text of typedIn(chosen.lines)) owed.add(text);
        decided.push(typedIn(chosen.lines));
      },
    ])!();
  }

  const decided: string[][] = [];
  await addRound(devices[0]!, 'first', ['one', 'two']);
  await saveMission(devices[0]!.db, aMission([aStep('wait', { id: 'wait' })]));
  for (const device of devices.slice(1)) await pull(device, devices[0]!);
  for (let step = 0; step < 50; step++) await act(pick(devices)!);
  // What one person kept, another may have given up meanwhile.
  giveUp(decided);
  return { devices, cursors, owed, deleted };
}

const SEEDS = Array.from({ length: sized(4, 60) }, (_, index) => seedOr(1) + index);

test.each(SEEDS)('story %i ends with the same records on all, and loses none', async (seed) => {
  const { devices, cursors, owed, deleted } = await play(seed);
  const zips = await Promise.all(devices.map((device) => zipOf(device)));
  const newcomer = await testStorage();
  for (const index of [2, 0, 1, 2]) await takeZip(newcomer, zips[index]!);
  const expected = await recordsOn(newcomer);

  for (const [from, to] of ['01', '21', '10', '12'].map((pair) => [...pair].map(Number)))
    await pull(devices[to!]!, devices[from!]!, cursors.get(`${to} ${from}`));
  for (const device of devices) expect(await recordsOn(device)).toEqual(expected);

  const spares = await newcomer.db.all('SELECT content FROM spare_versions');
  expect(typedIn([expected, spares])).toEqual(expect.arrayContaining([...owed]));
  const shownIds = Object.values(expected).flatMap((rows) =>
    rows === expected.conflicts ? [] : rows.map(({ id }) => id),
  );
  expect(shownIds.filter((id) => deleted.has(id!))).toEqual([]);
  for (const { id, file_path } of expected.photos)
    expect(String(Buffer.from(await newcomer.files.read(file_path!)))).toBe(id);
});
