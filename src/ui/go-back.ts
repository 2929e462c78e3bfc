import { router } from 'expo-router';

/** Pops the current screen, or replaces it with Home when it is the only one on the stack. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Shows Home, from another tab or from a screen above the tabs. */
export function goHome(): void {
  if (router.canDismiss()) {
    router.dismissTo('/');
  } else {
    router.navigate('/');
  }
}
