import { sql } from "kysely";
import type { Database } from "../database/connect";
import type { MunicipalityRow } from "../database/tables";

interface ListedMunicipality extends MunicipalityRow {
  staff: number;
}

/** Active or not: all of them, or those that an id, code or name may mean. */
export async function findMunicipalities(
  db: Database,
  text?: string,
): Promise<ListedMunicipality[]> {
  const key = text?.trim().normalize().toUpperCase();
  const { rows } = await sql<ListedMunicipality>`
    SELECT id, country_code, code, name, area_m2, active,
      (SELECT count(*) FROM users WHERE municipality_id = m.id AND NOT blocked) AS staff
    FROM municipalities m
    WHERE ${key === undefined ? sql`true` : sql`${key} IN (upper(id::text), upper(code COLLATE "und-x-icu"), upper(name))`}
    ORDER BY country_code, name, code
  `.execute(db);
  return rows;
}

export const label = ({
  name,
  countryCode,
  code,
}: Pick<MunicipalityRow, "name" | "countryCode" | "code">): string =>
  `${name} (${countryCode} ${code})`;

export async function requireMunicipality(db: Database, text: string): Promise<ListedMunicipality> {
  const candidates = await findMunicipalities(db, text);
  if (!candidates[0]) {
    throw new Error(
      `No municipality has the id, code or name “${text}”. See: npm run admin -- municipalities list`,
    );
  }
  if (candidates.length > 1) {
    const lines = candidates.map((candidate) => `\n  ${candidate.id}  ${label(candidate)}`);
    throw new Error(`“${text}” is ambiguous. Use the id or code of one of these:${lines.join("")}`);
  }
  return candidates[0];
}

export function warnIfUnstaffed(municipalities: ListedMunicipality[]): void {
  const [first, ...others] = municipalities.filter(({ active, staff }) => active && staff === 0);
  if (!first) return;
  const who = others.length > 0 ? `and ${others.length} more are` : "is";
  console.log(
    `${label(first)} ${who} active with no staff, so nobody sees the reports. ` +
      "Run: npm run admin -- staff add EMAIL --municipality M",
  );
}
