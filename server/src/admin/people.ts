import { DEFAULT_DISPLAY_NAME, TEXT_LIMITS, textSchema } from "@townmend/core";
import type { Command } from "commander";
import { ensureAccount } from "../accounts/service";
import type { Database } from "../database/connect";
import type { Account } from "../database/tables";
import { postgresStore } from "../store";
import { checkedBy, EMAIL, MUNICIPALITY } from "./arguments";
import { withDatabase } from "./database";
import {
  findMunicipalities,
  label,
  requireMunicipality,
  warnIfUnstaffed,
} from "./find-municipality";
import { printTable } from "./output";

interface StaffOptions {
  municipality: string;
  name?: string;
}

/** Says so if the change leaves the account's municipality with nobody to see its reports. */
async function change(
  db: Database,
  account: Account,
  changes: Partial<Account>,
  outcome: string,
): Promise<void> {
  await postgresStore(db).accounts.update(account.id, changes);
  console.log(`${account.authSubject} ${outcome}.`);
  if (account.municipalityId) warnIfUnstaffed(await findMunicipalities(db, account.municipalityId));
}

function requireAccount(db: Database, email: string): Promise<Account> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("authSubject", "=", email)
    .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}.`));
}

async function addStaff(db: Database, email: string, options: StaffOptions): Promise<void> {
  const municipality = await requireMunicipality(db, options.municipality);
  const account = await ensureAccount(postgresStore(db), email, new Date());
  const displayName = options.name ?? account.displayName;
  const formerId = account.municipalityId ?? municipality.id;
  const leaving =
    formerId === municipality.id
      ? ""
      : `, and no longer of ${label(await requireMunicipality(db, formerId))}`;
  await change(
    db,
    account,
    { role: "staff", municipalityId: municipality.id, displayName },
    `is staff of ${label(municipality)}${leaving}`,
  );
  if (account.blocked) console.log(`The account is blocked. Run: users unblock ${email}`);
  if (displayName === DEFAULT_DISPLAY_NAME) {
    console.log(`Colleagues see “${displayName}” until it is changed in Profile or with --name.`);
  }
}

async function removeStaff(db: Database, email: string): Promise<void> {
  const account = await requireAccount(db, email);
  if (account.role !== "staff") throw new Error(`${email} is not staff.`);
  await change(db, account, { role: "citizen", municipalityId: null }, "is now a citizen");
}

async function listStaff(db: Database): Promise<void> {
  const staff = await db
    .selectFrom("users")
    .innerJoin("municipalities", "municipalities.id", "users.municipalityId")
    .select(["users.id", "authSubject", "displayName", "blocked", "name", "countryCode", "code"])
    .orderBy("name")
    .orderBy("authSubject")
    .execute();
  printTable(
    ["User id", "E-mail", "Name", "Municipality"],
    staff.map((member) => [
      member.id,
      member.authSubject,
      member.blocked ? `${member.displayName} (blocked)` : member.displayName,
      label(member),
    ]),
  );
}

async function setBlocked(db: Database, email: string, blocked: boolean): Promise<void> {
  const outcome = blocked ? "is blocked and can send nothing" : "is not blocked";
  await change(db, await requireAccount(db, email), { blocked }, outcome);
}

export function addStaffCommands(program: Command): void {
  const group = program.command("staff").description("who works on a municipality's reports");
  group
    .command("add")
    .description("make a new or existing account staff")
    .addArgument(EMAIL)
    .addOption(MUNICIPALITY)
    .option(
      "--name <text>",
      "the name that colleagues see",
      checkedBy(textSchema(TEXT_LIMITS.displayName)),
    )
    .action((email: string, options: StaffOptions) =>
      withDatabase((db) => addStaff(db, email, options)),
    );
  group
    .command("remove")
    .description("make the account a citizen's")
    .addArgument(EMAIL)
    .action((email: string) => withDatabase((db) => removeStaff(db, email)));
  group
    .command("list")
    .description("show all staff with their user ids")
    .action(() => withDatabase(listStaff));
}

export function addUserCommands(program: Command): void {
  const group = program.command("users").description("stop abuse");
  group
    .command("block")
    .description("stop an account from sending anything")
    .addArgument(EMAIL)
    .action((email: string) => withDatabase((db) => setBlocked(db, email, true)));
  group
    .command("unblock")
    .description("let it send again")
    .addArgument(EMAIL)
    .action((email: string) => withDatabase((db) => setBlocked(db, email, false)));
}
