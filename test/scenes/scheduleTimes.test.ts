import { afterEach, describe, expect, test, vi } from 'vitest';

import { formatTimeOfDay } from '@/lib/base/text';
import { listSchedules, saveSchedule } from '@/lib/db/schedules';
import { NEW_SCHEDULE, type Schedule } from '@/lib/model/schedule';
import { createRobot } from '@/lib/robot/createRobot';
import { scheduleKey } from '@/lib/session/unattended/scheduleStore';
import { checkArm, createScheduler } from '@/lib/session/unattended/scheduler';
import { aMission, aProfile, aStep, aWaypoint } from '@test/support/builders';
import { homeRig, MINUTE_MS } from '@test/support/homeRig';
import { saveMission } from '@test/support/storage';

type Rig = Awaited<ReturnType<typeof homeRig>>;

const HOUR_MS = 60 * MINUTE_MS;
const round = () => [aWaypoint('A', 1)];
const statuses = async (rig: Rig) => (await rig.runs()).map((run) => run.endCode ?? run.status);

afterEach(() => void vi.unstubAllEnvs());

describe('a start', () => {
  test('follows the phone into another time zone', async () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const rig = await homeRig(round());
    await rig.arm();
    const berlinAt = rig.nextAt()!;
    vi.stubEnv('TZ', 'America/New_York');
    await rig.clock.advance(2 * MINUTE_MS);
    expect([rig.nextAt(), rig.sent()]).toEqual([berlinAt + 6 * HOUR_MS, []]);
  });

  test('that has run does not come again in the next zone', async () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const rig = await homeRig(round());
    await rig.arm();
    const berlinAt = rig.nextAt()!;
    await rig.untilEnd();
    vi.stubEnv('TZ', 'America/New_York');
    await rig.clock.advance(2000);
    expect(rig.nextAt()).toBe(berlinAt + 30 * HOUR_MS);
  });

  test('keeps to its own zone on a computer that keeps UTC', async () => {
    vi.stubEnv('TZ', 'UTC');
    const rig = await homeRig(round());
    const device = { keyValues: rig.sessions.keyValues, isOnboard: true };
    const scheduler = createScheduler(rig.session(), device);
    const arm = (timeZone: string) =>
      rig.clock.advanceThrough(scheduler.arm(rig.mission.id, { ...NEW_SCHEDULE, timeZone }, []));
    await expect(arm('Mars/Olympus')).rejects.toThrow('Mars/Olympus');
    await arm('Asia/Kolkata');
    expect(formatTimeOfDay(scheduler.entries.getState()[0]!.nextAt!)).toBe('16:30');
  });

  test('is not lost to a clock that was 12 h ahead for a moment', async () => {
    const rig = await homeRig(round());
    await rig.arm({ every: 1 });
    const firstAt = rig.nextAt()!;
    for (const hours of [12.5, -12.5]) {
      rig.clock.jump(hours * HOUR_MS);
      await rig.clock.advance(2000);
    }
    expect([rig.nextAt(), await statuses(rig)]).toEqual([firstAt, []]);
    await rig.untilEnd();
    expect([rig.nextAt(), await statuses(rig)]).toEqual([firstAt + HOUR_MS, ['succeeded']]);
  });

  test('that has run is not repeated by a clock that is set back', async () => {
    const rig = await homeRig(round());
    await rig.arm({ every: 1 });
    const firstAt = rig.nextAt()!;
    await rig.untilEnd();
    rig.clock.jump(-30 * MINUTE_MS);
    await rig.clock.advance(2000);
    expect(rig.nextAt()).toBe(firstAt + HOUR_MS);
  });
});

test.each([
  ['before', false],
  ['after', true],
])(
  'another console’s Stop that is heard late, and a schedule armed %s it',
  async (_, staysArmed) => {
    const rig = await homeRig(round());
    const { clock, simulator } = rig;
    if (!staysArmed) await rig.arm({ startTime: formatTimeOfDay(clock.now() + HOUR_MS) });
    const other = createRobot({ profile: aProfile(), dial: simulator.dial, clock });
    await clock.advance(3000);
    const restarted = rig.restart(20_000);
    other.motion.stop();
    await restarted;
    if (staysArmed)
      await clock.advanceThrough(
        rig.session().scheduler.arm('mission', NEW_SCHEDULE, { codes: [], mapId: null }),
      );
    await clock.advance(MINUTE_MS);
    expect(rig.nextAt() !== null).toBe(staysArmed);
  },
);

describe('arming says', () => {
  async function titles(rig: Rig, missionId: string, changes: Partial<Schedule>) {
    const checked = await rig.clock.advanceThrough(
      checkArm(rig.session(), missionId, { ...NEW_SCHEDULE, ...changes }),
    );
    return checked.kind === 'ready' ? checked.questions.map(({ title }) => title) : checked.message;
  }

  test('that another mission has the time, or is still out then', async () => {
    const rig = await homeRig([aStep('wait', { durationSec: 600 })]);
    await saveMission(rig.session().storage.db, aMission(round(), { id: 'other', name: 'Other' }));
    await rig.arm({ startTime: '22:00' });
    for (const startTime of ['22:00', '22:05']) {
      expect(await titles(rig, 'other', { startTime })).toEqual(['Patrol is scheduled too']);
    }
    expect(await titles(rig, 'other', { startTime: '22:15' })).toEqual([]);
  });

  test('that a round outlasts its repeat, by what it took before', async () => {
    const rig = await homeRig([aWaypoint('A', 3)], { speedMps: 0.04 });
    const everyMinute = { every: 1, everyUnit: 'minutes' } as const;
    expect(await titles(rig, 'mission', everyMinute)).toEqual([]);
    await rig.start();
    await rig.untilEnd();
    expect(await titles(rig, 'mission', everyMinute)).toEqual(['A round outlasts its repeat']);
    expect(await titles(rig, 'mission', { every: 1 })).toEqual([]);
  });
});

describe('the record', () => {
  const records = (rig: Rig) => listSchedules(rig.session().storage.db, rig.session().profile.id);

  test('is made of what release 0.2 stored, which stays armed', async () => {
    const rig = await homeRig(round());
    const nextAt = Math.ceil(rig.clock.now() / MINUTE_MS + 1) * MINUTE_MS;
    const { timeZone: _, ...schedule } = { ...NEW_SCHEDULE, startTime: formatTimeOfDay(nextAt) };
    const entry = { missionId: 'mission', schedule, nextAt, owedAt: null, accepted: [] };
    rig.values.set(scheduleKey(rig.session().profile.id), JSON.stringify([entry]));
    await rig.restart(1000);
    await rig.untilEnd();
    expect((await records(rig)).get('mission')).toMatchObject(schedule);
    expect([rig.state().status, rig.nextAt()]).toEqual(['succeeded', nextAt + 24 * HOUR_MS]);
  });

  test('outlasts being switched off, and disarms where it is replaced', async () => {
    const rig = await homeRig(round());
    await rig.arm({ startTime: '03:00' });
    await saveMission(rig.session().storage.db, { ...rig.mission, name: 'Renamed' });
    await rig.clock.advance(100);
    expect(rig.nextAt()).not.toBeNull();
    await saveSchedule(rig.session().storage.db, 'mission', NEW_SCHEDULE);
    await rig.clock.advance(100);
    await rig.restart(1000);
    await rig.clock.advance(100);
    expect(rig.session().scheduler.entries.getState()).toMatchObject([
      { schedule: NEW_SCHEDULE, nextAt: null },
    ]);
  });
});
