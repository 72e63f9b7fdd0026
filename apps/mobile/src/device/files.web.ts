import { MINUTE } from "@football/domain/time";

export function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

export async function saveCsv(name: string, csv: string): Promise<void> {
  download(new File([csv], `${name}.csv`, { type: "text/csv" }));
}
