import { describe, expect, test } from 'vitest';

import { aBookmark, aMission, aPose, aProfile, aStep } from '@test/support/builders';
import { testStorage, saveMission } from '@test/support/storage';

import { listDrafts } from './draftKeeper';
import { openEditor, openStep } from './editor';
import { hasChanges } from './missionDraft';
import { copyMission } from './missionStore';
import { newStep, type StepDraft } from './stepDraft';
import { nextWaypoint } from './stepList';
import { stepDetail } from './stepWords';
import { deleteBookmark, listBookmarks, saveBookmark } from '../../db/bookmarks';
import { deleteMission, findMission, listMissions, writeDraft } from '../../db/missions';
import { saveProfile } from '../../db/profiles';
import type { Mission, MissionStep } from '../../model/mission';

const unknown = async () => null;
const SILENT_ROBOT = { serviceType: unknown, topicType: unknown, messageFields: unknown };

async function editing(steps: MissionStep[] | null) {
  const storage = await testStorage();
  const mission = steps && aMission(steps);
  if (mission) await saveMission(storage.db, mission);
  const reopen = () =>
    openEditor(storage, { id: 'mission', profileId: 'profile' }, () => SILENT_ROBOT);
  const editor = await reopen();
  const now = editor.state.getState;
  return {
    storage,
    editor,
    now,
    reopen,
    async store(next: Mission) {
      await saveMission(storage.db, next);
      await editor.catchUp();
    },
    drafts: () => listDrafts(storage.db, 'profile'),
    read: async () => (await findMission(storage.db, 'mission'))!,
    isChanged: () => hasChanges(now().draft, now().base),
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
    expect(now()).toMatchObject({ openId: call.id, fault: { stepId: call.id } });
    expect((await read()).steps).toEqual([call, wait]);
  });

  test('needs a name and a step', async () => {
    const { editor, now, read } = await editing(null);
    editor.change({ name: ' Round ' });
    expect(await editor.save()).toBe(false);
    editor.add([typed(wait, { durationSec: '0,5' })]);
    editor.change({ name: ' ' });
    expect(await editor.save()).toBe(false);
    editor.undo();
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
    if (seen === 'seen') await editor.catchUp();
    await editor.save();
    expect(await read()).toMatchObject({
      name: 'Night',
      steps: [call, { ...retaught, retries: 2 }, taught],
    });
    expect(isChanged()).toBe(false);
  });

  test('does not get back the steps that were deleted there, but for those edited here', async () => {
    const first = aStep('waypoint', { label: 'First' });
    const { editor, storage, read } = await editing([first, pump, wait, taught, call]);
    editor.type(typed(call, { retries: '2' }));
    await saveMission(storage.db, aMission([first]));
    await editor.save();
    expect((await read()).steps).toEqual([first, taught, { ...call, retries: 2 }]);
  });

  test('is taken whole where nothing was edited, and the open form starts afresh', async () => {
    const { store, editor, now, isChanged } = await editing([pump, wait, call]);
    editor.open(pump.id);
    await store(aMission([call, retaught]));
    expect(now()).toMatchObject({ draft: { steps: [call, retaught] }, revision: 1 });
    expect(isChanged()).toBe(false);
    await store(aMission([call]));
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

describe('Undo', () => {
  test('takes back every kind of edit, and a typed field as one', async () => {
    const { editor, now, isChanged } = await editing([call, pump, wait]);
    const drafts = [
      () => ['N', 'Ni'].forEach((name) => editor.change({ name })),
      () => editor.change({ loop: true }),
      () => ['1', '12'].forEach((durationSec) => editor.type(typed(wait, { durationSec }))),
      () => editor.replace({ ...pump, pose: aPose(4, 4) }),
      () => editor.shareRules({ ...pump, retries: 3 }),
      () => editor.add([aStep('capture')]),
      () => editor.move({ start: 0, end: 1 }, 2),
      () => editor.remove({ start: 0, end: 2 }),
    ].map((edit) => {
      const { draft } = now();
      edit();
      return draft;
    });
    for (const draft of drafts.reverse()) {
      editor.undo();
      expect(now().draft).toEqual(draft);
    }
    expect([now().past, isChanged()]).toEqual([[], false]);
  });

  test('puts a step back under its own waypoint, also after a save and teaching', async () => {
    const [tank, taught] = [aStep('waypoint'), aStep('waypoint')];
    const { store, editor, now, read } = await editing([pump, wait, tank, call]);
    editor.open(wait.id);
    editor.remove({ start: 1, end: 2 });
    expect(openStep(now())).toBeNull();
    await editor.save();
    await store({ ...(await read()), steps: [pump, tank, call, taught] });
    editor.undo();
    expect(now().draft.steps).toEqual([pump, wait, tank, call, taught]);
  });
});

describe('the draft', () => {
  test('outlasts a kill as it was typed, and changes nothing that is saved', async () => {
    const { editor, storage, reopen, read, now } = await editing([pump, call]);
    editor.type(typed(call, { payload: '{oops', retries: '' }));
    editor.add([newStep('waypoint', 'unplaced')]);
    await storage.clock.advance(500);
    expect((await reopen()).state.getState().draft.steps).toEqual(now().draft.steps);
    expect((await read()).steps).toEqual([pump, call]);
  });

  test('takes in what was taught while it lay', async () => {
    const { editor, storage, reopen } = await editing([pump, call]);
    editor.remove({ start: 1, end: 2 });
    await editor.keeper.keepNow();
    await saveMission(storage.db, aMission([pump, call, wait]));
    expect((await reopen()).state.getState().draft.steps).toEqual([pump, wait]);
  });

  test.each(['save', 'discard', 'undo', 'delete'] as const)('is gone after %s', async (end) => {
    const { editor, storage, drafts } = await editing([pump]);
    editor.add([wait]);
    await storage.clock.advance(500);
    expect(await drafts()).toHaveLength(1);
    await (end === 'delete' ? deleteMission(storage.db, 'mission') : editor[end]());
    await storage.clock.advance(500);
    expect(await drafts()).toEqual([]);
  });

  test('that is discarded elsewhere is gone from an editor that lay under that screen', async () => {
    const { editor, storage, read } = await editing([pump, call]);
    editor.remove({ start: 0, end: 1 });
    await storage.clock.advance(500);
    await writeDraft(storage.db, editor.key, null);
    await editor.catchUp();
    editor.undo();
    editor.change({ name: 'Renamed' });
    await editor.save();
    expect(await read()).toMatchObject({ name: 'Renamed', steps: [pump, call] });
  });

  test('follows a bookmark that is moved, and so does a test of it', async () => {
    const { editor, storage, now, drafts } = await editing([wait]);
    const dock = await saveBookmark(storage.db, aBookmark());
    const step = aStep('waypoint', { label: 'Dock', bookmarkId: dock.id, pose: dock.pose });
    editor.add([step]);
    editor.open(step.id);
    await storage.clock.advance(500);
    await saveBookmark(storage.db, { ...dock, pose: aPose(7, 7) });
    const moved = [wait, { ...step, pose: aPose(7, 7) }];
    expect((await editor.testRequest())?.mission.steps).toEqual(moved);
    await editor.catchUp();
    expect([now().draft.steps, (await drafts())[0]!.draft.steps]).toEqual([moved, moved]);
  });

  test('is written at a pause in the typing, or after ten seconds of it', async () => {
    const { editor, storage, drafts } = await editing([pump]);
    const counts = [];
    for (let key = 1; key <= 30; key++) {
      editor.change({ name: `Round ${key}` });
      await storage.clock.advance(350);
      counts.push((await drafts()).length);
    }
    expect(counts.indexOf(1)).toBe(28);
  });

  test('says when it cannot be kept', async () => {
    const { editor, storage } = await editing(null);
    storage.sqlite.run(
      "CREATE TRIGGER full BEFORE INSERT ON mission_drafts BEGIN SELECT RAISE(ABORT, 'full'); END",
    );
    editor.add([wait]);
    await editor.keeper.keepNow();
    expect(editor.keeper.isFailing.getState()).toBe(true);
  });
});

test('a name that another mission has is numbered', async () => {
  const { editor, storage, read } = await editing([wait]);
  await saveMission(storage.db, aMission([wait], { id: 'other', name: 'Night round' }));
  editor.change({ name: 'night  round' });
  await editor.save();
  await editor.save();
  expect((await read()).name).toBe('night  round 2');
});

test('a copy for another robot brings the bookmarks that it uses, once', async () => {
  const dock = aBookmark();
  const { storage } = await editing([aStep('waypoint', { bookmarkId: dock.id, pose: dock.pose })]);
  const { db } = storage;
  await saveProfile(db, aProfile({ id: 'other', name: 'Other' }));
  const theirDock = aBookmark({ id: 'theirs', profileId: 'other', pose: aPose(9, 9) });
  for (const bookmark of [dock, aBookmark({ id: 'unused', label: 'Unused' }), theirDock]) {
    await saveBookmark(db, bookmark);
  }
  await copyMission(storage, 'mission', 'other');
  await copyMission(storage, 'mission', 'other');
  const bookmarks = await listBookmarks(db, 'other');
  expect(bookmarks).toMatchObject([theirDock, { label: 'Dock 2', pose: dock.pose }]);
  const steps = [{ bookmarkId: bookmarks[1]!.id, pose: dock.pose }];
  expect(await listMissions(db, 'other')).toMatchObject([
    { name: 'Patrol', steps },
    { name: 'Patrol copy', steps },
  ]);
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
  expect(await editor.testRequest()).toBeNull();
  editor.open(call.id);
  expect(await editor.testRequest()).toMatchObject({
    missionId: null,
    mission: { steps: [call] },
    scope: { kind: 'oneStep', stepId: call.id },
  });
});

test('a duplicate shares no id with its original', async () => {
  const { storage } = await editing([pump, wait]);
  await copyMission(storage, 'mission', 'profile');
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
  await copyMission(storage, 'mission', 'profile');
  await copyMission(storage, 'mission', 'profile');
  const [, ...copies] = await listMissions(storage.db, 'profile');
  expect(copies.map(({ name }) => name)).toEqual([`${start} copy`, `${start.slice(1)} copy 2`]);
});

test('a wait for a person gets 15 minutes, unless a timeout was typed', async () => {
  const { editor, now } = await editing([wait]);
  const choose = (fields: object) => {
    editor.type({ ...now().draft.steps[0]!, ...fields });
    return now().draft.steps[0]!.timeoutSec;
  };
  const fields = [
    { until: 'person' },
    { until: 'topic' },
    { timeoutSec: '45' },
    { until: 'person' },
  ];
  expect(fields.map(choose)).toEqual([900, 30, '45', '45']);
});

test('what a pick fills in can be undone, also where the pick itself changed nothing', async () => {
  const { editor, now } = await editing([call]);
  const [step] = now().draft.steps;
  await editor.complete(step!, 'target', async (picked) => ({ ...picked, label: 'Filled' }));
  editor.undo();
  expect(now().draft.steps).toEqual([call]);
});

test('a waypoint placed on the map takes the rules and the capture of the one before it', () => {
  const rules = { retries: 1, onFailure: 'skipWithSteps', facesSubject: true } as const;
  const scale = { unit: 'bar', low: 3, high: 7 };
  const last = aStep('waypoint', { ...rules, label: 'Waypoint 3', bookmarkId: 'dock' });
  const steps = [pump, last, wait, aStep('capture', { ...scale, label: 'Front' })];
  const [waypoint, ...rest] = nextWaypoint(steps, aPose(4, 4), () => 'new');
  expect([waypoint, ...rest]).toMatchObject([
    { ...rules, id: 'new', label: '', bookmarkId: null, pose: aPose(4, 4) },
    { ...scale, id: 'new', label: '' },
  ]);
  expect([rest, []].map((folded) => stepDetail(last, folded))).toEqual([
    '3 to 7 bar',
    'Skipped if missed',
  ]);
});

test('a copy for a robot with another map frame is in that frame, and on the map that it was', async () => {
  const pose = { ...aPose(1, 2), mapId: 'hall' };
  const dock = aBookmark({ pose });
  const steps = [aStep('waypoint', { bookmarkId: dock.id, pose }), aStep('waypoint', { pose })];
  const { storage } = await editing(steps);
  await saveBookmark(storage.db, dock);
  await saveProfile(storage.db, aProfile({ id: 'other', name: 'Other', mapFrame: 'r2/map' }));
  const copy = await copyMission(storage, 'mission', 'other');
  const theirs = { pose: { ...pose, frame: 'r2/map' } };
  expect([...copy.steps, ...(await listBookmarks(storage.db, 'other'))]).toMatchObject([
    theirs,
    theirs,
    theirs,
  ]);
});

test('waypoints without a name are saved under one that is free', async () => {
  const { editor, read } = await editing([wait]);
  editor.add(['', '', 'Waypoint 2'].map((label) => aStep('waypoint', { label })));
  await editor.save();
  expect((await read()).steps.map(({ label }) => label)).toEqual([
    '',
    'Waypoint 1',
    'Waypoint 3',
    'Waypoint 2',
  ]);
});
