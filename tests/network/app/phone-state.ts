/** What the phone's operating system tells the app. The test sets it. */
export interface PhoneState {
  networks: PhysicalNetwork[];
  /** VPN consent when the process starts. The user accepts every dialog that is shown. */
  hasConsent: boolean;
  /** Setting this revokes the app's consent. */
  isOtherVpnActive: boolean;
  isAppInFront: boolean;
  /** Time that has passed for the app's timers and the phone's date, and for nothing else. */
  skippedMs: number;
  /** How far the phone's date is set ahead. */
  dateErrorMs: number;
}

/** Mirrors `PhysicalNetwork` in the core's session package. */
export interface PhysicalNetwork {
  id: string;
  isWifi: boolean;
  isCellular: boolean;
  hasSignal: boolean;
  isValidated: boolean;
  isCaptivePortal: boolean;
  isMetered: boolean;
  isOpenWifi: boolean;
}

export const DEFAULT_PHONE_STATE: PhoneState = {
  networks: [],
  hasConsent: true,
  isOtherVpnActive: false,
  isAppInFront: true,
  skippedMs: 0,
  dateErrorMs: 0,
};
