import type { CameraFrame, FreshFrame } from './camera';
import type { PictureSource } from './pictureSource';
import { isFrozen } from './pictures';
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
  isFrozen(frame: CameraFrame, earlier: CameraFrame): boolean;
  noteStopped(): void;
  noteLate(ageMs: number): void;
  end(frame: CameraFrame | null, isVerifiedFresh: boolean): FreshFrame;
}

export function startFrameSearch(
  parts: { source: PictureSource; localization: Localization; clock: Clock },
  topic: string,
  signal: AbortSignal,
): FrameSearch {
  const { source, localization, clock } = parts;
  let message = `No image on ${topic}`;
  let isRefused = false;
  return {
    async listen({ throttleMs, timeoutMs }, onFrame) {
      if (isRefused) return null;
      return firstValue<CameraFrame | null>(clock, { signal, timeoutMs }, (report) =>
        source({ topic, throttleMs }, (picture) => {
          if (picture.kind === 'frame') return onFrame(picture.frame, report);
          message = picture.message;
          isRefused = picture.kind === 'refused';
          if (isRefused) report(null);
        }),
      );
    },
    isFrozen: (frame, earlier) => isFrozen(localization.latestStampMs(), frame, earlier),
    noteStopped() {
      message = `No image on ${topic}: the camera only repeats an old frame`;
    },
    noteLate(ageMs) {
      message = `No image on ${topic} in time: its frames are ${formatDuration(ageMs)} late`;
    },
    end: (frame, isVerifiedFresh) =>
      frame && !signal.aborted
        ? { kind: 'frame', frame, isVerifiedFresh }
        : { kind: 'none', message },
  };
}
