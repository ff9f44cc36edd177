import type { ReactNode } from 'react';
import { View } from 'react-native';

import { nameFault } from '@/lib/mission/editing/missionDraft';
import { size, space, themedStyles } from '@/theme';

import { useEditor, useEditorState } from './editorContext';
import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { Input } from '../../ui/form/Input';
import { Toggle } from '../../ui/form/Toggle';

/** The name and the loop switch, which stay in reach whichever step is open. */
export function MissionHeader(): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  const name = useEditorState(({ draft }) => draft.name);
  const loop = useEditorState(({ draft }) => draft.loop);
  const wasBlocked = useEditorState(({ hasTriedSaving }) => hasTriedSaving);
  const error = wasBlocked ? nameFault(name) : undefined;
  return (
    <View style={styles.header}>
      <Row>
        <Input
          testID="field-name"
          aria-label="Mission name"
          placeholder="Mission name"
          value={name}
          onChangeText={(typed) => editor.change({ name: typed })}
          isFaulty={error !== undefined}
          style={styles.name}
        />
        <Toggle
          label="Loop"
          testID="field-loop"
          isOn={loop}
          onChange={(isOn) => editor.change({ loop: isOn })}
        />
      </Row>
      {error !== undefined && (
        <Text variant="secondary" tone="danger" role="alert" testID="error-name">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    gap: space.xs,
    padding: space.sm,
    paddingRight: space.md,
    borderBottomWidth: size.border,
    borderBottomColor: colors.divider,
  },
  name: { flex: 1 },
}));
