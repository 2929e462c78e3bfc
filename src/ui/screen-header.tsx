import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { Text } from './text';
import { sizes, spacing } from './theme';

/** Headers do not scroll, and their titles are large already. */
const MAX_TITLE_SCALE = 1.3;

interface TabHeaderProps {
  title: string;
  accessory?: ReactNode;
}

export function TabHeader({ title, accessory }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

export function StackHeader({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stackHeader}>
      <IconButton
        icon={ChevronLeft}
        color="textPrimary"
        size={24}
        label={t('common.back')}
        onPress={goBack}
      />
      {title !== undefined && (
        <Text
          role="heading"
          variant="headerTitle"
          isCentered
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.stackTitle}
        >
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.sm,
    paddingTop: spacing.sm,
  },
  // The margin equals the back button's width, which centers the title.
  stackTitle: { flex: 1, marginRight: sizes.touchTarget },
});
