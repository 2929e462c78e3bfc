import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNoticeActions } from '@/hooks/use-notice-actions';
import { useSnoozeAction } from '@/hooks/use-session-actions';
import { useSystemOverrides } from '@/hooks/use-system-settings';
import { ActionBar } from '@/ui/action-bar';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { useCompactWindow } from '@/ui/window-size';

/** Says what an exclusion does, and what it cannot do. */
export function Introduction(): ReactElement {
  const { t } = useTranslation();
  const { isLockdownEnabled } = useSystemOverrides();
  const { openVpnSettings } = useNoticeActions();
  const snoozeAction = useSnoozeAction();
  const isCompact = useCompactWindow();
  return isLockdownEnabled ? (
    <Notice
      color="warning"
      title={t('splitTunnel.lockdown.title')}
      message={t('splitTunnel.lockdown.message')}
      actions={[openVpnSettings]}
    />
  ) : (
    <View style={styles.introduction}>
      <Text variant={isCompact ? 'caption' : 'body'} color="textSecondary">
        {t('splitTunnel.introduction')}
      </Text>
      <View style={styles.hint}>
        <Text variant="caption" color="textTertiary" style={styles.hintText}>
          {t('splitTunnel.detectionHint')}
        </Text>
        {snoozeAction && <ActionBar actions={[snoozeAction]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xxs },
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  hintText: { flexGrow: 1, flexBasis: 160 },
});
