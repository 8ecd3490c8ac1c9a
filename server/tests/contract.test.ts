import { runContract } from "./support/contract";
import { openPostgres } from "./support/postgres-backend";

await runContract("PostgreSQL", openPostgres);
