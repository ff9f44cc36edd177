import { test as base, expect } from '@playwright/test';

import { Fingers } from './fingers';
import { offerIdleWait } from './idle';
import { Operator } from './operator';
import { serveConsole } from '../../cli/serveConsole';
import { type ServedSimulator, serveSimulator } from '../../cli/serveSimulator';

export { expect };

/** The acceptance checks hold on both. */
export const BRIDGES = ['jazzy', 'minimal'] as const;

interface Fixtures {
  /** The app, freshly installed and open on Profiles. */
  app: Operator;
  /** Starts a simulated robot on a loopback port, for this test alone. */
  startRobot: typeof serveSimulator;
}

export const test = base.extend<Fixtures, { consoleUrl: string }>({
  consoleUrl: [
    async ({}, provide) => {
      const served = await serveConsole('dist/web');
      await provide(`http://127.0.0.1:${served.port}`);
      await served.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ consoleUrl }, provide) => provide(consoleUrl),

  async startRobot({}, provide) {
    const started: ServedSimulator[] = [];
    await provide(async (options) => {
      started.push(await serveSimulator(options));
      return started.at(-1)!;
    });
    await Promise.all(started.map((robot) => robot.close()));
  },

  async app({ page, consoleUrl }, provide) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('request', (request) => {
      const url = request.url();
      const isOwn = url.startsWith(consoleUrl) || /^(data|blob):/.test(url);
      if (!isOwn) faults.push(`A request left the device: ${url}`);
    });
    page.on('websocket', (socket) => {
      const isRobot = new URL(socket.url()).hostname === '127.0.0.1';
      if (!isRobot) faults.push(`A socket left the device: ${socket.url()}`);
    });
    await page.addInitScript(offerIdleWait);
    await page.goto('/');
    await provide(new Operator(page, await Fingers.on(page)));
    expect(faults, 'uncaught errors, and traffic to anything but the robot').toEqual([]);
  },
});
