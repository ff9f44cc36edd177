export function watchUncaught(onUncaught: (error: unknown) => void): void {
  // The browser's own notes, such as a ResizeObserver's, and an extension's errors carry none.
  window.addEventListener('error', ({ error }) => error != null && onUncaught(error));
  window.addEventListener('unhandledrejection', ({ reason }) => onUncaught(reason));
}
