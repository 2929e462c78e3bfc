import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { advanceTime, renderApp } from './support/render-app';

const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx'))
  .map((path) => basename(path, '.tsx'))
  .filter((name) => /^[a-z]/.test(name))
  .map((name) => (name === 'index' ? '/' : `/${name}`));

test.each(ROUTES)('a free user on %s causes no operator request', async (route) => {
  const { fakes } = await renderApp({ route });

  await advanceTime(10_000);

  expect(fakes.operator.requests).toEqual([]);
});
