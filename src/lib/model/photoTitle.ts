import type { CapturedImage, PhotoKind } from './photo';

/** A photo, or a capture. */
type Named = Pick<CapturedImage, 'waypoint' | 'stepLabel'> & { kind?: PhotoKind };

/** "Pump 3", or "Pump 3 · Rear dial" where its capture step has a label. */
export function photoTitle({ waypoint, stepLabel, kind }: Named): string {
  const names = [...new Set([waypoint?.label, stepLabel])].filter(Boolean);
  return names.join(' · ') || (kind === 'manual' ? 'Manual capture' : 'Capture');
}

/** "7. Pump 3". */
export function numberedTitle(photo: Named): string {
  return `${photo.waypoint ? `${photo.waypoint.number}. ` : ''}${photoTitle(photo)}`;
}
