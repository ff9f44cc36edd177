import { storePhoto } from '@/lib/capture/photoStore';
import type { Mission } from '@/lib/model/mission';
import type { CapturedImage, PhotoFiling } from '@/lib/model/photo';

import { aMission, aPose, aStep } from './builders';
import { GREY_JPEG } from './cameraBridge';
import { aPhoto } from './photos';
import { NO_ROUTE, SUCCEEDED } from './scriptedRobot';
import { ScriptedRun } from './scriptedRun';

interface Round {
  labels: string[];
  /** The labels of the waypoints that have no route. */
  blocked?: string[];
  onFailure?: 'stop' | 'skip' | 'skipWithSteps';
  mission?: Partial<Mission>;
  /** The run is aborted on the way to the waypoint after this many. */
  legCount?: number;
  picture?(filing: PhotoFiling): Uint8Array;
  changes?(filing: PhotoFiling): Partial<CapturedImage>;
}

/** A picture that says which one it is. */
export const pictureFor = ({ kind, lap, waypoint }: PhotoFiling) =>
  Buffer.concat([GREY_JPEG, Buffer.from(`${kind} ${lap} ${waypoint?.number}`)]);

/** Runs a waypoint and a capture for each label on the real runner, and stores the photos. */
export async function finishedRound(round: Round) {
  const { labels, blocked = [], onFailure = 'skipWithSteps', legCount = Infinity } = round;
  const scene = await ScriptedRun.create();
  const { storage, script, clock } = scene;
  let legsLeft = legCount;
  script.onAsk = (ask) => {
    if (legsLeft-- === 0) clock.after(0, () => scene.runner.abort());
    else clock.after(1000, () => ask.answer(blocked.includes(ask.name) ? NO_ROUTE : SUCCEEDED));
  };
  script.photographer.capture = async ({ filing }) => {
    const bytes = (round.picture ?? pictureFor)(filing);
    const photo = aPhoto({
      ...filing,
      id: storage.newId(),
      byteCount: bytes.length,
      pose: filing.waypoint?.taughtPose ?? null,
      offset: { distanceM: 0.08, turnRad: 0 },
      takenAt: clock.now(),
      ...round.changes?.(filing),
    });
    await storePhoto(storage, photo, bytes);
    return { kind: 'saved', photo };
  };
  const steps = labels.flatMap((label, index) => [
    aStep('waypoint', { label, onFailure, pose: aPose(-1.5 - index, 2) }),
    aStep('capture'),
  ]);
  await scene.start(aMission(steps, round.mission));
  await clock.advanceUntil(() => scene.state.endedAt !== null, 3_600_000);
  await clock.advance(100);
  return { storage, runId: scene.run.plan.id };
}
