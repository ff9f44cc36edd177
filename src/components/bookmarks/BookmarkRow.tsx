import House from 'lucide-react-native/icons/house';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';

import { formatPose } from '@/lib/base/text';
import type { Bookmark } from '@/lib/model/bookmark';
import { checkDeleteBookmark } from '@/lib/session/bookmarks';
import { dockOf } from '@/store/dock';
import { useOffMap } from '@/store/places';
import { useIsConnected, useSession } from '@/store/session';

import { askHome } from './askHome';
import { BOOKMARK_GLYPHS } from './bookmarkIcons';
import { sendGoal } from '../control/sendGoal';
import { MANEUVERS, sendToDock } from '../dock/sendToDock';
import { openSection } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { DELETE, EDIT, type MenuItem, RowMenu } from '../ui/overlays/Menu';
import { carryOut } from '../ui/overlays/confirm';

export function BookmarkRow({
  bookmark,
  onEdit,
}: {
  bookmark: Bookmark;
  onEdit(): void;
}): ReactNode {
  const session = useSession();
  const isConnected = useIsConnected();
  const { label, icon, pose } = bookmark;
  const offMap = useOffMap();
  const dock = dockOf(bookmark);
  const watch = async (sending: Promise<boolean>): Promise<void> => {
    if (await sending) openSection('control');
  };
  const go = (): Promise<void> =>
    watch(dock ? sendToDock(session, 'dock', dock) : sendGoal(session, pose, label));
  const actions: MenuItem[] = [
    { ...EDIT, onPress: onEdit },
    {
      label: bookmark.home ? 'Change Home' : 'Make Home',
      icon: House,
      testID: 'action-home',
      onPress: () => askHome(session, bookmark),
    },
    {
      ...DELETE,
      onPress: () => carryOut('delete the bookmark', checkDeleteBookmark(session, bookmark)),
    },
  ];
  return (
    <ListRow
      testID="bookmark-row"
      title={label}
      detail={offMap(pose) ?? formatPose(pose)}
      leading={<Icon glyph={BOOKMARK_GLYPHS[icon]} tone="primary" />}
      onPress={onEdit}
      below={
        dock &&
        MANEUVERS.map(({ maneuver, ...button }) => (
          <Button
            key={maneuver}
            {...button}
            disabled={!isConnected}
            onPress={() => watch(sendToDock(session, maneuver, dock))}
          />
        ))
      }
    >
      {bookmark.home && <Tag label="Home" tone="primary" testID="bookmark-home" />}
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
