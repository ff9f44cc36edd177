import { shallow } from 'zustand/vanilla/shallow';

import type { StickRoute } from './motion';
import { clamp } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import type { Payload } from '../../model/payload';
import { inNamespace } from '../../model/profile';
import {
  groundSpeedMps,
  SMOOTHER,
  type Velocity,
  VELOCITY_TYPES,
  velocityMessage,
} from '../../ros/velocity';
import type { Discovery } from '../discovery/discovery';
import { followVelocityInput, type VelocityInput } from '../discovery/velocityInput';
import type { Localization } from '../localization/localization';
import type { PartContext } from '../partContext';

export const STILL: Velocity = { linear: 0, angular: 0 };
/** By then, a robot that can be asked for its type has answered. */
const ANSWER_MS = 10_000;

/** The one way out for velocity: within the profile's limits, in the robot's type, by one route. */
export interface VelocityOutput extends VelocityInput {
  /** What was last sent. */
  velocity: Live<Velocity>;
  route: Live<StickRoute | null>;
  setRoute(route: StickRoute): void;
  /** False where it did not leave the phone. */
  send(velocity: Velocity, isDirect: boolean): boolean;
  halt(): void;
}

export function createVelocityOutput(
  context: PartContext,
  { discovery, localization }: { discovery: Discovery; localization: Localization },
): VelocityOutput {
  const { profile, link, clock } = context;
  const input = followVelocityInput(context, discovery);
  const { kind, isNamed, isAsked, smoother } = input;
  const velocity = createLive(STILL);
  const route = createLive<StickRoute | null>(null);
  const direct = inNamespace(profile, profile.cmdVelTopic);
  const smoothed = inNamespace(profile, SMOOTHER.input);
  const wanted = createLive<StickRoute>(profile.velocityRoute === 'direct' ? 'direct' : 'smoother');
  let connectedAtMs = clock.uptimeMs();
  let isGuessAdvertised = false;
  /** When the last zeros went out, unless motion followed. Infinity while their type is unknown. */
  let haltedAtMs = -Infinity;

  /** A controller drops a message with an old stamp, so it is stamped only while odometry is live. */
  function message(speeds: Velocity): Payload {
    const isLive = localization.odometry.getState().kind !== 'unheard';
    const stampMs = isLive ? localization.latestStampMs() : null;
    const frame = profile.baseFrame || 'base_link';
    return velocityMessage(kind.getState(), speeds, { frame, stampMs });
  }

  function declareTopics(): void {
    const type = isNamed.getState() || isGuessAdvertised ? VELOCITY_TYPES[kind.getState()] : null;
    // An empty message is a zero in both types, so Stop need not wait for the answer.
    const zero = (): Payload => (isAsked.getState() ? message(STILL) : {});
    const topics = ['active', 'inactive'].includes(smoother.getState()) ? [smoothed] : [];
    link.setDriveTopics([...topics, direct].map((topic) => ({ topic, type, zero })));
    route.set(smoother.getState() === 'active' ? wanted.getState() : null);
  }

  /** A wrong type sticks once advertised, so a guess is advertised only where nobody answers. */
  function advertiseGuess(): void {
    if (isNamed.getState() || !isAsked.getState() || link.status !== 'connected') return;
    const isLate = clock.uptimeMs() - connectedAtMs >= ANSWER_MS;
    const isMute = isLate && discovery.catalog.getState().topics === null;
    isGuessAdvertised ||= isMute || link.health.roundTripMs === null;
    declareTopics();
  }

  function halt(): void {
    haltedAtMs = isAsked.getState() ? clock.uptimeMs() : Infinity;
    advertiseGuess();
    link.halt();
    velocity.set(STILL);
  }

  /** The top speed holds over the ground, so a diagonal is no faster than straight ahead. */
  function withinLimits(asked: Velocity): Velocity {
    const { maxLinear, maxAngular } = profile;
    const speedMps = groundSpeedMps(asked);
    const limit = (part: number): number =>
      speedMps > maxLinear ? (part / speedMps) * maxLinear : part;
    const angular = clamp(asked.angular, -maxAngular, maxAngular);
    const limited = { linear: limit(asked.linear), angular };
    return asked.lateral ? { ...limited, lateral: limit(asked.lateral) } : limited;
  }

  function send(asked: Velocity, isDirect: boolean): boolean {
    const limited = withinLimits(asked);
    const topic = isDirect || route.getState() !== 'smoother' ? direct : smoothed;
    advertiseGuess();
    if (!isAsked.getState() || !link.drive(topic, message(limited))) return false;
    haltedAtMs = -Infinity;
    if (!shallow(limited, velocity.getState())) velocity.set(limited);
    return true;
  }

  /** Zeros that went out empty, or in a wrong guess, are sent again. */
  function haltAgain(): void {
    if (isAsked.getState() && clock.uptimeMs() - haltedAtMs < ANSWER_MS) halt();
  }

  link.on('status', () => (connectedAtMs = clock.uptimeMs()));
  for (const fact of [kind, isNamed, smoother, wanted]) fact.subscribe(declareTopics);
  for (const fact of [kind, isAsked]) fact.subscribe(haltAgain);
  declareTopics();
  return { ...input, velocity, route, setRoute: wanted.set, send, halt };
}
