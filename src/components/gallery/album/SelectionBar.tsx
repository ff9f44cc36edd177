import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ProfileAlbum, useAlbumIds } from '@/store/gallery';

import { Button, IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { PhotoActionButtons } from '../PhotoActionButtons';

interface Props {
  album: ProfileAlbum;
  selection: ReadonlySet<string>;
  /** Null ends the selecting. */
  onChange(selection: ReadonlySet<string> | null): void;
}

/** "All" takes in the whole album, and not only what has been scrolled to. */
export function SelectionBar({ album, selection, onChange }: Props): ReactNode {
  const { data: allIds = [] } = useAlbumIds(album);
  const hasAll = selection.size > 0 && selection.size >= allIds.length;
  return (
    <>
      <Text variant="strong" role="status" testID="selection-count" style={styles.count}>
        {selection.size === 0 ? 'Tap photos' : `${selection.size} selected`}
      </Text>
      <Button
        label={hasAll ? 'None' : 'All'}
        testID="select-all"
        onPress={() => onChange(new Set(hasAll ? [] : allIds))}
      />
      <PhotoActionButtons
        ids={[...selection]}
        hidesLabel="whenNarrow"
        onDeleted={() => onChange(null)}
      />
      <IconButton
        label="Done selecting"
        icon={X}
        testID="select-done"
        onPress={() => onChange(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ count: { flex: 1 } });
