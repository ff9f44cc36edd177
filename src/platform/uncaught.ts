interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

/** Left alone, an uncaught error ends a release build, and an unhandled rejection is never heard of. */
export function watchUncaught(onUncaught: (error: unknown) => void): void {
  const showRedBox = ErrorUtils.getGlobalHandler();
  const report = (error: unknown): void => {
    onUncaught(error);
    if (__DEV__) showRedBox(error, false);
  };
  ErrorUtils.setGlobalHandler(report);
  const { HermesInternal } = globalThis as { HermesInternal?: Hermes };
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => report(reason),
  });
}
