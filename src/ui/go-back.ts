import { router } from 'expo-router';

/** Leaves the current stack screen. A screen that has nothing beneath it leads to Home. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
