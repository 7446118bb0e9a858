import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeOffCard } from '@/components/time-off/time-off-card';
import { TimeOffSheet } from '@/components/time-off/time-off-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { GroupedList } from '@/components/ui/list';
import { Page } from '@/components/ui/page';
import { SectionHeader } from '@/components/ui/section';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectTimeOffGroups } from '@/store/time-off/selectors';

export default function TimeOffScreen() {
  const { t } = useTranslation();
  const groups = useStoreSelector(selectTimeOffGroups);
  const [isRequesting, setIsRequesting] = useState(false);
  const requestAction = { label: t('timeOff.request'), onPress: () => setIsRequesting(true) };

  return (
    <Page
      title={t('timeOff.title')}
      body="fixed"
      actions={<IconButton icon="add" {...requestAction} />}
    >
      <GroupedList
        groups={groups}
        appearance="cards"
        getKey={(request) => request.id}
        renderGroupHeader={({ key }) => <SectionHeader title={t(`timeOff.groups.${key}`)} />}
        renderRow={(request) => <TimeOffCard request={request} />}
        empty={
          <EmptyState
            icon="sunny-outline"
            title={t('timeOff.empty')}
            message={t('timeOff.emptyHint')}
            action={requestAction}
          />
        }
      />
      {isRequesting && <TimeOffSheet onClose={() => setIsRequesting(false)} />}
    </Page>
  );
}
