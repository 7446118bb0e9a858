import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { Omission } from '@/lib/exports/model';

import type { OptionProps } from './option-props';

/** Anything without an option of its own appears only in the studio's copy. */
function getOmissionAction({ reason, isIncluded }: Omission) {
  const name = isIncluded ? 'leaveOut' : 'include';
  if (reason === 'drafts') return { name, changes: { includeDrafts: !isIncluded } } as const;
  if (reason === 'rejected') return { name, changes: { includeRejected: !isIncluded } } as const;
  return { name: 'useStudioCopy', changes: { audience: 'studio' } } as const;
}

export function OmissionRows({
  omissions,
  onChange,
}: { omissions: Omission[] } & Pick<OptionProps, 'onChange'>) {
  const { t } = useTranslation();

  function renderOmission(omission: Omission) {
    const title = t(`exports.omissions.${omission.reason}`, { count: omission.count });
    const action = getOmissionAction(omission);
    const actionLabel = t(`exports.omissions.${action.name}`);
    return (
      <ListRow
        key={omission.reason}
        title={title}
        subtitle={t(`exports.omissions.${omission.isIncluded ? 'isIncluded' : 'isLeftOut'}`)}
        trailingAction={
          <Button
            isCompact
            variant="ghost"
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${title}`}
            onPress={() => onChange(action.changes)}
          />
        }
      />
    );
  }

  return <RowGroup>{omissions.map(renderOmission)}</RowGroup>;
}
