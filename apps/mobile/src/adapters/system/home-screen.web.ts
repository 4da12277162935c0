import type * as Native from './home-screen.native';

function phoneKind() {
  if (window.matchMedia('(display-mode: standalone)').matches) return null;
  // Only Safari on iOS and iPadOS has this property.
  if ('standalone' in navigator && navigator.maxTouchPoints > 0) return 'ios';
  return navigator.userAgent.includes('Android') ? 'android' : null;
}

export const homeScreenToJoin: typeof Native.homeScreenToJoin = phoneKind();

/** Without this, a browser that is short of room may clear flights that wait to be sent. */
export function askToKeepStorage() {
  if ('storage' in navigator) void navigator.storage.persist();
}
