import { isStaff } from '@traklin/domain/core/roles';
import { Tabs } from 'expo-router';
import { useState } from 'react';

import { QuickAdd } from '@/components/navigation/quick-add';
import { ScreenFrame } from '@/components/navigation/screen-frame';
import { TabBar } from '@/components/navigation/tab-bar';
import { RecordsGate } from '@/components/sync/replica-gates';
import { useCurrentUser } from '@/hooks/use-account';

export default function TabsLayout() {
  const isStaffUser = isStaff(useCurrentUser());
  const [tabBarHeight, setTabBarHeight] = useState(0);

  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenFrame>
            {isStaffUser && route.name === 'index' ? (
              children
            ) : (
              <RecordsGate>{children}</RecordsGate>
            )}
          </ScreenFrame>
        )}
        tabBar={(props) => <TabBar {...props} onHeightChange={setTabBarHeight} />}
      >
        <Tabs.Screen name="index" />
        <Tabs.Protected guard={isStaffUser}>
          <Tabs.Screen name="tracker" />
          <Tabs.Screen name="more" />
        </Tabs.Protected>
        <Tabs.Protected guard={!isStaffUser}>
          <Tabs.Screen name="my-items" />
          <Tabs.Screen name="my-invoices" />
        </Tabs.Protected>
      </Tabs>
      {isStaffUser && tabBarHeight > 0 && <QuickAdd tabBarHeight={tabBarHeight} />}
    </>
  );
}
