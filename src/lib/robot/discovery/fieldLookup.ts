import { z } from 'zod';

import type { Catalog } from './catalog';
import type { Question, Questions } from './questions';
import type { Live } from '../../base/live';
import type { MessageField } from '../../model/messageFields';

const names = z.array(z.string());

const typedefSchema = z.object({
  type: z.string(),
  fieldnames: names,
  fieldtypes: names,
  /** -1 for a single value. */
  fieldarraylen: z.array(z.number()),
  examples: names,
});

type Typedef = z.output<typeof typedefSchema>;

function fieldsOf(typedef: Typedef, others: readonly Typedef[]): MessageField[] {
  const rest = others.filter((other) => other !== typedef);
  return typedef.fieldnames.map((name, index) => {
    const type = typedef.fieldtypes[index] ?? '';
    const inner = rest.find((other) => other.type === type);
    return {
      name,
      type,
      isList: typedef.fieldarraylen[index] !== -1,
      example: typedef.examples[index] ?? '',
      fields: inner ? fieldsOf(inner, rest) : null,
    };
  });
}

const detailsSchema = z
  .object({ typedefs: z.tuple([typedefSchema], typedefSchema) })
  .transform(({ typedefs }) => fieldsOf(typedefs[0], typedefs));

const INSTALLED_TYPES: Question<string[]> = {
  service: '/rosapi/interfaces',
  type: 'rosapi_msgs/srv/Interfaces',
  answer: z.object({ interfaces: names }).transform(({ interfaces }) => interfaces),
};

function detailsOf(type: string): Question<MessageField[]> {
  const [service, name] = type.includes('/srv/')
    ? ['service_request_details', 'ServiceRequestDetails']
    : type.includes('/action/')
      ? ['action_goal_details', 'ActionGoalDetails']
      : ['message_details', 'MessageDetails'];
  const answer = detailsSchema;
  return { service: `/rosapi/${service}`, type: `rosapi_msgs/srv/${name}`, args: { type }, answer };
}

/**
 * A question about a type that the robot lacks can end its rosapi process, so only installed types
 * are asked about. An answer is kept until the link is lost.
 */
export function createFieldLookup(
  { ask }: Questions,
  catalog: Live<Catalog>,
): (type: string) => Promise<MessageField[] | null> {
  const answers = new Map<string, Promise<unknown>>();
  catalog.subscribe(({ services }) => services ?? answers.clear());

  async function askOnce<Answer>(question: Question<Answer>): Promise<Answer | null> {
    if (!catalog.getState().services?.includes(question.service)) return null;
    const key = JSON.stringify([question.service, question.args]);
    if (!answers.has(key)) answers.set(key, ask(question));
    const answer = (await answers.get(key)) as Answer | null;
    if (answer === null) answers.delete(key);
    return answer;
  }

  return async (type) =>
    (await askOnce(INSTALLED_TYPES))?.includes(type) ? askOnce(detailsOf(type)) : null;
}
