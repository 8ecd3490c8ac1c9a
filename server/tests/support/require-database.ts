import { onServer } from "./database";

const problem = await onServer(`
  SELECT current_setting('is_superuser')::boolean AS superuser,
    EXISTS (SELECT FROM pg_available_extensions WHERE name = 'postgis') AS postgis
`).then(
  ([{ superuser, postgis }]) => {
    if (!postgis) return "PostGIS is not installed on that server";
    return superuser ? undefined : "that role is no superuser";
  },
  ({ cause }) => cause.message || cause.code,
);

if (problem) {
  console.error(`The tests cannot use PostgreSQL: ${problem}.
Set DATABASE_URL to a superuser's address on a server with PostGIS, for example
  DATABASE_URL=postgres://postgres:password@localhost:5432/postgres npm test
The tests make and drop their own databases there.`);
  process.exit(1);
}
