import { MINUTE_MS } from "@townmend/core";

export async function offerCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
