import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { photoMarks } from '@/lib/capture/photoMarks';
import { MANUAL_FILING } from '@/lib/capture/photographer';
import { useCameraTopic } from '@/store/camera';
import { useIsConnected, useSession } from '@/store/session';
import { showToast } from '@/store/toasts';
import { useBusy } from '@/store/useBusy';

import { ToolButton } from '../ui/ToolButton';

const TIMEOUT_SEC = 10;

export function CaptureTool(): ReactNode {
  const { robot, photographer } = useSession();
  const topic = useCameraTopic();
  const isConnected = useIsConnected();
  const hasFrame = useStore(robot.camera.view, ({ frame }) => frame !== null);
  const [busyWith, perform] = useBusy();
  const isBusy = busyWith !== null;

  async function capture(): Promise<void> {
    const request = { filing: MANUAL_FILING, topic, settleSec: 0, timeoutSec: TIMEOUT_SEC };
    const result = await photographer.capture(request);
    if (result.kind === 'failed') showToast({ text: result.message, tone: 'danger' });
    if (result.kind !== 'saved') return;
    const album = { pathname: '/gallery', params: { album: 'manual' } } as const;
    const link = { label: 'Gallery', onPress: () => router.push(album) };
    // Some robots can never show a frame's age, which would make a warning of every capture.
    const flags = result.photo.flags.filter((flag) => flag !== 'freshnessUnverified');
    const doubt = photoMarks({ ...result.photo, flags }).find(({ isWarning }) => isWarning);
    const text = doubt ? `Photo saved. ${doubt.words}` : 'Photo saved';
    showToast({ text, tone: doubt ? 'warning' : 'success', link });
  }

  return (
    <ToolButton
      label={isBusy ? 'Capturing…' : 'Capture'}
      icon={Camera}
      testID="capture"
      disabled={isBusy || !isConnected || !hasFrame}
      onPress={() => perform('capture', capture)}
    />
  );
}
