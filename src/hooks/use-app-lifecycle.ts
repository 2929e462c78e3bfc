import { focusManager } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from './use-runtime';

/** Keeps the runtime current while the screens are mounted. Call it once the runtime is ready. */
export function useAppLifecycle(): void {
  const { connection, serverList, i18n } = useRuntime();
  const network = useStore(connection.store, (state) => state.network);
  const deviceLocales = useLocales();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  useEffect(() => {
    void i18n.changeLanguage();
  }, [deviceLocales, i18n]);

  useEffect(() => {
    void serverList.refreshIfStale();
  }, [network.networkId, network.status, network.isValidated, serverList]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        void i18n.changeLanguage();
        void serverList.refreshIfStale();
      }
    });
    return () => subscription.remove();
  }, [i18n, serverList]);
}
