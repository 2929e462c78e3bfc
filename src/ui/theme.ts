import { useColorScheme, type TextStyle } from 'react-native';

/** Appends an alpha channel to a `#RRGGBB` color. */
export function withOpacity(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

const darkColors = {
  background: '#0E1417',
  surface: '#171E22',
  surfacePressed: '#212A2F',
  textPrimary: '#F1F5F6',
  textSecondary: '#B5C0C4',
  textTertiary: '#93A2A8',
  divider: withOpacity('#F1F5F6', 0.09),
  border: withOpacity('#F1F5F6', 0.17),
  scrim: withOpacity('#000000', 0.64),
  accent: '#45D6E6',
  onAccent: '#03171A',
  inverseAccent: '#06717F',
  // Darker than the accent, because expo-checkbox's mark is always white.
  checkboxFill: '#1294A4',
  success: '#56D9A8',
  warning: '#F2C86B',
  warningFill: '#F2C86B',
  onWarningFill: '#2B1D00',
  error: '#FF9AA6',
  premium: '#F2C86B',
  premiumFill: '#F2C86B',
  onPremiumFill: '#2B1D00',
  mapSea: '#0C2029',
  mapLand: '#1B3843',
  mapBorder: '#2C515E',
};

type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

const lightColors: ThemeColors = {
  background: '#F3F7F8',
  surface: '#FFFFFF',
  surfacePressed: '#E6EEF0',
  textPrimary: '#0F1D22',
  textSecondary: '#40545B',
  textTertiary: '#566A71',
  divider: withOpacity('#0F1D22', 0.09),
  border: withOpacity('#0F1D22', 0.17),
  scrim: withOpacity('#0F1D22', 0.48),
  accent: '#06717F',
  onAccent: '#FFFFFF',
  inverseAccent: '#45D6E6',
  checkboxFill: '#06717F',
  success: '#0A7350',
  warning: '#835A00',
  warningFill: '#EBAA24',
  onWarningFill: '#2B1D00',
  error: '#B3273C',
  premium: '#835A00',
  premiumFill: '#F0BE4F',
  onPremiumFill: '#2B1D00',
  mapSea: '#CDE6EC',
  mapLand: '#FAFDFD',
  mapBorder: '#B4D0D7',
};

export const palettes = { dark: darkColors, light: lightColors };

export function useColors(): ThemeColors {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const radius = { field: 14, card: 18, dialog: 28, round: 999 };

export const sizes = {
  touchTarget: 48,
  button: 52,
  row: 68,
  denseRow: 60,
  compactRow: 60,
  badge: 40,
  icon: 22,
  iconStroke: 1.75,
  maxContentWidth: 600,
};

export const opacity = { selected: 0.08, tint: 0.14, outline: 0.4, disabled: 0.45, pressed: 0.75 };

export const typography = {
  display: { fontSize: 48, lineHeight: 56, fontWeight: '500' },
  screenTitle: { fontSize: 28, lineHeight: 36, fontWeight: '500' },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: '500' },
  wordmark: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: 8 },
  cardTitle: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  headerTitle: { fontSize: 18, lineHeight: 24, fontWeight: '500' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  input: { fontSize: 16 },
  body: { fontSize: 15, lineHeight: 22 },
  action: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  code: { fontSize: 12, lineHeight: 18, fontFamily: 'monospace' },
  smallLabel: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;
