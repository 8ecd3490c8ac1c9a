import { offsetPoint } from "@townmend/core";
import { at } from "@townmend/dev/demo/towns";
import { expect, test } from "./support/fixtures";
import {
  button,
  draftReport,
  movePinToMunicipality,
  setDevicePosition,
  submitReport,
  tap,
  text,
} from "./support/steps";

/** In Alderwick, 3 m west of its boundary with Brackenford. */
const NEAR_BOUNDARY = at(597, 0);

async function getLatestReport(citizen) {
  const [{ id }] = await citizen.all("/reports/mine");
  return citizen.get(`/reports/${id}`);
}

test("Submit requires a pin when location is denied", async ({ citizen, open }) => {
  const page = await open("home", { as: citizen });
  await draftReport(page);
  await expect(text(page, /Location is off or not allowed/)).toBeVisible();
  await tap(page, "Submit");
  await expect(text(page, "Place the pin where the problem is.")).toBeVisible();
});

test("a manual pin is sent with accuracyM 0", async ({ citizen, open }) => {
  const page = await open("home", { as: citizen });
  await draftReport(page);
  await movePinToMunicipality(page, "Little Mere");
  await submitReport(page);
  expect(await getLatestReport(citizen)).toMatchObject({ accuracyM: 0, locality: "Little Mere" });
});

test("a pin outside coverage can be moved to a municipality found by name", async ({
  town,
  citizen,
  open,
}) => {
  const page = await open("home", { as: citizen, at: { lat: 0, lng: 0 } });
  await draftReport(page);
  await movePinToMunicipality(page, town.name);
  await submitReport(page);
  expect((await getLatestReport(citizen)).municipality.name).toBe(town.name);
});

for (const accuracyM of [8, 150]) {
  test(`Review names both municipalities near a boundary, with accuracyM ${accuracyM}`, async ({
    citizen,
    open,
  }) => {
    const page = await open("home", { as: citizen, at: { ...NEAR_BOUNDARY, accuracyM } });
    await draftReport(page);
    await expect(text(page, /in Alderwick, right beside Brackenford/)).toBeVisible();
  });
}

test("moving the pin across a boundary invalidates a local category", async ({
  product,
  citizen,
  open,
}) => {
  const { municipality } = await product.store.municipalities.surroundings(NEAR_BOUNDARY);
  const staff = await product.staffOf(municipality);
  await staff.ok("POST", "/staff/categories", { name: "Canal lock", icon: "fence" });

  const page = await open("home", { as: citizen, at: NEAR_BOUNDARY });
  await draftReport(page, "Canal lock");
  await tap(page, "Move pin east");
  await expect(text(page, /not available where the pin is/)).toBeVisible();

  await tap(page, "Change category");
  await expect(button(page, "Canal lock")).toHaveCount(0);
  await tap(page, "Litter");
  await submitReport(page);
  expect((await getLatestReport(citizen)).municipality.name).toBe("Brackenford");
});

test("the portal switch sets isPublic", async ({ town, citizen, open }) => {
  const page = await open("home", { as: citizen, at: town });
  await draftReport(page);
  await page.getByRole("switch", { name: "Show on the public portal" }).click();
  await submitReport(page);
  expect((await getLatestReport(citizen)).isPublic).toBe(false);
});

test("a fix worse than 100 m prompts the citizen to adjust the pin", async ({
  town,
  citizen,
  open,
}) => {
  const page = await open("home", { as: citizen, at: { ...town, accuracyM: 900 } });
  await draftReport(page);
  await expect(text(page, /may be off by 900 m/)).toBeVisible();
  await tap(page, "Submit");
  await expect(button(page, "Adjust the pin")).toBeVisible();
});

test("a fix more than 15 s after the capture moves the pin only on request", async ({
  town,
  citizen,
  open,
}) => {
  const page = await open("home", { as: citizen, at: { ...town, accuracyM: 900 } });
  await draftReport(page);
  await expect(text(page, /may be off by 900 m/)).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 20_000);
  await setDevicePosition(page, offsetPoint(town, 300, 0), 6);
  await expect(text(page, /known to 6 m, 300 m from the pin/)).toBeVisible();
  await expect(text(page, /may be off by 900 m/)).toBeVisible();

  await tap(page, "Move the pin there");
  await submitReport(page);
  expect((await getLatestReport(citizen)).accuracyM).toBe(6);
});

test("a possible duplicate shows a warning that does not block Submit", async ({
  town,
  citizen,
  open,
}) => {
  await citizen.report(offsetPoint(town, 20, 0));
  const page = await open("home", { as: citizen, at: town });
  await draftReport(page);
  await expect(text(page, "Possible duplicate")).toBeVisible();
  await submitReport(page);
  expect(await citizen.all("/reports/mine")).toHaveLength(2);
});

test("Review lists other citizens' open reports nearby", async ({
  product,
  town,
  citizen,
  open,
}) => {
  const otherCitizen = await product.citizen();
  await otherCitizen.report(offsetPoint(town, 0, 60));
  const page = await open("home", { as: citizen, at: town });
  await draftReport(page);
  await expect(button(page, /^Pothole.*Submitted$/)).toHaveCount(1);
});

test("Report Detail warns of a possible duplicate", async ({ town, citizen, open }) => {
  await citizen.report(offsetPoint(town, 20, 0));
  const { id } = await citizen.report(town);
  const page = await open(`reports/${id}`, { as: citizen });
  await expect(text(page, "Possible duplicate")).toBeVisible();
});
