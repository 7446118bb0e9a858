import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode, so that no time zone can shift it. */
  value: string;
  minimumDate?: string;
  /** A BCP 47 tag. Android's dialog follows the system language instead. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  accessibilityLabel: string;
  onChange(value: string): void;
  /** Called when a `dialog` picker is cancelled. */
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * `dialog`: mounting `Picker` opens a system dialog that calls `onChange` or `onDismiss` once,
   * after which the caller unmounts it. `inline`: `Picker` renders in place and reports each change.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
