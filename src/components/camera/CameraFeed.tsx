import { Image } from 'expo-image';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { systemClock } from '@/lib/base/time/clock';
import type { Camera } from '@/lib/robot/camera/camera';
import { createFrameGate } from '@/lib/robot/camera/frameGate';
import { useCameraTopic } from '@/store/camera';
import { useLivePose } from '@/store/livePose';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';
import {
  DISABLED_OPACITY,
  radius,
  SchemeContext,
  size,
  space,
  themedStyles,
  useBreakpoints,
} from '@/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The only part that renders for each frame. */
function Frames({ camera }: { camera: Camera }): ReactNode {
  const gate = useMemo(() => createFrameGate(camera.view, systemClock), [camera]);
  useEffect(() => gate.open(), [gate]);
  const uri = useStore(gate.uri);
  if (uri === null) return null;
  return (
    <Image
      testID="camera-frame"
      source={{ uri }}
      accessibilityLabel="The robot’s camera"
      cachePolicy="none"
      contentFit="contain"
      loading="eager"
      transition={0}
      onLoad={gate.onLoadEnd}
      onError={gate.onLoadEnd}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent with the chosen topic, and is subscribed only while it is mounted. */
export function CameraFeed({ isSmall = false }: { isSmall?: boolean }): ReactNode {
  const styles = useStyles();
  const { isUpright } = useBreakpoints();
  const { camera } = useSession().robot;
  const topic = useCameraTopic();
  const isInForeground = useRobotValue((robot) => robot.isInForeground);
  useEffect(
    () => (isInForeground ? camera.watch(topic, isSmall ? 'small' : 'full') : undefined),
    [camera, topic, isSmall, isInForeground],
  );
  useLivePose();

  const isConnected = useIsConnected();
  const hasFrame = useStore(camera.view, ({ frame }) => frame !== null);
  const notice = useStore(camera.view, (view) => view.notice);
  const waiting = hasFrame ? null : 'Waiting for an image';
  const words = isConnected ? (notice ?? waiting) : 'Connect to see the camera';

  return (
    <View style={[styles.ground, !isSmall && !isUpright && styles.clearOfControls]}>
      <View style={[StyleSheet.absoluteFill, words !== null && styles.notLive]}>
        <Frames camera={camera} />
      </View>
      {words !== null && (
        <SchemeContext value="dark">
          <View style={styles.notice}>
            {!isSmall && !hasFrame && <Icon glyph={VideoOff} tone="faint" size={size.chip} />}
            <Text
              testID="camera-notice"
              role="status"
              variant={isSmall ? 'label' : 'strong'}
              tone={notice === null ? 'second' : 'warning'}
              numberOfLines={isSmall ? 4 : undefined}
              style={styles.words}
            >
              {words}
            </Text>
          </View>
        </SchemeContext>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.picture,
    pointerEvents: 'none',
  },
  clearOfControls: { paddingHorizontal: size.joystick + space.lg },
  notLive: { opacity: DISABLED_OPACITY },
  notice: {
    maxWidth: '100%',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.overPicture,
  },
  words: { maxWidth: '100%', textAlign: 'center' },
}));
