import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Finding } from '@/lib/model/finding';
import type { StepResult, StepState } from '@/lib/model/run';
import type { Tone } from '@/theme';

import type { Glyph } from '../ui/Icon';

export interface Look {
  glyph: Glyph;
  tone: Tone;
}

export const STEP_LOOKS: Record<StepState, Look> = {
  pending: { glyph: Circle, tone: 'faint' },
  active: { glyph: CircleDot, tone: 'primary' },
  succeeded: { glyph: CircleCheck, tone: 'success' },
  failed: { glyph: CircleX, tone: 'danger' },
  skipped: { glyph: CircleMinus, tone: 'warning' },
};

/** Green only where nothing needs a look. */
export function lookOf(result: StepResult, finding?: Finding): Look {
  const isInDoubt = result.state === 'succeeded' && (finding !== undefined || result.isAway);
  return isInDoubt ? { glyph: TriangleAlert, tone: 'warning' } : STEP_LOOKS[result.state];
}
