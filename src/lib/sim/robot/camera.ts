import { fromByteArray } from 'base64-js';

import type { SimContext } from '../context';
import type { Base } from './base';
import { framesOf } from './frames';
import { joinBytes } from '../../base/bytes/words';
import { createSerialQueue } from '../../base/time/serialQueue';
import { runSliced } from '../../base/time/slices';
import { header, stampOf } from '../graph/messages';
import { once, type Sample, sampleOf } from '../graph/topic';
import { damaged } from '../picture/damage';
import { formatOf, withFrameNote } from '../picture/frameNote';
import { createViewer } from '../picture/viewer';
import type { Terrain } from '../world/terrain';

const LAGGY_MS = 3000;
const DEPTH_PREFIX_BYTES = 12;
const RAW_IMAGE = {
  height: 2,
  width: 2,
  encoding: 'rgb8',
  is_bigendian: 0,
  step: 6,
  data: fromByteArray(new Uint8Array(12)),
};

export function serveCamera(context: SimContext, terrain: Terrain, base: Base): void {
  const { graph, timers, settings, faults, recorder, stamp } = context;
  const view = createViewer(context, terrain);
  const inTurn = createSerialQueue();
  const clock = { uptimeMs: () => timers.nowMs, after: timers.after.bind(timers) };
  let lastMadeMs = timers.nowMs - LAGGY_MS;
  let lastPose = base.poseAt();
  let lastBytes: Uint8Array | null = null;

  /** `isRepeat` sends the last picture again. */
  const frame = (madeAtMs: number, isRepeat: boolean): Sample => {
    const pose = isRepeat ? lastPose : base.poseAt(madeAtMs);
    const head = header(
      faults.has('zero-stamps') ? stampOf(0) : stamp(madeAtMs),
      framesOf(faults).camera,
    );
    const { linear, angular } = base.velocityAt(madeAtMs);
    const isMoving = linear !== 0 || angular !== 0;
    [lastMadeMs, lastPose] = [madeAtMs, pose];
    let shot: Uint8Array;
    const take = async (): Promise<void> => {
      if (!isRepeat || !lastBytes) {
        const given = faults.has('dark-frames') ? undefined : settings.picture?.(pose);
        const picture = given ?? (await runSliced(clock, view(pose, isMoving)));
        lastBytes = withFrameNote(picture, { madeAtMs, pose });
      }
      shot = lastBytes;
    };
    const sample = sampleOf(() => {
      if (faults.has('raw-image')) return { header: head, ...RAW_IMAGE };
      const bytes = damaged(shot, faults);
      recorder.add('frames', { madeAtMs, pose, bytes });
      if (faults.has('depth-image')) {
        const data = fromByteArray(joinBytes([new Uint8Array(DEPTH_PREFIX_BYTES), bytes]));
        return { header: head, format: '16UC1; compressedDepth png', data };
      }
      const format = `rgb8; ${formatOf(bytes)} compressed bgr8`;
      return { header: head, format, data: fromByteArray(bytes) };
    });
    return Object.assign(sample, { prepare: once(() => inTurn(take)) });
  };

  graph.addTopic('/camera/image_raw/compressed', {
    type: () => `sensor_msgs/msg/${faults.has('raw-image') ? 'Image' : 'CompressedImage'}`,
    isBasic: true,
    exists: () => !faults.has('no-camera'),
    latched: () => (faults.has('stopped-camera') ? [frame(lastMadeMs, true)] : null),
    stream: (publish) =>
      timers.atRate(settings.rates.cameraHz, () => {
        if (faults.has('stopped-camera')) return;
        const lagMs = faults.has('laggy-camera') ? LAGGY_MS : 0;
        publish(frame(timers.nowMs - lagMs, faults.has('frozen-camera')));
      }),
  });
}
