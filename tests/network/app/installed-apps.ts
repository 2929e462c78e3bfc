/** A Linux user stands in for each installed app. Tern itself runs as root. */
export interface InstalledApp {
  packageName: string;
  uid: number;
  isSystemApp: boolean;
}

/** Sends the client's traffic unless a test names another app. */
export const MAIL_APP = { packageName: 'org.example.mail', uid: 61000, isSystemApp: false };
export const BROWSER_APP = { packageName: 'org.example.browser', uid: 61001, isSystemApp: false };

export const SIGN_IN_APP = {
  packageName: 'com.google.android.captiveportallogin',
  uid: 61002,
  isSystemApp: true,
};

/** A downloaded app that has taken the name of the sign-in app of other phones. */
export const SPOOFED_SIGN_IN_APP = {
  packageName: 'com.android.captiveportallogin',
  uid: 61003,
  isSystemApp: false,
};

export const INSTALLED_APPS: InstalledApp[] = [
  MAIL_APP,
  BROWSER_APP,
  SIGN_IN_APP,
  SPOOFED_SIGN_IN_APP,
];
