import { screen } from '@testing-library/react-native';

import { renderApp } from './support/render-app';
import { removeOptionalGroups } from '../../dev/fakes/free-build';

const renderFreeBuild = (route: string) => renderApp({ route, prepare: removeOptionalGroups });

test.each([
  ['/settings', 'Kill switch'],
  ['/help', 'Recent activity'],
  ['/about', 'Who sees what'],
])('%s mentions nothing that the free build lacks', async (route, expectedText) => {
  await renderFreeBuild(route);

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(
    screen.queryByText(
      /speed test|^Premium$|A Premium server|What Premium sends|help center|privacy policy/i,
    ),
  ).toBeNull();
});

test('a link to the missing speed test opens Home', async () => {
  const { getPathname } = await renderFreeBuild('/speed-test');

  expect(getPathname()).toBe('/');
});
