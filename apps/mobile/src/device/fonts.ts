import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { fontFamilies } from "@football/ui/theme";
import { FontDisplay, loadAsync } from "expo-font";
import { Platform } from "react-native";

/** A browser draws text at once and swaps the font in. A phone must have it first. */
export async function loadFonts(): Promise<void> {
  const display = FontDisplay.SWAP;
  const loading = loadAsync({
    [fontFamilies.regular]: { uri: Montserrat_400Regular, display },
    [fontFamilies.semibold]: { uri: Montserrat_600SemiBold, display },
    [fontFamilies.bold]: { uri: Montserrat_700Bold, display },
  }).catch(() => {
    // The system's font serves.
  });
  if (Platform.OS !== "web") await loading;
}
