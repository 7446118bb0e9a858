import { useWatch, type FieldValues } from 'react-hook-form';

import { useDevice } from '@/hooks/use-device';
import type { FieldProps } from '@/hooks/use-field';
import { useLanguage } from '@/hooks/use-language';
import { listTimeZoneOptions } from '@/lib/format/time-zones';

import { SelectField } from './select-field';

/** Stores an IANA time zone. The selected zone and the phone's are listed first. */
export function TimeZoneField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { language } = useLanguage();
  const { system } = useDevice();
  const timeZone: string = useWatch({ control: props.control, name: props.name });

  return (
    <SelectField
      {...props}
      options={listTimeZoneOptions(language, [timeZone, system.getTimeZone()])}
    />
  );
}
