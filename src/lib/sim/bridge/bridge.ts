import type { SimContext } from '../context';
import { cborFrame, type Encoding, escapeSlashes, pngFrame } from './encoding';
import { introspectionServices } from './introspection';
import type { BridgeTraits } from './kinds';
import { TopicHub } from './topicHub';
import { Traffic } from './traffic';
import { absolute, type Service } from '../graph/graph';
import type { Sample } from '../graph/topic';
import type { Frame } from '../network/network';

/** The limit of a bridge that was started without its launch file. */
const BARE_NODE_MESSAGE_BYTES = 1_000_000;

/** What the sockets of one rosbridge share. */
export class Bridge {
  /** Sockets open and publishes pass, but nothing answers. */
  isUnresponsive = false;
  readonly traffic = new Traffic();
  readonly topics: TopicHub;
  readonly ownServices: Map<string, Service>;
  private readonly packedFrames = new WeakMap<Sample, Map<string, Frame>>();

  constructor(
    readonly context: SimContext,
    readonly traits: BridgeTraits,
    private readonly beforeSending: (topic: string) => void,
  ) {
    this.topics = new TopicHub(context, traits);
    context.recorder.on('destroyedSubscriptions', ({ topic }) => {
      this.traffic.add(topic, 'destroyed');
      if (traits.isFragile) this.isUnresponsive = true;
    });
    this.ownServices = introspectionServices(this);
  }

  get isBlocking(): boolean {
    return this.traits.isBlocking || this.context.faults.has('blocking-sockets');
  }

  get maxMessageBytes(): number {
    const { faults, settings } = this.context;
    if (this.traits.isMinimal) return Infinity;
    return Math.min(
      settings.maxMessageBytes,
      faults.has('slow-map') ? BARE_NODE_MESSAGE_BYTES : Infinity,
    );
  }

  findService(name: string): Service | undefined {
    return this.ownServices.get(absolute(name)) ?? this.context.graph.services.find(name);
  }

  /** Of one socket's requests for a topic, CBOR wins over PNG. */
  encodingFor(compressions: string[]): Encoding | 'nothing' {
    if (compressions.includes('cbor')) return this.traits.isMinimal ? 'json' : 'cbor';
    return compressions.includes('png') ? this.traits.png : 'json';
  }

  publishFrame(name: string, sample: Sample, encoding: Encoding): Frame {
    this.beforeSending(name);
    const json = (): string =>
      escapeSlashes(`{"op":"publish","topic":${JSON.stringify(name)},"msg":${sample()}}`);
    if (encoding === 'json') return json();
    const known = this.packedFrames.get(sample) ?? new Map<string, Frame>();
    const key = `${encoding} ${name}`;
    const frame = known.get(key) ?? (encoding === 'png' ? pngFrame : cborFrame)(json());
    this.packedFrames.set(sample, known.set(key, frame));
    return frame;
  }
}
