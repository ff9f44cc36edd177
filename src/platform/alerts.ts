import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logError } from '@/lib/base/diagnostics';
import type { Attention } from '@/lib/mission/runner/alerts';
import doneSound from '@assets/sounds/done.wav';
import troubleSound from '@assets/sounds/trouble.wav';

const ALERTS = {
  done: { sound: doneSound, buzz: NotificationFeedbackType.Success },
  trouble: { sound: troubleSound, buzz: NotificationFeedbackType.Error },
};

const players: Partial<Record<Attention, AudioPlayer>> = {};

async function play(attention: Attention): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const player = (players[attention] ??= createAudioPlayer(ALERTS[attention].sound));
  await player.seekTo(0);
  player.play();
}

/** A sound and a buzz, on a silenced phone too: it may warn that the robot is about to move. */
export async function alertOperator(attention: Attention): Promise<void> {
  await Promise.all([play(attention), notificationAsync(ALERTS[attention].buzz)]).catch(
    (error: unknown) => logError('app', 'sound an alert', error),
  );
}
