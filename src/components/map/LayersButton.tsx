import LayersIcon from 'lucide-react-native/icons/layers';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useStore } from 'zustand';

import type { Layer, Layers } from '@/lib/robot/layers';
import { type LayerName, useShownLayers } from '@/store/layers';
import { showOverlay } from '@/store/overlays';
import { useSession } from '@/store/session';
import { size, space } from '@/theme';

import { Button } from '../ui/Button';
import { ToolButton } from '../ui/ToolButton';
import { Toggle } from '../ui/form/Toggle';
import { Popover } from '../ui/overlays/Popover';

interface SwitchProps<Name> {
  name: Name;
  label: string;
  hint?: string;
}

function LayerSwitch({ name, ...words }: SwitchProps<LayerName>): ReactNode {
  return (
    <Toggle
      {...words}
      testID={`layer-${name}`}
      isOn={useShownLayers((shown) => shown[name] === true)}
      onChange={(isOn) => useShownLayers.setState({ [name]: isOn })}
    />
  );
}

/** An empty layer must not pass for a clear floor, so it says where nothing has come. */
function RobotLayerSwitch({ name, label, hint }: SwitchProps<keyof Layers>): ReactNode {
  const layer: Layer<unknown> = useSession().robot.layers[name];
  const hasCome = useStore(layer.value, (value) => value !== null);
  const isAwaited = useShownLayers((shown) => shown[name]) && !hasCome;
  return (
    <LayerSwitch
      name={name}
      label={label}
      hint={isAwaited ? `Nothing yet on ${layer.topic}` : hint}
    />
  );
}

/** In the bar, or among a screen's tools. */
export function LayersButton({ isTool }: { isTool?: boolean }): ReactNode {
  const anchor = useRef<ViewInstance>(null);
  const open = (): Promise<void> =>
    showOverlay(() => (
      <Popover anchor={anchor} width={size.dialog} clearsTools>
        <View style={styles.switches}>
          <RobotLayerSwitch
            name="localCostmap"
            label="Local costmap"
            hint="Purple: blocked nearby"
          />
          <RobotLayerSwitch
            name="globalCostmap"
            label="Global costmap"
            hint="Blue: what routes avoid"
          />
          <RobotLayerSwitch
            name="keepOut"
            label="Keep-out zones"
            hint="Orange: the robot’s own mask"
          />
          <RobotLayerSwitch name="particles" label="Particle cloud" hint="Green: where it may be" />
          <LayerSwitch name="scaleBar" label="Scale bar" />
        </View>
      </Popover>
    ));
  const button = { label: 'Layers', icon: LayersIcon, testID: 'layers', onPress: open };
  if (isTool) return <ToolButton ref={anchor} {...button} />;
  return <Button ref={anchor} {...button} variant="bare" hidesLabel="whenNarrow" />;
}

const styles = StyleSheet.create({ switches: { paddingHorizontal: space.sm } });
