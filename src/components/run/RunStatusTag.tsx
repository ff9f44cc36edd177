import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { hasGaps, type RunStatus, type RunSummary, statusWords } from '@/lib/model/runSummary';
import type { Tone } from '@/theme';

import type { Glyph } from '../ui/Icon';
import { Tag } from '../ui/Tag';

type Look = { icon: Glyph; tone: Tone };

const LOOKS: Record<RunStatus, Look> = {
  running: { icon: CirclePlay, tone: 'primary' },
  paused: { icon: CirclePause, tone: 'warning' },
  succeeded: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleX, tone: 'danger' },
  aborted: { icon: CircleSlash, tone: 'second' },
};

/** Only a whole round with nothing missing gets the green tick. */
function lookOf(summary: RunSummary): Look {
  if (summary.endCode === 'notStarted') return { ...LOOKS.aborted, tone: 'warning' };
  if (summary.status !== 'succeeded') return LOOKS[summary.status];
  if (hasGaps(summary)) return { icon: TriangleAlert, tone: 'warning' };
  return summary.scope === 'whole' ? LOOKS.succeeded : { icon: CircleDashed, tone: 'second' };
}

export function RunStatusTag({
  summary,
  testID,
}: {
  summary: RunSummary;
  testID?: string;
}): ReactNode {
  return <Tag label={statusWords(summary)} testID={testID} {...lookOf(summary)} />;
}
