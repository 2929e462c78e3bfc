export const ROOT_CERTIFICATE_PATH = '/run/root-certificate.pem';

/** Outlives the app's process. */
export const APP_DATA_DIRECTORY = '/run/app-data';
