import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useCurrentUser, useStudio } from '@/hooks/use-account';

/** Links an admin to the details that `studio:create` leaves unset, until they are entered. */
export function SetupSection() {
  const { t } = useTranslation();
  const { role, displayName, email } = useCurrentUser();
  const { address, bankDetails } = useStudio();
  const hasDefaultName = displayName === email?.split('@')[0];
  const lacksStudioDetails = address === '' && bankDetails === '';
  if (role !== 'admin' || !(hasDefaultName || lacksStudioDetails)) return null;

  return (
    <Section title={t('account.setup.title')}>
      <RowGroup>
        {hasDefaultName && (
          <ListRow
            icon="person-outline"
            title={t('account.setup.name')}
            subtitle={t('account.setup.nameHint', { name: displayName })}
            hasChevron
            onPress={() => router.push('/settings/profile')}
          />
        )}
        {lacksStudioDetails && (
          <ListRow
            icon="storefront-outline"
            title={t('account.setup.studio')}
            subtitle={t('account.setup.studioHint')}
            hasChevron
            onPress={() => router.push('/settings/studio')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
