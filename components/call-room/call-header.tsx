import type { Call } from '@traklin/domain/calls/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/use-clock';
import type { CallSession } from '@/lib/call-room/call-session';
import { formatElapsedTime } from '@/lib/format/elapsed-time';

import { PeopleSheet } from './people-sheet';

const ZERO_HOURS_PREFIX = /^0:/;

function CallTimer() {
  const now = useNow(1_000);
  const [joinedAt] = useState(now);

  return (
    <Text role="timer" variant="caption" tone="muted" isTabular>
      {formatElapsedTime(joinedAt, now).replace(ZERO_HOURS_PREFIX, '')}
    </Text>
  );
}

export function CallHeader({ call, session }: { call: Call; session: CallSession }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Row style={styles.header}>
      <Column fill gap="none">
        <Text role="heading" variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {call.title}
        </Text>
        <CallTimer />
      </Column>
      <IconButton
        icon="people-outline"
        label={t('callRoom.people')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PeopleSheet call={call} session={session} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
