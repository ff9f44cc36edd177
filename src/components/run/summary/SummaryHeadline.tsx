import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { firstFew, countOf, formatDateTime, formatDuration } from '@/lib/base/text';
import type { RunHistory } from '@/lib/mission/history/history';
import { summaryOf, SCOPE_WORDS, tallyWords } from '@/lib/mission/history/summary';
import { visitsOfLap } from '@/lib/mission/history/visits';
import type { Run } from '@/lib/mission/state';
import { stepTitle } from '@/lib/model/stepTitle';
import { useBreakpoints } from '@/theme';

import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { RunStatusTag } from '../RunStatusTag';

function stepTally({ state }: Run): string {
  const results = state.results.filter((result) => result !== null);
  const done = results.filter((result) => result.state === 'succeeded');
  return state.lap > 1
    ? countOf(state.lap, 'lap')
    : `${done.length} of ${countOf(results.length, 'step')} done`;
}

/** What was reached and missed comes first, and the verdict after it. */
export function SummaryHeadline({ run }: { run: RunHistory }): ReactNode {
  const { isNarrow } = useBreakpoints();
  const { plan, state, laps } = run;
  const heading = summaryOf(run);
  const tally = [heading.waypointCount === 0 && stepTally(run), tallyWords(heading)];
  const missed = firstFew(
    laps
      .flatMap((results, index) => visitsOfLap(plan, results, index + 1))
      .flatMap(({ waypoint, verdict }) =>
        waypoint && verdict === 'missed' ? stepTitle(waypoint) : [],
      ),
  );
  const facts = [
    plan.mission.name,
    SCOPE_WORDS[plan.scope.kind],
    formatDateTime(plan.startedAt),
    state.endedAt !== null && formatDuration(state.endedAt - plan.startedAt),
    state.status === 'aborted' && state.endMessage,
  ];
  return (
    <Row>
      <View style={styles.words}>
        <Text
          variant={isNarrow ? 'section' : 'title'}
          role="heading"
          numberOfLines={2}
          testID="run-tally"
        >
          {tally.filter(Boolean).join(', ')}
        </Text>
        <Text variant="secondary" tone="second" numberOfLines={1}>
          {missed !== '' && (
            <Text
              variant="secondary"
              tone="warning"
              testID="run-missed"
            >{`Missed: ${missed} · `}</Text>
          )}
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <RunStatusTag status={state.status} totals={state.totals} testID="run-state" />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
