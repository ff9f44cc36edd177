/** Runs another layer's code. If that throws, the sockets and the other listeners carry on. */
export function shield(action: () => void): void {
  try {
    action();
  } catch (error) {
    console.error(error);
  }
}
