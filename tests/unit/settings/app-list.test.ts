import { APPLICATION_ID } from '@/config/application-id';
import { indexApps, searchApps } from '@/settings/app-list';

import { SAMPLE_APPS } from '../../../dev/fakes/sample-apps';

const ADDED_AT = '2027-01-01T00:00:00.000Z';

function createApp(label: string, packageName = `org.test.${label}`) {
  return { label, packageName, iconUri: null, addedAt: ADDED_AT };
}

const getLabels = (apps: { label: string }[]) => apps.map((app) => app.label);

describe('indexApps', () => {
  test('sorts by label, whatever the case, accents and number length', () => {
    const apps = ['Zoo', 'Éclair', 'apple', 'Game 10', 'Game 9'].map((label) => createApp(label));

    expect(getLabels(indexApps(apps, [], 'en'))).toEqual([
      'apple',
      'Éclair',
      'Game 9',
      'Game 10',
      'Zoo',
    ]);
  });

  test('never lists Tern', () => {
    const tern = createApp('Tern VPN', APPLICATION_ID);

    expect(indexApps([tern], [tern], 'en')).toEqual([]);
  });

  test('lists an excluded app that is no longer launchable', () => {
    const [bank, taxi] = [createApp('Bank'), createApp('Taxi')];

    expect(indexApps([bank], [bank, taxi], 'en')).toMatchObject([
      { label: 'Bank', isLaunchable: true },
      { label: 'Taxi', isLaunchable: false },
    ]);
  });
});

describe('searchApps', () => {
  const apps = indexApps([...SAMPLE_APPS, createApp('카카오톡')], [], 'en');

  test.each([
    ['cafe', ['Café Rewards']],
    ['  CAFÉ  rew ', ['Café Rewards']],
    ['카카', ['카카오톡']],
    ['example.bank', ['Bank']],
    ['com', []],
    ['.*', []],
  ])('the query "%s" finds %j', (query, expectedLabels) => {
    expect(getLabels(searchApps(apps, query))).toEqual(expectedLabels);
  });

  test.each([
    ['us bank', 'U.S. Bank'],
    ['mcdonalds', "McDonald's"],
    ['att', 'myAT&T'],
    ['yapi', 'Yapı Kredi'],
    ['maps google', 'Google Maps'],
  ])('the query "%s" finds the app %s', (query, label) => {
    const listedApps = indexApps([createApp(label, 'org.test.app')], [], 'en');

    expect(getLabels(searchApps(listedApps, query))).toEqual([label]);
  });

  test('a blank query finds every app', () => {
    expect(searchApps(apps, ' ')).toEqual(apps);
  });
});
