import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useLanguage } from '@/hooks/use-language';
import { useRuntime } from '@/hooks/use-runtime';
import type { InstalledApp } from '@/native/system-integration';
import { includesPackage, indexApps, searchApps, type ListedApp } from '@/settings/app-list';
import { EmptyState } from '@/ui/empty-state';
import { scrollContainerProps } from '@/ui/screen';
import { SectionHeader } from '@/ui/section';
import { spacing } from '@/ui/theme';

import { AppRow } from './app-row';
import { Introduction } from './introduction';

interface AppSectionListProps {
  installedApps: InstalledApp[];
  query: string;
}

export function AppSectionList({ installedApps, query }: AppSectionListProps): ReactElement {
  const language = useLanguage();
  const { excludedApps } = useRuntime();
  // The sections keep the exclusions that the screen opened with, so a pressed row never moves.
  const [initialExcludedApps] = useState(() => excludedApps.getState().apps);
  const apps = useMemo(
    () => indexApps(installedApps, initialExcludedApps, language),
    [installedApps, initialExcludedApps, language],
  );

  const matchingApps = searchApps(apps, query);
  const sections = [true, false]
    .map((isExcluded) => ({
      key: isExcluded ? 'excluded' : 'protected',
      isExcluded,
      data: matchingApps.filter(
        (app) => includesPackage(initialExcludedApps, app.packageName) === isExcluded,
      ),
    }))
    .filter((section) => section.data.length > 0);

  return (
    <SectionList
      // A new query starts at the top, and renders one screenful rather than the whole window.
      key={query}
      {...scrollContainerProps}
      sections={sections}
      keyExtractor={(app) => app.packageName}
      initialNumToRender={14}
      windowSize={11}
      ListHeaderComponent={query === '' ? <Introduction /> : null}
      ListEmptyComponent={<EmptyList hasApps={apps.length > 0} />}
      renderSectionHeader={({ section }) => (
        <AppSectionHeader isExcluded={section.isExcluded} apps={section.data} />
      )}
      renderItem={({ item, index, section }) => (
        <AppRow
          app={item}
          isInExcludedSection={section.isExcluded}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
    />
  );
}

interface AppSectionHeaderProps {
  isExcluded: boolean;
  apps: ListedApp[];
}

/** Once a row differs from the rest of its section, the title makes no claim about protection. */
function AppSectionHeader({ isExcluded, apps }: AppSectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const hasChanged = useStore(useRuntime().excludedApps, (state) =>
    apps.some((app) => includesPackage(state.apps, app.packageName) !== isExcluded),
  );
  const name = isExcluded ? 'excludedSection' : 'protectedSection';
  const title = hasChanged
    ? t(`splitTunnel.changed.${name}`)
    : t(`splitTunnel.${name}`, { appCount: apps.length });
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader title={title} />
    </View>
  );
}

function EmptyList({ hasApps }: { hasApps: boolean }): ReactElement {
  const { t } = useTranslation();
  const reason = hasApps ? 'noMatch' : 'noApps';
  return (
    <EmptyState
      icon={hasApps ? SearchX : Package}
      title={t(`splitTunnel.${reason}.title`)}
      message={t(`splitTunnel.${reason}.message`)}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.md },
});
