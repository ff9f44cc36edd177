import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RobotProfile } from '@/lib/model/profile';
import type { ProfileFix } from '@/lib/robot/health/health';
import { checkSaveProfile } from '@/lib/session/profiles';
import { sessions, useSession } from '@/store/session';
import { showToast } from '@/store/toasts';

import { Button } from '../ui/Button';
import { Row } from '../ui/Surfaces';
import { carryOut } from '../ui/overlays/confirm';

async function applyFix(profile: RobotProfile, { changes }: ProfileFix): Promise<void> {
  if (await carryOut('save', checkSaveProfile(sessions(), { ...profile, ...changes }))) {
    showToast({ text: `Saved to ${profile.name}`, tone: 'success' });
  }
}

export function FixButtons(props: { fixes: readonly ProfileFix[]; testID: string }): ReactNode {
  const { profile } = useSession();
  if (props.fixes.length === 0) return null;
  return (
    <Row style={styles.buttons}>
      {props.fixes.map((fix) => (
        <Button
          key={fix.label}
          label={fix.label}
          variant="primary"
          testID={props.testID}
          style={styles.button}
          onPress={() => applyFix(profile, fix)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap', maxWidth: '100%' },
  button: { flexShrink: 1 },
});
