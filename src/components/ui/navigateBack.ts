import { router } from 'expo-router';

/** Goes to This Week when a deep link opened the screen and there is no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
