import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PreflightNotice } from '@/lib/mission/preflight/checks';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Dialog } from '../ui/overlays/Dialog';

interface Props {
  missionName: string;
  notices: readonly PreflightNotice[];
  close(isWanted: boolean): void;
}

const LOOKS = {
  warning: { glyph: TriangleAlert, tone: 'warning' },
  note: { glyph: Info, tone: 'primary' },
} as const;

export function PreflightDialog({ missionName, notices, close }: Props): ReactNode {
  const hasWarning = notices.some(({ kind }) => kind === 'warning');
  return (
    <Dialog
      title={`Before ${missionName} runs`}
      isWide
      actions={
        <>
          <Button label="Cancel" testID="dialog-cancel" onPress={() => close(false)} />
          <Button
            label={hasWarning ? 'Run anyway' : 'Run'}
            variant="primary"
            testID="run-start"
            onPress={() => close(true)}
          />
        </>
      }
    >
      {notices.map(({ kind, title, hint }) => (
        <Row key={title} testID="preflight-notice" style={styles.notice}>
          <Icon {...LOOKS[kind]} />
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="secondary" tone="second">
              {hint}
            </Text>
          </View>
        </Row>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ notice: { alignItems: 'flex-start' }, words: { flex: 1 } });
