import { router } from 'expo-router';

/** A screen that a link opened has nothing beneath it, and goes to the start screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
