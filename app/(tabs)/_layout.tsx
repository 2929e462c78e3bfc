import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/common/tab-bar';
import { usePermissionRedirect } from '@/hooks/use-permission-redirect';

export default function TabLayout(): ReactElement {
  usePermissionRedirect();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="locations" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
