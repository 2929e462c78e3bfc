import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  resolveLanguage,
  SYSTEM_LANGUAGE,
  type Language,
} from '@/i18n/languages';
import { RadioRow } from '@/ui/radio-row';
import { RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { spacing } from '@/ui/theme';
import { useSaveFailureToast } from '@/ui/toast';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const deviceLanguage = resolveLanguage(services.getDeviceLanguageTags());
  return (
    <Screen variant="stack" title={t('language.title')}>
      <View role="radiogroup" style={styles.groups}>
        <RowGroup>
          <LanguageRow
            value={SYSTEM_LANGUAGE}
            title={t('language.system')}
            description={LANGUAGE_NAMES[deviceLanguage]}
          />
        </RowGroup>
        <RowGroup>
          {LANGUAGES.map((language) => (
            <LanguageRow
              key={language}
              value={language}
              title={LANGUAGE_NAMES[language]}
              description={t(`language.names.${language}`)}
            />
          ))}
        </RowGroup>
      </View>
    </Screen>
  );
}

interface LanguageRowProps {
  value: Language | typeof SYSTEM_LANGUAGE;
  title: string;
  description: string;
}

function LanguageRow({ value, title, description }: LanguageRowProps): ReactElement {
  const { settings } = useRuntime();
  const isSelected = useStore(settings, (state) => state.language === value);
  const reportSaveFailure = useSaveFailureToast();

  return (
    <RadioRow
      title={title}
      description={description}
      isSelected={isSelected}
      onSelect={() => settings.update({ language: value }).catch(reportSaveFailure)}
    />
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.sm },
});
