import { getPrivacyPolicyUrl } from '@/config/help-pages';

test.each([
  ['https://tern.example/help', 'https://tern.example/help/privacy'],
  ['https://tern.example/help/', 'https://tern.example/help/privacy'],
  ['https://help.tern.example', 'https://help.tern.example/privacy'],
  ['https://tern.example/help?from=app', 'https://tern.example/help/privacy?from=app'],
])('the privacy policy of %s is %s', (helpUrl, expectedUrl) => {
  expect(getPrivacyPolicyUrl(helpUrl)).toBe(expectedUrl);
});
