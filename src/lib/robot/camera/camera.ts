import { shallow } from 'zustand/vanilla/shallow';

import type { CameraState, FreshFrame } from './cameraFrame';
import { createFrameMemory } from './frameMemory';
import { createFrameSource, type FrameRequest, type FrameSource } from './frameSource';
import { takeFreshFrame } from './freshFrame';
import { createLiveView } from './liveView';
import type { Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { withDeadline, firstValue } from '../../base/time/waiting';
import { inNamespace } from '../../model/profile';
import type { Discovery } from '../discovery/discovery';
import type { Localization } from '../localization/localization';
import type { PartContext } from '../partContext';

/** A robot that is stuck short of its goal does not keep the camera streaming. */
const LONGEST_GLANCE_MS = 15_000;

/** Every frame costs the phone its decoding, and the robot its Wi-Fi. */
const FRAMES_PER_SEC = { small: 5, full: 15 };

/** Topics are given as in the profile; its namespace is applied. */
export interface Camera {
  view: Live<CameraState>;
  /** Fills `view` from this topic until cancelled. The latest watcher picks the topic and the pace. */
  watch(topic: string, size?: keyof typeof FRAMES_PER_SEC): Unsubscribe;
  /** The first frame made after this call. It waits until the signal aborts. */
  takeFresh(topic: string, signal: AbortSignal): Promise<FreshFrame>;
  /** Looks at frames while the robot still moves, so that a capture can tell a frozen camera. */
  glance(topic: string, until: AbortSignal): void;
}

/** Holds one subscription at a time: captures take turns, and the live view gives way to them. */
export function createCamera(
  context: PartContext,
  { discovery, localization }: { discovery: Discovery; localization: Localization },
): Camera {
  const { profile, clock, closed } = context;
  const memory = createFrameMemory(localization);
  const subscribe = createFrameSource(context, discovery);
  const source: FrameSource = (request, listener) =>
    subscribe(request, (arrival) => {
      if (arrival.kind === 'frame') memory.note(arrival.frame, !!arrival.isFirst);
      listener(arrival);
    });
  const live = createLiveView(clock, memory, localization.latestStampMs);
  const watchers = new Set<FrameRequest>();
  let viewing: { request: FrameRequest; end: Unsubscribe } | null = null;
  let captureCount = 0;
  let lastTurn: Promise<unknown> = Promise.resolve();

  const watched = (): FrameRequest | undefined =>
    closed.aborted ? undefined : [...watchers].at(-1);
  const watchedTopic = (): string | null => watched()?.topic ?? null;

  function updateView(): void {
    live.turnTo(watchedTopic());
    live.setPaused(captureCount > 0);
    const request = captureCount > 0 ? undefined : watched();
    if (shallow(request, viewing?.request)) return;
    viewing?.end();
    viewing = request ? { request, end: source(request, live.show) } : null;
  }

  const sourceSharedWithView: FrameSource = (request, listener) =>
    source(request, (arrival) => {
      if (request.topic === watchedTopic()) live.show(arrival);
      listener(arrival);
    });

  async function takeInTurn(topic: string, signal: AbortSignal): Promise<FreshFrame> {
    const parts = { source: sourceSharedWithView, memory, localization, clock };
    const turn = lastTurn.then(() => takeFreshFrame(parts, topic, signal));
    const isOurTurn = firstValue<true>(clock, { signal }, (report) => {
      void lastTurn.then(() => report(true));
      return () => undefined;
    });
    lastTurn = turn;
    return (await isOurTurn) ? turn : { kind: 'none', message: `No image on ${topic}` };
  }

  closed.addEventListener('abort', updateView);
  return {
    view: live.view,
    watch(topic, size = 'full') {
      const watcher = { topic: inNamespace(profile, topic), mostPerSec: FRAMES_PER_SEC[size] };
      watchers.add(watcher);
      updateView();
      return () => {
        watchers.delete(watcher);
        updateView();
      };
    },
    glance(shortTopic, until) {
      const topic = inNamespace(profile, shortTopic);
      if (topic === watchedTopic()) return;
      void withDeadline(
        clock,
        { timeoutMs: LONGEST_GLANCE_MS, signals: [until, closed] },
        (signal) =>
          firstValue(clock, { signal }, () =>
            source({ topic, mostPerSec: FRAMES_PER_SEC.small }, () => undefined),
          ),
      );
    },
    async takeFresh(topic, signal) {
      captureCount += 1;
      updateView();
      const fresh = await withDeadline(clock, { signals: [signal, closed] }, (either) =>
        takeInTurn(inNamespace(profile, topic), either),
      );
      captureCount -= 1;
      updateView();
      return fresh;
    },
  };
}
