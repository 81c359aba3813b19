export function watchNetwork(listener: { lost(): void; retry(): void }): void {
  window.addEventListener('offline', listener.lost);
  window.addEventListener('online', listener.retry);
  document.addEventListener('visibilitychange', () => document.hidden || listener.retry());
  if (!navigator.onLine) listener.lost();
}
