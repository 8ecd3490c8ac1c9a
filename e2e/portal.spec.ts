import { offsetPoint } from "@townmend/core";
import { importDemoTowns } from "@townmend/dev/demo/geography";
import { at, onGrid } from "@townmend/dev/demo/towns";
import { uniqueEmail } from "@townmend/server/tests/support/population";
import { expect } from "./support/fixtures";
import {
  buildPortalPath,
  expectMapLabels,
  expectUrlParams,
  getMarkers,
  getPortalMap,
  getUrlParams,
  PIXELS,
  readMapPixel,
} from "./support/map";
import {
  getReportRows,
  importTowns,
  PRIVATE_NOTE,
  REPORTER_NAME,
  seedTown,
  test,
} from "./support/portal";
import { button, dialog, field, goToTab, signIn, tap, text } from "./support/steps";

test("check 10: visitor portal", async ({ open, product }) => {
  const { town, citizen } = await seedTown(product);
  const page = await open("welcome");
  await tap(page, "Browse reports");
  await expect(getMarkers(page, /^\d+ reports$/).first()).toBeVisible();

  await page.goto(buildPortalPath(town, 12));
  await getMarkers(page, "3 reports").click();
  await expect(getMarkers(page, "2 reports")).toHaveText("2");
  await getMarkers(page, "Graffiti, Acknowledged").click();
  await expect(text(dialog(page), town.name)).toBeVisible();
  const html = await page.content();
  for (const privateValue of [REPORTER_NAME, citizen.email, citizen.id, PRIVATE_NOTE])
    expect(html).not.toContain(privateValue);

  await tap(dialog(page), "Close");
  await tap(page, "Report");
  await expect(field(page, "E-mail address")).toBeVisible();
});

test.describe("the first view downloads at most 700 KB", () => {
  /** Counts compressed bytes with their headers. Fonts are included and photos are not. */
  async function expectDownloadWithinBudget(page) {
    await page.waitForLoadState("networkidle");
    const entries = await page.evaluate(() =>
      performance.getEntries().map((entry) => entry.toJSON()),
    );
    const downloads = entries.filter(
      ({ name, transferSize }) => transferSize && !name.includes("/media/"),
    );
    const byteCount = downloads.reduce((sum, { transferSize }) => sum + transferSize, 0);
    test.info().annotations.push({ type: "downloaded bytes", description: String(byteCount) });

    expect(downloads.filter(({ name }) => name.endsWith(".ttf"))).toHaveLength(4);
    expect(byteCount).toBeLessThanOrEqual(700_000);
  }

  test("of one town's streets and reports", async ({ open, startEmptyProduct }) => {
    const product = await startEmptyProduct();
    await importDemoTowns(product.importer);
    const citizen = await product.citizen();
    for (let index = 0; index < 15; index++) await citizen.report(at(...onGrid(index, index % 10)));

    const page = await open("/", { on: product, viewport: { width: 1360, height: 860 } });
    await expectMapLabels(page, ["Alderwick", "Moor Road"]);
    await expect(getMarkers(page).first()).toBeVisible();
    await expectDownloadWithinBudget(page);
  });

  test("of distant towns, with the coastlines", async ({ open, startEmptyProduct }) => {
    const product = await startEmptyProduct();
    await importTowns(product, {
      Westport: [-4, 52.4, -3.8, 52.6],
      Eastport: [1.5, 52.4, 1.7, 52.6],
    });

    const page = await open("/", { on: product });
    await expect.poll(() => readMapPixel(page)).toBe(PIXELS.land);
    await expectDownloadWithinBudget(page);
  });
});

test.describe("report sheet", () => {
  test("shows the photo, category, status, municipality and date", async ({ open, product }) => {
    const { town } = await seedTown(product);
    const page = await open(buildPortalPath(town, 15));
    await getMarkers(page, "Graffiti").click();

    const sheet = dialog(page);
    await expect(sheet.getByRole("heading")).toHaveText("Graffiti");
    await expect(sheet).toContainText(/Acknowledged.*Town .*\d \w+ 20\d\d/);
    await expect(sheet.getByRole("img", { name: "Photo" })).toHaveJSProperty("naturalWidth", 640);
  });

  test("lists the reports on one rounded point, and returns to that list", async ({
    open,
    product,
  }) => {
    const { town } = await seedTown(product);
    const page = await open(buildPortalPath(town, 15));
    await getMarkers(page, "2 reports").click();
    await getReportRows(dialog(page), town).first().click();
    await expect(dialog(page).getByRole("heading")).toHaveText("Pothole");

    await tap(dialog(page), "Close");
    await expect(getReportRows(dialog(page), town)).toHaveCount(2);
  });

  test("drops a report from the map once it is found to be hidden", async ({ open, product }) => {
    const { town, graffiti } = await seedTown(product);
    const page = await open(buildPortalPath(town, 15));
    await expect(getMarkers(page, "Graffiti")).toBeVisible();
    await town.staff.ok("PATCH", `/reports/${graffiti.id}`, { isPublic: false });

    await getMarkers(page, "Graffiti").click();
    await expect(text(page, "No longer on the portal")).toBeVisible();
    await tap(dialog(page), "Close");
    await expect(getMarkers(page, "Graffiti")).toBeHidden();
    await expect(getMarkers(page, "2 reports")).toBeVisible();
  });
});

test.describe("filters", () => {
  test("the category filter offers global and municipal categories", async ({ open, product }) => {
    const { town, citizen } = await seedTown(product);
    const benches = await town.staff.ok("POST", "/staff/categories", {
      name: "Benches",
      icon: "chair",
    });
    await citizen.report(offsetPoint(town, -600, 0), { categoryId: benches.id });
    const page = await open(buildPortalPath(town, 14, { view: "list" }));
    await expect(getReportRows(page, town)).toHaveCount(4);

    await tap(page, "Category");
    for (const name of ["Benches", "Graffiti", "Done"]) await tap(dialog(page), name);
    await expect(getReportRows(page, town)).toHaveText([/Benches/, /Graffiti/]);
  });

  test("the status filter applies to the map and the list", async ({ open, product }) => {
    const { town } = await seedTown(product);
    const page = await open(buildPortalPath(town, 15));
    await expect(getMarkers(page)).toHaveCount(2);

    await tap(page, "Submitted");
    await expect(getMarkers(page)).toHaveText(["2"]);
    await tap(page, "List");
    await expect(getReportRows(page, town)).toHaveText([/Pothole/, /Pothole/]);
  });

  test("a date range without reports offers to clear the filters", async ({ open, product }) => {
    const { town } = await seedTown(product);
    const page = await open(buildPortalPath(town, 15));
    await tap(page, "Dates");
    await dialog(page).getByLabel("To", { exact: true }).fill("2020-01-31");
    await tap(dialog(page), "Done");
    await expect(button(page, "Until 31 Jan 2020")).toBeVisible();
    await expect(text(page, "No matching reports")).toBeVisible();

    await tap(page, "Clear filters");
    await expect(getMarkers(page)).toHaveCount(2);
  });
});

test.describe("URL", () => {
  test("tracks the view, filters and open report without adding history", async ({
    open,
    product,
  }) => {
    const { town, graffiti } = await seedTown(product);
    const page = await open(buildPortalPath(town, 14));
    await expect(getMarkers(page, "3 reports")).toBeVisible();
    const historyLength = await page.evaluate(() => history.length);

    await tap(page, "Zoom in");
    await tap(page, "Acknowledged");
    await getMarkers(page, "Graffiti").click();
    await expectUrlParams(page, { zoom: "15", status: "acknowledged", report: graffiti.id });
    expect(await page.evaluate(() => history.length)).toBe(historyLength);
  });

  test("opens the report that it names", async ({ open, product }) => {
    const { graffiti } = await seedTown(product);
    const page = await open(`portal?report=${graffiti.id}`);
    await expect(dialog(page).getByRole("heading")).toHaveText("Graffiti");
  });

  test("is what Open in browser opens", async ({ open, product }) => {
    const { town } = await seedTown(product);
    const page = await open(buildPortalPath(town, 15, { status: "acknowledged" }));
    const [newPage] = await Promise.all([
      page.context().waitForEvent("page"),
      tap(page, "Open in browser"),
    ]);

    await expect(getMarkers(newPage)).toHaveAccessibleName(/^Graffiti/);
    await expectUrlParams(page, getUrlParams(newPage));
  });

  test("loses its invalid parameters and keeps the others", async ({ open, product }) => {
    const { town } = await seedTown(product);
    const invalidParams = {
      status: "lost",
      category: "<b>",
      from: "2027-02-30",
      spot: "91,",
      report: "../me",
    };
    const page = await open(`${buildPortalPath(town, 12, invalidParams)}&to=1&to=2`);

    await expect(getMarkers(page, "3 reports")).toBeVisible();
    await expect.poll(() => Object.keys(getUrlParams(page)).sort()).toEqual(["lat", "lng", "zoom"]);
  });
});

test("an area without reports offers to show the covered areas", async ({ open, product }) => {
  await seedTown(product);
  const page = await open(buildPortalPath({ lat: -35, lng: 20 }, 4));
  await tap(page, "Show covered areas");
  await expect(getMarkers(page, /^\d+ reports$/).first()).toBeVisible();
});

test.describe("sign-in", () => {
  test("from Report continues to Capture", async ({ open, product }) => {
    const page = await open("portal");
    await tap(page, "Report");
    await signIn(page, uniqueEmail(), product);
    await expect(button(page, "Take photo")).toBeVisible();
  });

  test("from the header returns to the same view", async ({ open, product }) => {
    const { town, citizen } = await seedTown(product);
    const page = await open(buildPortalPath(town, 15, { status: "acknowledged" }));
    await tap(page, "Sign in");
    await signIn(page, citizen.email, product);

    await expect(page.getByRole("tab", { name: "Portal", selected: true })).toBeVisible();
    await expect(getMarkers(page)).toHaveAccessibleName(/^Graffiti/);
  });
});

test.describe("Portal tab", () => {
  async function openPortalTab(open, user, town) {
    const page = await open("profile", { as: user });
    await page.goto(buildPortalPath(town, 15));
    await expect(getMarkers(page, "2 reports")).toBeVisible();
    return page;
  }

  test("has no Report button for staff", async ({ open, product }) => {
    const { town } = await seedTown(product);
    const page = await openPortalTab(open, town.staff, town);
    await expect(button(page, "Report")).toBeHidden();
  });

  test("shows reports that arrived while it was hidden", async ({ open, product }) => {
    const { town, citizen } = await seedTown(product);
    const page = await openPortalTab(open, citizen, town);
    await goToTab(page, "Home");
    await citizen.report(town);

    await goToTab(page, "Portal");
    await expect(getMarkers(page, "3 reports")).toBeVisible();
  });

  test("keeps its centre when the window is resized while it is hidden", async ({
    open,
    product,
  }) => {
    const { town, citizen } = await seedTown(product);
    const page = await openPortalTab(open, citizen, town);
    await goToTab(page, "Home");
    await expect(getPortalMap(page)).toBeHidden();
    await page.setViewportSize({ width: 700, height: 600 });

    await goToTab(page, "Portal");
    await expect(async () => {
      const { x, width } = await getMarkers(page, "2 reports").boundingBox();
      expect(Math.abs(x + width / 2 - 350)).toBeLessThan(3);
    }).toPass();
  });
});
