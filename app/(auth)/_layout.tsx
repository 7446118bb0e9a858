import { Stack } from 'expo-router';

import { ScreenFrame } from '@/components/navigation/screen-frame';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout() {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    />
  );
}
