import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Tv from 'lucide-react-native/icons/tv';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Wordmark } from '@/components/common/wordmark';
import { ExplanationRow } from '@/components/settings/explanation-row';
import type { AppConfig } from '@/config/app-config';
import { getPrivacyPolicyUrl } from '@/config/help-pages';
import { useRuntime } from '@/hooks/use-runtime';
import { LinkRow, Row, RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { useWebPageOpener } from '@/ui/use-web-page-opener';

const OBSERVERS = [
  { name: 'network', icon: Wifi },
  { name: 'volunteers', icon: Users },
  { name: 'premium', icon: Crown, configGroup: 'premium' },
  { name: 'websites', icon: Globe },
] as const;

const NOTE_SECTIONS = [
  {
    name: 'freeServers',
    notes: [
      { name: 'volunteers', icon: Users },
      { name: 'logs', icon: ScrollText },
      { name: 'identity', icon: BadgeCheck },
    ],
  },
  {
    name: 'data',
    notes: [
      { name: 'freeMode', icon: UserX },
      { name: 'premium', icon: Crown, configGroup: 'premium' },
      { name: 'contacts', icon: ArrowLeftRight },
      { name: 'speedTest', icon: Gauge, configGroup: 'speedTest' },
      { name: 'helpSite', icon: LifeBuoy, configGroup: 'helpUrl' },
      { name: 'dns', icon: Search },
      { name: 'advertising', icon: MegaphoneOff },
    ],
  },
  {
    name: 'limits',
    notes: [
      { name: 'streaming', icon: Tv },
      { name: 'hotspot', icon: RadioTower },
      { name: 'blockedNetworks', icon: Ban },
      { name: 'speed', icon: Gauge },
    ],
  },
] as const;

const CREDITS = [
  { name: 'vpnGate', title: 'VPN Gate' },
  { name: 'wireGuard', title: 'WireGuard' },
  { name: 'naturalEarth', title: 'Natural Earth' },
  { name: 'lucide', title: 'Lucide' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { config, appVersion } = useRuntime().services;

  function isInBuild({ configGroup }: { name: string; configGroup?: keyof AppConfig }): boolean {
    return configGroup === undefined || config[configGroup] !== null;
  }

  return (
    <Screen variant="stack" title={t('about.title')}>
      <View style={styles.summary}>
        <Wordmark />
        <Text variant="caption" color="textTertiary" isCentered>
          {t('about.version', { version: appVersion })}
        </Text>
        <Text color="textSecondary" isCentered style={styles.introduction}>
          {t('about.introduction')}
        </Text>
      </View>
      <Section title={t('about.sections.observers')}>
        <RowGroup>
          {OBSERVERS.filter(isInBuild).map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`about.observers.${name}.title`)}
              description={t(`about.observers.${name}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
      {NOTE_SECTIONS.map((section) => (
        <Section key={section.name} title={t(`about.sections.${section.name}`)}>
          <RowGroup>
            {section.notes.filter(isInBuild).map(({ name, icon }) => (
              <ExplanationRow
                key={name}
                icon={icon}
                title={t(`about.notes.${name}.title`)}
                text={t(`about.notes.${name}.text`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {config.helpUrl !== null && <PrivacyPolicyLink helpUrl={config.helpUrl} />}
      <Section title={t('about.sections.credits')}>
        <RowGroup>
          {CREDITS.map(({ name, title }) => (
            <Row key={name} title={title} description={t(`about.credits.${name}`)} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function PrivacyPolicyLink({ helpUrl }: { helpUrl: string }): ReactElement {
  const { t } = useTranslation();
  const openPage = useWebPageOpener();
  return (
    <RowGroup>
      <LinkRow
        isExternal
        role="link"
        icon={FileText}
        title={t('about.help.privacy')}
        onPress={() => openPage(getPrivacyPolicyUrl(helpUrl))}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  introduction: { marginTop: spacing.xs },
});
