import type { RunEvent } from '../events';
import type { EndedAttempt, PauseReason, RunState } from '../state';

interface Span {
  startedAt: number;
  /** Null while it lasts. */
  endedAt: number | null;
}

type Gap =
  | ({ kind: 'pause'; reason: PauseReason } & Span)
  | ({ kind: 'outage' | 'offScreen' | 'appClosed' } & Span);

export type TimelineEntry =
  ({ kind: 'attempt' } & EndedAttempt) | { kind: 'lap'; lap: number; startedAt: number } | Gap;

interface Timeline {
  note(before: RunState, event: RunEvent, after: RunState): void;
  /** In the order that they began. */
  entries(): TimelineEntry[];
}

export function createTimeline(): Timeline {
  const entries: TimelineEntry[] = [];
  const openGaps = new Map<Gap['kind'], Gap>();

  function open(gap: Gap): void {
    entries.push(gap);
    openGaps.set(gap.kind, gap);
  }

  function close(kind: Gap['kind'], at: number): void {
    const gap = openGaps.get(kind);
    if (gap) gap.endedAt = at;
    openGaps.delete(kind);
  }

  function noteGaps(before: RunState, { type, at }: RunEvent, after: RunState): void {
    const fromNow = { startedAt: at, endedAt: null };
    if (type === 'linkLost') open({ kind: 'outage', ...fromNow });
    if (type === 'leftScreen') open({ kind: 'offScreen', ...fromNow });
    if (type === 'restarted' && after.pause?.reason === 'restarted') {
      entries.push({ kind: 'appClosed', startedAt: before.lastEventAt, endedAt: at });
    }
    if (after.pause && !before.pause) {
      open({ kind: 'pause', reason: after.pause.reason, ...fromNow });
    }
    const isOver = after.endedAt !== null;
    if (after.isLinkUp || isOver) close('outage', at);
    if (after.isOnScreen || isOver) close('offScreen', at);
    if (!after.pause) close('pause', at);
  }

  return {
    note(before, event, after) {
      if (after.lastAttempt && after.lastAttempt !== before.lastAttempt) {
        entries.push({ kind: 'attempt', ...after.lastAttempt });
      }
      if (after.lap > before.lap) {
        entries.push({ kind: 'lap', lap: after.lap, startedAt: after.lapStartedAt });
      }
      noteGaps(before, event, after);
    },
    entries: () => [...entries].sort((a, b) => a.startedAt - b.startedAt),
  };
}
