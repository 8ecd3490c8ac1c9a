import type { Importer } from "@townmend/server/municipalities/importer";
import { ADDRESSES, DEMO_COUNTRY, OUTLINES, STREETS } from "./towns";

export async function importDemoTowns(importer: Importer): Promise<void> {
  await importer.municipalities(OUTLINES, { countryCode: DEMO_COUNTRY, activate: true });
  await importer.streets(STREETS);
  await importer.addresses(ADDRESSES);
}
