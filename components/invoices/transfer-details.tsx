import type { Invoice } from '@traklin/domain/invoices/records';
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useToast } from '@/hooks/use-toast';

export function TransferDetails({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const studio = useStudio();
  // An invoice that was sent before the studio entered its bank details must still be payable.
  const bankDetails = invoice.parties?.studio.bankDetails || studio.bankDetails;

  return (
    <>
      {bankDetails === '' && <Notice tone="warning" message={t('invoices.pay.noBankDetails')} />}
      <RowGroup>
        {bankDetails !== '' && (
          <CopyRow label={t('invoices.pay.bankDetails')} value={bankDetails} />
        )}
        <CopyRow label={t('invoices.payments.reference')} value={invoice.number} />
      </RowGroup>
    </>
  );
}

function CopyRow({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { runAction } = useAction();

  async function copyValue() {
    if (await Clipboard.setStringAsync(value)) showToast({ message: t('common.copied') });
  }

  return (
    <Row padding="lg">
      <Column fill gap="none">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="bodyStrong" isUserText selectable>
          {value}
        </Text>
      </Column>
      <IconButton
        icon="copy-outline"
        variant="tinted"
        label={t('invoices.pay.copy', { label })}
        onPress={() => runAction(copyValue)}
      />
    </Row>
  );
}
