import { useQuery } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet } from 'react-native';

import { useRuntime } from '@/hooks/use-runtime';
import { createProblemReport } from '@/runtime/create-problem-report';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { useToast } from '@/ui/toast';

export function ProblemReportScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useToast();
  const { data: report } = useQuery({
    queryKey: ['problemReport'],
    queryFn: () => createProblemReport(runtime, `${Platform.OS} ${Platform.Version}`),
    // One report per visit, so that the shared text is the one that the user has read.
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  });

  function shareReport(message: string): void {
    Share.share({ title: t('help.report.title'), message }).catch(() =>
      showToast(t('help.report.shareFailed'), 'error'),
    );
  }

  return (
    <Screen
      variant="stack"
      title={t('help.report.title')}
      footer={
        report !== undefined && (
          <Button
            icon={Share2}
            label={t('help.report.share')}
            onPress={() => shareReport(report)}
          />
        )
      }
    >
      <Text color="textSecondary" style={styles.introduction}>
        {t('help.report.introduction')}
      </Text>
      <Card style={styles.preview}>
        <Text variant="code" color="textSecondary">
          {report}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xxs },
  preview: { flexGrow: 1, padding: spacing.md },
});
