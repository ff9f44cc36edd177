import { router, usePathname } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { startWords } from '@/lib/model/schedule';
import { nextScheduled } from '@/lib/session/unattended/scheduler';
import { useIsOffCharger } from '@/platform/charger';
import { useUnfinishedRunId } from '@/store/run';
import { useRunnerStanding } from '@/store/runner';
import { useIsArmed, useNextStart } from '@/store/schedules';
import { useSession } from '@/store/session';
import { useNow } from '@/store/useNow';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';

function Banner(): ReactNode {
  const next = useNextStart();
  const now = useNow(10_000);
  const isArmedHere = useIsArmed();
  const isOffCharger = useIsOffCharger() && isArmedHere;
  const robotWords = useRunnerStanding().kind === 'joined' ? ', on the robot' : ', when last heard';
  if (!next) return null;
  return (
    <Chip
      icon={AlarmClock}
      title={`Next start: ${startWords(next.at, now)}`}
      detail={
        isOffCharger
          ? 'This device is off its charger'
          : `${next.missionName}${isArmedHere ? '' : robotWords}`
      }
      tone={isOffCharger ? 'warning' : undefined}
      testID="next-run"
    >
      {isArmedHere && (
        <Button
          label="Dim"
          variant="bare"
          testID="to-standby"
          style={styles.end}
          onPress={() => router.push('/standby')}
        />
      )}
    </Chip>
  );
}

/** Says on every screen that the robot will set off by itself. A run's own banner takes its place. */
export function ScheduleBanner(): ReactNode {
  const isArmed = useStore(useSession().runs.schedules, (all) => nextScheduled(all) !== null);
  const hasRun = useUnfinishedRunId() !== null;
  const isCounting = useStore(useSession().runs.countdown) !== null;
  const isSaidThere = ['/standby', '/schedule'].includes(usePathname());
  return isArmed && !hasRun && !isCounting && !isSaidThere && <Banner />;
}

const styles = StyleSheet.create({ end: { marginLeft: 'auto' } });
