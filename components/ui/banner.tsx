import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { BannerOptions } from '@/hooks/use-toast';

import { Card } from './card';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';

export function Banner({
  title,
  message,
  icon = 'notifications-outline',
  onPress,
  onDismiss,
}: BannerOptions & { onDismiss: () => void }) {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  useAnnouncement(title);

  return (
    <Card padding="xs" style={{ boxShadow: shadows.floating }}>
      <ListRow
        icon={icon}
        title={title}
        subtitle={message}
        onPress={() => {
          onDismiss();
          onPress?.();
        }}
        trailingAction={
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        }
      />
    </Card>
  );
}
