import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLanguage } from '@/hooks/use-language';
import { OVERLAY_DURATION_MS } from '@/hooks/use-overlay-transition';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { useControlStyles } from './control-styles';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  /** The visible lines of an empty multiline input. */
  minLineCount?: number;
}

/** The app's only TextInput. Forms use it through TextField. */
export function Input({
  ref,
  autoFocus,
  leading,
  trailing,
  hasError,
  minLineCount = 3,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const { colors, scheme } = useTheme();
  const { isRtl, direction } = useLanguage();
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const multilineHeight = minLineCount * TEXT_VARIANTS.body.lineHeight + 2 * SPACING.md;
  const isMotionReduced = useReducedMotion();
  const inputRef = useRef<TextInput>(null);
  // Addresses, phone numbers and amounts read left to right in both languages.
  const contentDirection = (inputProps.inputMode ?? inputProps.keyboardType) ? 'ltr' : undefined;

  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  useEffect(() => {
    if (!autoFocus || isMotionReduced) return;
    // Focusing while a sheet is still off screen makes the system scroll towards it.
    const timeout = setTimeout(() => inputRef.current?.focus(), OVERLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [autoFocus, isMotionReduced]);

  return (
    <View
      style={[
        controlStyles.frame,
        isFocused && controlStyles.focused,
        hasError && controlStyles.invalid,
        inputProps.readOnly && controlStyles.readOnly,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...inputProps}
        ref={inputRef}
        autoFocus={autoFocus && isMotionReduced}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          // Unlike Text, TextInput does not mirror `textAlign` in a right-to-left layout.
          { textAlign: isRtl ? 'right' : 'left' },
          { writingDirection: inputProps.value ? contentDirection : direction },
          inputProps.multiline && [styles.multiline, { minHeight: multilineHeight }],
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 180, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
