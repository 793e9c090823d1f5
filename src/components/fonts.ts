import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, type FontSource } from 'expo-font';

const swapped = (uri: number): FontSource => ({ uri, display: FontDisplay.SWAP });

// By file, since the package's index would bundle every weight.
export const FONT_ASSETS: Record<string, FontSource> = {
  Assistant400: swapped(require('@expo-google-fonts/assistant/400Regular/Assistant_400Regular.ttf')),
  Assistant500: swapped(require('@expo-google-fonts/assistant/500Medium/Assistant_500Medium.ttf')),
  Assistant600: swapped(require('@expo-google-fonts/assistant/600SemiBold/Assistant_600SemiBold.ttf')),
  Assistant700: swapped(require('@expo-google-fonts/assistant/700Bold/Assistant_700Bold.ttf')),
  Assistant800: swapped(require('@expo-google-fonts/assistant/800ExtraBold/Assistant_800ExtraBold.ttf')),
  ...Ionicons.font,
};
