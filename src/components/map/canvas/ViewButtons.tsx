import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { MapView } from '@/lib/map/view/mapView';
import { themedStyles } from '@/theme';

import { Button } from '../../ui/Button';
import { Island } from '../../ui/Surfaces';

const ZOOM_STEP = 1.6;
const LOOK = { variant: 'bare', hidesLabel: 'always', canRepeat: true } as const;

interface Props {
  view: MapView;
  corner: { right: number; bottom: number };
}

export function ViewButtons({ view, corner }: Props): ReactNode {
  const styles = useStyles();
  const isFollowing = useStore(view.mode, (mode) => mode === 'following');
  return (
    <Island style={[styles.island, corner]}>
      <Button
        {...LOOK}
        label="Zoom out"
        icon={Minus}
        testID="zoom-out"
        onPress={() => view.zoom(1 / ZOOM_STEP)}
      />
      <Button
        {...LOOK}
        label="Zoom in"
        icon={Plus}
        testID="zoom-in"
        onPress={() => view.zoom(ZOOM_STEP)}
      />
      <Button
        {...LOOK}
        label={isFollowing ? 'Recenter: following the robot' : 'Recenter'}
        icon={LocateFixed}
        testID="recenter"
        onPress={view.recenter}
        style={isFollowing && styles.following}
      />
    </Island>
  );
}

const useStyles = themedStyles((colors) => ({
  island: { position: 'absolute' },
  following: { backgroundColor: colors.selectedFill, borderColor: colors.activeIcon },
}));
