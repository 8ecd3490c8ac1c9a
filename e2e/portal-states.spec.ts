import { randomUUID } from "node:crypto";
import { expectFinished } from "./support/finish";
import { expect, test } from "./support/fixtures";
import { buildPortalPath, getMarkers } from "./support/map";
import { getReportRows, seedTown } from "./support/portal";
import { dialog, tap, text } from "./support/steps";

const PHONE_VARIANTS = ["light", "dark", "narrow", "large-text"];
const CELLS_URL = "**/portal/cells?*";

/** Opens the portal on a new town and waits for its markers. */
async function openTown({ open, product }) {
  const { town } = await seedTown(product);
  const page = await open(buildPortalPath(town, 15));
  await expect(getMarkers(page)).toHaveCount(2);
  return { page, town };
}

test.describe("accessibility and layout", () => {
  test("map", async ({ open, product }) => {
    const { page } = await openTown({ open, product });
    await expectFinished(page, "portal-map");
  });

  test("map in a citizen's tab", async ({ open, product }) => {
    const { town, citizen } = await seedTown(product);
    const page = await open("home", { as: citizen });
    await page.goto(buildPortalPath(town, 15));
    await expect(getMarkers(page)).toHaveCount(2);
    await expectFinished(page, "portal-tab");
  });

  test("map without reports", async ({ open }) => {
    const page = await open(buildPortalPath({ lat: -35, lng: 20 }, 4));
    await expect(text(page, "No reports here")).toBeVisible();
    await expectFinished(page, "portal-empty");
  });

  test("list", async ({ open, product }) => {
    const { page, town } = await openTown({ open, product });
    await tap(page, "List");
    await expect(getReportRows(page, town)).toHaveCount(3);
    await expectFinished(page, "portal-list", PHONE_VARIANTS);
  });

  test("category filter", async ({ open, product }) => {
    const { page } = await openTown({ open, product });
    await tap(page, "Category");
    await tap(dialog(page), "Graffiti");
    await expectFinished(page, "portal-categories", PHONE_VARIANTS);
  });

  test("date filter", async ({ open, product }) => {
    const { page } = await openTown({ open, product });
    await tap(page, "Dates");
    await dialog(page).getByLabel("From", { exact: true }).fill("2020-01-31");
    await expectFinished(page, "portal-dates", PHONE_VARIANTS);
  });

  test("report sheet", async ({ open, product }) => {
    const { page, town } = await openTown({ open, product });
    await getMarkers(page, "Graffiti").click();
    await expect(text(dialog(page), town.name)).toBeVisible();
    await expectFinished(page, "portal-report");
  });

  test("sheet of several reports on one point", async ({ open, product }) => {
    const { page, town } = await openTown({ open, product });
    await getMarkers(page, "2 reports").click();
    await expect(getReportRows(dialog(page), town)).toHaveCount(2);
    await expectFinished(page, "portal-point");
  });

  test("sheet of an unknown report", async ({ open }) => {
    const page = await open(`portal?report=${randomUUID()}`);
    await expect(text(page, "No longer on the portal")).toBeVisible();
    await expectFinished(page, "portal-not-found", ["light"]);
  });
});

test.describe("network states", () => {
  test("a pending request shows a progress indicator", async ({ open, product }) => {
    const { page } = await openTown({ open, product });
    await page.route(CELLS_URL, () => {});
    await tap(page, "Submitted");

    await expect(page.getByRole("progressbar", { name: "Loading reports" })).toBeVisible();
    await expectFinished(page, "portal-loading", ["light"]);
  });

  test("a failed request can be retried", async ({ open, product }) => {
    const { page } = await openTown({ open, product });
    await page.route(CELLS_URL, (route) => route.abort());
    await tap(page, "Submitted");
    await expect(page.getByRole("alert")).toContainText("cannot be reached");
    await expectFinished(page, "portal-failed", ["light", "dark"]);

    await page.unroute(CELLS_URL);
    await tap(page, "Try again");
    await expect(getMarkers(page)).toHaveText(["2"]);
  });

  test("a request made offline is sent on reconnecting", async ({ open, product }) => {
    const { page } = await openTown({ open, product });
    await page.context().setOffline(true);
    await tap(page, "Submitted");
    await expect(text(page, "No connection")).toBeVisible();
    await expectFinished(page, "portal-offline", ["light", "wide"]);

    await page.context().setOffline(false);
    await expect(getMarkers(page)).toHaveText(["2"]);
  });
});
