const isPossible = 'serviceWorker' in navigator && !__DEV__;

/** Keeps the app's files on the device. A new version waits, so that nothing reloads under someone's finger. */
export function installOffline(onUpdate: (apply: () => void) => void): void {
  if (!isPossible) return;
  const offer = (worker: ServiceWorker | null) => {
    if (worker?.state !== 'installed' || !navigator.serviceWorker.controller) return;
    onUpdate(() => {
      navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
      worker.postMessage({ type: 'SKIP_WAITING' });
    });
  };
  const register = async () => {
    const registration = await navigator.serviceWorker.register('/service-worker.js');
    offer(registration.waiting);
    registration.addEventListener('updatefound', () => {
      const worker = registration.installing;
      worker?.addEventListener('statechange', () => offer(worker));
    });
    // The first installation broke off, as it will on bad Wi-Fi.
    if (!registration.active) setTimeout(() => registration.active ?? installOffline(onUpdate), 30_000);
  };
  register().catch(() => setTimeout(() => installOffline(onUpdate), 30_000));
}

/** False where the browser cannot start the app without a network: on a plain-HTTP address. */
export const whenReadyOffline = async (): Promise<boolean> =>
  isPossible && Boolean(await navigator.serviceWorker.ready);
