import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { storedHomeSteps } from '@/lib/mission/history/homeSteps';
import type { StepInLap } from '@/lib/mission/history/visits';
import { OUTAGE_POINTS_KEPT } from '@/lib/mission/rules/advance';
import { readRunAgain } from '@/lib/session/runAgain';
import { useFindings } from '@/store/findings';
import type { PastRun, RunRecord } from '@/store/runRecords';
import { useSession } from '@/store/session';

import { AgainButtons } from './AgainButtons';
import { LapPicker } from './LapPicker';
import { SummaryHeadline } from './SummaryHeadline';
import { SummaryPhotos } from './SummaryPhotos';
import { Timeline } from './Timeline';
import { useRedo } from './useRedo';
import { RunExportButtons } from '../../gallery/RunExportButtons';
import { ReviewButton } from '../../review/ReviewButton';
import { Screen } from '../../shell/Screen';
import { Segments } from '../../ui/Segments';
import { Card, Row } from '../../ui/Surfaces';
import { RunLayout } from '../RunLayout';
import { RunMap } from '../RunMap';
import { startRun } from '../startRun';
import { StepList } from '../steps/StepList';
import { showStep } from '../steps/showStep';

const PANES = [
  { value: 'photos', label: 'Photos' },
  { value: 'map', label: 'Map' },
  { value: 'timeline', label: 'Timeline' },
] as const;

type Pane = (typeof PANES)[number]['value'];

function firstPane({ plan, laps }: RunRecord): Pane {
  const types = plan.mission.steps
    .filter((_, index) => laps.at(-1)?.[index])
    .map(({ type }) => type);
  if (types.includes('capture')) return 'photos';
  return types.includes('waypoint') ? 'map' : 'timeline';
}

export function SummaryScreen({ record, usualTimes }: PastRun): ReactNode {
  const { plan, laps, timeline } = record;
  const session = useSession();
  const [pane, setPane] = useState(firstPane(record));
  const [lap, setLap] = useState(laps.length);
  const findings = useFindings(plan.id).data;
  const firstFinding = findings?.find(({ place }) => place?.lap === lap);
  const onRedo = useRedo(plan, lap);
  const results = laps[lap - 1] ?? [];
  const outagePoints = timeline
    .flatMap((entry) => (entry.kind === 'outage' && entry.place) || [])
    .slice(-OUTAGE_POINTS_KEPT);
  const openStep = ({ step, result, finding }: StepInLap): void => {
    const onRunFromHere = (): Promise<void> =>
      startRun(session, () =>
        readRunAgain(session.storage, plan, { kind: 'fromStep', stepId: step.id }),
      );
    const canRunFromHere = plan.scope.kind !== 'oneStep' && !('homeLeg' in step);
    showStep({ step, result, finding, onRedo, ...(canRunFromHere && { onRunFromHere }) });
  };
  return (
    <Screen
      parent="missions"
      actions={<Segments segments={PANES} selected={pane} onSelect={setPane} />}
    >
      <RunLayout
        headline={
          <SummaryHeadline
            record={record}
            findings={findings}
            actions={<AgainButtons plan={plan} onRedo={onRedo} />}
          />
        }
        left={
          <Card>
            {laps.length > 1 && (
              <LapPicker
                lap={lap}
                lapCount={laps.length}
                findings={findings ?? []}
                onPick={setLap}
              />
            )}
            <StepList
              plan={plan}
              lap={lap}
              results={results}
              homeSteps={storedHomeSteps(record, lap)}
              usualTimes={usualTimes}
              focusIndex={firstFinding?.place?.index ?? -1}
              isSummary
              onOpen={openStep}
            />
          </Card>
        }
        right={
          <>
            <Card>
              {pane === 'photos' && <SummaryPhotos runId={plan.id} lap={lap} />}
              {pane === 'map' && (
                <RunMap plan={plan} lap={lap} results={results} outagePoints={outagePoints} />
              )}
              {pane === 'timeline' && <Timeline record={record} />}
            </Card>
            <Row>
              <ReviewButton runId={plan.id} lap={lap} style={styles.grow} />
              <RunExportButtons runId={plan.id} hidesLabel="whenNarrow" style={styles.grow} />
            </Row>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1 } });
