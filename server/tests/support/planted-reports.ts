import { randomUUID } from "node:crypto";
import { calendarDay, toPublicSteps } from "@townmend/core";
import { POTHOLE } from "./client";

/** Writes a report straight to the store, at any place and time, without a photo file or a limit. */
export async function plantReport(store, town, changes = {}) {
  const given = {
    id: randomUUID(),
    userId: null,
    municipalityId: town.id,
    categoryId: POTHOLE,
    note: null,
    photoKey: randomUUID(),
    photoWidth: 1600,
    photoHeight: 1200,
    lat: town.lat,
    lng: town.lng,
    accuracyM: 8,
    address: "Unknown address",
    locality: town.name,
    countryCode: town.countryCode,
    timezone: "UTC",
    deviceModel: "",
    submittedAt: "2027-03-01T12:00:00.000Z",
    hiddenByCitizen: false,
    ...changes,
  };
  const report = {
    ...given,
    latSteps: toPublicSteps(given.lat),
    lngSteps: toPublicSteps(given.lng),
    capturedAt: given.submittedAt,
    submittedOn: calendarDay(new Date(given.submittedAt), given.timezone),
  };
  await store.reports.add(report);
  return report;
}

export const plantMove = (store, report, staff, toStatus, at = report.submittedAt) =>
  store.flow.addStatusEvent({
    reportId: report.id,
    toStatus,
    byUserId: staff.id,
    note: toStatus === "acknowledged" ? null : "Checked on site.",
    at,
  });

export const idsOf = (rows) => rows.map(({ id }) => id);

/** A query string of the filters that are set. */
export const queryOf = (filter) =>
  String(new URLSearchParams(Object.entries(filter).filter(([, value]) => value !== undefined)));
