import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { fontFamilies } from "@football/ui/theme";
import { loadAsync } from "expo-font";

const fontFiles = {
  [fontFamilies.regular]: Montserrat_400Regular,
  [fontFamilies.semibold]: Montserrat_600SemiBold,
  [fontFamilies.bold]: Montserrat_700Bold,
};

export async function loadFonts(): Promise<void> {
  await loadAsync(fontFiles).catch(() => {
    // The system's font serves.
  });
}
