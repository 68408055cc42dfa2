import { router } from 'expo-router';

/** Goes to `fallbackHref` when a deep link opened the screen and there is no history. */
export function navigateBack(fallbackHref = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
