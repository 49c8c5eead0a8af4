import Ionicons from '@expo/vector-icons/Ionicons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';

import { fonts } from '@/constants/theme';

const FONT_SOURCES = {
  ...Ionicons.font,
  [fonts.regular]: Poppins_400Regular,
  [fonts.medium]: Poppins_500Medium,
  [fonts.semibold]: Poppins_600SemiBold,
  [fonts.bold]: Poppins_700Bold,
};

/** Returns whether loading has ended. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return areFontsLoaded || fontError !== null;
}
