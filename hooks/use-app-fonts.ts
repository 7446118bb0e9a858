import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_600SemiBold } from '@expo-google-fonts/assistant/600SemiBold';
import { Assistant_700Bold } from '@expo-google-fonts/assistant/700Bold';
import { FrankRuhlLibre_500Medium } from '@expo-google-fonts/frank-ruhl-libre/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Assistant_400Regular,
  [FONT_FAMILIES.semibold]: Assistant_600SemiBold,
  [FONT_FAMILIES.bold]: Assistant_700Bold,
  [FONT_FAMILIES.serif]: FrankRuhlLibre_500Medium,
  ...Ionicons.font,
};

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, error] = useFonts(FONT_SOURCES);
  return areFontsLoaded || error !== null;
}
