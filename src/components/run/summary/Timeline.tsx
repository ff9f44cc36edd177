import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PowerOff from 'lucide-react-native/icons/power-off';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatDuration, formatElapsed } from '@/lib/base/text';
import { timelineDetail, timelineTitle } from '@/lib/mission/history/stepWords';
import type { RunPlan, TimelineEntry } from '@/lib/model/run';
import type { RunRecord } from '@/store/runRecords';
import { size, space } from '@/theme';

import { type Look, STEP_LOOKS } from '../../steps/stepLooks';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';

const LOOKS: Record<string, Look> = {
  succeeded: STEP_LOOKS.succeeded,
  failed: STEP_LOOKS.failed,
  interrupted: STEP_LOOKS.skipped,
  lap: { glyph: Repeat, tone: 'primary' },
  redo: { glyph: RotateCcw, tone: 'primary' },
  pause: { glyph: CirclePause, tone: 'warning' },
  outage: { glyph: WifiOff, tone: 'danger' },
  offScreen: { glyph: EyeOff, tone: 'warning' },
  appClosed: { glyph: PowerOff, tone: 'warning' },
};

function Entry({ plan, entry }: { plan: RunPlan; entry: TimelineEntry }): ReactNode {
  const look = LOOKS[entry.kind === 'attempt' ? entry.ending : entry.kind] ?? STEP_LOOKS.pending;
  const detail = timelineDetail(entry);
  const { endedAt } = entry;
  return (
    <Row testID="timeline-entry" style={styles.entry}>
      <Text variant="secondary" tone="faint" isTabular>
        {formatElapsed(entry.startedAt - plan.startedAt)}
      </Text>
      <Icon {...look} size={size.iconSmall} />
      <View style={styles.words}>
        <Text variant={entry.kind === 'attempt' ? 'body' : 'strong'} numberOfLines={1}>
          {timelineTitle(plan, entry)}
        </Text>
        {detail !== '' && (
          <Text variant="secondary" tone="second" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {entry.kind === 'attempt' &&
          entry.warnings.map((warning) => (
            <Text key={warning} variant="mono" tone="second" numberOfLines={3}>
              {warning}
            </Text>
          ))}
      </View>
      {endedAt !== null && (
        <Text variant="secondary" tone="second" isTabular>
          {formatDuration(endedAt - entry.startedAt)}
        </Text>
      )}
    </Row>
  );
}

export function Timeline({ record: { plan, timeline } }: { record: RunRecord }): ReactNode {
  return (
    <FlatList
      aria-label="Timeline"
      tabIndex={0}
      data={timeline}
      initialNumToRender={30}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <Entry plan={plan} entry={item} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.xs },
  entry: { paddingHorizontal: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
});
