import { Animated } from 'react-native';

/** Removes the browser's own drawing of inputs, and lets a finger scroll over a swipeable row. */
const STYLE_SHEET = `
  input { min-width: 0; outline: none; }
  input[type='checkbox'] + div {
    border-radius: inherit;
    background-position: center;
    background-repeat: no-repeat;
    background-size: 75%;
  }
  input[type='checkbox']:not(:checked) + div { background-color: transparent; }
  [style*='touch-action: none'] { touch-action: pan-y !important; }
`;

/** Makes the browser preview look and move as the phone does. */
export function applyBrowserAdjustments(): void {
  document.head.appendChild(document.createElement('style')).textContent = STYLE_SHEET;

  // react-native-web plays a loop only once if its animation asks for the native driver.
  const startTiming = Animated.timing;
  const timing: typeof startTiming = (value, config) =>
    startTiming(value, { ...config, useNativeDriver: false });
  Object.assign(Animated, { timing });
}
