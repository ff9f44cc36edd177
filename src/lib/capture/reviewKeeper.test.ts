import { expect, it } from 'vitest';

import { createReviewKeeper } from './reviewKeeper';

function keeperOnSlowDisk() {
  const disk = { notes: {} as Record<string, string>, writeCount: 0, isFull: false };
  const failures: unknown[] = [];
  const keeper = createReviewKeeper(
    async (id, { note }) => {
      await Promise.resolve();
      if (disk.isFull) throw new Error('disk is full');
      disk.notes[id] = note;
      disk.writeCount += 1;
    },
    (error) => failures.push(error),
  );
  const type = (id: string, note: string) => keeper.change(id, { verdict: null, note });
  return { disk, failures, type, keeper, drafts: () => keeper.drafts.getState() };
}
const untilIdle = () => new Promise(setImmediate);

it('stores the last of what was typed on each photo, without a write for each key', async () => {
  const { disk, type, drafts } = keeperOnSlowDisk();
  for (const note of ['4', '4.', '4.2', '4.2 bar']) type('pump', note);
  type('valve', 'Shut');
  expect(drafts().pump?.note).toBe('4.2 bar');
  await untilIdle();
  expect(disk).toMatchObject({ notes: { pump: '4.2 bar', valve: 'Shut' }, writeCount: 3 });
});

it('keeps a note that could not be stored, says so, and stores it with the next change', async () => {
  const { disk, failures, type, drafts } = keeperOnSlowDisk();
  disk.isFull = true;
  type('pump', '4.2 bar');
  await untilIdle();
  expect(drafts().pump).toMatchObject({ note: '4.2 bar', isUnsaved: true });
  expect(failures).toHaveLength(1);

  disk.isFull = false;
  type('valve', 'Shut');
  await untilIdle();
  expect(disk.notes).toEqual({ pump: '4.2 bar', valve: 'Shut' });
  expect(drafts().pump?.isUnsaved).toBe(false);
});

it('lets an imported review show through, and keeps one that exists only here', async () => {
  const { disk, type, keeper, drafts } = keeperOnSlowDisk();
  type('pump', 'Stored');
  await untilIdle();
  disk.isFull = true;
  type('valve', 'Not stored');
  await untilIdle();
  keeper.forgetSaved();
  expect(Object.keys(drafts())).toEqual(['valve']);
});

it('keeps a review whose write is under way at an import, and then fails', async () => {
  const { disk, type, keeper } = keeperOnSlowDisk();
  disk.isFull = true;
  type('pump', '4.2 bar');
  keeper.forgetSaved();
  await untilIdle();

  disk.isFull = false;
  type('valve', 'Shut');
  await untilIdle();
  expect(disk.notes).toEqual({ pump: '4.2 bar', valve: 'Shut' });
});
