import { decisionFieldsSchema } from '@traklin/domain/items/inputs';
import { decisionSchema, type Decision, type Item } from '@traklin/domain/items/records';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipsField } from '@/components/ui/chips-field';
import { Row } from '@/components/ui/flex';
import { FormSheet } from '@/components/ui/form-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { usePriceLabels } from '@/hooks/items/use-price-labels';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

import { ItemThumbnail } from './item-thumbnail';

interface DecisionSheetProps {
  item: Item;
  /** The client's own decision. Without it, staff select the answer that the client gave them. */
  status?: Decision['status'];
  onClose: () => void;
}

export function DecisionSheet({ item, status, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const { breakdown, total } = usePriceLabels(item);
  const [reviewedRevision, setReviewedRevision] = useState(item.revision);
  const form = useZodForm(decisionFieldsSchema, { status: status ?? 'approved', comment: '' });
  const isRejection = useWatch({ control: form.control, name: 'status' }) === 'rejected';
  const action = isRejection ? 'reject' : 'approve';

  function saveDecision(values: z.output<typeof decisionFieldsSchema>) {
    // A revision that arrives while the sheet is open is refused once, so that the user notices it.
    setReviewedRevision(item.revision);
    return submitWrite('decideItem', { ...values, id: item.id, revision: reviewedRevision });
  }

  return (
    <FormSheet
      title={status ? t(`items.decision.${action}Title`) : t('items.decision.record')}
      submitLabel={status && t(`items.decision.${action}`)}
      isDestructive={status === 'rejected'}
      form={form}
      onSubmit={saveDecision}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow title={item.name} subtitle={item.finish} leading={<ItemThumbnail item={item} />}>
          <Row wrap justify="space-between">
            <Text variant="caption" tone="muted">
              {breakdown}
            </Text>
            <Text variant="label" isTabular>
              {total}
            </Text>
          </Row>
        </ListRow>
      </RowGroup>
      {!status && (
        <ChipsField
          control={form.control}
          name="status"
          label={t('items.decision.answer')}
          hint={t('items.decision.recordHint')}
          options={decisionSchema.shape.status.options.map((value) => ({
            value,
            label: t(`items.statuses.${value}`),
          }))}
        />
      )}
      <TextField
        control={form.control}
        name="comment"
        multiline
        label={t('items.decision.comment')}
        placeholder={t(isRejection ? 'items.decision.rejectHint' : 'common.optional')}
        autoFocus={status === 'rejected'}
      />
    </FormSheet>
  );
}
