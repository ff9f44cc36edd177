import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { formatTimeOfDay } from '@/lib/base/text';
import type { RunOutline } from '@/lib/mission/view/runView';

import { RunStatusTag } from './RunStatusTag';
import { Tag } from '../ui/Tag';

/** A run that cannot be heard is never called Running. */
export function LiveStatusTag({ run, testID }: { run: RunOutline; testID?: string }): ReactNode {
  const { place, summary } = run;
  if (place.kind !== 'unheard') return <RunStatusTag summary={summary} testID={testID} />;
  const at = place.lastHeardAt;
  const label = at === null ? 'Not heard' : `Last heard ${formatTimeOfDay(at)}`;
  return <Tag label={label} icon={WifiOff} tone="warning" testID={testID} />;
}
