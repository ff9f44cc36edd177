import { describe, expect, test } from 'vitest';

import { aBookmark, aMission, aPose, aStep } from '@test/support/builders';
import { testStorage, saveMission } from '@test/support/storage';

import { createEditor, openStep } from './editor';
import { hasChanges } from './missionDraft';
import { duplicateMission } from './missionStore';
import { newStep, type StepDraft } from './stepDraft';
import { deleteBookmark, saveBookmark } from '../../db/bookmarks';
import { findMission, listMissions } from '../../db/missions';
import type { MissionStep } from '../../model/mission';

async function editing(steps: MissionStep[] | null) {
  const storage = await testStorage();
  const mission = steps && aMission(steps);
  if (mission) await saveMission(storage.db, mission);
  const editor = createEditor(storage, { id: 'mission', profileId: 'profile' }, mission);
  const now = editor.state.getState;
  return {
    storage,
    editor,
    now,
    read: async () => (await findMission(storage.db, 'mission'))!,
    isChanged: () => hasChanges(now().draft, now().stored!),
  };
}

const typed = (step: MissionStep, fields: object) => ({ ...step, ...fields }) as StepDraft;
const [pump, wait, call] = [aStep('waypoint', { label: 'Pump' }), aStep('wait'), aStep('service')];

describe('saving', () => {
  test('check 10: a faulty step blocks it, and is opened', async () => {
    const { editor, now, read } = await editing([call, wait]);
    editor.type(typed(call, { payload: '{oops' }));
    editor.open(wait.id);
    expect(await editor.save()).toBe(false);
    expect(now()).toMatchObject({ openId: call.id, fault: { field: 'payload' } });
    expect((await read()).steps).toEqual([call, wait]);
  });

  test('needs a name and a step', async () => {
    const { editor, now, read } = await editing(null);
    await editor.save();
    expect(now().fault?.field).toBe('name');
    editor.change({ name: ' Round ' });
    await editor.save();
    expect(now().fault?.message).toBe('Add at least one step');
    editor.add([typed(wait, { durationSec: '0,5' })]);
    expect(await editor.save()).toBe(true);
    expect(await read()).toMatchObject({ name: 'Round', steps: [{ durationSec: 0.5 }] });
    expect(now().draft).toMatchObject({ name: 'Round', steps: [{ durationSec: 0.5 }] });
  });

  test('takes 2,000 steps, and one more is refused', async () => {
    const { editor, read } = await editing(Array.from({ length: 1999 }, () => aStep('wait')));
    editor.add([pump]);
    expect(() => editor.add([call])).toThrow('2,000 steps at most');
    await editor.save();
    expect((await read()).steps).toHaveLength(2000);
  });

  test('follows a bookmark that has moved or gone since it was picked', async () => {
    const { editor, storage, read } = await editing([wait]);
    const [moved, gone] = [aBookmark(), aBookmark({ id: 'gone' })];
    editor.add([moved, gone].map(({ id, pose }) => aStep('waypoint', { bookmarkId: id, pose })));
    await saveBookmark(storage.db, { ...moved, pose: aPose(7, 7) });
    await deleteBookmark(storage.db, gone);
    await editor.save();
    expect((await read()).steps.slice(1)).toMatchObject([
      { bookmarkId: moved.id, pose: aPose(7, 7) },
      { bookmarkId: null, pose: gone.pose },
    ]);
  });
});

describe('a mission that changes in storage while it is edited', () => {
  const taught = aStep('waypoint', { label: 'Taught' });
  const retaught = { ...pump, pose: aPose(8, 8) };

  test.each(['seen', 'not seen'])('keeps both sides’ changes (%s before saving)', async (seen) => {
    const { editor, storage, read, isChanged } = await editing([pump, wait, call]);
    editor.change({ name: 'Night' });
    editor.type(typed(pump, { retries: '2' }));
    editor.remove({ start: 1, end: 2 });
    editor.move({ start: 1, end: 2 }, 0);
    await saveMission(storage.db, aMission([retaught, wait, call, taught]));
    if (seen === 'seen') editor.absorb(await read());
    await editor.save();
    expect(await read()).toMatchObject({
      name: 'Night',
      steps: [call, { ...retaught, retries: 2 }, taught],
    });
    expect(isChanged()).toBe(false);
  });

  test('is taken whole where nothing was edited, and the open form starts afresh', async () => {
    const { editor, now, isChanged } = await editing([pump, wait, call]);
    editor.open(pump.id);
    editor.absorb(aMission([call, retaught]));
    expect(now()).toMatchObject({ draft: { steps: [call, retaught] }, revision: 1 });
    expect(isChanged()).toBe(false);
    editor.absorb(aMission([call]));
    expect(now().openId).toBeNull();
  });
});

test('retyping a value as it was is no change', async () => {
  const { editor, isChanged } = await editing([wait]);
  editor.type(typed(wait, { durationSec: '2.' }));
  expect(isChanged()).toBe(false);
  editor.type(typed(wait, { durationSec: '2.5' }));
  expect(isChanged()).toBe(true);
});

test('a deletion closes its form, and is undone once', async () => {
  const { editor, now } = await editing([call, pump, wait]);
  editor.open(wait.id);
  const undo = editor.remove({ start: 1, end: 3 });
  expect(openStep(now())).toBeNull();
  undo();
  undo();
  expect(now().draft.steps).toEqual([call, pump, wait]);
});

test('failure rules are shared among steps of one kind', async () => {
  const other = aStep('waypoint');
  const { editor, now } = await editing([pump, call, other]);
  editor.shareRules({ ...pump, retries: 1, onFailure: 'skipWithSteps' });
  expect(now().draft.steps.slice(1)).toEqual([
    call,
    { ...other, retries: 1, onFailure: 'skipWithSteps' },
  ]);
});

test('one step can be tested while the mission is unnamed and another step is unfinished', async () => {
  const { editor } = await editing(null);
  editor.add([newStep('action', 'unfinished'), call]);
  editor.open('unfinished');
  expect(editor.testRequest()).toBeNull();
  editor.open(call.id);
  expect(editor.testRequest()).toMatchObject({
    missionId: null,
    mission: { steps: [call] },
    scope: { kind: 'oneStep', stepId: call.id },
  });
});

test('a duplicate shares no id with its original', async () => {
  const { storage } = await editing([pump, wait]);
  await duplicateMission(storage, 'mission');
  const [, copy] = await listMissions(storage.db, 'profile');
  expect(copy).toMatchObject({
    id: 'id-1',
    name: 'Patrol copy',
    steps: [
      { ...pump, id: 'id-2' },
      { ...wait, id: 'id-3' },
    ],
  });
});

test('each copy of a mission has a name of its own, cut between characters', async () => {
  const storage = await testStorage();
  const start = 'a'.repeat(114);
  await saveMission(storage.db, aMission([aStep('wait')], { name: `${start}🔧🔧` }));
  await duplicateMission(storage, 'mission');
  await duplicateMission(storage, 'mission');
  const [, ...copies] = await listMissions(storage.db, 'profile');
  expect(copies.map(({ name }) => name)).toEqual([`${start} copy`, `${start.slice(1)} copy 2`]);
});
