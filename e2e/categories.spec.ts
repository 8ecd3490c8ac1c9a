import { expect, test } from "./support/fixtures";
import { button, field, heading, takePhoto, tap, text } from "./support/steps";

test("an accepted suggestion becomes a category in its municipality only", async ({
  product,
  town,
  citizen,
  open,
}) => {
  const citizenPage = await open("home", { as: citizen, at: town });
  await takePhoto(citizenPage);
  await citizenPage.getByRole("searchbox").fill("Broken bench");
  await tap(citizenPage, "Suggest a new category");
  await tap(citizenPage, "Use this suggestion");
  await tap(citizenPage, "Submit");
  await expect(heading(citizenPage, "Other")).toBeVisible();

  const staffPage = await open("suggestions", { as: town.staff });
  await tap(staffPage, "Accept");
  await expect(heading(citizenPage, "Broken bench")).toBeVisible();
  await expect(text(citizenPage, /^Accepted/)).toBeVisible();

  for (const [municipality, expectedCount] of [
    [town, 1],
    [await product.town(), 0],
  ]) {
    const page = await open("home", { as: await product.citizen(), at: municipality });
    const categoriesResponse = page.waitForResponse(new RegExp(`categories.*${municipality.id}`));
    await takePhoto(page);
    await categoriesResponse;
    await expect(button(page, "Pothole")).toBeVisible();
    await expect(button(page, "Broken bench")).toHaveCount(expectedCount);
  }
});

test("staff add a category with an icon", async ({ town, open }) => {
  const page = await open("categories", { as: town.staff });
  await tap(page, "Add a category");
  await field(page, "Name").fill("Bike racks");
  await tap(page, "Icon: pedal bike");
  await tap(page, "Save");
  await expect(button(page, "Bike racks")).toBeVisible();
  expect(await town.staff.all("/staff/categories")).toContainEqual(
    expect.objectContaining({ name: "Bike racks", icon: "pedal-bike" }),
  );
});

test("a duplicate category name is rejected", async ({ town, open }) => {
  const page = await open("categories", { as: town.staff });
  await tap(page, "Add a category");
  await field(page, "Name").fill("pothole");
  await tap(page, "Save");
  await expect(text(page, /already a category named “Pothole”/)).toBeVisible();
});

test("staff rename a category", async ({ town, open }) => {
  await town.staff.ok("POST", "/staff/categories", { name: "Bike racks", icon: "pedal-bike" });
  const page = await open("categories", { as: town.staff });
  await tap(page, "Bike racks");
  await field(page, "Name").fill("Cycle parking");
  await tap(page, "Save");
  await expect(button(page, "Cycle parking")).toBeVisible();
});

test("staff deactivate a category", async ({ town, open }) => {
  await town.staff.ok("POST", "/staff/categories", { name: "Bike racks", icon: "pedal-bike" });
  const page = await open("categories", { as: town.staff });
  await tap(page, "Bike racks");
  await page.getByRole("switch").click();
  await tap(page, "Save");
  await expect(button(page, "Bike racks, Deactivated")).toBeVisible();
});
