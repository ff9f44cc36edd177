/* Nav2 drives at its controller's speed, which has nothing to do with the profile's limit for the stick. */
import { z } from 'zod';

import type { Questions } from './questions';

/** As MPPI, DWB, Regulated Pure Pursuit (under two names) and the Graceful controller call it. */
const TOP_SPEED = /\.(vx_max|max_vel_x|desired_linear_vel|max_linear_vel|v_linear_max)$/;
const DEFAULT_CONTROLLER = 'FollowPath.';

const namesSchema = z
  .object({ result: z.object({ names: z.array(z.string()) }) })
  .transform(({ result }) => result.names);

const firstNumberSchema = z
  .object({
    values: z.array(
      z.object({ double_value: z.number(), double_array_value: z.array(z.number()) }),
    ),
  })
  .transform(({ values: [value] }) => value?.double_array_value[0] ?? value?.double_value);

/** Null where the robot cannot say. `offered` gives a service's full name, if the robot has it. */
export async function readCruisingSpeed(
  { askBriefly }: Questions,
  offered: (service: string) => string | null,
): Promise<number | null> {
  async function read(node: string, name: string | undefined): Promise<number | null> {
    const service = offered(`${node}/get_parameters`);
    if (!service || !name) return null;
    const type = 'rcl_interfaces/srv/GetParameters';
    const value = await askBriefly({
      service,
      type,
      args: { names: [name] },
      answer: firstNumberSchema,
    });
    return value && value > 0 ? value : null;
  }

  // Listed first, because asking for a name that a node lacks is a warning on the robot's console.
  const service = offered('/controller_server/list_parameters');
  if (!service) return null;
  const names = await askBriefly({
    service,
    type: 'rcl_interfaces/srv/ListParameters',
    answer: namesSchema,
  });
  const speeds = names?.filter((name) => TOP_SPEED.test(name)) ?? [];
  const name = speeds.find((each) => each.startsWith(DEFAULT_CONTROLLER)) ?? speeds[0];
  const topMps = await read('/controller_server', name);
  return topMps && Math.min(topMps, (await read('/velocity_smoother', 'max_velocity')) ?? Infinity);
}
