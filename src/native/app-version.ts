import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';

/** The installed package's version, or the configured one where there is no package. */
export function getAppVersion(): string | undefined {
  return nativeApplicationVersion ?? Constants.expoConfig?.version;
}
