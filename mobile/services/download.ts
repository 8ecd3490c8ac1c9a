import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a CSV file to the share sheet, from where it can be saved or mailed. */
export async function offerCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
