// Without the Android SDK nothing links the module's resources, so these tests resolve the references.
import { XML } from 'expo/config-plugins';

import {
  ANDROID_DIRECTORY,
  findCaptures,
  KOTLIN_DIRECTORY,
  listFiles,
  readKotlin,
  readSource,
  RESOURCE_DIRECTORY,
} from './module-sources';

const manifest = readSource(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
const xmlPaths = listFiles(ANDROID_DIRECTORY, /\.xml$/);
const xmlText = xmlPaths.map(readSource).join('\n');
const kotlinText = listFiles(KOTLIN_DIRECTORY, /\.kt$/).map(readSource).join('\n');

function getValueNames(path: string) {
  return findCaptures(readSource(path), /<(color|dimen|string) name="(\w+)"/g);
}

const definedResources = [
  ...listFiles(`${RESOURCE_DIRECTORY}/values`, /\.xml$/).flatMap(getValueNames),
  ...findCaptures(
    listFiles(RESOURCE_DIRECTORY, /\.\w+$/).join(),
    /(drawable|layout|xml)[\w-]*\/(\w+)\./g,
  ),
  ...findCaptures(xmlText, /"@\+(id)\/(\w+)"/g),
];

test.each(xmlPaths)('%s is well-formed', async (path) => {
  await expect(XML.parseXMLAsync(readSource(path))).resolves.toBeTruthy();
});

test.each([
  ['Kotlin', kotlinText, /(?<![\w.])R\.(\w+)\.(\w+)/g],
  ['XML', xmlText, /@(\w+)\/(\w+)/g],
  [
    'the config plugin',
    readSource('modules/vpn-engine/plugin/with-vpn-engine.ts'),
    /'@(\w+)\/(\w+)'/g,
  ],
])('each resource reference in %s resolves', (_source, text, referencePattern) => {
  const references = findCaptures(text, referencePattern);

  expect(references.filter((name) => !definedResources.includes(name))).toEqual([]);
});

test.each(
  findCaptures(
    manifest + readSource('modules/vpn-engine/expo-module.config.json'),
    /"app\.tern\.vpn\.engine\.(\w+)"/g,
  ),
)('%s is a public class with no constructor parameter', (className) => {
  expect(readKotlin(className)).toContain(`\nclass ${className} :`);
});

test('the tile is the only exported component, and only the system may bind it', () => {
  const exportedComponents = findCaptures(manifest, /(<[^>]+android:exported="true"[^>]*>)/g);

  expect(exportedComponents).toEqual([expect.stringContaining('BIND_QUICK_SETTINGS_TILE')]);
});

test('each color has a night value', () => {
  expect(getValueNames(`${RESOURCE_DIRECTORY}/values-night/colors.xml`)).toEqual(
    getValueNames(`${RESOURCE_DIRECTORY}/values/colors.xml`),
  );
});

test.each(['es', 'pt', 'fr', 'de', 'ru', 'ja', 'ko', 'zh'])(
  'each translatable string exists in language %s',
  (language) => {
    const getStringNames = (directory: string) =>
      findCaptures(readSource(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`), /name="(\w+)">/g);

    expect(getStringNames(`values-${language}`)).toEqual(getStringNames('values'));
  },
);
