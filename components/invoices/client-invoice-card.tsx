import type { Invoice } from '@traklin/domain/invoices/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { usePayableAmount } from '@/hooks/invoices/use-payable-amount';
import { useFormat } from '@/hooks/use-format';

import { InvoiceRow } from './invoice-row';

interface ClientInvoiceCardProps {
  invoice: Invoice;
  onPay: (invoice: Invoice) => void;
}

export function ClientInvoiceCard({ invoice, onPay }: ClientInvoiceCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const payableMinor = usePayableAmount(invoice);
  const amount = formatMoney(payableMinor, invoice.currency);

  return (
    <Card padding="none" gap="none">
      <InvoiceRow invoice={invoice} />
      {payableMinor > 0 && (
        <View style={styles.action}>
          <Button
            isCompact
            variant="secondary"
            label={t('invoices.pay.payAmount', { amount })}
            onPress={() => onPay(invoice)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
