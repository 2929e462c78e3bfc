import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';

// Shared, so that a component knows the setting on its first render.
const reducedMotionStore = createStore(() => false);

function setReducedMotion(isEnabled: boolean): void {
  reducedMotionStore.setState(isEnabled);
}

void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);

export function useReducedMotion(): boolean {
  return useStore(reducedMotionStore);
}
