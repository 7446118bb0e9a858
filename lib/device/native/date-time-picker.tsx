import NativePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../date-time-picker';

/** Times are picked on a day without a clock change, so that every `HH:mm` exists. */
const REFERENCE_DATE = '2024-01-15';

function buildNativeProps(props: DateTimePickerProps) {
  const { mode, value, minimumDate } = props;

  return {
    mode,
    value: dayjs(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).startOf('day').toDate() : undefined,
    onChange(event: DateTimePickerEvent, date?: Date) {
      if (event.type !== 'set') return props.onDismiss();
      props.onChange(dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'));
    },
  };
}

function InlinePicker(props: DateTimePickerProps) {
  return (
    <NativePicker
      {...buildNativeProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={props.locale}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** The library's component would reset the dialog's selection whenever its parent renders. */
function DialogPicker(props: DateTimePickerProps) {
  const { mode } = props;
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(buildNativeProps(props)));

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };
