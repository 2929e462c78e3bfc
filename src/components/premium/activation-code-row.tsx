import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/theme';
import { useToast } from '@/ui/toast';
import { useLargeText } from '@/ui/use-large-text';

const MASK = '•••• •••• •••• ••••';
const VISIBLE_CHARACTER_COUNT = 4;

/** Restores the groups of four in which the operator issues a token. */
function formatActivationCode(purchaseToken: string): string {
  return purchaseToken.replace(/.{4}(?=.)/g, '$&-');
}

/** Masked until the user asks, because anyone who reads the code can use the subscription. */
export function ActivationCodeRow({ purchaseToken }: { purchaseToken: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isLargeText = useLargeText();
  const [isRevealed, setIsRevealed] = useState(false);
  const visibleText = isRevealed ? purchaseToken : purchaseToken.slice(-VISIBLE_CHARACTER_COUNT);
  // TalkBack would read the groups as words and numbers.
  const spelling = [...visibleText].join(' ');
  const spokenCode = isRevealed ? spelling : t('activationCode.maskedCode', { ending: spelling });

  function copyCode(): void {
    setStringAsync(formatActivationCode(purchaseToken))
      .then(() => showToast(t('activationCode.copied'), 'success'))
      .catch(() => showToast(t('activationCode.copyFailed'), 'error'));
  }

  return (
    <View style={styles.row}>
      {!isLargeText && <Icon icon={KeyRound} color="accent" />}
      <View
        accessible
        aria-label={`${t('activationCode.yourCode')}, ${spokenCode}`}
        style={[styles.texts, !isLargeText && styles.textsBesideIcon]}
      >
        {isRevealed ? (
          <Text variant="rowTitle">{formatActivationCode(purchaseToken)}</Text>
        ) : (
          <View style={styles.maskedCode}>
            <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="clip" style={styles.mask}>
              {MASK}
            </Text>
            <Text variant="rowTitle">{visibleText}</Text>
          </View>
        )}
        <Text variant="caption" color="textTertiary">
          {t('activationCode.yourCode')}
        </Text>
      </View>
      <View style={!isLargeText && styles.buttons}>
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          size={20}
          label={t(isRevealed ? 'activationCode.hide' : 'activationCode.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
        <IconButton icon={Copy} size={20} label={t('activationCode.copy')} onPress={copyCode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: 2,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  textsBesideIcon: { paddingLeft: spacing.md },
  maskedCode: { flexDirection: 'row', gap: spacing.xxs },
  mask: { flexShrink: 1, letterSpacing: -1 },
  buttons: { flexDirection: 'row' },
});
