import { router } from 'expo-router';

/** Falls back to the home screen when the screen was opened by a link and has no screen below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/home');
}
