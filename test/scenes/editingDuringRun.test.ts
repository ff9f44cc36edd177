import { expect, test } from 'vitest';

import { checkSaveBookmark, keepBookmark } from '@/lib/session/bookmarks';
import type { Checked } from '@/lib/session/checked';
import { checkDeleteMission, wholeRun } from '@/lib/session/missions';
import { checkDeleteProfile } from '@/lib/session/profiles';
import { checkRun } from '@/lib/session/startRun';
import { aBookmark, aMission, aPose, aProfile, aStep, aWaypoint } from '@test/support/builders';
import { homeRig } from '@test/support/homeRig';
import { agree, sessionRig } from '@test/support/sessionRig';
import { saveMission } from '@test/support/storage';

const asked = (checked: Checked<unknown>) =>
  checked.kind === 'ready' ? checked.questions.map(({ message }) => message).join() : null;

test('deleting a run’s mission or robot, or moving its bookmark, says what becomes of the run', async () => {
  const rig = await sessionRig();
  const session = rig.session();
  const dock = await keepBookmark(session, aBookmark({ pose: aPose(5, 0) }));
  const mission = aMission([aStep('waypoint', { bookmarkId: dock.id, pose: dock.pose })]);
  await saveMission(session.storage.db, mission);
  const questions = async () =>
    [
      await checkDeleteMission(session, { ...mission, stepCount: 1 }),
      checkDeleteProfile(rig.sessions, aProfile()),
      checkSaveBookmark(session, { ...dock, pose: aPose(1, 1) }),
    ].map(asked);
  expect((await questions()).join()).not.toMatch(/running|paused|old place/);

  const checking = checkRun(session, () => wholeRun(session, mission.id));
  await rig.clock.advanceThrough(checking.then(agree));
  await rig.clock.advance(500);
  expect(await questions()).toEqual([
    expect.stringContaining('It is running now'),
    expect.stringContaining('Patrol is running on it now'),
    expect.stringContaining('keeps the old place of Dock'),
  ]);
  expect(asked(checkSaveBookmark(session, { ...dock, label: 'Charger' }))).toBe('');

  session.runner.pause();
  await rig.clock.advance(3000);
  expect((await questions())[1]).toContain('Patrol is paused on it now');
});

test.each([
  [true, expect.stringContaining('keeps the old place of Dock')],
  [false, ''],
])('moving Home says so to a run that uses it: %s', async (usesHome, words) => {
  const rig = await homeRig([aWaypoint('A', 3)], { dock: 'none', mission: { usesHome } });
  await rig.start();
  const moved = aBookmark({ pose: aPose(1, 1), home: { dock: 'none', dockId: '' } });
  expect(asked(checkSaveBookmark(rig.session(), moved))).toEqual(words);
});

test('a Publish that was saved with a wrong field is named before it runs', async () => {
  const rig = await sessionRig();
  const session = rig.session();
  const publish = (payload: string) =>
    aStep('publish', { target: '/beacon', msgType: 'std_msgs/msg/Bool', payload });
  const warningsFor = async (payload: string) => {
    const mission = aMission([publish(payload)]);
    await saveMission(session.storage.db, mission);
    const checking = checkRun(session, () => wholeRun(session, mission.id));
    return JSON.stringify(await rig.clock.advanceThrough(checking));
  };
  expect(await warningsFor('{"dat": true}')).toContain('There is no field dat. Use data');
  expect(await warningsFor('{"data": true}')).not.toContain('badStep');
});
