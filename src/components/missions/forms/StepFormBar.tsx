import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { openWaypointNumber } from '@/lib/mission/editing/editor';
import type { StepType } from '@/lib/model/mission';
import { STEP_TYPE_NAMES } from '@/lib/model/stepTitle';
import { useIsConnected, useSession } from '@/store/session';
import { size, space, themedStyles } from '@/theme';

import { startRun } from '../../run/startRun';
import { STEP_GLYPHS } from '../../steps/stepIcons';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { useEditor, useEditorState } from '../editor/editorContext';

/** Runs the open step alone, as it is typed now. Nothing is saved. */
function TestButton(): ReactNode {
  const editor = useEditor();
  const session = useSession();
  const isConnected = useIsConnected();
  const test = async (): Promise<void> => {
    const request = await editor.testRequest();
    if (request) await startRun(session, async () => request);
  };
  return (
    <Button
      label={isConnected ? 'Test' : 'Offline'}
      aria-label={isConnected ? 'Test this step' : 'Offline: this step cannot be tested'}
      icon={Play}
      variant="floating"
      testID="step-test"
      disabled={!isConnected}
      onPress={test}
    />
  );
}

export function StepFormBar({ type }: { type: StepType }): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  const number = useEditorState(openWaypointNumber);
  return (
    <Row style={styles.bar}>
      <Icon glyph={STEP_GLYPHS[type]} tone="primary" />
      <Text variant="section" role="heading" numberOfLines={1} style={styles.title}>
        {type === 'waypoint' ? `Waypoint ${number}` : STEP_TYPE_NAMES[type]}
      </Text>
      <TestButton />
      <Button
        label="Done"
        testID="step-done"
        onPress={async () => (await editor.checkOpenStep()) && editor.open(null)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    padding: space.sm,
    paddingLeft: space.md,
    borderBottomWidth: size.border,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1 },
}));
