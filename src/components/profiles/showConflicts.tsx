import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countOf } from '@/lib/base/text';
import type { Conflict, Decision } from '@/lib/merge/conflicts';
import { keepVersions } from '@/lib/session/backups';
import { showOverlay } from '@/store/overlays';
import { forgetSavedReviews } from '@/store/photoReviews';
import { useConflicts } from '@/store/profiles';
import { sessions } from '@/store/session';
import { attempt, showToast } from '@/store/toasts';
import { radius, size, space, themedStyles } from '@/theme';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Dialog } from '../ui/overlays/Dialog';

const MOST_LISTED = 20;
const MOST_LINES = 12;

interface VersionsProps {
  conflict: Conflict;
  keep(decisions: readonly Decision[]): Promise<unknown>;
}

function Versions({ conflict, keep }: VersionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID="conflict" style={styles.conflict}>
      <Text variant="strong">{`${conflict.title} (${conflict.noun})`}</Text>
      <View style={styles.versions}>
        {conflict.choices.map(({ digest, lines }, index) => (
          <View key={digest} testID="conflict-version" style={styles.version}>
            <View style={styles.lines}>
              {lines.slice(0, MOST_LINES).map((line) => (
                <Text key={line}>{line}</Text>
              ))}
              {lines.length > MOST_LINES && (
                <Text tone="second">{`and ${lines.length - MOST_LINES} more`}</Text>
              )}
            </View>
            <View style={styles.foot}>
              <Button
                label="Keep this"
                testID="conflict-keep"
                onPress={() => keep([{ conflict, digest }])}
              />
              {index === 0 && <Tag label="In use" />}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

function ConflictsDialog({ close }: { close(): void }): ReactNode {
  const conflicts = useConflicts() ?? [];
  const keep = (decisions: readonly Decision[]): Promise<boolean> =>
    attempt('keep that version', async () => {
      const isDisarmed = await keepVersions(sessions(), decisions);
      forgetSavedReviews();
      if (decisions.length === conflicts.length) close();
      if (isDisarmed) showToast({ text: 'Its schedule is now off', tone: 'warning' });
    });
  const inUse = conflicts.map((conflict) => ({ conflict, digest: conflict.choices[0]!.digest }));
  return (
    <Dialog
      title="Changed on two devices"
      isWide
      actions={
        <>
          {conflicts.length > 1 && (
            <Button
              label={`Keep the ${conflicts.length} in use`}
              variant="danger"
              testID="conflict-keep-all"
              onPress={() => keep(inUse)}
            />
          )}
          <Button label="Decide later" variant="primary" testID="dialog-confirm" onPress={close} />
        </>
      }
    >
      <Text tone="second">Both versions are kept until you pick one.</Text>
      {conflicts.slice(0, MOST_LISTED).map((conflict) => (
        <Versions key={`${conflict.table} ${conflict.id}`} conflict={conflict} keep={keep} />
      ))}
      {conflicts.length > MOST_LISTED && (
        <Text tone="second">{`${conflicts.length - MOST_LISTED} more follow these.`}</Text>
      )}
    </Dialog>
  );
}

export function showConflicts(): Promise<void> {
  return showOverlay((close) => <ConflictsDialog close={() => close()} />);
}

export function ConflictsNotice(): ReactNode {
  const count = useConflicts()?.length ?? 0;
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        testID="conflicts-notice"
        text={`${countOf(count, 'record')} changed on two devices`}
      >
        <Button label="Compare" variant="bare" testID="conflicts-compare" onPress={showConflicts} />
      </Notice>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { padding: space.sm },
  conflict: { gap: space.xs },
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  version: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.sm,
    padding: space.sm,
    borderWidth: size.border,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  lines: { flexGrow: 1 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));
