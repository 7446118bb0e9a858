import { isOrderStage } from '@traklin/domain/items/orders';
import { useTranslation } from 'react-i18next';

import { Select } from '@/components/ui/select';
import { getTargetProjectId } from '@/lib/exports/options';

import type { OptionProps } from './option-props';

export function VendorFilter({ job: { target, options, source }, onChange }: OptionProps) {
  const { t } = useTranslation();
  const projectId = getTargetProjectId(target);
  const items = source.records
    .list('items', projectId ? { projectId } : undefined)
    .filter((item) => target.kind !== 'orderStatus' || isOrderStage(item.status));
  const vendors = [...new Set(items.map((item) => item.vendor))].filter(Boolean).sort();

  return (
    <Select<string | null>
      label={t('exports.fields.vendor')}
      options={[
        { value: null, label: t('exports.allVendors') },
        ...vendors.map((vendor) => ({ value: vendor, label: vendor })),
      ]}
      value={options.vendor}
      onChange={(vendor) => onChange({ vendor })}
    />
  );
}
