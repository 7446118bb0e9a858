import { isStaff } from '@traklin/domain/core/roles';
import { isOpenOrder, isOrderStage } from '@traklin/domain/items/orders';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/exports/export-button';
import { DecisionButtons } from '@/components/items/decision-buttons';
import { ItemActions } from '@/components/items/item-actions';
import { ItemHistory } from '@/components/items/item-history';
import { ItemOrder } from '@/components/items/item-order';
import { ItemSpecification } from '@/components/items/item-specification';
import { ItemSummary } from '@/components/items/item-summary';
import { IconButton } from '@/components/ui/icon-button';
import { MissingRecordPage } from '@/components/ui/missing-record-page';
import { Page } from '@/components/ui/page';
import { useCurrentUser } from '@/hooks/use-account';
import { useRecord } from '@/hooks/use-records';

export default function ItemScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isStaffUser = isStaff(useCurrentUser());
  const item = useRecord('items', id);
  const project = useRecord('projects', item?.projectId);
  const room = useRecord('rooms', item?.roomId);
  if (!item) return <MissingRecordPage title={t('items.item')} message={t('items.missing')} />;

  const staffActions = (
    <>
      <ExportButton targets={[{ kind: 'specSheets', projectId: item.projectId, itemId: id }]} />
      <IconButton
        icon="create-outline"
        label={t('items.edit')}
        onPress={() => router.push(`/items/${id}/edit`)}
      />
    </>
  );
  const footer = isStaffUser
    ? item.status !== 'delivered' && <ItemActions item={item} />
    : item.status === 'awaiting_approval' && <DecisionButtons item={item} />;

  return (
    <Page
      title={room?.name ?? t('items.item')}
      subtitle={project?.name}
      actions={isStaffUser && staffActions}
      footer={footer}
    >
      <ItemSummary item={item} />
      {isOrderStage(item.status) && (
        <ItemOrder item={item} isEditable={isStaffUser && isOpenOrder(item)} />
      )}
      <ItemSpecification item={item} />
      <ItemHistory item={item} />
    </Page>
  );
}
