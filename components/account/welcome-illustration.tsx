import { View } from 'react-native';

import { RECORD_COLORS } from '@/constants/colors';
import { createThemedStyles } from '@/hooks/use-theme';

const [CLAY, OCHRE, OLIVE] = RECORD_COLORS;

/** An arched niche with a pendant lamp, a sofa and a plant. */
export function WelcomeIllustration() {
  const { scene, ...shapes } = useStyles();

  return (
    <View aria-hidden style={scene}>
      {Object.entries(shapes).map(([name, style]) => (
        <View key={name} style={[{ position: 'absolute' }, style]} />
      ))}
    </View>
  );
}

function roundTop(radius: number) {
  return { borderTopStartRadius: radius, borderTopEndRadius: radius };
}

// Shapes are drawn in this order, back to front.
const useStyles = createThemedStyles(({ colors }) => ({
  scene: { width: 260, height: 190, alignSelf: 'center' },
  niche: {
    start: 52,
    bottom: 0,
    width: 156,
    height: 190,
    ...roundTop(78),
    backgroundColor: colors.accentTint,
  },
  cord: { start: 129, top: 0, width: 2, height: 48, backgroundColor: colors.accent },
  bulb: { start: 123, top: 61, width: 14, height: 14, borderRadius: 7, backgroundColor: OCHRE },
  shade: {
    start: 107,
    top: 45,
    width: 46,
    height: 23,
    ...roundTop(23),
    backgroundColor: colors.accent,
  },
  sofaStartLeg: { start: 42, bottom: 0, width: 3, height: 16, backgroundColor: colors.accent },
  sofaEndLeg: { start: 135, bottom: 0, width: 3, height: 16, backgroundColor: colors.accent },
  sofaBack: {
    start: 34,
    bottom: 26,
    width: 112,
    height: 44,
    ...roundTop(20),
    backgroundColor: '#A85F41',
  },
  cushion: {
    start: 50,
    bottom: 32,
    width: 27,
    height: 27,
    borderRadius: 7,
    backgroundColor: '#EFE4CF',
    transform: [{ rotate: '-10deg' }],
  },
  sofaSeat: {
    start: 26,
    bottom: 13,
    width: 128,
    height: 23,
    borderRadius: 11,
    backgroundColor: CLAY,
  },
  sofaStartArm: {
    start: 22,
    bottom: 13,
    width: 20,
    height: 38,
    borderRadius: 10,
    backgroundColor: CLAY,
  },
  sofaEndArm: {
    start: 138,
    bottom: 13,
    width: 20,
    height: 38,
    borderRadius: 10,
    backgroundColor: CLAY,
  },
  stem: { start: 209, bottom: 34, width: 2, height: 50, backgroundColor: OLIVE },
  lowerLeaf: {
    start: 210,
    bottom: 48,
    width: 22,
    height: 20,
    borderTopStartRadius: 20,
    borderBottomEndRadius: 20,
    backgroundColor: OLIVE,
  },
  middleLeaf: {
    start: 186,
    bottom: 60,
    width: 24,
    height: 24,
    borderTopEndRadius: 22,
    borderBottomStartRadius: 22,
    backgroundColor: OLIVE,
  },
  upperLeaf: {
    start: 209,
    bottom: 80,
    width: 21,
    height: 27,
    borderTopStartRadius: 21,
    borderBottomEndRadius: 21,
    backgroundColor: OLIVE,
  },
  vase: {
    start: 196,
    bottom: 0,
    width: 28,
    height: 38,
    ...roundTop(14),
    backgroundColor: colors.accent,
  },
  floor: {
    start: 0,
    bottom: 0,
    width: 260,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
}));
