import { readFile } from "node:fs/promises";
import { join } from "node:path";
import Papa from "papaparse";

if (!process.env.DATA_DIR) throw new Error("Run this with: npm run test:data -- FOLDER");

/** The folder of real boundaries, addresses, streets, requests and photos. */
export const DATA_DIR = process.env.DATA_DIR;

/** The rows of a CSV file in that folder, by their header's names. */
export async function readCsv(path) {
  const text = await readFile(join(DATA_DIR, path), "utf8");
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
