import { z } from 'zod/v3';

import {
  createPersistentStore,
  type PersistentStore,
  type StorageServices,
} from '@/storage/persistent-store';
import { createLenientArraySchema } from '@/storage/record-format';

const excludedAppSchema = z.object({
  packageName: z.string().min(1),
  label: z.string(),
  addedAt: z.string().datetime(),
});

export type ExcludedApp = z.infer<typeof excludedAppSchema>;
export type ExcludedAppsStore = PersistentStore<{ apps: ExcludedApp[] }>;

export function createExcludedAppsStore(services: StorageServices): ExcludedAppsStore {
  return createPersistentStore(services, {
    key: 'tern.excludedApps',
    version: 1,
    schema: z.object({ apps: createLenientArraySchema(excludedAppSchema) }),
    defaultValue: { apps: [] },
  });
}
