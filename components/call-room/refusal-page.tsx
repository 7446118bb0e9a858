import type { RoomRefusal } from '@traklin/domain/call-room/errors';
import type { Call } from '@traklin/domain/calls/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import type { IconName } from '@/constants/icons';
import { useAnnouncement } from '@/hooks/use-announcement';

const ICONS: Record<RoomRefusal, IconName> = {
  call_cancelled: 'close-circle-outline',
  call_ended: 'time-outline',
  call_by_phone: 'call-outline',
  call_full: 'people-outline',
  call_joined_elsewhere: 'phone-portrait-outline',
  not_found: 'person-remove-outline',
};

export function RefusalPage({ call, refusal }: { call: Call; refusal: RoomRefusal }) {
  const { t } = useTranslation();
  const title = t(`callRoom.refusals.${refusal}`);
  const message = t(refusal === 'not_found' ? 'callRoom.removed' : `callRoom.errors.${refusal}`);
  useAnnouncement(title);

  return (
    <Page title={call.title}>
      <EmptyState
        icon={ICONS[refusal]}
        title={title}
        message={call.cancelReason || message}
        action={{
          label: t('callRoom.callDetails'),
          onPress: () => router.dismissTo(`/calls/${call.id}`),
        }}
      />
    </Page>
  );
}
