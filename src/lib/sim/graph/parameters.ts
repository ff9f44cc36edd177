/* A node's parameter services. */
import { z } from 'zod';

import { type Service, service } from './graph';
import { fields } from './schemas';

type Parameter = boolean | { integer: number } | { double: number } | string[];
type ReadParameters = () => Record<string, Parameter>;

const NOT_SET = {
  bool_value: false,
  integer_value: 0,
  double_value: 0,
  string_value: '',
  byte_array_value: [],
  bool_array_value: [],
  integer_array_value: [],
  double_array_value: [],
  string_array_value: [],
};

function valueOf(parameter: Parameter): object {
  if (typeof parameter === 'boolean') return { type: 1, ...NOT_SET, bool_value: parameter };
  if (Array.isArray(parameter)) return { type: 9, ...NOT_SET, string_array_value: parameter };
  if ('integer' in parameter) return { type: 2, ...NOT_SET, integer_value: parameter.integer };
  return { type: 3, ...NOT_SET, double_value: parameter.double };
}

const names = z.array(z.string()).default([]);

export function getParameters(read: ReadParameters): Service {
  return service('rcl_interfaces/srv/GetParameters', fields({ names }), (request, respond) => {
    const known = new Map(Object.entries(read()));
    const found = request.names.map((name) => known.get(name)).filter((each) => each !== undefined);
    // One unknown name empties the whole answer.
    respond({ values: found.length === request.names.length ? found.map(valueOf) : [] });
  });
}

export function listParameters(read: ReadParameters): Service {
  const request = fields({ prefixes: names, depth: z.int().default(0) });
  return service('rcl_interfaces/srv/ListParameters', request, (_, respond) =>
    respond({ result: { names: Object.keys(read()), prefixes: [] } }),
  );
}
