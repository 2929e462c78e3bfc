import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { useRuntime } from '@/hooks/use-runtime';
import { useColors } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { useReducedMotion } from '@/ui/use-reduced-motion';

export { AppErrorScreen as ErrorBoundary } from '@/screens/app-error-screen';

/** Puts the tabs beneath a screen that a deep link opens, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade' } as const;

void preventAutoHideAsync();

function createQueryClient(): QueryClient {
  // Screens offer Retry themselves, and some queries read the device rather than the network.
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}

export default function RootLayout(): ReactElement {
  const { i18n } = useRuntime();
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <RuntimeLoader>
            <ToastHost>
              <RootStack />
            </ToastHost>
          </RuntimeLoader>
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, behind the splash screen, until the stored settings have loaded. */
function RuntimeLoader({ children }: PropsWithChildren): ReactNode {
  const { ready } = useRuntime();
  const { isSuccess } = useQuery({
    queryKey: ['runtimeReady'],
    queryFn: () => ready.then(() => true),
    staleTime: Infinity,
    throwOnError: true,
  });
  return isSuccess ? children : null;
}

function RootStack(): ReactElement {
  const { config } = useRuntime().services;
  const { background } = useColors();
  const animation = useReducedMotion() ? 'none' : 'default';
  useAppLifecycle();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="snooze" options={SHEET_OPTIONS} />
        <Stack.Protected guard={config.speedTest !== null}>
          <Stack.Screen name="speed-test" />
        </Stack.Protected>
        <Stack.Protected guard={config.premium !== null}>
          <Stack.Screen name="premium" />
          <Stack.Screen name="activation-code" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
