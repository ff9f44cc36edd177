import { expect, test } from 'vitest';

import { formatTimeOfDay } from '@/lib/base/text';
import { statusWords } from '@/lib/model/runSummary';
import { unfinishedRun } from '@/lib/session/startRun';
import { aPose, aStep } from '@test/support/builders';
import { liveHeapBytes } from '@test/support/heap';
import { homeRig, MINUTE_MS } from '@test/support/homeRig';
import { sized } from '@test/support/sizes';

const HOUR_MS = 60 * MINUTE_MS;
const DAYS = sized(1, 7);
const CHARGE_PER_HOUR = 0.5;

/** Up and down the west half of the test room. */
const PLACES = Array.from({ length: 40 }, (_, index) => {
  const [column, turn] = [Math.floor(index / 8), index % 8];
  return aPose(-0.8 - 0.6 * column, -2 + 0.7 * (column % 2 === 0 ? turn : 7 - turn));
});

// It has no limit in real time. Each of its waits has one on the simulated clock.
test('days of hourly rounds account for every start, and move at no other time', async () => {
  const steps = PLACES.flatMap((pose, index) => [
    aStep('waypoint', { pose, onFailure: 'skipWithSteps' }),
    ...(index === 20 ? [aStep('capture', { onFailure: 'skip' })] : []),
  ]);
  const rig = await homeRig(steps, {
    dock: 'nav2',
    speedMps: 3,
    turnRadps: 12,
    latencyMs: 0,
    goalMemoryMs: 2000,
    scanBeams: 4,
    drainPerHour: 3,
    chargePerHour: CHARGE_PER_HOUR,
    rates: { tfHz: 1, odomHz: 1, poseHz: 0.01, scanHz: 0.01, feedbackHz: 0.5, batteryHz: 0.5 },
  });
  const { clock, simulator, session } = rig;
  const state = () => unfinishedRun(session())?.state;
  let lowestCharge = 1;
  let chargingStops = 0;

  async function runUntil(condition: () => unknown) {
    await clock.advanceUntil(() => {
      lowestCharge = Math.min(lowestCharge, simulator.charge());
      return condition();
    }, 20 * MINUTE_MS);
  }

  /** On the dock only the time of day and the battery move on, which spares millions of heartbeats. */
  function restUntil(at: number) {
    expect(simulator.isDocked()).toBe(true);
    const restMs = Math.max(0, at - clock.now());
    simulator.setBattery({
      charge: Math.min(1, simulator.charge() + (CHARGE_PER_HOUR * restMs) / HOUR_MS),
    });
    clock.jump(restMs);
  }

  async function outage(durationMs: number) {
    simulator.refuseDials();
    simulator.dropSockets();
    await clock.advance(durationMs);
    simulator.refuseDials(false);
  }

  async function disturb(hour: number) {
    await runUntil(() => state()!.index > 5);
    if (hour % 24 === 7) await outage(8000);
    if (hour % 72 === 9) await outage(90_000);
    if (hour === 60) await rig.restart(15_000);
    if (hour % 24 !== 15) return;
    const takeAway = simulator.block(PLACES[27]!);
    await runUntil(() => !state());
    takeAway();
  }

  await rig.arm({ every: 1, startTime: formatTimeOfDay(clock.now() + 2 * MINUTE_MS) });
  const firstAt = rig.nextAt()!;
  const heapBytes: number[] = [];
  for (let hour = 0; hour < DAYS * 24; hour++) {
    const dueAt = firstAt + hour * HOUR_MS;
    const isCharging = state() !== undefined;
    restUntil(dueAt - 20_000);
    if (hour % 24 === 2) simulator.setBattery({ charge: 0.27 });
    if (hour % 48 === 20) await outage(30_000);
    await runUntil(() => clock.now() >= dueAt - 200);
    expect(simulator.log.goals).toEqual([]);
    await clock.advance(hour % 48 === 20 ? 15_000 : 8000);
    if (state() && !isCharging) await disturb(hour);
    await runUntil(() => !state() || state()!.pause?.reason === 'charging');
    if (state() && isCharging) {
      restUntil(dueAt + 20 * MINUTE_MS);
      await runUntil(() => !state());
    } else if (state()) chargingStops += 1;
    await clock.advance(2000);
    expect(simulator.log.velocities.filter(({ linear, angular }) => linear || angular)).toEqual([]);
    for (const entries of Object.values(simulator.log)) entries.length = 0;
    if (hour === Math.ceil(DAYS / 2) * 24 - sized(12, 1) || hour === DAYS * 24 - 1)
      heapBytes.push(liveHeapBytes());
  }

  const runs = await rig.runs();
  expect(runs.map(({ startedAt }) => Math.round((startedAt - firstAt) / 20_000) / 180)).toEqual(
    Array.from({ length: DAYS * 24 }, (_, hour) => hour),
  );
  runs.forEach((run, hour) => {
    const words = `${statusWords(run)} ${run.endMessage}`.trim();
    if (hour % 24 === 3) expect(words).toBe('Not started Patrol was not finished.');
    else if (hour % 48 === 20) expect(words).toMatch(/^Not started The robot was not connected\./);
    else expect(words).toMatch(hour % 24 === 15 ? /^Succeeded, \d skipped$/ : /^Succeeded$/);
  });
  expect(chargingStops).toBe(DAYS);
  expect(lowestCharge).toBeGreaterThan(0.15);
  expect(heapBytes[1]! - heapBytes[0]!).toBeLessThan(2 * 2 ** 20);
}, 0);
