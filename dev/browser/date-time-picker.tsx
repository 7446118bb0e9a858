import type { DateTimePicker, DateTimePickerProps } from '@/lib/device/date-time-picker';

function Picker(props: DateTimePickerProps) {
  return (
    // Uncontrolled, because a controlled input would discard a partly typed date.
    <input
      type={props.mode}
      defaultValue={props.value}
      min={props.minimumDate}
      lang={props.locale}
      required
      aria-label={props.accessibilityLabel}
      data-testid="date-time-picker"
      onChange={({ target }) => {
        if (target.validity.valid) props.onChange(target.value);
      }}
      style={{
        minHeight: 50,
        padding: '0 16px',
        border: `1px solid ${props.accentColor}`,
        borderRadius: 12,
        background: 'transparent',
        colorScheme: props.colorScheme,
        font: '17px system-ui, sans-serif',
      }}
    />
  );
}

export const dateTimePicker: DateTimePicker = { presentation: 'inline', Picker };
