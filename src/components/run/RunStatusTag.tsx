import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { Finding } from '@/lib/model/finding';
import { type RunStatus, type RunSummary, statusWords } from '@/lib/model/runSummary';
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

interface Props {
  summary: RunSummary;
  /** Of a run that has ended, once they are read. */
  findings?: readonly Finding[];
  testID?: string;
}

/** Only a whole round that needs no person gets the green tick. */
function lookOf({ summary, findings }: Props): Look {
  if (summary.endCode === 'notStarted') return { ...LOOKS.aborted, tone: 'warning' };
  if (summary.status !== 'succeeded') return LOOKS[summary.status];
  if (findings?.length) return { icon: TriangleAlert, tone: 'warning' };
  const isKnownWhole = findings && summary.scope === 'whole';
  return isKnownWhole ? LOOKS.succeeded : { icon: CircleDashed, tone: 'second' };
}

export function RunStatusTag(props: Props): ReactNode {
  return <Tag label={statusWords(props.summary)} testID={props.testID} {...lookOf(props)} />;
}
