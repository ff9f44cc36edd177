import BookmarkGlyph from 'lucide-react-native/icons/bookmark';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { formatPose } from '@/lib/base/text';
import { placeWaypoint, type WaypointDraft } from '@/lib/mission/editing/stepDraft';
import type { Bookmark } from '@/lib/model/bookmark';
import { keepBookmark } from '@/lib/session/bookmarks';
import { useBookmarks } from '@/store/bookmarks';
import { useSession } from '@/store/session';
import { attempt } from '@/store/toasts';
import { space } from '@/theme';

import { OffMapNotice } from '../../bookmarks/OffMapNotice';
import { PlaceButtons } from '../../bookmarks/PlaceButtons';
import { askPose } from '../../bookmarks/askPose';
import { BOOKMARK_GLYPHS } from '../../bookmarks/bookmarkIcons';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { Field } from '../../ui/form/FormLayout';
import { MenuButton } from '../../ui/overlays/Menu';
import { useEditor } from '../editor/editorContext';

interface Props {
  waypoint: WaypointDraft;
  error: string | undefined;
  onPickOnMap(): void;
}

function placeWords({ pose }: WaypointDraft, bookmark: Bookmark | undefined): string {
  if (!pose) return 'Place';
  return bookmark ? `Place: bookmark ${bookmark.label}` : `Place: ${formatPose(pose)}`;
}

/** Until the waypoint has a place, each bookmark is one tap away. After that they fold into a menu. */
export function WaypointPlace({ waypoint, error, onPickOnMap }: Props): ReactNode {
  const editor = useEditor();
  const session = useSession();
  const bookmarks = useBookmarks().data ?? [];
  const { pose, bookmarkId } = waypoint;
  const place = (at: Bookmark | Pose2D): void =>
    editor.replace(placeWaypoint(waypoint, at, bookmarks));
  const bookmark = bookmarks.find(({ id }) => id === bookmarkId);
  /** A waypoint at a bookmark has no pose of its own, so the bookmark is what is confirmed. */
  const confirm = (confirmed: Pose2D): void =>
    void attempt('confirm the bookmark', async () =>
      place(bookmark ? await keepBookmark(session, { ...bookmark, pose: confirmed }) : confirmed),
    );
  const typePose = async (): Promise<void> => {
    const typed = await askPose(session, pose);
    if (typed) place(typed);
  };
  const options = bookmarks.map((option) => ({
    label: option.label,
    icon: BOOKMARK_GLYPHS[option.icon],
    testID: 'bookmark-option',
    isSelected: option === bookmark,
    onPress: () => place(option),
  }));

  return (
    <Field name="pose" label={placeWords(waypoint, bookmark)} error={error}>
      {pose && <OffMapNotice place={{ label: waypoint.label, pose }} onConfirmed={confirm} />}
      <Row style={styles.wrapping}>
        <PlaceButtons onPickOnMap={onPickOnMap} onPose={place} style={styles.source} />
        <Button
          label="Type"
          aria-label="Type the pose"
          icon={Keyboard}
          hidesLabel="whenNarrow"
          testID="type-pose"
          style={styles.source}
          onPress={typePose}
        />
        {pose && options.length > 0 && (
          <MenuButton
            label="Bookmark"
            icon={BookmarkGlyph}
            hidesLabel="whenNarrow"
            testID="pick-bookmark"
            style={styles.source}
            items={options}
          />
        )}
      </Row>
      {!pose && options.length > 0 && (
        <Row style={styles.wrapping}>
          {options.map(({ isSelected, ...option }, index) => (
            <Button key={index} variant="floating" style={styles.option} {...option} />
          ))}
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap', gap: space.xs },
  source: { flexGrow: 1 },
  option: { maxWidth: '100%' },
});
