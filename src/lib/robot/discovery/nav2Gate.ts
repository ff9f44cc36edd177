/*
 * A bridge picks a topic's QoS at the first subscribe, and shares it among its clients. A runner that
 * subscribed before Nav2 had started would hide the map, /tf_static and goal status from every phone.
 */
import { z } from 'zod';

import type { Question } from './questions';
import { ACTIONS, publishersOf } from './rosapi';
import { createLive, type Live } from '../../base/live';
import type { Dial } from '../../base/socket';
import type { Clock } from '../../base/time/clock';
import { firstValue, sleep } from '../../base/time/waiting';
import { Wire } from '../../link/wire';
import { bridgeUrl } from '../../model/address';
import { inNamespace, type ProfileSettings } from '../../model/profile';
import { parseFrame } from '../../ros/frames';

const ASK_EVERY_MS = 1000;
const ANSWER_MS = 3000;
/** Longer than ours, since a bridge's own timeout can freeze every socket. */
const BRIDGE_TIMEOUT_SEC = 15;
/** Inactive and active. A navigator has its publishers from when it is configured. */
const CONFIGURED_STATES = [2, 3];

/** `unknown`: the bridge cannot say what is running. */
type Lack = 'navigator' | 'latchedTopics' | 'unknown';

/** rosapi starts a moment after its bridge, and some robots have no map or no static frames. */
const PATIENCE_MS: Record<Lack, number> = {
  navigator: Infinity,
  latchedTopics: 20_000,
  unknown: 4000,
};

export type WaitingFor = 'bridge' | 'nav2' | 'nothing';

export interface Nav2Gate {
  /** Fails as if there were no bridge, until it waits for nothing. */
  dial: Dial;
  waitingFor: Live<WaitingFor>;
  close(): void;
}

interface GateParts {
  dial: Dial;
  clock: Clock;
  profile(): ProfileSettings;
}

type Ask = <Answer>(question: Question<Answer>) => Promise<Answer | null>;

const isConfiguredSchema = z
  .object({ current_state: z.object({ id: z.number() }) })
  .transform(({ current_state: { id } }) => CONFIGURED_STATES.includes(id));

async function hasNavigator(ask: Ask, profile: ProfileSettings): Promise<boolean | null> {
  const actions = await ask(ACTIONS);
  if (actions?.includes(inNamespace(profile, profile.navActionName))) return true;
  // Until a phone has sent the robot's settings, the action's name is a guess.
  const isConfigured = await ask({
    service: inNamespace(profile, '/bt_navigator/get_state'),
    type: 'lifecycle_msgs/srv/GetState',
    answer: isConfiguredSchema,
  });
  return isConfigured ?? (actions && false);
}

async function whatLacks(ask: Ask, profile: ProfileSettings): Promise<Lack | null> {
  const isThere = await hasNavigator(ask, profile);
  if (!isThere) return isThere === null ? 'unknown' : 'navigator';
  const isUnpublished = async (topic: string): Promise<boolean> =>
    (await ask(publishersOf(topic)))?.length === 0;
  const isLacking =
    (await isUnpublished(inNamespace(profile, profile.mapTopic))) ||
    ((await isUnpublished(inNamespace(profile, '/tf_static'))) &&
      (await isUnpublished('/tf_static')));
  return isLacking ? 'latchedTopics' : null;
}

/** It keeps one socket that subscribes to nothing, and waits again whenever the bridge restarts. */
export function openNav2Gate({ dial, clock, profile }: GateParts): Nav2Gate {
  const waitingFor = createLive<WaitingFor>('bridge');
  const heard = createLive<ReturnType<typeof parseFrame>>(null);
  let [wire, lost] = [null as Wire | null, new AbortController()];
  let cancelRedial = (): void => undefined;
  let callCount = 0;

  const askUntil =
    (signal: AbortSignal): Ask =>
    async ({ service, type, args = {}, answer }) => {
      const id = `gate:${++callCount}`;
      const values = await firstValue(clock, { timeoutMs: ANSWER_MS, signal }, (report) => {
        wire?.send({ op: 'call_service', id, service, type, args, timeout: BRIDGE_TIMEOUT_SEC });
        return heard.subscribe((frame) => {
          if (frame?.op === 'service_response' && frame.id === id) report(frame.values);
        });
      });
      return answer.safeParse(values).data ?? null;
    };

  async function waitForNav2(signal: AbortSignal): Promise<void> {
    let since: { lack: Lack; ms: number } | undefined;
    while (!signal.aborted) {
      const askedMs = clock.uptimeMs();
      const lack = await whatLacks(askUntil(signal), profile());
      if (lack && lack !== since?.lack) since = { lack, ms: askedMs };
      if (signal.aborted) return;
      if (!lack || clock.uptimeMs() - since!.ms >= PATIENCE_MS[lack])
        return waitingFor.set('nothing');
      waitingFor.set('nav2');
      await sleep(clock, ASK_EVERY_MS, signal);
    }
  }

  function connect(): void {
    lost = new AbortController();
    wire = new Wire(
      { url: bridgeUrl(profile()), dial, clock },
      {
        onOpen: () => void waitForNav2(lost.signal),
        onText: (text) => heard.set(parseFrame(text)),
        onClose() {
          lost.abort();
          cancelRedial = clock.after(ASK_EVERY_MS, connect);
          waitingFor.set('bridge');
        },
      },
    );
  }

  connect();
  return {
    waitingFor,
    dial(url, handlers) {
      if (waitingFor.getState() === 'nothing') return dial(url, handlers);
      return { send: () => undefined, close: clock.after(0, () => handlers.onClose()) };
    },
    close() {
      cancelRedial();
      lost.abort();
      wire?.close();
    },
  };
}
