const SETTLE_MS = 100;

/** Browsers offer locks only over HTTPS and on localhost. Elsewhere tabs may overlap. */
export async function inOneTabAtATime(name: string, work: () => Promise<void>) {
  await (window.isSecureContext ? navigator.locks.request(name, work) : work());
}

/** Calls back once after each burst of changes. Returns its own undo. */
export function onStoredByAnotherTab(listener: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const onStorage = () => {
    clearTimeout(timer);
    timer = setTimeout(listener, SETTLE_MS);
  };
  window.addEventListener('storage', onStorage);
  return () => {
    clearTimeout(timer);
    window.removeEventListener('storage', onStorage);
  };
}
