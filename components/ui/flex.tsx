import { View, type FlexStyle, type ViewProps } from 'react-native';

import { SPACING, type Spacing } from '@/constants/layout';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  padding,
  align,
  justify,
  wrap,
  fill,
  style,
  ...viewProps
}: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        padding && { padding: SPACING[padding] },
        wrap && { flexWrap: 'wrap' },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', style, ...flexProps }: FlexProps) {
  return (
    <Column {...flexProps} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />
  );
}
