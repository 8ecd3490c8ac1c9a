import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { DATA_DIR } from "@townmend/server/tests/real-data/folder";
import { adminOn } from "@townmend/server/tests/support/admin";
import sharp from "sharp";
import { expectFinished } from "../support/finish";
import { expect } from "../support/fixtures";
import { test } from "../support/own-camera";
import { draftReport, entries, expectScore, tap, text } from "../support/steps";

/** On Columbia Street in Cambridge, 7 m from the border with Somerville. */
const POSITION = { lat: 42.37419, lng: -71.093758 };
const PHOTO = await readFile(join(DATA_DIR, "photos/street/fly-tipping-dark-gps-12mp.jpg"));

const measureBrightness = async (jpeg) => (await sharp(jpeg).stats()).channels[1].mean;

test.beforeAll(async ({ product }) => {
  const runAdmin = (command) => adminOn(product.url, DATA_DIR).ok(...command.split(" "));
  await runAdmin(
    "municipalities import boundaries/us-ma-boston-area.geojson --country US --name-property NAME --activate",
  );
  await runAdmin(
    "streets import streets/us-ma-cambridge-centerlines.geojson --name-property Street",
  );
});

test.beforeEach(({ setCameraImage }) => setCameraImage(PHOTO));

test("a 12-megapixel photo taken at the border reaches Cambridge, enhanced", async ({
  open,
  product,
}) => {
  const { width, height } = await sharp(PHOTO).metadata();
  expect(width * height).toBeGreaterThanOrEqual(12e6);
  const citizen = await product.citizen();
  const page = await open("home", { as: citizen, at: POSITION });

  await draftReport(page, "Dumped waste");
  await tap(page, "Submit");
  await expect(entries(page, "Progress").first()).toContainText("Submitted");

  const [{ id }] = await citizen.all("/reports/mine");
  const report = await citizen.get(`/reports/${id}`);
  expect(report).toMatchObject({
    ...POSITION,
    status: "submitted",
    municipality: { name: "Cambridge" },
    address: "Near Columbia St",
    photoWidth: 1600,
    photoHeight: 1200,
  });
  const storedPhoto = await citizen.get(`/media/${report.photoKey}`);
  expect(await measureBrightness(storedPhoto)).toBeGreaterThan(
    1.5 * (await measureBrightness(PHOTO)),
  );
  await page.goto("home");
  await expectScore(page, 10);
});

test("without a tile server, the pin is on a map of labelled streets and towns", async ({
  open,
  product,
}) => {
  const page = await open("home", { as: await product.citizen(), at: POSITION });
  await draftReport(page, "Dumped waste");
  await expect(text(page, "Near Columbia St")).toBeVisible();

  await page.getByRole("img", { name: "Pin at the report's place" }).scrollIntoViewIfNeeded();
  await expect
    .poll(() => page.locator("svg text").allTextContents())
    .toEqual(expect.arrayContaining(["Columbia St", "Cambridge", "Somerville"]));
  await expectFinished(page, "cambridge-review", ["light", "dark"]);
});
