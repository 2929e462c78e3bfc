import connection from './connection.json';
import general from './general.json';
import help from './help.json';
import locations from './locations.json';
import premium from './premium.json';
import settings from './settings.json';
import speedTest from './speed-test.json';

export const pt = {
  ...connection,
  ...general,
  ...help,
  ...locations,
  ...premium,
  ...settings,
  ...speedTest,
};
