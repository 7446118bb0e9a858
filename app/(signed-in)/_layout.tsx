import { isStaff } from '@traklin/domain/core/roles';
import { Stack } from 'expo-router';

import { ScreenFrame } from '@/components/navigation/screen-frame';
import { SignedInServices } from '@/components/navigation/signed-in-services';
import { FirstSyncGate, RecordsGate } from '@/components/sync/replica-gates';
import { SyncIndicator } from '@/components/sync/sync-indicator';
import { useCurrentUser } from '@/hooks/use-account';
import { useAppClient } from '@/hooks/use-app-client';
import { PageSyncContext } from '@/hooks/use-page-layout';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

const STAFF_ROUTES = [
  'availability',
  'people',
  'time',
  'time-off',
  'camera',
  'invoices/index',
  'invoices/new',
  'invoices/[id]/edit',
  'projects/[id]/index',
  'projects/[id]/team',
  'items/new',
  'items/[id]/edit',
];

export default function SignedInLayout() {
  const user = useCurrentUser();
  const { syncNow } = useAppClient();

  return (
    <PageSyncContext value={{ indicator: <SyncIndicator />, refresh: syncNow }}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenFrame>
            <FirstSyncGate>
              {route.name === '(tabs)' ? children : <RecordsGate>{children}</RecordsGate>}
            </FirstSyncGate>
          </ScreenFrame>
        )}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={isStaff(user)}>
          {STAFF_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={user.role === 'admin'}>
          <Stack.Screen name="settings/studio" />
        </Stack.Protected>
      </Stack>
      <SignedInServices />
    </PageSyncContext>
  );
}
