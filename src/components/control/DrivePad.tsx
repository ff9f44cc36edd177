import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Snail from 'lucide-react-native/icons/snail';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { watchDriveKeys } from '@/platform/driveKeys';
import { useOverlay } from '@/store/overlays';
import { usePreferences } from '@/store/preferences';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';
import { size, space, STICK_INSET, useBreakpoints } from '@/theme';

import { Joystick } from './Joystick';
import { useStickHold } from './useStickHold';
import { useViewButtonsWidthInFooter } from '../map/canvas/useCanvasFrame';
import { Notice } from '../ui/Notice';
import { Island } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { ToolButton, ToolGroup } from '../ui/ToolButton';

function useKeyboardDriving(isEnabled: boolean): void {
  const hold = useStickHold(isEnabled);
  useEffect(() => {
    if (!isEnabled) return;
    return watchDriveKeys({ onPress: hold.begin, onDirection: hold.move, onRelease: hold.end });
  }, [hold, isEnabled]);
}

/** What the stick commands, shown only while it does: the robot's real speed is not known. */
function CommandedSpeed(): ReactNode {
  const { linear, angular, lateral } = useRobotValue((robot) => robot.motion.velocity);
  if (!linear && !angular && !lateral) return null;
  const across = lateral
    ? `${Math.abs(lateral).toFixed(2)} m/s ${lateral > 0 ? 'left' : 'right'}`
    : `${angular.toFixed(2)} rad/s`;
  return (
    <Island style={styles.reading}>
      <Text variant="mono" testID="speed">
        {linear.toFixed(2)} m/s · {across}
      </Text>
    </Island>
  );
}

/** Only where Nav2's smoother offers a second way. Its label is the way that the stick drives now. */
function RouteSwitch(): ReactNode {
  const { motion } = useSession().robot;
  const route = useRobotValue((robot) => robot.motion.stickRoute);
  if (route === null) return null;
  const isDirect = route === 'direct';
  return (
    <ToolButton
      label={isDirect ? 'Direct' : 'Assist'}
      aria-label="Drive directly, without Nav2's smoother and collision monitor"
      icon={isDirect ? ShieldOff : ShieldCheck}
      isOn={isDirect}
      testID="drive-direct"
      onPress={() => motion.setStickRoute(isDirect ? 'smoother' : 'direct')}
    />
  );
}

function StrafeSwitch(): ReactNode {
  const { isHolonomic } = useSession().robot.profile;
  const isStrafing = usePreferences((preferences) => preferences.isStrafing);
  if (!isHolonomic) return null;
  return (
    <ToolButton
      label="Strafe"
      aria-label="Slide sideways instead of turning"
      icon={MoveHorizontal}
      isOn={isStrafing}
      testID="drive-strafe"
      onPress={() => usePreferences.setState({ isStrafing: !isStrafing })}
    />
  );
}

function DirectNotice(): ReactNode {
  if (useRobotValue((robot) => robot.motion.stickRoute) !== 'direct') return null;
  return <Notice testID="drive-route" tone="warning" text="Direct: Nav2 does not brake for you" />;
}

interface Props {
  onStickTouch(isTouched: boolean): void;
  /** A map has its view buttons at the footer's end. */
  isOverMap: boolean;
  /** Notices, which stack upwards beside the stick's reading. */
  children: ReactNode;
}

/** The stick, its switches and its reading, for a `CanvasScreen`'s footer. */
export function DrivePad({ onStickTouch, isOverMap, children }: Props): ReactNode {
  const isConnected = useIsConnected();
  const isCovered = useOverlay((state) => state.overlay !== null);
  const isSlow = usePreferences((preferences) => preferences.isDrivingSlowly);
  const canDrive = isConnected && !isCovered;
  const viewButtonsWidth = useViewButtonsWidthInFooter();
  const { isUpright } = useBreakpoints();
  useKeyboardDriving(canDrive);
  return (
    <>
      <View style={styles.stick}>
        <Joystick isEnabled={canDrive} onTouch={onStickTouch} />
      </View>
      <ToolGroup style={styles.switches}>
        <StrafeSwitch />
        <RouteSwitch />
        <ToolButton
          label="Slow"
          icon={Snail}
          isOn={isSlow}
          testID="drive-slow"
          onPress={() => usePreferences.setState({ isDrivingSlowly: !isSlow })}
        />
      </ToolGroup>
      <View
        style={[
          styles.notes,
          isUpright ? styles.aboveStick : isOverMap && { marginRight: viewButtonsWidth },
        ]}
      >
        {isConnected ? (
          <CommandedSpeed />
        ) : (
          <Island style={styles.reading}>
            <Text variant="secondary" tone="second">
              Connect to drive
            </Text>
          </Island>
        )}
        <DirectNotice />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stick: { marginLeft: STICK_INSET },
  switches: { width: size.toolHeight + space.xs },
  notes: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  aboveStick: { position: 'absolute', left: 0, right: 0, bottom: size.tabletJoystick + space.sm },
  reading: { minHeight: size.chip, paddingHorizontal: space.md, pointerEvents: 'none' },
});
