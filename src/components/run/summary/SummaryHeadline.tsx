import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countOf, formatDateTime, formatDuration } from '@/lib/base/text';
import { findingTally } from '@/lib/mission/findings/findingWords';
import { mostUrgentFirst } from '@/lib/mission/findings/findingsOf';
import { endWords } from '@/lib/mission/history/stepWords';
import type { Finding } from '@/lib/model/finding';
import { extentWords, tallyWords } from '@/lib/model/runSummary';
import type { RunRecord } from '@/store/runRecords';
import { size, space, useBreakpoints } from '@/theme';

import { FindingLine } from '../../findings/FindingLine';
import { showFindings } from '../../findings/showFindings';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { RunStatusTag } from '../RunStatusTag';

function stepTally({ laps }: RunRecord): string {
  const results = laps.flat().filter((result) => result !== null);
  const done = results.filter((result) => result.state === 'succeeded');
  return laps.length > 1
    ? countOf(laps.length, 'lap')
    : `${done.length} of ${countOf(results.length, 'step')} done`;
}

interface Props {
  record: RunRecord;
  /** Undefined until they are read. */
  findings: readonly Finding[] | undefined;
  actions: ReactNode;
}

/** The gravest finding leads, with a count of the others. A tap lists them all. */
function Findings({ findings }: { findings: readonly Finding[] }): ReactNode {
  const [gravest, ...others] = mostUrgentFirst(findings);
  if (!gravest) return null;
  return (
    <Touchable testID="run-findings" onPress={() => showFindings(findings)} style={styles.findings}>
      <Icon glyph={TriangleAlert} tone="warning" />
      <View style={styles.words}>
        <FindingLine finding={gravest} variant="section" />
        {others.length > 0 && (
          <Text variant="secondary" tone="warning" numberOfLines={1}>
            {`Also: ${findingTally(others)}`}
          </Text>
        )}
      </View>
      <Icon glyph={ChevronRight} tone="second" />
    </Touchable>
  );
}

/** What needs a person comes first, then what was reached. Names give way to figures. */
export function SummaryHeadline({ record, findings, actions }: Props): ReactNode {
  const { isNarrow } = useBreakpoints();
  const { plan, summary } = record;
  const tally = [summary.waypointCount === 0 && stepTally(record), tallyWords(summary)];
  const story = [plan.mission.name, summary.status === 'aborted' && endWords(summary)];
  const figures = [
    ...extentWords(summary).filter((words) => !tally.includes(words)),
    formatDateTime(plan.startedAt),
    formatDuration(summary.durationMs),
  ];
  const hasFindings = !!findings?.length;
  const reached = (
    <Text
      variant={hasFindings ? 'secondary' : isNarrow ? 'section' : 'title'}
      role={hasFindings ? undefined : 'heading'}
      numberOfLines={2}
      testID="run-tally"
      style={hasFindings ? styles.figures : styles.words}
    >
      {tally.filter(Boolean).join(', ')}
    </Text>
  );
  return (
    <View>
      <Row>
        {hasFindings ? <Findings findings={findings} /> : reached}
        <RunStatusTag summary={summary} findings={findings} testID="run-state" />
        {actions}
      </Row>
      <Row>
        {hasFindings && reached}
        <Text variant="secondary" tone="second" numberOfLines={1} style={styles.words}>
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

const styles = StyleSheet.create({
  words: { flex: 1 },
  figures: { maxWidth: '75%', flexShrink: 1 },
  findings: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
