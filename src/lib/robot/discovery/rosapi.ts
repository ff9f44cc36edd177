/* What the app asks rosapi. Never /rosapi/action_type: it ends the rosapi process. */
import { z } from 'zod';

import type { Question } from './questions';

const names = z.array(z.string());
const knownType = z.object({ type: z.string().min(1) }).transform(({ type }) => type);

export const TOPICS: Question<ReadonlyMap<string, string>> = {
  service: '/rosapi/topics',
  type: 'rosapi_msgs/srv/Topics',
  answer: z
    .object({ topics: names, types: names })
    .transform(({ topics, types }) => new Map(topics.map((name, at) => [name, types[at] ?? '']))),
};

export const SERVICES: Question<string[]> = {
  service: '/rosapi/services',
  type: 'rosapi_msgs/srv/Services',
  answer: z.object({ services: names }).transform(({ services }) => services),
};

export const ACTIONS: Question<string[]> = {
  service: '/rosapi/action_servers',
  type: 'rosapi_msgs/srv/GetActionServers',
  answer: z.object({ action_servers: names }).transform((values) => values.action_servers),
};

export function typeOfTopic(topic: string): Question<string> {
  const type = 'rosapi_msgs/srv/TopicType';
  return { service: '/rosapi/topic_type', type, args: { topic }, answer: knownType };
}

export function typeOfService(service: string): Question<string> {
  const type = 'rosapi_msgs/srv/ServiceType';
  return { service: '/rosapi/service_type', type, args: { service }, answer: knownType };
}

export function publishersOf(topic: string): Question<string[]> {
  return {
    service: '/rosapi/publishers',
    type: 'rosapi_msgs/srv/Publishers',
    args: { topic },
    answer: z.object({ publishers: names }).transform(({ publishers }) => publishers),
  };
}

export function anyoneListensTo(topic: string): Question<boolean> {
  return {
    service: '/rosapi/subscribers',
    type: 'rosapi_msgs/srv/Subscribers',
    args: { topic },
    answer: z.object({ subscribers: names }).transform(({ subscribers }) => subscribers.length > 0),
  };
}
