import { expect, test } from "./support/fixtures";
import { button, goToTab, tap, text } from "./support/steps";

test("a dashboard count replaces the queue's filters with its own", async ({
  town,
  citizen,
  open,
}) => {
  await citizen.report(town);
  await town.staff.move(await citizen.report(town), "false");
  const page = await open("queue?q=nothing", { as: town.staff });
  await expect(text(page, "No reports match")).toBeVisible();

  await goToTab(page, "Dashboard");
  await tap(page, "1 False");
  await expect(button(page, /No\. \d/)).toHaveText([/False/]);
  await expect(page.getByRole("searchbox")).toHaveValue("");
});
