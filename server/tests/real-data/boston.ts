import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { ensureAccount } from "../../src/accounts/service";
import { postgresStore } from "../../src/store";
import { plantMove, plantReport } from "../support/planted-reports";
import { readCsv } from "./folder";

export const BOSTON_REQUESTS = "requests/us-ma-boston-311-2015.csv";

const ZONE = "America/New_York";

/** The file's times are local. A few requests were closed before they were entered. */
async function timesOf(db, { OPEN_DT, CLOSED_DT }) {
  const instant = (text) => sql`to_timestamp(nullif(${text}, ''), 'MM/DD/YYYY HH12:MI:SS AM')`;
  const { rows } =
    await sql`SELECT ${instant(OPEN_DT)} AS opened, ${instant(CLOSED_DT.trim())} AS closed`.execute(
      db,
    );
  const [{ opened, closed }] = rows;
  return { opened, closed: closed && (closed < opened ? opened : closed) };
}

/**
 * Loads Boston's service requests as one municipality's reports, with a category for each type and
 * no photo files. The file does not say when a request was taken up, so a closed one counts as
 * acknowledged after a quarter of its time.
 */
export function loadBostonRequests(database, municipalityId) {
  return database.transaction().execute(async (db) => {
    await sql`SELECT set_config('timezone', ${ZONE}, true)`.execute(db);
    const store = postgresStore(db);
    const citizen = await ensureAccount(store, "boston-requests@example.org", new Date());
    const staff = await ensureAccount(store, "boston-staff@example.org", new Date());
    await store.accounts.update(staff.id, {
      role: "staff",
      municipalityId,
      displayName: "Dispatch",
    });

    const requests = await readCsv(BOSTON_REQUESTS);
    const categories = new Map(requests.map(({ TYPE }) => [TYPE, randomUUID()]));
    for (const [name, id] of categories) {
      await store.categories.add({ id, name, municipalityId, icon: "construction", active: true });
    }

    const town = { id: municipalityId, name: "Boston", countryCode: "US" };
    for (const request of requests) {
      const { opened, closed } = await timesOf(db, request);
      const report = await plantReport(store, town, {
        userId: citizen.id,
        categoryId: categories.get(request.TYPE),
        note: `${request.REASON}, case ${request.CASE_ENQUIRY_ID}, by ${request.Source}`,
        lat: Number(request.LATITUDE),
        lng: Number(request.LONGITUDE),
        ...(request.neighborhood.trim() && { address: request.neighborhood }),
        timezone: ZONE,
        submittedAt: opened,
      });
      if (!closed) continue;
      const takenUp = new Date((3 * Date.parse(opened) + Date.parse(closed)) / 4).toISOString();
      await plantMove(store, report, staff, "acknowledged", takenUp);
      await plantMove(store, report, staff, "resolved", closed);
    }
    // History earns no points and raises no notifications.
    await store.game.takeUnsettledEvents(citizen.id);
  });
}
