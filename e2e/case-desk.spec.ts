import { PAGE_SIZE } from "@townmend/core";
import { plantReport } from "@townmend/server/tests/support/planted-reports";
import { expect, test } from "./support/fixtures";
import { createReports } from "./support/reports";
import { button, entries, field, tap } from "./support/steps";

test.use({ viewport: { width: 1360, height: 860 } });

test("J and K select the next and the previous row", async ({ town, citizen, open }) => {
  await createReports(citizen, town, ["First", "Second"]);
  const page = await open("queue", { as: town.staff });
  await expect(button(page, /First/)).toBeVisible();

  for (const [key, expectedRow] of [
    ["j", /First/],
    ["j", /Second/],
    ["k", /First/],
  ]) {
    await page.keyboard.press(key);
    await expect(button(page, expectedRow)).toHaveAttribute("aria-current", "true");
  }
});

test("a report is acknowledged and resolved by keyboard alone", async ({ town, citizen, open }) => {
  const { id } = await citizen.report(town);
  const page = await open(`queue?report=${id}`, { as: town.staff });
  await expect(button(page, "Acknowledge")).toBeVisible();
  await page.keyboard.press("a");
  await expect(button(page, "Resolve")).toBeVisible();
  await page.keyboard.press("r");
  await expect(field(page, "Note to the citizen")).toBeFocused();
  // The note contains the shortcut keys, which must be ignored in a text field.
  await page.keyboard.type("Fixed with a jar of tar");
  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await expect(entries(page, "Progress").last()).toContainText("Fixed with a jar of tar");
});

test("the URL restores the open report", async ({ town, citizen, open }) => {
  await createReports(citizen, town, ["First", "Second"]);
  const page = await open("queue", { as: town.staff });
  await tap(page, /Second/);
  await expect(page).toHaveURL(/report=/);
  await page.reload();
  await expect(button(page, /Second/)).toHaveAttribute("aria-current", "true");
});

test("consecutive acknowledgements continue past the first page", async ({
  product,
  town,
  open,
}) => {
  const reportCount = PAGE_SIZE.default + 2;
  for (let index = 0; index < reportCount; index++) await plantReport(product.store, town);
  const page = await open("queue", { as: town.staff });
  await expect(button(page, `Open, ${reportCount}`)).toBeVisible();

  for (let index = 0; index < reportCount; index++) {
    await page.keyboard.press("j");
    await tap(page, "Acknowledge");
    await button(page, "Resolve").waitFor();
  }
  await expect(button(page, `Acknowledged, ${reportCount}`)).toBeVisible();
});
