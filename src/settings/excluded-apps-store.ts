import { z } from 'zod/v3';

import {
  createPersistentStore,
  type KeyValueStorage,
  type PersistentStore,
} from '@/storage/persistent-store';

const excludedAppSchema = z.object({
  packageName: z.string().min(1),
  label: z.string(),
  addedAt: z.string().datetime(),
});

export type ExcludedApp = z.infer<typeof excludedAppSchema>;
export type ExcludedAppsStore = PersistentStore<{ apps: ExcludedApp[] }>;

export function createExcludedAppsStore(storage: KeyValueStorage): ExcludedAppsStore {
  return createPersistentStore(storage, {
    key: 'tern.excludedApps',
    version: 1,
    schema: z.object({ apps: z.array(excludedAppSchema) }),
    defaultValue: { apps: [] },
  });
}
