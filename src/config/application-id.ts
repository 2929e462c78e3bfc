/** Tern's Android package name. */
export const APPLICATION_ID = 'app.tern.vpn';
