import type { Call } from '@traklin/domain/calls/records';
import { getJoinRefusal, isCallImminent } from '@traklin/domain/calls/timing';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useCurrentUser } from '@/hooks/use-account';

interface JoinButtonProps {
  call: Call;
  now: string;
  /** `compact` and `icon`, for cards and rows, appear only when the call is imminent. */
  size?: 'full' | 'compact' | 'icon';
}

export function JoinButton({ call, now, size = 'full' }: JoinButtonProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isImminent = isCallImminent(call, now);
  if (getJoinRefusal(call, user.id, now) || (size !== 'full' && !isImminent)) return null;

  const namedLabel = t('calls.joinNamed', { title: call.title });
  const openRoom = () => router.push(`/calls/${call.id}/room`);

  if (size === 'icon') {
    return <IconButton icon="videocam" variant="primary" label={namedLabel} onPress={openRoom} />;
  }
  if (size === 'compact') {
    return (
      <Button
        isCompact
        icon="videocam"
        label={t('calls.join')}
        accessibilityLabel={namedLabel}
        onPress={openRoom}
      />
    );
  }
  if (isImminent) return <Button icon="videocam" label={t('calls.joinCall')} onPress={openRoom} />;

  const label = t(now < call.startsAt ? 'calls.detail.joinEarly' : 'calls.detail.rejoin');
  return <Button icon="videocam-outline" variant="secondary" label={label} onPress={openRoom} />;
}
