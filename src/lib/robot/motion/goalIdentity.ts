import type { GoalList } from '../../ros/actions';
import { goalEnding, type GoalEnding } from '../../ros/frames';

/** Another client's goal that is listed this close to ours could as well be ours. */
const RACE_MS = 500;
const MOST_FEEDBACK_KEPT = 200;

/** What the status list says about our goal. */
export type Listing =
  | { kind: 'unheard' | 'unidentified' | 'missing' | 'live' }
  | {
      kind: 'ended';
      ending: GoalEnding;
      hasSuccessor: boolean;
      /** It was seen to end, and was not found ended after an outage. */
      wasWatched: boolean;
    };

/** A bridge never says which id it gave a goal, so that is worked out from the status list. */
export class GoalIdentity {
  listing: Listing = { kind: 'unheard' };
  /** The goals listed since ours was sent. */
  newIds: string[] = [];
  private provenId: string | null;
  private soleId: string | null = null;
  private mayGuess: boolean;
  private earlierIds: ReadonlySet<string> | null;
  private firstNewAtMs: number | null = null;
  private isWatching: boolean;
  private readonly feedbackOwners = new Map<string, string | null>();

  constructor(origin: { listBefore: GoalList | null } | { knownId: string | null }) {
    const isSentNow = 'listBefore' in origin;
    this.provenId = isSentNow ? null : origin.knownId;
    this.earlierIds = isSentNow && origin.listBefore ? new Set(origin.listBefore.keys()) : null;
    this.mayGuess = isSentNow;
    this.isWatching = isSentNow;
  }

  get id(): string | null {
    return this.provenId ?? this.soleId;
  }

  /** The id, once no racing goal can put it in doubt. */
  get firmId(): string | null {
    return this.mayGuess ? this.provenId : this.id;
  }

  /** From here on, a new id is ours only if its feedback is. */
  stopGuessing(): void {
    this.mayGuess = false;
  }

  noteOutage(): void {
    this.stopGuessing();
    this.isWatching = false;
  }

  /** Our goal is still reporting, so an id that has ended was someone else's. */
  dropGuess(): void {
    this.stopGuessing();
    if (this.provenId !== null) return;
    this.soleId = null;
    this.listing = { kind: 'unidentified' };
  }

  /** Equal feedback on our own socket (no id) and on the feedback topic (an id) proves the id. */
  matchFeedback(goalId: string | null, feedback: unknown): void {
    if (this.id !== null) return;
    const content = JSON.stringify(feedback);
    const other = this.feedbackOwners.get(content);
    if (other !== undefined && (other === null) !== (goalId === null)) {
      this.provenId = goalId ?? other;
    }
    if (this.feedbackOwners.size >= MOST_FEEDBACK_KEPT) this.feedbackOwners.clear();
    this.feedbackOwners.set(content, goalId);
  }

  update(list: GoalList | null, nowMs: number): void {
    if (list) this.guess(list, nowMs);
    if (this.listing.kind === 'ended' && (this.id !== null || !list)) return;
    this.listing = list ? this.read(list) : { kind: 'unheard' };
    if (this.listing.kind === 'live') this.isWatching = true;
  }

  private guess(list: GoalList, nowMs: number): void {
    const ids = [...list.keys()];
    const earlierIds = (this.earlierIds ??= new Set(
      ids.filter((id) => goalEnding(list.get(id) ?? 0) !== null),
    ));
    this.newIds = ids.filter((id) => !earlierIds.has(id));
    if (this.firstNewAtMs !== null && nowMs - this.firstNewAtMs >= RACE_MS) this.stopGuessing();
    if (!this.mayGuess || this.newIds.length === 0) return;
    this.firstNewAtMs ??= nowMs;
    this.soleId = this.newIds.length === 1 ? (this.newIds[0] ?? null) : null;
  }

  private read(list: GoalList): Listing {
    const { id } = this;
    if (id === null) return { kind: 'unidentified' };
    const status = list.get(id);
    if (status === undefined) return { kind: 'missing' };
    const ending = goalEnding(status);
    if (ending === null) return { kind: 'live' };
    const hasSuccessor = [...list.keys()].at(-1) !== id;
    return { kind: 'ended', ending, hasSuccessor, wasWatched: this.isWatching };
  }
}
