import { expect, test } from "./support/fixtures";
import {
  button,
  draftReport,
  field,
  setDevicePosition,
  submitReport,
  takePhoto,
  tap,
  text,
} from "./support/steps";

test("a resumed draft keeps the position and time of its capture", async ({
  product,
  town,
  citizen,
  open,
}) => {
  const page = await open("home", { as: citizen, at: town });
  await takePhoto(page);
  await expect(text(page, `Step 2 of 3 · ${town.name}`)).toBeVisible();
  const restartedAt = Date.now();

  await page.goto("home");
  await setDevicePosition(page, await product.town(), 3);
  await tap(page, "Continue");
  await tap(page, "Next");
  await tap(page, "Graffiti");
  await submitReport(page);

  const [{ id }] = await citizen.all("/reports/mine");
  const report = await citizen.get(`/reports/${id}`);
  expect(report.municipality.name).toBe(town.name);
  expect(Date.parse(report.capturedAt)).toBeLessThan(restartedAt);
});

test("a restart on Review keeps the note", async ({ town, citizen, open }) => {
  const page = await open("home", { as: citizen, at: town });
  await draftReport(page);
  await field(page, /^Note/).fill("Beside the bus stop");
  await page.reload();
  await submitReport(page);
  await expect(text(page, "Beside the bus stop")).toBeVisible();
});

test("Home discards a draft", async ({ town, citizen, open }) => {
  const page = await open("home", { as: citizen, at: town });
  await draftReport(page, "Litter");
  await page.goto("home");
  await expect(button(page, /^Litter.*Draft$/)).toBeVisible();
  await tap(page, "Discard");
  await tap(page, "Discard report");
  await expect(button(page, /^Litter/)).toHaveCount(0);
});

test("a report can be sent when storage is full", async ({ town, citizen, open }) => {
  const page = await open("home", { as: citizen, at: town });
  await page.evaluate(() => {
    const throwQuotaError = () => {
      throw new DOMException("Quota exceeded", "QuotaExceededError");
    };
    Storage.prototype.setItem = throwQuotaError;
    IDBObjectStore.prototype.put = throwQuotaError;
  });
  await draftReport(page);
  await expect(text(page, "Storage is full")).toBeVisible();
  await submitReport(page);
});

for (const [description, storedValue] of [
  ["invalid JSON", '{"version":1,"val'],
  ["a newer format version", '{"version":2,"value":{}}'],
]) {
  test(`the app starts and preserves a stored draft with ${description}`, async ({
    citizen,
    open,
  }) => {
    const page = await open("home", { as: citizen });
    const expectedEntries = { [`account.${citizen.id}.draft.unreadable`]: storedValue };
    await page.evaluate((entries) => void Object.assign(localStorage, entries), expectedEntries);
    await page.reload();
    await expect(text(page, "No reports yet")).toBeVisible();
    expect(await page.evaluate(() => ({ ...localStorage }))).toMatchObject(expectedEntries);
  });
}
