import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordPage } from '@/components/ui/missing-record-page';

export function MissingCallPage() {
  const { t } = useTranslation();
  return (
    <MissingRecordPage
      title={t('calls.call')}
      message={t('calls.empty.missing')}
      hint={t('calls.empty.missingHint')}
      action={{ label: t('calls.upcomingCalls'), onPress: () => router.dismissTo('/calls') }}
    />
  );
}
