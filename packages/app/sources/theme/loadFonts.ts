import Ionicons from '@expo/vector-icons/Ionicons';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_400Regular_Italic } from '@expo-google-fonts/ibm-plex-sans/400Regular_Italic';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { loadAsync } from 'expo-font';

export function loadFonts(): Promise<void> {
    return loadAsync({
        ...Ionicons.font,
        BricolageGrotesque_700Bold,
        IBMPlexMono_400Regular,
        IBMPlexSans_400Regular,
        IBMPlexSans_400Regular_Italic,
        IBMPlexSans_600SemiBold,
    });
}
