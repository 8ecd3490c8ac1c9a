import { textLength, type Point } from "@townmend/core";
import type { AddressPoint } from "../../municipalities/imports/addresses";
import { figure } from "../output";
import { findHeader, readRows, type CsvRow } from "./csv";
import { MAX_NAME_LENGTH, tidy } from "./place-name";

const HEADERS = {
  LON: /^(lon|lng|long|longitude)$/i,
  LAT: /^(lat|latitude)$/i,
  NUMBER: /^(house[ _]?)?number$/i,
  STREET: /^street([ _]?name)?$/i,
  CITY: /^city$/i,
};
type Column = keyof typeof HEADERS;

const REQUIRED: Column[] = ["LON", "LAT", "STREET"];
const OPTIONAL: Column[] = ["NUMBER", "CITY"];
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** The “.0” of “12.0”, which is how a floating-point column exports a house number. */
const ZERO_FRACTION = /(?<=^\d+)[.,]0$/;
const MAX_LISTED_ROWS = 10;

const indexOf = (cells: string[], column: Column): number =>
  cells.findIndex((cell) => HEADERS[column].test(cell.trim()));

function degreesOf(text: string): number {
  const plain = text.replace(",", ".").replace("−", "-");
  return DECIMAL.test(plain) ? Number(plain) : NaN;
}

function pointOf(row: number, lonText: string, latText: string): Point {
  const [lng, lat] = [degreesOf(lonText), degreesOf(latText)];
  if (Math.abs(lng) <= 180 && Math.abs(lat) <= 90) return { lat, lng };
  const problem =
    Math.abs(lng) <= 90 && Math.abs(lat) <= 180
      ? "seem swapped. If they are throughout, exchange the two headers"
      : "are no position. Give decimal degrees (WGS 84), such as -71.1056";
  throw new Error(`Row ${row}: LON “${lonText}” and LAT “${latText}” ${problem}.`);
}

/** Makes the reader of rows under this header. It gives nothing for one without street or position. */
function addressReader(header: string[]): (row: CsvRow) => AddressPoint | undefined {
  const columns = [...REQUIRED, ...OPTIONAL].map((column) => indexOf(header, column));
  return ({ number, cells }) => {
    // One more is a separator that ends the row. Two more may be decimal commas without quotes.
    if (cells.length > header.length + 1 || cells[header.length]?.trim()) {
      throw new Error(
        `Row ${number} has more cells than the header. Put quotes round values that hold the separator.`,
      );
    }
    const [lon, lat, street, house, city] = columns.map((index) => tidy(cells[index] ?? ""));
    if (!lon || !lat || !street || HEADERS.LON.test(lon)) return undefined;
    const label = house ? `${house.replace(ZERO_FRACTION, "")} ${street}` : street;
    if (textLength(label) > MAX_NAME_LENGTH || textLength(city ?? "") > MAX_NAME_LENGTH) {
      throw new Error(
        `Row ${number}: NUMBER with STREET, or CITY, exceeds ${MAX_NAME_LENGTH} characters.`,
      );
    }
    return { ...pointOf(number, lon, lat), label, city: city || null };
  };
}

/** Reads an OpenAddresses CSV a batch at a time, and says at the end which rows it skipped. */
export async function* readAddresses(path: string): AsyncGenerator<AddressPoint[]> {
  const header = await findHeader(path, (cells) =>
    REQUIRED.every((column) => indexOf(cells, column) >= 0),
  );
  if ("firstLine" in header) {
    throw new Error(
      `The file has no header row with the columns ${REQUIRED.join(", ")}. It starts with “${header.firstLine}”.`,
    );
  }
  if (indexOf(header.cells, "NUMBER") < 0)
    console.log("No column NUMBER: addresses name the street alone.");

  const addressOf = addressReader(header.cells);
  const listed: number[] = [];
  let skipped = 0;
  let found = 0;
  for await (const rows of readRows(path, header)) {
    const addresses = rows.flatMap((row) => {
      const address = addressOf(row);
      if (!address && ++skipped <= MAX_LISTED_ROWS) listed.push(row.number);
      return address ?? [];
    });
    found += addresses.length;
    yield addresses;
  }

  if (found === 0) throw new Error("The file has no row with a street and a position.");
  if (skipped > 0) {
    const rows = listed.join(", ") + (skipped > listed.length ? ", …" : "");
    console.log(`Skipped for want of a street or position: ${figure(skipped)} (row ${rows}).`);
  }
}
