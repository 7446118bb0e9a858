import { View, type ViewProps } from 'react-native';

/** While `isInert`, its content stays mounted but takes no touch and no screen reader focus. */
export function InertView({ isInert, style, ...viewProps }: ViewProps & { isInert: boolean }) {
  return (
    <View
      {...viewProps}
      // View flattening would otherwise re-parent the native children whenever `isInert` changes.
      collapsable={false}
      aria-hidden={isInert}
      inert={isInert}
      style={[style, isInert && { pointerEvents: 'none' }]}
    />
  );
}
