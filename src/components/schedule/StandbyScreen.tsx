import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatDateTime } from '@/lib/base/text';
import { findingTally } from '@/lib/mission/findings/findingWords';
import { endWords } from '@/lib/mission/history/stepWords';
import { type RunSummary, statusWords, tallyWords } from '@/lib/model/runSummary';
import { startWords } from '@/lib/model/schedule';
import { useIsOffCharger } from '@/platform/charger';
import { useFindings } from '@/store/findings';
import { useRunList } from '@/store/runRecords';
import { type NextStart, useIsArmed, useNextStart } from '@/store/schedules';
import { useSession } from '@/store/session';
import { useDimDrift } from '@/store/standby';
import { attempt } from '@/store/toasts';
import { useNow } from '@/store/useNow';
import { SchemeContext, space } from '@/theme';

import { useDimming } from './useDimming';
import { BatteryReading } from '../control/BatteryReading';
import { AttentionButton } from '../findings/AttentionButton';
import { openRun } from '../run/openRun';
import { Screen } from '../shell/Screen';
import { openSection } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';

function Next({ missionName, at }: NextStart): ReactNode {
  const now = useNow(10_000);
  const isArmedHere = useIsArmed();
  const isOffCharger = useIsOffCharger() && isArmedHere;
  return (
    <>
      <Text variant="title" tone="second" testID="next-run" style={styles.words}>
        {`Next start: ${startWords(at, now)} · ${missionName}`}
      </Text>
      {isOffCharger ? (
        <Text variant="strong" tone="warning" testID="off-charger" style={styles.words}>
          This device is off its charger. Plug it in, or it may not last until then.
        </Text>
      ) : (
        <Text tone="faint" style={styles.words}>
          {isArmedHere
            ? 'The app must stay open and on the screen, with this device on its charger.'
            : 'The robot keeps this schedule, so the app may be closed.'}
        </Text>
      )}
    </>
  );
}

function resultWords(run: RunSummary, findingWords = ''): string {
  const parts = [
    run.missionName,
    formatDateTime(run.startedAt),
    statusWords(run),
    findingWords,
    tallyWords(run),
    endWords(run),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function StandbyScreen(): ReactNode {
  const { runs } = useSession();
  const next = useNextStart();
  const drift = useDimDrift();
  useDimming();
  const ended = (useRunList().query.data ?? []).filter(
    ({ endedAt, scope }) => endedAt !== null && scope !== 'sample',
  );
  // A start that was left out must not hide the round that was done.
  const last = ended.find(({ endCode }) => endCode !== 'notStarted');
  const findings = useFindings(last?.id).data ?? [];
  const results = [
    last &&
      `Last: ${resultWords(last, findingTally(findings.filter((finding) => 'flags' in finding)))}`,
    ended[0] !== last && ended[0] && resultWords(ended[0]),
  ];
  return (
    <SchemeContext value="dark">
      <Screen parent="missions" actions={<BatteryReading />}>
        <ScrollView
          contentContainerStyle={[styles.middle, drift && { left: drift.x, top: drift.y }]}
        >
          <AttentionButton />
          {next ? (
            <Next {...next} />
          ) : (
            <Text variant="title" tone="second" testID="schedule-is-off">
              No schedule is on
            </Text>
          )}
          <Text tone="second" testID="last-result" style={styles.words}>
            {results.filter(Boolean).join('\n') || 'No run yet'}
          </Text>
          <Row>
            {last && <Button label="Summary" onPress={() => openRun(last.id)} />}
            {next && (
              <>
                <Button
                  label="Change"
                  onPress={() =>
                    router.replace({ pathname: '/schedule', params: { missionId: next.missionId } })
                  }
                />
                <Button
                  label="Switch off"
                  testID="schedule-off"
                  onPress={() =>
                    attempt('switch the schedule off', () => runs.disarm(next.missionId))
                  }
                />
              </>
            )}
            {!next && <Button label="Missions" onPress={() => openSection('missions')} />}
          </Row>
        </ScrollView>
      </Screen>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  words: { textAlign: 'center' },
});
