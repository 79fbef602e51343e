import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

/** True once text can be drawn. A font that fails to load falls back to the system's. */
export function useAppFonts(): boolean {
  const latin = useFonts({
    ...Feather.font,
    SpaceGrotesk_700Bold,
    PlusJakartaSans_500Medium,
    PlusJakartaSans_700Bold,
  });
  const devanagari = useFonts({ NotoSansDevanagari_500Medium, NotoSansDevanagari_700Bold });
  // A browser redraws text when its font arrives, so the first screen need not wait for the largest.
  const awaited = Platform.OS === 'web' ? [latin] : [latin, devanagari];
  return awaited.every(([loaded, error]) => loaded || error !== null);
}
