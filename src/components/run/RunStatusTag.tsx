import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { hasGaps, RUN_STATUS_WORDS } from '@/lib/mission/history/summary';
import type { RunStatus, RunTotals } from '@/lib/mission/state';
import type { Tone } from '@/theme';

import type { Glyph } from '../ui/Icon';
import { Tag } from '../ui/Tag';

const LOOKS: Record<RunStatus, { icon: Glyph; tone: Tone }> = {
  running: { icon: CirclePlay, tone: 'primary' },
  paused: { icon: CirclePause, tone: 'warning' },
  succeeded: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleX, tone: 'danger' },
  aborted: { icon: CircleSlash, tone: 'second' },
};

interface Props {
  status: RunStatus;
  totals: RunTotals;
  testID?: string;
}

/** A run that left something out gets no green tick. */
export function RunStatusTag({ status, totals, testID }: Props): ReactNode {
  const hasLeftOut = status === 'succeeded' && hasGaps(totals);
  const look = hasLeftOut ? ({ icon: TriangleAlert, tone: 'warning' } as const) : LOOKS[status];
  return <Tag label={RUN_STATUS_WORDS[status]} testID={testID} {...look} />;
}
