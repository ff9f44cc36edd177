import type { SimContext } from '../context';
import { escapeSlashes, pngFrame } from './encoding';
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
  private readonly pngFrames = new WeakMap<Sample, { name: string; text: string }>();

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

  publishFrame(name: string, sample: Sample, compressions: string[]): Frame | null {
    const { encodeCbor } = this.context.settings;
    const encoding = compressions.includes('png') ? this.traits.png : 'json';
    if (encoding === 'nothing') return null;
    this.beforeSending(name);
    const json = (): string =>
      escapeSlashes(`{"op":"publish","topic":${JSON.stringify(name)},"msg":${sample()}}`);
    if (encodeCbor && compressions.includes('cbor')) return encodeCbor(json());
    if (encoding === 'json') return json();
    const known = this.pngFrames.get(sample);
    const text = known?.name === name ? known.text : pngFrame(json());
    this.pngFrames.set(sample, { name, text });
    return text;
  }
}
