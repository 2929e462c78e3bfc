import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Network from 'lucide-react-native/icons/network';
import PanelTopOpen from 'lucide-react-native/icons/panel-top-open';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Split from 'lucide-react-native/icons/split';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { StatusBanner } from '@/components/common/status-banner';
import { PremiumRow } from '@/components/premium/premium-row';
import { SettingSwitch } from '@/components/settings/setting-switch';
import { ShortcutRow } from '@/components/settings/shortcut-row';
import { StorageNotice } from '@/components/settings/storage-notice';
import { useLanguage } from '@/hooks/use-language';
import { useLocale } from '@/hooks/use-locale';
import { useRuntime } from '@/hooks/use-runtime';
import { useSessionStatus } from '@/hooks/use-session-status';
import { useSystemOverrides } from '@/hooks/use-system-settings';
import { SYSTEM_LANGUAGE, LANGUAGE_NAMES } from '@/i18n/languages';
import { formatMbps } from '@/speed-test/format-speed';
import { LinkRow, RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const sessionStatus = useSessionStatus();
  return (
    <Screen
      variant="tab"
      title={t('tabs.settings')}
      footer={sessionStatus && <StatusBanner status={sessionStatus} />}
    >
      <StorageNotice />
      <PremiumRow />
      <ProtectionSection />
      <ConnectionSection />
      <ShortcutSection />
      <AppSection />
    </Screen>
  );
}

function ProtectionSection(): ReactElement {
  const { t } = useTranslation();
  const autoConnect = useStore(useRuntime().settings, (state) => state.autoConnect);
  const { isPrivateDnsStrict } = useSystemOverrides();
  const privateDnsNote = isPrivateDnsStrict ? t('settings.privateDnsNote') : undefined;
  return (
    <Section title={t('settings.sections.protection')}>
      <RowGroup>
        <LinkRow
          icon={Wifi}
          title={t('autoConnect.title')}
          description={t(`autoConnect.modes.${autoConnect}.title`)}
          onPress={() => router.navigate('/auto-connect')}
        />
        <SettingSwitch name="killSwitch" icon={ShieldBan} />
        <SettingSwitch name="autoReconnect" icon={RefreshCw} />
        <SettingSwitch name="blockAds" icon={EyeOff} note={privateDnsNote} />
        <SettingSwitch name="blockIPv6" icon={Network} />
      </RowGroup>
    </Section>
  );
}

function ConnectionSection(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { services, excludedApps, speedTest } = useRuntime();
  const excludedAppCount = useStore(excludedApps, (state) => state.apps.length);
  const lastResult = useStore(speedTest.history, (state) => state.results[0]);
  const { isLockdownEnabled, isAlwaysOnEnabled } = useSystemOverrides();
  const lockdownNote = isLockdownEnabled ? t('settings.lockdownNote') : undefined;
  return (
    <Section title={t('settings.sections.connection')}>
      <RowGroup>
        <LinkRow
          icon={Split}
          title={t('splitTunnel.title')}
          description={
            excludedAppCount > 0
              ? t('settings.excludedApps', { count: excludedAppCount })
              : t('settings.noExcludedApps')
          }
          note={lockdownNote}
          onPress={() => router.navigate('/split-tunnel')}
        />
        <SettingSwitch name="allowLocalNetwork" icon={Printer} note={lockdownNote} />
        {services.config.speedTest && (
          <LinkRow
            icon={Gauge}
            title={t('speedTest.title')}
            description={
              lastResult
                ? t('settings.lastSpeedResult', { speed: formatMbps(lastResult.downMbps, locale) })
                : t('settings.noSpeedResult')
            }
            onPress={() => router.navigate('/speed-test')}
          />
        )}
        <LinkRow
          icon={InfinityIcon}
          title={t('alwaysOn.title')}
          description={t(
            isAlwaysOnEnabled ? 'settings.alwaysOnEnabled' : 'settings.alwaysOnDescription',
          )}
          onPress={() => router.navigate('/always-on')}
        />
      </RowGroup>
    </Section>
  );
}

function ShortcutSection(): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  return (
    <Section title={t('settings.sections.shortcuts')}>
      <RowGroup>
        <ShortcutRow
          kind="tile"
          icon={PanelTopOpen}
          requestShortcut={() => system.requestAddTile()}
        />
        <ShortcutRow
          kind="widget"
          icon={LayoutGrid}
          requestShortcut={() => system.requestAddWidget()}
        />
      </RowGroup>
    </Section>
  );
}

function AppSection(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { settings } = useRuntime();
  const isSystemLanguage = useStore(settings, (state) => state.language === SYSTEM_LANGUAGE);
  return (
    <Section title={t('settings.sections.app')}>
      <RowGroup>
        <LinkRow
          icon={Languages}
          title={t('language.title')}
          description={isSystemLanguage ? t('language.system') : LANGUAGE_NAMES[language]}
          onPress={() => router.navigate('/language')}
        />
        <LinkRow
          icon={LifeBuoy}
          title={t('help.title')}
          description={t('settings.helpDescription')}
          onPress={() => router.navigate('/help')}
        />
        <LinkRow
          icon={Info}
          title={t('about.title')}
          description={t('settings.aboutDescription')}
          onPress={() => router.navigate('/about')}
        />
      </RowGroup>
    </Section>
  );
}
