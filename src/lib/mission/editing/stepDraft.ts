/* A step as it is being typed, which may not be a valid step yet. */
import type { z } from 'zod';

import type { Pose2D } from '../../base/geometry/pose';
import type { Bookmark } from '../../model/bookmark';
import { type MissionStep, STEP_DEFAULTS, stepSchema, type StepType } from '../../model/mission';
import { roundingFault } from '../../model/payload';
import { NO_SCALE } from '../../model/scale';

type Typed = z.input<typeof stepSchema>;

export type WaypointDraft = Omit<Extract<Typed, { type: 'waypoint' }>, 'pose'> & {
  pose: Pose2D | null;
};

export type CommandDraft = Extract<Typed, { type: 'service' | 'publish' | 'action' }>;

export type StepDraft = WaypointDraft | Exclude<Typed, { type: 'waypoint' }>;

/** Words for each faulty field. */
export type FieldFaults = Readonly<Record<string, string>>;

export type StepCheck = { step: MissionStep; faults: null } | { step: null; faults: FieldFaults };

const USUAL_WAIT_SEC = 5;
/** Someone has to notice, and walk over. */
const PERSON_TIMEOUT_SEC = 900;

export function newStep(type: StepType, id: string): StepDraft {
  const { waypointTimeoutSec, timeoutSec, retries, onFailure, settleSec } = STEP_DEFAULTS;
  const base = { id, label: '', timeoutSec, retries, onFailure };
  switch (type) {
    case 'waypoint':
      return {
        ...base,
        type,
        timeoutSec: waypointTimeoutSec,
        bookmarkId: null,
        pose: null,
        facesSubject: false,
      };
    case 'wait':
      return {
        ...base,
        type,
        until: 'time',
        durationSec: USUAL_WAIT_SEC,
        prompt: '',
        topic: '',
        field: 'data',
        value: '',
      };
    case 'capture':
      return { ...base, type, target: '', settleSec, ...NO_SCALE, choices: [] };
    default:
      return { ...base, type, target: '', msgType: '', payload: '' };
  }
}

/** A wait that is turned to or from a person takes the usual timeout for that, unless one was typed. */
export function withFittingTimeout(before: StepDraft, now: StepDraft): StepDraft {
  const usualSec = (step: StepDraft): number =>
    step.type === 'wait' && step.until === 'person' ? PERSON_TIMEOUT_SEC : STEP_DEFAULTS.timeoutSec;
  const isDue = usualSec(before) !== usualSec(now) && now.timeoutSec === usualSec(before);
  return isDue ? { ...now, timeoutSec: usualSec(now) } : now;
}

function parse(draft: StepDraft): StepCheck {
  const { data: step, error } = stepSchema.safeParse(draft);
  const faults: Record<string, string> = {};
  for (const { path, message } of error?.issues ?? []) faults[String(path[0])] ??= message;
  if (draft.type === 'waypoint' && !draft.pose) faults.pose = 'Choose where this waypoint is';
  const rounding = 'payload' in draft && roundingFault(String(draft.payload));
  if (rounding) faults.payload ??= rounding;
  return step && !rounding ? { step, faults: null } : { step: null, faults };
}

const checks = new WeakMap<StepDraft, StepCheck>();

/** Drafts are replaced and never changed, so each is checked once. */
export function checkStep(draft: StepDraft): StepCheck {
  const check = checks.get(draft) ?? parse(draft);
  checks.set(draft, check);
  return check;
}

const STAND_IN_NAME = /^Waypoint \d+$/;

export const standInName = (number: number): string => `Waypoint ${number}`;

/** A label that the user typed stays. One that came from a bookmark goes with that bookmark. */
export function placeWaypoint(
  waypoint: WaypointDraft,
  place: Bookmark | Pose2D,
  bookmarks: readonly Bookmark[],
): WaypointDraft {
  const left = bookmarks.find(({ id }) => id === waypoint.bookmarkId);
  const ownLabel = waypoint.label === left?.label ? '' : waypoint.label;
  if (!('pose' in place)) return { ...waypoint, label: ownLabel, bookmarkId: null, pose: place };
  const label = ownLabel.trim() === '' || STAND_IN_NAME.test(ownLabel) ? place.label : ownLabel;
  return { ...waypoint, label, bookmarkId: place.id, pose: place.pose };
}

export function waypointAt(id: string, pose: Pose2D, label = ''): WaypointDraft {
  return { ...newStep('waypoint', id), pose, label } as WaypointDraft;
}
