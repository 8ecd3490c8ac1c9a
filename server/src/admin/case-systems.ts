import type { Command } from "commander";
import { grantCaseSystem, revokeCaseSystem } from "../flow/case-systems";
import { MUNICIPALITY } from "./arguments";
import { withDatabase } from "./database";
import { label, requireMunicipality } from "./find-municipality";

export function addCaseSystemCommands(program: Command): void {
  const group = program.command("case-systems").description("SQL access for outside case systems");
  group
    .command("grant <role>")
    .description("confine an existing database role to one municipality's reports")
    .addOption(MUNICIPALITY)
    .action((role: string, options: { municipality: string }) =>
      withDatabase(async (db) => {
        const municipality = await requireMunicipality(db, options.municipality);
        await grantCaseSystem(db, role, municipality.id);
        console.log(`The role ${role} is a case system of ${label(municipality)}.`);
      }),
    );
  group
    .command("revoke <role>")
    .description("take that access away")
    .action((role: string) =>
      withDatabase(async (db) => {
        await revokeCaseSystem(db, role);
        console.log(`The role ${role} is no longer a case system.`);
      }),
    );
}
