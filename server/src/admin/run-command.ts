import { Command } from "commander";
import { addAddressCommands, addStreetCommands } from "./addresses-and-streets";
import { addCaseSystemCommands } from "./case-systems";
import { addMigrateCommand } from "./database";
import { explain } from "./explain";
import { addMunicipalityCommands } from "./municipalities";
import { addStaffCommands, addUserCommands } from "./people";

/** Runs one command line and gives its exit status. */
export async function runCommand(args: string[]): Promise<number> {
  const program = new Command("npm run admin --").description(
    "The operator's commands. They work on the PostgreSQL database at DATABASE_URL.",
  );

  addMigrateCommand(program);
  addMunicipalityCommands(program);
  addAddressCommands(program);
  addStreetCommands(program);
  addStaffCommands(program);
  addUserCommands(program);
  addCaseSystemCommands(program);

  try {
    await program.parseAsync(args, { from: "user" });
    return 0;
  } catch (error) {
    console.error(`error: ${explain(error)}`);
    return 1;
  }
}
