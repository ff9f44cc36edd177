import { keepFrame } from './keepFrame';
import type { CaptureRequest, CaptureResult, Photographer, Shot } from './photographer';
import { untilStill } from './settling';
import { createThumbnailer, type MakeThumbnail } from './thumbnails';
import { withDeadline } from '../base/time/waiting';
import type { Storage } from '../db/storage';
import { poseOf } from '../robot/localization/localization';
import type { Robot } from '../robot/robot';

interface PhotographerParts {
  robot: Pick<Robot, 'profile' | 'camera' | 'localization'>;
  storage: Storage;
  makeThumbnail: MakeThumbnail;
}

export function createPhotographer(parts: PhotographerParts): Photographer {
  const { robot, storage, makeThumbnail } = parts;
  const { profile, camera, localization } = robot;
  const addMissingThumbnails = createThumbnailer(storage, profile.id, makeThumbnail);

  async function keep(shot: Shot): Promise<CaptureResult> {
    const result = await keepFrame(storage, profile.id, shot);
    if (result.kind === 'saved') addMissingThumbnails();
    return result;
  }

  async function shoot(request: CaptureRequest, signal: AbortSignal): Promise<CaptureResult> {
    const { filing, topic, settleSec, onPhase } = request;
    if (settleSec > 0) {
      onPhase?.('settling');
      if (!(await untilStill(storage.clock, localization.estimate, settleSec * 1000, signal))) {
        const message = 'The robot did not stand still, so no photo was taken';
        return { kind: 'failed', code: 'timeout', message };
      }
    }
    let damaged: CaptureResult | undefined;
    for (;;) {
      onPhase?.('waitingForFrame');
      const fresh = await camera.takeFresh(topic || profile.imageTopic, signal);
      if (fresh.kind === 'none') {
        return damaged ?? { kind: 'failed', code: 'noImage', message: fresh.message };
      }
      onPhase?.('saving');
      const result = await keep({
        ...fresh,
        filing,
        pose: poseOf(localization.estimate.getState()),
      });
      if (result.kind !== 'failed' || result.code !== 'noImage') return result;
      damaged = result;
    }
  }

  addMissingThumbnails();
  return {
    keep,
    async capture(request) {
      const { settleSec, timeoutSec, signal } = request;
      const limits = { timeoutMs: (settleSec + timeoutSec) * 1000, signals: [signal] };
      const result = await withDeadline(storage.clock, limits, (ended) => shoot(request, ended));
      return result.kind === 'failed' && signal?.aborted ? { kind: 'canceled' } : result;
    },
  };
}
