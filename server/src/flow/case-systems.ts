import { sql, type RawBuilder } from "kysely";
import pg from "pg";
import type { Database } from "../database/connect";
import { Refusal } from "../refusal";

/** All that a case system may do. Row-level security narrows it to one municipality. */
const PRIVILEGES = [
  "SELECT ON my_municipality, reports, status_events, messages, categories",
  "SELECT (id, display_name, role, municipality_id) ON users",
  "INSERT (report_id, to_status, by_user_id, note) ON status_events",
  "INSERT (id, report_id, author_id, author_role, body) ON messages",
];

const UNCONFINED_BUILT_IN_ROLES = [
  "pg_read_all_data",
  "pg_write_all_data",
  "pg_read_server_files",
  "pg_write_server_files",
  "pg_execute_server_program",
];

// Not sql.id, which would put a role's name into snake case like a column's.
const quoted = (role: string): RawBuilder<unknown> => sql.raw(pg.escapeIdentifier(role));

/** `unconfined` is true if the role, or a role that it can SET ROLE to, can access other data. */
async function findRole(db: Database, role: string): Promise<{ unconfined: boolean } | undefined> {
  const { rows } = await sql<{ unconfined: boolean }>`
    SELECT bool_or(
      granted.rolsuper OR granted.rolbypassrls OR granted.rolcreaterole OR granted.rolreplication
      OR granted.rolname = ANY (${UNCONFINED_BUILT_IN_ROLES})
      OR granted.oid = (SELECT relowner FROM pg_class WHERE oid = 'reports'::regclass)
      OR granted.rolname IN (SELECT role_name FROM case_system_roles WHERE role_name <> ${role})
    ) AS unconfined
    FROM pg_roles member JOIN pg_roles granted ON pg_has_role(member.oid, granted.oid, 'MEMBER')
    WHERE member.rolname = ${role}
    GROUP BY member.oid
  `.execute(db);
  return rows[0];
}

/** Gives an existing database role the SQL interface to one municipality, in place of any other. */
export function grantCaseSystem(
  db: Database,
  roleName: string,
  municipalityId: string,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const role = await findRole(trx, roleName);
    if (!role)
      throw new Refusal(
        "not_found",
        `The database has no role “${roleName}”. Create it first with CREATE ROLE.`,
      );
    if (role.unconfined) {
      throw new Refusal(
        "invalid",
        `The role “${roleName}” has rights beyond one municipality. Use a plain role.`,
      );
    }
    await trx
      .insertInto("caseSystemRoles")
      .values({ roleName, municipalityId })
      .onConflict((conflict) => conflict.column("roleName").doUpdateSet({ municipalityId }))
      .execute();
    for (const privilege of PRIVILEGES)
      await sql`GRANT ${sql.raw(privilege)} TO ${quoted(roleName)}`.execute(trx);
  });
}

export function revokeCaseSystem(db: Database, roleName: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { numDeletedRows } = await trx
      .deleteFrom("caseSystemRoles")
      .where("roleName", "=", roleName)
      .executeTakeFirstOrThrow();
    if (!numDeletedRows)
      throw new Refusal("not_found", `The role “${roleName}” is no case system.`);
    if (!(await findRole(trx, roleName))) return;
    for (const privilege of PRIVILEGES)
      await sql`REVOKE ${sql.raw(privilege)} FROM ${quoted(roleName)}`.execute(trx);
  });
}
