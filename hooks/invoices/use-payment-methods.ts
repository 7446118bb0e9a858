import { BANK_TRANSFER_METHOD } from '@traklin/domain/invoices/records';
import { useTranslation } from 'react-i18next';

import { useEndpointQuery } from '@/hooks/use-api';
import { useLanguage } from '@/hooks/use-language';

/** Lists bank transfer, followed by the methods that the server offers. */
export function usePaymentMethods() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { data } = useEndpointQuery('listPaymentMethods', {});

  const bankTransfer = {
    value: BANK_TRANSFER_METHOD,
    label: t('invoices.payments.bankTransfer'),
    description: t('invoices.pay.noMoneyMoved'),
  };
  const providerMethods = (data?.methods ?? []).map(({ id, label, description }) => ({
    value: id,
    label: label[language],
    description: description[language],
  }));
  return [bankTransfer, ...providerMethods];
}
