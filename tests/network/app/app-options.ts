export const ROOT_CERTIFICATE_PATH = '/run/root-certificate.pem';

/** A second Linux user stands in for an installed browser. */
export const BROWSER_APP = { packageName: 'org.example.browser', uid: 61000 };

export interface AppOptions {
  /** Shortens each reconnect delay to 100 ms, and no other timer. */
  hasShortBackoff?: boolean;
}
