import type { CameraState } from './cameraFrame';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe, Clock } from '../../base/time/clock';

/** An image view that never reports back must not freeze a frame that is taken to be live. */
const LONGEST_LOAD_MS = 1000;

/**
 * On a phone a new source cancels the one that is loading, so a fast camera would show nothing.
 * The gate hands over one frame at a time, and skips to the newest.
 */
export interface FrameGate {
  uri: Live<string | null>;
  /** Call it when the image has loaded, or failed to. */
  onLoadEnd(): void;
  open(): Unsubscribe;
}

export function createFrameGate(view: Live<CameraState>, clock: Clock): FrameGate {
  const uri = createLive<string | null>(null);
  let shownBase64: string | undefined;
  let loadingUntilMs = 0;

  function showNewest(): void {
    const { frame } = view.getState();
    if (frame?.base64 === shownBase64 || (frame && clock.uptimeMs() < loadingUntilMs)) return;
    shownBase64 = frame?.base64;
    loadingUntilMs = frame ? clock.uptimeMs() + LONGEST_LOAD_MS : 0;
    uri.set(frame && `data:image/${frame.format};base64,${frame.base64}`);
  }

  return {
    uri,
    onLoadEnd() {
      loadingUntilMs = 0;
      showNewest();
    },
    open() {
      showNewest();
      return view.subscribe(showNewest);
    },
  };
}
