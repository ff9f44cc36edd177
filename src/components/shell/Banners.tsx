import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBannersBottom, useSafetyBox } from '@/store/overlays';
import { useOptionalSession } from '@/store/session';
import { size, space } from '@/theme';

import { DamagedNotice } from './DamagedNotice';
import { GoalChip } from '../control/GoalChip';
import { DockChip } from '../dock/DockChip';
import { RunnerNotice } from '../onboard/RunnerNotice';
import { RunBanner } from '../run/RunBanner';
import { ScheduleBanner } from '../schedule/ScheduleBanner';
import { useRoom } from '../ui/useRoom';

/** Under the bar of a screen of cards: room for the safety notices, then the run. */
export function Banners(): ReactNode {
  const { isCramped } = useRoom();
  const { box } = useSafetyBox();
  const hasRobot = useOptionalSession() !== null;
  return (
    <>
      {hasRobot && box && <View style={{ height: box.height }} />}
      {hasRobot && !isCramped && <DockChip />}
      {hasRobot && !isCramped && <RunBanner />}
      {hasRobot && !isCramped && <ScheduleBanner />}
      {hasRobot && !isCramped && <RunnerNotice />}
      {!isCramped && <DamagedNotice />}
    </>
  );
}

/** The same over a canvas, with the screen's own chips: side by side, to leave its middle clear. */
export function FloatingBanners({ children }: { children: ReactNode }): ReactNode {
  const { box } = useSafetyBox();
  return (
    <View
      style={styles.line}
      onLayout={({ nativeEvent: { layout } }) =>
        useBannersBottom.setState(size.bar + layout.height, true)
      }
    >
      {box && (
        <View style={[styles.room, { width: box.reach - size.toolStrip, height: box.height }]} />
      )}
      <View style={styles.chips}>
        <GoalChip />
        <DockChip />
        <RunBanner />
        <ScheduleBanner />
        <RunnerNotice />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.xs,
    marginLeft: space.sm,
    marginRight: size.toolStrip,
    pointerEvents: 'box-none',
  },
  room: { pointerEvents: 'none' },
  chips: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: size.leastChips,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'flex-start',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
});
