import { readFile } from "node:fs/promises";
import { GRAFFITI } from "@townmend/server/tests/support/client";
import { expect, test } from "./support/fixtures";
import { createReports } from "./support/reports";
import { button, confirmWithNote, dialog, heading, tap, text } from "./support/steps";

const getQueueRows = (page) => button(page, /No\. \d/);

test("a bulk resolve reports the rows that it could not change", async ({
  town,
  citizen,
  open,
}) => {
  const reports = await createReports(citizen, town, ["One", "Two", "Three"]);
  const page = await open("queue", { as: town.staff });
  await expect(getQueueRows(page)).toHaveCount(3);
  await tap(page, "Select several");
  await tap(page, "Select all");
  await town.staff.move(reports[1], "false");
  await tap(page, "Resolve");
  await confirmWithNote(page, "Resolve", "One pothole, filled.");

  await expect(heading(page, "2 reports resolved")).toBeVisible();
  await expect(text(page, "This report is already marked false.")).toBeVisible();
  await tap(page, "Done");
  await expect(text(page, "Nothing waiting")).toBeVisible();
});

test("the category filter persists across a restart", async ({ town, citizen, open }) => {
  await citizen.report(town);
  await citizen.report(town, { categoryId: GRAFFITI });
  const page = await open("queue", { as: town.staff });
  await tap(page, "All categories");
  await tap(dialog(page), "Graffiti");
  await tap(page, "Done");

  await page.goto("queue");
  await expect(getQueueRows(page)).toHaveText([/^Graffiti/]);
});

test("the queue counts new reports outside the category filter", async ({
  town,
  citizen,
  open,
}) => {
  await createReports(citizen, town, ["One", "Two"]);
  const page = await open(`queue?category=${GRAFFITI}`, { as: town.staff });
  await expect(text(page, "2 new reports in other categories")).toBeVisible();
  await tap(page, "Show all");
  await expect(getQueueRows(page)).toHaveCount(2);
});

test("search matches % literally", async ({ town, citizen, open }) => {
  await createReports(citizen, town, ["100% blocked", "10 cm deep"]);
  const page = await open("queue", { as: town.staff });
  await page.getByRole("searchbox").fill("0%");
  await expect(getQueueRows(page)).toHaveText([/100% blocked/]);
});

test("search matches a reference", async ({ town, citizen, open }) => {
  const reports = await createReports(citizen, town, ["First", "Second"]);
  const page = await open("queue", { as: town.staff });
  await page.getByRole("searchbox").fill(reports[1].reference);
  await expect(getQueueRows(page)).toHaveText([/Second/]);
});

test("a background refresh does not move rows", async ({ town, citizen, open }) => {
  const reports = await createReports(citizen, town, ["Older", "Newer"]);
  const page = await open("queue?sort=newest", { as: town.staff });
  const expectedBox = await button(page, /Older/).boundingBox();
  await citizen.report(town, { note: "Newest" });
  await town.staff.move(reports[1], "false");

  await expect(button(page, /Newer.*Dealt with/)).toBeVisible();
  expect(await button(page, /Older/).boundingBox()).toEqual(expectedBox);
  await tap(page, "Show 1 new report");
  await expect(button(page, /^Pothole/)).toHaveText([/Newest/, /Older/]);
});

test("Export CSV downloads only the filtered rows", async ({ town, citizen, open }) => {
  const reports = await createReports(citizen, town, ["道路の穴", "Closed one"]);
  await town.staff.move(reports[1], "false");
  const page = await open("queue", { as: town.staff });
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Export CSV")]);
  const csv = await readFile(await download.path(), "utf8");
  expect(csv).toContain("道路の穴");
  expect(csv).not.toContain("Closed one");
});
