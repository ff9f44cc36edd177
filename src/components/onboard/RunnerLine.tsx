import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { checkLeaveRunner } from '@/lib/session/onboard/join';
import { useRunnerStanding } from '@/store/runner';
import { useSession } from '@/store/session';
import { space } from '@/theme';

import { JoinButton, silentWords } from './RunnerNotice';
import { Button } from '../ui/Button';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { carryOut } from '../ui/overlays/confirm';

const WORDS = {
  offered: 'This robot can run missions by itself',
  declined: 'This robot can run missions by itself',
  joined: 'Missions and schedules run on the robot',
};

/** In the connection check: the way to join a runner later, or to leave it. */
export function RunnerLine(): ReactNode {
  const session = useSession();
  const standing = useRunnerStanding();
  if (standing.kind === 'none') return null;
  return (
    <Row style={styles.line}>
      <Text style={styles.words} testID="onboard-standing">
        {standing.kind === 'silent' ? silentWords(standing.lastHeardAt) : WORDS[standing.kind]}
      </Text>
      {'runner' in standing ? (
        <JoinButton testID="check-join" />
      ) : (
        <Button
          label="Leave"
          testID="onboard-leave"
          onPress={() => carryOut('leave the runner', checkLeaveRunner(session))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.sm, paddingBottom: space.xs },
  words: { flex: 1 },
});
