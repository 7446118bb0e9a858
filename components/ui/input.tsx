import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLanguage } from '@/hooks/use-language';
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
  leading,
  trailing,
  hasError,
  minLineCount = 3,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const { colors, scheme } = useTheme();
  const { isRtl } = useLanguage();
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const multilineHeight = minLineCount * TEXT_VARIANTS.body.lineHeight + 2 * SPACING.md;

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
