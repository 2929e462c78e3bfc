import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from './action-bar';
import type { Action } from './button';
import { Text } from './text';
import { spacing } from './theme';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, action && styles.headerWithAction]}>
      <Text role="heading" variant="label" color="textTertiary" style={styles.title}>
        {title}
      </Text>
      {action && <ActionBar actions={[action]} />}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  // The action's touch target supplies the spacing.
  headerWithAction: { marginTop: -spacing.sm, marginRight: -spacing.xs, paddingBottom: 0 },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xxs },
  content: { gap: spacing.xs },
});
