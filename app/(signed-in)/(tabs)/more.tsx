import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MORE_LINK_GROUPS } from '@/components/navigation/more-links';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/flex';
import { HeroCard } from '@/components/ui/hero-card';
import { ListRow } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCurrentUser, useStudio } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';

export default function MoreScreen() {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const user = useCurrentUser();
  const studio = useStudio();

  return (
    <Page title={t('navigation.tabs.more')}>
      <Touchable onPress={() => router.push('/settings/profile')}>
        <HeroCard>
          <Row gap="lg">
            <Avatar name={user.displayName} size={56} />
            <Column fill gap="none">
              <Text variant="heading">{user.displayName}</Text>
              <Text tone="muted">{joinParts(studio.name, t(`common.roles.${user.role}`))}</Text>
            </Column>
          </Row>
        </HeroCard>
      </Touchable>
      {MORE_LINK_GROUPS.map((links, groupIndex) => (
        <RowGroup key={groupIndex}>
          {links.map(({ name, icon, href, Badge }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`navigation.more.${name}.title`)}
              subtitle={t(`navigation.more.${name}.description`)}
              accessory={Badge && <Badge />}
              hasChevron
              onPress={() => router.push(href)}
            />
          ))}
        </RowGroup>
      ))}
    </Page>
  );
}
