import { findLink } from '@traklin/domain/share-import/find-link';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Skeleton } from '@/components/ui/skeleton';
import { useEndpointQuery } from '@/hooks/use-api';
import { useRecords } from '@/hooks/use-records';
import { useToast } from '@/hooks/use-toast';
import { goBack } from '@/lib/navigation/go-back';
import type { ImportRequest } from '@/lib/share-import/import-form';

import { ImportRequestForm } from './import-request-form';
import { ImportedItemEditor } from './imported-item-editor';
import { NoProjectsPage } from './no-projects-page';
import { ProductPreview } from './product-preview';

interface ImportFlowProps {
  sharedText: string | null;
  /** The project whose Items tab opened the flow. */
  originProjectId: string | undefined;
}

export function ImportFlow({ sharedText, originProjectId }: ImportFlowProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const projects = useRecords('projects');
  const [request, setRequest] = useState<ImportRequest>();
  // A shared link is read while the user is still choosing the project and the room.
  const url = request?.url ?? findLink(sharedText ?? '');
  const {
    data: item,
    error,
    isLoading,
    refetch,
  } = useEndpointQuery('importItem', url ? { url } : null);

  function showSchedule(projectId: string) {
    showToast({ message: t('shareImport.added') });
    if (projectId === originProjectId) goBack();
    else router.replace(`/projects/${projectId}?tab=items`);
  }

  if (projects.length === 0) return <NoProjectsPage />;
  if (!request) {
    const onlyProject = projects.length === 1 ? projects[0] : undefined;
    const projectId = originProjectId ?? onlyProject?.id ?? '';
    return (
      <ImportRequestForm
        defaultValues={{ url: url ?? '', projectId, roomId: '' }}
        onSubmit={setRequest}
      >
        {sharedText !== null && !url && (
          <Notice tone="warning" message={t('shareImport.noLinkShared')} />
        )}
        {isLoading && <Skeleton rowCount={1} />}
        {item && <ProductPreview item={item} />}
      </ImportRequestForm>
    );
  }
  if (error) {
    return (
      <Page title={t('shareImport.title')}>
        <ErrorState title={t('shareImport.failed')} error={error} onRetry={refetch} />
      </Page>
    );
  }
  return (
    <ImportedItemEditor
      request={request}
      item={item}
      onSaved={() => showSchedule(request.projectId)}
    />
  );
}
