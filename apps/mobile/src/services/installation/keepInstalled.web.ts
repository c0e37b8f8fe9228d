import { Workbox } from 'workbox-window';

/**
 * Keeps the build on the device, so that it opens with no server. A newer one is fetched whole
 * in the background and offered; left alone, it takes over at the next start.
 */
export function keepInstalled(offer: (update: () => void) => void): void {
  // Browsers give plain HTTP no service worker.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/service-worker.js');
  // The first worker brings the build that is already running, even when an earlier load installed it.
  let isReplaceable = navigator.serviceWorker.controller !== null;
  function update(): void {
    isReplaceable = true;
    worker.messageSkipWaiting();
  }
  // Never unasked: a browser may hand over long after the start, in the middle of a form.
  worker.addEventListener('waiting', () => offer(update));
  worker.addEventListener('controlling', () => {
    if (isReplaceable) location.reload();
    isReplaceable = true;
  });
  // Either fails while the server is unreachable, and is tried again at the next visit.
  worker.register().catch(() => undefined);
  // An installed app is seldom started, and often brought back.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) worker.update().catch(() => undefined);
  });
}
