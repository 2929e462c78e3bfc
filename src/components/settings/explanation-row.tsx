import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { InlineWarning } from '@/ui/inline-warning';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';

interface ExplanationRowProps {
  icon: LucideIcon;
  title: string;
  text: string;
  /** Beside the title, in the success color. */
  status?: string;
  warning?: string;
}

/** A row for a paragraph, which takes the full width at the body size. */
export function ExplanationRow({
  icon,
  title,
  text,
  status,
  warning,
}: ExplanationRowProps): ReactElement {
  const isLargeText = useLargeText();
  return (
    <View accessible style={styles.row}>
      <View style={styles.header}>
        {!isLargeText && <Icon icon={icon} color="accent" size={20} />}
        <Text variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        {status !== undefined && (
          <Text variant="action" color="success">
            {status}
          </Text>
        )}
      </View>
      <Text color="textSecondary">{text}</Text>
      {warning !== undefined && <InlineWarning text={warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
