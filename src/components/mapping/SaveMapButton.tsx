import Save from 'lucide-react-native/icons/save';
import { type ReactNode, useState } from 'react';

import { canSaveOnRobot, type MapOnRobot, saveMapOnRobot } from '@/lib/session/mapOnRobot';
import { saveMap } from '@/lib/session/savedMaps';
import { useHasMap } from '@/store/map';
import { type Session, useSession } from '@/store/session';
import { showToast, useToast } from '@/store/toasts';

import { Text } from '../ui/Text';
import { ToolButton } from '../ui/ToolButton';
import { Toggle } from '../ui/form/Toggle';
import { askName } from '../ui/overlays/askName';
import { tell } from '../ui/overlays/confirm';

const HOW_TO_COPY =
  'To use it on the robot, export it under Maps, copy the ZIP over (with scp, say), unzip it, and launch Nav2 with map:= and the YAML file’s full path.';

function OnRobotToggle({ onChange }: { onChange(isOn: boolean): void }): ReactNode {
  const [isOn, setIsOn] = useState(false);
  return (
    <Toggle
      label="Also on the robot"
      hint="So that Nav2 can be launched with it"
      testID="field-onRobot"
      isOn={isOn}
      onChange={(next) => {
        setIsOn(next);
        onChange(next);
      }}
    />
  );
}

function tellOfRobot({ outcome, fileName, launchLine }: MapOnRobot): Promise<void> {
  if (outcome.kind === 'succeeded') {
    return tell(
      'Saved here and on the robot',
      `${fileName}.yaml and its .pgm are in the folder that SLAM was launched from. To navigate on this map, end SLAM and run this there:`,
      <Text variant="mono" selectable testID="launch-line">
        {launchLine}
      </Text>,
    );
  }
  return tell(
    outcome.kind === 'unknown'
      ? 'Saved here, but maybe not on the robot'
      : 'Saved here, but not on the robot',
    'message' in outcome ? `${outcome.message}. ${HOW_TO_COPY}` : HOW_TO_COPY,
  );
}

async function askToSaveMap(session: Session): Promise<void> {
  const { storage, profile, map } = session;
  const isOffered = canSaveOnRobot(session);
  let isOnRobot = false;
  let savedName = '';
  const save = async (wanted: string): Promise<void> => {
    const { grid } = map.getState();
    if (!grid) throw new Error('No map has been received.');
    savedName = (await saveMap(storage, profile.id, wanted, grid)).name;
  };
  const isSaved = await askName({
    title: 'Save map',
    hint: isOffered ? undefined : `It is saved on this device. ${HOW_TO_COPY}`,
    options: isOffered && <OnRobotToggle onChange={(isOn) => (isOnRobot = isOn)} />,
    save,
  });
  if (!isSaved) return;
  const rest = isOnRobot ? '. Asking the robot…' : '';
  showToast({ text: `Saved “${savedName}” on this device${rest}`, tone: 'success' });
  if (!isOnRobot) return;
  const { toast } = useToast.getState();
  const onRobot = await saveMapOnRobot(session, savedName);
  if (useToast.getState().toast === toast) useToast.setState({ toast: null });
  await tellOfRobot(onRobot);
}

/** Whatever map is shown can be saved, the last one seen too. */
export function SaveMapButton(): ReactNode {
  const session = useSession();
  return (
    <ToolButton
      label="Save map"
      icon={Save}
      testID="save-map"
      disabled={!useHasMap()}
      onPress={() => askToSaveMap(session)}
    />
  );
}
