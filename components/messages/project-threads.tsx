import { compareStrings } from '@traklin/domain/core/compare';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useRecord, useRecords } from '@/hooks/use-records';

import { ThreadRow } from './thread-row';

/** The project's visible threads under `title`, which defaults to the project's name. */
export function ProjectThreads({ projectId, title }: { projectId: string; title?: string }) {
  const project = useRecord('projects', projectId);
  const threads = [...useRecords('threads', { projectId })].sort((first, second) =>
    compareStrings(first.kind, second.kind),
  );

  return (
    <Section title={title ?? project?.name ?? ''}>
      <RowGroup>
        {threads.map((thread) => (
          <ThreadRow key={thread.kind} thread={thread} />
        ))}
      </RowGroup>
    </Section>
  );
}
