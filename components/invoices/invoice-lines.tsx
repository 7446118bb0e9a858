import { getInvoiceTotals } from '@traklin/domain/invoices/figures';
import type { Invoice, InvoiceLine } from '@traklin/domain/invoices/records';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/detail-row';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';

interface InvoiceLinesProps {
  invoice: Pick<Invoice, 'lines' | 'taxRateBps' | 'currency'>;
  onEditLine?: (index: number) => void;
}

/** The lines of an invoice, followed by its totals. */
export function InvoiceLines({ invoice, onEditLine }: InvoiceLinesProps) {
  const { t } = useTranslation();
  const { formatMoney, formatBasisPoints } = useFormat();
  const { lines, currency } = invoice;
  const { subtotalMinor, taxMinor, totalMinor } = getInvoiceTotals(invoice);
  const taxRateBps = invoice.taxRateBps ?? 0;

  return (
    <RowGroup>
      {lines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          currency={currency}
          onPress={onEditLine && (() => onEditLine(index))}
        />
      ))}
      {taxRateBps > 0 && (
        <DetailRow
          label={t('invoices.detail.subtotal')}
          value={formatMoney(subtotalMinor, currency)}
        />
      )}
      {taxRateBps > 0 && (
        <DetailRow
          label={t('invoices.detail.tax', { rate: formatBasisPoints(taxRateBps) })}
          value={formatMoney(taxMinor, currency)}
        />
      )}
      <DetailRow
        isStrong
        label={t('invoices.detail.total')}
        value={formatMoney(totalMinor, currency)}
        tone={totalMinor < 0 ? 'danger' : 'text'}
      />
    </RowGroup>
  );
}

interface LineRowProps {
  line: InvoiceLine;
  currency: string;
  onPress?: () => void;
}

function LineRow({ line, currency, onPress }: LineRowProps) {
  const { formatMoney } = useFormat();
  const content = (
    <Row gap="md" padding="lg">
      <Text fill isUserText>
        {line.description}
      </Text>
      <Text isTabular>{formatMoney(line.amountMinor, currency)}</Text>
      {onPress && <Icon name="create-outline" size={18} tone="muted" />}
    </Row>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
