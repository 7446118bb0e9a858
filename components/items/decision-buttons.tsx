import type { Decision, Item } from '@traklin/domain/items/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';

import { DecisionSheet } from './decision-sheet';

/** A client's Reject and Approve buttons for an item that awaits a decision. */
export function DecisionButtons({ item }: { item: Item }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Decision['status'] | null>(null);
  return (
    <Row>
      <Button
        fill
        variant="neutral"
        label={t('items.decision.reject')}
        accessibilityLabel={t('items.decision.rejectNamed', { name: item.name })}
        onPress={() => setStatus('rejected')}
      />
      <Button
        fill
        icon="checkmark"
        label={t('items.decision.approve')}
        accessibilityLabel={t('items.decision.approveNamed', { name: item.name })}
        onPress={() => setStatus('approved')}
      />
      {status && <DecisionSheet item={item} status={status} onClose={() => setStatus(null)} />}
    </Row>
  );
}
