import { randomUUID } from "node:crypto";
import { ensureAccount } from "../../src/accounts/service";
import { openSession } from "../../src/accounts/sessions";
import { apiClient } from "./client";

export const ring = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

export const polygon = (...rings) => ({ type: "Polygon", coordinates: rings });

export const uniqueEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

/** Makes people and towns for the server at `origin`. Each test makes its own, so none collide. */
export function population({ store, importer }, origin, clock = () => new Date()) {
  let towns = 0;

  async function person(changes, email = uniqueEmail()) {
    const { id } = await ensureAccount(store, email, clock());
    if (changes) await store.accounts.update(id, changes);
    return apiClient(origin, await openSession({ store, clock }, email));
  }

  const staffOf = ({ id }, displayName = "Dana Dispatch") =>
    person({ role: "staff", municipalityId: id, displayName });

  /** A square town 0.1° wide with one member of staff. Its `lat` and `lng` are its centre. */
  async function town(name = `Town ${randomUUID().slice(0, 4)}`) {
    const [west, south] = [10 + (towns % 50) / 5, 45 + Math.floor(towns++ / 50) / 5];
    const bbox = [west, south, west + 0.1, south + 0.1];
    await importer.municipalities([{ code: name, name, geometry: polygon(ring(...bbox)) }], {
      countryCode: "ZZ",
      activate: true,
    });
    const centre = { lat: south + 0.05, lng: west + 0.05 };
    const { municipality } = await store.municipalities.surroundings(centre);
    return { ...municipality, ...centre, bbox, staff: await staffOf(municipality) };
  }

  return {
    visitor: apiClient(origin),
    citizen: (email) => person(undefined, email),
    staffOf,
    town,
  };
}
