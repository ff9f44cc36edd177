import type { Discovery } from './discovery';
import { createLive, type Live } from '../../base/live';
import { inNamespace } from '../../model/profile';
import { SMOOTHER, type VelocityKind, velocityKindOf } from '../../ros/velocity';
import { whileConnected } from '../listening';
import type { PartContext } from '../partContext';

const ASK_AGAIN_MS = 5000;

/** How the robot takes velocity, as far as it has said. It is kept through an outage. */
export interface VelocityInput {
  /** A guess, until the profile or the robot has named it. */
  kind: Live<VelocityKind>;
  isNamed: Live<boolean>;
  guessKind(kind: VelocityKind): void;
  /** False for the first second at most, while the robot is asked for its type. */
  isAsked: Live<boolean>;
  /** `inactive`: it feeds the velocity topic, and moves nothing now. */
  smoother: Live<'unknown' | 'unrelated' | 'inactive' | 'active'>;
  askSmoother(): Promise<void>;
}

export function followVelocityInput(context: PartContext, discovery: Discovery): VelocityInput {
  const { profile, link, clock } = context;
  const { cmdVelTopic, velocityType } = profile;
  const kind = createLive(velocityType === 'auto' ? 'twist' : velocityType);
  const isNamed = createLive(velocityType !== 'auto');
  const guessKind = (guess: VelocityKind): void => void (isNamed.getState() || kind.set(guess));
  const isAsked = createLive(velocityType !== 'auto');
  const smoother = createLive<ReturnType<VelocityInput['smoother']['getState']>>('unknown');

  function learnKind(type: string | null = null): void {
    const named = velocityKindOf(type);
    if (velocityType !== 'auto' || !named) return;
    kind.set(named);
    isNamed.set(true);
  }

  async function askKind(): Promise<void> {
    if (velocityType === 'auto') learnKind(await discovery.topicType(cmdVelTopic));
    if (link.status === 'connected') isAsked.set(true);
  }

  async function isFedBySmoother(): Promise<boolean> {
    const nodes = await discovery.publishersOf(cmdVelTopic);
    const isLast = (node: string): boolean => SMOOTHER.lastNodes.some((end) => node.endsWith(end));
    return nodes?.some(isLast) ?? cmdVelTopic === SMOOTHER.output;
  }

  /** With no answer the last one stands: a slow link must not take the collision monitor away. */
  async function askSmoother(): Promise<void> {
    if (smoother.getState() === 'unrelated' || link.health.roundTripMs === null) return;
    const state = await discovery.lifecycleState(SMOOTHER.node);
    if (smoother.getState() === 'unknown') {
      if (state === 'active') smoother.set((await isFedBySmoother()) ? state : 'unrelated');
    } else if (smoother.getState() !== 'unrelated' && state !== 'unknown') smoother.set(state);
  }

  discovery.catalog.subscribe(({ topics }) => {
    learnKind(topics?.get(inNamespace(profile, cmdVelTopic)));
    if (topics) void askSmoother();
  });
  whileConnected(context, () => {
    void askKind();
    // A base may start later, and Nav2 is inactive until the robot is localized.
    // Once the type is named and the smoother is active, they are asked for again only at a touch of
    // the stick, or with a new catalog.
    return clock.every(ASK_AGAIN_MS, () => {
      const { topics, services } = discovery.catalog.getState();
      if (topics && !isNamed.getState()) void askKind();
      const hasSmoother = services?.includes(inNamespace(profile, `${SMOOTHER.node}/get_state`));
      if (hasSmoother && smoother.getState() !== 'active') void askSmoother();
    });
  });

  return { kind, isNamed, guessKind, isAsked, smoother, askSmoother };
}
