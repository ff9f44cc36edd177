import { expect } from '@playwright/test';

import type { StepType } from '@/lib/model/mission';

import type { Operator } from './operator';

/** A step as a user enters it: its fields by name, and for a waypoint a bookmark's label or nothing. */
export interface StepEntry {
  type: StepType;
  /** Without one, a waypoint lies where the robot stands. */
  bookmark?: string;
  onFailure?: 'stop' | 'skip' | 'skipWithSteps';
  [field: string]: string | number | undefined;
}

/** Bookmarks the robot's pose, or where it is given a typed one (metres and degrees). Ends on Bookmarks. */
export async function addBookmark(
  app: Operator,
  label: string,
  at: { x?: number; y?: number; heading?: number } = {},
) {
  await app.open('bookmarks');
  await app.tap('bookmark-here');
  await app.fill({ label, ...at });
  await app.tap('save');
  await expect(app.get('bookmark-row').last()).toContainText(label);
}

/** In the editor. Leaves the step's form open. */
export async function addStep(app: Operator, { type, bookmark, onFailure, ...fields }: StepEntry) {
  await app.tap('add-step');
  await app.tap(`add-step-${type}`);
  if (bookmark) await app.tap(app.get('bookmark-option').getByText(bookmark, { exact: true }));
  else if (type === 'waypoint') await app.tap('pick-robot-pose');
  await app.fill(fields as Record<string, string | number>);
  if (onFailure) await app.tap(`field-onFailure-${onFailure}`);
}

/** From any screen to the editor of a new mission, with these steps entered and nothing saved. */
export async function draftMission(app: Operator, name: string, steps: StepEntry[]) {
  await app.open('missions');
  await app.tap('new-mission');
  await app.fill({ name });
  for (const step of steps) await addStep(app, step);
}

export const missionRow = (app: Operator, name: string) =>
  app.get('mission-row').filter({ has: app.page.getByText(name, { exact: true }) });

/** Ends on Missions. */
export async function buildMission(
  app: Operator,
  name: string,
  steps: StepEntry[],
  switches: ('loop' | 'carryOnAfterLinkLoss')[] = [],
) {
  await draftMission(app, name, steps);
  await app.tap('step-done');
  for (const field of switches) await app.tap(`field-${field}`);
  await app.tap('save');
  await expect(missionRow(app, name)).toBeVisible();
}
