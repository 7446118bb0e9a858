import type { Call } from '@traklin/domain/calls/records';
import { getJoinRefusal, isCallImminent } from '@traklin/domain/calls/timing';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useCurrentUser } from '@/hooks/use-account';

interface JoinButtonProps {
  call: Call;
  now: string;
  /** The compact button, for rows and cards, appears only when the call is imminent. */
  isCompact?: boolean;
}

export function JoinButton({ call, now, isCompact }: JoinButtonProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isImminent = isCallImminent(call, now);
  if (getJoinRefusal(call, user.id, now) || (isCompact && !isImminent)) return null;

  function getLabel() {
    if (isCompact) return t('calls.join');
    if (isImminent) return t('calls.joinCall');
    return t(now < call.startsAt ? 'calls.detail.joinEarly' : 'calls.detail.rejoin');
  }

  return (
    <Button
      label={getLabel()}
      accessibilityLabel={isCompact ? t('calls.joinNamed', { title: call.title }) : undefined}
      icon={isImminent ? 'videocam' : 'videocam-outline'}
      variant={isImminent ? 'primary' : 'secondary'}
      isCompact={isCompact}
      onPress={() => router.push(`/calls/${call.id}/room`)}
    />
  );
}
