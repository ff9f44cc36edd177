import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Verdict } from '@/lib/robot/health/health';
import { checkRestartNav2 } from '@/lib/session/connection';
import type { Session } from '@/lib/session/session';
import { dismissOverlay } from '@/store/overlays';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toasts';

import { Button, type ButtonProps } from '../ui/Button';
import { ask, confirm } from '../ui/overlays/confirm';

function openPoseTool(): void {
  dismissOverlay();
  router.navigate({ pathname: '/mapping', params: { tool: 'pose' } });
}

async function restartNav2(session: Session): Promise<void> {
  const proceed = await ask(checkRestartNav2(session));
  if (!proceed) return;
  showToast({ text: 'Restarting Nav2', tone: 'success' });
  const outcome = await proceed();
  session.health.askAgain();
  if (outcome.kind === 'succeeded') return showToast({ text: 'Nav2 is active', tone: 'success' });
  const why = outcome.kind === 'notSent' ? outcome.message : 'Launch it again on the robot.';
  showToast({ text: `Nav2 did not start. ${why}`, tone: 'danger' });
}

async function noteBridgeChanged({ robot }: Session): Promise<void> {
  const isSure = await confirm({
    title: 'Is this another bridge?',
    message:
      'Only a restricted bridge, or one that is not rosbridge, never answers the heartbeat. If this one has hung, the app will read Connected and hear nothing.',
    confirmLabel: 'Connect anyway',
  });
  if (isSure) robot.connection.noteBridgeChanged();
}

const REMEDIES = {
  bridgeChanged: {
    label: 'The bridge has changed',
    testID: 'remedy-bridge-changed',
    // It is rarely the way out.
    variant: 'secondary' as const,
    run: noteBridgeChanged,
  },
  setPose: { label: 'Set pose', testID: 'remedy-set-pose', run: openPoseTool },
  restartNav2: { label: 'Restart Nav2', testID: 'remedy-restart-nav2', run: restartNav2 },
};

interface Props extends Pick<ButtonProps, 'variant' | 'style'> {
  remedy: NonNullable<Verdict['remedy']>;
}

export function RemedyButton({ remedy, ...look }: Props): ReactNode {
  const session = useSession();
  const { run, ...button } = REMEDIES[remedy];
  return <Button {...look} {...button} onPress={() => run(session)} />;
}
