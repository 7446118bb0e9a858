import {
  Platform,
  StyleSheet,
  Text as NativeText,
  View,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { TextTone } from '@/constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { isForeignText, isolateForeignText, isolateText } from '@/lib/i18n/bidi';
import type { Direction } from '@/lib/i18n/languages';

const RIGHT_TO_LEFT_MARK = '\u200F';
const LINE_START_WITHOUT_HEBREW = /^(?=[^\u05D0-\u05EA\n])/gm;

/** Android ignores `writingDirection`: a line follows its first letter outside any isolate. */
function markLineDirection(text: string, direction: Direction): string {
  if (Platform.OS !== 'android' || direction === 'ltr') return text;
  return text.replace(LINE_START_WITHOUT_HEBREW, RIGHT_TO_LEFT_MARK);
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'center' | 'end';
  /** Takes the direction from the text's first letter. For messages, notes and comments. */
  isUserText?: boolean;
  /** Uses digits of equal width, for amounts and clocks. */
  isTabular?: boolean;
  isStruck?: boolean;
  /** Takes the free width of a Row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  isUserText,
  isTabular,
  isStruck,
  fill,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const { direction } = useLanguage();
  const isolateContent = isUserText ? isolateText : isolateForeignText;
  // A single line in the other script takes its own direction, so that its end is truncated.
  const isForeignLine =
    textProps.numberOfLines === 1 &&
    !align &&
    typeof children === 'string' &&
    isForeignText(children, direction);

  const text = (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.base,
        variantStyles[variant],
        { color: colors[tone], writingDirection: direction },
        align && styles[align],
        isTabular && styles.tabular,
        isStruck && styles.struck,
        fill && !isForeignLine && styles.fill,
        isForeignLine && [styles.start, { writingDirection: direction === 'rtl' ? 'ltr' : 'rtl' }],
        style,
      ]}
    >
      {typeof children === 'string'
        ? markLineDirection(isolateContent(children, direction), direction)
        : children}
    </NativeText>
  );
  return fill && isForeignLine ? <View style={styles.fill}>{text}</View> : text;
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  // `textAlign` has no logical end value; an automatic margin follows the layout direction.
  end: { marginStart: 'auto' },
  start: { marginEnd: 'auto', maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  fill: { flex: 1 },
});
