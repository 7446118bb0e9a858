import type { Milestone } from '@traklin/domain/milestones/records';
import { findNextMilestone, sortMilestones } from '@traklin/domain/milestones/timeline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { useToday } from '@/hooks/use-clock';
import { useRecords } from '@/hooks/use-records';

import { MilestoneRow } from './milestone-row';
import { MilestoneSheet } from './milestone-sheet';

export function Timeline({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const milestones = sortMilestones(useRecords('milestones', { projectId }));
  const nextMilestone = findNextMilestone(milestones);
  const [editedMilestone, setEditedMilestone] = useState<Milestone | null>(null);

  return (
    <>
      <List
        appearance="cards"
        items={milestones}
        getKey={(milestone) => milestone.id}
        renderRow={(milestone) => (
          <MilestoneRow
            milestone={milestone}
            today={today}
            isNext={milestone === nextMilestone}
            isFirst={milestone === milestones[0]}
            isLast={milestone === milestones.at(-1)}
            onEdit={setEditedMilestone}
          />
        )}
        empty={
          <EmptyState
            icon="flag-outline"
            title={t('milestones.empty')}
            message={t('milestones.emptyHint')}
          />
        }
      />
      {editedMilestone && (
        <MilestoneSheet
          projectId={projectId}
          milestone={editedMilestone}
          onClose={() => setEditedMilestone(null)}
        />
      )}
    </>
  );
}
