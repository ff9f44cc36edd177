/* Ready-made steps for what stock Nav2 offers. */
import { newStep, type StepDraft } from './stepDraft';
import type { StepOf } from '../../model/mission';

type Command = StepOf<'service' | 'action'>;
type Preset = Pick<Command, 'type' | 'label' | 'target' | 'msgType' | 'payload'> &
  Partial<Pick<Command, 'timeoutSec'>>;

export const CLEAR_COSTMAPS = ['global', 'local'].map((scope): Preset => ({
  type: 'service',
  label: `Clear ${scope} costmap`,
  target: `/${scope}_costmap/clear_entirely_${scope}_costmap`,
  msgType: 'nav2_msgs/srv/ClearEntireCostmap',
  payload: '{}',
}));

const PRESETS = {
  dock: [
    {
      type: 'action',
      label: 'Dock',
      target: '/dock_robot',
      msgType: 'nav2_msgs/action/DockRobot',
      payload: '{"use_dock_id": true, "dock_id": "home_dock"}',
      // The robot first drives to the dock, as to a waypoint.
      timeoutSec: 300,
    },
  ],
  undock: [
    {
      type: 'action',
      label: 'Undock',
      target: '/undock_robot',
      msgType: 'nav2_msgs/action/UndockRobot',
      payload: '{"dock_type": ""}',
      timeoutSec: 60,
    },
  ],
  spin: [
    {
      type: 'action',
      label: 'Spin',
      target: '/spin',
      msgType: 'nav2_msgs/action/Spin',
      payload: '{"target_yaw": 1.57, "time_allowance": {"sec": 25}}',
    },
  ],
  clearCostmaps: CLEAR_COSTMAPS,
} satisfies Record<string, Preset[]>;

export type Template = keyof typeof PRESETS;

export function templateSteps(template: Template, newId: () => string): StepDraft[] {
  return PRESETS[template].map(
    (preset) => ({ ...newStep(preset.type, newId()), ...preset }) as StepDraft,
  );
}

/** A robot's list of actions holds no types, so those of Nav2's stock names are known here. */
export function stockCommand(isIt: (preset: Preset) => boolean): Preset | undefined {
  return Object.values<Preset[]>(PRESETS).flat().find(isIt);
}
