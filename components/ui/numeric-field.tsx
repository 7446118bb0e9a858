import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type FieldProps } from '@/hooks/use-field';
import type { ParsedNumber } from '@/lib/format/number-input';
import { getFieldErrorMessage } from '@/lib/i18n/error-messages';
import { useTranslation } from 'react-i18next';

import { Field } from './field';
import { Input, type InputProps } from './input';
import { Text } from './text';

interface NumericFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  parseText: (text: string) => ParsedNumber;
  formatText: (value: number) => string;
  /** Formats the schema's minimum or maximum for an error message. */
  formatLimit: (value: number) => string;
  suffix?: string;
}

/** The base of NumberField and MoneyField: it shows the text as typed and stores its number. */
export function NumericField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  disabled,
  parseText,
  formatText,
  formatLimit,
  suffix,
  ...inputProps
}: NumericFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    value: fieldValue,
    onChange,
    onBlur,
    registerInput,
    error,
    errorCode,
  } = useField(control, name);
  const value: number | null = fieldValue ?? null;
  const valueText = value === null || Number.isNaN(value) ? '' : formatText(value);
  const [text, setText] = useState(valueText);
  const [previousValue, setPreviousValue] = useState(value);
  const parsed = parseText(text);

  // `setValue` and `reset` change the value without typing.
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (!Object.is(value, parsed.value)) setText(valueText);
  }

  // The same text can parse differently after a change of currency.
  const storeValue = useEffectEvent((parsedValue: number | null) => {
    if (!Object.is(parsedValue, value)) onChange(parsedValue);
  });
  useEffect(() => storeValue(parsed.value), [parsed.value]);

  function handleChangeText(nextText: string) {
    setText(nextText);
    onChange(parseText(nextText).value);
  }

  function getErrorText() {
    if (!errorCode) return error;
    const [, limit] = errorCode.split(':');
    return getFieldErrorMessage(t, parsed.errorCode ?? errorCode, {
      limit: limit && formatLimit(Number(limit)),
    });
  }

  return (
    <Field label={label} hint={hint} error={getErrorText()}>
      <Input
        selectTextOnFocus
        {...inputProps}
        ref={registerInput}
        aria-label={label}
        value={text}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        readOnly={disabled}
        hasError={Boolean(error)}
        trailing={suffix ? <Text tone="muted">{suffix}</Text> : undefined}
      />
    </Field>
  );
}
