/* A capture's unit and limits, which its mission holds and teaching a dial sets. */
import { type DialDraft, draftFor } from './reader/dialDraft';
import type { SqlReader, SqlWriter } from '../db/database';
import { findMission, putMission } from '../db/missions';
import { findLastDial } from '../db/photoSubjects';
import { type Capture, capturesOf } from '../model/capture';
import type { CapturedImage } from '../model/photo';
import type { Limits } from '../model/scale';

type Filed = Pick<CapturedImage, 'missionId' | 'stepId'>;

/** Null where the step or its mission has been deleted. */
export async function findCaptureOf(
  sql: SqlReader,
  { missionId, stepId }: Filed,
): Promise<Capture | null> {
  const mission = missionId === null ? null : await findMission(sql, missionId);
  return (mission && capturesOf(mission).find((capture) => capture.stepId === stepId)) ?? null;
}

/** What teaching a dial starts from. Null where the capture cannot have one: it is a choice, or gone. */
export async function offerDialDraft(
  sql: SqlReader,
  photo: CapturedImage,
): Promise<DialDraft | null> {
  const capture = await findCaptureOf(sql, photo);
  if (!capture || capture.choices.length > 0) return null;
  const before = await findLastDial(sql, photo.profileId);
  const hasOwn =
    !!photo.dial || capture.unit !== '' || capture.low !== null || capture.high !== null;
  const offered = hasOwn || !before ? null : await findCaptureOf(sql, before);
  return draftFor(photo.dial ?? null, before?.dial ?? null, offered ?? capture);
}

export async function saveLimits(
  sql: SqlWriter,
  { missionId, stepId }: Filed,
  { unit, low, high }: Limits,
  now: number,
): Promise<void> {
  const mission = missionId === null ? null : await findMission(sql, missionId);
  const step = mission?.steps.find(({ id }) => id === stepId);
  if (!mission || step?.type !== 'capture') throw new Error('This step is in no saved mission.');
  if (step.unit === unit && step.low === low && step.high === high) return;
  const steps = mission.steps.map((each) => (each === step ? { ...step, unit, low, high } : each));
  await putMission(sql, { ...mission, steps, updatedAt: now });
}
