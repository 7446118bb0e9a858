import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/use-device';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/lib/device/date-time-picker';

import { Button } from './button';
import { Sheet } from './sheet';

interface DateTimeSheetProps extends Pick<DateTimePickerProps, 'mode' | 'minimumDate'> {
  title: string;
  initialValue: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** Shows the system's date or time picker while mounted: a dialog on Android, a sheet on iOS. */
export function DateTimeSheet({
  title,
  initialValue,
  onSelect,
  onClose,
  ...pickerProps
}: DateTimeSheetProps) {
  const { t } = useTranslation();
  const { presentation, Picker } = useDevice().dateTimePicker;
  const { colors, scheme } = useTheme();
  const { locale } = useLanguage();
  const [value, setValue] = useState(initialValue);

  function selectValue(selectedValue: string) {
    onClose();
    onSelect(selectedValue);
  }

  const picker = (
    <Picker
      {...pickerProps}
      value={value}
      locale={locale}
      colorScheme={scheme}
      accentColor={colors.accent}
      accessibilityLabel={title}
      onChange={presentation === 'dialog' ? selectValue : setValue}
      onDismiss={onClose}
    />
  );

  if (presentation === 'dialog') return picker;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => selectValue(value)} />}
    >
      {picker}
    </Sheet>
  );
}
