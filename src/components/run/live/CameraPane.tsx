import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CameraFeed } from '../../camera/CameraFeed';
import { openSection } from '../../shell/navigation';
import { Card } from '../../ui/Surfaces';
import { Touchable } from '../../ui/Touchable';

export function CameraPane(): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Card>
      <Touchable
        testID="camera-pip"
        aria-label="Camera view. Opens the camera"
        style={StyleSheet.absoluteFill}
        onPress={() => openSection('camera')}
      >
        {isFocused && <CameraFeed isSmall />}
      </Touchable>
    </Card>
  );
}
