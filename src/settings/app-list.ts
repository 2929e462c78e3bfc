import { APPLICATION_ID } from '@/config/application-id';
import { createSearchMatcher, normalizeSearchText } from '@/i18n/search-text';
import type { InstalledApp } from '@/native/system-integration';

import type { ExcludedApp } from './excluded-apps-store';

export interface ListedApp extends InstalledApp {
  /** False for an excluded app that was uninstalled, disabled or lost its launcher entry. */
  isLaunchable: boolean;
  searchLabel: string;
}

/**
 * Returns the apps sorted by label and prepared for `searchApps`. An excluded app is listed even
 * when it is no longer launchable, so that its exclusion can still be removed.
 */
export function indexApps(
  installedApps: InstalledApp[],
  excludedApps: ExcludedApp[],
  language: string,
): ListedApp[] {
  const launchablePackages = new Set(installedApps.map((app) => app.packageName));
  const missingApps = excludedApps
    .filter((app) => !launchablePackages.has(app.packageName))
    .map(({ packageName, label }) => ({ packageName, label, iconUri: null }));
  const collator = new Intl.Collator(language, { numeric: true });

  return [...installedApps, ...missingApps]
    .filter((app) => app.packageName !== APPLICATION_ID)
    .map((app) => ({
      ...app,
      isLaunchable: launchablePackages.has(app.packageName),
      searchLabel: normalizeSearchText(app.label),
    }))
    .sort((first, second) => collator.compare(first.label, second.label));
}

export function searchApps(apps: ListedApp[], query: string): ListedApp[] {
  const matchesQuery = createSearchMatcher(query);
  const packageQuery = query.trim().toLowerCase();
  // Without the dot, "co" or "and" would match nearly every package name.
  const isPackageQuery = packageQuery.includes('.');
  return apps.filter(
    (app) =>
      matchesQuery(app.searchLabel) ||
      (isPackageQuery && app.packageName.toLowerCase().includes(packageQuery)),
  );
}

export function includesPackage(apps: ExcludedApp[], packageName: string): boolean {
  return apps.some((app) => app.packageName === packageName);
}

/** Returns `apps` with or without `app`. Applying it twice gives the same result. */
export function setAppExclusion(
  apps: ExcludedApp[],
  app: ExcludedApp,
  isExcluded: boolean,
): ExcludedApp[] {
  const otherApps = apps.filter(({ packageName }) => packageName !== app.packageName);
  return isExcluded ? [...otherApps, app] : otherApps;
}
