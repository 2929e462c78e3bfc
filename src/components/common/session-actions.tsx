import Shuffle from 'lucide-react-native/icons/shuffle';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useChangeServerAction, useSnoozeAction } from '@/hooks/use-session-actions';
import { PillButton } from '@/ui/pill-button';
import { spacing } from '@/ui/theme';

/** Snooze and Change server. Renders nothing unless connected. */
export function SessionActions({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const snoozeAction = useSnoozeAction();
  const changeServerAction = useChangeServerAction();
  if (!changeServerAction) {
    return null;
  }
  return (
    <View style={[styles.actions, style]}>
      {snoozeAction && <PillButton icon={Timer} {...snoozeAction} />}
      <PillButton icon={Shuffle} {...changeServerAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
});
