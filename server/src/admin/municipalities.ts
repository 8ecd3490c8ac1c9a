import type { Command } from "commander";
import type { Database } from "../database/connect";
import { MUNICIPALITY_HELP } from "./arguments";
import { addBoundaryImport } from "./boundary-import";
import { withDatabase } from "./database";
import {
  findMunicipalities,
  label,
  requireMunicipality,
  warnIfUnstaffed,
} from "./find-municipality";
import { printTable } from "./output";

async function list(db: Database): Promise<void> {
  printTable(
    ["Id", "Country", "Code", "State", "Staff", "Name"],
    (await findMunicipalities(db)).map(({ id, countryCode, code, active, staff, name }) => [
      id,
      countryCode,
      code,
      active ? "active" : "inactive",
      String(staff),
      name,
    ]),
  );
}

async function setActive(db: Database, text: string, active: boolean): Promise<void> {
  const municipality = await requireMunicipality(db, text);
  await db
    .updateTable("municipalities")
    .set({ active })
    .where("id", "=", municipality.id)
    .execute();
  console.log(
    active
      ? `${label(municipality)} is active and takes reports.`
      : `${label(municipality)} is inactive. It takes no new reports and keeps those it has.`,
  );
  warnIfUnstaffed([{ ...municipality, active }]);
}

export function addMunicipalityCommands(program: Command): void {
  const group = program.command("municipalities").description("boundaries, and who takes reports");
  addBoundaryImport(group);
  group
    .command("list")
    .description("show each one with its state and number of staff")
    .action(() => withDatabase(list));
  group
    .command("activate")
    .description("start routing reports to it")
    .argument("<m>", MUNICIPALITY_HELP)
    .action((text: string) => withDatabase((db) => setActive(db, text, true)));
  group
    .command("deactivate")
    .description("stop routing reports to it")
    .argument("<m>", MUNICIPALITY_HELP)
    .action((text: string) => withDatabase((db) => setActive(db, text, false)));
}
