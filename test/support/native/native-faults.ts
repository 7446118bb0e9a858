import { StyleSheet } from 'react-native';

/**
 * Android creates no native view for a View that draws nothing. When such a View later gets a
 * background, it is created from the changed props alone, and so with square corners.
 */
function losesRadiusOnAndroid({ type, props }) {
  const style = StyleSheet.flatten(props.style) ?? {};
  const hasStyleKey = (pattern) => Object.keys(style).some((key) => pattern.test(key));
  const hasNativeView =
    props.collapsable === false ||
    (style.backgroundColor ?? 'transparent') !== 'transparent' ||
    style.overflow === 'hidden' ||
    hasStyleKey(/^(border\w*Width|boxShadow)$/);
  return type === 'View' && hasStyleKey(/Radius$/) && !hasNativeView;
}

/** Describes each fault in a rendered tree that shows on a phone and not in a browser. */
export function findNativeFaults(nodes) {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return [`String outside Text: ${node}`];
    if (node.type === 'Text') return [];
    if (node.props.accessibilityRole === 'switch' && !node.props.accessibilityLabel) {
      return ['Switch without accessibilityLabel'];
    }
    if (losesRadiusOnAndroid(node)) {
      return [`View needs collapsable={false}: ${JSON.stringify(node.props.style)}`];
    }
    return findNativeFaults(node.children);
  });
}
