import { blend, compose, IDENTITY, invert, type Transform } from './transform';

export interface FrameLink {
  parent: string;
  child: string;
  transform: Transform;
  /** On the robot's clock. Null where the stamp is zero. */
  stampMs: number | null;
}

export type Lookup =
  | { kind: 'found'; transform: Transform }
  /** `missing`: the two were never joined. `stale`: their link has stopped arriving. */
  | { kind: 'missing' | 'stale'; parent: string; child: string };

export interface HeardLink {
  latest: FrameLink;
  /** Infinity for a fixed link, which is sent once. */
  heardAtMs: number;
}

interface Edge extends HeardLink {
  /** Oldest first, without the latest. */
  earlier: FrameLink[];
}

/** Judged by arrival, since stamps may be simulated or lie in the future. */
const STALE_AFTER_MS = 3000;
const HISTORY_MS = 3000;
const MAX_HISTORY = 400;
const MAX_FRAMES = 2000;

function transformAt({ latest, earlier }: Edge, stampMs: number | null): Transform {
  let after = latest;
  if (stampMs === null || stampMs >= (latest.stampMs ?? 0)) return latest.transform;
  for (let index = earlier.length - 1; index >= 0; index--) {
    const before = earlier[index]!;
    if (before.stampMs! <= stampMs) {
      const share = (stampMs - before.stampMs!) / (after.stampMs! - before.stampMs!);
      return blend(before.transform, after.transform, share);
    }
    after = before;
  }
  return latest.transform;
}

/** Empty where time ran backwards, as it does when a simulation is reset. */
function historyBefore(link: FrameLink, edge: Edge | undefined): FrameLink[] {
  const lastMs = edge?.latest.parent === link.parent ? edge.latest.stampMs : null;
  if (!edge || lastMs === null || link.stampMs === null || link.stampMs < lastMs) return [];
  const { earlier } = edge;
  if (link.stampMs > lastMs) earlier.push(edge.latest);
  while (earlier.length > MAX_HISTORY || link.stampMs - (earlier[0]?.stampMs ?? NaN) > HISTORY_MS) {
    earlier.shift();
  }
  return earlier;
}

/** A robot's frames, gathered from many publishers: each child has the parent it was last given. */
export class FrameTree {
  private readonly edges = new Map<string, Edge>();

  constructor(private readonly uptimeMs: () => number) {}

  add(link: FrameLink, kind: 'fixed' | 'moving'): void {
    const edge = this.edges.get(link.child);
    if (!edge && this.edges.size >= MAX_FRAMES) {
      this.forgetMoving(this.uptimeMs() - STALE_AFTER_MS);
      if (this.edges.size >= MAX_FRAMES) return;
    }
    this.edges.set(link.child, {
      latest: link,
      earlier: kind === 'fixed' ? [] : historyBefore(link, edge),
      heardAtMs: kind === 'fixed' ? Infinity : this.uptimeMs(),
    });
  }

  forgetMoving(heardByMs = Number.MAX_VALUE): void {
    for (const [child, { heardAtMs }] of this.edges) {
      if (heardAtMs <= heardByMs) this.edges.delete(child);
    }
  }

  rootOf(frame: string): string {
    return this.lineOf(frame).at(-1) ?? frame;
  }

  /** The links that move, from this frame upwards, ending below `top` where it is an ancestor. */
  movingLinksAbove(frame: string, top?: string): HeardLink[] {
    const links: HeardLink[] = [];
    for (const child of this.lineOf(frame)) {
      const edge = this.edges.get(child);
      if (child === top || !edge) break;
      if (edge.heardAtMs < Infinity) links.push(edge);
    }
    return links;
  }

  /** Whether this frame's link has samples on both sides of the stamp. One without stamps passes. */
  spans(frame: string, stampMs: number): boolean {
    const edge = this.edges.get(frame);
    const newestMs = edge?.latest.stampMs ?? null;
    if (newestMs === null) return true;
    return stampMs <= newestMs && stampMs >= (edge?.earlier[0]?.stampMs ?? newestMs);
  }

  /** Every frame that has a parent. */
  get children(): string[] {
    return [...this.edges.keys()];
  }

  /** Where `frame` lies in `within`: at that stamp where recent samples span it, else now. */
  lookup(within: string, frame: string, stampMs: number | null = null): Lookup {
    const ownLine = this.lineOf(frame);
    const otherLine = this.lineOf(within);
    const shared = ownLine.find((name) => otherLine.includes(name));
    if (shared === undefined) return { kind: 'missing', parent: within, child: ownLine.at(-1)! };
    const own = this.climb(ownLine, shared, stampMs);
    if (own.kind !== 'found' || shared === within) return own;
    const other = this.climb(otherLine, shared, stampMs);
    if (other.kind !== 'found') return other;
    return { kind: 'found', transform: compose(invert(other.transform), own.transform) };
  }

  /** The frame and its ancestors. It ends where a cycle would close. */
  private lineOf(frame: string): string[] {
    const line = new Set<string>();
    let name: string | undefined = frame;
    while (name !== undefined && !line.has(name)) {
      line.add(name);
      name = this.edges.get(name)?.latest.parent;
    }
    return [...line];
  }

  private climb(line: readonly string[], top: string, stampMs: number | null): Lookup {
    const nowMs = this.uptimeMs();
    let transform = IDENTITY;
    for (const child of line) {
      const edge = this.edges.get(child);
      if (child === top || !edge) break;
      if (nowMs - edge.heardAtMs > STALE_AFTER_MS)
        return { kind: 'stale', parent: edge.latest.parent, child };
      transform = compose(transformAt(edge, stampMs), transform);
    }
    return { kind: 'found', transform };
  }
}
