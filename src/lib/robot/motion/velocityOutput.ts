import { clamp } from '../../base/geometry/pose';
import { createLive } from '../../base/live';
import { sleep } from '../../base/time/waiting';
import { inNamespace } from '../../model/profile';
import {
  type Velocity,
  VELOCITY_TYPES,
  type VelocityKind,
  velocityKindOf,
  velocityMessage,
} from '../../ros/velocity';
import type { Discovery } from '../discovery/discovery';
import { whileConnected } from '../listening';
import type { PartContext } from '../robot';

export const STILL: Velocity = { linear: 0, angular: 0 };

const ASK_AGAIN_MS = 3000;

export type TypeFinder = Pick<Discovery, 'topicType' | 'catalog'>;

/** The one way out for velocity: within the profile's limits, in the type that the robot takes. */
export class VelocityOutput {
  readonly topic: string;
  /** What was last sent. */
  readonly velocity = createLive(STILL);
  /** False for the first second at most, while the robot is asked for its type. */
  readonly isReady = createLive(false);
  private kind: VelocityKind | null = null;
  private owesTypedZeros = false;

  constructor(
    private readonly context: PartContext,
    private readonly discovery: TypeFinder,
  ) {
    const { profile, link } = context;
    this.topic = inNamespace(profile, profile.cmdVelTopic);
    if (profile.velocityType !== 'auto') {
      this.adopt(profile.velocityType);
      this.isReady.set(true);
      return;
    }
    // An empty message is a zero in both types, so Stop need not wait for the answer.
    link.setDriveTopic({ topic: this.topic, type: null, zero: {} });
    whileConnected(context, () => {
      const lost = new AbortController();
      void this.detect(lost.signal);
      return () => lost.abort();
    });
  }

  /** False where it did not leave the phone. */
  send({ linear, angular }: Velocity): boolean {
    const { profile, link } = this.context;
    if (!this.isReady.getState()) return false;
    const limited = {
      linear: clamp(linear, -profile.maxLinear, profile.maxLinear),
      angular: clamp(angular, -profile.maxAngular, profile.maxAngular),
    };
    if (!link.drive(velocityMessage(this.kind ?? this.adopt('twist'), limited))) return false;
    const shown = this.velocity.getState();
    if (shown.linear !== limited.linear || shown.angular !== limited.angular) {
      this.velocity.set(limited);
    }
    return true;
  }

  halt(): void {
    if (!this.isReady.getState()) this.owesTypedZeros = true;
    else if (this.kind === null) this.adopt('twist');
    this.context.link.halt();
    this.velocity.set(STILL);
  }

  /** A wrong type sticks once advertised, so the guess of Twist waits until it is needed. */
  private async detect(lost: AbortSignal): Promise<void> {
    const { profile, clock } = this.context;
    do {
      const kind = velocityKindOf(await this.discovery.topicType(profile.cmdVelTopic));
      if (lost.aborted) return;
      if (kind) this.adopt(kind);
      this.isReady.set(true);
      if (this.owesTypedZeros) this.halt();
      this.owesTypedZeros = false;
      // A robot that answers questions may start its base later.
    } while (
      (await sleep(clock, ASK_AGAIN_MS, lost)) &&
      this.kind === null &&
      this.discovery.catalog.getState().topics !== null
    );
  }

  private adopt(kind: VelocityKind): VelocityKind {
    this.kind = kind;
    const zero = velocityMessage(kind, STILL);
    this.context.link.setDriveTopic({ topic: this.topic, type: VELOCITY_TYPES[kind], zero });
    return kind;
  }
}
