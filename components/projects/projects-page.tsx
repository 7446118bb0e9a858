import { PROJECT_STATUSES, type Project } from '@traklin/domain/projects/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupSection } from '@/components/account/setup-section';
import { Button } from '@/components/ui/button';
import { FilterChips } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Page } from '@/components/ui/page';
import { SearchField } from '@/components/ui/search-field';
import { useToday } from '@/hooks/use-clock';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { matchesSearch } from '@/lib/format/search';
import { selectSortedProjects } from '@/store/projects/selectors';

import { CreateProjectSheet } from './create-project-sheet';
import { ProjectCard } from './project-card';
import { StudioSummary } from './studio-summary';

export function ProjectsPage() {
  const { t } = useTranslation();
  const today = useToday();
  const projects = useStoreSelector(selectSortedProjects);
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<Project['status'] | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  const matchingProjects = projects.filter((project) =>
    matchesSearch(query, project.name, project.clientName),
  );
  const listProjects = (status: Project['status'] | null) =>
    matchingProjects.filter((project) => status === null || project.status === status);

  function clearFilters() {
    setQuery('');
    setStatusFilter(null);
  }

  const header = (
    <>
      {query === '' && <StudioSummary today={today} />}
      <SearchField label={t('projects.search')} value={query} onChange={setQuery} />
      <FilterChips
        label={t('projects.fields.status')}
        value={statusFilter}
        onChange={setStatusFilter}
        options={[null, ...PROJECT_STATUSES].map((status) => ({
          value: status,
          label: status ? t(`projects.statuses.${status}`) : t('common.all'),
          count: listProjects(status).length,
        }))}
      />
    </>
  );

  const emptyState =
    projects.length === 0 ? (
      <EmptyState
        icon="home-outline"
        title={t('projects.empty')}
        message={t('projects.emptyHint')}
        action={{ label: t('projects.create'), icon: 'add', onPress: () => setIsCreating(true) }}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('projects.noMatches')}
        action={{ label: t('projects.showAll'), onPress: clearFilters }}
      />
    );

  return (
    <Page
      title={t('projects.title')}
      body="fixed"
      actions={
        <Button
          isCompact
          variant="secondary"
          label={t('projects.newShort')}
          accessibilityLabel={t('projects.new')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <List
        appearance="cards"
        items={listProjects(statusFilter)}
        getKey={(project) => project.id}
        renderRow={(project) => <ProjectCard project={project} today={today} />}
        header={projects.length > 0 && header}
        footer={<SetupSection />}
        empty={emptyState}
      />
      {isCreating && (
        <CreateProjectSheet onCreated={clearFilters} onClose={() => setIsCreating(false)} />
      )}
    </Page>
  );
}
