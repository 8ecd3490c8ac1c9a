import { at } from "@townmend/dev/demo/towns";
import { expect, test } from "./support/fixtures";
import {
  button,
  confirmWithNote,
  draftReport,
  entries,
  expectScore,
  field,
  goToTab,
  takePhoto,
  tap,
  text,
} from "./support/steps";

// Check 7 needs the polling push service and is in dev-entry.spec.ts. Check 10 is in portal.spec.ts.

const MARKET_STREET = at(110, 10);

test("check 1: empty start", async ({ product, open }) => {
  const page = await open("reports", {
    as: { email: `new-${Date.now()}@example.org` },
    on: product,
  });
  await expect(text(page, "No reports yet")).toBeVisible();
  await expect(button(page, "Take a photo")).toBeVisible();
  await expectScore(page, 0);
});

test("check 2: camera denied", async ({ product, open }) => {
  const citizen = await product.citizen();
  const page = await open("home", { as: citizen, permissions: [] });
  await goToTab(page, "Capture");
  await expect(text(page, "Townmend needs the camera")).toBeVisible();
  await tap(page, "Open Settings");
  await expect(text(page, /allow the camera there/)).toBeVisible();
  expect(await citizen.all("/reports/mine")).toEqual([]);

  await page.context().grantPermissions(["camera"]);
  await tap(page, "Try again");
  await expect(button(page, "Take photo")).toBeEnabled();
});

test("check 3: submit a report", async ({ product, open }) => {
  const citizen = await product.citizen();
  const page = await open("home", { as: citizen, at: MARKET_STREET });
  await draftReport(page);
  await expect(text(page, "Goes to Alderwick")).toBeVisible();
  await button(page, "Submit").dblclick();

  await expect(entries(page, "Progress")).toHaveText([/^Submitted/]);
  expect(await citizen.all("/reports/mine")).toMatchObject([
    { status: "submitted", address: "Near 52 Market Street", category: { name: "Pothole" } },
  ]);
  await tap(page, "Back");
  await expectScore(page, 10);
  await expect(button(page, /^Pothole.*Submitted$/)).toBeVisible();
});

test("check 4: offline submit", async ({ product, open }) => {
  const citizen = await product.citizen();
  const first = await open("home", { as: citizen, at: MARKET_STREET });
  const phone = first.context();
  await first.waitForFunction(
    () =>
      navigator.serviceWorker.controller && Object.values(localStorage).join().includes("Pothole"),
  );
  await phone.setOffline(true);
  await draftReport(first);
  await expect(text(first, /The municipality is found on sending/)).toBeVisible();
  await tap(first, "Submit");
  await expect(text(first, "Your report is queued")).toBeVisible();
  await first.close();

  const page = await phone.newPage();
  await page.goto("reports");
  await expect(button(page, /^Pothole.*Queued$/)).toBeVisible();
  await phone.setOffline(false);
  await expect(button(page, /^Pothole.*Submitted$/)).toBeVisible({ timeout: 5000 });
  await expect(button(page, /^Pothole/)).toHaveCount(1);
  await expectScore(page, 10);
});

test("check 5: uncovered area", async ({ product, open }) => {
  const [town, citizen] = [await product.town(), await product.citizen()];
  const page = await open("home", {
    as: citizen,
    at: { lat: town.lat, lng: town.bbox[0] + 0.0002 },
  });
  await draftReport(page);
  await field(page, "Note (optional)").fill("By the old gate");
  await page.getByLabel("Select a point to place the pin").click({ position: { x: 60, y: 110 } });
  await expect(text(page, "No municipality here takes reports yet")).toBeVisible();
  await tap(page, "Submit");
  await expect(text(page, "This area is not covered yet")).toBeVisible();

  await page.goto("home");
  await tap(page, "Continue");
  await expect(field(page, "Note (optional)")).toHaveValue("By the old gate");
  expect(await citizen.all("/reports/mine")).toEqual([]);
});

test("check 6: suggest a category", async ({ product, open }) => {
  const [town, citizen] = [await product.town(), await product.citizen()];
  const page = await open("home", { as: citizen, at: town });
  await takePhoto(page);
  await tap(page, "Suggest a new category");
  await tap(page, "Use this suggestion");
  await expect(text(page, "Use at least 3 characters.")).toBeVisible();
  await field(page, "Name").fill("Broken bench");
  await tap(page, "Use this suggestion");
  await tap(page, "Submit");

  await expect(text(page, "Suggested category: Broken bench")).toBeVisible();
  expect(await town.staff.all("/staff/suggestions")).toMatchObject([
    { name: "Broken bench", state: "pending" },
  ]);
  expect(await citizen.all("/reports/mine")).toMatchObject([{ category: { name: "Other" } }]);
});

test("check 8: mark false", async ({ product, open }) => {
  const [town, neighbour, citizen] = [
    await product.town(),
    await product.town(),
    await product.citizen(),
  ];
  const [report] = await Promise.all(Array.from({ length: 8 }, () => citizen.report(town)));
  await town.staff.move(report, "acknowledged");
  const phone = await open("home", { as: citizen });
  await expectScore(phone, 100);

  const outsider = await open(`reports/${report.id}`, { as: neighbour.staff });
  await expect(text(outsider, "This report is not available")).toBeVisible();

  const desk = await open(`reports/${report.id}`, { as: town.staff });
  await tap(desk, "Mark false");
  await expect(text(desk, /costs the citizen 55 points/)).toBeVisible();
  await confirmWithNote(desk, "Mark false", "The road is sound here.");
  await expect(entries(desk, "Progress").last()).toContainText("Marked false");
  await expect(button(desk, /^(Acknowledge|Resolve|Mark false)$/)).toHaveCount(0);

  await expectScore(phone, 45);
  await phone.goto(`reports/${report.id}`);
  await expect(entries(phone, "Progress").last()).toContainText(
    `${town.name}The road is sound here.`,
  );
});

test("check 9: messaging", async ({ product, open }) => {
  const [town, neighbour, citizen] = [
    await product.town(),
    await product.town(),
    await product.citizen(),
  ];
  await citizen.report(town);
  const [phone, desk, outsider] = [
    await open("home", { as: citizen }),
    await open("queue", { as: town.staff }),
    await open("queue", { as: neighbour.staff }),
  ];

  await tap(desk, /^Pothole/);
  await field(desk, "Write to Citizen").fill("Which <b>side</b>?");
  await tap(desk, "Send");

  await expect(button(phone, "1 unread message")).toBeVisible();
  await expect(phone.getByRole("tab", { name: "My Reports, 1 unread" })).toBeVisible();
  await tap(phone, /^Pothole.*1 new message/);
  await field(phone, `Write to ${town.name}`).fill("北側です 🙂");
  await tap(phone, "Send");

  for (const page of [phone, desk])
    await expect(entries(page, "Messages")).toContainText(["Which <b>side</b>?", "北側です 🙂"]);
  await expect(text(desk, "Awaiting reply")).toBeVisible();
  await tap(phone, "Back");
  await expect(phone.getByRole("tab", { name: "My Reports", exact: true })).toBeVisible();
  await expect(button(phone, /message/)).toHaveCount(0);
  await expect(text(outsider, "Nothing waiting")).toBeVisible();
});

test("check 11: delete a report", async ({ product, open }) => {
  const [town, citizen] = [await product.town(), await product.citizen()];
  await citizen.report(town);
  const onPortal = () => product.visitor.all(`/portal/reports?bbox=${town.bbox}`);
  expect(await onPortal()).toHaveLength(1);

  const page = await open("reports", { as: citizen });
  await tap(page, /^Pothole/);
  await tap(page, "Delete");
  await tap(page, "Delete report");
  await expect(text(page, "No reports yet")).toBeVisible();
  await expectScore(page, 0);
  expect(await onPortal()).toEqual([]);
});
