/* Twenty real minutes, so it is not part of `npm run e2e`. Run it with `npm run soak`. */
import { seededRandom } from '@/lib/sim/random';
import { median } from '@test/support/median';
import { endlessPatrol, grownRoom } from '@test/support/patrol';
import { ROOM } from '@test/support/simulator';

import { expectRun, plantMission, startRun } from './support/runs';
import { expect, test } from './support/test';

const MINUTES = 20;

/** Runs in the page, before the app. */
function countTimers() {
  const open = new Set<unknown>();
  const { setTimeout, setInterval, clearTimeout } = window;
  const clear = (id: number) => (open.delete(id), clearTimeout(id));
  Object.assign(window, {
    openTimers: open,
    clearTimeout: clear,
    clearInterval: clear,
    setInterval: (action: () => void, periodMs: number) => {
      const id = setInterval(action, periodMs);
      return (open.add(id), id);
    },
    setTimeout: (action: (...args: unknown[]) => void, delayMs: number, ...args: unknown[]) => {
      const id = setTimeout(() => (open.delete(id), action(...args)), delayMs);
      return (open.add(id), id);
    },
  });
}

test('a looping mission with the camera, a growing map and outages stays flat', async ({
  app,
  page,
  startRobot,
}) => {
  test.setTimeout((MINUTES + 5) * 60_000);
  await page.addInitScript(countTimers);
  const { port, simulator } = await startRobot({ world: ROOM, speedMps: 1 });
  await app.connect(port);
  await plantMission(app, endlessPatrol());
  await app.open('control');
  await app.tap('tool-camera');
  await app.open('missions');
  await startRun(app);

  const cdp = await page.context().newCDPSession(page);
  const random = seededRandom(20);
  const samples = [];
  for (let minute = 1; minute <= MINUTES; minute++) {
    simulator.replaceWorld(grownRoom(minute));
    const outageMs = random() < 0.5 ? random() * 20_000 : 0;
    if (outageMs > 0) {
      simulator.refuseDials();
      simulator.dropSockets();
      await page.waitForTimeout(outageMs);
      simulator.refuseDials(false);
    }
    await page.waitForTimeout(60_000 - outageMs);
    await expectRun(app, 'Running');
    await cdp.send('HeapProfiler.collectGarbage');
    const heap = await cdp.send('Runtime.getHeapUsage');
    const { nodes, jsEventListeners } = await cdp.send('Memory.getDOMCounters');
    samples.push({
      heapKb: Math.round(heap.usedSize / 1024),
      bufferKb: Math.round(heap.backingStorageSize / 1024),
      nodes,
      listeners: jsEventListeners,
      timers: await page.evaluate<number>('openTimers.size'),
      sockets: simulator.socketCount(),
      goals: simulator.log.goals.length,
    });
  }

  console.table(samples);
  expect(samples.at(-1)!.goals).toBeGreaterThan(MINUTES * 3);
  const allowedGrowth = {
    heapKb: 2048,
    bufferKb: 2048,
    nodes: 100,
    listeners: 50,
    timers: 5,
    sockets: 1,
  };
  for (const [name, allowed] of Object.entries(allowedGrowth)) {
    const values = samples.map((sample) => sample[name as keyof typeof allowedGrowth]);
    expect(median(values.slice(-5)) - median(values.slice(5, 10)), name).toBeLessThanOrEqual(
      allowed,
    );
  }
});
