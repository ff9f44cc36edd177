import type { DialTrouble } from '@/lib/capture/reader/dial';
import type { CheckedDraft } from '@/lib/capture/reader/dialDraft';
import type { Trial } from '@/lib/capture/reader/instrument';
import { quantityWords } from '@/lib/model/reading';
import type { Tone } from '@/theme';

/** By how many points have been placed. */
const NEXT_TAP = [
  'Tap the hub that the needle turns on.',
  'Tap the lowest mark of the scale.',
  'Tap a numbered mark about a quarter of the way up.',
  'Tap one about halfway.',
  'Tap one about three quarters of the way up.',
  'Tap the highest mark.',
];

const TROUBLES: Record<DialTrouble, string> = {
  marks: 'These marks make no scale round the hub. Check their order and values, or drag one.',
  tooSmall: 'The dial is too small in this photo to read. Teach the waypoint from nearer.',
  noNeedle:
    'No clear needle points at that reading. Check it and the marks. A stubby pointer cannot be read.',
  ambiguous: 'The app cannot tell this needle’s tip for sure, so it cannot read this dial.',
};

export function dialStatus(
  spotCount: number,
  { fault, dial, limits }: CheckedDraft,
  trial: Trial | undefined,
): { text: string; tone: Tone } {
  if (fault) return { text: fault.message, tone: 'danger' };
  const nextTap = NEXT_TAP[spotCount];
  if (nextTap) return { text: nextTap, tone: 'plain' };
  if (!dial) return { text: 'Type the values of the lowest and highest marks.', tone: 'plain' };
  if (!trial) return { text: 'Looking for the needle…', tone: 'second' };
  if (trial.kind === 'unreadable') return { text: TROUBLES[trial.trouble], tone: 'warning' };
  const seen = quantityWords(trial.seen, limits.unit);
  return { text: `It reads ${seen}. Check that, and each mark’s value.`, tone: 'success' };
}
