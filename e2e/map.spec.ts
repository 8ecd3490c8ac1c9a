import { once } from "node:events";
import { createServer } from "node:http";
import { importDemoTowns } from "@townmend/dev/demo/geography";
import { at } from "@townmend/dev/demo/towns";
import { plainImage } from "@townmend/server/tests/support/client";
import { expectFinished } from "./support/finish";
import { expect } from "./support/fixtures";
import {
  buildPortalPath,
  expectMapLabels,
  expectUrlParams,
  getMapLabels,
  getMarkers,
  getPortalMap,
  getUrlParams,
  PIXELS,
  readMapPixel,
} from "./support/map";
import { importTowns, test } from "./support/portal";
import { button, tap, text } from "./support/steps";

test("a close view labels the streets, and both towns along a border", async ({ open }) => {
  const page = await open(buildPortalPath(at(600, 0), 16));
  await expectMapLabels(page, ["Market Street", "Hazel Grove", "Alderwick", "Brackenford"]);
  await expectFinished(page, "map-border", ["light", "dark"]);
});

test("the sea is drawn up to zoom 9 and no further", async ({ open }) => {
  const page = await open(buildPortalPath({ lat: 52.5, lng: -4.6 }, 8));
  await tap(page, "Zoom in");
  await expectUrlParams(page, { zoom: "9" });
  await expect.poll(() => readMapPixel(page)).toBe(PIXELS.sea);

  await tap(page, "Zoom in");
  await expect.poll(() => readMapPixel(page)).toBe(PIXELS.transparent);
});

test("a view across longitude 180 shows the reports of both sides", async ({
  open,
  startEmptyProduct,
}) => {
  const product = await startEmptyProduct();
  await importTowns(product, {
    Westside: [179.9, 67, 180, 67.05],
    Eastside: [-180, 67, -179.9, 67.05],
  });
  const citizen = await product.citizen();
  for (const lng of [179.95, -179.95]) await citizen.report({ lat: 67.01, lng });

  const page = await open("portal", { on: product });
  await expect(getMarkers(page)).toHaveCount(2);
  for (const marker of await getMarkers(page).all()) await expect(marker).toBeInViewport();
  await tap(page, "List");
  await expect(page.getByRole("button", { name: /Westside|Eastside/ })).toHaveCount(2);
});

test("land that crosses longitude 180 is drawn on both sides", async ({ open }) => {
  const chukotka = { lat: 67.5, lng: 180 };
  const page = await open(buildPortalPath(chukotka, 4));

  await expect.poll(() => readMapPixel(page, { offsetY: 220 })).toBe(PIXELS.sea);
  expect(await readMapPixel(page, { offsetX: -20 })).toBe(PIXELS.land);
  expect(await readMapPixel(page, { offsetX: 20 })).toBe(PIXELS.land);
});

test("markup in a town's name is rendered as text", async ({ open, product }) => {
  const town = await product.town('<img src="x" onerror="fail()">');
  const page = await open(buildPortalPath(town, 12));

  await expectMapLabels(page, [town.name]);
  await expect(getPortalMap(page).locator("img")).toHaveCount(0);
});

test("the keyboard zooms and pans the map", async ({ open, product }) => {
  const town = await product.town();
  await (await product.citizen()).report(town);
  const page = await open(buildPortalPath(town, 12));
  await expect(getMarkers(page)).toBeVisible();

  // The map follows the last filter in the tab order.
  await button(page, "False").press("Tab");
  await page.keyboard.press("+");
  await expectUrlParams(page, { zoom: "13" });
  await page.keyboard.press("ArrowRight");
  await expect.poll(() => Number(getUrlParams(page).lng)).toBeGreaterThan(town.lng + 0.01);
});

test("unmounting the map during a zoom animation raises no error", async ({ open }) => {
  const page = await open(buildPortalPath(at(600, 0), 16));
  await expectMapLabels(page, ["Market Street"]);
  const container = await page.locator(".leaflet-container").elementHandle();
  await button(page, "List").evaluate((listButton) =>
    document.addEventListener("transitionrun", () => listButton.click(), { once: true }),
  );

  await tap(page, "Zoom in");
  await page.waitForFunction((element) => !element.querySelector(".leaflet-map-pane"), container);
  await tap(page, "Map");
  await expectMapLabels(page, ["Market Street"]);
  expect(await page.pageErrors()).toEqual([]);
});

test("MAP_TILE_URL replaces the streets with credited tiles", async ({
  open,
  startEmptyProduct,
}) => {
  const tile = await plainImage(256, 256, "#DDE8D5").png().toBuffer();
  const tileServer = createServer((_, response) => response.end(tile));
  await once(tileServer.listen(0, "127.0.0.1").unref(), "listening");
  const credit = "© <b>County</b> survey";
  const product = await startEmptyProduct({
    MAP_TILE_URL: `http://127.0.0.1:${tileServer.address().port}/{z}/{x}/{y}.png`,
    MAP_TILE_CREDIT: credit,
  });
  await importDemoTowns(product.importer);

  const page = await open("portal", { on: product });
  await expect(text(page, credit)).toBeVisible();
  await expect(getPortalMap(page).locator("img").first()).toHaveJSProperty("naturalWidth", 256);
  await expect(getMapLabels(page)).toHaveText(["Alderwick", "Brackenford", "Little Mere"]);
  await expectFinished(page, "map-tiles", ["light", "dark"]);
  tileServer.close();
});
