import { offsetPoint } from "@townmend/core";

const SPACING_M = 500;

/** Creates one report per note, oldest first, too far apart to be listed as nearby. */
export async function createReports(citizen, town, notes) {
  const reports = [];
  for (const [index, note] of notes.entries()) {
    reports.push(await citizen.report(offsetPoint(town, index * SPACING_M, 0), { note }));
  }
  return reports;
}
