import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useNoticeActions } from '@/hooks/use-notice-actions';
import { useRuntime } from '@/hooks/use-runtime';
import { useChangeServerAction, useSnoozeAction } from '@/hooks/use-session-actions';
import { useSystemOverrides } from '@/hooks/use-system-settings';
import type { Action } from '@/ui/button';
import { LinkRow, RowGroup } from '@/ui/row';
import { useWebPageOpener } from '@/ui/use-web-page-opener';

import { TopicRow, type Topic } from './topic-row';

/** Each topic offers the actions that can help in the current state. One is open at a time. */
export function HelpTopics(): ReactElement {
  const { t } = useTranslation();
  const { helpUrl } = useRuntime().services.config;
  const openPage = useWebPageOpener();
  const topics = [useConnectTopic(), useSlowTopic(), useRefusedTopic(), usePausedTopic()];
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  return (
    <RowGroup>
      {topics.map((topic, index) => (
        <TopicRow
          key={topic.title}
          topic={topic}
          isExpanded={index === expandedIndex}
          onPress={() => setExpandedIndex(index === expandedIndex ? null : index)}
        />
      ))}
      {helpUrl !== null && (
        <LinkRow
          isExternal
          role="link"
          icon={LifeBuoy}
          title={t('help.website')}
          onPress={() => openPage(helpUrl)}
        />
      )}
    </RowGroup>
  );
}

function useChooseLocationAction(): Action {
  const { t } = useTranslation();
  return { label: t('help.actions.chooseLocation'), onPress: () => router.dismissTo('/locations') };
}

function useConnectTopic(): Topic {
  const { t } = useTranslation();
  const { store } = useRuntime().connection;
  const needsSignIn = useStore(store, ({ network }) => network.wifi?.signIn === 'required');
  const isCertificateInvalid = useStore(
    store,
    ({ errorCode }) => errorCode === 'certificateInvalid',
  );
  const { signInToWifi, openDateSettings } = useNoticeActions();
  const chooseLocation = useChooseLocationAction();
  const topic = { icon: Unplug, title: t('help.connect.title') };

  if (needsSignIn) {
    return { ...topic, answer: t('help.connect.signIn'), actions: [signInToWifi] };
  }
  if (isCertificateInvalid) {
    return { ...topic, answer: t('help.connect.wrongDate'), actions: [openDateSettings] };
  }
  return { ...topic, answer: t('help.connect.answer'), actions: [chooseLocation] };
}

function useSlowTopic(): Topic {
  const { t } = useTranslation();
  const changeServer = useChangeServerAction();
  const chooseLocation = useChooseLocationAction();
  return {
    icon: Gauge,
    title: t('help.slow.title'),
    answer: t(changeServer ? 'help.slow.connected' : 'help.slow.answer'),
    actions: [changeServer ?? chooseLocation],
  };
}

function useRefusedTopic(): Topic {
  const { t } = useTranslation();
  const snooze = useSnoozeAction();
  const chooseApps = {
    label: t('help.actions.chooseApps'),
    onPress: () => router.navigate('/split-tunnel'),
  };
  return {
    icon: Landmark,
    title: t('help.refused.title'),
    answer: t('help.refused.answer'),
    actions: snooze ? [chooseApps, snooze] : [chooseApps],
  };
}

function usePausedTopic(): Topic {
  const { t } = useTranslation();
  const isTrafficBlocked = useStore(
    useRuntime().connection.store,
    (state) => state.isTrafficBlocked,
  );
  const { isLockdownEnabled } = useSystemOverrides();
  const { disconnect, openVpnSettings } = useNoticeActions();
  const topic = { icon: ShieldBan, title: t('help.paused.title') };

  // Without a session only Android's lockdown can block traffic, and Android does not report it.
  return isTrafficBlocked && !isLockdownEnabled
    ? { ...topic, answer: t('help.paused.blocked'), actions: [disconnect] }
    : { ...topic, answer: t('help.paused.answer'), actions: [openVpnSettings] };
}
