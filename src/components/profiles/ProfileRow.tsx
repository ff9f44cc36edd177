import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { formatAgo } from '@/lib/base/text';
import { hostAndPort } from '@/lib/model/address';
import type { RobotProfile } from '@/lib/model/profile';
import { checkDeleteProfile } from '@/lib/session/profiles';
import { sessions, useOptionalSession, useRobotValue } from '@/store/session';
import { useNow } from '@/store/useNow';

import { InUseGlance, OtherRobotGlance } from './RobotGlance';
import { backUpRobot, duplicateRobot } from './backupActions';
import { openRobot } from './openRobot';
import { StatusDot } from '../shell/StatusDot';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { DELETE, DUPLICATE, EDIT, type MenuItem, RowMenu } from '../ui/overlays/Menu';
import { carryOut } from '../ui/overlays/confirm';

const MINUTE_MS = 60_000;

function LiveDot(): ReactNode {
  return <StatusDot status={useRobotValue((robot) => robot.connection.status)} />;
}

export function ProfileRow({ profile }: { profile: RobotProfile }): ReactNode {
  const now = useNow(MINUTE_MS);
  const isInUse = useOptionalSession()?.profile.id === profile.id;
  const { id, name, isDemo, lastUsedAt } = profile;
  const lastUsed = lastUsedAt === null ? 'never used' : formatAgo(lastUsedAt, now);
  const actions: MenuItem[] = [
    { ...EDIT, onPress: () => router.push({ pathname: '/profile', params: { id } }) },
    { ...DUPLICATE, onPress: () => duplicateRobot(profile) },
    {
      label: 'Export',
      icon: Share,
      testID: 'action-export',
      onPress: () => backUpRobot(profile, 'setup'),
    },
    {
      label: 'Back up',
      icon: Archive,
      testID: 'action-backup',
      onPress: () => backUpRobot(profile, 'everything'),
    },
    {
      ...DELETE,
      onPress: () => carryOut('delete the robot', checkDeleteProfile(sessions(), profile)),
    },
  ];
  return (
    <ListRow
      testID="profile-row"
      title={name}
      detail={`${isDemo ? 'on this device' : hostAndPort(profile)} · ${lastUsed}`}
      status={isInUse ? <InUseGlance /> : !isDemo && <OtherRobotGlance profile={profile} />}
      leading={isInUse ? <LiveDot /> : <StatusDot status="disconnected" />}
      isSelected={isInUse}
      onPress={() => openRobot(profile)}
    >
      {isDemo && <Tag label="Demo" />}
      <RowMenu subject={name} items={actions} />
    </ListRow>
  );
}
