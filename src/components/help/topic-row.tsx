import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/ui/action-bar';
import type { Action } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';
import { useNarrowWindow } from '@/ui/window-size';

export interface Topic {
  icon: LucideIcon;
  title: string;
  answer: string;
  /** The last action is the main one. */
  actions: Action[];
}

interface TopicRowProps {
  topic: Topic;
  isExpanded: boolean;
  onPress: () => void;
}

export function TopicRow({ topic, isExpanded, onPress }: TopicRowProps): ReactElement {
  const isLargeText = useLargeText();
  const isIndented = !useNarrowWindow() && !isLargeText;
  return (
    <>
      <Row
        aria-expanded={isExpanded}
        icon={topic.icon}
        title={topic.title}
        accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />}
        onPress={onPress}
      />
      {isExpanded && (
        <View style={[styles.body, isIndented && styles.indentedBody]}>
          <Text color="textSecondary" style={styles.answer}>
            {topic.answer}
          </Text>
          <ActionBar actions={topic.actions} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.xxs },
  indentedBody: { marginLeft: sizes.icon + spacing.md },
  answer: { paddingHorizontal: spacing.sm },
});
