/* How the consoles of one robot tell each other of a Stop, the stick, or a goal by hand. */
import { z } from 'zod';

import type { Takeover } from './motion';
import type { RecentStop } from './pendingMotion';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { inNamespace } from '../../model/profile';
import { listenTo } from '../listening';
import type { PartContext } from '../partContext';

const TAKEOVER_TOPIC = '/robot_nav_control/takeover';
/** Release 0.2 takes any message here for a new Stop, so each Stop is told here only once. */
const STOP_TOPIC = '/robot_nav_control/stop';
const TYPE = 'std_msgs/msg/String';
const REPEAT = { everyMs: 1000, forMs: 30 * 60_000 };
const MOST_REMEMBERED = 20;

/** A Stop's `id` is its own. For the stick and a goal it names the console. */
const noticeSchema = z.object({
  kind: z.enum(['stop', 'stick', 'goal']),
  id: z.string().max(64),
  ageMs: z.number().nonnegative(),
});
const messageSchema = z.object({ data: z.string() });

type Notice = z.output<typeof noticeSchema>;

export interface OtherConsoles {
  recentStops: Live<RecentStop[]>;
  tell(takeover: 'stick' | 'goal'): void;
  /** True once the bridge has read it. From then on it is repeated for those that were cut off. */
  tellStop(pressedAt: number): Promise<boolean>;
}

function readNotice(text: string): Notice | undefined {
  try {
    return noticeSchema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

export function joinOtherConsoles(
  context: PartContext,
  remembered: RecentStop[],
  onTakeover: (takeover: Takeover, ageMs: number) => void,
): OtherConsoles {
  const { profile, link, clock, closed } = context;
  const recentStops = createLive<RecentStop[]>([]);
  const consoleId = Math.random().toString(36).slice(2);
  const ageOf = ({ at }: RecentStop): number => Math.abs(clock.now() - at);
  let stopRepeating: Unsubscribe | undefined;

  const publish = (topic: string, notice: Notice): Promise<boolean> =>
    link.publish(inNamespace(profile, topic), TYPE, { data: JSON.stringify(notice) }, closed);

  function keep(stops: RecentStop[]): void {
    stopRepeating?.();
    recentStops.set(stops.slice(-MOST_REMEMBERED));
    if (stops.length > 0 && !closed.aborted) stopRepeating = clock.every(REPEAT.everyMs, repeat);
  }

  /** Another's Stop is dated from when it was heard, so it is remembered for as long as it comes. */
  function remember(stop: RecentStop): void {
    keep([...recentStops.getState().filter(({ id }) => id !== stop.id), stop]);
  }

  function repeat(): void {
    const stops = recentStops.getState().filter((stop) => ageOf(stop) < REPEAT.forMs);
    if (stops.length < recentStops.getState().length) keep(stops);
    const ours = stops.findLast(({ isOurs }) => isOurs);
    if (ours && link.health.isResponsive) {
      void publish(TAKEOVER_TOPIC, { kind: 'stop', id: ours.id, ageMs: ageOf(ours) });
    }
  }

  function hear({ kind, id, ageMs }: Notice): void {
    if (id === consoleId || recentStops.getState().some((stop) => stop.id === id)) return;
    if (kind === 'stop') remember({ id, at: clock.now(), isOurs: false });
    onTakeover(kind, ageMs);
  }

  for (const name of [STOP_TOPIC, TAKEOVER_TOPIC]) {
    const topic = inNamespace(profile, name);
    listenTo(context, { topic, type: TYPE, delivery: 'stream' }, (message) => {
      const notice = readNotice(messageSchema.safeParse(message).data?.data ?? '');
      if (notice) hear(notice);
      else if (name === STOP_TOPIC) onTakeover('stop', 0);
    });
  }
  keep(remembered);
  closed.addEventListener('abort', () => stopRepeating?.());

  return {
    recentStops,
    tell: (kind) => void publish(TAKEOVER_TOPIC, { kind, id: consoleId, ageMs: 0 }),
    async tellStop(pressedAt) {
      // It dates from now, however long it waited for the link: this is when the robot is stopped.
      const stop = { id: String(pressedAt), at: clock.now(), isOurs: false };
      remember(stop);
      const isTold = await publish(STOP_TOPIC, { kind: 'stop', id: stop.id, ageMs: 0 });
      const isRead = isTold && (await link.drainTelemetry(closed));
      if (isRead) remember({ ...stop, isOurs: true });
      // A bridge that never echoes cannot show that it has read the Stop, so sending it has to do.
      return isRead || (isTold && link.health.roundTripMs === null);
    },
  };
}
