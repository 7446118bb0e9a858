import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { NoResultsState } from '@/components/ui/no-results-state';
import { SearchField } from '@/components/ui/search-field';
import { useRecords } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { matchesSearch } from '@/lib/format/search';
import { selectProjectIdsByActivity } from '@/store/messages/selectors';

import { ProjectThreads } from './project-threads';

const MIN_PROJECTS_FOR_SEARCH = 5;

export function ThreadList() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const projects = useRecords('projects');
  const projectIds = useStoreSelector(selectProjectIdsByActivity, shallowEqual);
  const matchingIds = new Set(
    projects
      .filter(({ name, clientName }) => matchesSearch(query, name, clientName))
      .map(({ id }) => id),
  );

  return (
    <List
      appearance="cards"
      items={projectIds.filter((projectId) => matchingIds.has(projectId))}
      getKey={(projectId) => projectId}
      renderRow={(projectId) => <ProjectThreads projectId={projectId} />}
      header={
        projectIds.length >= MIN_PROJECTS_FOR_SEARCH && (
          <SearchField value={query} onChange={setQuery} label={t('messages.search')} />
        )
      }
      empty={
        projectIds.length > 0 ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('messages.emptyListTitle')}
            message={t('messages.emptyListMessage')}
          />
        )
      }
    />
  );
}
