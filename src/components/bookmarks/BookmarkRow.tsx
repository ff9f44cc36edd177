import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { countOf, formatPose } from '@/lib/base/text';
import { deleteBookmark, missionsUsingBookmark } from '@/lib/db/bookmarks';
import type { Bookmark } from '@/lib/model/bookmark';
import { useIsConnected, useSession } from '@/store/session';
import { storage } from '@/store/stored';
import { attempt } from '@/store/toasts';

import { BOOKMARK_GLYPHS } from './bookmarkIcons';
import { sendGoal } from '../control/sendGoal';
import { openSection } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { type MenuItem, RowMenu } from '../ui/overlays/Menu';
import { confirm } from '../ui/overlays/confirm';

async function askToDelete(bookmark: Bookmark): Promise<void> {
  const { db } = storage();
  const names = (await missionsUsingBookmark(db, bookmark)).map(({ name }) => `“${name}”`);
  const isConfirmed = await confirm({
    title: `Delete ${bookmark.label}?`,
    message:
      names.length === 0
        ? 'No mission uses it.'
        : `It is used by ${countOf(names.length, 'mission')}: ${names.join(', ')}. Those waypoints will stay where they are, as fixed poses.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) await deleteBookmark(db, bookmark);
}

export function BookmarkRow({
  bookmark,
  onEdit,
}: {
  bookmark: Bookmark;
  onEdit(): void;
}): ReactNode {
  const { robot, profile } = useSession();
  const isConnected = useIsConnected();
  const { label, icon, pose } = bookmark;
  const go = (): void => {
    sendGoal(robot, pose, label);
    openSection('control');
  };
  const actions: MenuItem[] = [
    { label: 'Edit', icon: Pencil, testID: 'action-edit', onPress: onEdit },
    {
      label: 'Delete',
      icon: Trash,
      testID: 'action-delete',
      isDestructive: true,
      onPress: () => attempt('delete the bookmark', () => askToDelete(bookmark)),
    },
  ];
  return (
    <ListRow
      testID="bookmark-row"
      title={label}
      detail={pose.frame === profile.mapFrame ? formatPose(pose) : `in frame ${pose.frame}`}
      leading={<Icon glyph={BOOKMARK_GLYPHS[icon]} tone="primary" />}
      onPress={onEdit}
    >
      <Button
        label="Go"
        aria-label={`Go to ${label}`}
        icon={Navigation}
        testID="bookmark-go"
        disabled={!isConnected}
        onPress={go}
      />
      <RowMenu subject={label} items={actions} />
    </ListRow>
  );
}
