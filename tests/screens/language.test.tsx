import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from './support/render-app';

async function selectOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}

test('lists the nine languages in their own names', async () => {
  const names = [
    'English',
    'Español',
    'Português',
    'Français',
    'Deutsch',
    'Русский',
    '日本語',
    '한국어',
    '简体中文',
  ];
  await renderApp({ route: '/language' });

  const languageOptions = screen.getAllByRole('radio').slice(1);

  names.forEach((name, index) =>
    expect(languageOptions[index]).toHaveTextContent(new RegExp(`^${name}`)),
  );
});

test('"Same as phone" is the default', async () => {
  await renderApp({ route: '/language' });

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Same as phone/);
});

test('a choice changes the language immediately', async () => {
  const { runtime } = await renderApp({ route: '/language' });

  await selectOption('Deutsch');

  expect(runtime.i18n.resolvedLanguage).toBe('de');
});

test('a choice shows in Settings after a restart', async () => {
  const { fakes } = await renderApp({ route: '/language' });

  await selectOption('한국어');
  screen.unmount();
  await renderApp({ route: '/settings', storage: fakes.storage });

  expect(screen.getByText('한국어')).toBeVisible();
});

test('"Same as phone" returns to the device language', async () => {
  const { runtime } = await renderApp({
    route: '/language',
    settings: { language: 'en' },
    languageTags: ['pt-BR'],
  });

  await selectOption('Same as phone');

  expect(runtime.i18n.resolvedLanguage).toBe('pt');
});
