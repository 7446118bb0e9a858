import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteSheet } from '@/components/account/invite-sheet';
import { PersonRow } from '@/components/account/person-row';
import { PersonSheet } from '@/components/account/person-sheet';
import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/list';
import { NoResultsState } from '@/components/ui/no-results-state';
import { Page } from '@/components/ui/page';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section';
import { useCurrentUser } from '@/hooks/use-account';
import { useRecord, useRecords } from '@/hooks/use-records';
import { groupPeople } from '@/lib/account/people';

export default function PeopleScreen() {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const users = useRecords('users');
  const [query, setQuery] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPerson = useRecord('users', selectedId);

  return (
    <Page
      title={t('account.people.title')}
      body="fixed"
      toolbar={<SearchField label={t('account.people.search')} value={query} onChange={setQuery} />}
      footer={
        <Button
          icon="person-add-outline"
          label={t(isAdmin ? 'account.invite.title' : 'account.invite.clientTitle')}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <GroupedList
        groups={groupPeople(users, query)}
        getKey={(person) => person.id}
        renderGroupHeader={({ key, items }) => (
          <SectionHeader title={t(`account.people.groups.${key}`)} count={items.length} />
        )}
        renderRow={(person) => (
          <PersonRow person={person} onPress={() => setSelectedId(person.id)} />
        )}
        empty={<NoResultsState />}
      />
      {isInviting && (
        <InviteSheet
          fixedRole={isAdmin ? undefined : 'client'}
          onClose={() => setIsInviting(false)}
        />
      )}
      {selectedPerson && (
        <PersonSheet person={selectedPerson} onClose={() => setSelectedId(null)} />
      )}
    </Page>
  );
}
