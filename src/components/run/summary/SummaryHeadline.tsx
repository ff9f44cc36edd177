import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { firstFew, countOf, formatDateTime, formatDuration } from '@/lib/base/text';
import { endWords } from '@/lib/mission/history/stepWords';
import { missedWaypoints } from '@/lib/mission/history/visits';
import { extentWords, hasGaps, tallyWords } from '@/lib/model/runSummary';
import { stepTitle } from '@/lib/model/stepTitle';
import type { RunRecord } from '@/store/runRecords';
import { useBreakpoints } from '@/theme';

import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { RunStatusTag } from '../RunStatusTag';

function stepTally({ laps }: RunRecord): string {
  const results = laps.flat().filter((result) => result !== null);
  const done = results.filter((result) => result.state === 'succeeded');
  return laps.length > 1
    ? countOf(laps.length, 'lap')
    : `${done.length} of ${countOf(results.length, 'step')} done`;
}

/** What was reached and missed comes first, and the verdict after it. Names give way to figures. */
export function SummaryHeadline({ record }: { record: RunRecord }): ReactNode {
  const { isNarrow, isShort } = useBreakpoints();
  const { plan, summary, laps } = record;
  const tally = [summary.waypointCount === 0 && stepTally(record), tallyWords(summary)];
  const missed = firstFew(missedWaypoints(plan, laps).map((waypoint) => stepTitle(waypoint)));
  const story = [plan.mission.name, summary.status === 'aborted' && endWords(summary)];
  const figures = [
    ...extentWords(summary).filter((words) => !tally.includes(words)),
    formatDateTime(plan.startedAt),
    formatDuration(summary.durationMs),
  ];
  return (
    <View style={styles.words}>
      <Row>
        <Text
          variant={isNarrow || (isShort && hasGaps(summary)) ? 'section' : 'title'}
          role="heading"
          numberOfLines={2}
          testID="run-tally"
          style={styles.words}
        >
          {tally.filter(Boolean).join(', ')}
        </Text>
        <RunStatusTag summary={summary} testID="run-state" />
      </Row>
      <Row>
        <Text variant="secondary" tone="second" numberOfLines={1} style={styles.words}>
          {missed !== '' && (
            <Text
              variant="secondary"
              tone="warning"
              testID="run-missed"
            >{`Missed: ${missed} · `}</Text>
          )}
          {story.filter(Boolean).join(' · ')}
        </Text>
        <Text
          variant="secondary"
          tone="second"
          numberOfLines={1}
          testID="run-date"
          style={styles.figures}
        >
          {figures.join(' · ')}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, figures: { maxWidth: '75%' } });
