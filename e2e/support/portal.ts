import { offsetPoint } from "@townmend/core";
import { drawing } from "@townmend/dev/demo/pictures";
import { GRAFFITI } from "@townmend/server/tests/support/client";
import { polygon, ring } from "@townmend/server/tests/support/population";
import sharp from "sharp";
import { test as base } from "./fixtures";
import { startProduct } from "./product";

export const REPORTER_NAME = "Rosa Reporter";
export const PRIVATE_NOTE = "It is outside my house, number 12.";

export const test = base.extend({
  /** Starts a server with the given settings and an empty database, for one test only. */
  async startEmptyProduct({}, provide) {
    let product;
    await provide(async (settings) => {
      product = await startProduct(settings);
      return product;
    });
    await product?.close();
  },
});

/** Imports an active, rectangular municipality for each entry of `bboxByName`. */
export function importTowns({ importer }, bboxByName) {
  const towns = Object.entries(bboxByName).map(([name, bbox]) => ({
    name,
    code: name,
    geometry: polygon(ring(...bbox)),
  }));
  return importer.municipalities(towns, { countryCode: "ZZ", activate: true });
}

const renderPhoto = (subject) =>
  sharp(Buffer.from(drawing(subject)))
    .resize(640)
    .jpeg()
    .toBuffer();

/** Creates a town with two potholes on one rounded point, and acknowledged graffiti 300 m east. */
export async function seedTown(product) {
  const [town, citizen] = await Promise.all([product.town(), product.citizen()]);
  await citizen.ok("PATCH", "/me", { displayName: REPORTER_NAME });

  const pothole = { note: PRIVATE_NOTE, photo: await renderPhoto("Pothole") };
  await citizen.report(town, pothole);
  await citizen.report(offsetPoint(town, 20, 0), pothole);
  const graffiti = await citizen.report(offsetPoint(town, 0, 300), {
    note: PRIVATE_NOTE,
    photo: await renderPhoto("Graffiti"),
    categoryId: GRAFFITI,
  });
  await town.staff.move(graffiti, "acknowledged");
  return { town, citizen, graffiti };
}

/** Locates the list rows of the reports in `town`. */
export const getReportRows = (scope, town) => scope.getByRole("button", { name: town.name });
