import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '../../../features/shell/tab-bar';
import { useIsLaunchComplete } from '../../../features/shell/use-is-launch-complete';

export default function TabsLayout(): ReactNode {
  const isLaunchComplete = useIsLaunchComplete();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={({ state }) => <TabBar state={state} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      {/* Mounting early loads the chart modules before the tap. No entry is read until focus. */}
      <Tabs.Screen name="trends" options={{ lazy: !isLaunchComplete }} />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
