import type { RecordReader } from '@traklin/domain/core/record-reader';
import { isStaff } from '@traklin/domain/core/roles';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/select-field';
import type { FieldProps } from '@/hooks/use-field';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { compareNames } from '@/lib/format/compare-names';
import { selectRecordReader } from '@/store/records/selectors';

type ReferenceType = 'project' | 'room' | 'assignee';

interface ReferenceFieldProps extends FieldProps<FieldValues> {
  type: ReferenceType;
  /** Limits the rooms offered. */
  projectId: string;
}

function listOptions(records: RecordReader, type: ReferenceType, projectId: string) {
  if (type === 'assignee') {
    const staff = records.list('users', { status: 'active' }).filter(isStaff);
    return staff.map((user) => ({ value: user.id, label: user.displayName }));
  }
  const candidates =
    type === 'project' ? records.list('projects') : records.list('rooms', { projectId });
  return candidates.map(({ id, name }) => ({ value: id, label: name }));
}

/** Points a rejected write at another record, typically because its own was deleted. */
export function ReferenceField({ type, projectId, ...fieldProps }: ReferenceFieldProps) {
  const { t } = useTranslation();
  const records = useStoreSelector(selectRecordReader);
  const options = listOptions(records, type, projectId).sort((first, second) =>
    compareNames(first.label, second.label),
  );
  const emptyOptions = type === 'assignee' ? [{ value: null, label: t('sync.values.empty') }] : [];
  return <SelectField {...fieldProps} options={[...emptyOptions, ...options]} />;
}
