import { StyleSheet, View } from 'react-native';

const RAIL_WIDTH = 4;

/** A narrow bar on the start edge of its parent, in the colour of the project it belongs to. */
export function ColorRail({ color }: { color: string }) {
  return <View style={[styles.rail, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    start: 0,
    top: 14,
    bottom: 14,
    width: RAIL_WIDTH,
    borderTopEndRadius: RAIL_WIDTH,
    borderBottomEndRadius: RAIL_WIDTH,
  },
});
