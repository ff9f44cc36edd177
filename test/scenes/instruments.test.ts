/* Taught instruments on the simulator, through the real search and reader. */
import { describe, expect, it } from 'vitest';

import { offerDialDraft } from '@/lib/capture/captureLimits';
import { MANUAL_FILING } from '@/lib/capture/photographer';
import { checkDraft } from '@/lib/capture/reader/dialDraft';
import { findMission, listMissions } from '@/lib/db/missions';
import { findCaptureReference, listRunPhotos, savePhotoReview } from '@/lib/db/photos';
import { readFindings } from '@/lib/mission/findings/needsAttention';
import { NO_REVIEW } from '@/lib/model/photo';
import { addDemo } from '@/lib/session/demo';
import { tapsOn } from '@/lib/sim/picture/dial';
import { Renderer } from '@/lib/sim/picture/render';
import { createGaugeHall, poseFacing } from '@/lib/sim/world/gaugeHall';
import { Terrain } from '@/lib/sim/world/terrain';
import { withGaugeCovered } from '@/lib/sim/world/world';
import { aMission, aStep } from '@test/support/builders';
import { missionRig } from '@test/support/missionRig';
import { sessionRig } from '@test/support/sessionRig';
import { sized } from '@test/support/sizes';
import { saveMission } from '@test/support/storage';

const LIMITS = { unit: 'bar', low: 3, high: 7 };

/** With one round of photos, taken exactly from the waypoints. */
async function hallRig(count: number, capture = {}) {
  const hall = createGaugeHall(count);
  const options = { cameraWidth: 320, speedMps: 2, needleWander: 0, stopsExactly: true };
  const rig = await missionRig({ world: hall, ...options });
  const { db } = rig.storage;
  const steps = hall.gauges.flatMap((gauge) => [
    aStep('waypoint', { pose: poseFacing(gauge), facesSubject: true, onFailure: 'skipWithSteps' }),
    aStep('capture', capture),
  ]);
  const { id } = aMission(steps);
  await saveMission(db, aMission(steps, { id }));
  async function night(world = hall) {
    rig.simulator.replaceWorld(world);
    rig.simulator.teleport(hall.start);
    await rig.clock.advance(2000);
    await rig.start((await findMission(db, id)).steps, { id });
    await rig.untilHeld(900_000);
    await rig.clock.advance(1000);
    return rig.photos();
  }
  const [gauge] = hall.gauges;
  const box = new Renderer(new Terrain(hall), 320).boxOf(poseFacing(gauge), gauge);
  const earlier = await night();
  rig.simulator.settings.stopsExactly = false;
  const showing = (reading) => ({
    ...hall,
    gauges: [{ ...gauge, reading }, ...hall.gauges.slice(1)],
  });

  /** As the teaching screen does it. Only the first gauge has anything typed. */
  async function teach(photo, typed = {}) {
    const { subjects } = rig.photographer;
    const { hub, marks } = tapsOn(box);
    const offered = await offerDialDraft(db, photo);
    const draft = { spots: [hub, ...marks], typed: { ...offered.typed, ...typed } };
    const { dial, limits } = checkDraft(draft, photo);
    const trial = await subjects.tryDial(photo, box, dial);
    await subjects.mark(photo, box, { dial: trial.dial, limits });
    return { values: dial.marks.map(({ value }) => value), limits };
  }
  const teachFirst = () =>
    teach(earlier[0], { mark1: '0', mark5: '10', unit: 'bar', low: '3', high: '7,0' });
  const findings = async (runId = rig.run().plan.id) =>
    (await readFindings(db, runId)).map(({ code }) => code);
  return { rig, db, hall, box, earlier, night, showing, teach, teachFirst, findings };
}

const near = (value: number) => ({
  kind: 'read',
  value: expect.toSatisfy((read) => Math.abs(read - value) < 0.15),
});

describe('taught dials', () => {
  it('show a drifting gauge, a covered one and a blocked waypoint, and nothing else', async () => {
    const count = sized(3, 12);
    const { rig, hall, earlier, night, showing, teach, teachFirst, findings } =
      await hallRig(count);
    await teachFirst();
    for (const photo of earlier.slice(1))
      expect(await teach(photo)).toEqual({ values: [0, 2, 4, 8, 10], limits: LIMITS });

    const usual = await night();
    expect(usual.map(({ answer }) => answer.outcome)).toEqual(
      hall.gauges.map(({ reading }) => near(10 * reading)),
    );
    expect(await findings()).toEqual([]);

    rig.simulator.block(poseFacing(hall.gauges[2]));
    const [drifted, again, covered, stillCovered] = await night(withGaugeCovered(showing(0.78), 2));
    expect(drifted).toMatchObject({
      isReplaced: true,
      answer: { outcome: near(7.8), firstTake: null },
    });
    expect(again.answer).toMatchObject({ outcome: near(7.8), firstTake: near(7.8), scale: LIMITS });
    expect([covered, stillCovered].map(({ answer }) => answer.outcome.kind)).toEqual([
      'declined',
      'declined',
    ]);
    expect((await findings()).sort()).toEqual(['missed', 'notRead', 'outOfLimits']);
  }, 300_000);

  it('read earlier photos without an alarm, and say when a needle is off its scale', async () => {
    const { rig, db, night, showing, teachFirst, findings } = await hallRig(1);
    const [{ runId }] = await night(showing(0.9));
    await teachFirst();
    await rig.clock.advance(1000);
    const [{ answer }] = await listRunPhotos(db, runId);
    expect([answer.outcome, answer.isLate, await findings(runId)]).toEqual([near(9), true, []]);
    await night(showing(1.08));
    expect(await findings()).toEqual(['possiblyOut']);
  });

  it('go over to the new reference when a waypoint is taught again', async () => {
    const { rig, db, hall, earlier, night, showing, teachFirst } = await hallRig(1);
    await teachFirst();
    const { missionId, stepId, waypoint } = earlier[0];
    const pose = poseFacing(hall.gauges[0]);
    rig.simulator.replaceWorld(showing(0.2));
    rig.simulator.teleport({ ...pose, x: pose.x + 0.15, y: pose.y + 0.1 });
    const filing = { ...MANUAL_FILING, kind: 'reference', missionId, stepId, waypoint };
    const request = { filing, topic: '', settleSec: 1, timeoutSec: 10 };
    const { photo } = await rig.clock.advanceThrough(rig.photographer.capture(request));
    expect(await findCaptureReference(db, 'profile', stepId)).toMatchObject({
      id: photo.id,
      dial: { value: near(2).value },
    });
    expect((await night(showing(0.55)))[0].answer.outcome).toEqual(near(5.5));
  });
});

it('gives a choice no answer until a person has confirmed two of its states', async () => {
  const { rig, db, hall, box, earlier, night } = await hallRig(1, {
    choices: ['Open', 'Closed'],
    expected: 'Open',
  });
  await rig.photographer.subjects.mark(earlier[0], box);
  await savePhotoReview(db, earlier[0].id, { ...NO_REVIEW, reading: 'Open' });
  const [second] = await night();
  expect(second.answer ?? null).toBeNull();
  // The two look the same, so neither may be named.
  await savePhotoReview(db, second.id, { ...NO_REVIEW, reading: 'Closed' });
  expect((await night(hall)).at(-1).answer.outcome).toEqual({ kind: 'declined', why: 'unsure' });
});

it('ends the demo’s first round with the boiler read and flagged', async () => {
  const rig = await sessionRig();
  const { clock, sessions, session } = rig;
  const { db } = sessions.storage;
  const { profile } = await clock.advanceThrough(addDemo(sessions.storage));
  await clock.advanceThrough(sessions.switchTo(profile));
  await rig.untilConnected();
  await clock.advance(2000);
  const [mission] = await listMissions(db, profile.id);
  const { runner } = session();
  await clock.advanceThrough(
    runner.start({ missionId: mission.id, mission, scope: { kind: 'whole' } }),
  );
  await clock.advanceUntil(() => runner.run.getState().state.endedAt, 120_000);
  await clock.advance(1000);
  const runId = runner.run.getState().plan.id;
  const outcomes = (await listRunPhotos(db, runId)).map(({ answer }) => answer.outcome);
  expect(outcomes).toEqual([4.2, 6, 7.8, 7.8].map(near));
  expect(await readFindings(db, runId)).toMatchObject([
    { code: 'outOfLimits', reading: { reader: 'app' } },
  ]);
}, 60_000);
