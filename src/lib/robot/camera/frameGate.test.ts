import { expect, it } from 'vitest';

import { createLive } from '@/lib/base/live';
import { ManualClock } from '@test/support/manualClock';

import type { CameraState } from './cameraFrame';
import { createFrameGate } from './frameGate';

function openGate() {
  const clock = new ManualClock();
  const view = createLive<CameraState>({ frame: null, framesPerSec: 0, notice: null });
  const gate = createFrameGate(view, clock);
  gate.open();
  const send = (base64: string | null) =>
    view.set({
      ...view.getState(),
      frame: base64 === null ? null : { topic: '/camera', format: 'png', base64, stampMs: null },
    });
  const shown = () => gate.uri.getState()?.replace('data:image/png;base64,', '');
  return { clock, gate, send, shown };
}

it('holds a frame until it has loaded, then skips to the newest', () => {
  const { gate, send, shown } = openGate();
  ['A', 'B', 'C'].forEach(send);
  expect(shown()).toBe('A');
  gate.onLoadEnd();
  expect(shown()).toBe('C');
});

it('does not wait for the load of a frame that has not changed', () => {
  const { gate, send, shown } = openGate();
  send('A');
  gate.onLoadEnd();
  ['A', 'B'].forEach(send);
  expect(shown()).toBe('B');
});

it('moves on after a second with no word, and clears at once', async () => {
  const { clock, send, shown } = openGate();
  send('A');
  await clock.advance(1000);
  send('B');
  expect(shown()).toBe('B');
  send(null);
  expect(shown()).toBeUndefined();
});
