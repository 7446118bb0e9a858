import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StudioDataRow } from '@/components/exports/studio-data-row';
import { AccountRows } from '@/components/settings/account-rows';
import { PreferenceRows } from '@/components/settings/preference-rows';
import { SecurityRows } from '@/components/settings/security-rows';
import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/flex';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Mark } from '@/components/ui/mark';
import { Page } from '@/components/ui/page';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentUser, useStudio } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const user = useCurrentUser();
  const studio = useStudio();
  const version = Constants.expoConfig?.version;

  return (
    <Page title={t('settings.title')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.displayName} size={44} />}
          title={user.displayName}
          subtitle={user.email}
          hasChevron
          onPress={() => router.push('/settings/profile')}
        />
        {user.role === 'admin' && (
          <ListRow
            leading={<IconTile icon="storefront-outline" size={44} />}
            title={t('account.studio.title')}
            subtitle={studio.name}
            hasChevron
            onPress={() => router.push('/settings/studio')}
          />
        )}
        {user.role === 'admin' && <StudioDataRow />}
      </RowGroup>
      <Section title={t('settings.preferences')}>
        <PreferenceRows />
      </Section>
      <Section title={t('settings.security')}>
        <SecurityRows />
      </Section>
      <Section title={t('settings.account')}>
        <AccountRows />
      </Section>
      <Column align="center" gap="xs" padding="sm">
        <Mark size={36} />
        <Text variant="caption" tone="muted">
          {joinParts(t('common.appName'), version && t('settings.version', { version }))}
        </Text>
      </Column>
    </Page>
  );
}
