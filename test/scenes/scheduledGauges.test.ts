/* Taught gauges that are left to a schedule, through the real search and reader. */
import { expect, test } from 'vitest';

import { offerDialDraft } from '@/lib/capture/captureLimits';
import { checkDraft } from '@/lib/capture/reader/dialDraft';
import { listRunPhotos } from '@/lib/db/photos';
import { readNeedsAttention } from '@/lib/mission/findings/needsAttention';
import { backupOf } from '@/lib/session/backups';
import { isAllDone } from '@/lib/session/onboard/events';
import { runFromFile } from '@/lib/session/unattended/runFromFile';
import { tapsOn } from '@/lib/sim/picture/dial';
import { Renderer } from '@/lib/sim/picture/render';
import { createGaugeHall, poseFacing } from '@/lib/sim/world/gaugeHall';
import { Terrain } from '@/lib/sim/world/terrain';
import { withGaugeCovered } from '@/lib/sim/world/world';
import { aProfile, aStep } from '@test/support/builders';
import { bytesOf, picked } from '@test/support/exports';
import { homeRig, MINUTE_MS } from '@test/support/homeRig';
import { sessionRig } from '@test/support/sessionRig';
import { sized } from '@test/support/sizes';

const ROBOT = { cameraWidth: 320, speedMps: 2, needleWander: 0, scanBeams: 4 };

/** Each gauge is taught as the teaching screen does it, and only the first has anything typed. */
async function taughtRig(count: number) {
  const hall = createGaugeHall(count);
  const steps = hall.gauges.flatMap((gauge) => [
    aStep('waypoint', {
      label: `PI-${100 + gauge.number}`,
      pose: poseFacing(gauge),
      facesSubject: true,
      onFailure: 'skipWithSteps',
    }),
    aStep('capture'),
  ]);
  const rig = await homeRig(steps, { world: hall, ...ROBOT, stopsExactly: true });
  await rig.start();
  await rig.untilEnd();
  await rig.clock.advance(1000);
  rig.simulator.settings.stopsExactly = false;

  const { storage, photographer } = rig.session();
  const [first, ...others] = hall.gauges;
  const box = new Renderer(new Terrain(hall), ROBOT.cameraWidth).boxOf(poseFacing(first), first);
  const { hub, marks } = tapsOn(box);
  let typed = { mark1: '0', mark5: '10', unit: 'bar', low: '3', high: '7' };
  for (const photo of await listRunPhotos(storage.db, rig.run().plan.id)) {
    const offered = await offerDialDraft(storage.db, photo);
    const draft = { spots: [hub, ...marks], typed: { ...offered.typed, ...typed } };
    const { dial, limits } = checkDraft(draft, photo);
    const trial = await rig.clock.advanceThrough(photographer.subjects.tryDial(photo, box, dial));
    await rig.clock.advanceThrough(
      photographer.subjects.mark(photo, box, { dial: trial.dial, limits }),
    );
    typed = {};
  }
  const withFirstAt = (bar) => ({ ...hall, gauges: [{ ...first, reading: bar / 10 }, ...others] });
  return { rig, hall, withFirstAt };
}

test('three scheduled nights leave a drift, a cover and a blocked waypoint to attend to', async () => {
  const { rig, hall, withFirstAt } = await taughtRig(sized(3, 12));
  const { clock, simulator } = rig;
  await rig.arm({ startTime: '02:00' });
  async function night(world, blocked?) {
    simulator.replaceWorld(world);
    simulator.teleport(hall.start);
    const takeAway = blocked && simulator.block(poseFacing(blocked));
    clock.jump(rig.nextAt() - clock.now() - 20_000);
    await clock.advanceUntil(() => !rig.state().endedAt, MINUTE_MS);
    await rig.untilEnd();
    await clock.advance(1000);
    takeAway?.();
    return rig.run().plan;
  }
  const nights = [
    await night(withFirstAt(6), hall.gauges[2]),
    await night(withGaugeCovered(withFirstAt(6.6), 2)),
    await night(withFirstAt(7.8)),
  ];
  expect(nights.map(({ isUnattended }) => isUnattended)).toEqual([true, true, true]);

  await rig.restart(MINUTE_MS);
  const { storage } = rig.sessions;
  const { listed } = await clock.advanceThrough(readNeedsAttention(storage, aProfile().id, 100));
  expect(listed.map(({ finding }) => finding)).toMatchObject([
    { runId: nights[2].id, code: 'outOfLimits', reading: { value: expect.closeTo(7.8, 0.5) } },
    { runId: nights[1].id, code: 'notRead' },
    { runId: nights[0].id, code: 'missed' },
  ]);
}, 600_000);

test('a run from a file is all done until a taught gauge is out of its limits', async () => {
  const { rig, withFirstAt } = await taughtRig(1);
  const file = picked(await bytesOf(backupOf(rig.sessions, aProfile(), 'setup')));
  async function isDoneAt(bar: number) {
    const { clock, sessions } = await sessionRig({ world: withFirstAt(bar), ...ROBOT });
    await clock.advanceThrough(sessions.switchTo(null));
    const running = runFromFile(sessions, {
      file,
      missionName: rig.mission.name,
      address: {},
      accepted: [],
      signal: new AbortController().signal,
      onStart() {},
      async deliver() {},
    });
    const result = await clock.advanceThrough(running, 10 * MINUTE_MS);
    expect(result).toMatchObject({ summary: { status: 'succeeded' }, faults: [] });
    return isAllDone(result.summary, result.findings);
  }
  expect([await isDoneAt(6), await isDoneAt(7.8)]).toEqual([true, false]);
}, 120_000);
