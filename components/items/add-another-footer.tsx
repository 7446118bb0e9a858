import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import type { useSubmit } from '@/hooks/use-submit';
import type { ItemFormValues } from '@/lib/items/item-form';

import { ItemFormTotal } from './item-price-fields';

interface AddAnotherFooterProps {
  control: Control<ItemFormValues>;
  submission: ReturnType<typeof useSubmit>;
}

/** The button shares a row with the total, which keeps the footer short above the keyboard. */
export function AddAnotherFooter({ control, submission }: AddAnotherFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      {submission.errorMessage && <Notice tone="danger" message={submission.errorMessage} />}
      <Row wrap justify="space-between">
        <Button
          isCompact
          variant="secondary"
          label={t('items.saveAndAddAnother')}
          disabled={submission.isSubmitting}
          onPress={submission.submitForm}
        />
        <ItemFormTotal control={control} />
      </Row>
    </>
  );
}
