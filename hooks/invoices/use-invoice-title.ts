import type { Invoice } from '@traklin/domain/invoices/records';
import { useTranslation } from 'react-i18next';

export function useInvoiceTitle({ status, number }: Invoice): string {
  const { t } = useTranslation();
  return status === 'draft' ? t('invoices.draftTitle') : t('invoices.numbered', { number });
}
