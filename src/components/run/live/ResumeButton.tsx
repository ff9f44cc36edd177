import Play from 'lucide-react-native/icons/play';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';

import { systemClock } from '@/lib/base/time/clock';
import { canResume } from '@/lib/mission/rules/holds';
import type { RunState } from '@/lib/mission/state';
import { useSession } from '@/store/session';

import { resumeRun } from './resumeRun';
import { Button } from '../../ui/Button';

const DOUBLE_TAP_MS = 400;

type Props = { state: RunState } & Pick<ComponentProps<typeof Button>, 'style'>;

/** It appears where Pause was, so it lets a tap that was meant for Pause go by. */
export function ResumeButton({ state, style }: Props): ReactNode {
  const { runner } = useSession();
  const [isNew, setIsNew] = useState(
    () => Math.abs(systemClock.now() - (state.pause?.at ?? 0)) < DOUBLE_TAP_MS,
  );
  useEffect(() => systemClock.after(DOUBLE_TAP_MS, () => setIsNew(false)), []);
  return (
    <Button
      label="Resume"
      icon={Play}
      variant="primary"
      testID="run-resume"
      disabled={isNew || !canResume(state)}
      style={style}
      onPress={() => resumeRun(runner)}
    />
  );
}
