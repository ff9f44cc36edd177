import { shallow } from 'zustand/vanilla/shallow';

import type { StickRoute } from './motion';
import { clamp } from '../../base/geometry/pose';
import { createLive } from '../../base/live';
import type { Payload } from '../../model/payload';
import { inNamespace } from '../../model/profile';
import {
  SMOOTHER,
  type Velocity,
  VELOCITY_TYPES,
  type VelocityKind,
  velocityKindOf,
  velocityMessage,
} from '../../ros/velocity';
import type { Discovery } from '../discovery/discovery';
import { whileConnected } from '../listening';
import type { Localization } from '../localization/localization';
import type { PartContext } from '../robot';

export const STILL: Velocity = { linear: 0, angular: 0 };

const SURVEY_MS = 5000;
/** By then, a robot that can be asked for its type has answered. */
const ANSWER_MS = 10_000;

/** The one way out for velocity: within the profile's limits, in the robot's type, by the chosen route. */
export class VelocityOutput {
  readonly topic: string;
  /** What was last sent. */
  readonly velocity = createLive(STILL);
  readonly route = createLive<StickRoute | null>(null);
  /** False for the first second at most, while the robot is asked for its type. */
  isReady: boolean;
  private kind: VelocityKind | null;
  private isGuessInUse = false;
  private owesTypedZeros = false;
  private wantedRoute: StickRoute;
  /** `fed`: it has been active, and feeds the velocity topic. */
  private smoother: 'unknown' | 'unrelated' | 'fed' | 'active' = 'unknown';
  private connectedAtMs = 0;

  constructor(
    private readonly context: PartContext,
    private readonly parts: { discovery: Discovery; localization: Localization },
  ) {
    const { profile, clock } = context;
    const { catalog } = parts.discovery;
    this.topic = inNamespace(profile, profile.cmdVelTopic);
    this.kind = profile.velocityType === 'auto' ? null : profile.velocityType;
    this.isReady = this.kind !== null;
    this.wantedRoute = profile.velocityRoute === 'direct' ? 'direct' : 'smoother';
    this.declareTopics();
    catalog.subscribe(({ topics }) => {
      this.learnKind(topics?.get(this.topic) ?? null);
      if (topics) this.survey();
    });
    whileConnected(context, () => {
      this.connectedAtMs = clock.uptimeMs();
      void this.askKind();
      // A base or Nav2 may start later, and Nav2 is inactive until the robot is localized.
      return clock.every(SURVEY_MS, () => {
        const { topics, services } = catalog.getState();
        if (this.kind === null && topics) void this.askKind();
        if (services?.includes(inNamespace(profile, `${SMOOTHER.node}/get_state`))) this.survey();
      });
    });
  }

  setRoute(route: StickRoute): void {
    this.wantedRoute = route;
    this.route.set(this.smoother === 'active' ? route : null);
  }

  /** Asks whether the smoother is there to drive through. */
  survey(): void {
    const isAnswering = this.context.link.health.roundTripMs !== null;
    if (this.smoother !== 'unrelated' && isAnswering) void this.askSmoother();
  }

  /** False where it did not leave the phone. */
  send({ linear, angular }: Velocity, isDirect: boolean): boolean {
    const { profile, link } = this.context;
    if (!this.isReady) return false;
    const limited = {
      linear: clamp(linear, -profile.maxLinear, profile.maxLinear),
      angular: clamp(angular, -profile.maxAngular, profile.maxAngular),
    };
    const isSmoothed = !isDirect && this.route.getState() === 'smoother';
    this.useGuess();
    const topic = isSmoothed ? inNamespace(profile, SMOOTHER.input) : this.topic;
    if (!link.drive(topic, this.message(limited))) return false;
    if (!shallow(limited, this.velocity.getState())) this.velocity.set(limited);
    return true;
  }

  halt(): void {
    this.owesTypedZeros ||= !this.isReady;
    this.useGuess();
    this.context.link.halt();
    this.velocity.set(STILL);
  }

  /** A controller drops a message whose stamp is old, so only live odometry's will do. */
  private message(velocity: Velocity): Payload {
    const { odometry, latestStampMs } = this.parts.localization;
    const stampMs = odometry.getState().kind === 'unheard' ? null : latestStampMs();
    const frame = this.context.profile.baseFrame || 'base_link';
    return velocityMessage(this.kind ?? 'twist', velocity, { frame, stampMs });
  }

  /**
   * A wrong type sticks once it is advertised, and rosapi then repeats it. Unadvertised, a bridge
   * takes the robot's own type. So the guess of Twist is advertised only where nobody can be asked.
   */
  private useGuess(): void {
    const { link, clock } = this.context;
    if (this.kind !== null || this.isGuessInUse || !this.isReady) return;
    const isLate = clock.uptimeMs() - this.connectedAtMs >= ANSWER_MS;
    const isMute = isLate && this.parts.discovery.catalog.getState().topics === null;
    this.isGuessInUse = link.status === 'connected' && (link.health.roundTripMs === null || isMute);
    if (this.isGuessInUse) this.declareTopics();
  }

  private declareTopics(): void {
    const kind = this.kind ?? (this.isGuessInUse ? 'twist' : null);
    const type = kind && VELOCITY_TYPES[kind];
    // An empty message is a zero in both types, so Stop need not wait for the answer.
    const zero = (): Payload => (kind ? this.message(STILL) : {});
    const hasSmoother = this.smoother === 'fed' || this.smoother === 'active';
    const input = hasSmoother ? [inNamespace(this.context.profile, SMOOTHER.input)] : [];
    this.context.link.setDriveTopics(
      [...input, this.topic].map((topic) => ({ topic, type, zero })),
    );
  }

  private async askKind(): Promise<void> {
    const { profile, link } = this.context;
    if (profile.velocityType !== 'auto') return;
    this.learnKind(await this.parts.discovery.topicType(profile.cmdVelTopic));
    if (link.status !== 'connected') return;
    this.isReady = true;
    if (this.owesTypedZeros && this.velocity.getState() === STILL) this.halt();
    this.owesTypedZeros = false;
  }

  private learnKind(type: string | null): void {
    const kind = velocityKindOf(type);
    if (kind === null || this.context.profile.velocityType !== 'auto') return;
    this.kind = kind;
    this.declareTopics();
  }

  /** An inactive smoother stays subscribed, and moves nothing. */
  private async askSmoother(): Promise<void> {
    const { profile } = this.context;
    const { discovery } = this.parts;
    const state = await discovery.lifecycleState(SMOOTHER.node);
    if (state === 'active' && this.smoother === 'unknown') {
      const nodes = await discovery.publishersOf(profile.cmdVelTopic);
      const isFed = nodes?.some((node) => SMOOTHER.lastNodes.some((last) => node.endsWith(last)));
      this.smoother = (isFed ?? profile.cmdVelTopic === SMOOTHER.output) ? 'fed' : 'unrelated';
      this.declareTopics();
    }
    // With no answer, the last one stands: a slow link must not take the collision monitor away.
    if (state === 'active' && this.smoother === 'fed') this.smoother = 'active';
    if (state === 'inactive' && this.smoother === 'active') this.smoother = 'fed';
    this.setRoute(this.wantedRoute);
  }
}
