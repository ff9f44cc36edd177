/* One simulated robot, the runner on its computer, and any number of phones. */
import { saveProfile } from '@/lib/db/profiles';
import { deleteProfile } from '@/lib/session/deleteProfile';
import type { Device } from '@/lib/session/device';
import { joinRunner } from '@/lib/session/onboard/join';
import { openRunner } from '@/lib/session/onboard/openRunner';
import { openSessions } from '@/lib/session/sessions';
import type { SimulatorOptions } from '@/lib/sim/simulator';

import { aProfile } from './builders';
import { testImaging } from './imaging';
import { ManualClock } from './manualClock';
import { mortal } from './mortal';
import { testSimulator } from './simulator';
import { testStorage } from './storage';

export async function onboardRig(
  options: Partial<Omit<SimulatorOptions, 'clock'>> = {},
  startRunner = openRunner,
) {
  const clock = new ManualClock();
  const simulator = testSimulator(clock, options);

  /** A program that can be killed and opened again, with what it has stored. */
  async function computer(name: string, isRunner: boolean) {
    const stored = await testStorage(clock);
    let idCount = 0;
    stored.newId = () => `${name}-${++idCount}`;
    await deleteProfile(stored, aProfile().id);
    let profileId = `robot-of-${name}`;
    if (!isRunner) await saveProfile(stored.db, aProfile({ id: profileId, host: `${name}.local` }));
    const values = new Map<string, string>();
    const sent: string[] = [];
    let held: (() => void)[] | null = null;

    async function open() {
      const { storage, kill: killProgram, isDead } = mortal(stored);
      const sockets: { close(): void }[] = [];
      const kill = () => (killProgram(), sockets.forEach((socket) => socket.close()));
      const device: Device = {
        storage,
        imaging: testImaging(storage),
        keyValues: {
          getItem: async (key) => values.get(key) ?? null,
          setItem: async (key, value) => void (isDead() || values.set(key, value)),
          removeItem: async (key) => void (isDead() || values.delete(key)),
        },
        dial(url, handlers) {
          const socket = (isRunner ? simulator.dialOnRobot : simulator.dial)(url, handlers);
          sockets.push(socket);
          function send(text: string) {
            const isCall = text.includes('/v1/') && text.includes('"publish"');
            if (isCall && !isRunner) sent.push(text);
            if (isCall && held) held.push(() => socket.send(text));
            else socket.send(text);
          }
          return { ...socket, send };
        },
      };
      const opened = isRunner ? await clock.advanceThrough(startRunner(device, aProfile())) : null;
      const sessions =
        opened?.sessions ?? (await clock.advanceThrough(openSessions(device, profileId)));
      sessions.current.subscribe((session) => (profileId = session?.profile.id ?? profileId));
      return { sessions, kill, prune: opened?.prune };
    }

    const self = {
      ...(await open()),
      stored,
      /** A phone's frames to the runner. */
      sent,
      session: () => self.sessions.current.getState()!,
      view: () => self.session().runs.view.getState(),
      standing: () => self.session().runnerLink.standing.getState().kind,
      async inStep() {
        const isIdle = () =>
          self.standing() === 'joined' && self.session().sync.status.getState().kind === 'idle';
        await clock.advance(2500);
        await clock.advanceUntil(isIdle, 300_000);
      },
      reopen: async () => void Object.assign(self, await open()),
      /** As a stalled socket does. Gives the function that delivers them. */
      holdCalls() {
        const frames = (held = [] as (() => void)[]);
        return () => {
          held = null;
          frames.forEach((deliver) => deliver());
        };
      },
    };
    return self;
  }

  async function phone(name: string) {
    const opened = await computer(name, false);
    await clock.advanceUntil(() => opened.standing() === 'offered');
    return opened;
  }

  async function joinedPhone(name: string) {
    const opened = await phone(name);
    await clock.advanceThrough(joinRunner(opened.session()));
    await clock.advance(3000);
    await opened.inStep();
    return opened;
  }

  return { clock, simulator, runner: await computer('runner', true), phone, joinedPhone };
}
