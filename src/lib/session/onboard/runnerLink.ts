/* A phone's standing with the runner on its robot. It sends that nothing until its user has joined. */
import { z } from 'zod';

import { logError } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { type CallClient, openCallClient } from '../../onboard/callClient';
import { hearStates, type RunnerState, SILENT_AFTER_MS } from '../../onboard/runnerState';
import { jsonIn, LANES, parseJson, STATE_TOPIC, TEXT_TYPE } from '../../onboard/topics';
import type { Robot } from '../../robot/robot';
import type { Device, KeyValues } from '../device';

export type RunnerStanding =
  | { kind: 'none' }
  /** One that this device has not joined is heard. It is offered until the user has answered. */
  | { kind: 'offered' | 'declined'; runner: string }
  | { kind: 'joined' }
  /** Joined. `lastHeardAt` is null where it has not been heard since the robot was opened. */
  | { kind: 'silent'; lastHeardAt: number | null };

export const isJoined = ({ kind }: RunnerStanding): boolean =>
  kind === 'joined' || kind === 'silent';

export interface RunnerLink {
  standing: Live<RunnerStanding>;
  /** The joined runner's latest, which is kept while it is silent. */
  state: Live<RunnerState | null>;
  /** Whether a runner that is heard, joined or not, has this mission’s schedule armed. */
  hasArmed(missionId: string): boolean;
  control: Pick<CallClient, 'call'>;
  bulk: Pick<CallClient, 'call'>;
  /** Resolves once the stored choice has been read. */
  restored: Promise<void>;
  /** Each answers for the runner that is heard, or else for the one that was joined. */
  join(): Promise<void>;
  decline(): Promise<void>;
  close(): void;
}

const choiceSchema = z.object({ runner: z.string(), isJoined: z.boolean() });
type Choice = z.output<typeof choiceSchema>;

export const runnerKey = (profileId: string): string => `runner ${profileId}`;

export async function readRunnerChoice(
  keyValues: KeyValues,
  profileId: string,
): Promise<Choice | null> {
  const text = await keyValues.getItem(runnerKey(profileId));
  return choiceSchema.safeParse(parseJson(text ?? '')).data ?? null;
}

export function linkToRunner(robot: Robot, { storage, keyValues, dial }: Device): RunnerLink {
  const { profile, connection } = robot;
  const { clock, newId } = storage;
  const standing = createLive<RunnerStanding>({ kind: 'none' });
  const state = createLive<RunnerState | null>(null);
  /** The runners that have been heard within the last seconds. */
  const heard = new Map<string, { state: RunnerState; cancelExpiry: Unsubscribe }>();
  let choice: Choice | null = null;
  let lastHeardAt: number | null = null;

  const callee = (): RunnerState | null =>
    (choice?.isJoined && heard.get(choice.runner)?.state) || null;
  const clientOf = (lane: keyof typeof LANES): CallClient =>
    openCallClient({ profile, dial, clock, newId, callee, lane: LANES[lane] });
  const [control, bulk] = [clientOf('control'), clientOf('bulk')];

  function standingNow(): RunnerStanding {
    if (callee()) return { kind: 'joined' };
    const [runner] = heard.keys();
    if (runner) return { kind: runner === choice?.runner ? 'declined' : 'offered', runner };
    return choice?.isJoined ? { kind: 'silent', lastHeardAt } : { kind: 'none' };
  }

  function update(): void {
    const isUp = connection.status.getState() === 'connected' && choice?.isJoined === true;
    for (const client of [control, bulk]) client.setLinkUp(isUp);
    const next = standingNow();
    state.set(choice?.isJoined ? (callee() ?? state.getState()) : null);
    if (JSON.stringify(next) !== JSON.stringify(standing.getState())) standing.set(next);
  }

  const hear = hearStates((latest) => {
    heard.get(latest.runner)?.cancelExpiry();
    const cancelExpiry = clock.after(SILENT_AFTER_MS, () => {
      heard.delete(latest.runner);
      update();
    });
    heard.set(latest.runner, { state: latest, cancelExpiry });
    if (latest.runner === choice?.runner) lastHeardAt = clock.now();
    update();
  });

  async function choose(joins: boolean): Promise<void> {
    const now = standing.getState();
    const runner = 'runner' in now ? now.runner : choice?.runner;
    if (runner === undefined) return;
    await keyValues.setItem(runnerKey(profile.id), JSON.stringify({ runner, isJoined: joins }));
    choice = { runner, isJoined: joins };
    update();
  }

  const subscriptions = [
    connection.status.subscribe(update),
    robot.listen(STATE_TOPIC, TEXT_TYPE, (message) => hear(jsonIn(message))),
  ];
  const restored = readRunnerChoice(keyValues, profile.id).then(
    (stored) => {
      choice = stored;
      update();
    },
    (error: unknown) => logError('storage', 'read which runner was joined', error),
  );

  return {
    standing,
    state,
    hasArmed: (id) =>
      [...heard.values()].some((one) => one.state.armed.some(({ missionId }) => missionId === id)),
    control,
    bulk,
    restored,
    join: () => choose(true),
    decline: () => choose(false),
    close() {
      for (const stop of subscriptions) stop();
      for (const { cancelExpiry } of heard.values()) cancelExpiry();
      for (const client of [control, bulk]) client.close();
    },
  };
}
