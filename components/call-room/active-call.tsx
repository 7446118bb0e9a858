import { useIsFocused } from '@react-navigation/native';
import type { Call } from '@traklin/domain/calls/records';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { THEMES } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import {
  useConfirmBeforeLeaving,
  useCoveredCallReminder,
} from '@/hooks/call-room/use-call-navigation';
import { ThemeContext } from '@/hooks/use-theme';
import type { CallSession } from '@/lib/call-room/call-session';

import { CallControls } from './call-controls';
import { CallHeader } from './call-header';
import { CallStatusNotice } from './call-status-notice';
import { TileGrid } from './tile-grid';

export function ActiveCall({ call, session }: { call: Call; session: CallSession }) {
  const isFocused = useIsFocused();
  useConfirmBeforeLeaving(session.membership.leaveRoom);
  useCoveredCallReminder(call.id);

  return (
    <ThemeContext value={THEMES.dark}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.screen}>
        <CallHeader call={call} session={session} />
        <TileGrid session={session} />
        <CallStatusNotice call={call} session={session} />
        <CallControls session={session} />
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: THEMES.dark.colors.background,
  },
});
