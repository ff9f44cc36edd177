import type { CameraFrame, FreshFrame } from './cameraFrame';
import { isRepublished } from './cameraMessages';
import type { FrameMemory } from './frameMemory';
import type { FrameSource } from './frameSource';
import { formatDuration } from '../../base/text';
import type { Clock } from '../../base/time/clock';
import { firstValue } from '../../base/time/waiting';
import type { Localization } from '../localization/localization';

/** One capture's subscriptions, and what to tell the operator if none brings a frame. */
export interface FrameSearch {
  /** A fresh subscription, until a frame is chosen. Null once aborted, or the topic is refused. */
  listen(
    limits: { throttleMs?: number; timeoutMs?: number },
    onFrame: (frame: CameraFrame, choose: (frame: CameraFrame) => void) => void,
  ): Promise<CameraFrame | null>;
  isRepublished(frame: CameraFrame, earlier: CameraFrame): boolean;
  /** Whether it is known to send more than one frame, so that a lone one means that it has stopped. */
  isStream(): boolean;
  noteStopped(): void;
  noteLate(ageMs: number): void;
  end(frame: CameraFrame | null, isVerifiedFresh: boolean): FreshFrame;
}

export interface SearchParts {
  source: FrameSource;
  memory: FrameMemory;
  localization: Localization;
  clock: Clock;
}

export function startFrameSearch(
  parts: SearchParts,
  topic: string,
  signal: AbortSignal,
): FrameSearch {
  const { source, memory, localization, clock } = parts;
  let message = `No image on ${topic}`;
  let isRefused = false;
  return {
    async listen({ throttleMs, timeoutMs }, onFrame) {
      if (isRefused) return null;
      return firstValue<CameraFrame | null>(clock, { signal, timeoutMs }, (report) =>
        source({ topic, throttleMs }, (arrival) => {
          if (arrival.kind === 'frame') return onFrame(arrival.frame, report);
          message = arrival.message;
          isRefused = arrival.kind === 'refused';
          if (isRefused) report(null);
        }),
      );
    },
    isRepublished: (frame, earlier) => isRepublished(localization.latestStampMs(), frame, earlier),
    isStream: () => memory.isStream(topic),
    noteStopped() {
      message = `No image on ${topic}: the camera only repeats an old frame`;
    },
    noteLate(ageMs) {
      message = `No image on ${topic} in time: its frames are ${formatDuration(ageMs)} late`;
    },
    end: (frame, isVerifiedFresh) =>
      frame && !signal.aborted
        ? { kind: 'frame', frame, isVerifiedFresh, isFrozen: memory.isFrozen(topic) }
        : { kind: 'none', message },
  };
}
