import Import from 'lucide-react-native/icons/import';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { usePreferences } from '@/store/preferences';
import { useStoredRobots } from '@/store/profiles';
import { useOptionalSession } from '@/store/session';

import { InUsePanel } from './InUsePanel';
import { ProfileList } from './ProfileList';
import { importRobot } from './backupActions';
import { ConflictsNotice } from './showConflicts';
import { AttentionButton } from '../findings/AttentionButton';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Card, Columns } from '../ui/Surfaces';
import { useRevealAdded } from '../ui/useRevealAdded';

function SchemeButton(): ReactNode {
  const isDark = usePreferences((preferences) => preferences.scheme === 'dark');
  return (
    <Button
      label={isDark ? 'Use the light theme' : 'Use the dark theme'}
      icon={isDark ? Sun : Moon}
      hidesLabel="always"
      variant="floating"
      testID="scheme"
      onPress={() => usePreferences.setState({ scheme: isDark ? 'light' : 'dark' })}
    />
  );
}

export function ProfilesScreen(): ReactNode {
  const query = useStoredRobots();
  const revealAdded = useRevealAdded(query.data?.length);
  const inUse = useOptionalSession()?.profile;
  return (
    <Screen
      title="Robots"
      actions={
        <>
          <Button
            label="Import"
            icon={Import}
            variant="floating"
            hidesLabel="whenNarrow"
            testID="import-profile"
            onPress={importRobot}
          />
          <SchemeButton />
        </>
      }
    >
      {inUse && <AttentionButton key={inUse.id} robotName={inUse.name} />}
      <Loaded query={query}>
        {(profiles) => (
          <Columns>
            <Card>
              <ConflictsNotice />
              <ProfileList profiles={profiles} revealAdded={revealAdded} />
            </Card>
            {profiles.length > 0 && <InUsePanel />}
          </Columns>
        )}
      </Loaded>
    </Screen>
  );
}
