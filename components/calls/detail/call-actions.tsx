import type { Call } from '@traklin/domain/calls/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useShareCalendarFile } from '@/hooks/calls/use-share-calendar-file';
import { useUpdateCall } from '@/hooks/calls/use-update-call';
import { useAction } from '@/hooks/use-action';

import { ClashSheet } from '../booking/clash-sheet';
import { CallTimeSheet } from './call-time-sheet';
import { CancelSheet } from './cancel-sheet';

interface CallActionsProps {
  call: Call;
  isUpcoming: boolean;
  canManage: boolean;
}

export function CallActions({ call, isUpcoming, canManage }: CallActionsProps) {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const { updateCall, clashPrompt } = useUpdateCall();
  const shareCalendarFile = useShareCalendarFile();
  const [openSheet, setOpenSheet] = useState<'reschedule' | 'cancel' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isCancelled = call.status === 'cancelled';

  return (
    <>
      <RowGroup>
        {canManage && (
          <ListRow
            icon="time-outline"
            title={t('calls.detail.reschedule')}
            onPress={() => setOpenSheet('reschedule')}
          />
        )}
        {isUpcoming ? (
          <ListRow
            icon="calendar-outline"
            title={t('calls.detail.addToCalendar')}
            onPress={() => runAction(() => shareCalendarFile(call))}
          />
        ) : (
          <ListRow
            icon="add"
            title={t(isCancelled ? 'calls.detail.bookAgain' : 'calls.detail.bookFollowUp')}
            hasChevron
            onPress={() => router.push({ pathname: '/calls/new', params: { templateId: call.id } })}
          />
        )}
        {canManage && (
          <ListRow
            icon="close-circle-outline"
            title={t('calls.cancel.title')}
            isDestructive
            onPress={() => setOpenSheet('cancel')}
          />
        )}
      </RowGroup>
      {openSheet === 'reschedule' && (
        <CallTimeSheet
          call={call}
          title={t('calls.detail.reschedule')}
          submitLabel={t('calls.detail.move')}
          hasScope
          onSubmit={({ startsAt, scope }) => updateCall(call, { startsAt }, scope)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cancel' && <CancelSheet call={call} onClose={closeSheet} />}
      {clashPrompt && <ClashSheet {...clashPrompt} />}
    </>
  );
}
