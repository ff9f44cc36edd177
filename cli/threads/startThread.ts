import { createRequire } from 'node:module';
import { extname, join } from 'node:path';
import { parentPort, Worker } from 'node:worker_threads';

type Methods = Record<string, (...args: never[]) => unknown>;

/** A thread's methods, as they are called from outside it. */
export type Remote<Own extends Methods> = {
  [Name in keyof Own]: (...args: Parameters<Own[Name]>) => Promise<Awaited<ReturnType<Own[Name]>>>;
};

type Call = { id: number; name: string; args: never[] };
type Reply = { id: number } & ({ value: unknown } | { error: unknown });

/** Each thread would otherwise keep room for as much garbage as a whole program. */
const YOUNG_HEAP_MB = 4;

/** For a thread's own file. */
export function serveMethods(methods: Methods): void {
  async function answer({ id, name, args }: Call): Promise<void> {
    try {
      parentPort!.postMessage({ id, value: await methods[name]!(...args) } satisfies Reply);
    } catch (error) {
      parentPort!.postMessage({ id, error } satisfies Reply);
    }
  }
  parentPort!.on('message', (call: Call) => void answer(call));
}

/**
 * `name` is a file beside this one, in a checkout as in the package. The thread starts at the
 * first call, and again after a crash. It keeps the program alive only while a call is open.
 */
export function startThread<Own extends Methods>(name: string, mostHeapMb?: number): Remote<Own> {
  const extension = extname(__filename);
  const loader = extension === '.ts' ? createRequire(__filename).resolve('tsx/cjs') : null;
  const waiting = new Map<number, (reply: Reply) => void>();
  let worker: Worker | null = null;
  let lastId = 0;

  function settle(reply: Reply): void {
    waiting.get(reply.id)?.(reply);
    waiting.delete(reply.id);
    if (waiting.size === 0) worker?.unref();
  }

  function start(): Worker {
    const resourceLimits = {
      maxYoungGenerationSizeMb: YOUNG_HEAP_MB,
      maxOldGenerationSizeMb: mostHeapMb,
    };
    const options = { execArgv: loader ? ['--require', loader] : [], resourceLimits };
    return new Worker(join(__dirname, name + extension), options)
      .on('message', settle)
      .on('error', (error) => {
        worker = null;
        for (const id of waiting.keys()) settle({ id, error });
      });
  }

  const call = (method: string | symbol, args: unknown[]): Promise<unknown> =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, (reply) =>
        'error' in reply ? reject(reply.error as Error) : resolve(reply.value),
      );
      worker ??= start();
      worker.ref();
      worker.postMessage({ id: lastId, name: method, args });
    });
  return new Proxy({} as Remote<Own>, {
    get:
      (_target, method) =>
      (...args: unknown[]) =>
        call(method, args),
  });
}
