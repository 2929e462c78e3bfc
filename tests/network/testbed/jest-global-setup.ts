import { buildLinuxHost } from '../app/linux-host';
import { checkTestbedPrerequisites } from './prerequisites';

interface TestFilters {
  testNamePattern?: string;
  testPathPattern: string;
}

export default async function prepareTestbed({ testNamePattern, testPathPattern }: TestFilters) {
  // Only the Premium tests use the database, and they name it themselves when it is missing.
  checkTestbedPrerequisites({ needsDatabase: !testNamePattern && !testPathPattern });
  await buildLinuxHost();
}
