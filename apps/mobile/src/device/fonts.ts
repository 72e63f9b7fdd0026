import { loadAsync } from "expo-font";
import { fontFiles } from "./font-files";

export async function loadFonts(): Promise<void> {
  await loadAsync(fontFiles).catch(() => {
    // The system's font serves.
  });
}
