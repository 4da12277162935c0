import { onReconnectOrForeground } from '@/adapters/network/network';

/**
 * Lets the app open with no signal. A release that was fetched earlier takes over here, before
 * anything is on screen, and so never in the middle of a form.
 */
export async function startServiceWorker() {
  // Browsers offer it only over HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  // With site data blocked, the app runs without a worker.
  const waiting = (await serviceWorker.getRegistration().catch(() => undefined))?.waiting;
  if (waiting && serviceWorker.controller) {
    waiting.postMessage({ type: 'SKIP_WAITING' });
    await new Promise((taken) => serviceWorker.addEventListener('controllerchange', taken));
    return new Promise<never>(() => location.reload());
  }

  const lookForRelease = async () => (await serviceWorker.register('/service-worker.js')).update();
  const inBackground = () => void Promise.allSettled([lookForRelease()]);
  inBackground();
  onReconnectOrForeground(inBackground);
}
