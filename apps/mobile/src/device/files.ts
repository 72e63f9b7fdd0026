import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Opens the share sheet with the file. A browser downloads it. */
export async function saveCsv(name: string, csv: string): Promise<void> {
  const file = new File(Paths.cache, `${name}.csv`);
  file.create({ overwrite: true });
  file.write(csv);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
