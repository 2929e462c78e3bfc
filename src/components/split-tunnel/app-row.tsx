import Package from 'lucide-react-native/icons/package';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import { joinDetails } from '@/i18n/format';
import { playToggleHaptic } from '@/native/haptics';
import { includesPackage, setAppExclusion, type ListedApp } from '@/settings/app-list';
import { getIsoTime } from '@/time/clock';
import { IconBadge } from '@/ui/badge';
import { Checkbox } from '@/ui/checkbox';
import { Divider, Row } from '@/ui/row';
import { radius, sizes, useColors } from '@/ui/theme';
import { useSaveFailureToast } from '@/ui/toast';

interface AppRowProps {
  app: ListedApp;
  isInExcludedSection: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/**
 * Subscribes to its own exclusion, so that a press renders one row. It is memoized because
 * `SectionList` renders every mounted item again whenever its window moves.
 */
export const AppRow = memo(function AppRow({
  app,
  isInExcludedSection,
  isFirst,
  isLast,
}: AppRowProps): ReactElement {
  const { packageName, label, iconUri } = app;
  const { t } = useTranslation();
  const colors = useColors();
  const { excludedApps, services } = useRuntime();
  const isExcluded = useStore(excludedApps, (state) => includesPackage(state.apps, packageName));
  const reportSaveFailure = useSaveFailureToast();

  function setExclusion(shouldExclude: boolean): void {
    playToggleHaptic();
    const excludedApp = { packageName, label, addedAt: getIsoTime(services.clock) };
    excludedApps
      .update(({ apps }) => ({ apps: setAppExclusion(apps, excludedApp, shouldExclude) }))
      .catch(reportSaveFailure);
  }

  function getDescription(): string {
    if (isExcluded !== isInExcludedSection) {
      return t(isExcluded ? 'splitTunnel.nowExcluded' : 'splitTunnel.nowProtected');
    }
    return app.isLaunchable ? packageName : t('splitTunnel.notFound');
  }

  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider />}
      <Row
        role="checkbox"
        aria-label={joinDetails([label, !app.isLaunchable && t('splitTunnel.notFound')])}
        aria-checked={isExcluded}
        leading={
          iconUri ? (
            <Image aria-hidden source={{ uri: iconUri }} fadeDuration={0} style={styles.icon} />
          ) : (
            <IconBadge icon={Package} color="textTertiary" />
          )
        }
        title={label}
        description={getDescription()}
        maxDescriptionLines={1}
        accessory={<Checkbox value={isExcluded} onValueChange={setExclusion} />}
        onPress={() => setExclusion(!isExcluded)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  icon: { width: sizes.badge, height: sizes.badge, borderRadius: sizes.badge / 4 },
});
