import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RunHistory } from '@/lib/mission/history/history';
import { endedOffTarget } from '@/lib/mission/history/stepWords';
import { stepAt } from '@/lib/mission/plan';
import type { StepTimes } from '@/lib/mission/progress/stepTimes';
import type { StepResult } from '@/lib/mission/state';

import { AgainButtons } from './AgainButtons';
import { LapPicker } from './LapPicker';
import { SummaryHeadline } from './SummaryHeadline';
import { SummaryPhotos } from './SummaryPhotos';
import { Timeline } from './Timeline';
import { useRunAgain } from './useRunAgain';
import { RunExportButtons } from '../../gallery/RunExportButtons';
import { Screen } from '../../shell/Screen';
import { Segments } from '../../ui/Segments';
import { Card, Row } from '../../ui/Surfaces';
import { RunLayout } from '../RunLayout';
import { RunMap } from '../RunMap';
import { StepList } from '../steps/StepList';
import { showStep } from '../steps/showStep';

interface Props {
  history: RunHistory;
  earlierTimes: StepTimes;
}

const PANES = [
  { value: 'photos', label: 'Photos' },
  { value: 'map', label: 'Map' },
  { value: 'timeline', label: 'Timeline' },
] as const;

type Pane = (typeof PANES)[number]['value'];

function firstPane({ plan, state }: RunHistory): Pane {
  const types = plan.mission.steps
    .filter((_, index) => state.results[index])
    .map(({ type }) => type);
  if (types.includes('capture')) return 'photos';
  return types.includes('waypoint') ? 'map' : 'timeline';
}

function needsALook(result: StepResult | null): boolean {
  return (
    result !== null &&
    (result.state === 'failed' || result.state === 'skipped' || endedOffTarget(result))
  );
}

export function SummaryScreen({ history, earlierTimes }: Props): ReactNode {
  const { plan, state, laps } = history;
  const [pane, setPane] = useState(firstPane(history));
  const [lap, setLap] = useState(state.lap);
  const results = laps[lap - 1] ?? state.results;
  const runAgain = useRunAgain(plan);
  const openStep = (index: number): void => {
    const step = stepAt(plan, index);
    const result = results[index];
    const onRunFromHere = (): void => runAgain({ kind: 'fromStep', stepId: step.id });
    if (result) showStep({ step, result, ...(plan.scope.kind !== 'oneStep' && { onRunFromHere }) });
  };
  return (
    <Screen
      parent="missions"
      actions={<Segments segments={PANES} selected={pane} onSelect={setPane} />}
    >
      <RunLayout
        headline={<SummaryHeadline run={history} />}
        left={
          <>
            <Card>
              {laps.length > 1 && <LapPicker lap={lap} lapCount={laps.length} onPick={setLap} />}
              <StepList
                plan={plan}
                lap={lap}
                results={results}
                earlierTimes={earlierTimes}
                focusIndex={results.findIndex(needsALook)}
                onOpen={openStep}
              />
            </Card>
            <AgainButtons run={history} />
          </>
        }
        right={
          <>
            <Card>
              {pane === 'photos' && <SummaryPhotos runId={plan.id} />}
              {pane === 'map' && (
                <RunMap plan={plan} results={results} outagePoints={state.outagePoints} />
              )}
              {pane === 'timeline' && <Timeline history={history} />}
            </Card>
            <Row>
              <RunExportButtons runId={plan.id} style={styles.export} />
            </Row>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ export: { flex: 1 } });
