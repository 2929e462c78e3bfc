/** Returns the page `privacy` below `helpUrl`, whose query string is kept. */
export function getPrivacyPolicyUrl(helpUrl: string): string {
  const url = new URL(helpUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/privacy');
  return url.toString();
}
