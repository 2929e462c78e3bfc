import { screen } from '@testing-library/react-native';

import { renderApp } from './support/render-app';

function renderWithoutOptionalSites(route: string) {
  return renderApp({
    route,
    prepare: (fakes) =>
      Object.assign(fakes, {
        config: { ...fakes.config, speedTest: null, helpUrl: null },
        speedTestClient: null,
      }),
  });
}

test.each([
  ['/settings', 'Kill switch'],
  ['/help', 'Recent activity'],
  ['/about', 'Who sees what'],
])('%s mentions no speed test or help site that the build lacks', async (route, expectedText) => {
  await renderWithoutOptionalSites(route);

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.queryByText(/speed test|help center|privacy policy/i)).toBeNull();
});

test('a link to the missing speed test opens Home', async () => {
  const { getPathname } = await renderWithoutOptionalSites('/speed-test');

  expect(getPathname()).toBe('/');
});
