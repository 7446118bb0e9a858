import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useCallFormat } from '@/hooks/calls/use-call-format';
import { useCurrentUser } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { useDevice } from '@/hooks/use-device';
import { useLanguage } from '@/hooks/use-language';
import { useWrite } from '@/hooks/use-write';
import { getZoneCity } from '@/lib/format/time-zones';

/** Offers to adopt the phone's zone while its clock differs from the account's. */
export function ZoneNotice() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { formatForeignTime } = useCallFormat();
  const { runAction } = useAction();
  const submitWrite = useWrite();
  const user = useCurrentUser();
  const now = useNow();
  const phoneZone = useDevice().system.getTimeZone();
  if (formatForeignTime(now, user.timeZone) === null) return null;

  return (
    <Notice
      tone="info"
      icon="globe-outline"
      message={t('calls.availability.zoneMismatch', {
        accountZone: getZoneCity(user.timeZone, language),
        phoneZone: getZoneCity(phoneZone, language),
      })}
      action={{
        label: t('calls.availability.usePhoneZone'),
        onPress: () => runAction(() => submitWrite('updateMe', { timeZone: phoneZone })),
      }}
    />
  );
}
