import { checkSharedPrerequisites, checkTestbedPrerequisites } from './prerequisites';
import { buildLinuxHost } from '../app/linux-host';

interface TestFilters {
  testNamePattern?: string;
  testPathPattern: string;
}

export default async function prepareTestbed({ testNamePattern, testPathPattern }: TestFilters) {
  checkTestbedPrerequisites();
  // A filter may leave out the Premium tests, which alone use the database and report its absence.
  if (!testNamePattern && !testPathPattern) {
    checkSharedPrerequisites('postgresql');
  }
  await buildLinuxHost();
}
