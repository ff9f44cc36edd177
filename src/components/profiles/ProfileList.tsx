import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { RobotProfile } from '@/lib/model/profile';
import { addDemo } from '@/lib/session/demo';
import { storage } from '@/store/stored';
import { useBusy } from '@/store/useBusy';
import { space } from '@/theme';

import { ProfileRow } from './ProfileRow';
import { openRobot } from './openRobot';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Surfaces';
import type { RevealAdded } from '../ui/useRevealAdded';

interface Props {
  profiles: readonly RobotProfile[];
  revealAdded: RevealAdded;
}

async function openNewDemo(): Promise<void> {
  const { profile, addSamples } = await addDemo(storage());
  await openRobot(profile);
  void addSamples();
}

export function ProfileList({ profiles, revealAdded }: Props): ReactNode {
  const demo = profiles.find((profile) => profile.isDemo);
  const [busyWith, perform] = useBusy();
  const tryDemo = (): Promise<boolean> =>
    perform('start the demo', () => (demo ? openRobot(demo) : openNewDemo()));
  const buttons = (
    <>
      <Button
        label="Add robot"
        icon={Plus}
        variant="primary"
        testID="add-profile"
        onPress={() => router.push('/profile')}
      />
      <Button
        label="Try the demo"
        icon={Play}
        testID="try-demo"
        disabled={busyWith !== null}
        onPress={tryDemo}
      />
    </>
  );
  if (profiles.length === 0) {
    return (
      <EmptyState
        icon={Bot}
        title="Add your first robot"
        hint="You need only its name and the address of its rosbridge. No robot at hand? The demo runs on this device."
      >
        {buttons}
      </EmptyState>
    );
  }
  return (
    <>
      <ScrollView {...revealAdded}>
        {profiles.map((profile) => (
          <ProfileRow key={profile.id} profile={profile} />
        ))}
      </ScrollView>
      <Row style={styles.buttons}>{buttons}</Row>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { padding: space.sm, flexWrap: 'wrap' } });
