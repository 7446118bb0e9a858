import type { Item } from '@traklin/domain/items/records';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

export function RejectionNotice({ item }: { item: Item }) {
  const { t } = useTranslation();
  if (item.status !== 'rejected' || !item.approvalComment) return null;
  return (
    <Notice
      tone="warning"
      icon="chatbubble-ellipses-outline"
      title={t('items.clientComment')}
      message={item.approvalComment}
    />
  );
}
