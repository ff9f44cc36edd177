import { useLocalSearchParams, usePathname } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import type { RunOutline } from '@/lib/mission/view/runView';
import { useRunProgress, useUnfinishedRun } from '@/store/run';
import { radius, size, space, themedStyles, useBreakpoints } from '@/theme';

import { LineText } from './LineText';
import { LiveStatusTag } from './LiveStatusTag';
import { openRun } from './openRun';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

function Banner({ run }: { run: RunOutline }): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useBreakpoints();
  const progress = useRunProgress();
  if (!progress) return null;
  const { line, activity } = progress;
  const going = isNarrow ? { ...line, distance: '' } : line;
  const prompt = activity?.phase === 'waitingForPerson' ? activity.prompt : undefined;
  const need = run.pause?.title ?? prompt;
  return (
    <Touchable
      testID="run-banner"
      onPress={() => openRun(run.plan.id)}
      style={[styles.banner, need !== undefined && styles.paused]}
    >
      <LiveStatusTag run={run} />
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
