/* How this robot's Nav2 docking server differs from the stock one. */
import { z } from 'zod';

import type { Live } from '../../base/live';
import { inNamespace } from '../../model/profile';
import type { Catalog } from '../discovery/catalog';
import { createQuestions, type Question } from '../discovery/questions';
import type { PartContext } from '../partContext';

/** The server's own flag up to Jazzy, and from Kilted on a parameter of each dock plugin. */
const DIRECTION = /^dock_backwards$|\.dock_direction$/;
const PACKAGES = { stock: 'nav2_msgs/', humble: 'opennav_docking_msgs/' };

const ROS_DISTRO: Question<string> = {
  service: '/rosapi/get_ros_version',
  type: 'rosapi_msgs/srv/GetROSVersion',
  answer: z.object({ distro: z.string() }).transform(({ distro }) => distro),
};

const namesSchema = z
  .object({ result: z.object({ names: z.array(z.string()) }) })
  .transform(({ result }) => result.names);

const valueSchema = z.object({
  bool_value: z.boolean().catch(false),
  string_value: z.string().catch(''),
});
const isBackwardSchema = z
  .object({ values: z.array(valueSchema) })
  .transform(({ values }) =>
    values.some((each) => each.bool_value || /^backward$/i.test(each.string_value)),
  );

export interface DockingServer {
  /** The names that a stock type may have on this robot, the likelier first. */
  typesFor(stockType: string): Promise<string[]>;
  /** False where the robot cannot say. */
  backsIn(): Promise<boolean>;
}

export function createDockingServer(context: PartContext, catalog: Live<Catalog>): DockingServer {
  const questions = createQuestions(context);

  /** A service that is listed is worth waiting for. */
  async function ask<Answer>(question: Question<Answer>): Promise<Answer | null> {
    const { services } = catalog.getState();
    if (services === null) return questions.askBriefly(question);
    return services.includes(question.service) ? questions.ask(question) : null;
  }

  const parameterService = (name: string): string =>
    inNamespace(context.profile, `/docking_server/${name}`);

  return {
    async typesFor(stockType) {
      const types = [stockType, stockType.replace(PACKAGES.stock, PACKAGES.humble)];
      return (await ask(ROS_DISTRO)) === 'humble' ? types.reverse() : types;
    },
    async backsIn() {
      const declared = await ask({
        service: parameterService('list_parameters'),
        type: 'rcl_interfaces/srv/ListParameters',
        answer: namesSchema,
      });
      // One at a time, since a name without a value empties the whole answer.
      for (const name of declared?.filter((each) => DIRECTION.test(each)) ?? ['dock_backwards']) {
        const isBackward = await ask({
          service: parameterService('get_parameters'),
          type: 'rcl_interfaces/srv/GetParameters',
          args: { names: [name] },
          answer: isBackwardSchema,
        });
        if (isBackward) return true;
      }
      return false;
    },
  };
}
