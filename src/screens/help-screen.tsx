import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActivityList } from '@/components/help/activity-list';
import { HelpTopics } from '@/components/help/help-topics';
import { StorageNotice } from '@/components/settings/storage-notice';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';

/** Sends no request, because it is needed most when the phone is offline or traffic is blocked. */
export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      variant="stack"
      title={t('help.title')}
      footer={
        <Button label={t('help.report.open')} onPress={() => router.navigate('/problem-report')} />
      }
    >
      <StorageNotice />
      <HelpTopics />
      <Section title={t('help.recentActivity')}>
        <ActivityList />
        <Text variant="caption" color="textTertiary" style={styles.note}>
          {t('help.report.note')}
        </Text>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.xxs },
});
