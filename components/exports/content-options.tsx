import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/field-row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { listApplicableOptions } from '@/lib/exports/catalog';

import { DateBoundPicker } from './date-bound-picker';
import type { OptionProps } from './option-props';
import { RoomFilter } from './room-filter';
import { SegmentedField } from './segmented-field';
import { VendorFilter } from './vendor-filter';

const SWITCH_NAMES = ['includePictures', 'includePrices', 'includeVendors', 'includeTeam'] as const;
const GROUPINGS = ['project', 'vendor'] as const;

export function ContentOptions({ job, onChange }: OptionProps) {
  const { t } = useTranslation();
  const { target, options, source } = job;
  const optionNames = listApplicableOptions(target, options, source.user.role);

  return (
    <>
      {optionNames.includes('dates') && (
        <FieldRow>
          <DateBoundPicker bound="startDate" job={job} onChange={onChange} />
          <DateBoundPicker bound="endDate" job={job} onChange={onChange} />
        </FieldRow>
      )}
      {optionNames.includes('groupBy') && (
        <SegmentedField
          label={t('exports.groupBy')}
          options={GROUPINGS.map((value) => ({ value, label: t(`exports.fields.${value}`) }))}
          value={options.groupBy}
          onChange={(groupBy) => onChange({ groupBy })}
        />
      )}
      {(optionNames.includes('rooms') || optionNames.includes('vendor')) && (
        <FieldRow>
          {optionNames.includes('rooms') && <RoomFilter job={job} onChange={onChange} />}
          {optionNames.includes('vendor') && <VendorFilter job={job} onChange={onChange} />}
        </FieldRow>
      )}
      <RowGroup>
        {SWITCH_NAMES.filter((name) => optionNames.includes(name)).map((name) => (
          <SwitchRow
            key={name}
            label={t(`exports.switches.${name}`)}
            value={options[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
      </RowGroup>
    </>
  );
}
