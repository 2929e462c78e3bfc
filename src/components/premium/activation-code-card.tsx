import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { ActionBar } from '@/ui/action-bar';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { useToast } from '@/ui/toast';

/** Restores the groups of four in which the operator issues a token. */
function formatActivationCode(purchaseToken: string): string {
  return purchaseToken.replace(/.{4}(?=.)/g, '$&-');
}

export function ActivationCodeCard({ purchaseToken }: { purchaseToken: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const activationCode = formatActivationCode(purchaseToken);
  // TalkBack would read the groups as words and numbers.
  const spelledCode = [...purchaseToken].join(' ');

  function reportFailure(): void {
    showToast(t('activationCode.exportFailed'), 'error');
  }

  function copyCode(): void {
    setStringAsync(activationCode)
      .then(() => showToast(t('activationCode.copied'), 'success'))
      .catch(reportFailure);
  }

  function shareCode(): void {
    Share.share({ message: activationCode }).catch(reportFailure);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="label" color="textTertiary">
          {t('activationCode.title')}
        </Text>
        <Text selectable aria-label={spelledCode} variant="headerTitle" style={styles.code}>
          {activationCode}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('activationCode.keepSafe')}
        </Text>
      </View>
      <ActionBar
        actions={[
          { label: t('activationCode.share'), onPress: shareCode },
          { label: t('activationCode.copy'), onPress: copyCode },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxs },
  texts: { gap: spacing.xxs, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  code: { letterSpacing: 1 },
});
