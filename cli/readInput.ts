const PLAIN_WORDS: Record<string, string> = {
  ENOENT: 'it does not exist',
  EISDIR: 'it is a folder',
  ENOTDIR: 'it is not a folder',
  EACCES: 'permission is denied',
};

/** Runs `read`, and names the path in whatever goes wrong. */
export function readInput<Value>(path: string, read: (path: string) => Value): Value {
  try {
    return read(path);
  } catch (cause) {
    const { code = '', message } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot use ${path}: ${PLAIN_WORDS[code] ?? message}`, { cause });
  }
}
