import type { Imaging } from './imaging';
import type { ReadingRules } from './instruments';
import { keepFrame, type Shot } from './keepFrame';
import type { CaptureRequest, CaptureResult, Photographer, Sighting } from './photographer';
import { ASSESSED_FLAGS } from './subject/assess';
import { createSubjects } from './subjects';
import { createThumbnailer } from './thumbnails';
import { wholeFrame } from './wholeFrame';
import { logError } from '../base/diagnostics';
import { runSliced } from '../base/time/slices';
import { sleep, withDeadline } from '../base/time/waiting';
import { findFiledPhoto } from '../db/photos';
import type { Storage } from '../db/storage';
import type { Answer } from '../model/answer';
import { limitAlert } from '../model/reading';
import { poseOf } from '../robot/localization/localization';
import { untilSettled } from '../robot/localization/settling';
import type { Robot } from '../robot/robot';

/** Each try subscribes afresh, which a bridge should not be asked to do for every frame. */
const AFTER_DAMAGE_MS = { first: 500, most: 2000 };
/** Time for someone to walk past, or for the exposure to adapt. */
const BEFORE_RETAKE_MS = 1000;
const RETAKE_TIMEOUT_MS = 8000;

const UNSETTLED_WORDS = {
  moving: 'The robot did not stand still, so no photo was taken',
  late: 'The robot’s pose arrived too late to tell that it stood still, so no photo was taken',
};

type Failure = Extract<CaptureResult, { kind: 'failed' }>;

interface PhotographerParts {
  robot: Pick<Robot, 'profile' | 'camera' | 'localization'>;
  storage: Storage;
  imaging: Imaging;
}

/** Higher is better. */
function qualityOf({ assessment }: Shot): number {
  const gravest = ASSESSED_FLAGS.findIndex((flag) => assessment.flags.includes(flag));
  return gravest < 0 ? ASSESSED_FLAGS.length : gravest;
}

function isWorthRetaking({ filing, assessment: { flags } }: Shot): boolean {
  return filing.kind === 'step' && (flags.includes('dark') || flags.includes('subjectUnconfirmed'));
}

const isSettled = ({ outcome, scale }: Answer): boolean =>
  outcome.kind === 'read' && !limitAlert(outcome.value, scale);

export function createPhotographer({ robot, storage, imaging }: PhotographerParts): Photographer {
  const { profile, camera, localization } = robot;
  const { clock, db } = storage;
  const addMissingThumbnails = createThumbnailer(storage, profile.id, imaging);
  const subjects = createSubjects(storage, profile.id, imaging);

  async function examine(sighting: Sighting, rules?: ReadingRules): Promise<Shot | Failure> {
    const frame = await runSliced(clock, wholeFrame(sighting.frame));
    if (frame)
      return {
        ...sighting,
        frame,
        assessment: await subjects.assess(frame, sighting.filing, rules),
      };
    const message = `The image on ${sighting.frame.topic} is damaged or cut short`;
    return { kind: 'failed', code: 'noImage', message };
  }

  async function keep(shot: Shot | Failure): Promise<CaptureResult> {
    const result = 'code' in shot ? shot : await keepFrame(storage, profile.id, shot);
    if (result.kind === 'saved') addMissingThumbnails();
    return result;
  }

  async function shoot(
    request: CaptureRequest,
    settleSec: number,
    signal: AbortSignal,
  ): Promise<Shot | Failure> {
    const { filing, topic, onPhase } = request;
    if (settleSec > 0) {
      onPhase?.('settling');
      const { kind } = await untilSettled(localization, clock, {
        stillMs: settleSec * 1000,
        signal,
      });
      const cause =
        kind === 'late' || localization.estimate.getState().kind === 'late' ? 'late' : 'moving';
      if (kind !== 'settled')
        return { kind: 'failed', code: 'timeout', message: UNSETTLED_WORDS[cause] };
    }
    let damaged: Failure | undefined;
    for (
      let restMs = AFTER_DAMAGE_MS.first;
      ;
      restMs = Math.min(2 * restMs, AFTER_DAMAGE_MS.most)
    ) {
      onPhase?.('waitingForFrame');
      const fresh = await camera.takeFresh(topic || profile.imageTopic, signal);
      if (fresh.kind === 'none')
        return damaged ?? { kind: 'failed', code: 'noImage', message: fresh.message };
      onPhase?.('checking');
      const pose = poseOf(localization.estimate.getState());
      const shot = await examine({ ...fresh, filing, pose }, request.rules);
      if (!('code' in shot)) return shot;
      damaged = shot;
      await sleep(clock, restMs, signal);
    }
  }

  function shootAgain(request: CaptureRequest): Promise<Shot | Failure> {
    request.onPhase?.('retaking');
    const limits = { timeoutMs: RETAKE_TIMEOUT_MS, signals: [request.signal] };
    return withDeadline(clock, limits, (signal) =>
      shoot({ ...request, onPhase: undefined }, BEFORE_RETAKE_MS / 1000, signal),
    );
  }

  /** Whatever becomes of the second, the first is in hand. */
  async function keepBetter(first: Shot, request: CaptureRequest): Promise<CaptureResult> {
    const second = isWorthRetaking(first) ? await shootAgain(request) : first;
    request.onPhase?.('saving');
    return keep('code' in second || qualityOf(second) < qualityOf(first) ? first : second);
  }

  /** An instrument that was not read, or is out of its limits, is taken again. Both are evidence. */
  async function keepBoth(first: Shot, request: CaptureRequest): Promise<CaptureResult> {
    request.onPhase?.('saving');
    const kept = await keep(first);
    const firstAnswer = kept.kind === 'saved' && kept.photo.answer;
    if (!firstAnswer || isSettled(firstAnswer)) return kept;
    const second = await shootAgain(request);
    if ('code' in second || !second.assessment.answer) return kept;
    const answer = { ...second.assessment.answer, firstTake: firstAnswer.outcome };
    const keptAgain = await keep({ ...second, assessment: { ...second.assessment, answer } });
    return keptAgain.kind === 'saved' ? keptAgain : kept;
  }

  addMissingThumbnails();
  return {
    subjects,
    catchUp() {
      addMissingThumbnails();
      subjects.catchUp();
    },
    keep: async (sighting) => keep(await examine(sighting)),
    async capture(request) {
      const { filing, passStartedAt = 0, settleSec, timeoutSec, signal } = request;
      // The app can be killed between a photo and the record of its step, which is then done again.
      const filed = await findFiledPhoto(db, filing).catch((error: unknown) =>
        logError('storage', 'look for a step’s photo', error),
      );
      if (filed && filed.takenAt >= passStartedAt) return { kind: 'saved', photo: filed };
      await request.aim?.();
      const limits = { timeoutMs: (settleSec + timeoutSec) * 1000, signals: [signal] };
      const first = await withDeadline(clock, limits, (ended) => shoot(request, settleSec, ended));
      if ('code' in first) return signal?.aborted ? { kind: 'canceled' } : first;
      return first.assessment.answer ? keepBoth(first, request) : keepBetter(first, request);
    },
  };
}
