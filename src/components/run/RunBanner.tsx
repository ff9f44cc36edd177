import { useLocalSearchParams, usePathname } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { pauseWords } from '@/lib/mission/progress/pauseWords';
import type { LiveRun } from '@/lib/mission/runner/runner';
import { useAttemptActivity, useRunProgress, useUnfinishedRun } from '@/store/run';
import { radius, size, space, themedStyles, useBreakpoints } from '@/theme';

import { LineText } from './LineText';
import { RunStatusTag } from './RunStatusTag';
import { openRun } from './openRun';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

function Banner({ run }: { run: LiveRun }): ReactNode {
  const styles = useStyles();
  const { line, summary } = useRunProgress(run);
  const going = useBreakpoints().isNarrow ? { ...line, distance: '' } : line;
  const activity = useAttemptActivity();
  const prompt = activity?.phase === 'waitingForPerson' ? activity.prompt : undefined;
  const need = pauseWords(run)?.title ?? prompt;
  return (
    <Touchable
      testID="run-banner"
      onPress={() => openRun(run.plan.id)}
      style={[styles.banner, need !== undefined && styles.paused]}
    >
      <RunStatusTag summary={summary} />
      <LineText
        line={need ? { ...line, name: need, distance: '', finish: '' } : going}
        variant="strong"
      />
      <Icon glyph={ChevronRight} tone="second" />
    </Touchable>
  );
}

/** Carries an unfinished run's line to every screen but its own, and leads back there. */
export function RunBanner(): ReactNode {
  const run = useUnfinishedRun();
  const pathname = usePathname();
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!run || (pathname === '/run' && id === run.plan.id)) return null;
  return <Banner run={run} />;
}

const useStyles = themedStyles((colors) => ({
  banner: {
    maxWidth: '100%',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
    borderWidth: size.border,
    borderColor: colors.activeIcon,
    backgroundColor: colors.floating,
  },
  paused: { borderColor: colors.warning },
}));
