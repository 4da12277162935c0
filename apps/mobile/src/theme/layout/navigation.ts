import { type Href, router } from 'expo-router';

/** Goes back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export function goBack(fallback: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
