import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { FONTS } from './theme';

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: IBMPlexSans_400Regular,
    [FONTS.semibold]: IBMPlexSans_600SemiBold,
    [FONTS.mono]: IBMPlexMono_500Medium,
  });
  return isLoaded || error !== null;
}
